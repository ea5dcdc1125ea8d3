import { clamp, interpolate } from '@/utils/geodesy/interpolate';
import type { RockProfile } from '@/utils/walkPackage/contentSchemas';

import { getRockBands, type DistanceRange, type RockBand } from './rockBands';

const PIXELS_PER_SAMPLE = 2;
/** Keeps a nearly flat walk from looking mountainous. */
const MIN_HEIGHT_RANGE_M = 80;
/** The share of the chart below the lowest point, so that every rock shows its colour. */
const BASE_RATIO = 0.28;
/** Room for the walker's dot above the highest point. */
const TOP_MARGIN_PX = 7;

export interface ProfileShape {
  /** SVG path data. */
  skylinePath: string;
  bands: (RockBand & { path: string })[];
  /** `ratio` runs from 0 at the start of the range to 1 at its end. */
  getHeightM(ratio: number): number;
  getY(ratio: number): number;
}

export function getProfileHeightM(
  { elevationsM, lengthM }: RockProfile,
  distanceAlongM: number,
): number {
  const samplePosition = clamp(distanceAlongM / lengthM, 0, 1) * (elevationsM.length - 1);
  const sampleIndex = Math.min(Math.floor(samplePosition), elevationsM.length - 2);
  return interpolate(
    elevationsM[sampleIndex],
    elevationsM[sampleIndex + 1],
    samplePosition - sampleIndex,
  );
}

export function createProfileShape(
  profile: RockProfile,
  range: DistanceRange,
  width: number,
  height: number,
): ProfileShape {
  const sampleCount = Math.max(1, Math.round(width / PIXELS_PER_SAMPLE));
  const sampleRatios = Array.from({ length: sampleCount + 1 }, (_, index) => index / sampleCount);

  function getHeightM(ratio: number): number {
    return getProfileHeightM(profile, interpolate(range.startM, range.endM, ratio));
  }

  const heightsM = sampleRatios.map(getHeightM);
  const lowestM = Math.min(...heightsM);
  const heightRangeM = Math.max(MIN_HEIGHT_RANGE_M, Math.max(...heightsM) - lowestM);

  function getY(ratio: number): number {
    return interpolate(
      height * (1 - BASE_RATIO),
      TOP_MARGIN_PX,
      (getHeightM(ratio) - lowestM) / heightRangeM,
    );
  }

  function createSkylinePath(startRatio: number, endRatio: number): string {
    const innerRatios = sampleRatios.filter((ratio) => ratio > startRatio && ratio < endRatio);
    const points = [startRatio, ...innerRatios, endRatio].map(
      (ratio) => `${(ratio * width).toFixed(1)} ${getY(ratio).toFixed(1)}`,
    );
    return `M${points.join('L')}`;
  }

  return {
    skylinePath: createSkylinePath(0, 1),
    bands: getRockBands(profile, range).map((band) => ({
      ...band,
      path: `${createSkylinePath(band.startRatio, band.endRatio)}V${height}H${(band.startRatio * width).toFixed(1)}Z`,
    })),
    getHeightM,
    getY,
  };
}
