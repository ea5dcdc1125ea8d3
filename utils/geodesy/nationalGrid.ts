import { RADIANS_PER_DEGREE } from './distance';
import { AIRY_1830, calculateTransverseRadiusM, convertToOsgb36 } from './helmert';
import type { LatLon } from './types';

// Parameters and series: Ordnance Survey, "A Guide to Coordinate Systems in Great Britain".

/** Coordinates on the British National Grid (EPSG:27700). */
export interface GridPosition {
  eastingM: number;
  northingM: number;
}

const CENTRAL_MERIDIAN_SCALE = 0.9996012717;
const ORIGIN_LAT_RAD = 49 * RADIANS_PER_DEGREE;
const ORIGIN_LON_RAD = -2 * RADIANS_PER_DEGREE;
const ORIGIN_EASTING_M = 400_000;
const ORIGIN_NORTHING_M = -100_000;

const THIRD_FLATTENING =
  (AIRY_1830.semiMajorAxisM - AIRY_1830.semiMinorAxisM) /
  (AIRY_1830.semiMajorAxisM + AIRY_1830.semiMinorAxisM);

/** Applies the Transverse Mercator projection. The series diverges far outside Great Britain. */
export function convertToNationalGrid(position: LatLon): GridPosition {
  const { latRad, lonRad } = convertToOsgb36(position);
  const sinLat = Math.sin(latRad);
  const cosLat = Math.cos(latRad);
  const tan2 = (sinLat * sinLat) / (cosLat * cosLat);
  const tan4 = tan2 * tan2;
  const { eccentricitySquared } = AIRY_1830;
  const radiusM = CENTRAL_MERIDIAN_SCALE * calculateTransverseRadiusM(AIRY_1830, sinLat);
  const eta2 = (eccentricitySquared * cosLat * cosLat) / (1 - eccentricitySquared);

  // Both series are in powers of the longitude offset scaled by cos(latitude).
  const offset = (lonRad - ORIGIN_LON_RAD) * cosLat;
  const offset2 = offset * offset;
  const offset4 = offset2 * offset2;
  const eastingSeries =
    1 +
    (offset2 / 6) * (1 - tan2 + eta2) +
    (offset4 / 120) * (5 - 18 * tan2 + tan4 + 14 * eta2 - 58 * tan2 * eta2);
  const northingSeries =
    1 / 2 + (offset2 / 24) * (5 - tan2 + 9 * eta2) + (offset4 / 720) * (61 - 58 * tan2 + tan4);

  return {
    eastingM: ORIGIN_EASTING_M + radiusM * offset * eastingSeries,
    northingM:
      ORIGIN_NORTHING_M +
      calculateMeridionalArcM(latRad) +
      radiusM * (sinLat / cosLat) * offset2 * northingSeries,
  };
}

/** Returns the projected distance along the central meridian from the origin to `latRad`. */
function calculateMeridionalArcM(latRad: number): number {
  const n = THIRD_FLATTENING;
  const n2 = n * n;
  const n3 = n2 * n;
  const difference = latRad - ORIGIN_LAT_RAD;
  const sum = latRad + ORIGIN_LAT_RAD;
  const series =
    (1 + n + (5 / 4) * (n2 + n3)) * difference -
    (3 * n + 3 * n2 + (21 / 8) * n3) * Math.sin(difference) * Math.cos(sum) +
    (15 / 8) * (n2 + n3) * Math.sin(2 * difference) * Math.cos(2 * sum) -
    (35 / 24) * n3 * Math.sin(3 * difference) * Math.cos(3 * sum);
  return AIRY_1830.semiMinorAxisM * CENTRAL_MERIDIAN_SCALE * series;
}
