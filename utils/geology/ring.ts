import { calculatePairExtent } from '@/utils/geodesy/pairExtent';
import type { BoundingBox, LatLon } from '@/utils/geodesy/types';

// The loops index their arrays, because iterators and destructuring cost several times more per
// vertex on an interpreter such as Hermes.

/** A GeoJSON linear ring of [lon, lat] vertices. */
export type Ring = [lon: number, lat: number][];

export function calculateRingBounds(ring: Ring): BoundingBox {
  return calculatePairExtent(ring, 0, ring.length - 1);
}

/** Returns the area in square degrees, which is comparable only between rings at one latitude. */
export function calculateRingArea(ring: Ring): number {
  let doubleArea = 0;
  let previous = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const vertex = ring[index];
    doubleArea += (vertex[0] - previous[0]) * (vertex[1] + previous[1]);
    previous = vertex;
  }
  return Math.abs(doubleArea) / 2;
}

/** Counts the edges that cross a ray cast east from the position (the even-odd rule). */
export function isInsideRing(ring: Ring, { lat, lon }: LatLon): boolean {
  let isInside = false;
  let wasNorth = ring[ring.length - 1][1] > lat;
  for (let index = 0; index < ring.length; index++) {
    const isNorth = ring[index][1] > lat;
    if (isNorth === wasNorth) continue;
    wasNorth = isNorth;
    const start = ring[(index === 0 ? ring.length : index) - 1];
    const end = ring[index];
    const fraction = (lat - start[1]) / (end[1] - start[1]);
    if (lon < start[0] + fraction * (end[0] - start[0])) isInside = !isInside;
  }
  return isInside;
}
