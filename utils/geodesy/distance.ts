import { normalizeBearingDeg } from './bearing';
import type { LatLon } from './types';

/** The IUGG mean radius. */
const EARTH_RADIUS_M = 6_371_008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE_OF_LATITUDE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceM(from: LatLon, to: LatLon): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const sinHalfLat = Math.sin((toLatRad - fromLatRad) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    sinHalfLat * sinHalfLat + Math.cos(fromLatRad) * Math.cos(toLatRad) * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/**
 * Returns the distance between two [lat, lon] pairs by the equirectangular approximation. It is
 * cheaper than the haversine formula, and within 1 cm of it up to 10 km in Great Britain.
 */
export function calculateSegmentLengthM(from: [number, number], to: [number, number]): number {
  const north = to[0] - from[0];
  const east = (to[1] - from[1]) * Math.cos((from[0] + north / 2) * RADIANS_PER_DEGREE);
  return METRES_PER_DEGREE_OF_LATITUDE * Math.sqrt(north * north + east * east);
}

/** Returns the initial great-circle bearing, clockwise from true north, in [0, 360). */
export function calculateBearingDeg(from: LatLon, to: LatLon): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const deltaLonRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLonRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the position `distanceM` along the great circle that leaves `from` on `bearingDeg`. */
export function calculateDestination(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const arcRad = distanceM / EARTH_RADIUS_M;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const sinFromLat = Math.sin(from.lat * RADIANS_PER_DEGREE);
  const cosFromLat = Math.cos(from.lat * RADIANS_PER_DEGREE);
  const sinToLat =
    sinFromLat * Math.cos(arcRad) + cosFromLat * Math.sin(arcRad) * Math.cos(bearingRad);
  const deltaLonRad = Math.atan2(
    Math.sin(bearingRad) * Math.sin(arcRad) * cosFromLat,
    Math.cos(arcRad) - sinFromLat * sinToLat,
  );
  return {
    lat: Math.asin(sinToLat) / RADIANS_PER_DEGREE,
    lon: from.lon + deltaLonRad / RADIANS_PER_DEGREE,
  };
}

export function calculateMetresPerDegreeOfLongitude(lat: number): number {
  return METRES_PER_DEGREE_OF_LATITUDE * Math.cos(lat * RADIANS_PER_DEGREE);
}
