import type {
  ExpressionSpecification,
  SourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {
  TERRAIN_TILE_SIZE_PX,
  TERRAIN_TILE_TEMPLATE,
  VECTOR_TILE_TEMPLATE,
} from '@/utils/walkPackage/packageLayout';
import type { Manifest } from '@/utils/walkPackage/packageSchema';
import type { TileClass, TileLayerName } from '@/utils/walkPackage/tileSchema';

import { matchProperty } from '../expressions';

export const VECTOR_SOURCE_ID = 'vector-tiles';
export const TERRAIN_SOURCE_ID = 'terrain-tiles';

/**
 * The sources have no `bounds`, because each lower zoom covers a wider corridor than the last.
 * A tile outside the corridor is a missing file, which both renderers draw as empty.
 */
export function createTileSources(
  directoryUri: string,
  { vectorTiles, terrainTiles }: Manifest['map'],
): Record<string, SourceSpecification> {
  const sources: Record<string, SourceSpecification> = {
    [VECTOR_SOURCE_ID]: {
      type: 'vector',
      tiles: [`${directoryUri}/${VECTOR_TILE_TEMPLATE}`],
      minzoom: vectorTiles.minZoom,
      maxzoom: vectorTiles.maxZoom,
    },
  };
  if (terrainTiles) {
    sources[TERRAIN_SOURCE_ID] = {
      type: 'raster-dem',
      tiles: [`${directoryUri}/${TERRAIN_TILE_TEMPLATE}`],
      encoding: 'terrarium',
      tileSize: TERRAIN_TILE_SIZE_PX,
      minzoom: terrainTiles.minZoom,
      maxzoom: terrainTiles.maxZoom,
    };
  }
  return sources;
}

interface TileSelection {
  source: string;
  'source-layer': TileLayerName;
  filter: ExpressionSpecification;
}

/** The part of a style layer that selects the given classes of one source layer. */
export function selectTileFeatures<Layer extends TileLayerName>(
  layerName: Layer,
  ...classes: TileClass<Layer>[]
): TileSelection {
  return {
    source: VECTOR_SOURCE_ID,
    'source-layer': layerName,
    filter: ['any', ...classes.map((tileClass) => matchProperty('class', tileClass))],
  };
}
