import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';

import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';
import { COVER_FILE, DATA_FILES } from '@/utils/walkPackage/packageLayout';
import { manifestSchema } from '@/utils/walkPackage/packageSchema';

/** What the catalogue needs from an archive. The cover's size depends on the other walks. */
export interface ArchiveSummary {
  entry: Omit<CatalogueEntry, 'coverDataUri'>;
  cover: Uint8Array;
}

export function formatArchiveName(walkId: string, version: number): string {
  return `${walkId}-v${version}.zip`;
}

export function calculateMd5(bytes: Uint8Array): string {
  return createHash('md5').update(bytes).digest('hex');
}

export function summarizeArchive(archive: Uint8Array): ArchiveSummary {
  let unpackedBytes = 0;
  const files = unzipSync(archive, {
    filter: ({ name, originalSize }) => {
      unpackedBytes += originalSize;
      return name === DATA_FILES.manifest || name === COVER_FILE;
    },
  });
  const manifestText = new TextDecoder().decode(files[DATA_FILES.manifest]);
  const { formatVersion, details } = manifestSchema.parse(JSON.parse(manifestText));
  return {
    entry: {
      formatVersion,
      ...details,
      packageUrl: formatArchiveName(details.walkId, details.version),
      packageBytes: archive.length,
      packageMd5: calculateMd5(archive),
      unpackedBytes,
    },
    cover: files[COVER_FILE],
  };
}
