import { createNoise } from '../geometry/noise';
import { sampleRaster } from '../geometry/raster';
import type { Landscape } from '../landscape/createLandscape';
import type { Lattice } from './lattice';
import type { CostProfile, Ground } from './pathFinder';

export const ROAD_PROFILE: CostProfile = {
  gradientTolerance: 0.08,
  deviationTolerance: 0.4,
  wayCosts: { primary: 1.2, secondary: 1.2, unclassified: 1.2, residential: 2, track: 3, path: 3 },
};

/** A walk shares paths with other walks, takes a lane for a while and avoids main roads. */
export const WALK_PROFILE: CostProfile = {
  gradientTolerance: 0.34,
  deviationTolerance: 0.21,
  wayCosts: {
    primary: 7,
    secondary: 5,
    unclassified: 2.4,
    residential: 1.5,
    track: 1.4,
    path: 1.2,
  },
};

/** Existing ways have a high cost, so a side path leaves them at once. */
export const SIDE_PATH_PROFILE: CostProfile = {
  gradientTolerance: 0.2,
  deviationTolerance: 0.3,
  wayCosts: { primary: 9, secondary: 9, unclassified: 8, residential: 8, track: 8, path: 8 },
};

const WATER_COST = 40;
/** Wider than half a diagonal edge, so that no edge crosses a narrow river without `WATER_COST`. */
const WATER_MARGIN_M = 48;

/** Noise models the land ownership that makes real ways wind. */
export function createGround({ points }: Lattice, { heights, landCover }: Landscape): Ground {
  const noise = createNoise('ground cost', 380);
  return {
    heightsM: Float32Array.from(points, (point) => sampleRaster(heights, point)),
    costs: Float32Array.from(points, (point) =>
      sampleRaster(landCover.water, point) > -WATER_MARGIN_M
        ? WATER_COST
        : 1 + 1.5 * (1 + noise(point)) ** 3,
    ),
  };
}
