import { parseLocation, parseLocations, type Place } from '../content/gazetteer';
import type { WalkDefinition } from '../content/walks/types';
import { measureBufferDistances } from '../geometry/distanceField';
import { createLineIndex, type LineIndex } from '../geometry/lineIndex';
import { type Point, REGION_SIZE } from '../geometry/plane';
import { assignValue } from '../geometry/polyline';
import { createRaster, sampleRaster } from '../geometry/raster';
import type { Landscape } from '../landscape/createLandscape';
import { createBuildings, type TracedWay } from './buildings';
import { createGround, WALK_PROFILE } from './costProfiles';
import { createFields, type Fields } from './fields';
import { createLattice } from './lattice';
import { createPathFinder } from './pathFinder';
import { addAccessLanes, addLanes, addMainRoads, addStreets, createFarms } from './roads';
import { type Route, traceRoute } from './route';
import { addFootpaths, addForks } from './sidePaths';
import { addWay, createWayGraph, traceNodes } from './wayGraph';

/** The artificial features of the map. */
export interface Network extends Fields {
  ways: TracedWay[];
  wayIndex: LineIndex<TracedWay>;
  farms: Place[];
  /** Closed rings. */
  buildings: Point[][];
  /** In the order of the walks. */
  routes: Route[];
  /** Whether a point is near enough to a walk to need detail. */
  isMapped: (point: Point) => boolean;
}

const MAPPED_RADIUS_M = 3400;
const DETAIL_RADIUS_M = 800;

export function createNetwork(landscape: Landscape, walks: WalkDefinition[]): Network {
  const lattice = createLattice(REGION_SIZE);
  const graph = createWayGraph(lattice);
  const findPath = createPathFinder(graph, createGround(lattice, landscape));
  const stopsByWalk = walks.map(({ start, stages }) =>
    parseLocations([start.name, ...stages.flatMap(({ via, end }) => [via, end.name])].join(';')),
  );
  const isMapped = createProximityTest(stopsByWalk, MAPPED_RADIUS_M);

  addMainRoads(graph, findPath);
  const farms = createFarms(lattice.points.filter(isMapped), landscape);
  addLanes(graph, findPath, farms, landscape);
  const termini = walks.flatMap(({ start, stages }) => [start, ...stages.map(({ end }) => end)]);
  addAccessLanes(
    graph,
    findPath,
    termini.map(({ name }) => parseLocation(name)),
  );
  addStreets(graph, landscape);

  const nodesByWalk = stopsByWalk.map((stops) => {
    const nodes = findPath(stops, WALK_PROFILE);
    addWay(graph, nodes, { wayClass: 'path' });
    return nodes;
  });
  const context = { graph, findPath, landscape };
  nodesByWalk.forEach((nodes, index) =>
    addForks(context, nodes, walks[index].stages.length > 1 ? 6 : 3),
  );
  // The second pass also starts from the paths of the first, where the walker sees most of the map.
  for (const isIncluded of [isMapped, createProximityTest(stopsByWalk, DETAIL_RADIUS_M)]) {
    addFootpaths(
      context,
      [...graph.links.keys()].filter((node) => isIncluded(graph.points[node])),
    );
  }

  const ways = graph.ways
    .map(({ nodes, ...tags }) => ({ ...tags, points: traceNodes(graph, nodes) }))
    .filter(({ points }) => points.some(isMapped));
  const wayIndex = createLineIndex(ways);
  return {
    ...createFields(graph, landscape.landCover, isMapped),
    ways,
    wayIndex,
    farms,
    buildings: createBuildings(ways, wayIndex, farms, landscape.landCover),
    routes: nodesByWalk.map((nodes) => traceRoute(graph, nodes)),
    isMapped,
  };
}

/** Tests whether a point is within about `radiusM` of any of `lines`. */
function createProximityTest(lines: Point[][], radiusM: number): (point: Point) => boolean {
  const axes = lines.map((line) => assignValue(line, radiusM));
  const distances = measureBufferDistances(createRaster(REGION_SIZE, 200), axes, 400);
  return (point) => sampleRaster(distances, point) < 0;
}
