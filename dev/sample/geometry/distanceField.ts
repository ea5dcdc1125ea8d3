import { interpolate } from '@/utils/geodesy/interpolate';

import type { ValuedPoint } from './polyline';
import { createFilledRaster, type Raster, visitCellsNearLine } from './raster';

/**
 * The signed distance, negative inside, to the union of the buffers of `axes`. Each vertex's value
 * is the buffer's radius there. Distances are capped at `maxDistanceM`.
 */
export function measureBufferDistances(
  template: Raster,
  axes: ValuedPoint[][],
  maxDistanceM: number,
): Raster {
  const distances = createFilledRaster(template, maxDistanceM);
  const { values } = distances;
  for (const axis of axes) {
    const searchRadiusM = Math.max(...axis.map(({ value }) => value)) + maxDistanceM;
    visitCellsNearLine(template, axis, searchRadiusM, (cell, distanceM, radiusM) => {
      values[cell] = Math.min(values[cell], distanceM - radiusM);
    });
  }
  return distances;
}

/** The signed distance, negative inside, to a polygon. Its size is capped at `maxDistanceM`. */
export function measureOutlineDistances(
  template: Raster,
  outline: ValuedPoint[],
  maxDistanceM: number,
): Raster {
  const ring = [...outline, outline[0]];
  const distances = measureBufferDistances(template, [ring], maxDistanceM);
  const { columnCount, rowCount, cellSizeM, values } = distances;
  for (let row = 0; row < rowCount; row++) {
    const crossingsX = findRowCrossings(ring, (row + 0.5) * cellSizeM);
    for (let index = 0; index < crossingsX.length; index += 2) {
      const startColumn = Math.max(0, Math.round(crossingsX[index] / cellSizeM));
      const endColumn = Math.min(columnCount, Math.round(crossingsX[index + 1] / cellSizeM));
      for (let column = startColumn; column < endColumn; column++) {
        values[row * columnCount + column] *= -1;
      }
    }
  }
  return distances;
}

function findRowCrossings(ring: ValuedPoint[], y: number): number[] {
  const crossingsX: number[] = [];
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    if (start.y > y === end.y > y) continue;
    crossingsX.push(interpolate(start.x, end.x, (y - start.y) / (end.y - start.y)));
  }
  return crossingsX.sort((first, second) => first - second);
}
