import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

import { CATALOGUE_FILE } from '@/utils/walkPackage/packageLayout';
import { walkIdSchema } from '@/utils/walkPackage/primitiveSchemas';

import { type IssueLog, SourceError } from '../IssueLog';
import type { WalkSource } from '../source/readWalk';
import {
  type ArchiveSummary,
  calculateMd5,
  formatArchiveName,
  summarizeArchive,
} from './archiveSummary';

export const BUILD_CACHE_FILE = '.build-cache.json';

const publishedWalkSchema = z.object({
  walkId: walkIdSchema,
  version: z.int(),
  packageMd5: z.string(),
});
export type PublishedWalk = z.infer<typeof publishedWalkSchema>;

const buildCacheSchema = z.record(
  z.string(),
  z.object({
    fingerprint: z.string(),
    packageMd5: z.string(),
    /** From building the archive, so that skipping the build does not hide them. */
    warnings: z.array(
      z.object({ file: z.string(), part: z.string().optional(), message: z.string() }),
    ),
  }),
);
/** For each walk id, the inputs from which its published archive was built. */
export type BuildCache = z.infer<typeof buildCacheSchema>;

/** The output directory as it was before this build. */
export interface PublishedState {
  directory: string;
  walks: PublishedWalk[];
  buildCache: BuildCache;
}

async function readJsonFile<Data>(path: string, schema: z.ZodType<Data>): Promise<Data | null> {
  try {
    return schema.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch {
    return null;
  }
}

export async function readPublishedState(
  directory: string,
  log: IssueLog,
): Promise<PublishedState> {
  const cataloguePath = join(directory, CATALOGUE_FILE);
  const walks = await readJsonFile(cataloguePath, z.array(publishedWalkSchema));
  if (!walks && existsSync(cataloguePath)) {
    log.addError(
      { path: cataloguePath },
      'The published catalogue is damaged. Restore it from the host, or delete it and build every walk.',
    );
  }
  const buildCache = await readJsonFile(join(directory, BUILD_CACHE_FILE), buildCacheSchema);
  return { directory, walks: walks ?? [], buildCache: buildCache ?? {} };
}

async function readArchive(
  directory: string,
  walkId: string,
  version: number,
): Promise<Buffer | null> {
  const path = join(directory, formatArchiveName(walkId, version));
  return existsSync(path) ? readFile(path) : null;
}

/** Returns null if the archive is missing or is not the one that the catalogue lists. */
export async function summarizePublishedArchive(
  { directory }: PublishedState,
  { walkId, version, packageMd5 }: PublishedWalk,
): Promise<ArchiveSummary | null> {
  const archive = await readArchive(directory, walkId, version);
  return archive && calculateMd5(archive) === packageMd5 ? summarizeArchive(archive) : null;
}

/** Phones update only for a higher version, so a version must never name two different packages. */
export async function assertVersionIsPublishable(
  state: PublishedState,
  { walkId, settings: { version }, versionLocation }: WalkSource,
  packageMd5: string,
): Promise<void> {
  const published = state.walks.find((walk) => walk.walkId === walkId);
  if (published && version < published.version) {
    throw new SourceError(
      versionLocation,
      `version ${version} is lower than the published version ${published.version}. ` +
        `Set version to ${published.version + 1}.`,
    );
  }
  // A walk that left the catalogue may still be on phones, and its archive is the record of it.
  const unlistedArchive =
    published?.version === version ? null : await readArchive(state.directory, walkId, version);
  const previousMd5 =
    published?.version === version
      ? published.packageMd5
      : unlistedArchive && calculateMd5(unlistedArchive);
  if (previousMd5 && previousMd5 !== packageMd5) {
    throw new SourceError(
      versionLocation,
      `The walk has changed since version ${version} was published. ` +
        `Set version to ${version + 1}, or phones will never update.`,
    );
  }
}
