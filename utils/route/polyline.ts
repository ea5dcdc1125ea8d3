import Flatbush from 'flatbush';

/** A line in a plane, with an R-tree over chunks of consecutive segments. */
export interface Polyline {
  xs: number[];
  ys: number[];
  tree: Flatbush;
}

/** The point of one segment that is nearest to a query point. */
export interface Projection {
  segmentIndex: number;
  /** 0 at the segment's start and 1 at its end. */
  fraction: number;
  distanceSquared: number;
}

/** Indexing chunks instead of segments makes the tree this many times cheaper to build. */
const SEGMENTS_PER_CHUNK = 8;
const TREE_NODE_SIZE = 8;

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
export function findNearestProjection(polyline: Polyline, x: number, y: number): Projection {
  // The nearest box need not hold the nearest segment, but it gives an upper bound on the distance.
  const { tree } = polyline;
  const estimate = selectNearest(projectOntoChunks(polyline, tree.neighbors(x, y, 1), x, y));
  const chunkIndexes = tree.neighbors(x, y, Infinity, Math.sqrt(estimate.distanceSquared));
  return selectNearest([...projectOntoChunks(polyline, chunkIndexes, x, y), estimate]);
}

/** Returns the local minima of the distance to (x, y) within `radius`, in order along the line. */
export function findLocalMinima(
  polyline: Polyline,
  x: number,
  y: number,
  radius: number,
): Projection[] {
  const chunkIndexes = polyline.tree.search(x - radius, y - radius, x + radius, y + radius);
  const projections = projectOntoChunks(polyline, chunkIndexes, x, y);
  const lastSegmentIndex = polyline.xs.length - 2;
  return projections.filter(({ segmentIndex, fraction, distanceSquared }, index) => {
    if (distanceSquared > radius * radius) return false;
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

/** Returns one projection for each segment of the chunks, in order along the line. */
function projectOntoChunks(
  { xs, ys }: Polyline,
  chunkIndexes: number[],
  x: number,
  y: number,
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
      projections.push({ segmentIndex, fraction, distanceSquared });
    }
  }
  return projections;
}
