import { Unzip, UnzipInflate, type UnzipFile } from 'fflate';

import { InvalidPackageError } from './InvalidPackageError';
import { MAX_ENTRY_COUNT, MAX_JSON_FILE_BYTES } from './packageLimits';
import { entryNameSchema } from './primitiveSchemas';

export interface EntryChunk {
  entryName: string;
  bytes: Uint8Array;
  isLast: boolean;
}

export interface ArchiveParser {
  /** Returns the entry data in `archiveBytes`, in order. An empty array ends the archive. */
  parseChunk(archiveBytes: Uint8Array): EntryChunk[];
}

function assertAtMost(quantityName: string, value: number, limit: number): void {
  if (value > limit) throw new InvalidPackageError(`${quantityName} ${value} exceeds ${limit}`);
}

/** A streaming zip parser that throws `InvalidPackageError` before returning any refused data. */
export function createArchiveParser(maxUnpackedBytes: number): ArchiveParser {
  const entryNames = new Set<string>();
  let unpackedBytes = 0;
  let parsedChunks: EntryChunk[] = [];

  function registerEntryName(entryName: string): void {
    if (!entryNameSchema.safeParse(entryName.replace(/\/$/, '')).success) {
      throw new InvalidPackageError(`Entry name "${entryName}" is not a safe relative path`);
    }
    if (entryNames.has(entryName)) {
      throw new InvalidPackageError(`Entry name "${entryName}" occurs twice`);
    }
    entryNames.add(entryName);
    assertAtMost('Entry count', entryNames.size, MAX_ENTRY_COUNT);
  }

  function assertSizeLimits(entryName: string, entryBytes: number, totalBytes: number): void {
    assertAtMost('Unpacked size', totalBytes, maxUnpackedBytes);
    if (entryName.endsWith('.json')) {
      assertAtMost(`Size of "${entryName}"`, entryBytes, MAX_JSON_FILE_BYTES);
    }
  }

  function startEntry(entry: UnzipFile): void {
    const { name: entryName, originalSize: declaredBytes = 0 } = entry;
    registerEntryName(entryName);
    // The header allows an early refusal, but can be wrong, so the data is counted as well.
    assertSizeLimits(entryName, declaredBytes, unpackedBytes + declaredBytes);

    const isDirectory = entryName.endsWith('/');
    let entryBytes = 0;
    entry.ondata = (error, bytes, isLast) => {
      if (error) throw error;
      entryBytes += bytes.length;
      unpackedBytes += bytes.length;
      assertSizeLimits(entryName, entryBytes, unpackedBytes);
      if (!isDirectory) parsedChunks.push({ entryName, bytes, isLast });
    };
    entry.start();
  }

  const unzip = new Unzip(startEntry);
  unzip.register(UnzipInflate);

  return {
    parseChunk(archiveBytes) {
      parsedChunks = [];
      try {
        unzip.push(archiveBytes, archiveBytes.length === 0);
      } catch (error) {
        if (error instanceof InvalidPackageError) throw error;
        throw new InvalidPackageError('The archive is not a valid zip file', { cause: error });
      }
      return parsedChunks;
    },
  };
}
