import {
  calculateMetresPerDegreeOfLongitude,
  METRES_PER_DEGREE_OF_LATITUDE,
} from '@/utils/geodesy/distance';
import type { BoundingBox } from '@/utils/geodesy/types';
import { calculateRingArea, calculateRingBounds, type Ring } from '@/utils/geology/ring';
import type { HistoryFeature, RockUnit } from '@/utils/walkPackage/contentSchemas';

/** The GeoJSON geometries that a package can hold. */
export type Shape = HistoryFeature['geometry'];
export type Area = RockUnit['polygon'];
/** A line or a ring. */
export type Path = Ring;

export function isArea(shape: Shape): shape is Area {
  return shape.type === 'Polygon' || shape.type === 'MultiPolygon';
}

/** Returns the rings of each part. */
export function listPolygons(area: Area): Path[][] {
  return area.type === 'Polygon' ? [area.coordinates] : area.coordinates;
}

/** Returns every line and ring. A point is a path of one position. */
export function listPaths(shape: Shape): Path[] {
  switch (shape.type) {
    case 'Point':
      return [[shape.coordinates]];
    case 'LineString':
      return [shape.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return shape.coordinates;
    case 'MultiPolygon':
      return shape.coordinates.flat();
  }
}

export function mapPositions(
  shape: Shape,
  mapPosition: (position: Path[number]) => Path[number],
): Shape {
  const mapPaths = (paths: Path[]): Path[] => paths.map((path) => path.map(mapPosition));
  switch (shape.type) {
    case 'Point':
      return { type: shape.type, coordinates: mapPosition(shape.coordinates) };
    case 'LineString':
      return { type: shape.type, coordinates: shape.coordinates.map(mapPosition) };
    case 'MultiLineString':
    case 'Polygon':
      return { type: shape.type, coordinates: mapPaths(shape.coordinates) };
    case 'MultiPolygon':
      return { type: shape.type, coordinates: shape.coordinates.map(mapPaths) };
  }
}

export function calculateShapeBounds(shape: Shape): BoundingBox {
  const paths = listPaths(shape);
  return calculateRingBounds(paths.length === 1 ? paths[0] : paths.flat());
}

export function calculatePolygonAreaM2([boundary, ...holes]: Path[]): number {
  const area = holes.reduce(
    (remainder, hole) => remainder - calculateRingArea(hole),
    calculateRingArea(boundary),
  );
  return area * METRES_PER_DEGREE_OF_LATITUDE * calculateMetresPerDegreeOfLongitude(boundary[0][1]);
}

export function calculateLongestSideM([west, south, east, north]: BoundingBox): number {
  return Math.max(
    (east - west) * calculateMetresPerDegreeOfLongitude((south + north) / 2),
    (north - south) * METRES_PER_DEGREE_OF_LATITUDE,
  );
}

export function intersectsBounds(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first[0] <= second[2] && first[2] >= second[0] && first[1] <= second[3] && first[3] >= second[1]
  );
}
