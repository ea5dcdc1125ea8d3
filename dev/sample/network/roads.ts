import { parseLocations, type Place, SETTLEMENTS } from '../content/gazetteer';
import { FARM_NAME_PARTS } from '../content/places';
import { ROADS } from '../content/transport';
import { findNearest, interpolatePoint, measureDistance, type Point } from '../geometry/plane';
import { splitIntoRuns } from '../geometry/polyline';
import { getCellAt, measureGradient, sampleRaster } from '../geometry/raster';
import type { Landscape } from '../landscape/createLandscape';
import { createRandom, type Random } from '../random';
import { ROAD_PROFILE } from './costProfiles';
import { type Block, findNearestNode, type Lattice, subdivideBlock } from './lattice';
import type { PathFinder } from './pathFinder';
import { addWay, type WayGraph } from './wayGraph';

const FARM_SPACING_M = 820;
const MAX_LANE_LENGTH_M = 2600;
const LANE_PROBABILITY = 0.8;
const MIN_STREET_RADIUS_M = 170;

export function addMainRoads(graph: WayGraph, findPath: PathFinder): void {
  for (const { name, wayClass, via } of ROADS) {
    addWay(graph, findPath(parseLocations(via), ROAD_PROFILE), { name, wayClass });
  }
}

/** Scatters farms over level, open ground among `candidates`. */
export function createFarms(candidates: Point[], { heights, landCover }: Landscape): Place[] {
  const random = createRandom('farms');
  const farms: Place[] = [];
  for (let attempt = 0; attempt < candidates.length / 25; attempt++) {
    const point = random.pickItem(candidates);
    const isSuitable =
      measureGradient(heights, getCellAt(heights, point)) < 0.1 &&
      Object.values(landCover).every((depths) => sampleRaster(depths, point) < -70) &&
      farms.every((farm) => measureDistance(farm, point) > FARM_SPACING_M) &&
      SETTLEMENTS.every((place) => measureDistance(place, point) > place.radiusM + 450);
    if (isSuitable) farms.push({ ...point, name: createFarmName(random) });
  }
  return farms;
}

function createFarmName(random: Random): string {
  const { prefixes, stems, suffixes, endings } = FARM_NAME_PARTS;
  const name = random.pickItem(stems) + random.pickItem(suffixes);
  return random.getBoolean(0.25)
    ? `${random.pickItem(prefixes)} ${name}`
    : `${name} ${random.pickItem(endings)}`;
}

/** Links neighbouring settlements and farms, except across a river or a common. */
export function addLanes(
  graph: WayGraph,
  findPath: PathFinder,
  farms: Place[],
  { landCover }: Landscape,
): void {
  const random = createRandom('lanes');
  for (const [from, to] of findNeighbourPairs([...SETTLEMENTS, ...farms])) {
    const samples = Array.from({ length: 40 }, (_, step) => interpolatePoint(from, to, step / 40));
    const isObstructed = samples.some(
      (point) =>
        sampleRaster(landCover.water, point) > -30 || sampleRaster(landCover.common, point) > 0,
    );
    if (isObstructed) continue;
    const isLane = 'kind' in from || random.getBoolean(LANE_PROBABILITY);
    addWay(graph, findPath([from, to], ROAD_PROFILE), {
      wayClass: isLane ? 'unclassified' : 'track',
    });
  }
}

/** Joins each of `sites` to the nearest road, so that its car park can be reached. */
export function addAccessLanes(graph: WayGraph, findPath: PathFinder, sites: Point[]): void {
  const roadPoints = [...graph.links.keys()].map((node) => graph.lattice.points[node]);
  for (const site of sites) {
    addWay(graph, findPath([site, findNearest(roadPoints, site)], ROAD_PROFILE), {
      wayClass: 'unclassified',
    });
  }
}

/** The relative neighbourhood graph: pairs with no third point nearer to both. */
export function findNeighbourPairs<Item extends Point>(items: Item[]): [Item, Item][] {
  return items.flatMap((from, index) => {
    const nearby = items.filter((item) => measureDistance(from, item) < MAX_LANE_LENGTH_M);
    return nearby
      .filter((to) => items.indexOf(to) > index)
      .filter((to) => {
        const lengthM = measureDistance(from, to);
        return !nearby.some(
          (third) => Math.max(measureDistance(third, from), measureDistance(third, to)) < lengthM,
        );
      })
      .map((to): [Item, Item] => [from, to]);
  });
}

export function addStreets(graph: WayGraph, { landCover }: Landscape): void {
  const { lattice, links } = graph;
  const random = createRandom('streets');
  const isBuiltUp = (node: number): boolean =>
    sampleRaster(landCover.builtUp, lattice.points[node]) > 15;

  for (const settlement of SETTLEMENTS.filter(({ radiusM }) => radiusM >= MIN_STREET_RADIUS_M)) {
    const { dividers } = subdivideBlock(
      lattice,
      getSurroundingBlock(lattice, settlement, settlement.radiusM * 1.7),
      ({ columnCount, rowCount }) => columnCount * rowCount <= random.getInteger(3, 8),
      () => random.getNumber(0.25, 0.75),
    );
    for (const divider of dividers) {
      const streets = splitIntoRuns(divider, (from, to) => isBuiltUp(from) && isBuiltUp(to));
      for (const street of streets.filter((nodes) => nodes.some((node) => links.has(node)))) {
        addWay(graph, street, { wayClass: 'residential' });
      }
    }
  }
}

function getSurroundingBlock(lattice: Lattice, centre: Point, radiusM: number): Block {
  const { columnCount, cellSizeM } = lattice.grid;
  const node = findNearestNode(lattice, centre);
  const nodeRadius = Math.ceil(radiusM / cellSizeM);
  return {
    column: (node % columnCount) - nodeRadius,
    row: Math.floor(node / columnCount) - nodeRadius,
    columnCount: 2 * nodeRadius,
    rowCount: 2 * nodeRadius,
  };
}
