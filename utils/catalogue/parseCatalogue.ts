import { z } from 'zod';

import {
  catalogueEntrySchema,
  FORMAT_VERSION,
  type CatalogueEntry,
} from '@/utils/walkPackage/catalogueSchema';
import { MAX_CATALOGUE_BYTES } from '@/utils/walkPackage/packageLimits';

const unsupportedEntrySchema = catalogueEntrySchema
  .pick({ walkId: true, title: true })
  .extend({ formatVersion: z.int().gt(FORMAT_VERSION) });

/** A walk in a package format that only a newer app can read. */
export type UnsupportedEntry = z.infer<typeof unsupportedEntrySchema>;

export interface Catalogue {
  entries: CatalogueEntry[];
  unsupportedEntries: UnsupportedEntry[];
}

/** Skips invalid items, and keeps the first item of each `walkId`. */
function parseEntries<Entry extends { walkId: string }>(
  items: unknown[],
  schema: z.ZodType<Entry>,
): Entry[] {
  const entries = new Map<string, Entry>();
  for (const item of items) {
    const { data: entry } = schema.safeParse(item);
    if (entry && !entries.has(entry.walkId)) entries.set(entry.walkId, entry);
  }
  return [...entries.values()];
}

/** Throws when `text` is not a catalogue, as with the HTML of a Wi-Fi login page. */
export function parseCatalogue(text: string): Catalogue {
  const sizeBytes = new TextEncoder().encode(text).length;
  if (sizeBytes > MAX_CATALOGUE_BYTES) {
    throw new Error(`Catalogue size ${sizeBytes} exceeds ${MAX_CATALOGUE_BYTES} bytes`);
  }
  const items = z.array(z.unknown()).parse(JSON.parse(text));
  const entries = parseEntries(items, catalogueEntrySchema);
  const unsupportedEntries = parseEntries(items, unsupportedEntrySchema).filter(
    ({ walkId }) => !entries.some((entry) => entry.walkId === walkId),
  );
  if (items.length > 0 && entries.length + unsupportedEntries.length === 0) {
    throw new Error(`None of the ${items.length} catalogue entries is valid`);
  }
  return { entries, unsupportedEntries };
}
