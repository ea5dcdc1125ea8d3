import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { calculateTurnDeg } from '@/utils/geodesy/bearing';
import { clamp } from '@/utils/geodesy/interpolate';

import type { RockUnitId } from '../content/rockUnits';
import type { World } from '../createWorld';
import { findNearestLine } from '../geometry/lineIndex';
import { createNoise } from '../geometry/noise';
import { measureBearing, type Point } from '../geometry/plane';
import { getPointAlong, type MeasuredLine } from '../geometry/polyline';
import { getCellAt, measureGradient, sampleRaster } from '../geometry/raster';
import { getRockUnitIdAt } from '../landscape/geology';
import { getCoverAt } from '../landscape/landCover';
import { isRoad } from '../network/wayGraph';
import type { PathSurface, Setting, Side } from '../pictures/types';

/** What a walker sees on approaching a point of a route. */
export interface Viewpoint {
  /** A few steps before the point. */
  camera: Point;
  cameraBearingDeg: number;
  /** The direction of the route beyond the point. */
  bearingDeg: number;
  /** Positive to the right. */
  turnDeg: number;
  /** Of the route ahead; positive uphill. */
  gradient: number;
  setting: Setting;
  surface: PathSurface;
  rockUnitId: RockUnitId;
}

const CAMERA_SETBACK_M = 12;
const APPROACH_M = 30;
const LOOKAHEAD_M = 45;
const MIN_HILLTOP_HEIGHT_M = 215;
const MAX_ARABLE_GRADIENT = 0.08;
const MAX_ORCHARD_SIZE_M = 1000;

const arableNoise = createNoise('arable', 700);

export function getViewpoint(world: World, route: MeasuredLine, distanceAlongM: number): Viewpoint {
  const atM = clamp(distanceAlongM, CAMERA_SETBACK_M, route.lengthM - 1);
  const point = getPointAlong(route, atM);
  const ahead = getPointAlong(route, atM + LOOKAHEAD_M);
  const camera = getPointAlong(route, atM - CAMERA_SETBACK_M);
  const cameraBearingDeg = measureBearing(getPointAlong(route, atM - APPROACH_M), point);
  const bearingDeg = measureBearing(point, ahead);
  const riseM = sampleRaster(world.heights, ahead) - sampleRaster(world.heights, point);
  const setting = getSetting(world, point);
  return {
    camera,
    cameraBearingDeg,
    bearingDeg,
    turnDeg: calculateTurnDeg(cameraBearingDeg, bearingDeg),
    gradient: riseM / LOOKAHEAD_M,
    setting,
    surface: getSurface(world, getPointAlong(route, atM + CAMERA_SETBACK_M), setting),
    rockUnitId: getRockUnitIdAt(world.geology, camera),
  };
}

export function getSide(turnDeg: number): Side {
  return turnDeg < 0 ? 'left' : 'right';
}

export function getSideOf({ camera, cameraBearingDeg }: Viewpoint, target: Point): Side {
  return getSide(calculateTurnDeg(cameraBearingDeg, measureBearing(camera, target)));
}

export function isOnRoad({ wayIndex }: World, point: Point): boolean {
  const way = findNearestLine(wayIndex, point, 10)?.item;
  return way !== undefined && isRoad(way.wayClass);
}

function getSetting({ landCover, heights, orchards }: World, point: Point): Setting {
  const cover = getCoverAt(landCover, point);
  const heightM = sampleRaster(heights, point);
  if (cover === 'wood') return 'wood';
  if (cover === 'builtUp') return 'village';
  if (cover === 'common') return heightM > MIN_HILLTOP_HEIGHT_M ? 'hilltop' : 'heath';
  const isInOrchard = orchards.some(
    (ring) =>
      Math.abs(ring[0].y - point.y) < MAX_ORCHARD_SIZE_M &&
      booleanPointInPolygon([point.x, point.y], {
        type: 'Polygon',
        coordinates: [ring.map(({ x, y }) => [x, y])],
      }),
  );
  if (isInOrchard) return 'orchard';
  const isLevel = measureGradient(heights, getCellAt(heights, point)) < MAX_ARABLE_GRADIENT;
  return isLevel && arableNoise(point) > 0.25 ? 'arable' : 'pasture';
}

function getSurface(world: World, point: Point, setting: Setting): PathSurface {
  if (isOnRoad(world, point)) return 'lane';
  if (setting === 'hilltop' || setting === 'village') return 'gravel';
  const isGrassy = setting === 'orchard' || (setting === 'pasture' && arableNoise(point) < -0.3);
  return isGrassy ? 'grass' : 'earth';
}
