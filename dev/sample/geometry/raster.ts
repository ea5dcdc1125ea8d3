import { contours } from 'd3-contour';

import { clamp, interpolate } from '@/utils/geodesy/interpolate';

import { type Point } from './plane';
import type { ValuedPoint } from './polyline';

/** Row 0 is the southernmost. Each value belongs to the centre of its cell. */
export interface Raster {
  columnCount: number;
  rowCount: number;
  cellSizeM: number;
  values: Float32Array;
}

/** An outer ring, then its holes. */
export type Polygon = Point[][];

export function createRaster(size: Point, cellSizeM: number): Raster {
  const columnCount = Math.ceil(size.x / cellSizeM);
  const rowCount = Math.ceil(size.y / cellSizeM);
  return { columnCount, rowCount, cellSizeM, values: new Float32Array(columnCount * rowCount) };
}

/** A raster with the dimensions of `template` and `value` in every cell. */
export function createFilledRaster(template: Raster, value: number): Raster {
  return { ...template, values: new Float32Array(template.values.length).fill(value) };
}

export function mapRaster(
  template: Raster,
  getValue: (centre: Point, cell: number) => number,
): Raster {
  const values = new Float32Array(template.values.length);
  for (let cell = 0; cell < values.length; cell++) {
    values[cell] = getValue(getCellCentre(template, cell), cell);
  }
  return { ...template, values };
}

export function getCellCentre({ columnCount, cellSizeM }: Raster, cell: number): Point {
  return {
    x: ((cell % columnCount) + 0.5) * cellSizeM,
    y: (Math.floor(cell / columnCount) + 0.5) * cellSizeM,
  };
}

/** Clamps `point` to the raster. */
export function getCellAt({ columnCount, rowCount, cellSizeM }: Raster, point: Point): number {
  const column = clamp(Math.floor(point.x / cellSizeM), 0, columnCount - 1);
  const row = clamp(Math.floor(point.y / cellSizeM), 0, rowCount - 1);
  return row * columnCount + column;
}

/** Bilinear interpolation. Clamps `point` to the raster. */
export function sampleRaster(raster: Raster, point: Point): number {
  const { columnCount, rowCount, cellSizeM, values } = raster;
  const x = clamp(point.x / cellSizeM - 0.5, 0, columnCount - 1.001);
  const y = clamp(point.y / cellSizeM - 0.5, 0, rowCount - 1.001);
  const column = Math.floor(x);
  const row = Math.floor(y);
  const south = row * columnCount + column;
  const north = south + columnCount;
  return interpolate(
    interpolate(values[south], values[south + 1], x - column),
    interpolate(values[north], values[north + 1], x - column),
    y - row,
  );
}

/** The change in value per metre at `cell`, in the steepest direction. It is 0 on the edge rows. */
export function measureGradient({ columnCount, cellSizeM, values }: Raster, cell: number): number {
  if (cell < columnCount || cell >= values.length - columnCount) return 0;
  const eastward = values[cell + 1] - values[cell - 1];
  const northward = values[cell + columnCount] - values[cell - columnCount];
  return Math.sqrt(eastward ** 2 + northward ** 2) / (2 * cellSizeM);
}

/** Applies a 3 x 3 binomial filter `passCount` times, in place. Edge cells keep their values. */
export function blurRaster({ columnCount, rowCount, values }: Raster, passCount: number): void {
  const source = new Float32Array(values.length);
  for (let pass = 0; pass < passCount * 2; pass++) {
    const stride = pass % 2 === 0 ? 1 : columnCount;
    source.set(values);
    for (let row = 1; row < rowCount - 1; row++) {
      for (let cell = row * columnCount + 1; cell < (row + 1) * columnCount - 1; cell++) {
        values[cell] = (source[cell - stride] + 2 * source[cell] + source[cell + stride]) / 4;
      }
    }
  }
}

/**
 * Calls `visit` for each segment of `line` and each cell within `radiusM` of that segment, with
 * the line's value at the nearest point. A line of one vertex is treated as a point.
 */
export function visitCellsNearLine(
  raster: Raster,
  line: ValuedPoint[],
  radiusM: number,
  visit: (cell: number, distanceM: number, value: number) => void,
): void {
  const { columnCount, rowCount, cellSizeM } = raster;
  for (let index = 0; index < Math.max(1, line.length - 1); index++) {
    const start = line[index];
    const end = line[index + 1] ?? start;
    const minColumn = Math.max(0, Math.floor((Math.min(start.x, end.x) - radiusM) / cellSizeM));
    const maxColumn = Math.min(columnCount - 1, (Math.max(start.x, end.x) + radiusM) / cellSizeM);
    const minRow = Math.max(0, Math.floor((Math.min(start.y, end.y) - radiusM) / cellSizeM));
    const maxRow = Math.min(rowCount - 1, (Math.max(start.y, end.y) + radiusM) / cellSizeM);
    // The projection onto the segment is written out, since this loop dominates generation time.
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
    for (let row = minRow; row <= maxRow; row++) {
      const y = (row + 0.5) * cellSizeM - start.y;
      for (let column = minColumn; column <= maxColumn; column++) {
        const x = (column + 0.5) * cellSizeM - start.x;
        const fraction = Math.min(1, Math.max(0, (x * deltaX + y * deltaY) / squaredLength));
        const distanceM = Math.sqrt((x - fraction * deltaX) ** 2 + (y - fraction * deltaY) ** 2);
        if (distanceM > radiusM) continue;
        visit(
          row * columnCount + column,
          distanceM,
          start.value + fraction * (end.value - start.value),
        );
      }
    }
  }
}

/** The polygons in which the raster's value is positive. */
export function tracePolygons({ columnCount, rowCount, cellSizeM, values }: Raster): Polygon[] {
  // Most rasters are positive in only a few of their rows, and the rest need no scan.
  const firstCell = values.findIndex((value) => value > 0);
  if (firstCell === -1) return [];
  const lastCell = values.findLastIndex((value) => value > 0);
  const startRow = Math.max(0, Math.floor(firstCell / columnCount) - 1);
  const endRow = Math.min(rowCount, Math.floor(lastCell / columnCount) + 2);
  const rows = values.subarray(startRow * columnCount, endRow * columnCount);
  const { coordinates } = contours()
    .size([columnCount, endRow - startRow])
    // d3-contour only indexes its input, although its types ask for an array.
    .contour(rows as unknown as number[], 0);
  return coordinates.map((rings) =>
    rings.map((ring) =>
      ring.map(([x, y]) => ({ x: x * cellSizeM, y: (y + startRow) * cellSizeM })),
    ),
  );
}
