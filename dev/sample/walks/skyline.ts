import { calculateTurnDeg } from '@/utils/geodesy/bearing';

import { type Summit, SUMMITS } from '../content/gazetteer';
import { measureBearing, measureDistance, movePoint, type Point } from '../geometry/plane';
import { type Raster, sampleRaster } from '../geometry/raster';
import type { SkylineBand } from '../pictures/types';

const FIELD_OF_VIEW_DEG = 70;
const BEARING_COUNT = 36;
const EYE_HEIGHT_M = 1.7;
const BAND_EDGES_M = [120, 320, 750, 1600, 3400, 7000, 15_000];
const SAMPLES_PER_BAND = 12;
const SUMMIT_RANGE_M = { min: 350, max: 9000 };

export function measureSkyline(heights: Raster, camera: Point, bearingDeg: number): SkylineBand[] {
  return BAND_EDGES_M.slice(1).map((farM, bandIndex) => ({
    anglesDeg: Array.from({ length: BEARING_COUNT }, (_, index) => {
      const offsetDeg = (index / (BEARING_COUNT - 1) - 0.5) * FIELD_OF_VIEW_DEG;
      return measureHighestAngleDeg(
        heights,
        camera,
        bearingDeg + offsetDeg,
        BAND_EDGES_M[bandIndex],
        farM,
      );
    }),
  }));
}

/** The nearest summit that is well inside the view and that no nearer ground hides. */
export function findVisibleSummit(
  heights: Raster,
  camera: Point,
  bearingDeg: number,
): Summit | undefined {
  return SUMMITS.filter((summit) => {
    const distanceM = measureDistance(camera, summit);
    const summitBearingDeg = measureBearing(camera, summit);
    if (distanceM < SUMMIT_RANGE_M.min || distanceM > SUMMIT_RANGE_M.max) return false;
    if (Math.abs(calculateTurnDeg(bearingDeg, summitBearingDeg)) > FIELD_OF_VIEW_DEG / 3)
      return false;
    const measureAngleDeg = (nearM: number, farM: number): number =>
      measureHighestAngleDeg(heights, camera, summitBearingDeg, nearM, farM);
    const summitAngleDeg = measureAngleDeg(distanceM, distanceM);
    return summitAngleDeg > Math.max(0, measureAngleDeg(BAND_EDGES_M[0], distanceM * 0.75));
  })
    .sort((first, second) => measureDistance(camera, first) - measureDistance(camera, second))
    .at(0);
}

function measureHighestAngleDeg(
  heights: Raster,
  camera: Point,
  bearingDeg: number,
  nearM: number,
  farM: number,
): number {
  const eyeHeightM = sampleRaster(heights, camera) + EYE_HEIGHT_M;
  let highestSlope = -Infinity;
  for (let index = 0; index <= SAMPLES_PER_BAND; index++) {
    const distanceM = nearM + ((farM - nearM) * index) / SAMPLES_PER_BAND;
    const heightM = sampleRaster(heights, movePoint(camera, bearingDeg, distanceM));
    highestSlope = Math.max(highestSlope, (heightM - eyeHeightM) / distanceM);
  }
  return (Math.atan(highestSlope) * 180) / Math.PI;
}
