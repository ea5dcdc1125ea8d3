import type { BoundingBox, LatLon } from '@/utils/geodesy/types';

// The loops index their arrays, because iterators and destructuring cost several times more per
// vertex on an interpreter such as Hermes.

/** A closed GeoJSON linear ring of [lon, lat] vertices. */
export type Ring = [lon: number, lat: number][];

export function calculateRingBounds(ring: Ring): BoundingBox {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = 0; index < ring.length; index++) {
    const lon = ring[index][0];
    const lat = ring[index][1];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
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
  let previous = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const vertex = ring[index];
    if (vertex[1] > lat !== previous[1] > lat) {
      const fraction = (lat - vertex[1]) / (previous[1] - vertex[1]);
      if (lon < vertex[0] + fraction * (previous[0] - vertex[0])) isInside = !isInside;
    }
    previous = vertex;
  }
  return isInside;
}
