import type { FileStore } from '@/services/FileStore';
import type { DownloadRequest, PackageDownloader } from '@/services/PackageDownloader';
import { throwIfAborted } from '@/utils/async/checkpoint';
import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';
import { InvalidPackageError } from '@/utils/walkPackage/InvalidPackageError';

import { InstallError } from './InstallError';

export const STALL_TIMEOUT_MS = 30_000;

/** Aborts a response that stalls, or that grows beyond `expectedBytes`. */
export async function downloadArchive(
  packageDownloader: PackageDownloader,
  { url, path, signal, onProgress }: DownloadRequest,
  expectedBytes: number,
): Promise<void> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let stallTimeoutId = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  let lastReceivedBytes = 0;
  let isSettled = false;

  function handleProgress(receivedBytes: number): void {
    // Native progress events can arrive after the transfer has ended.
    if (isSettled || receivedBytes <= lastReceivedBytes) return;
    lastReceivedBytes = receivedBytes;
    clearTimeout(stallTimeoutId);
    stallTimeoutId = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    if (receivedBytes > expectedBytes) abortTransfer();
    else onProgress(receivedBytes);
  }

  signal.addEventListener('abort', abortTransfer);
  try {
    await packageDownloader.downloadFile({
      url,
      path,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    if (lastReceivedBytes > expectedBytes) {
      throw new InvalidPackageError(`The response exceeds packageBytes ${expectedBytes}`);
    }
    throw new InstallError('transferFailed', `GET ${url} did not complete`, { cause: error });
  } finally {
    isSettled = true;
    clearTimeout(stallTimeoutId);
    signal.removeEventListener('abort', abortTransfer);
  }
}

/** fflate checks no CRC, so the digest is the only protection against corrupt data. */
export async function verifyArchive(
  fileStore: FileStore,
  path: string,
  { packageBytes, packageMd5 }: CatalogueEntry,
): Promise<void> {
  const sizeBytes = await fileStore.getFileSize(path);
  if (sizeBytes !== packageBytes) {
    throw new InvalidPackageError(`The archive has ${sizeBytes} bytes, expected ${packageBytes}`);
  }
  const md5 = await fileStore.calculateMd5(path);
  if (md5 !== packageMd5) {
    throw new InvalidPackageError(`The archive has MD5 ${md5}, expected ${packageMd5}`);
  }
}
