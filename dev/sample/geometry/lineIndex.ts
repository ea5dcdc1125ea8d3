import Flatbush from 'flatbush';

import { interpolatePoint, measureDistance, type Point, projectOntoSegment } from './plane';
import type { MeasuredLine } from './polyline';

interface Line {
  points: Point[];
}

interface Segment<Item> {
  item: Item;
  start: Point;
  end: Point;
}

export interface LineIndex<Item extends Line> {
  segments: Segment<Item>[];
  tree: Flatbush;
}

export interface LineMatch<Item> {
  item: Item;
  point: Point;
  distanceM: number;
}

export interface Crossing<Item> {
  item: Item;
  distanceAlongM: number;
}

export function createLineIndex<Item extends Line>(items: Item[]): LineIndex<Item> {
  const segments = items.flatMap((item) =>
    item.points.slice(1).map((end, index) => ({ item, start: item.points[index], end })),
  );
  const tree = new Flatbush(segments.length);
  for (const { start, end } of segments) tree.add(...getSegmentBounds(start, end));
  tree.finish();
  return { segments, tree };
}

export function findNearestLine<Item extends Line>(
  { segments, tree }: LineIndex<Item>,
  from: Point,
  radiusM: number,
): LineMatch<Item> | undefined {
  let nearest: LineMatch<Item> | undefined;
  const { x, y } = from;
  for (const index of tree.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)) {
    const { item, start, end } = segments[index];
    const point = interpolatePoint(start, end, projectOntoSegment(from, start, end));
    const distanceM = measureDistance(from, point);
    if (distanceM < (nearest?.distanceM ?? radiusM)) nearest = { item, point, distanceM };
  }
  return nearest;
}

/** Where `line` crosses the indexed lines, in order along it. */
export function findCrossings<Item extends Line>(
  { segments, tree }: LineIndex<Item>,
  { points, distancesM }: MeasuredLine,
): Crossing<Item>[] {
  const crossings: Crossing<Item>[] = [];
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    for (const segmentIndex of tree.search(...getSegmentBounds(start, end))) {
      const segment = segments[segmentIndex];
      const fraction = intersectSegments(start, end, segment.start, segment.end);
      if (fraction === undefined) continue;
      const distanceAlongM = distancesM[index - 1] + fraction * measureDistance(start, end);
      crossings.push({ item: segment.item, distanceAlongM });
    }
  }
  return crossings.sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}

function getSegmentBounds(start: Point, end: Point): [number, number, number, number] {
  return [
    Math.min(start.x, end.x),
    Math.min(start.y, end.y),
    Math.max(start.x, end.x),
    Math.max(start.y, end.y),
  ];
}

/** The fraction of the first segment at which the second crosses it, if it does. */
function intersectSegments(
  start: Point,
  end: Point,
  otherStart: Point,
  otherEnd: Point,
): number | undefined {
  const startSide = calculateSignedArea(otherStart, otherEnd, start);
  const endSide = calculateSignedArea(otherStart, otherEnd, end);
  const otherStartSide = calculateSignedArea(start, end, otherStart);
  const otherEndSide = calculateSignedArea(start, end, otherEnd);
  if (startSide > 0 === endSide > 0 || otherStartSide > 0 === otherEndSide > 0) return undefined;
  return startSide / (startSide - endSide);
}

function calculateSignedArea(first: Point, second: Point, third: Point): number {
  return (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x);
}
