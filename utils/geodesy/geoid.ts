import { GEOID_GRID_ORIGIN, GEOID_HEIGHTS_M } from '@/constants/geoidHeights';

import { clamp, interpolate } from './interpolate';
import type { LatLon } from './types';

const LAST_ROW = GEOID_HEIGHTS_M.length - 1;
const LAST_COLUMN = GEOID_HEIGHTS_M[0].length - 1;
/** Edge values extend this far, to cover the Lizard, the Isles of Scilly and St Kilda. */
const EDGE_MARGIN_DEG = 0.75;

/**
 * Returns the height to subtract from an ellipsoidal altitude to get the altitude above sea level,
 * by bilinear interpolation. Returns null outside the table, which covers Great Britain.
 */
export function getGeoidHeightM(position: LatLon): number | null {
  const row = getGridCoordinate(position.lat - GEOID_GRID_ORIGIN.lat, LAST_ROW);
  const column = getGridCoordinate(position.lon - GEOID_GRID_ORIGIN.lon, LAST_COLUMN);
  if (row === null || column === null) return null;

  const interpolateRow = (heightsM: readonly number[]): number =>
    interpolate(heightsM[Math.floor(column)], heightsM[Math.ceil(column)], column % 1);
  return interpolate(
    interpolateRow(GEOID_HEIGHTS_M[Math.floor(row)]),
    interpolateRow(GEOID_HEIGHTS_M[Math.ceil(row)]),
    row % 1,
  );
}

function getGridCoordinate(offsetDeg: number, lastIndex: number): number | null {
  const coordinate = clamp(offsetDeg, 0, lastIndex);
  return Math.abs(coordinate - offsetDeg) <= EDGE_MARGIN_DEG ? coordinate : null;
}
