import { z } from 'zod';

import type { FileStore } from '@/services/FileStore';
import type { Checkpoint } from '@/utils/async/checkpoint';

import type { WalkDetails } from './catalogueSchema';
import { InvalidPackageError } from './InvalidPackageError';
import { parseJsonInBatches } from './jsonBatches';
import { COVER_FILE, DATA_FILES } from './packageLayout';
import { packageDataSchema, type Manifest, type PackageData } from './packageSchema';

interface ValidationOptions {
  directory: string;
  /** The files that were unpacked into `directory`. */
  entryNames: Set<string>;
  expected: Pick<WalkDetails, 'walkId' | 'version'>;
  checkpoint: Checkpoint;
}

function assertEntriesExist(requiredNames: string[], entryNames: Set<string>): void {
  const missingName = requiredNames.find((name) => !entryNames.has(name));
  if (missingName) throw new InvalidPackageError(`The archive has no entry "${missingName}"`);
}

/** Yields the valid batches of a list, or the one value of any other file. */
function* parseDataFile<Key extends keyof PackageData>(
  text: string,
  key: Key,
): Generator<PackageData[Key]> {
  try {
    for (const batch of parseJsonInBatches(text)) {
      yield packageDataSchema.shape[key].parse(batch) as PackageData[Key];
    }
  } catch (error) {
    const problem =
      error instanceof z.ZodError ? `is invalid: ${z.prettifyError(error)}` : 'is not valid JSON';
    throw new InvalidPackageError(`${DATA_FILES[key]} ${problem}`, { cause: error });
  }
}

function listReferencedFiles({
  photos = [],
  illustrations = [],
  selfieSpots = [],
}: Partial<PackageData>): string[] {
  return [
    ...[...photos, ...illustrations].map((image) => image.file),
    ...selfieSpots.map((spot) => spot.overlayFile),
  ];
}

/**
 * Resolves with the manifest of an unpacked package, or rejects with `InvalidPackageError`.
 * No batch outlives its check, which bounds the memory that a long trail needs.
 */
export async function validatePackage(
  fileStore: FileStore,
  { directory, entryNames, expected, checkpoint }: ValidationOptions,
): Promise<Manifest> {
  assertEntriesExist([...Object.values(DATA_FILES), COVER_FILE], entryNames);
  const readDataFile = (key: keyof PackageData): Promise<string> =>
    fileStore.readText(`${directory}/${DATA_FILES[key]}`);

  const [manifest] = parseDataFile(await readDataFile('manifest'), 'manifest');
  const { walkId, version } = manifest.details;
  if (walkId !== expected.walkId || version !== expected.version) {
    throw new InvalidPackageError(
      `The package is ${walkId} version ${version}, expected ${expected.walkId} version ${expected.version}`,
    );
  }

  for (const key of packageDataSchema.keyof().exclude(['manifest']).options) {
    await checkpoint();
    for (const batch of parseDataFile(await readDataFile(key), key)) {
      assertEntriesExist(listReferencedFiles({ [key]: batch }), entryNames);
      await checkpoint();
    }
  }
  return manifest;
}
