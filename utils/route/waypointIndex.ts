import type { Waypoint } from '@/utils/walkPackage/contentSchemas';

import { findLastIndexAtMost } from './binarySearch';
import {
  findNearestRoutePoint,
  findRouteMatches,
  type RouteIndex,
  type RouteMatch,
} from './routeIndex';
import type { TravelDirection } from './routeTracker';

/** Parallel arrays in walking order. A waypoint appears once for each pass of the route. */
export interface WaypointIndex {
  waypoints: Waypoint[];
  distancesAlongM: number[];
}

export interface NextWaypoint {
  waypoint: Waypoint;
  /** Along the route. */
  distanceM: number;
}

/** The route passes a waypoint wherever it comes this close, or else at its nearest point only. */
const PASS_RADIUS_M = 20;

export function createWaypointIndex(routeIndex: RouteIndex, waypoints: Waypoint[]): WaypointIndex {
  const passes = waypoints
    .flatMap((waypoint) =>
      findPasses(routeIndex, waypoint).map(({ distanceAlongM }) => ({ waypoint, distanceAlongM })),
    )
    .sort((first, second) => first.distanceAlongM - second.distanceAlongM);
  return {
    waypoints: passes.map(({ waypoint }) => waypoint),
    distancesAlongM: passes.map(({ distanceAlongM }) => distanceAlongM),
  };
}

export function findNextWaypoint(
  { waypoints, distancesAlongM }: WaypointIndex,
  distanceAlongM: number,
  direction: TravelDirection,
): NextWaypoint | null {
  const index = findLastIndexAtMost(distancesAlongM, distanceAlongM) + (direction === 1 ? 1 : 0);
  if (index < 0 || index >= waypoints.length) return null;
  return {
    waypoint: waypoints[index],
    distanceM: Math.abs(distancesAlongM[index] - distanceAlongM),
  };
}

function findPasses(routeIndex: RouteIndex, waypoint: Waypoint): RouteMatch[] {
  const matches = findRouteMatches(routeIndex, waypoint, PASS_RADIUS_M);
  return matches.length > 0 ? matches : [findNearestRoutePoint(routeIndex, waypoint)];
}
