import Flatbush from 'flatbush';

import { TREE_NODE_SIZE } from '@/utils/geodesy/pointIndex';
import type { LatLon } from '@/utils/geodesy/types';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

import { calculateRingArea, calculateRingBounds, isInsideRing, type Ring } from './ring';

/** One polygon of a rock unit. */
interface Outcrop<Rock> {
  rock: Rock;
  boundary: Ring;
  holes: Ring[];
  /** Calculated on first use, because it only ranks outcrops that overlap. */
  area?: number;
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
    return parts.map((rings) => ({ rock, boundary: rings[0], holes: rings.slice(1) }));
  });
  if (outcrops.length === 0) return { outcrops, tree: null };

  const tree = new Flatbush(outcrops.length, TREE_NODE_SIZE);
  for (const { boundary } of outcrops) tree.add(...calculateRingBounds(boundary));
  tree.finish();
  return { outcrops, tree };
}

/** Returns the rock of the smallest polygon that contains `position`. */
export function findRockUnit<Rock>(index: RockIndex<Rock>, position: LatLon): Rock | null {
  const { lat, lon } = position;
  const candidates = (index.tree?.search(lon, lat, lon, lat) ?? [])
    .map((outcropIndex) => index.outcrops[outcropIndex])
    .sort((first, second) => getArea(first) - getArea(second));
  return candidates.find((outcrop) => isInsideOutcrop(outcrop, position))?.rock ?? null;
}

function getArea(outcrop: Outcrop<unknown>): number {
  outcrop.area ??= outcrop.holes.reduce(
    (area, hole) => area - calculateRingArea(hole),
    calculateRingArea(outcrop.boundary),
  );
  return outcrop.area;
}

function isInsideOutcrop({ boundary, holes }: Outcrop<unknown>, position: LatLon): boolean {
  return isInsideRing(boundary, position) && !holes.some((hole) => isInsideRing(hole, position));
}
