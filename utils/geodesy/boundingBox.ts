import { calculateMetresPerDegreeOfLongitude, METRES_PER_DEGREE_OF_LATITUDE } from './distance';
import type { BoundingBox, LatLon } from './types';

export function calculateBoundingBox(positions: LatLon[]): BoundingBox {
  if (positions.length === 0) throw new RangeError('positions must not be empty');
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const { lat, lon } of positions) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

/** The edges of `box` are inclusive. */
export function containsPosition(box: BoundingBox, { lat, lon }: LatLon): boolean {
  const [west, south, east, north] = box;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Moves each edge of `box` outwards by at least `marginM`. */
export function expandBoundingBox(box: BoundingBox, marginM: number): BoundingBox {
  const [west, south, east, north] = box;
  const polewardLat = Math.max(Math.abs(south), Math.abs(north));
  const latMargin = marginM / METRES_PER_DEGREE_OF_LATITUDE;
  const lonMargin = marginM / calculateMetresPerDegreeOfLongitude(polewardLat);
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}
