import Flatbush from 'flatbush';

import type { LatLon } from '@/utils/geodesy/types';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

import { isInsideRing, measureRing, type Ring, type RingMeasurements } from './ring';

/** One polygon of a rock unit. */
interface Outcrop<Rock> extends RingMeasurements {
  rock: Rock;
  boundary: Ring;
  holes: Ring[];
}

export interface RockIndex<Rock> {
  outcrops: Outcrop<Rock>[];
  /** The bounding boxes of `outcrops`, or null when there are none. */
  tree: Flatbush | null;
}

export function createRockIndex<Rock extends Pick<RockUnit, 'polygon'>>(
  rockUnits: Rock[],
): RockIndex<Rock> {
  const outcrops = rockUnits.flatMap((rock) => {
    const { polygon } = rock;
    const parts = polygon.type === 'Polygon' ? [polygon.coordinates] : polygon.coordinates;
    return parts.map(([boundary, ...holes]) => createOutcrop(rock, boundary, holes));
  });
  if (outcrops.length === 0) return { outcrops, tree: null };

  const tree = new Flatbush(outcrops.length);
  for (const { bounds } of outcrops) tree.add(...bounds);
  tree.finish();
  return { outcrops, tree };
}

/** Returns the rock of the smallest polygon that contains `position`. */
export function findRockUnit<Rock>(index: RockIndex<Rock>, position: LatLon): Rock | null {
  const { lat, lon } = position;
  const candidates = (index.tree?.search(lon, lat, lon, lat) ?? [])
    .map((outcropIndex) => index.outcrops[outcropIndex])
    .sort((first, second) => first.area - second.area);
  return candidates.find((outcrop) => isInsideOutcrop(outcrop, position))?.rock ?? null;
}

function createOutcrop<Rock>(rock: Rock, boundary: Ring, holes: Ring[]): Outcrop<Rock> {
  const holeArea = holes.reduce((total, hole) => total + measureRing(hole).area, 0);
  const { bounds, area } = measureRing(boundary);
  return { rock, boundary, holes, bounds, area: area - holeArea };
}

function isInsideOutcrop({ boundary, holes }: Outcrop<unknown>, position: LatLon): boolean {
  return isInsideRing(boundary, position) && !holes.some((hole) => isInsideRing(hole, position));
}
