import Flatbush from 'flatbush';

import {
  calculateMetresPerDegreeOfLongitude,
  METRES_PER_DEGREE_OF_LATITUDE,
} from '@/utils/geodesy/distance';
import { calculatePairExtent } from '@/utils/geodesy/pairExtent';
import { TREE_NODE_SIZE } from '@/utils/geodesy/pointIndex';
import type { LatLon } from '@/utils/geodesy/types';

/**
 * A line with an R-tree over chunks of consecutive segments. It is searched in an equirectangular
 * plane, in metres, whose east-west scale is within 2% of true along a 200 km route.
 */
export interface Polyline {
  coords: [lat: number, lon: number][];
  xScale: number;
  tree: Flatbush;
}

/** The point of one segment that is nearest to a position. */
export interface Projection {
  segmentIndex: number;
  /** 0 at the segment's start and 1 at its end. */
  fraction: number;
  distanceSquared: number;
}

const Y_SCALE = METRES_PER_DEGREE_OF_LATITUDE;
/** Indexing chunks instead of segments makes the tree this many times cheaper to build. */
const SEGMENTS_PER_CHUNK = 12;

/** Requires at least two vertices, and consecutive vertices that are distinct. */
export function createPolyline(coords: Polyline['coords']): Polyline {
  const xScale = calculateMetresPerDegreeOfLongitude(coords[coords.length >> 1][0]);
  const segmentCount = coords.length - 1;
  const tree = new Flatbush(Math.ceil(segmentCount / SEGMENTS_PER_CHUNK), TREE_NODE_SIZE);
  for (let start = 0; start < segmentCount; start += SEGMENTS_PER_CHUNK) {
    const end = Math.min(start + SEGMENTS_PER_CHUNK, segmentCount);
    const extent = calculatePairExtent(coords, start, end);
    tree.add(extent[1] * xScale, extent[0] * Y_SCALE, extent[3] * xScale, extent[2] * Y_SCALE);
  }
  tree.finish();
  return { coords, xScale, tree };
}

/** Of equally near projections, returns the first along the line. */
export function findNearestProjection(polyline: Polyline, position: LatLon): Projection {
  const { tree, xScale } = polyline;
  const x = position.lon * xScale;
  const y = position.lat * Y_SCALE;
  const nearestChunk = tree.neighbors(x, y, 1);
  // The nearest box need not hold the nearest segment, but it gives an upper bound on the distance.
  const estimate = selectNearest(projectOntoChunks(polyline, nearestChunk, position, Infinity));
  const { distanceSquared } = estimate;
  const chunkIndexes = tree
    .neighbors(x, y, Infinity, Math.sqrt(distanceSquared))
    .filter((chunkIndex) => chunkIndex !== nearestChunk[0]);
  const others = projectOntoChunks(polyline, chunkIndexes, position, distanceSquared);
  return selectNearest(
    [estimate, ...others].sort((first, second) => first.segmentIndex - second.segmentIndex),
  );
}

/** Returns the local minima of the distance to `position` within `radiusM`, in line order. */
export function findLocalMinima(
  polyline: Polyline,
  position: LatLon,
  radiusM: number,
): Projection[] {
  const x = position.lon * polyline.xScale;
  const y = position.lat * Y_SCALE;
  const chunkIndexes = polyline.tree.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM);
  const projections = projectOntoChunks(polyline, chunkIndexes, position, radiusM * radiusM);
  const lastSegmentIndex = polyline.coords.length - 2;
  return projections.filter(({ segmentIndex, fraction }, index) => {
    // A vertex is reported once, as the start of the segment that leaves it.
    if (fraction === 1) return segmentIndex === lastSegmentIndex;
    if (fraction === 0) return segmentIndex === 0 || projections[index - 1]?.fraction === 1;
    return true;
  });
}

function selectNearest(projections: Projection[]): Projection {
  return projections.reduce((nearest, projection) =>
    projection.distanceSquared < nearest.distanceSquared ? projection : nearest,
  );
}

/** Returns a projection for each segment within `maxDistanceSquared`, in line order. */
function projectOntoChunks(
  { coords, xScale }: Polyline,
  chunkIndexes: number[],
  { lat, lon }: LatLon,
  maxDistanceSquared: number,
): Projection[] {
  const projections: Projection[] = [];
  for (const chunkIndex of chunkIndexes.sort((first, second) => first - second)) {
    const start = chunkIndex * SEGMENTS_PER_CHUNK;
    const end = Math.min(start + SEGMENTS_PER_CHUNK, coords.length - 1);
    // Coordinates are relative to the position.
    let startX = (coords[start][1] - lon) * xScale;
    let startY = (coords[start][0] - lat) * Y_SCALE;
    for (let segmentIndex = start; segmentIndex < end; segmentIndex++) {
      const endX = (coords[segmentIndex + 1][1] - lon) * xScale;
      const endY = (coords[segmentIndex + 1][0] - lat) * Y_SCALE;
      const deltaX = startX - endX;
      const deltaY = startY - endY;
      let fraction = (startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY);
      if (fraction < 0) fraction = 0;
      else if (fraction > 1) fraction = 1;
      const nearestX = startX - fraction * deltaX;
      const nearestY = startY - fraction * deltaY;
      const distanceSquared = nearestX * nearestX + nearestY * nearestY;
      if (distanceSquared <= maxDistanceSquared) {
        projections.push({ segmentIndex, fraction, distanceSquared });
      }
      startX = endX;
      startY = endY;
    }
  }
  return projections;
}
