import type { Place } from '../content/gazetteer';
import { findNearestLine, type LineIndex } from '../geometry/lineIndex';
import { measureBearing, movePoint, type Point } from '../geometry/plane';
import { getPointAlong, measureLine } from '../geometry/polyline';
import { sampleRaster } from '../geometry/raster';
import { createRectangle } from '../geometry/shapes';
import type { LandCover } from '../landscape/landCover';
import { createRandom } from '../random';
import { isRoad, type WayTags } from './wayGraph';

export interface TracedWay extends WayTags {
  points: Point[];
}

const PLOT_WIDTH_M = 30;
const SETBACK_M = 20;
const MIN_WAY_CLEARANCE_M = 16;

/** Closed rings: houses along the roads of settlements, and a group of barns at each farm. */
export function createBuildings(
  ways: TracedWay[],
  wayIndex: LineIndex<TracedWay>,
  farms: Place[],
  landCover: LandCover,
): Point[][] {
  const random = createRandom('buildings');
  const buildings: Point[][] = [];
  const addBuilding = (centre: Point, bearingDeg: number, maxLengthM: number): void => {
    const isClear =
      sampleRaster(landCover.water, centre) < -20 &&
      !findNearestLine(wayIndex, centre, MIN_WAY_CLEARANCE_M);
    if (!isClear) return;
    const lengthM = random.getNumber(12, maxLengthM);
    buildings.push(createRectangle(centre, bearingDeg, lengthM, random.getNumber(8, 13)));
  };

  for (const { points } of ways.filter(({ wayClass }) => isRoad(wayClass))) {
    const line = measureLine(points);
    for (let distanceM = PLOT_WIDTH_M; distanceM < line.lengthM; distanceM += PLOT_WIDTH_M) {
      const point = getPointAlong(line, distanceM);
      const bearingDeg = measureBearing(getPointAlong(line, distanceM - 10), point);
      const probability = getHouseProbability(landCover, point);
      for (const turnDeg of [-90, 90].filter(() => random.getBoolean(probability))) {
        const setbackM = SETBACK_M + random.getNumber(0, 5);
        addBuilding(movePoint(point, bearingDeg + turnDeg, setbackM), bearingDeg, 23);
      }
    }
  }

  for (const farm of farms) {
    const yardBearingDeg = random.getNumber(0, 360);
    for (const turnDeg of [0, 90, 180, 270]) {
      const centre = movePoint(farm, yardBearingDeg + turnDeg, random.getNumber(28, 42));
      addBuilding(centre, yardBearingDeg + turnDeg + random.pickItem([0, 90]), 32);
    }
  }
  return buildings;
}

/** Houses thin out beyond the edge of a settlement. */
function getHouseProbability({ builtUp }: LandCover, point: Point): number {
  const depthM = sampleRaster(builtUp, point);
  if (depthM > 0) return 0.72;
  return depthM > -130 ? 0.16 : 0.008;
}
