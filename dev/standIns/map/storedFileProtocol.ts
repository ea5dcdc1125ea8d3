import { addProtocol } from 'maplibre-gl';

import { readStoredFile, STORED_FILE_PREFIX } from '@/dev/standIns/browserFileStore';

/** Lets the map read tiles and glyphs from browser storage, as a phone reads `file://` URLs. */
export function registerStoredFileProtocol(): void {
  addProtocol(STORED_FILE_PREFIX.replace('://', ''), async ({ url }) => {
    const data = await readStoredFile(url.slice(STORED_FILE_PREFIX.length));
    if (data) return { data };
    // maplibre-gl treats status 404 as an absent tile, and logs no error for it.
    throw Object.assign(new Error(`Stored file does not exist: ${url}`), { status: 404 });
  });
}
