import { containsPosition } from '@/utils/geodesy/boundingBox';
import type { LocationFix } from '@/utils/geodesy/types';

import { calculateDirection } from './direction';
import { findNearestPhoto } from './nearestPhoto';
import { resolveRockState } from './rockState';
import { resolveRouteState } from './routeState';
import { findSelfieSpot } from './selfieRange';
import type { WalkPosition } from './types';
import type { WalkSpatialIndex } from './walkSpatialIndex';

/** Pure. `previousPosition` is the result for the previous fix on the same walk, if any. */
export function resolveWalkPosition(
  index: WalkSpatialIndex,
  fix: LocationFix,
  previousPosition: WalkPosition | null,
): WalkPosition {
  const routeState = resolveRouteState(index, fix, previousPosition);
  const rockState = resolveRockState(index, fix, previousPosition);
  // Object spread takes a slow path on an interpreter, so the fields are listed.
  return {
    progress: routeState.progress,
    offRoute: routeState.offRoute,
    routeTrack: routeState.routeTrack,
    offRouteFixCount: routeState.offRouteFixCount,
    rockUnit: rockState.rockUnit,
    confirmedRockUnit: rockState.confirmedRockUnit,
    rockFixCount: rockState.rockFixCount,
    directionToStart: calculateDirection(fix, index.start),
    isInsideMap: containsPosition(index.mapBounds, fix),
    nearestPhoto: findNearestPhoto(index, fix, routeState.progress),
    selfieSpot: findSelfieSpot(index, fix, previousPosition?.selfieSpot ?? null),
  };
}
