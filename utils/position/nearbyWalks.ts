import { containsPosition, expandBoundingBox } from '@/utils/geodesy/boundingBox';
import type { WalkDetails } from '@/utils/walkPackage/catalogueSchema';

import type { PositionState } from './types';

/** `bbox` touches the route itself, and a walk's geology extends beyond it. */
const BBOX_MARGIN_M = 1000;

/** Returns the walks in which to look up the rock underfoot: none while a walk is active. */
export function selectNearbyWalkIds(
  { fix, isWatching, activeWalkId }: PositionState,
  walks: Pick<WalkDetails, 'walkId' | 'bbox'>[],
): string[] {
  if (!fix || !isWatching || activeWalkId !== null) return [];
  return walks
    .filter(({ bbox }) => containsPosition(expandBoundingBox(bbox, BBOX_MARGIN_M), fix))
    .map(({ walkId }) => walkId);
}
