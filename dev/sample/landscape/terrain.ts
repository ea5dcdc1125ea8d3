import { clamp, interpolate } from '@/utils/geodesy/interpolate';

import { parseLocation, parseLocations, SETTLEMENTS } from '../content/gazetteer';
import { RELIEF_BY_ROCK_UNIT } from '../content/outcrops';
import { RIDGES } from '../content/relief';
import { ROCK_UNIT_IDS } from '../content/rockUnits';
import { LAKES } from '../content/waters';
import { createNoise } from '../geometry/noise';
import { measureDistance, type Point, REGION_SIZE } from '../geometry/plane';
import { interpolateSpline, type ValuedPoint } from '../geometry/polyline';
import {
  blurRaster,
  createRaster,
  getCellAt,
  mapRaster,
  type Raster,
  sampleRaster,
  visitCellsNearLine,
} from '../geometry/raster';
import { carveStreams, type Stream } from './drainage';
import type { Geology } from './geology';
import { carveRivers, type River } from './rivers';

/** The value is the radius in metres. */
export interface Lake extends ValuedPoint {
  name?: string;
}

export interface Terrain {
  heights: Raster;
  rivers: River[];
  streams: Stream[];
  lakes: Lake[];
}

const LOWLAND_CELL_SIZE_M = 400;
/** About the height that a crest loses to the raster's resolution and to blurring. */
const SMOOTHING_LOSS_M = 8;

export function createTerrain(geology: Geology): Terrain {
  const heights = createLowland(geology);
  raiseRidges(heights);
  const rivers = carveRivers(heights);
  const lakes = LAKES.map(({ name, centre }) => ({ name, ...parseLocation(centre) }));
  blurRaster(heights, 1);
  const riverCells = rivers.flatMap(({ points }) =>
    points.map((point) => getCellAt(heights, point)),
  );
  const streams = carveStreams(heights, riverCells);
  for (const lake of lakes) levelLake(heights, lake);
  return { heights, rivers, streams, lakes };
}

/** Rolling land at the height of the settlements, with scarps on the resistant rocks. */
function createLowland({ unitIndexes, margins }: Geology): Raster {
  const trend = mapRaster(createRaster(REGION_SIZE, LOWLAND_CELL_SIZE_M), interpolateGroundHeight);
  blurRaster(trend, 2);
  const reliefByUnitIndex = ROCK_UNIT_IDS.map((id) => RELIEF_BY_ROCK_UNIT[id] ?? 0);
  const scarps = mapRaster(margins, (_, cell) => reliefByUnitIndex[unitIndexes[cell]]);
  blurRaster(scarps, 7);
  const noise = createNoise('lowland', 2300, 4);
  return mapRaster(margins, (point, cell) => {
    const trendM = sampleRaster(trend, point);
    const amplitudeM = clamp(trendM * 0.25, 3, 26);
    const variation = noise(point);
    return trendM + variation * amplitudeM + scarps.values[cell] * (1 + 0.5 * variation);
  });
}

/** Inverse distance weighting. */
function interpolateGroundHeight(point: Point): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const settlement of SETTLEMENTS) {
    const weight = 1 / (measureDistance(point, settlement) ** 2 + 700 ** 2) ** 2;
    weightedSum += weight * settlement.groundHeightM;
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

function raiseRidges(heights: Raster): void {
  const lowlandHeights = heights.values.slice();
  // Scaling the distance from the crest forms spurs and hollows but leaves the summits in position.
  const spurNoise = mapRaster(heights, createNoise('spurs', 620, 2)).values;
  for (const { crest, widthM } of RIDGES) {
    const axis = interpolateSpline(parseLocations(crest), 120);
    visitCellsNearLine(heights, axis, widthM * 2, (cell, distanceM, crestHeightM) => {
      const relativeDistance = (distanceM / widthM) * (1 + 0.26 * spurNoise[cell]);
      const weight = Math.exp(-2.3 * relativeDistance * Math.sqrt(relativeDistance));
      const heightM = interpolate(lowlandHeights[cell], crestHeightM + SMOOTHING_LOSS_M, weight);
      heights.values[cell] = Math.max(heights.values[cell], heightM);
    });
  }
}

function levelLake(heights: Raster, lake: Lake): void {
  const waterHeightM = sampleRaster(heights, lake);
  const shoreWidthM = 90;
  visitCellsNearLine(heights, [lake], lake.value + shoreWidthM, (cell, distanceM) => {
    const landWeight = clamp((distanceM - lake.value) / shoreWidthM, 0, 1);
    heights.values[cell] = interpolate(waterHeightM, heights.values[cell], landWeight);
  });
}
