import FlatQueue from 'flatqueue';

import { measureDistance, measureSegmentDistance, type Point } from '../geometry/plane';
import { findNearestNode, getNeighbours } from './lattice';
import type { WayClass, WayGraph } from './wayGraph';

export interface CostProfile {
  /** The gradient that doubles the cost of a new edge. */
  gradientTolerance: number;
  /** The offset from the straight line between two stops that doubles a cost, over its length. */
  deviationTolerance: number;
  /** The cost per metre of an existing way. Open ground costs at least 1. */
  wayCosts: Record<WayClass, number>;
}

export interface Ground {
  /** One value for each node. */
  heightsM: Float32Array;
  /** The cost per metre of a new edge into each node. */
  costs: Float32Array;
}

/** Returns the nodes of a low-cost path through `stops`, which avoids retracing itself. */
export type PathFinder = (stops: Point[], profile: CostProfile) => number[];

const RETRACING_FACTOR = 8;
/** Above 1, the search visits far fewer nodes and accepts a slightly costlier path. */
const HEURISTIC_WEIGHT = 1.4;

export function createPathFinder(graph: WayGraph, ground: Ground): PathFinder {
  const { lattice, links, points } = graph;
  // The search arrays are reused; an entry is valid only where `searchIds` holds the current id.
  const searchIds = new Int32Array(points.length);
  const costsFromStart = new Float64Array(points.length);
  const predecessors = new Int32Array(points.length);
  let searchId = 0;

  const calculateEdgeCost = (from: number, to: number, profile: CostProfile): number => {
    const lengthM = measureDistance(points[from], points[to]);
    const way = links.get(from)?.get(to);
    if (way) return lengthM * profile.wayCosts[way.wayClass];
    const gradient = (ground.heightsM[to] - ground.heightsM[from]) / lengthM;
    return lengthM * ground.costs[to] * (1 + (gradient / profile.gradientTolerance) ** 2);
  };

  /** An A* search. The result excludes `start`. */
  const findLeg = (
    start: number,
    goal: number,
    profile: CostProfile,
    used: Set<number>,
  ): number[] => {
    const queue = new FlatQueue<number>();
    const settled = new Set<number>();
    const toleranceM = measureDistance(points[start], points[goal]) * profile.deviationTolerance;
    searchIds[start] = ++searchId;
    costsFromStart[start] = 0;
    for (let node: number | undefined = start; node !== goal; node = queue.pop()) {
      if (node === undefined) throw new Error(`No path leads from node ${start} to node ${goal}.`);
      if (settled.has(node)) continue;
      settled.add(node);
      const deviationM = measureSegmentDistance(points[node], points[start], points[goal]);
      const deviationFactor = 1 + (deviationM / toleranceM) ** 2;
      for (const neighbour of getNeighbours(lattice, node)) {
        if (settled.has(neighbour)) continue;
        const factor = deviationFactor * (used.has(neighbour) ? RETRACING_FACTOR : 1);
        const cost = costsFromStart[node] + factor * calculateEdgeCost(node, neighbour, profile);
        if (searchIds[neighbour] === searchId && cost >= costsFromStart[neighbour]) continue;
        searchIds[neighbour] = searchId;
        costsFromStart[neighbour] = cost;
        predecessors[neighbour] = node;
        queue.push(
          neighbour,
          cost + HEURISTIC_WEIGHT * measureDistance(points[neighbour], points[goal]),
        );
      }
    }
    const leg: number[] = [];
    for (let node = goal; node !== start; node = predecessors[node]) leg.push(node);
    return leg.reverse();
  };

  return (stops, profile) => {
    const [start, ...goals] = stops.map((stop) => findNearestNode(lattice, stop));
    const nodes = [start];
    for (const goal of goals) {
      nodes.push(...findLeg(nodes[nodes.length - 1], goal, profile, new Set(nodes)));
    }
    return removeSpurs(nodes);
  };
}

/** Removes each out-and-back step to a stop that lies just beside the path. */
function removeSpurs(nodes: number[]): number[] {
  const kept: number[] = [];
  for (const node of nodes) {
    if (kept[kept.length - 2] === node) kept.pop();
    else kept.push(node);
  }
  return kept;
}
