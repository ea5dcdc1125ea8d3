import { measureBearing, measureDistance, movePoint, type Point } from '../geometry/plane';
import { sampleRaster } from '../geometry/raster';
import type { Landscape } from '../landscape/createLandscape';
import { getCoverAt } from '../landscape/landCover';
import { createRandom, type Random } from '../random';
import { SIDE_PATH_PROFILE } from './costProfiles';
import { findNearestNode, getNeighbours } from './lattice';
import type { PathFinder } from './pathFinder';
import { addWay, type WayGraph } from './wayGraph';

export interface SidePathContext {
  graph: WayGraph;
  findPath: PathFinder;
  landscape: Landscape;
}

const MIN_LENGTH_M = 230;
const MAX_LENGTH_M = 1700;
const PROBE_STEP_M = 70;

/** Adds a path that forks from the route about every `intervalNodeCount` nodes. */
export function addForks(
  context: SidePathContext,
  routeNodes: number[],
  intervalNodeCount: number,
): void {
  const { points } = context.graph;
  const random = createRandom(`forks ${routeNodes[0]}`);
  for (let index = 2; index < routeNodes.length - 2; index += intervalNodeCount) {
    const routeBearingDeg = measureBearing(
      points[routeNodes[index]],
      points[routeNodes[index + 2]],
    );
    const turnDeg = random.pickItem([-1, 1]) * random.getNumber(45, 95);
    addSidePath(context, routeNodes[index], routeBearingDeg + turnDeg, random);
  }
}

/** Adds paths between the ways at `startNodes`, most densely in woods and on commons. */
export function addFootpaths(context: SidePathContext, startNodes: number[]): void {
  const random = createRandom(`footpaths ${startNodes.length}`);
  for (const node of startNodes) {
    const cover = getCoverAt(context.landscape.landCover, context.graph.points[node]);
    const probability = { water: 0, builtUp: 0, farmland: 0.07, wood: 0.25, common: 0.45 }[cover];
    if (random.getBoolean(probability))
      addSidePath(context, node, random.getNumber(0, 360), random);
  }
}

function addSidePath(
  context: SidePathContext,
  start: number,
  bearingDeg: number,
  random: Random,
): void {
  const { graph, findPath } = context;
  const origin = graph.lattice.points[start];
  const destination = findNextWay(context, origin, bearingDeg);
  if (!destination) return;
  const nodes = findPath([origin, destination], SIDE_PATH_PROFILE);
  const junctionIndex = nodes.findIndex((node, index) => index > 0 && graph.links.has(node));
  const path = nodes.slice(0, junctionIndex + 1);
  if (path.length < 5 || isBesideWay(graph, path)) return;
  addWay(graph, path, { wayClass: random.getBoolean(0.22) ? 'track' : 'path' });
}

/** The first way along `bearingDeg`, unless water or a town comes first. */
function findNextWay(
  { graph, landscape: { landCover } }: SidePathContext,
  origin: Point,
  bearingDeg: number,
): Point | undefined {
  const { lattice, links } = graph;
  for (let distanceM = PROBE_STEP_M; distanceM < MAX_LENGTH_M; distanceM += PROBE_STEP_M) {
    const probe = movePoint(origin, bearingDeg, distanceM);
    if (sampleRaster(landCover.water, probe) > -45) return undefined;
    if (sampleRaster(landCover.builtUp, probe) > 80) return undefined;
    const wayNode = getNeighbours(lattice, findNearestNode(lattice, probe)).find(
      (node) => links.has(node) && measureDistance(lattice.points[node], origin) > MIN_LENGTH_M,
    );
    if (wayNode !== undefined) return lattice.points[wayNode];
  }
  return undefined;
}

/** Whether most of `path` runs next to an existing way, which would make it redundant. */
function isBesideWay({ lattice, links }: WayGraph, path: number[]): boolean {
  const adjacentCount = path
    .slice(2, -2)
    .filter((node) =>
      getNeighbours(lattice, node).some((neighbour) => links.has(neighbour)),
    ).length;
  return adjacentCount > (path.length - 4) * 0.6;
}
