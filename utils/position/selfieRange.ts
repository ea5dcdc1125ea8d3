import { calculateDistanceM } from '@/utils/geodesy/distance';
import { isUsableFix } from '@/utils/geodesy/fixQuality';
import { findPointsWithin, RADIUS_TOLERANCE_M } from '@/utils/geodesy/pointIndex';
import type { LocationFix } from '@/utils/geodesy/types';
import type { SelfieSpot } from '@/utils/walkPackage/contentSchemas';

import type { WalkSpatialIndex } from './walkSpatialIndex';

const EXIT_HYSTERESIS_M = 15;

/** Returns `previousSpot` until the walker has left it, and otherwise the nearest spot in range. */
export function findSelfieSpot(
  index: WalkSpatialIndex,
  fix: LocationFix,
  previousSpot: SelfieSpot | null,
): SelfieSpot | null {
  if (previousSpot && !hasLeftSpot(previousSpot, fix)) return previousSpot;
  if (!isUsableFix(fix)) return null;
  const nearby = findPointsWithin(index.selfieSpotIndex, fix, index.maxSelfieRadiusM);
  const inRange = nearby.find(
    ({ point, distanceM }) => distanceM <= point.radiusM + RADIUS_TOLERANCE_M,
  );
  return inRange?.point ?? null;
}

/** An unusable fix counts only when its whole accuracy circle is out of range. */
function hasLeftSpot(spot: SelfieSpot, fix: LocationFix): boolean {
  const uncertaintyM = isUsableFix(fix) ? 0 : fix.accM;
  return calculateDistanceM(fix, spot) - uncertaintyM > spot.radiusM + EXIT_HYSTERESIS_M;
}
