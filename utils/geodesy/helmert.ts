import { RADIANS_PER_DEGREE } from './distance';
import type { LatLon } from './types';

// Parameters and method: Ordnance Survey, "A Guide to Coordinate Systems in Great Britain".

export interface Ellipsoid {
  semiMajorAxisM: number;
  semiMinorAxisM: number;
  eccentricitySquared: number;
}

/** Geodetic coordinates on the OSGB36 datum. */
export interface Osgb36Position {
  latRad: number;
  lonRad: number;
}

/** Earth-centred, Earth-fixed coordinates in metres. */
interface CartesianPosition {
  x: number;
  y: number;
  z: number;
}

const WGS84 = defineEllipsoid(6_378_137, 6_356_752.3142);
export const AIRY_1830 = defineEllipsoid(6_377_563.396, 6_356_256.909);

const RADIANS_PER_ARCSECOND = RADIANS_PER_DEGREE / 3600;
const TRANSLATION_M = { x: -446.448, y: 125.157, z: -542.06 };
const ROTATION_RAD = {
  x: -0.1502 * RADIANS_PER_ARCSECOND,
  y: -0.247 * RADIANS_PER_ARCSECOND,
  z: -0.8421 * RADIANS_PER_ARCSECOND,
};
const SCALE = 1 + 20.4894e-6;

/** Shifts a WGS84 position to OSGB36. The result is within 5 m of OSTN15 across Great Britain. */
export function convertToOsgb36(position: LatLon): Osgb36Position {
  const { x, y, z } = applyHelmertTransform(convertToCartesian(position));
  const { eccentricitySquared } = AIRY_1830;
  const axisDistanceM = Math.hypot(x, y);
  // The estimate assumes zero ellipsoidal height. One iteration reduces its error to about 1 mm.
  const sinEstimate = Math.sin(Math.atan2(z, axisDistanceM * (1 - eccentricitySquared)));
  const radiusM = calculateTransverseRadiusM(AIRY_1830, sinEstimate);
  const latRad = Math.atan2(z + eccentricitySquared * radiusM * sinEstimate, axisDistanceM);
  return { latRad, lonRad: Math.atan2(y, x) };
}

/** Returns the radius of curvature in the prime vertical. */
export function calculateTransverseRadiusM(ellipsoid: Ellipsoid, sinLat: number): number {
  return ellipsoid.semiMajorAxisM / Math.sqrt(1 - ellipsoid.eccentricitySquared * sinLat * sinLat);
}

function defineEllipsoid(semiMajorAxisM: number, semiMinorAxisM: number): Ellipsoid {
  const eccentricitySquared = 1 - (semiMinorAxisM / semiMajorAxisM) ** 2;
  return { semiMajorAxisM, semiMinorAxisM, eccentricitySquared };
}

function convertToCartesian({ lat, lon }: LatLon): CartesianPosition {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const radiusM = calculateTransverseRadiusM(WGS84, sinLat);
  const axisDistanceM = radiusM * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: axisDistanceM * Math.cos(lon * RADIANS_PER_DEGREE),
    y: axisDistanceM * Math.sin(lon * RADIANS_PER_DEGREE),
    z: radiusM * (1 - WGS84.eccentricitySquared) * sinLat,
  };
}

function applyHelmertTransform({ x, y, z }: CartesianPosition): CartesianPosition {
  return {
    x: TRANSLATION_M.x + SCALE * x - ROTATION_RAD.z * y + ROTATION_RAD.y * z,
    y: TRANSLATION_M.y + ROTATION_RAD.z * x + SCALE * y - ROTATION_RAD.x * z,
    z: TRANSLATION_M.z - ROTATION_RAD.y * x + ROTATION_RAD.x * y + SCALE * z,
  };
}
