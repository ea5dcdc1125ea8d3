import Flatbush from 'flatbush';

import { expandBoundingBox } from './boundingBox';
import { calculateDistanceM } from './distance';
import type { LatLon } from './types';

export interface PointIndex<Point extends LatLon> {
  points: Point[];
  /** Null when there are no points. */
  tree: Flatbush | null;
}

export interface NearbyPoint<Point extends LatLon> {
  point: Point;
  distanceM: number;
}

/** Includes a point at exactly the radius, despite floating-point error. */
export const RADIUS_TOLERANCE_M = 0.001;

/** A search scans whole nodes, so small nodes suit queries with few results. */
export const TREE_NODE_SIZE = 4;

export function createPointIndex<Point extends LatLon>(points: Point[]): PointIndex<Point> {
  if (points.length === 0) return { points, tree: null };
  const tree = new Flatbush(points.length, TREE_NODE_SIZE);
  for (const { lat, lon } of points) tree.add(lon, lat);
  tree.finish();
  return { points, tree };
}

/** Returns the points at most `radiusM` from `position`, nearest first. */
export function findPointsWithin<Point extends LatLon>(
  { points, tree }: PointIndex<Point>,
  position: LatLon,
  radiusM: number,
): NearbyPoint<Point>[] {
  if (!tree) return [];
  const { lat, lon } = position;
  const limitM = radiusM + RADIUS_TOLERANCE_M;
  return tree
    .search(...expandBoundingBox([lon, lat, lon, lat], limitM))
    .map((index) => ({
      point: points[index],
      distanceM: calculateDistanceM(position, points[index]),
    }))
    .filter(({ distanceM }) => distanceM <= limitM)
    .sort((first, second) => first.distanceM - second.distanceM);
}
