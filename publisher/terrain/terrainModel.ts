import { clamp, interpolate } from '@/utils/geodesy/interpolate';
import type { LatLon } from '@/utils/geodesy/types';

import { convertFromMercator } from '../geometry/projections';
import type { TileId } from '../map/tileCoverage';
import {
  createFilledPyramid,
  hasDataAt,
  type HeightGrid,
  sampleLine,
  samplePyramid,
  type TerrainSamples,
} from './heightGrid';

export interface TerrainModel {
  /** As read, with its gaps. */
  grid: HeightGrid;
  pyramid: HeightGrid[];
  /** Returns the fractional column and row of a position. */
  locateCell(position: LatLon): [x: number, y: number];
}

/** A rectangle in the coordinates of `convertToMercator`, divided into square pixels. */
export interface MercatorRaster {
  left: number;
  top: number;
  pixelSize: number;
  widthPx: number;
  heightPx: number;
}

export function createTerrainModel(
  grid: HeightGrid,
  locateCell: TerrainModel['locateCell'],
): TerrainModel {
  return { grid, pyramid: createFilledPyramid(grid), locateCell };
}

export function sampleHeight(
  terrain: TerrainModel,
  position: LatLon,
): { heightM: number; hasData: boolean } {
  const [x, y] = terrain.locateCell(position);
  return {
    heightM: samplePyramid(terrain.pyramid, x, y, 0),
    hasData: hasDataAt(terrain.grid, x, y),
  };
}

/** Returns the raster of a tile, extended by `bufferPx` on each side. */
export function createTileRaster(
  { z, x, y }: TileId,
  sizePx: number,
  bufferPx = 0,
): MercatorRaster {
  const pixelSize = 1 / (2 ** z * sizePx);
  return {
    left: (x * sizePx - bufferPx) * pixelSize,
    top: (y * sizePx - bufferPx) * pixelSize,
    pixelSize,
    widthPx: sizePx + 2 * bufferPx,
    heightPx: sizePx + 2 * bufferPx,
  };
}

/**
 * Samples the pixel centres in row-major order. Only the corners are projected: across one tile,
 * the projection is linear to within a pixel.
 */
export function sampleRaster(terrain: TerrainModel, raster: MercatorRaster): TerrainSamples {
  const { left, top, pixelSize, widthPx, heightPx } = raster;
  const locatePixel = (column: number, row: number): [number, number] =>
    terrain.locateCell(convertFromMercator(left + column * pixelSize, top + row * pixelSize));
  const [northWest, northEast] = [locatePixel(0, 0), locatePixel(widthPx, 0)];
  const [southWest, southEast] = [locatePixel(0, heightPx), locatePixel(widthPx, heightPx)];
  const cellsPerPixel = Math.abs(southWest[1] - northWest[1]) / heightPx;
  const level = clamp(Math.floor(Math.log2(cellsPerPixel)), 0, terrain.pyramid.length - 1);

  const heightsM = new Float32Array(widthPx * heightPx);
  const hasData = new Uint8Array(heightsM.length);
  for (let row = 0; row < heightPx; row++) {
    const rowFraction = (row + 0.5) / heightPx;
    const west = northWest.map((value, axis) => interpolate(value, southWest[axis], rowFraction));
    const east = northEast.map((value, axis) => interpolate(value, southEast[axis], rowFraction));
    sampleLine(terrain, west, east, level, {
      heightsM: heightsM.subarray(row * widthPx, (row + 1) * widthPx),
      hasData: hasData.subarray(row * widthPx, (row + 1) * widthPx),
    });
  }
  return { heightsM, hasData };
}
