import { join } from 'node:path';

import { CATALOGUE_FILE } from '@/utils/walkPackage/packageLayout';

import { type BuildContext, buildWalks, type WalkResult } from './buildWalks';
import { type Issue, IssueLog } from './IssueLog';
import { type ArchiveSummary, formatArchiveName } from './output/archiveSummary';
import { createCatalogue } from './output/createCatalogue';
import {
  BUILD_CACHE_FILE,
  type PublishedState,
  readPublishedState,
  summarizePublishedArchive,
} from './output/publishedDirectory';
import { StagedOutput } from './output/StagedOutput';
import { readSource } from './source/readSource';

export interface ValidateOptions {
  sourceDirectory: string;
  /** The published directory, against which versions are checked. */
  outputDirectory?: string;
  /** Limits the work to one walk. The catalogue keeps its other entries. */
  walkId?: string;
  onProgress?(message: string): void;
}

export interface BuildOptions extends ValidateOptions {
  outputDirectory: string;
}

export interface BuildReport {
  /** If there is any, nothing was published. */
  errors: Issue[];
  warnings: Issue[];
  walks: { status: WalkResult['status']; entry: ArchiveSummary['entry'] }[];
}

async function keepOtherWalks(
  published: PublishedState,
  selectedWalkId: string,
  log: IssueLog,
): Promise<WalkResult[]> {
  const results: WalkResult[] = [];
  for (const walk of published.walks.filter(({ walkId }) => walkId !== selectedWalkId)) {
    const summary = await summarizePublishedArchive(published, walk);
    if (summary) {
      results.push({ status: 'kept', summary, cacheEntry: published.buildCache[walk.walkId] });
    } else {
      log.addError(
        { path: join(published.directory, formatArchiveName(walk.walkId, walk.version)) },
        'The published archive is missing or damaged. Build again without --walk.',
      );
    }
  }
  return results;
}

async function publishCatalogue(
  results: WalkResult[],
  walksDirectory: string,
  { log, published, output }: BuildContext,
): Promise<void> {
  const summaries = results.map(({ summary }) => summary);
  const catalogue = await createCatalogue(summaries, { path: walksDirectory });
  for (const { walkId } of published?.walks ?? []) {
    if (!catalogue.some((entry) => entry.walkId === walkId)) {
      log.addWarning(
        { path: join(walksDirectory, walkId) },
        'The directory is gone, so the walk leaves the catalogue. Phones keep their copies.',
      );
    }
  }
  const buildCache = Object.fromEntries(
    results.map(({ summary, cacheEntry }) => [summary.entry.walkId, cacheEntry]),
  );
  await output?.stageFile(BUILD_CACHE_FILE, JSON.stringify(buildCache));
  // Last, so that it never lists an archive that is not in place.
  await output?.stageFile(CATALOGUE_FILE, JSON.stringify(catalogue));
  await output?.publishFiles();
}

async function runBuild(
  options: ValidateOptions,
  output: StagedOutput | null,
): Promise<BuildReport> {
  const { sourceDirectory, outputDirectory, walkId, onProgress = () => {} } = options;
  const log = new IssueLog(sourceDirectory);
  const published = outputDirectory ? await readPublishedState(outputDirectory, log) : null;
  const context = { log, published, output, onProgress };

  onProgress('Checking the source files');
  const source = await readSource(sourceDirectory, walkId, log);
  const results = [
    ...(source ? await buildWalks(source, context) : []),
    ...(published && walkId ? await keepOtherWalks(published, walkId, log) : []),
  ].sort((first, second) => (first.summary.entry.walkId < second.summary.entry.walkId ? -1 : 1));
  if (log.errors.length === 0) {
    onProgress('Assembling the catalogue');
    await log.captureErrors(() =>
      publishCatalogue(results, join(sourceDirectory, 'walks'), context),
    );
  }
  return {
    errors: log.errors,
    warnings: log.warnings,
    walks: results.map(({ status, summary }) => ({ status, entry: summary.entry })),
  };
}

/** Builds the archives and the catalogue. The published files change only if there is no error. */
export async function buildCatalogue(options: BuildOptions): Promise<BuildReport> {
  const output = new StagedOutput(options.outputDirectory);
  try {
    return await runBuild(options, output);
  } finally {
    await output.removeStagingDirectory();
  }
}

/** Does all the work of a build, and so finds the same errors, but writes nothing. */
export function validateSource(options: ValidateOptions): Promise<BuildReport> {
  return runBuild(options, null);
}
