import Flatbush from 'flatbush';

/** A line in a plane, with an R-tree over chunks of consecutive segments. */
export interface Polyline {
  xs: number[];
  ys: number[];
  tree: Flatbush;
}

export interface PlanePoint {
  x: number;
  y: number;
}

/** The point of one segment that is nearest to a query point. */
export interface Projection {
  segmentIndex: number;
  /** 0 at the segment's start and 1 at its end. */
  fraction: number;
  distanceSquared: number;
}

/** Indexing chunks instead of segments makes the tree this many times cheaper to build. */
const SEGMENTS_PER_CHUNK = 12;
const TREE_NODE_SIZE = 6;

/** Requires at least two vertices, and consecutive vertices that are distinct. */
export function createPolyline(xs: number[], ys: number[]): Polyline {
  const segmentCount = xs.length - 1;
  const tree = new Flatbush(Math.ceil(segmentCount / SEGMENTS_PER_CHUNK), TREE_NODE_SIZE);
  for (let start = 0; start < segmentCount; start += SEGMENTS_PER_CHUNK) {
    const chunkXs = xs.slice(start, start + SEGMENTS_PER_CHUNK + 1);
    const chunkYs = ys.slice(start, start + SEGMENTS_PER_CHUNK + 1);
    tree.add(
      Math.min(...chunkXs),
      Math.min(...chunkYs),
      Math.max(...chunkXs),
      Math.max(...chunkYs),
    );
  }
  tree.finish();
  return { xs, ys, tree };
}

/** Of equally near projections, returns the first along the line. */
export function findNearestProjection(polyline: Polyline, point: PlanePoint): Projection {
  // The nearest box need not hold the nearest segment, but it gives an upper bound on the distance.
  const { tree } = polyline;
  const nearestChunk = tree.neighbors(point.x, point.y, 1);
  const estimate = selectNearest(projectOntoChunks(polyline, nearestChunk, point, Infinity));
  const { distanceSquared } = estimate;
  const chunkIndexes = tree.neighbors(point.x, point.y, Infinity, Math.sqrt(distanceSquared));
  return selectNearest([
    ...projectOntoChunks(polyline, chunkIndexes, point, distanceSquared),
    estimate,
  ]);
}

/** Returns the local minima of the distance to `point` within `radius`, in order along the line. */
export function findLocalMinima(
  polyline: Polyline,
  point: PlanePoint,
  radius: number,
): Projection[] {
  const { x, y } = point;
  const chunkIndexes = polyline.tree.search(x - radius, y - radius, x + radius, y + radius);
  const projections = projectOntoChunks(polyline, chunkIndexes, point, radius * radius);
  const lastSegmentIndex = polyline.xs.length - 2;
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

/** Returns a projection for each segment within `maxDistanceSquared`, in order along the line. */
function projectOntoChunks(
  { xs, ys }: Polyline,
  chunkIndexes: number[],
  { x, y }: PlanePoint,
  maxDistanceSquared: number,
): Projection[] {
  const projections: Projection[] = [];
  for (const chunkIndex of chunkIndexes.sort((first, second) => first - second)) {
    const start = chunkIndex * SEGMENTS_PER_CHUNK;
    const end = Math.min(start + SEGMENTS_PER_CHUNK, xs.length - 1);
    for (let segmentIndex = start; segmentIndex < end; segmentIndex++) {
      const segmentX = xs[segmentIndex + 1] - xs[segmentIndex];
      const segmentY = ys[segmentIndex + 1] - ys[segmentIndex];
      const queryX = x - xs[segmentIndex];
      const queryY = y - ys[segmentIndex];
      let fraction =
        (queryX * segmentX + queryY * segmentY) / (segmentX * segmentX + segmentY * segmentY);
      if (fraction < 0) fraction = 0;
      else if (fraction > 1) fraction = 1;
      const offsetX = queryX - fraction * segmentX;
      const offsetY = queryY - fraction * segmentY;
      const distanceSquared = offsetX * offsetX + offsetY * offsetY;
      if (distanceSquared <= maxDistanceSquared) {
        projections.push({ segmentIndex, fraction, distanceSquared });
      }
    }
  }
  return projections;
}
