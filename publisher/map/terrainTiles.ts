import sharp from 'sharp';

import { TERRAIN_TILE_SIZE_PX, TERRAIN_TILE_TEMPLATE } from '@/utils/walkPackage/packageLayout';

import { mapConcurrently } from '../mapConcurrently';
import { createTileRaster, sampleRaster, type TerrainModel } from '../terrain/terrainModel';
import { formatTilePath, MAX_TERRAIN_ZOOM, type TileCoverage, type TileId } from './tileCoverage';

const TERRARIUM_OFFSET_M = 32_768;
const TERRARIUM_UNITS_PER_METRE = 256;
/** Rounded heights compress well, and these steps are too slight to show as terraces. */
const OVERZOOMED_HEIGHT_STEP_M = 1 / 8;
const OVERVIEW_HEIGHT_STEP_M = 1 / 4;
/** The default level of 6 takes half as long again, to save 5% of the bytes. */
const PNG_OPTIONS = { adaptiveFiltering: true, compressionLevel: 4 };

const PROBE_SIZE_PX = 32;
/** The relief takes about this much of a tile to fade out beyond the data. */
const PROBE_BUFFER_PX = 8;

function isNearData(terrain: TerrainModel, tile: TileId): boolean {
  const probe = createTileRaster(tile, PROBE_SIZE_PX, PROBE_BUFFER_PX);
  return sampleRaster(terrain, probe).hasData.includes(1);
}

function encodeTile(terrain: TerrainModel, tile: TileId): Promise<Buffer> {
  const { heightsM } = sampleRaster(terrain, createTileRaster(tile, TERRAIN_TILE_SIZE_PX));
  const stepM = tile.z === MAX_TERRAIN_ZOOM ? OVERZOOMED_HEIGHT_STEP_M : OVERVIEW_HEIGHT_STEP_M;
  const pixels = new Uint8Array(heightsM.length * 3);
  for (let index = 0; index < heightsM.length; index++) {
    const roundedM = Math.round(heightsM[index] / stepM) * stepM;
    const value = (roundedM + TERRARIUM_OFFSET_M) * TERRARIUM_UNITS_PER_METRE;
    pixels[index * 3] = value >> 16;
    pixels[index * 3 + 1] = value >> 8;
    pixels[index * 3 + 2] = value;
  }
  const raw = { width: TERRAIN_TILE_SIZE_PX, height: TERRAIN_TILE_SIZE_PX, channels: 3 } as const;
  return sharp(pixels, { raw }).png(PNG_OPTIONS).toBuffer();
}

export async function createTerrainTiles(
  terrain: TerrainModel,
  coverage: TileCoverage,
): Promise<Record<string, Uint8Array>> {
  const tiles = coverage.tilesByZoom.flat().filter((tile) => isNearData(terrain, tile));
  const entries = await mapConcurrently(tiles, async (tile) => [
    formatTilePath(TERRAIN_TILE_TEMPLATE, tile),
    await encodeTile(terrain, tile),
  ]);
  return Object.fromEntries(entries);
}
