import {
  booleanOpWithPolyTree,
  ClipType,
  difference,
  FillRule,
  intersect,
  type Path64,
  type Paths64,
  type PolyPath64,
  PolyTree64,
} from 'clipper2-ts';
import Flatbush from 'flatbush';

import { expandBoundingBox } from '@/utils/geodesy/boundingBox';
import { clamp } from '@/utils/geodesy/interpolate';
import type { BoundingBox } from '@/utils/geodesy/types';
import { calculateRingBounds } from '@/utils/geology/ring';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

import { COORDINATE_DECIMALS } from '../geometry/rounding';
import {
  calculateLongestSideM,
  calculatePolygonAreaM2,
  intersectsBounds,
  type Path,
} from '../geometry/shapes';
import type { Outcrop } from '../source/readGeology';
import type { SourceRockUnit } from '../source/readRockUnits';

interface ClippedOutcrop {
  rockUnitId: string;
  paths: Paths64;
}

/** Clipper works on integers, which makes it robust against self-intersecting polygons. */
const UNITS_PER_DEGREE = 10 ** COORDINATE_DECIMALS;
/** A walk fitted to the width of a phone leaves about this much of its own size above and below. */
const MARGIN_PER_ROUTE_SIZE = 1.5;
const MIN_MARGIN_M = 4000;
const MAX_MARGIN_M = 12_000;
/** Smaller rings are slivers left between boundaries that do not quite coincide. */
const MIN_RING_AREA_M2 = 25;

function convertToPath64(ring: Path): Path64 {
  return ring.map(([lon, lat]) => ({
    x: Math.round(lon * UNITS_PER_DEGREE),
    y: Math.round(lat * UNITS_PER_DEGREE),
  }));
}

function convertToRing(path: Path64): Path {
  return [...path, path[0]].map(({ x, y }) => [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE]);
}

/** The children of a node are outer rings; their children are holes, which may hold islands. */
function listTreePolygons(node: PolyPath64): Path[][] {
  const listChildren = (parent: PolyPath64): PolyPath64[] =>
    Array.from({ length: parent.count }, (_, index) => parent.child(index));
  return listChildren(node).flatMap((outer) => {
    const holes = listChildren(outer);
    const rings = [outer, ...holes]
      .flatMap(({ poly }) => (poly ? [convertToRing(poly)] : []))
      .filter((ring) => calculatePolygonAreaM2([ring]) >= MIN_RING_AREA_M2);
    return rings.length > 0 ? [rings, ...holes.flatMap(listTreePolygons)] : [];
  });
}

/**
 * Cuts each outcrop out of the larger ones that it overlaps. This must use the areas from before
 * clipping, which decide which polygon is the smallest.
 */
function clipOutcrops(outcrops: Outcrop[], bounds: BoundingBox): ClippedOutcrop[] {
  const [west, south, east, north] = bounds;
  const frame = convertToPath64([
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);
  const candidates = outcrops
    .map((outcrop) => ({ ...outcrop, box: calculateRingBounds(outcrop.rings[0]) }))
    .filter(({ box }) => intersectsBounds(box, bounds))
    .map((outcrop) => ({
      ...outcrop,
      areaM2: calculatePolygonAreaM2(outcrop.rings),
      paths: intersect(outcrop.rings.map(convertToPath64), [frame], FillRule.EvenOdd),
    }))
    .sort((first, second) => first.areaM2 - second.areaM2);
  if (candidates.length === 0) {
    return [];
  }

  const tree = new Flatbush(candidates.length);
  candidates.forEach(({ box }) => tree.add(...box));
  tree.finish();
  return candidates.map(({ rockUnitId, box, paths }, index) => {
    const smallerPaths = tree
      .search(...box, (otherIndex) => otherIndex < index)
      .flatMap((otherIndex) => candidates[otherIndex].paths);
    return { rockUnitId, paths: difference(paths, smallerPaths, FillRule.NonZero) };
  });
}

/** Returns the units around the route, each dissolved into one shape that overlaps no other. */
export function clipGeology(
  rockUnits: SourceRockUnit[],
  outcrops: Outcrop[],
  routeBounds: BoundingBox,
): RockUnit[] {
  const marginM = calculateLongestSideM(routeBounds) * MARGIN_PER_ROUTE_SIZE;
  const bounds = expandBoundingBox(routeBounds, clamp(marginM, MIN_MARGIN_M, MAX_MARGIN_M));
  const clippedOutcrops = clipOutcrops(outcrops, bounds);
  return rockUnits.flatMap((rockUnit): RockUnit[] => {
    const paths = clippedOutcrops
      .filter(({ rockUnitId }) => rockUnitId === rockUnit.id)
      .flatMap((outcrop) => outcrop.paths);
    const tree = new PolyTree64();
    booleanOpWithPolyTree(ClipType.Union, paths, null, tree, FillRule.NonZero);
    const coordinates = listTreePolygons(tree);
    return coordinates.length > 0
      ? [{ ...rockUnit, polygon: { type: 'MultiPolygon', coordinates } }]
      : [];
  });
}
