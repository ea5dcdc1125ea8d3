import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';
import { CATALOGUE_FILE, DATA_FILES } from '@/utils/walkPackage/packageLayout';
import type { Manifest } from '@/utils/walkPackage/packageSchema';

import { VERSION_INCREMENT_PARAMETER } from './versionIncrement';

/** Fixed, so that repacking an archive for the catalogue and for its download gives one MD5. */
const ENTRY_TIMESTAMP = new Date(2000, 0, 1);

export async function readNewerArchive(
  archivePath: string,
  versionIncrement: number,
): Promise<{ archive: Uint8Array; unpackedBytes: number }> {
  const entries = unzipSync(await readFile(archivePath));
  const manifest: Manifest = JSON.parse(strFromU8(entries[DATA_FILES.manifest]));
  manifest.details.version += versionIncrement;
  entries[DATA_FILES.manifest] = strToU8(JSON.stringify(manifest));
  return {
    archive: zipSync(entries, { level: 0, mtime: ENTRY_TIMESTAMP }),
    unpackedBytes: Object.values(entries).reduce((sum, bytes) => sum + bytes.length, 0),
  };
}

export async function readNewerCatalogue(
  directory: string,
  versionIncrement: number,
): Promise<CatalogueEntry[]> {
  const entries: CatalogueEntry[] = JSON.parse(
    await readFile(join(directory, CATALOGUE_FILE), 'utf8'),
  );
  return Promise.all(
    entries.map(async (entry) => {
      const { archive, unpackedBytes } = await readNewerArchive(
        join(directory, entry.packageUrl),
        versionIncrement,
      );
      return {
        ...entry,
        version: entry.version + versionIncrement,
        packageUrl: `${entry.packageUrl}?${VERSION_INCREMENT_PARAMETER}=${versionIncrement}`,
        packageBytes: archive.length,
        packageMd5: createHash('md5').update(archive).digest('hex'),
        unpackedBytes,
      };
    }),
  );
}
