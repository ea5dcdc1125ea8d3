import { parseLocations } from '../content/gazetteer';
import {
  BACKGROUND_ROCK_UNIT_ID,
  BASIN_ROCK_UNIT_ID,
  COVERING_OUTCROPS,
  type Outcrop,
  PALAEOZOIC_OUTCROPS,
  WORCESTER_BASIN,
} from '../content/outcrops';
import { ROCK_UNIT_IDS, type RockUnitId } from '../content/rockUnits';
import { measureBufferDistances, measureOutlineDistances } from '../geometry/distanceField';
import { createNoise } from '../geometry/noise';
import { interpolatePoint, type Point } from '../geometry/plane';
import { interpolateSpline } from '../geometry/polyline';
import {
  createFilledRaster,
  getCellAt,
  mapRaster,
  type Polygon,
  type Raster,
  tracePolygons,
} from '../geometry/raster';

export interface Geology {
  /** Each cell's index in `ROCK_UNIT_IDS`. */
  unitIndexes: Uint8Array;
  /**
   * The distance from each cell to the edge of its unit. It positions an edge between two cells,
   * identically for the units on both sides, so that polygons are smooth and do not overlap.
   */
  margins: Raster;
}

const MAX_MARGIN_M = 150;
const MIN_MARGIN_M = 1;
const FAULT_ROUGHNESS_M = 110;
const THICKNESS_VARIATION_M = 55;
const AXIS_SPACING_M = 350;

export function createGeology(template: Raster): Geology {
  const geology = createUniformGeology(template, BACKGROUND_ROCK_UNIT_ID);
  const edgeNoise = mapRaster(template, createNoise('rock edges', 2900, 4)).values;
  const thicknessNoise = mapRaster(template, createNoise('rock thickness', 900, 2)).values;
  const basinOutline = interpolateSpline(parseLocations(WORCESTER_BASIN), AXIS_SPACING_M);
  const basinDepths = measureOutlineDistances(template, basinOutline, 2 * MAX_MARGIN_M).values.map(
    (distanceM, cell) => edgeNoise[cell] * FAULT_ROUGHNESS_M - distanceM,
  );

  const paintOutcrop = ({ axes, bands, roughnessM, isInBasin }: Outcrop): void => {
    const maxDistanceM = bands[0][1] + roughnessM + THICKNESS_VARIATION_M + MAX_MARGIN_M;
    // A wide buffer hides the corners of its axis, so it needs fewer vertices.
    const spacingM = Math.max(AXIS_SPACING_M, maxDistanceM / 2, roughnessM * 3);
    const splines = axes.map((axis) => interpolateSpline(parseLocations(axis), spacingM));
    const distances = measureBufferDistances(template, splines, maxDistanceM).values;
    bands.forEach(([rockUnitId, offsetM], bandIndex) => {
      // Opposite signs on neighbouring edges make each band thicken and thin along its length.
      const variationM = (bandIndex % 2 === 0 ? 1 : -1) * THICKNESS_VARIATION_M;
      paintRockUnit(geology, rockUnitId, (cell) => {
        const noiseM = edgeNoise[cell] * roughnessM + thicknessNoise[cell] * variationM;
        const depthM = offsetM - distances[cell] + noiseM;
        return isInBasin ? Math.min(depthM, basinDepths[cell]) : depthM;
      });
    });
  };

  PALAEOZOIC_OUTCROPS.forEach(paintOutcrop);
  paintRockUnit(geology, BASIN_ROCK_UNIT_ID, (cell) => basinDepths[cell]);
  COVERING_OUTCROPS.forEach(paintOutcrop);
  return geology;
}

export function createUniformGeology(template: Raster, rockUnitId: RockUnitId): Geology {
  return {
    unitIndexes: new Uint8Array(template.values.length).fill(ROCK_UNIT_IDS.indexOf(rockUnitId)),
    margins: createFilledRaster(template, MAX_MARGIN_M),
  };
}

/** Covers the cells where `getDepthM`, the distance inside the unit's edge, is positive. */
export function paintRockUnit(
  { unitIndexes, margins: { values: margins } }: Geology,
  rockUnitId: RockUnitId,
  getDepthM: (cell: number) => number,
): void {
  const unitIndex = ROCK_UNIT_IDS.indexOf(rockUnitId);
  for (let cell = 0; cell < unitIndexes.length; cell++) {
    const depthM = getDepthM(cell);
    if (depthM <= -MAX_MARGIN_M) continue;
    if (unitIndexes[cell] === unitIndex) {
      margins[cell] = Math.max(margins[cell], Math.min(depthM, MAX_MARGIN_M));
    } else if (depthM > 0) {
      unitIndexes[cell] = unitIndex;
      margins[cell] = Math.min(depthM, MAX_MARGIN_M);
    } else {
      margins[cell] = Math.min(margins[cell], -depthM);
    }
  }
}

export function getRockUnitIdAt({ unitIndexes, margins }: Geology, point: Point): RockUnitId {
  return ROCK_UNIT_IDS[unitIndexes[getCellAt(margins, point)]];
}

export function traceRockUnit(geology: Geology, rockUnitId: RockUnitId): Polygon[] {
  const { unitIndexes, margins } = geology;
  const unitIndex = ROCK_UNIT_IDS.indexOf(rockUnitId);
  const values = new Float32Array(unitIndexes.length);
  for (let cell = 0; cell < values.length; cell++) {
    const marginM = margins.values[cell] + MIN_MARGIN_M;
    values[cell] = unitIndexes[cell] === unitIndex ? marginM : -marginM;
  }
  return tracePolygons({ ...margins, values }).map((rings) =>
    rings.map((ring) => extendToJunctions(geology, ring)),
  );
}

/**
 * Where three or more edges enter the square between four cells, each contour cuts a corner and
 * leaves a gap in the middle. Routing them all through the square's centre closes it.
 */
function extendToJunctions({ unitIndexes, margins }: Geology, ring: Point[]): Point[] {
  const { columnCount, rowCount, cellSizeM } = margins;
  return ring.flatMap((point, index) => {
    if (index === 0) return [point];
    const midpoint = interpolatePoint(ring[index - 1], point, 0.5);
    const column = Math.round(midpoint.x / cellSizeM);
    const row = Math.round(midpoint.y / cellSizeM);
    if (column === 0 || column === columnCount || row === 0 || row === rowCount) return [point];
    const northEast = row * columnCount + column;
    const corners = [
      northEast,
      northEast - 1,
      northEast - 1 - columnCount,
      northEast - columnCount,
    ];
    const edgeCount = corners.filter(
      (cell, corner) => unitIndexes[cell] !== unitIndexes[corners[(corner + 1) % 4]],
    ).length;
    return edgeCount > 2 ? [{ x: column * cellSizeM, y: row * cellSizeM }, point] : [point];
  });
}
