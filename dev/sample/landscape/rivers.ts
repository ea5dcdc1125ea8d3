import { clamp, interpolate } from '@/utils/geodesy/interpolate';

import { parseLocations } from '../content/gazetteer';
import { type RiverDefinition, RIVERS } from '../content/waters';
import { createWarp } from '../geometry/noise';
import { findNearest, measureDistance } from '../geometry/plane';
import { interpolateSpline, measureLine, type ValuedPoint } from '../geometry/polyline';
import {
  createFilledRaster,
  type Raster,
  sampleRaster,
  visitCellsNearLine,
} from '../geometry/raster';

export interface River extends RiverDefinition {
  /** From source to mouth. Values are the heights of the water. */
  points: ValuedPoint[];
}

/** Narrower watercourses are mapped as streams, and ways cross them freely. */
export const MIN_RIVER_WIDTH_M = 10;

const VERTEX_SPACING_M = 45;
const MIN_DEPTH_M = 4;
const MAX_CONFLUENCE_GAP_M = 600;

/** Lowers `heights` into a valley along each of `RIVERS`. */
export function carveRivers(heights: Raster): River[] {
  const rivers: River[] = [];
  for (const definition of RIVERS) {
    const river = { ...definition, points: traceCourse(definition, heights, rivers) };
    carveValley(heights, river);
    rivers.push(river);
  }
  return rivers;
}

function traceCourse(
  river: RiverDefinition,
  heights: Raster,
  earlierRivers: River[],
): ValuedPoint[] {
  // A wider river has longer meanders.
  const meander = createWarp(river.name, 260 + river.widthM * 22, 48);
  const points = interpolateSpline(parseLocations(river.course), VERTEX_SPACING_M).map(meander);
  const mouth = points[points.length - 1];
  const confluence = earlierRivers
    .map((earlierRiver) => findNearest(earlierRiver.points, mouth))
    .find((point) => measureDistance(point, mouth) < MAX_CONFLUENCE_GAP_M);
  if (confluence)
    points.splice(points.indexOf(findNearest(points, confluence)), Infinity, confluence);

  const { distancesM, lengthM } = measureLine(points);
  let heightM = river.sourceHeightM;
  return points.map((point, index) => {
    const gradedHeightM = interpolate(
      river.sourceHeightM,
      river.mouthHeightM,
      distancesM[index] / lengthM,
    );
    heightM = Math.min(heightM, gradedHeightM, sampleRaster(heights, point) - MIN_DEPTH_M);
    return { x: point.x, y: point.y, value: heightM };
  });
}

function carveValley(heights: Raster, { points, widthM, valleyWidthM }: River): void {
  const distances = createFilledRaster(heights, Infinity).values;
  const waterHeights = new Float32Array(distances.length);
  const axis = points.filter((_, index) => index % 3 === 0 || index === points.length - 1);
  visitCellsNearLine(heights, axis, valleyWidthM, (cell, distanceM, waterHeightM) => {
    if (distanceM >= distances[cell]) return;
    distances[cell] = distanceM;
    waterHeights[cell] = waterHeightM;
  });

  const floodplainM = widthM * 1.6;
  for (let cell = 0; cell < distances.length; cell++) {
    if (distances[cell] === Infinity) continue;
    const fraction = clamp((distances[cell] - floodplainM) / (valleyWidthM - floodplainM), 0, 1);
    const landWeight = 1 - (1 - fraction) ** 2;
    const landHeightM = heights.values[cell];
    heights.values[cell] = Math.min(
      landHeightM,
      interpolate(waterHeights[cell], landHeightM, landWeight),
    );
  }
}
