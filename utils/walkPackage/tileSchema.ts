/** The source layers of the vector tiles. The publisher writes them and the map style reads them. */
export const TILE_CLASSES = {
  /** Polygons. */
  land: ['wood', 'heath', 'grass', 'orchard', 'wetland', 'rock', 'quarry', 'builtUp'],
  /** Polygons. */
  water: ['water'],
  /** Lines. */
  waterway: ['river', 'canal', 'stream'],
  /** Polygons. */
  building: ['building'],
  /** Lines. */
  road: ['main', 'secondary', 'minor', 'service', 'track', 'path', 'rail'],
  /** Lines. */
  barrier: ['hedge', 'fence', 'cliff'],
  /** Lines every 10 m; multiples of 50 m have the class `index`. */
  contour: ['index', 'intermediate'],
  /** Points. */
  label: ['town', 'village', 'hamlet', 'locality', 'peak', 'station', 'wood', 'water'],
} as const;

export type TileLayerName = keyof typeof TILE_CLASSES;
export type TileClass<Layer extends TileLayerName> = (typeof TILE_CLASSES)[Layer][number];

export interface TileFeatureProperties<Layer extends TileLayerName = TileLayerName> {
  class: TileClass<Layer>;
  /** On labels, and on named roads and waterways. Every character has a packaged glyph. */
  name?: string;
  /** On contours, and on peaks of known height. */
  heightM?: number;
}
