import type { LatLon } from '@/utils/geodesy/types';

/** About 0.1 m. */
export const COORDINATE_DECIMALS = 6;

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

export function roundPosition({ lat, lon }: LatLon): LatLon {
  return { lat: roundTo(lat, COORDINATE_DECIMALS), lon: roundTo(lon, COORDINATE_DECIMALS) };
}
