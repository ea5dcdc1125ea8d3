import { contours } from 'd3-contour';

import { createTileRaster, sampleRaster, type TerrainModel } from '../terrain/terrainModel';
import type { TileId } from './tileCoverage';

export interface Contour {
  heightM: number;
  isIndex: boolean;
  /** In tile units. */
  lines: [x: number, y: number][][];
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
/** Shorter lines are specks on flat ground. */
const MIN_POINT_COUNT = 8;
/** Keeps level ground at exactly a contour's height from being traced as noise. */
const THRESHOLD_OFFSET_M = 0.01;

function listHeights(heightsM: number[], intervalM: number): number[] {
  const [lowestM, highestM] = [Math.min(...heightsM), Math.max(...heightsM)];
  const firstM = Math.max(1, Math.ceil(lowestM / intervalM)) * intervalM;
  const count = Math.floor((highestM - firstM) / intervalM) + 1;
  return Array.from({ length: count }, (_, index) => firstM + index * intervalM);
}

/** d3-contour closes each ring along the grid's border, which is no part of the contour. */
function splitRing(ring: number[][], hasData: Uint8Array): number[][][] {
  const runs: number[][][] = [[]];
  for (const point of ring) {
    const [x, y] = point;
    const isInterior = Math.min(x, y) >= 1 && Math.max(x, y) <= GRID_SIZE - 1;
    if (isInterior && hasData[Math.floor(y) * GRID_SIZE + Math.floor(x)]) {
      runs[runs.length - 1].push(point);
    } else if (runs[runs.length - 1].length > 0) {
      runs.push([]);
    }
  }
  const isSpeck = runs.length === 1 && ring.length < MIN_POINT_COUNT;
  return isSpeck ? [] : runs.filter((run) => run.length > 1);
}

export function traceContours(terrain: TerrainModel, tile: TileId, tileExtent: number): Contour[] {
  if (tile.z < MIN_INDEX_ZOOM) {
    return [];
  }
  const raster = createTileRaster(tile, SAMPLES_PER_TILE, BUFFER_SAMPLES);
  const { heightsM, hasData } = sampleRaster(terrain, raster);
  const convertToTileUnits = (value: number): number =>
    Math.round(((value - BUFFER_SAMPLES) / SAMPLES_PER_TILE) * tileExtent);

  const generator = contours().size([GRID_SIZE, GRID_SIZE]);
  const values = Array.from(heightsM);
  return listHeights(values, tile.z < MIN_INTERMEDIATE_ZOOM ? INDEX_INTERVAL_M : INTERVAL_M)
    .map((heightM) => ({
      heightM,
      isIndex: heightM % INDEX_INTERVAL_M === 0,
      lines: generator
        .contour(values, heightM + THRESHOLD_OFFSET_M)
        .coordinates.flat()
        .flatMap((ring) => splitRing(ring, hasData))
        .map((run) =>
          run.map(([x, y]): [number, number] => [convertToTileUnits(x), convertToTileUnits(y)]),
        ),
    }))
    .filter(({ lines }) => lines.length > 0);
}
