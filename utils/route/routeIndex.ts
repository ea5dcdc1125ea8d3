import { calculateTurnDeg } from '@/utils/geodesy/bearing';
import {
  calculateBearingDeg,
  calculateDistanceM,
  calculateMetresPerDegreeOfLongitude,
  METRES_PER_DEGREE_OF_LATITUDE,
} from '@/utils/geodesy/distance';
import { clamp, interpolate } from '@/utils/geodesy/interpolate';
import type { LatLon } from '@/utils/geodesy/types';
import type { RouteLine } from '@/utils/walkPackage/contentSchemas';

import { findLastIndexAtMost } from './binarySearch';
import { createPolyline, findLocalMinima, findNearestProjection, type Polyline } from './polyline';

export interface RouteIndex {
  lengthM: number;
  /** Consecutive vertices are distinct. */
  vertices: LatLon[];
  /** The haversine distance along the route to each vertex. */
  distancesAlongM: number[];
  /** The east-west scale of the equirectangular plane in which `polyline` is searched. */
  metresPerDegreeOfLongitude: number;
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

/** Two matches that face further apart than this belong to different passes. */
const MAX_TURN_WITHIN_PASS_DEG = 90;

/** `routeLines` must be in walking order. */
export function createRouteIndex(routeLines: Pick<RouteLine, 'coords'>[]): RouteIndex {
  const vertices: LatLon[] = [];
  const distancesAlongM: number[] = [];
  let lengthM = 0;
  let latSum = 0;
  for (const { coords } of routeLines) {
    for (let coordIndex = 0; coordIndex < coords.length; coordIndex++) {
      const vertex = { lat: coords[coordIndex][0], lon: coords[coordIndex][1] };
      if (vertices.length > 0) {
        const segmentLengthM = calculateDistanceM(vertices[vertices.length - 1], vertex);
        if (segmentLengthM === 0) continue;
        lengthM += segmentLengthM;
      }
      vertices.push(vertex);
      distancesAlongM.push(lengthM);
      latSum += vertex.lat;
    }
  }
  if (vertices.length < 2) {
    throw new RangeError(`routeLines must have 2 distinct positions, but has ${vertices.length}`);
  }

  const metresPerDegreeOfLongitude = calculateMetresPerDegreeOfLongitude(latSum / vertices.length);
  const polyline = createPolyline(
    vertices.map(({ lon }) => lon * metresPerDegreeOfLongitude),
    vertices.map(({ lat }) => lat * METRES_PER_DEGREE_OF_LATITUDE),
  );
  return { lengthM, vertices, distancesAlongM, metresPerDegreeOfLongitude, polyline };
}

export function findNearestRoutePoint(index: RouteIndex, position: LatLon): RouteMatch {
  const { segmentIndex, fraction } = findNearestProjection(
    index.polyline,
    position.lon * index.metresPerDegreeOfLongitude,
    position.lat * METRES_PER_DEGREE_OF_LATITUDE,
  );
  return createMatch(index, segmentIndex, fraction, position);
}

/** Returns each point within `radiusM` that is nearer than the route on either side of it. */
function findLocallyNearestPoints(
  index: RouteIndex,
  position: LatLon,
  radiusM: number,
): RouteMatch[] {
  return findLocalMinima(
    index.polyline,
    position.lon * index.metresPerDegreeOfLongitude,
    position.lat * METRES_PER_DEGREE_OF_LATITUDE,
    radiusM,
  ).map(({ segmentIndex, fraction }) => createMatch(index, segmentIndex, fraction, position));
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

function createPoint(index: RouteIndex, segmentIndex: number, fraction: number): RoutePoint {
  const start = index.vertices[segmentIndex];
  const end = index.vertices[segmentIndex + 1];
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
  return { ...point, offsetM: calculateDistanceM(position, point) };
}
