import { isUsableFix } from '@/utils/geodesy/fixQuality';
import type { LocationFix } from '@/utils/geodesy/types';
import { findNearestRoutePoint, findRouteMatches } from '@/utils/route/routeIndex';
import { updateRouteTrack, type Hypothesis } from '@/utils/route/routeTracker';
import { findStageIndex } from '@/utils/route/stages';
import { findNextWaypoint } from '@/utils/route/waypointIndex';

import { calculateDirection } from './direction';
import type { RouteProgress, RouteState } from './types';
import type { WalkSpatialIndex } from './walkSpatialIndex';

/** A walker joins or rejoins the route within the first offset, and leaves it beyond the second. */
const JOIN_OFFSET_M = 30;
const LEAVE_OFFSET_M = 50;
const OFF_ROUTE_FIX_COUNT = 3;

const NOT_JOINED: RouteState = {
  progress: null,
  offRoute: null,
  routeTrack: null,
  offRouteFixCount: 0,
};

/** An unusable fix changes nothing. */
export function resolveRouteState(
  index: WalkSpatialIndex,
  fix: LocationFix,
  previous: RouteState | null,
): RouteState {
  const { progress, offRoute, routeTrack, offRouteFixCount } = previous ?? NOT_JOINED;
  if (!isUsableFix(fix)) return { progress, offRoute, routeTrack, offRouteFixCount };

  const matches = findRouteMatches(index.routeIndex, fix, LEAVE_OFFSET_M);
  const wasOnRoute = routeTrack !== null && offRoute === null;
  const maxOffsetM = wasOnRoute ? LEAVE_OFFSET_M : JOIN_OFFSET_M;
  if (matches.some(({ offsetM }) => offsetM <= maxOffsetM)) {
    const nextTrack = updateRouteTrack(routeTrack, fix, matches);
    return {
      progress: calculateProgress(index, nextTrack.best, progress),
      offRoute: null,
      routeTrack: nextTrack,
      offRouteFixCount: 0,
    };
  }
  if (!routeTrack) return NOT_JOINED;

  const isAlertRaised = offRouteFixCount + 1 >= OFF_ROUTE_FIX_COUNT;
  return {
    progress,
    offRoute: isAlertRaised
      ? calculateDirection(fix, findNearestRoutePoint(index.routeIndex, fix))
      : null,
    routeTrack,
    offRouteFixCount: offRouteFixCount + 1,
  };
}

function calculateProgress(
  { stageEndsM, waypointIndex }: WalkSpatialIndex,
  { distanceAlongM, direction }: Hypothesis,
  previous: RouteProgress | null,
): RouteProgress {
  const stageIndex = findStageIndex(stageEndsM, distanceAlongM, previous?.stageIndex);
  return {
    distanceAlongM,
    stageIndex,
    remainingM: Math.max(0, stageEndsM[stageIndex] - distanceAlongM),
    nextWaypoint: findNextWaypoint(waypointIndex, distanceAlongM, direction),
  };
}
