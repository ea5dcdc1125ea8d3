import type { BoundingBox, LatLon } from '@/utils/geodesy/types';

// The loops index their arrays, because iterators and destructuring cost several times more per
// vertex on an interpreter such as Hermes.

/** A GeoJSON linear ring of [lon, lat] vertices. */
export type Ring = [lon: number, lat: number][];

export interface RingMeasurements {
  bounds: BoundingBox;
  /** In square degrees, so comparable only between rings at about one latitude. */
  area: number;
}

export function measureRing(ring: Ring): RingMeasurements {
  let [previousLon, previousLat] = ring[ring.length - 1];
  let west = previousLon;
  let east = previousLon;
  let south = previousLat;
  let north = previousLat;
  let doubleArea = 0;
  for (let index = 0; index < ring.length; index++) {
    const vertex = ring[index];
    const lon = vertex[0];
    const lat = vertex[1];
    if (lon < west) west = lon;
    else if (lon > east) east = lon;
    if (lat < south) south = lat;
    else if (lat > north) north = lat;
    doubleArea += (lon - previousLon) * (lat + previousLat);
    previousLon = lon;
    previousLat = lat;
  }
  return { bounds: [west, south, east, north], area: Math.abs(doubleArea) / 2 };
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
