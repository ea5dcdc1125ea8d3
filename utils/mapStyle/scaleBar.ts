import type { MapViewport } from '@/services/MapRenderer';
import { METRES_PER_YARD } from '@/utils/format/quantities';
import type { UnitSystem } from '@/utils/settings/settings';

const EQUATOR_LENGTH_M = 40_075_017;
/** MapLibre draws the world this many points wide at zoom 0. */
const WORLD_WIDTH = 512;

const MAX_SCALE_BAR_WIDTH = 100;

/** Round distances in ascending order. 440 yards are a quarter of a mile. */
const DISTANCES_M: Record<UnitSystem, number[]> = {
  metric: [10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000, 100_000],
  imperial: [10, 20, 50, 100, 200, 440, 880, 1760, 3520, 8800, 17_600, 35_200, 88_000].map(
    (yards) => yards * METRES_PER_YARD,
  ),
};

/** The scale at the centre of `viewport`, rounded so that a short pan leaves it unchanged. */
export function calculateMetresPerPoint({ bounds, zoom }: MapViewport): number {
  const [, south, , north] = bounds;
  const latitudeRad = (((south + north) / 2) * Math.PI) / 180;
  const metresPerPoint = (EQUATOR_LENGTH_M * Math.cos(latitudeRad)) / (WORLD_WIDTH * 2 ** zoom);
  return Number(metresPerPoint.toPrecision(3));
}

/** The longest round distance that fits in `MAX_SCALE_BAR_WIDTH`. */
export function findScaleDistanceM(metresPerPoint: number, units: UnitSystem): number {
  const distancesM = DISTANCES_M[units];
  const maxDistanceM = metresPerPoint * MAX_SCALE_BAR_WIDTH;
  return distancesM.findLast((distanceM) => distanceM <= maxDistanceM) ?? distancesM[0];
}
