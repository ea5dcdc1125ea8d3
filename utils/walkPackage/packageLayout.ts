import type { PackageData } from './packageSchema';

export const CATALOGUE_FILE = 'catalogue.json';

export const DATA_FILES: Record<keyof PackageData, string> = {
  manifest: 'manifest.json',
  routeLines: 'route.json',
  rockProfile: 'rock-profile.json',
  waypoints: 'waypoints.json',
  historyFeatures: 'history.json',
  rockUnits: 'rock-units.json',
  photos: 'photos.json',
  illustrations: 'illustrations.json',
  selfieSpots: 'selfie-spots.json',
};

export const COVER_FILE = 'cover.webp';

/** Uncompressed Mapbox Vector Tiles with the layers of `tileSchema.ts`. */
export const VECTOR_TILE_TEMPLATE = 'tiles/vector/{z}/{x}/{y}.pbf';

/** Heights in the Terrarium encoding. */
export const TERRAIN_TILE_TEMPLATE = 'tiles/terrain/{z}/{x}/{y}.png';
export const TERRAIN_TILE_SIZE_PX = 256;

export const GLYPH_TEMPLATE = 'glyphs/{fontstack}/{range}.pbf';
export const FONT_STACKS = { regular: 'Roboto-Regular', medium: 'Roboto-Medium' } as const;
