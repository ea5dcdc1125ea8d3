import { createHash } from 'node:crypto';

import { filterPathsUnder, listChildNames } from '@/dev/standIns/filePaths';
import type { FileStore } from '@/services/FileStore';

export interface MemoryFileStore extends FileStore {
  files: Map<string, Uint8Array>;
  /** Files outside the document directory, such as picked photos, by URI. */
  temporaryFiles: Map<string, Uint8Array>;
  /** Assign to it to move the document directory, as an OS update can. */
  rootUri: string;
  /** A write that would take the stored bytes above this fails, as on a full disk. */
  capacityBytes: number;
  getUsedBytes(): number;
  /** The content behind a URI from `getFileUri`, or undefined when there is none. */
  readUri(uri: string): Uint8Array | undefined;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();

  function getBytes(path: string) {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`File does not exist: ${path}`);
    return bytes;
  }

  const store: MemoryFileStore = {
    files,
    temporaryFiles: new Map(),
    rootUri: 'file:///documents',
    capacityBytes: 20_000_000_000,
    getUsedBytes: () => [...files.values()].reduce((sum, bytes) => sum + bytes.length, 0),
    readUri: (uri) => files.get(uri.replace(`${store.rootUri}/`, '')),
    getFileUri: (path) => `${store.rootUri}/${path}`,
    getDirectoryUri: (path) => `${store.rootUri}/${path}`,
    getFreeBytes: async () => store.capacityBytes - store.getUsedBytes(),
    getFileSize: async (path) => files.get(path)?.length ?? null,
    calculateMd5: async (path) => createHash('md5').update(getBytes(path)).digest('hex'),
    readText: async (path) => Buffer.from(getBytes(path)).toString('utf8'),
    async openReader(path) {
      const bytes = getBytes(path);
      let offset = 0;
      return {
        async read(maxBytes) {
          offset += maxBytes;
          return Uint8Array.from(bytes.subarray(offset - maxBytes, offset));
        },
        close: async () => undefined,
      };
    },
    async openWriter(path) {
      files.set(path, new Uint8Array());
      return {
        async write(bytes) {
          if (store.getUsedBytes() + bytes.length > store.capacityBytes)
            throw new Error('No space left on device');
          files.set(path, Buffer.concat([getBytes(path), bytes]));
        },
        close: async () => undefined,
      };
    },
    async importFile(sourceUri, path) {
      const bytes = store.temporaryFiles.get(sourceUri);
      if (!bytes) throw new Error(`Temporary file does not exist: ${sourceUri}`);
      files.set(path, bytes);
      store.temporaryFiles.delete(sourceUri);
    },
    listDirectory: async (path) => listChildNames(files.keys(), path),
    async remove(path) {
      filterPathsUnder(files.keys(), path).forEach((storedPath) => files.delete(storedPath));
    },
  };
  return store;
}
