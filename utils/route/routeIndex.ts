import { calculateTurnDeg } from '@/utils/geodesy/bearing';
import {
  calculateBearingDeg,
  calculateDistanceM,
  calculateSegmentLengthM,
} from '@/utils/geodesy/distance';
import { clamp, interpolate } from '@/utils/geodesy/interpolate';
import type { LatLon } from '@/utils/geodesy/types';
import type { RouteLine } from '@/utils/walkPackage/contentSchemas';

import { findLastIndexAtMost } from './binarySearch';
import { createPolyline, findLocalMinima, findNearestProjection, type Polyline } from './polyline';

export interface RouteIndex {
  lengthM: number;
  /** Consecutive vertices are distinct. Built on first use, because the lookups do not need them. */
  readonly vertices: LatLon[];
  /** The distance along the route to each vertex. */
  distancesAlongM: number[];
  polyline: Polyline;
}

export interface RoutePoint extends LatLon {
  distanceAlongM: number;
  /** The direction of the route at this point. */
  bearingDeg: number;
}

export interface RouteMatch extends RoutePoint {
  /** The distance from the queried position. */
  offsetM: number;
}

/** A shorter segment is a repeated vertex, and has no bearing. */
const MIN_SEGMENT_LENGTH_M = 0.001;
/** Two matches that face further apart than this belong to different passes. */
const MAX_TURN_WITHIN_PASS_DEG = 90;

/** `routeLines` must be in walking order. */
export function createRouteIndex(routeLines: Pick<RouteLine, 'coords'>[]): RouteIndex {
  let previous = routeLines[0].coords[0];
  const coords = [previous];
  const distancesAlongM = [0];
  let lengthM = 0;
  for (const routeLine of routeLines) {
    // An iterator and destructuring would cost several times more per vertex on an interpreter.
    for (let coordIndex = 0; coordIndex < routeLine.coords.length; coordIndex++) {
      const vertex = routeLine.coords[coordIndex];
      const segmentLengthM = calculateSegmentLengthM(previous, vertex);
      if (segmentLengthM < MIN_SEGMENT_LENGTH_M) continue;
      lengthM += segmentLengthM;
      coords.push(vertex);
      distancesAlongM.push(lengthM);
      previous = vertex;
    }
  }
  if (lengthM === 0) throw new RangeError('routeLines must have at least 2 distinct positions');

  let vertices: LatLon[] | undefined;
  return {
    lengthM,
    get vertices(): LatLon[] {
      vertices ??= coords.map(convertToLatLon);
      return vertices;
    },
    distancesAlongM,
    polyline: createPolyline(coords),
  };
}

export function findNearestRoutePoint(index: RouteIndex, position: LatLon): RouteMatch {
  const { segmentIndex, fraction } = findNearestProjection(index.polyline, position);
  return createMatch(index, segmentIndex, fraction, position);
}

/** Returns each point within `radiusM` that is nearer than the route on either side of it. */
function findLocallyNearestPoints(
  index: RouteIndex,
  position: LatLon,
  radiusM: number,
): RouteMatch[] {
  return findLocalMinima(index.polyline, position, radiusM).map(({ segmentIndex, fraction }) =>
    createMatch(index, segmentIndex, fraction, position),
  );
}

/** Returns the nearest point of each pass of the route within `radiusM`, in walking order. */
export function findRouteMatches(
  index: RouteIndex,
  position: LatLon,
  radiusM: number,
): RouteMatch[] {
  const matches: RouteMatch[] = [];
  for (const match of findLocallyNearestPoints(index, position, radiusM)) {
    const previous = matches.at(-1);
    if (!previous || !isSamePass(previous, match)) matches.push(match);
    else if (match.offsetM < previous.offsetM) matches[matches.length - 1] = match;
  }
  return matches;
}

/** `distanceAlongM` is clamped to the route. */
export function getRoutePointAt(index: RouteIndex, distanceAlongM: number): RoutePoint {
  const { distancesAlongM } = index;
  const clampedM = clamp(distanceAlongM, 0, index.lengthM);
  const segmentIndex = Math.min(
    findLastIndexAtMost(distancesAlongM, clampedM),
    distancesAlongM.length - 2,
  );
  const startM = distancesAlongM[segmentIndex];
  const fraction = (clampedM - startM) / (distancesAlongM[segmentIndex + 1] - startM);
  return createPoint(index, segmentIndex, fraction);
}

/** One pass joins two matches without turning back and without a detour away from the position. */
function isSamePass(earlier: RouteMatch, later: RouteMatch): boolean {
  const turnDeg = Math.abs(calculateTurnDeg(earlier.bearingDeg, later.bearingDeg));
  const separationM = later.distanceAlongM - earlier.distanceAlongM;
  return (
    turnDeg <= MAX_TURN_WITHIN_PASS_DEG && separationM <= 2 * (earlier.offsetM + later.offsetM)
  );
}

function convertToLatLon(pair: [lat: number, lon: number]): LatLon {
  return { lat: pair[0], lon: pair[1] };
}

function createPoint(index: RouteIndex, segmentIndex: number, fraction: number): RoutePoint {
  const start = convertToLatLon(index.polyline.coords[segmentIndex]);
  const end = convertToLatLon(index.polyline.coords[segmentIndex + 1]);
  const { distancesAlongM } = index;
  return {
    lat: interpolate(start.lat, end.lat, fraction),
    lon: interpolate(start.lon, end.lon, fraction),
    distanceAlongM: interpolate(
      distancesAlongM[segmentIndex],
      distancesAlongM[segmentIndex + 1],
      fraction,
    ),
    bearingDeg: calculateBearingDeg(start, end),
  };
}

function createMatch(
  index: RouteIndex,
  segmentIndex: number,
  fraction: number,
  position: LatLon,
): RouteMatch {
  const point = createPoint(index, segmentIndex, fraction);
  const { lat, lon, distanceAlongM, bearingDeg } = point;
  return { lat, lon, distanceAlongM, bearingDeg, offsetM: calculateDistanceM(position, point) };
}
