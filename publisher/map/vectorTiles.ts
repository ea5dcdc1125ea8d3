import { type Feature as TileFeature, fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';

import { VECTOR_TILE_TEMPLATE } from '@/utils/walkPackage/packageLayout';
import type { TileClass, TileFeatureProperties } from '@/utils/walkPackage/tileSchema';

import { intersectsBounds } from '../geometry/shapes';
import type { TerrainModel } from '../terrain/terrainModel';
import { traceContours } from './contours';
import type { MapFeature } from './mapFeatures';
import {
  calculateTileBounds,
  formatTilePath,
  type TileCoverage,
  type TileId,
} from './tileCoverage';
import { createTileLine, type TileLine } from './tileLine';

type TileLayers = Record<string, { features: TileFeature[] }>;

interface TileBlock {
  tiles: TileId[];
  features: MapFeature[];
}

/** The geometry types of a vector tile, and geojson-vt's own type for a single point. */
const POINT_TYPE = 1;
const LINE_TYPE = 2;
const POLYGON_TYPE = 3;
const RAW_POINT_TYPE = 4;

const TILE_EXTENT = 4096;
const TILE_BUFFER = 64;
/** A tile at this zoom and its descendants form a block, about 12 km wide. */
const BLOCK_ZOOM = 11;
const MIN_ROAD_NAME_ZOOM = 13;
/** Where areas overlap, the later class is drawn on top. */
const LAND_ORDER: TileClass<'land'>[] = [
  'builtUp',
  'grass',
  'orchard',
  'heath',
  'wetland',
  'wood',
  'quarry',
  'rock',
];

/** Labels are placed in tile order, so those that appear at lower zooms come first. */
function getDrawOrder(feature: MapFeature): number {
  return feature.layer === 'land'
    ? LAND_ORDER.findIndex((landClass) => landClass === feature.class)
    : feature.minZoom;
}

function getTileProperties(feature: MapFeature, zoom: number): TileFeatureProperties {
  const { name, heightM } = feature;
  const hasName = name !== undefined && (feature.layer !== 'road' || zoom >= MIN_ROAD_NAME_ZOOM);
  return {
    class: feature.class,
    ...(hasName && { name }),
    ...(heightM !== undefined && { heightM }),
  };
}

/** A label belongs to one tile; the copies in its neighbours' buffers would never be drawn. */
function isInsideTile(x: number, y: number): boolean {
  return Math.min(x, y) >= 0 && Math.max(x, y) < TILE_EXTENT;
}

/** Lines and areas with the same properties become one feature, which is smaller to store. */
function createBasemapLayers(index: GeoJSONVT, features: MapFeature[], tile: TileId): TileLayers {
  const layers: TileLayers = {};
  const addFeature = (layerName: string, feature: TileFeature): void => {
    (layers[layerName] ??= { features: [] }).features.push(feature);
  };
  const mergedGeometries = new Map<string, TileLine[]>();
  // The raw form spares converting the features that are too detailed for this zoom.
  for (const slice of index.getTileRaw(tile.z, tile.x, tile.y)?.features ?? []) {
    const feature = features[Number(slice.id)];
    if (feature.minZoom > tile.z) {
      continue;
    }
    const tags = getTileProperties(feature, tile.z);
    if (slice.type === RAW_POINT_TYPE && isInsideTile(slice.x, slice.y)) {
      addFeature(feature.layer, { type: POINT_TYPE, geometry: [[slice.x, slice.y]], tags });
    } else if (slice.type === LINE_TYPE || slice.type === POLYGON_TYPE) {
      const mergeKey = `${feature.layer}/${tags.class}/${tags.name ?? ''}`;
      const geometry = mergedGeometries.get(mergeKey) ?? [];
      if (!mergedGeometries.has(mergeKey)) {
        mergedGeometries.set(mergeKey, geometry);
        addFeature(feature.layer, { type: slice.type, geometry, tags });
      }
      geometry.push(...slice.geometry.map((coordinates) => createTileLine(coordinates)));
    }
  }
  return layers;
}

function createContourFeatures(terrain: TerrainModel, tile: TileId): TileFeature[] {
  return traceContours(terrain, tile, TILE_EXTENT).map(({ heightM, isIndex, lines }) => {
    const tags: TileFeatureProperties<'contour'> = {
      class: isIndex ? 'index' : 'intermediate',
      heightM,
    };
    return { type: LINE_TYPE, geometry: lines, tags };
  });
}

/**
 * A geojson-vt index keeps every tile that it has cut, which on a long trail takes hundreds of
 * megabytes. So each block gets an index of its own, and the lower zooms share one.
 */
function divideIntoBlocks(features: MapFeature[], { tilesByZoom }: TileCoverage): TileBlock[] {
  const detailTiles = tilesByZoom.slice(BLOCK_ZOOM).flat();
  const overviewBlock = {
    tiles: tilesByZoom.slice(0, BLOCK_ZOOM).flat(),
    features: features.filter(({ minZoom }) => minZoom < BLOCK_ZOOM),
  };
  const detailBlocks = tilesByZoom[BLOCK_ZOOM].map((root) => {
    const rootBounds = calculateTileBounds(root, TILE_BUFFER / TILE_EXTENT);
    return {
      tiles: detailTiles.filter(
        ({ z, x, y }) => x >> (z - root.z) === root.x && y >> (z - root.z) === root.y,
      ),
      features: features.filter(({ bounds }) => intersectsBounds(bounds, rootBounds)),
    };
  });
  return [overviewBlock, ...detailBlocks];
}

/** Each feature's id is its index in `features`. */
function createTileIndex(features: MapFeature[], maxZoom: number): GeoJSONVT {
  return new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ shape }, id) => ({
        type: 'Feature',
        id,
        geometry: shape,
        properties: null,
      })),
    },
    { maxZoom, extent: TILE_EXTENT, buffer: TILE_BUFFER, indexMaxZoom: 0 },
  );
}

/** Returns the archive entries of the tiles that are not empty. */
export function createVectorTiles(
  basemapFeatures: MapFeature[],
  terrain: TerrainModel | null,
  coverage: TileCoverage,
): Record<string, Uint8Array> {
  const orderedFeatures = [...basemapFeatures].sort(
    (first, second) => getDrawOrder(first) - getDrawOrder(second),
  );
  const entries: Record<string, Uint8Array> = {};
  for (const { tiles, features } of divideIntoBlocks(orderedFeatures, coverage)) {
    const index = createTileIndex(features, coverage.maxZoom);
    for (const tile of tiles) {
      const layers = createBasemapLayers(index, features, tile);
      const contourFeatures = terrain ? createContourFeatures(terrain, tile) : [];
      if (contourFeatures.length > 0) {
        layers.contour = { features: contourFeatures };
      }
      if (Object.keys(layers).length > 0) {
        const bytes = fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
        entries[formatTilePath(VECTOR_TILE_TEMPLATE, tile)] = bytes;
      }
    }
  }
  return entries;
}
