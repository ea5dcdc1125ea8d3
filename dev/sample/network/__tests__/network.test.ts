import { WALK_PROFILE } from '../costProfiles';
import { createLattice, subdivideBlock } from '../lattice';
import { createPathFinder } from '../pathFinder';
import { findNeighbourPairs } from '../roads';
import { traceRoute } from '../route';
import { addWay, createWayGraph } from '../wayGraph';

const lattice = createLattice({ x: 4000, y: 4000 });
const WEST = { x: 1000, y: 2000 };
const EAST = { x: 3000, y: 2000 };

function setUpPathFinder(getCost: (point: { x: number; y: number }) => number = () => 1) {
  const graph = createWayGraph(lattice);
  const heightsM = new Float32Array(lattice.points.length);
  const findPath = createPathFinder(graph, {
    heightsM,
    costs: Float32Array.from(lattice.points, getCost),
  });
  return { graph, findPath };
}

it('leads a path around costly ground', () => {
  const isInLake = ({ x, y }: typeof WEST) => Math.hypot(x - 2000, y - 2000) < 200;
  const { findPath } = setUpPathFinder((point) => (isInLake(point) ? 40 : 1));
  expect(
    findPath([WEST, EAST], WALK_PROFILE).filter((node) => isInLake(lattice.points[node])),
  ).toEqual([]);
});

it('adds no way for edges that already have one', () => {
  const { graph, findPath } = setUpPathFinder();
  const nodes = findPath([WEST, EAST], WALK_PROFILE);
  addWay(graph, nodes, { wayClass: 'unclassified' });
  addWay(graph, nodes.slice(3, 9), { wayClass: 'path' });
  expect(graph.ways).toHaveLength(1);
});

it('records a side path as a branch of the route', () => {
  const { graph, findPath } = setUpPathFinder();
  const nodes = findPath([WEST, EAST], WALK_PROFILE);
  addWay(graph, nodes, { wayClass: 'path' });
  addWay(graph, [nodes[5], nodes[5] + 3 * lattice.grid.columnCount], { wayClass: 'track' });
  expect(traceRoute(graph, nodes).junctions).toMatchObject([{ branches: [{ wayClass: 'track' }] }]);
});

it('does not link two places that have a third between them', () => {
  const middle = { x: 2000, y: 2100 };
  expect(findNeighbourPairs([WEST, middle, EAST])).toEqual([
    [WEST, middle],
    [middle, EAST],
  ]);
});

it('subdivides a block into parcels that cover it', () => {
  const block = { column: 2, row: 3, columnCount: 20, rowCount: 13 };
  const getArea = ({ columnCount, rowCount }: typeof block) => columnCount * rowCount;
  const { parcels } = subdivideBlock(
    lattice,
    block,
    (parcel) => getArea(parcel) < 9,
    () => 0.4,
  );
  expect(parcels.reduce((sum, parcel) => sum + getArea(parcel), 0)).toBe(260);
});
