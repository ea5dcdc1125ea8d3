import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import type { FileStore } from '@/services/FileStore';

import { getDocumentFile, prepareDocumentFile } from './documentFile';

function getDocumentDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

export const fileStore: FileStore = {
  getFileUri: (path) => getDocumentFile(path).uri,
  getDirectoryUri: (path) => getDocumentDirectory(path).uri.replace(/\/$/, ''),
  // `Paths.availableDiskSpace` omits the space that iOS would free on demand.
  getFreeBytes: () => getFreeDiskStorageAsync(),
  async getFileSize(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.size : null;
  },
  async calculateMd5(path) {
    const { md5 } = getDocumentFile(path);
    if (md5 === null) throw new Error(`Cannot calculate the MD5 of ${path}`);
    return md5;
  },
  readText: async (path) => getDocumentFile(path).text(),
  async openReader(path) {
    const handle = getDocumentFile(path).open(FileMode.ReadOnly);
    return {
      read: async (maxBytes) => handle.readBytes(maxBytes),
      close: async () => handle.close(),
    };
  },
  async openWriter(path) {
    const file = getDocumentFile(path);
    // iOS opens only a file that exists.
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
  importFile: async (sourceUri, path) =>
    new File(sourceUri).move(prepareDocumentFile(path), { overwrite: true }),
  async listDirectory(path) {
    const directory = getDocumentDirectory(path);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? getDocumentDirectory(path) : getDocumentFile(path)).delete();
  },
};
