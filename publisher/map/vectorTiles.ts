import { type Feature as TileFeature, fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';

import { VECTOR_TILE_TEMPLATE } from '@/utils/walkPackage/packageLayout';
import type { TileClass, TileFeatureProperties } from '@/utils/walkPackage/tileSchema';

import type { TerrainModel } from '../terrain/terrainModel';
import { traceContours } from './contours';
import type { MapFeature } from './mapFeatures';
import { formatTilePath, type TileCoverage, type TileId } from './tileCoverage';

type TileLayers = Record<string, { features: TileFeature[] }>;

const TILE_EXTENT = 4096;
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
function isInsideTile(point: [x: number, y: number]): boolean {
  return point.every((value) => value >= 0 && value < TILE_EXTENT);
}

/** Lines and areas with the same properties become one feature, which is smaller to store. */
function createBasemapLayers(index: GeoJSONVT, features: MapFeature[], tile: TileId): TileLayers {
  const layers: TileLayers = {};
  const mergedGeometries = new Map<string, [number, number][][]>();
  for (const slice of index.getTile(tile.z, tile.x, tile.y)?.features ?? []) {
    const feature = features[Number(slice.id)];
    if (feature.minZoom > tile.z || (slice.type === 1 && !isInsideTile(slice.geometry[0]))) {
      continue;
    }
    const tags = getTileProperties(feature, tile.z);
    const layer = (layers[feature.layer] ??= { features: [] });
    if (slice.type === 1) {
      layer.features.push({ type: slice.type, geometry: slice.geometry, tags });
      continue;
    }
    const mergeKey = `${feature.layer}/${tags.class}/${tags.name ?? ''}`;
    const geometry = mergedGeometries.get(mergeKey) ?? [];
    if (!mergedGeometries.has(mergeKey)) {
      mergedGeometries.set(mergeKey, geometry);
      layer.features.push({ type: slice.type, geometry, tags });
    }
    geometry.push(...slice.geometry);
  }
  return layers;
}

function createContourFeatures(terrain: TerrainModel, tile: TileId): TileFeature[] {
  return traceContours(terrain, tile, TILE_EXTENT).map(({ heightM, isIndex, lines }) => {
    const tags: TileFeatureProperties<'contour'> = {
      class: isIndex ? 'index' : 'intermediate',
      heightM,
    };
    return { type: 2, geometry: lines, tags };
  });
}

/** Returns the archive entries of the tiles that are not empty. */
export function createVectorTiles(
  basemapFeatures: MapFeature[],
  terrain: TerrainModel | null,
  coverage: TileCoverage,
): Record<string, Uint8Array> {
  const features = [...basemapFeatures].sort(
    (first, second) => getDrawOrder(first) - getDrawOrder(second),
  );
  const index = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ shape }, id) => ({
        type: 'Feature',
        id,
        geometry: shape,
        properties: null,
      })),
    },
    { maxZoom: coverage.maxZoom, extent: TILE_EXTENT, indexMaxZoom: 0 },
  );

  const entries: Record<string, Uint8Array> = {};
  for (const tile of coverage.tilesByZoom.flat()) {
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
  return entries;
}
