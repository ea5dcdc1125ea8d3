import type { ChunkWriter, FileStore } from '@/services/FileStore';
import type { Checkpoint } from '@/utils/async/checkpoint';

import { createArchiveParser } from './archiveParser';

/** Each read allocates a buffer. Larger ones pile up between garbage collections, for little gain. */
const CHUNK_BYTES = 16 * 1024;

interface UnpackOptions {
  archivePath: string;
  outputDirectory: string;
  maxUnpackedBytes: number;
  checkpoint: Checkpoint;
  onProgress(unpackedBytes: number): void;
}

export interface UnpackedArchive {
  entryNames: Set<string>;
  unpackedBytes: number;
}

/** Holds one chunk in memory at a time. After a rejection the caller removes `outputDirectory`. */
export async function unpackArchive(
  fileStore: FileStore,
  { archivePath, outputDirectory, maxUnpackedBytes, checkpoint, onProgress }: UnpackOptions,
): Promise<UnpackedArchive> {
  const parser = createArchiveParser(maxUnpackedBytes);
  const entryNames = new Set<string>();
  let unpackedBytes = 0;
  let writer: ChunkWriter | undefined;

  async function closeWriter(): Promise<void> {
    const openWriter = writer;
    writer = undefined;
    await openWriter?.close();
  }

  const reader = await fileStore.openReader(archivePath);
  try {
    let archiveBytes: Uint8Array;
    do {
      archiveBytes = await reader.read(CHUNK_BYTES);
      for (const { entryName, bytes, isLast } of parser.parseChunk(archiveBytes)) {
        writer ??= await fileStore.openWriter(`${outputDirectory}/${entryName}`);
        await writer.write(bytes);
        unpackedBytes += bytes.length;
        if (isLast) {
          await closeWriter();
          entryNames.add(entryName);
        }
        await checkpoint();
      }
      onProgress(unpackedBytes);
      await checkpoint();
    } while (archiveBytes.length > 0);
  } finally {
    await Promise.all([closeWriter(), reader.close()]);
  }
  return { entryNames, unpackedBytes };
}
