import { clamp, interpolate } from '@/utils/geodesy/interpolate';
import type { LatLon } from '@/utils/geodesy/types';

/** Metres east and north of the south-west corner of `REGION_BOUNDS`. */
export interface Point {
  x: number;
  y: number;
}

export const REGION_BOUNDS = { west: -2.53, south: 51.8, east: -2.17, north: 52.585 };

// An equirectangular projection: its scale error within the region is under 1%.
export const METRES_PER_DEGREE_LAT = 111_195;
export const METRES_PER_DEGREE_LON = METRES_PER_DEGREE_LAT * Math.cos((52.2 * Math.PI) / 180);

export function convertToPoint({ lat, lon }: LatLon): Point {
  return {
    x: (lon - REGION_BOUNDS.west) * METRES_PER_DEGREE_LON,
    y: (lat - REGION_BOUNDS.south) * METRES_PER_DEGREE_LAT,
  };
}

/** Rounds to six decimal places, which is about 0.1 m. */
export function convertToLatLon({ x, y }: Point): LatLon {
  return {
    lat: Math.round((REGION_BOUNDS.south + y / METRES_PER_DEGREE_LAT) * 1e6) / 1e6,
    lon: Math.round((REGION_BOUNDS.west + x / METRES_PER_DEGREE_LON) * 1e6) / 1e6,
  };
}

export const REGION_SIZE = convertToPoint({ lat: REGION_BOUNDS.north, lon: REGION_BOUNDS.east });

export function measureDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Degrees clockwise from north, at least 0 and under 360. */
export function measureBearing(from: Point, to: Point): number {
  return ((Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI + 360) % 360;
}

export function movePoint(from: Point, bearingDeg: number, distanceM: number): Point {
  const radians = (bearingDeg * Math.PI) / 180;
  return { x: from.x + Math.sin(radians) * distanceM, y: from.y + Math.cos(radians) * distanceM };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    x: interpolate(from.x, to.x, fraction),
    y: interpolate(from.y, to.y, fraction),
  };
}

/** The fraction of the way from `start` to `end` at which the segment is nearest to `point`. */
export function projectOntoSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return 0;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  return clamp(dotProduct / squaredLength, 0, 1);
}

export function measureSegmentDistance(point: Point, start: Point, end: Point): number {
  return measureDistance(
    point,
    interpolatePoint(start, end, projectOntoSegment(point, start, end)),
  );
}

export function findNearest<Item extends Point>(items: Item[], point: Point): Item {
  return items.reduce((nearest, item) =>
    measureDistance(item, point) < measureDistance(nearest, point) ? item : nearest,
  );
}
