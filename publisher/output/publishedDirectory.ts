import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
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

/** Returns null if the archive is missing or is not the one that the catalogue lists. */
export async function summarizePublishedArchive(
  { directory }: PublishedState,
  { walkId, version, packageMd5 }: PublishedWalk,
): Promise<ArchiveSummary | null> {
  const path = join(directory, formatArchiveName(walkId, version));
  const archive = existsSync(path) ? await readFile(path) : null;
  return archive && calculateMd5(archive) === packageMd5 ? summarizeArchive(archive) : null;
}

/** A walk that left the catalogue may still be on phones, and its archives are the record of it. */
async function findLatestRelease(
  { directory, walks }: PublishedState,
  walkId: string,
): Promise<PublishedWalk | undefined> {
  const listedWalk = walks.find((walk) => walk.walkId === walkId);
  const archivePattern = new RegExp(`^${walkId}-v(\\d+)\\.zip$`);
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  const version = Math.max(
    0,
    ...fileNames.map((fileName) => Number(archivePattern.exec(fileName)?.[1] ?? 0)),
  );
  if (version <= (listedWalk?.version ?? 0)) {
    return listedWalk;
  }
  const archive = await readFile(join(directory, formatArchiveName(walkId, version)));
  return { walkId, version, packageMd5: calculateMd5(archive) };
}

/** Phones update only for a higher version, so a version must never name two different packages. */
export async function assertVersionIsPublishable(
  state: PublishedState,
  { walkId, settings: { version }, versionLocation }: WalkSource,
  packageMd5: string,
): Promise<void> {
  const release = await findLatestRelease(state, walkId);
  if (release && version < release.version) {
    throw new SourceError(
      versionLocation,
      `version ${version} is lower than the published version ${release.version}. ` +
        `Set version to ${release.version + 1}.`,
    );
  }
  if (release?.version === version && release.packageMd5 !== packageMd5) {
    throw new SourceError(
      versionLocation,
      `The walk has changed since version ${version} was published. ` +
        `Set version to ${version + 1}, or phones will never update. ` +
        'If the output directory is only a draft, delete it instead.',
    );
  }
}
