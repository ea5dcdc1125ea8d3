import { File } from 'expo-file-system';

import type { PackageDownloader } from '@/services/PackageDownloader';

import { prepareDocumentFile } from './documentFile';

export const packageDownloader: PackageDownloader = {
  // Not `createDownloadTask`, whose iOS background session waits out a lost connection.
  async downloadFile({ url, path, signal, onProgress }) {
    await File.downloadFileAsync(url, prepareDocumentFile(path), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },
};
