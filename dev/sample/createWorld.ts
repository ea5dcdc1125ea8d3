import { parseLocations } from './content/gazetteer';
import { HISTORY, type HistoryDefinition } from './content/history';
import { RAILWAYS } from './content/transport';
import { WALKS } from './content/walks/allWalks';
import { createLineIndex, findNearestLine, type LineIndex } from './geometry/lineIndex';
import type { Point } from './geometry/plane';
import { interpolateSpline } from './geometry/polyline';
import { createLandscape, type Landscape } from './landscape/createLandscape';
import { createNetwork, type Network } from './network/createNetwork';
import type { Hedge } from './network/fields';

export interface Watercourse {
  points: Point[];
  name?: string;
  widthM?: number;
}

export interface HistoryFeature extends HistoryDefinition {
  points: Point[];
}

/** The generated region, with the indexes that walks are planned from. */
export interface World extends Landscape, Network {
  history: HistoryFeature[];
  railways: { points: Point[] }[];
  railwayIndex: LineIndex<{ points: Point[] }>;
  watercourseIndex: LineIndex<Watercourse>;
  hedgeIndex: LineIndex<Hedge>;
}

const ENGINEERED_VERTEX_SPACING_M = 80;
/** Between a building and a railway or watercourse. */
const CLEARANCE_M = 24;

export function createWorld(): World {
  const landscape = createLandscape();
  const network = createNetwork(landscape, WALKS);
  const traceLine = (text: string): Point[] =>
    interpolateSpline(parseLocations(text), ENGINEERED_VERTEX_SPACING_M);
  const railways = RAILWAYS.map((course) => ({ points: traceLine(course) }));
  const railwayIndex = createLineIndex(railways);
  const watercourseIndex = createLineIndex<Watercourse>([
    ...landscape.rivers,
    ...landscape.streams,
  ]);
  const isClear = (point: Point): boolean =>
    !findNearestLine(railwayIndex, point, CLEARANCE_M) &&
    !findNearestLine(watercourseIndex, point, CLEARANCE_M);
  return {
    ...landscape,
    ...network,
    buildings: network.buildings.filter(([corner]) => isClear(corner)),
    history: HISTORY.map((feature) => ({ ...feature, points: traceLine(feature.location) })),
    railways,
    railwayIndex,
    watercourseIndex,
    hedgeIndex: createLineIndex(network.hedges),
  };
}
