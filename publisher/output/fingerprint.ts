import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { RegionSource } from '../source/readRegion';
import type { WalkSource } from '../source/readWalk';

const PROJECT_DIRECTORY = join(__dirname, '..', '..');
/** The publisher and what it imports: a change to any of these may change a package. */
const PROGRAM_DIRECTORIES = [
  'publisher',
  'utils/geodesy',
  'utils/geology',
  'utils/route',
  'utils/walkPackage',
];
const PROGRAM_FILE_PATTERN = /^(?!.*__tests__).*\.(ts|pbf|txt)$/;

/**
 * Hashes parsed source data with the bytes of the files that it names. Paths and source locations
 * are left out, so the fingerprint is the same wherever the source directory is.
 */
async function hashInputs(data: unknown, filePaths: (string | null)[]): Promise<string> {
  const paths = [...filePaths];
  const json = JSON.stringify(data, (key, value) => {
    if (key === 'path' || key === 'photoPath') {
      paths.push(value);
      return Boolean(value);
    }
    return key === 'metadata' ? undefined : value;
  });
  const hash = createHash('sha256').update(json);
  for (const path of paths) {
    let byteCount = 0;
    for await (const chunk of path ? createReadStream(path) : []) {
      hash.update(chunk);
      byteCount += chunk.length;
    }
    hash.update(`:${byteCount}:`);
  }
  return hash.digest('hex');
}

async function listProgramFiles(): Promise<string[]> {
  const paths = [join(PROJECT_DIRECTORY, 'package-lock.json')].filter(existsSync);
  for (const directory of PROGRAM_DIRECTORIES) {
    const names = await readdir(join(PROJECT_DIRECTORY, directory), { recursive: true });
    for (const name of names.filter((candidate) => PROGRAM_FILE_PATTERN.test(candidate)).sort()) {
      paths.push(join(PROJECT_DIRECTORY, directory, name));
    }
  }
  return paths;
}

/** Covers everything that the packages share, including the publisher itself. */
export async function fingerprintRegion(region: RegionSource): Promise<string> {
  const { overlays, terrainPath, basemapPath, ...data } = region;
  return hashInputs(data, [terrainPath, basemapPath, ...(await listProgramFiles())]);
}

export function fingerprintWalk(walk: WalkSource, regionFingerprint: string): Promise<string> {
  const { directory, versionLocation, routeIndex, ...data } = walk;
  return hashInputs({ ...data, regionFingerprint }, []);
}
