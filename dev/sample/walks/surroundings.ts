import { ROCK_UNITS } from '../content/rockUnits';
import type { World } from '../createWorld';
import { findNearestLine } from '../geometry/lineIndex';
import { findNearest, measureDistance, movePoint } from '../geometry/plane';
import { MIN_RIVER_WIDTH_M } from '../landscape/rivers';
import type { Side, ViewFeature } from '../pictures/types';
import type { Random } from '../random';
import { createLandmarkFeature } from './placeEvents';
import { getSideOf, type Viewpoint } from './viewpoint';

/** Something beside the route, with the sentence that a caption may say about it. */
export interface Sight {
  feature: ViewFeature & { side: Side };
  remark: string;
}

const SIGHT_RADIUS_M = 110;
const STEEP_GRADIENT = 0.1;

/** The mapped features that the camera would see, most prominent first. */
export function findMappedSights(world: World, viewpoint: Viewpoint): Sight[] {
  const focus = movePoint(viewpoint.camera, viewpoint.cameraBearingDeg, 50);
  const sights: Sight[] = [];

  const river = findNearestLine(world.watercourseIndex, focus, SIGHT_RADIUS_M);
  if (river && (river.item.widthM ?? 0) >= MIN_RIVER_WIDTH_M) {
    const side = getSideOf(viewpoint, river.point);
    sights.push({
      feature: { kind: 'river', side },
      remark: `The ${river.item.name} is on your ${side}.`,
    });
  }
  const railway = findNearestLine(world.railwayIndex, focus, SIGHT_RADIUS_M);
  if (railway) {
    const side = getSideOf(viewpoint, railway.point);
    sights.push({
      feature: { kind: 'railway', side },
      remark: `The railway runs on your ${side}.`,
    });
  }
  const farm = findNearest(world.farms, focus);
  if (measureDistance(farm, focus) < 1.5 * SIGHT_RADIUS_M) {
    const side = getSideOf(viewpoint, farm);
    sights.push({ feature: { kind: 'farm', side }, remark: `${farm.name} is on your ${side}.` });
  }
  return sights;
}

/** Randomly returns an unmapped feature, which distinguishes consecutive plain views. */
export function createMinorSight(
  { gradient, setting, rockUnitId }: Viewpoint,
  random: Random,
): Sight | undefined {
  if (setting === 'village' || random.getBoolean(0.7)) return undefined;
  const side = random.pickItem<Side>(['left', 'right']);
  const { name, pattern } = ROCK_UNITS[rockUnitId];
  if (Math.abs(gradient) > STEEP_GRADIENT && pattern !== 'mudstone') {
    return {
      feature: createLandmarkFeature('outcrop', side, rockUnitId),
      remark: `The rock showing on your ${side} belongs to the ${name}.`,
    };
  }
  return random.getBoolean(0.3)
    ? { feature: { kind: 'bench', side }, remark: `There is a bench on your ${side}.` }
    : {
        feature: { kind: 'waymarkPost', side },
        remark: `A waymark on your ${side} confirms the route.`,
      };
}
