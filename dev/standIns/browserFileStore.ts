import { openDB } from 'idb';
import SparkMD5 from 'spark-md5';

import type { SimulatedDevice } from '@/dev/simulator/simulatedDevice';
import type { FileStore } from '@/services/FileStore';

import { filterPathsUnder, listChildNames } from './filePaths';
import { waitUntilState } from './waitUntilState';

export const STORED_FILE_PREFIX = 'stored-file://';
const OBJECT_STORE_NAME = 'files';

/** A handle to every file in IndexedDB, because `getFileUri` is synchronous. */
const blobsByPath = new Map<string, Blob>();
const objectUrls = new WeakMap<Blob, string>();

export async function readStoredFile(path: string): Promise<ArrayBuffer | null> {
  return blobsByPath.get(path)?.arrayBuffer() ?? null;
}

function getBlob(path: string): Blob {
  const blob = blobsByPath.get(path);
  if (!blob) throw new Error(`File does not exist: ${path}`);
  return blob;
}

function getObjectUrl(path: string): string {
  const blob = blobsByPath.get(path);
  if (!blob) return 'data:,';
  const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
  objectUrls.set(blob, objectUrl);
  return objectUrl;
}

export async function openBrowserFileStore(device: SimulatedDevice): Promise<FileStore> {
  const database = await openDB('trilobite-way-files', 1, {
    upgrade: (newDatabase) => newDatabase.createObjectStore(OBJECT_STORE_NAME, { keyPath: 'path' }),
  });
  for (const { path, blob } of await database.getAll(OBJECT_STORE_NAME))
    blobsByPath.set(path, blob);

  /**
   * Does not wait for IndexedDB, whose latency per transaction would dominate an install.
   * Transactions on one object store complete in the order of their creation.
   */
  function storeBlob(path: string, blob: Blob): void {
    blobsByPath.set(path, blob);
    void database.put(OBJECT_STORE_NAME, { path, blob });
  }

  return {
    getFileUri: getObjectUrl,
    getDirectoryUri: (path) => `${STORED_FILE_PREFIX}${path}`,
    getFreeBytes: async () => device.getState().freeBytes,
    getFileSize: async (path) => blobsByPath.get(path)?.size ?? null,
    calculateMd5: async (path) => SparkMD5.ArrayBuffer.hash(await getBlob(path).arrayBuffer()),
    readText: async (path) => getBlob(path).text(),
    async openReader(path) {
      await waitUntilState(
        device,
        ({ downloadBehaviour }) => downloadBehaviour !== 'stallUnpacking',
      );
      const bytes = new Uint8Array(await getBlob(path).arrayBuffer());
      let offset = 0;
      return {
        async read(maxBytes) {
          offset += maxBytes;
          return bytes.subarray(offset - maxBytes, offset);
        },
        close: async () => undefined,
      };
    },
    async openWriter(path) {
      const chunks: BlobPart[] = [];
      return {
        write: async (bytes) => void chunks.push(bytes.slice()),
        close: async () => storeBlob(path, new Blob(chunks)),
      };
    },
    importFile: async (sourceUri, path) => storeBlob(path, await (await fetch(sourceUri)).blob()),
    listDirectory: async (path) => listChildNames(blobsByPath.keys(), path),
    async remove(path) {
      const transaction = database.transaction(OBJECT_STORE_NAME, 'readwrite');
      for (const storedPath of filterPathsUnder(blobsByPath.keys(), path)) {
        blobsByPath.delete(storedPath);
        void transaction.store.delete(storedPath);
      }
      await transaction.done;
    },
  };
}
