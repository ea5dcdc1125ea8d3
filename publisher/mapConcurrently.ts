import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';

/** Like `Promise.all(items.map(mapItem))`, with a bounded number of calls in progress. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  // Each result is wrapped because a stream cannot carry null.
  const wrappedResults: { result: Result }[] = await Readable.from(items)
    .map(async (item: Item) => ({ result: await mapItem(item) }), {
      concurrency: availableParallelism() * 2,
    })
    .toArray();
  return wrappedResults.map(({ result }) => result);
}
