import { buildArchive } from './archive/buildArchive';
import type { IssueLog } from './IssueLog';
import { calculateMapExtent } from './map/tileCoverage';
import { type ArchiveSummary, summarizeArchive } from './output/archiveSummary';
import { fingerprintRegion, fingerprintWalk } from './output/fingerprint';
import {
  assertVersionIsPublishable,
  type BuildCache,
  type PublishedState,
  summarizePublishedArchive,
} from './output/publishedDirectory';
import type { StagedOutput } from './output/StagedOutput';
import { readBasemap } from './source/readBasemap';
import type { Source } from './source/readSource';
import type { WalkSource } from './source/readWalk';

export interface BuildContext {
  log: IssueLog;
  /** Null when there is no output directory to compare with. */
  published: PublishedState | null;
  /** Null when validating. */
  output: StagedOutput | null;
  onProgress(message: string): void;
}

export interface WalkResult {
  /** `kept` is a published walk that `walkId` did not select. */
  status: 'built' | 'unchanged' | 'kept';
  summary: ArchiveSummary;
  cacheEntry: BuildCache[string] | undefined;
}

/** Returns the published archive if it is intact and was built from the same inputs. */
async function findUnchangedResult(
  walk: WalkSource,
  fingerprint: string,
  published: PublishedState,
): Promise<WalkResult | null> {
  const publishedWalk = published.walks.find(({ walkId }) => walkId === walk.walkId);
  const cacheEntry = published.buildCache[walk.walkId];
  if (
    cacheEntry?.fingerprint !== fingerprint ||
    cacheEntry.packageMd5 !== publishedWalk?.packageMd5
  ) {
    return null;
  }
  const summary = await summarizePublishedArchive(published, publishedWalk);
  return summary && { status: 'unchanged', summary, cacheEntry };
}

/** Builds and stages the archives of the walks that have changed. */
export async function buildWalks(source: Source, context: BuildContext): Promise<WalkResult[]> {
  const { region } = source;
  const { log, published, output, onProgress } = context;
  const results: WalkResult[] = [];
  const changedWalks: { walk: WalkSource; fingerprint: string }[] = [];
  const regionFingerprint = await fingerprintRegion(region);
  for (const walk of source.walks) {
    const fingerprint = await fingerprintWalk(walk, regionFingerprint);
    const result = published && (await findUnchangedResult(walk, fingerprint, published));
    if (result) {
      results.push(result);
      log.warnings.push(...(result.cacheEntry?.warnings ?? []));
    } else {
      changedWalks.push({ walk, fingerprint });
    }
  }
  // An unchanged walk proves that the base map was valid when it was built.
  if (changedWalks.length === 0 && results.length > 0) {
    return results;
  }

  onProgress('Reading the base map');
  const initialErrorCount = log.errors.length;
  const extents = changedWalks.map(({ walk }) =>
    calculateMapExtent(walk.routePoints, walk.routeIndex),
  );
  const coverages = extents.map(({ vectorCoverage }) => vectorCoverage);
  const featureLists = await readBasemap(region.basemapPath, coverages, log);
  if (source.hasRegionErrors || log.errors.length > initialErrorCount) {
    return results;
  }

  for (const [index, { walk, fingerprint }] of changedWalks.entries()) {
    onProgress(`Building ${walk.walkId} (${index + 1} of ${changedWalks.length})`);
    await log.captureErrors(async () => {
      const initialWarningCount = log.warnings.length;
      const archive = await buildArchive(
        { walk, region, extent: extents[index], basemapFeatures: featureLists[index] },
        log,
      );
      if (!archive) {
        return;
      }
      const summary = summarizeArchive(archive);
      const { packageMd5, packageUrl } = summary.entry;
      if (published) {
        await assertVersionIsPublishable(published, walk, packageMd5);
      }
      await output?.stageFile(packageUrl, archive);
      const warnings = log.warnings.slice(initialWarningCount);
      results.push({ status: 'built', summary, cacheEntry: { fingerprint, packageMd5, warnings } });
    });
  }
  return results;
}
