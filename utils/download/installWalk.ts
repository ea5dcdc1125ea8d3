import { saveInstalledWalk } from '@/services/database/walkRepository';
import type { FileStore } from '@/services/FileStore';
import { createCheckpoint, throwIfAborted } from '@/utils/async/checkpoint';
import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';
import { InvalidPackageError } from '@/utils/walkPackage/InvalidPackageError';
import { MAX_UNPACKED_BYTES } from '@/utils/walkPackage/packageLimits';
import { unpackArchive } from '@/utils/walkPackage/unpackArchive';
import { validatePackage } from '@/utils/walkPackage/validatePackage';

import { downloadArchive, verifyArchive } from './downloadArchive';
import { InstallError } from './InstallError';
import { resolvePackageUrl } from './packageUrl';
import type { InstalledWalk, InstallPhase, InstallServices } from './types';
import { createInstallPaths, discardPath, type InstallPaths } from './walkFiles';

const FREE_SPACE_FACTOR = 1.2;

/** With less free space than this, an I/O error is attributed to a full disk. */
const FULL_DISK_FREE_BYTES = 1_000_000;

export interface InstallOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1 in each phase. */
  onProgress(phase: InstallPhase, progress: number): void;
}

/** The free space at which an install succeeds: the archive and its content coexist briefly. */
export function calculatePeakInstallBytes({ packageBytes, unpackedBytes }: CatalogueEntry): number {
  return Math.max(FREE_SPACE_FACTOR * packageBytes, packageBytes + unpackedBytes);
}

async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new InstallError(
      'notEnoughStorage',
      `${freeBytes} bytes are free, ${Math.ceil(requiredBytes)} are required`,
    );
  }
}

async function fetchArchive(
  { catalogueApi, fileStore, packageDownloader }: InstallServices,
  entry: CatalogueEntry,
  archivePath: string,
  { signal, onProgress }: InstallOptions,
): Promise<void> {
  const url = resolvePackageUrl(entry.packageUrl, catalogueApi.catalogueUrl);
  if (entry.unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new InvalidPackageError(
      `unpackedBytes ${entry.unpackedBytes} exceeds ${MAX_UNPACKED_BYTES}`,
    );
  }
  await assertFreeSpace(fileStore, FREE_SPACE_FACTOR * entry.packageBytes);

  const reportProgress = (receivedBytes: number): void =>
    onProgress('downloading', receivedBytes / entry.packageBytes);
  await downloadArchive(
    packageDownloader,
    { url, path: archivePath, signal, onProgress: reportProgress },
    entry.packageBytes,
  );
}

async function unpackWalk(
  fileStore: FileStore,
  entry: CatalogueEntry,
  { archivePath, directory }: InstallPaths,
  { signal, onProgress }: InstallOptions,
): Promise<InstalledWalk> {
  onProgress('unpacking', 0);
  await verifyArchive(fileStore, archivePath, entry);
  await assertFreeSpace(fileStore, entry.unpackedBytes);

  const checkpoint = createCheckpoint(signal);
  const { entryNames, unpackedBytes } = await unpackArchive(fileStore, {
    archivePath,
    outputDirectory: directory,
    maxUnpackedBytes: entry.unpackedBytes,
    checkpoint,
    onProgress: (byteCount) => onProgress('unpacking', byteCount / entry.unpackedBytes),
  });
  const { details, credits } = await validatePackage(fileStore, {
    directory,
    entryNames,
    expected: entry,
    checkpoint,
  });
  return {
    walkId: entry.walkId,
    installedVersion: entry.version,
    bytesOnDisk: unpackedBytes,
    downloadedAt: new Date().toISOString(),
    directory,
    childNames: await fileStore.listDirectory(directory),
    details,
    credits,
  };
}

/** Each platform words a full disk differently, so the free space identifies it. */
async function classifyError(fileStore: FileStore, error: unknown): Promise<InstallError> {
  if (error instanceof InvalidPackageError) {
    return new InstallError('invalidPackage', error.message, { cause: error });
  }
  const freeBytes = await fileStore.getFreeBytes().catch(() => Infinity);
  if (freeBytes < FULL_DISK_FREE_BYTES) {
    return new InstallError('notEnoughStorage', `${freeBytes} bytes are free`, { cause: error });
  }
  if (error instanceof InstallError) return error;
  return new InstallError('writeFailed', 'A file or database operation failed', { cause: error });
}

/**
 * Downloads, unpacks and validates a walk in a new directory, then switches to it with one
 * database write. Rejects with `InstallError` and leaves no files. The caller removes the
 * directory of a replaced version.
 */
export async function installWalk(
  services: InstallServices,
  entry: CatalogueEntry,
  options: InstallOptions = { signal: new AbortController().signal, onProgress: () => undefined },
): Promise<InstalledWalk> {
  const { database, fileStore } = services;
  const paths = createInstallPaths(entry);
  try {
    await fetchArchive(services, entry, paths.archivePath, options);
    const installedWalk = await unpackWalk(fileStore, entry, paths, options);
    await discardPath(fileStore, paths.archivePath);
    throwIfAborted(options.signal);
    await saveInstalledWalk(database, installedWalk);
    return installedWalk;
  } catch (error) {
    const installError = await classifyError(fileStore, error);
    await discardPath(fileStore, paths.archivePath);
    await discardPath(fileStore, paths.directory);
    throw installError;
  }
}
