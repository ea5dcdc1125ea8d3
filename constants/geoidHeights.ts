// Rounded from the OSGM15 geoid model. © Ordnance Survey and the Ministry of Defence.

/** Metres from the WGS84 ellipsoid up to the geoid. Rows run north and columns east, 1° apart. */
export const GEOID_HEIGHTS_M: readonly (readonly number[])[] = [
  [55, 55, 53, 53, 52, 50, 48, 46, 44, 44, 44],
  [55, 54, 54, 54, 53, 51, 48, 46, 45, 44, 44],
  [56, 56, 54, 54, 54, 52, 49, 47, 46, 45, 44],
  [56, 56, 56, 54, 55, 53, 51, 48, 46, 45, 44],
  [57, 57, 56, 55, 54, 52, 51, 47, 45, 44, 42],
  [57, 57, 56, 55, 54, 52, 50, 48, 46, 44, 42],
  [58, 57, 55, 55, 54, 52, 49, 48, 46, 44, 44],
  [58, 56, 55, 55, 54, 52, 50, 48, 46, 46, 45],
  [57, 57, 55, 55, 52, 50, 48, 48, 47, 46, 45],
  [55, 56, 55, 54, 53, 52, 50, 47, 46, 46, 45],
  [55, 55, 55, 54, 53, 53, 50, 48, 47, 47, 46],
  [56, 56, 55, 53, 51, 50, 50, 50, 49, 47, 46],
];

/** The position of the first value of the first row. */
export const GEOID_GRID_ORIGIN = { lat: 50, lon: -8 };
