import type { LatLon } from '@/utils/geodesy/types';

const FRACTION_DIGITS = 5;

/** Uses an ASCII minus sign, so that shared text can be pasted into any map. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(FRACTION_DIGITS)}, ${lon.toFixed(FRACTION_DIGITS)}`;
}
