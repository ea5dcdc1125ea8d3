import { createNoise } from '../geometry/noise';
import { interpolatePoint, type Point } from '../geometry/plane';
import { splitIntoRuns } from '../geometry/polyline';
import { getCoverAt, type LandCover } from '../landscape/landCover';
import { createRandom } from '../random';
import { getBlockRing, subdivideBlock } from './lattice';
import type { WayGraph } from './wayGraph';

export interface Hedge {
  points: Point[];
}

export interface Fields {
  hedges: Hedge[];
  /** Closed rings. */
  orchards: Point[][];
}

/** Divides the farmland for which `isMapped` holds into hedged fields. */
export function createFields(
  { lattice, links, points }: WayGraph,
  landCover: LandCover,
  isMapped: (point: Point) => boolean,
): Fields {
  const random = createRandom('fields');
  const { columnCount, rowCount } = lattice.grid;
  const { dividers, parcels } = subdivideBlock(
    lattice,
    { column: 0, row: 0, columnCount: columnCount - 1, rowCount: rowCount - 1 },
    (block) => block.columnCount * block.rowCount <= random.getInteger(7, 22),
    () => random.getNumber(0.25, 0.75),
  );
  const isFarmland = (point: Point): boolean =>
    isMapped(point) && getCoverAt(landCover, point) === 'farmland';
  const isHedged = (from: number, to: number): boolean =>
    !(links.has(from) && links.has(to)) &&
    isFarmland(interpolatePoint(points[from], points[to], 0.5));

  const hedges = dividers
    .flatMap((divider) => splitIntoRuns(divider, isHedged))
    .filter((nodes) => nodes.length > 2)
    .map((nodes) => ({ points: nodes.map((node) => lattice.points[node]) }));

  const orchardNoise = createNoise('orchards', 2600);
  const orchards = parcels
    .filter((parcel) => parcel.columnCount * parcel.rowCount <= 12 && random.getBoolean(0.3))
    .map((parcel) => getBlockRing(lattice, parcel).map((node) => lattice.points[node]))
    .filter((ring) => orchardNoise(ring[0]) > 0.3 && ring.every(isFarmland));
  return { hedges, orchards };
}
