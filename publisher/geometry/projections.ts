import proj4 from 'proj4';

import { calculateMetresPerDegreeOfLongitude } from '@/utils/geodesy/distance';
import type { LatLon } from '@/utils/geodesy/types';

/** Converts between EPSG:4326 (`forward` input) and EPSG:27700, as [x, y] pairs. */
export const nationalGridProjection = proj4(
  'EPSG:4326',
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
    '+towgs84=446.448,-125.157,542.06,0.1502,0.247,0.8421,-20.4894 +units=m',
);

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The ground width of a tile. */
export function calculateTileWidthM(zoom: number, lat: number): number {
  return (360 * calculateMetresPerDegreeOfLongitude(lat)) / 2 ** zoom;
}

/** Returns Web Mercator coordinates from 0 to 1, with the origin in the north-west. */
export function convertToMercator({ lat, lon }: LatLon): [x: number, y: number] {
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)];
}

export function convertFromMercator(x: number, y: number): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}
