import { z } from 'zod';

import type { FileStore } from '@/services/FileStore';
import type { Checkpoint } from '@/utils/async/checkpoint';

import type { WalkDetails } from './catalogueSchema';
import { InvalidPackageError } from './InvalidPackageError';
import { COVER_FILE, DATA_FILES } from './packageLayout';
import { packageDataSchema, type Manifest, type PackageData } from './packageSchema';

/** `JSON.parse` cannot be interrupted, so it starts on a fresh time slice. */
const TIME_SLICE_BEFORE_PARSE_MS = 1;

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

function parseJson(text: string, fileName: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidPackageError(`${fileName} is not valid JSON`, { cause: error });
  }
}

/** Validates a list one element at a time, because a long trail's lists would block the UI. */
async function assertMatchesSchema(
  value: unknown,
  key: keyof PackageData,
  checkpoint: Checkpoint,
): Promise<void> {
  const parts = Array.isArray(value) && value.length > 0 ? value.map((item) => [item]) : [value];
  for (const part of parts) {
    await checkpoint();
    const { error } = packageDataSchema.shape[key].safeParse(part);
    if (error) {
      throw new InvalidPackageError(`${DATA_FILES[key]} is invalid: ${z.prettifyError(error)}`);
    }
  }
}

function listReferencedFiles({ photos, illustrations, selfieSpots }: PackageData): string[] {
  return [
    COVER_FILE,
    ...[...photos, ...illustrations].map((image) => image.file),
    ...selfieSpots.map((spot) => spot.overlayFile),
  ];
}

/** Resolves with the manifest of an unpacked package, or rejects with `InvalidPackageError`. */
export async function validatePackage(
  fileStore: FileStore,
  { directory, entryNames, expected, checkpoint }: ValidationOptions,
): Promise<Manifest> {
  assertEntriesExist(Object.values(DATA_FILES), entryNames);

  const values: Partial<Record<keyof PackageData, unknown>> = {};
  for (const key of packageDataSchema.keyof().options) {
    const text = await fileStore.readText(`${directory}/${DATA_FILES[key]}`);
    await checkpoint(TIME_SLICE_BEFORE_PARSE_MS);
    values[key] = parseJson(text, DATA_FILES[key]);
    await assertMatchesSchema(values[key], key, checkpoint);
  }
  const data = values as PackageData;

  const { walkId, version } = data.manifest.details;
  if (walkId !== expected.walkId || version !== expected.version) {
    throw new InvalidPackageError(
      `The package is ${walkId} version ${version}, expected ${expected.walkId} version ${expected.version}`,
    );
  }
  assertEntriesExist(listReferencedFiles(data), entryNames);
  return data.manifest;
}
