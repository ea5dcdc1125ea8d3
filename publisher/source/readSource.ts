import { statSync } from 'node:fs';
import { join } from 'node:path';

import type { IssueLog } from '../IssueLog';
import { readRegion, type RegionSource } from './readRegion';
import { listWalkIds, readWalk, type WalkSource } from './readWalk';

export interface Source {
  region: RegionSource;
  hasRegionErrors: boolean;
  /** The selected walks that have no errors. */
  walks: WalkSource[];
}

/** Reads the region and every walk, or only `selectedWalkId`. */
export async function readSource(
  sourceDirectory: string,
  selectedWalkId: string | undefined,
  log: IssueLog,
): Promise<Source | null> {
  if (!statSync(sourceDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    log.addError(
      { path: sourceDirectory },
      `"${sourceDirectory}" is not a directory. Pass the one that holds region.yaml.`,
    );
    return null;
  }
  const initialErrorCount = log.errors.length;
  const region = await readRegion(sourceDirectory, log);
  const hasRegionErrors = log.errors.length > initialErrorCount;

  const path = join(sourceDirectory, 'walks');
  const walkIds = await listWalkIds(path);
  if (walkIds.length === 0) {
    log.addError(
      { path },
      'There are no walks. Add a directory with walk.yaml and route.gpx here.',
    );
  } else if (selectedWalkId !== undefined && !walkIds.includes(selectedWalkId)) {
    log.addError(
      { path },
      `There is no walk "${selectedWalkId}". Choose from: ${walkIds.join(', ')}.`,
    );
  }

  const walks: WalkSource[] = [];
  for (const walkId of walkIds.filter((id) => id === (selectedWalkId ?? id))) {
    const walk = await readWalk(join(path, walkId), region, log);
    if (walk) {
      walks.push(walk);
    }
  }
  return { region, hasRegionErrors, walks };
}
