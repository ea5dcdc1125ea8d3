import { createWarp } from '../geometry/noise';
import { measureDistance, type Point } from '../geometry/plane';
import { createRaster, getCellAt, getCellCentre, type Raster } from '../geometry/raster';

/**
 * A warped grid of nodes. Ways and hedges both follow it, so that lanes run along field edges and
 * junctions are shared vertices. A node is the index of a cell of `grid`.
 */
export interface Lattice {
  grid: Raster;
  points: Point[];
}

const NODE_SPACING_M = 75;

export function createLattice(size: Point): Lattice {
  const grid = createRaster(size, NODE_SPACING_M);
  const warpBroadly = createWarp('lattice', 3400, 300);
  const warpFinely = createWarp('lattice detail', 520, 26);
  const points = Array.from(grid.values, (_, node) =>
    warpFinely(warpBroadly(getCellCentre(grid, node))),
  );
  return { grid, points };
}

/** The eight surrounding nodes, or none for a node on the edge of the lattice. */
export function getNeighbours(
  { grid: { columnCount, rowCount } }: Lattice,
  node: number,
): number[] {
  const column = node % columnCount;
  const south = node - columnCount;
  const north = node + columnCount;
  const isOnEdge =
    column === 0 || column === columnCount - 1 || south < 0 || north >= columnCount * rowCount;
  if (isOnEdge) return [];
  return [south - 1, south, south + 1, node - 1, node + 1, north - 1, north, north + 1];
}

/** Descends from the unwarped position of `point`, which must be well inside the lattice. */
export function findNearestNode(lattice: Lattice, point: Point): number {
  const getDistanceM = (node: number): number => measureDistance(lattice.points[node], point);
  let nearest = getCellAt(lattice.grid, point);
  for (;;) {
    const nearestDistanceM = getDistanceM(nearest);
    const nearer = getNeighbours(lattice, nearest).find(
      (node) => getDistanceM(node) < nearestDistanceM,
    );
    if (nearer === undefined) return nearest;
    nearest = nearer;
  }
}

export interface Block {
  column: number;
  row: number;
  columnCount: number;
  rowCount: number;
}

export interface Subdivision {
  /** The nodes of each dividing line. */
  dividers: number[][];
  parcels: Block[];
}

/** Splits `block` recursively, across its longer side, until `isSmallEnough` accepts each part. */
export function subdivideBlock(
  lattice: Lattice,
  block: Block,
  isSmallEnough: (block: Block) => boolean,
  getSplitFraction: () => number,
): Subdivision {
  const subdivision: Subdivision = { dividers: [], parcels: [] };
  const pending = [block];
  for (let current = pending.pop(); current; current = pending.pop()) {
    const { column, row, columnCount, rowCount } = current;
    if (isSmallEnough(current) || columnCount * rowCount === 1) {
      subdivision.parcels.push(current);
      continue;
    }
    const offset = 1 + Math.floor(getSplitFraction() * (Math.max(columnCount, rowCount) - 1));
    const [first, second] =
      columnCount >= rowCount
        ? [
            { ...current, columnCount: offset },
            { ...current, column: column + offset, columnCount: columnCount - offset },
          ]
        : [
            { ...current, rowCount: offset },
            { ...current, row: row + offset, rowCount: rowCount - offset },
          ];
    const { west, south } = getBlockSides(lattice, second);
    subdivision.dividers.push(columnCount >= rowCount ? west : south);
    pending.push(first, second);
  }
  return subdivision;
}

/** The nodes around `block`, as a closed ring. */
export function getBlockRing(lattice: Lattice, block: Block): number[] {
  const { west, south } = getBlockSides(lattice, block);
  const east = west.map((node) => node + block.columnCount);
  const north = south.map((node) => node + block.rowCount * lattice.grid.columnCount);
  return [
    ...south,
    ...east.slice(1),
    ...north.toReversed().slice(1),
    ...west.toReversed().slice(1),
  ];
}

function getBlockSides({ grid }: Lattice, block: Block): { west: number[]; south: number[] } {
  const corner = block.row * grid.columnCount + block.column;
  return {
    west: Array.from({ length: block.rowCount + 1 }, (_, step) => corner + step * grid.columnCount),
    south: Array.from({ length: block.columnCount + 1 }, (_, step) => corner + step),
  };
}
