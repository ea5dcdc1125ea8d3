import sharp from 'sharp';

import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';
import { MAX_CATALOGUE_BYTES } from '@/utils/walkPackage/packageLimits';

import { SourceError, type SourceLocation } from '../IssueLog';
import { mapConcurrently } from '../mapConcurrently';
import type { ArchiveSummary } from './archiveSummary';

const DATA_URI_PREFIX = 'data:image/webp;base64,';
const MAX_COVER_BYTES = 60_000;
/** Tried in turn until the cover fits its share of the catalogue. */
const COVER_ENCODINGS = [
  ...[80, 65, 50, 35, 20].map((quality) => ({ widthPx: 800, quality })),
  ...[640, 480, 320, 160].map((widthPx) => ({ widthPx, quality: 30 })),
];

async function shrinkCover(cover: Uint8Array, maxBytes: number): Promise<Buffer | null> {
  for (const { widthPx, quality } of COVER_ENCODINGS) {
    const bytes = await sharp(cover).resize(widthPx).webp({ quality }).toBuffer();
    if (bytes.length <= maxBytes) {
      return bytes;
    }
  }
  return null;
}

/** Lists the longest walk first, and shares the space left in the catalogue among the covers. */
export function createCatalogue(
  summaries: ArchiveSummary[],
  location: SourceLocation,
): Promise<CatalogueEntry[]> {
  const entriesWithoutCovers = summaries.map(({ entry }) => ({
    ...entry,
    coverDataUri: DATA_URI_PREFIX,
  }));
  const freeBytes = MAX_CATALOGUE_BYTES - Buffer.byteLength(JSON.stringify(entriesWithoutCovers));
  // Base64 turns each 3 bytes into 4.
  const maxCoverBytes = Math.min(MAX_COVER_BYTES, Math.floor(freeBytes / summaries.length / 4) * 3);
  const orderedSummaries = [...summaries].sort(
    ({ entry: first }, { entry: second }) =>
      second.distanceKm - first.distanceKm || (first.walkId < second.walkId ? -1 : 1),
  );
  return mapConcurrently(orderedSummaries, async ({ entry, cover }) => {
    const bytes = await shrinkCover(cover, maxCoverBytes);
    if (!bytes) {
      throw new SourceError(
        location,
        `${summaries.length} walks do not fit in a catalogue of ${MAX_CATALOGUE_BYTES} bytes. ` +
          'Publish fewer walks, or shorten their summaries.',
      );
    }
    return { ...entry, coverDataUri: DATA_URI_PREFIX + bytes.toString('base64') };
  });
}
