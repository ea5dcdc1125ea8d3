import maplibreContour from 'maplibre-contour';

import { createTileRaster, sampleRaster, type TerrainModel } from '../terrain/terrainModel';
import type { TileId } from './tileCoverage';
import { createTileLine, type TileLine } from './tileLine';

export interface Contour {
  heightM: number;
  isIndex: boolean;
  lines: TileLine[];
}

const INTERVAL_M = 10;
const INDEX_INTERVAL_M = 50;
const MIN_INDEX_ZOOM = 11;
const MIN_INTERMEDIATE_ZOOM = 12;
/** 19 m apart at zoom 14. */
const SAMPLES_PER_TILE = 80;
/** Lines run past the tile's edge, so that they meet those of the next tile. */
const BUFFER_SAMPLES = 2;
const GRID_SIZE = SAMPLES_PER_TILE + 2 * BUFFER_SAMPLES;
/** Shorter rings are specks on flat ground. */
const MIN_RING_POINT_COUNT = 8;
/** Keeps level ground at exactly a contour's height from being traced as noise. */
const THRESHOLD_OFFSET_M = 0.01;

function isSpeck(line: TileLine): boolean {
  const [[startX, startY], [endX, endY]] = [line[0], line[line.length - 1]];
  return line.length < MIN_RING_POINT_COUNT && startX === endX && startY === endY;
}

export function traceContours(terrain: TerrainModel, tile: TileId, tileExtent: number): Contour[] {
  if (tile.z < MIN_INDEX_ZOOM) {
    return [];
  }
  const raster = createTileRaster(tile, SAMPLES_PER_TILE, BUFFER_SAMPLES);
  const { heightsM, hasData } = sampleRaster(terrain, raster);
  const grid = new maplibreContour.HeightTile(GRID_SIZE, GRID_SIZE, (column, row) => {
    const index = row * GRID_SIZE + column;
    return hasData[index] ? heightsM[index] - THRESHOLD_OFFSET_M : NaN;
  });

  // The grid holds its own buffer, so the isolines are measured from the centre of its first sample.
  const unitsPerSample = tileExtent / SAMPLES_PER_TILE;
  const originOffset = Math.round((0.5 - BUFFER_SAMPLES) * unitsPerSample);
  const intervalM = tile.z < MIN_INTERMEDIATE_ZOOM ? INDEX_INTERVAL_M : INTERVAL_M;
  const gridExtent = (GRID_SIZE - 1) * unitsPerSample;
  return Object.entries(maplibreContour.generateIsolines(intervalM, grid, gridExtent, 0))
    .map(([heightText, isolines]) => ({
      heightM: Number(heightText),
      isIndex: Number(heightText) % INDEX_INTERVAL_M === 0,
      lines: isolines
        .map((coordinates) => createTileLine(coordinates, originOffset))
        .filter((line) => !isSpeck(line)),
    }))
    .filter(({ heightM, lines }) => heightM > 0 && lines.length > 0);
}
