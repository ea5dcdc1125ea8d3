import { measureBearing, type Point } from '../geometry/plane';
import { type MeasuredLine, measureLine } from '../geometry/polyline';
import { traceNode, type WayClass, type WayGraph } from './wayGraph';

/** A way that leaves a junction and that the route does not take. */
export interface Branch {
  wayClass: WayClass;
  bearingDeg: number;
}

export interface Junction {
  distanceAlongM: number;
  branches: Branch[];
}

export interface Route extends MeasuredLine {
  junctions: Junction[];
}

export function traceRoute(graph: WayGraph, nodes: number[]): Route {
  const points: Point[] = [];
  const pointIndexes = nodes.map((_, index) => points.push(...traceNode(graph, nodes, index)) - 1);
  const line = measureLine(points);
  const junctions = nodes
    .map((node, index) => ({
      distanceAlongM: line.distancesM[pointIndexes[index]],
      branches: [...(graph.links.get(node) ?? [])]
        .filter(([neighbour]) => neighbour !== nodes[index - 1] && neighbour !== nodes[index + 1])
        .map(([neighbour, { wayClass }]) => ({
          wayClass,
          bearingDeg: measureBearing(graph.points[node], graph.points[neighbour]),
        })),
    }))
    .filter(({ branches }) => branches.length > 0);
  return { ...line, junctions };
}
