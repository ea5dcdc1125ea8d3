import type { FileStore } from '@/services/FileStore';

import { DATA_FILES } from './packageLayout';
import { packageDataSchema, type PackageData, type WalkContent } from './packageSchema';

/** Reads an installed package. It was validated at install, so opening it only parses JSON. */
export async function loadWalkContent(
  fileStore: FileStore,
  directory: string,
): Promise<WalkContent> {
  const entries = await Promise.all(
    Object.entries(DATA_FILES).map(async ([key, fileName]) => [
      key,
      JSON.parse(await fileStore.readText(`${directory}/${fileName}`)),
    ]),
  );
  const data: PackageData = Object.fromEntries(entries);
  // The schema supplies the default `radiusM`.
  const selfieSpots = packageDataSchema.shape.selfieSpots.parse(data.selfieSpots);
  return { ...data, selfieSpots, directory };
}
