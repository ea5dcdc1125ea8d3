import { createWarp } from '../geometry/noise';
import { interpolatePoint, type Point } from '../geometry/plane';
import { smoothLine, splitIntoRuns } from '../geometry/polyline';
import type { Lattice } from './lattice';

/** Values of OpenStreetMap's `highway` key. */
export type WayClass = 'primary' | 'secondary' | 'unclassified' | 'residential' | 'track' | 'path';

export interface WayTags {
  wayClass: WayClass;
  name?: string;
}

export interface Way extends WayTags {
  nodes: number[];
}

export interface WayGraph {
  lattice: Lattice;
  /** The lattice's points, with those on ways moved by smoothing. */
  points: Point[];
  ways: Way[];
  /** For each node on a way, its adjacent nodes and the way that leads to each. */
  links: Map<number, Map<number, Way>>;
  /** The nodes at which a way or a route starts or ends. */
  endNodes: Set<number>;
}

const SMOOTHING_PASS_COUNTS: Record<WayClass, number> = {
  primary: 5,
  secondary: 3,
  unclassified: 1,
  residential: 0,
  track: 1,
  path: 1,
};

const wander = createWarp('paths', 200, 15);

export function createWayGraph(lattice: Lattice): WayGraph {
  return { lattice, points: [...lattice.points], ways: [], links: new Map(), endNodes: new Set() };
}

export function isRoad(wayClass: WayClass): boolean {
  return wayClass !== 'path' && wayClass !== 'track';
}

/** Adds the edges of `nodes` that no way uses yet. Nodes that are already on a way do not move. */
export function addWay(graph: WayGraph, nodes: number[], tags: WayTags): void {
  const { links, points, endNodes } = graph;
  endNodes.add(nodes[0]).add(nodes[nodes.length - 1]);
  for (const run of splitIntoRuns(nodes, (from, to) => !links.get(from)?.has(to))) {
    const smoothed = smoothLine(
      run.map((node) => points[node]),
      SMOOTHING_PASS_COUNTS[tags.wayClass],
    );
    const way = { ...tags, nodes: run };
    graph.ways.push(way);
    run.forEach((node, index) => {
      const nodeLinks = links.get(node) ?? new Map<number, Way>();
      if (nodeLinks.size === 0) points[node] = smoothed[index];
      if (index > 0) nodeLinks.set(run[index - 1], way);
      if (index < run.length - 1) nodeLinks.set(run[index + 1], way);
      links.set(node, nodeLinks);
    });
  }
}

/**
 * The points that represent `nodes[index]`: a rounded corner within a way, or the node itself at a
 * junction. Both directions give the same points, so a route coincides with the ways that it uses.
 */
export function traceNode(
  { points, links, endNodes }: WayGraph,
  nodes: number[],
  index: number,
): Point[] {
  const point = points[nodes[index]];
  const adjoiningWays = [...(links.get(nodes[index])?.values() ?? [])];
  const isWithinWay = adjoiningWays.length === 2 && adjoiningWays[0] === adjoiningWays[1];
  if (!isWithinWay || endNodes.has(nodes[index])) return [point];
  const corner = [
    interpolatePoint(point, points[nodes[index - 1]], 0.25),
    interpolatePoint(point, points[nodes[index + 1]], 0.25),
  ];
  return isRoad(adjoiningWays[0].wayClass) ? corner : corner.map(wander);
}

export function traceNodes(graph: WayGraph, nodes: number[]): Point[] {
  return nodes.flatMap((_, index) => traceNode(graph, nodes, index));
}
