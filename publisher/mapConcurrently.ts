import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';

/** Like `Promise.all(items.map(mapItem))`, with a bounded number of calls in progress. */
export function mapConcurrently<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  return Readable.from(items.entries())
    .map(([index, item]: [number, Item]) => mapItem(item, index), {
      concurrency: availableParallelism() * 2,
    })
    .toArray();
}
