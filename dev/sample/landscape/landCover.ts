import { parseLocations, type Settlement, SETTLEMENTS } from '../content/gazetteer';
import { COMMONS, type NamedArea, WOODS } from '../content/vegetation';
import { measureBufferDistances } from '../geometry/distanceField';
import { createNoise } from '../geometry/noise';
import { movePoint, type Point } from '../geometry/plane';
import { assignValue, type ValuedPoint } from '../geometry/polyline';
import { mapRaster, measureGradient, type Raster, sampleRaster } from '../geometry/raster';
import { createRandom } from '../random';
import { MIN_RIVER_WIDTH_M } from './rivers';
import type { Terrain } from './terrain';

const COVER_KINDS = ['water', 'builtUp', 'common', 'wood'] as const;

export type CoverKind = (typeof COVER_KINDS)[number];

/** For each kind, the approximate distance inside its edge in metres: negative outside. */
export type LandCover = Record<CoverKind, Raster>;

const MAX_EDGE_DISTANCE_M = 300;

export function createLandCover({ heights, rivers, streams, lakes }: Terrain): LandCover {
  const edgeNoise = mapRaster(heights, createNoise('cover edges', 520, 3)).values;
  const measureDepths = (axes: ValuedPoint[][], roughnessM: number): Raster => {
    const distances = measureBufferDistances(heights, axes, MAX_EDGE_DISTANCE_M);
    const values = distances.values.map(
      (distanceM, cell) => edgeNoise[cell] * roughnessM - distanceM,
    );
    return { ...distances, values };
  };
  const measureAreaDepths = (areas: NamedArea[], roughnessM: number): Raster =>
    measureDepths(
      areas.map(({ axis }) => parseLocations(axis)),
      roughnessM,
    );

  const riverAxes = rivers
    .filter(({ widthM }) => widthM >= MIN_RIVER_WIDTH_M)
    .map(({ points, widthM }) => assignValue(points, widthM / 2));
  const water = measureDepths([...riverAxes, ...lakes.map((lake) => [lake])], 0);
  const common = measureAreaDepths(COMMONS, 120);
  const builtUp = measureDepths(SETTLEMENTS.flatMap(createSettlementAxes), 150);
  builtUp.values.forEach((depthM, cell) => {
    builtUp.values[cell] = Math.min(depthM, -water.values[cell] - 30, -common.values[cell]);
  });

  const namedWoods = measureAreaDepths(WOODS, 190);
  const streamAxes = [...streams, ...rivers].map(({ points }) => assignValue(points, 0));
  const streamDistances = measureBufferDistances(heights, streamAxes, 100);
  const woodNoise = createNoise('woods', 1250, 2);
  const wood = mapRaster(heights, (point, cell) => {
    // Woods survive where land is hard to plough: on steep slopes and beside streams.
    const slopeBonus = Math.min(1.1, 3 * measureGradient(heights, cell));
    const streamBonus = 0.3 * (1 - streamDistances.values[cell] / 100);
    const suitability = 0.8 * woodNoise(point) + 0.3 * edgeNoise[cell] + slopeBonus + streamBonus;
    return Math.min(
      Math.max(namedWoods.values[cell], (suitability - 0.58) * 300),
      -common.values[cell],
      -builtUp.values[cell] - 20,
      -water.values[cell] - 20,
    );
  });
  return { water, builtUp, common, wood };
}

export function getCoverAt(landCover: LandCover, point: Point): CoverKind | 'farmland' {
  return COVER_KINDS.find((kind) => sampleRaster(landCover[kind], point) > 0) ?? 'farmland';
}

/** Three tapering arms, since a settlement grows outwards unevenly. */
function createSettlementAxes({ x, y, name, radiusM }: Settlement): ValuedPoint[][] {
  const random = createRandom(name);
  const centre = { x, y, value: radiusM * 0.62 };
  const firstBearingDeg = random.getNumber(0, 360);
  return [0, 120, 240].map((turnDeg) => {
    const bearingDeg = firstBearingDeg + turnDeg + random.getNumber(-35, 35);
    const tip = movePoint(centre, bearingDeg, radiusM * random.getNumber(0.5, 1.15));
    return [centre, { ...tip, value: radiusM * random.getNumber(0.25, 0.5) }];
  });
}
