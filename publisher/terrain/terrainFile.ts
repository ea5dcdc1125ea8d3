import { existsSync } from 'node:fs';

import { fromFile, type GeoTIFFImage } from 'geotiff';

import { METRES_PER_DEGREE_OF_LATITUDE } from '@/utils/geodesy/distance';
import type { BoundingBox } from '@/utils/geodesy/types';

import { nationalGridProjection } from '../geometry/projections';
import { getErrorMessage, type IssueLog, SourceError } from '../IssueLog';
import { downsampleGrid, type HeightGrid } from './heightGrid';
import { createTerrainModel, type TerrainModel } from './terrainModel';

type PixelWindow = [left: number, top: number, right: number, bottom: number];

interface Georeference {
  locatePixel: TerrainModel['locateCell'];
  pixelSizeM: number;
}

/** Finer data, such as lidar, is averaged to about this size. */
const MIN_CELL_SIZE_M = 20;
const MAX_CELL_COUNT = 20_000_000;
const STRIP_PIXEL_COUNT = 4_000_000;
/** Values outside this range are no-data markers that the file does not declare. */
const MIN_HEIGHT_M = -500;
const MAX_HEIGHT_M = 9000;

function readGeoreference(image: GeoTIFFImage): Georeference {
  const geoKeys = image.getGeoKeys();
  const epsgCode = geoKeys?.ProjectedCSTypeGeoKey ?? geoKeys?.GeographicTypeGeoKey;
  if (epsgCode !== 27700 && epsgCode !== 4326) {
    throw new Error(`its coordinate system is ${epsgCode ? `EPSG:${epsgCode}` : 'not stated'}`);
  }
  if (image.getSamplesPerPixel() !== 1) {
    throw new Error(`it has ${image.getSamplesPerPixel()} bands`);
  }
  const [originX, originY] = image.getOrigin();
  const [resolutionX, resolutionY] = image.getResolution();
  const originOffset = geoKeys?.GTRasterTypeGeoKey === 2 ? 0.5 : 0;
  const isNationalGrid = epsgCode === 27700;
  return {
    locatePixel: ({ lat, lon }) => {
      const [x, y] = isNationalGrid ? nationalGridProjection.forward([lon, lat]) : [lon, lat];
      return [
        (x - originX) / resolutionX + originOffset,
        (y - originY) / resolutionY + originOffset,
      ];
    },
    pixelSizeM: Math.abs(resolutionY) * (isNationalGrid ? 1 : METRES_PER_DEGREE_OF_LATITUDE),
  };
}

async function withTerrainImage<Result>(
  path: string,
  readImage: (image: GeoTIFFImage) => Result | Promise<Result>,
): Promise<Result> {
  try {
    const file = await fromFile(path);
    try {
      return await readImage(await file.getImage());
    } finally {
      await file.close();
    }
  } catch (error) {
    throw new SourceError(
      { path },
      `The terrain cannot be read (${getErrorMessage(error)}). ` +
        'Export it as a GeoTIFF with one band of heights in metres, in EPSG:27700 or EPSG:4326.',
    );
  }
}

/** Returns `path` if it is a usable terrain file, or null if it is absent or invalid. */
export async function checkTerrain(path: string, log: IssueLog): Promise<string | null> {
  const georeference =
    existsSync(path) && (await log.captureErrors(() => withTerrainImage(path, readGeoreference)));
  return georeference ? path : null;
}

function findWindow(
  image: GeoTIFFImage,
  { locatePixel }: Georeference,
  [west, south, east, north]: BoundingBox,
): PixelWindow | null {
  const corners = [west, east].flatMap((lon) =>
    [south, north].map((lat) => locatePixel({ lat, lon })),
  );
  const columns = corners.map(([column]) => column);
  const rows = corners.map(([, row]) => row);
  const left = Math.max(0, Math.floor(Math.min(...columns)));
  const top = Math.max(0, Math.floor(Math.min(...rows)));
  const right = Math.min(image.getWidth(), Math.ceil(Math.max(...columns)));
  const bottom = Math.min(image.getHeight(), Math.ceil(Math.max(...rows)));
  return left < right && top < bottom ? [left, top, right, bottom] : null;
}

/** Depths are raised to sea level, so that the sea has no relief. */
async function readStrip(image: GeoTIFFImage, window: PixelWindow): Promise<HeightGrid> {
  const [left, top, right, bottom] = window;
  const noDataValue = Math.fround(image.getGDALNoData() ?? NaN);
  const [values] = await image.readRasters({ window });
  const heightsM = new Float32Array(values).map((value) =>
    value === noDataValue || value < MIN_HEIGHT_M || value > MAX_HEIGHT_M
      ? NaN
      : Math.max(0, value),
  );
  return { columnCount: right - left, rowCount: bottom - top, heightsM };
}

/** Reads in strips, so that memory use does not depend on the resolution of the file. */
async function readGrid(
  image: GeoTIFFImage,
  [left, top, right, bottom]: PixelWindow,
  factor: number,
): Promise<HeightGrid> {
  const columnCount = Math.ceil((right - left) / factor);
  const rowCount = Math.ceil((bottom - top) / factor);
  const heightsM = new Float32Array(columnCount * rowCount);
  const stripRowCount = Math.ceil(STRIP_PIXEL_COUNT / (right - left) / factor) * factor;
  for (let stripTop = top; stripTop < bottom; stripTop += stripRowCount) {
    const stripBottom = Math.min(bottom, stripTop + stripRowCount);
    const strip = await readStrip(image, [left, stripTop, right, stripBottom]);
    heightsM.set(downsampleGrid(strip, factor).heightsM, ((stripTop - top) / factor) * columnCount);
  }
  return { columnCount, rowCount, heightsM };
}

/** Returns the terrain within `bounds`, or null if the file has no heights there. */
export function readTerrain(path: string, bounds: BoundingBox): Promise<TerrainModel | null> {
  return withTerrainImage(path, async (image) => {
    const georeference = readGeoreference(image);
    const window = findWindow(image, georeference, bounds);
    if (!window) {
      return null;
    }
    const [left, top, right, bottom] = window;
    const factor = Math.max(
      Math.floor(MIN_CELL_SIZE_M / georeference.pixelSizeM),
      Math.ceil(Math.sqrt(((right - left) * (bottom - top)) / MAX_CELL_COUNT)),
    );
    const grid = await readGrid(image, window, factor);
    if (grid.heightsM.every(Number.isNaN)) {
      return null;
    }
    return createTerrainModel(grid, (position) => {
      const [column, row] = georeference.locatePixel(position);
      return [(column - left) / factor, (row - top) / factor];
    });
  });
}
