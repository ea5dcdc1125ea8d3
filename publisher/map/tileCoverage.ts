import Flatbush from 'flatbush';

import { calculateBoundingBox, expandBoundingBox } from '@/utils/geodesy/boundingBox';
import { clamp } from '@/utils/geodesy/interpolate';
import type { BoundingBox, LatLon } from '@/utils/geodesy/types';
import { getRoutePointAt, type RouteIndex } from '@/utils/route/routeIndex';

import {
  calculateTileWidthM,
  convertFromMercator,
  convertToMercator,
} from '../geometry/projections';
import { calculateLongestSideM } from '../geometry/shapes';

export interface TileId {
  z: number;
  x: number;
  y: number;
}

/** The tiles of one kind that a package holds. */
export interface TileCoverage {
  minZoom: number;
  maxZoom: number;
  /** Indexed by zoom. */
  tilesByZoom: TileId[][];
}

export interface MapExtent {
  routeBounds: BoundingBox;
  /** The area that has every level of detail. */
  corridorBounds: BoundingBox;
  terrainBounds: BoundingBox;
  vectorCoverage: TileCoverage;
  terrainCoverage: TileCoverage;
}

export const MAX_VECTOR_ZOOM = 14;
/** About 23 m a pixel, which holds all the detail of a 50 m grid. */
export const MAX_TERRAIN_ZOOM = 12;
const LOWEST_MIN_ZOOM = 5;
const HIGHEST_MIN_ZOOM = 10;
/** At the lowest zoom the route spans at most this part of a tile, so that it fits a mini-map. */
const OVERVIEW_TILE_FRACTION = 0.3;

const CORRIDOR_MARGIN_M = 2000;
/** These margins fill a phone screen centred on the route. Terrain tiles are drawn half as wide. */
const VECTOR_MARGIN_TILES = 1.35;
const TERRAIN_MARGIN_TILES = 1.6;
const MAX_MARGIN_M = 80_000;

export function formatTilePath(template: string, { z, x, y }: TileId): string {
  return template.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}

function calculateMarginM(marginTiles: number, zoom: number, lat: number): number {
  return Math.min(MAX_MARGIN_M, marginTiles * calculateTileWidthM(zoom, lat));
}

/** Lists the tiles within the margin of the route. */
function listTiles(routeIndex: RouteIndex, z: number, marginTiles: number): TileId[] {
  const { lat } = getRoutePointAt(routeIndex, 0);
  const tileWidthM = calculateTileWidthM(z, lat);
  const radius = calculateMarginM(marginTiles, z, lat) / tileWidthM;
  const stepCount = Math.ceil((8 * routeIndex.lengthM) / tileWidthM);
  const tiles = new Map<string, TileId>();
  for (let step = 0; step <= stepCount; step++) {
    const point = getRoutePointAt(routeIndex, (routeIndex.lengthM * step) / stepCount);
    const [pointX, pointY] = convertToMercator(point).map((value) => value * 2 ** z);
    for (let x = Math.floor(pointX - radius); x <= pointX + radius; x++) {
      for (let y = Math.floor(pointY - radius); y <= pointY + radius; y++) {
        const offsetX = clamp(pointX, x, x + 1) - pointX;
        const offsetY = clamp(pointY, y, y + 1) - pointY;
        if (Math.hypot(offsetX, offsetY) <= radius) {
          tiles.set(`${x}/${y}`, { z, x, y });
        }
      }
    }
  }
  return [...tiles.values()];
}

function createCoverage(
  routeIndex: RouteIndex,
  minZoom: number,
  maxZoom: number,
  marginTiles: number,
): TileCoverage {
  const tilesByZoom = Array.from({ length: maxZoom + 1 }, (_, z) =>
    z < minZoom ? [] : listTiles(routeIndex, z, marginTiles),
  );
  return { minZoom, maxZoom, tilesByZoom };
}

export function calculateMapExtent(routePoints: LatLon[], routeIndex: RouteIndex): MapExtent {
  const routeBounds = calculateBoundingBox(routePoints);
  const { lat } = getRoutePointAt(routeIndex, 0);
  const overviewZoom = Math.log2(
    (OVERVIEW_TILE_FRACTION * calculateTileWidthM(0, lat)) / calculateLongestSideM(routeBounds),
  );
  const minZoom = clamp(Math.floor(overviewZoom), LOWEST_MIN_ZOOM, HIGHEST_MIN_ZOOM);
  const terrainMarginM = calculateMarginM(TERRAIN_MARGIN_TILES + 1.5, minZoom + 1, lat);
  return {
    routeBounds,
    corridorBounds: expandBoundingBox(routeBounds, CORRIDOR_MARGIN_M),
    terrainBounds: expandBoundingBox(routeBounds, terrainMarginM),
    vectorCoverage: createCoverage(routeIndex, minZoom, MAX_VECTOR_ZOOM, VECTOR_MARGIN_TILES),
    terrainCoverage: createCoverage(
      routeIndex,
      minZoom + 1,
      MAX_TERRAIN_ZOOM,
      TERRAIN_MARGIN_TILES,
    ),
  };
}

/** Extended on each side by `bufferTiles` tile widths. */
export function calculateTileBounds({ z, x, y }: TileId, bufferTiles = 0): BoundingBox {
  const northWest = convertFromMercator((x - bufferTiles) / 2 ** z, (y - bufferTiles) / 2 ** z);
  const southEast = convertFromMercator(
    (x + 1 + bufferTiles) / 2 ** z,
    (y + 1 + bufferTiles) / 2 ** z,
  );
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

function indexTileBounds(tiles: TileId[]): Flatbush {
  const tree = new Flatbush(tiles.length);
  tiles.forEach((tile) => tree.add(...calculateTileBounds(tile)));
  tree.finish();
  return tree;
}

/** The filter is true if `bounds` touches a tile at `zoom`. Higher zooms cover a subset of that area. */
export function createCoverageFilter({
  minZoom,
  tilesByZoom,
}: TileCoverage): (zoom: number, bounds: BoundingBox) => boolean {
  const trees = tilesByZoom.slice(minZoom).map(indexTileBounds);
  return (zoom, bounds) => trees[Math.max(0, zoom - minZoom)].search(...bounds).length > 0;
}
