import { interpolate } from '@/utils/geodesy/interpolate';

import { findNearest, interpolatePoint, measureDistance, type Point } from './plane';

/** A vertex with a quantity that varies along its line, such as a height or a radius. */
export interface ValuedPoint extends Point {
  value: number;
}

export interface MeasuredLine {
  points: Point[];
  /** The distance along the line of each of `points`. */
  distancesM: number[];
  lengthM: number;
}

export function assignValue(points: Point[], value: number): ValuedPoint[] {
  return points.map(({ x, y }) => ({ x, y, value }));
}

export function measureLine(points: Point[]): MeasuredLine {
  const distancesM = [0];
  for (let index = 1; index < points.length; index++) {
    distancesM.push(distancesM[index - 1] + measureDistance(points[index - 1], points[index]));
  }
  return { points, distancesM, lengthM: distancesM[points.length - 1] };
}

/** Clamps `distanceM` to the ends of the line. */
export function getPointAlong(
  { points, distancesM, lengthM }: MeasuredLine,
  distanceM: number,
): Point {
  if (distanceM <= 0) return points[0];
  if (distanceM >= lengthM) return points[points.length - 1];
  let low = 0;
  let high = points.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (distancesM[middle] <= distanceM) low = middle;
    else high = middle;
  }
  const fraction = (distanceM - distancesM[low]) / (distancesM[high] - distancesM[low]);
  return interpolatePoint(points[low], points[high], fraction);
}

/**
 * A cubic Hermite spline through `controls`, with a vertex about every `spacingM`. Tangents are
 * scaled to each segment's length, so that unevenly spaced controls cause no loops.
 */
export function interpolateSpline(controls: ValuedPoint[], spacingM: number): ValuedPoint[] {
  const directions = controls.map((control, index) => {
    const previous = controls[index - 1] ?? control;
    const next = controls[index + 1] ?? control;
    const spanM = measureDistance(previous, control) + measureDistance(control, next) || 1;
    return { x: (next.x - previous.x) / spanM, y: (next.y - previous.y) / spanM };
  });
  const points = [controls[0]];
  for (let index = 1; index < controls.length; index++) {
    const start = controls[index - 1];
    const end = controls[index];
    const lengthM = measureDistance(start, end);
    const stepCount = Math.ceil(lengthM / spacingM);
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      const eased = fraction ** 2 * (3 - 2 * fraction);
      const startWeight = lengthM * fraction * (1 - fraction) ** 2;
      const endWeight = lengthM * fraction ** 2 * (fraction - 1);
      const { x, y } = interpolatePoint(start, end, eased);
      points.push({
        x: x + directions[index - 1].x * startWeight + directions[index].x * endWeight,
        y: y + directions[index - 1].y * startWeight + directions[index].y * endWeight,
        value: interpolate(start.value, end.value, eased),
      });
    }
  }
  return points;
}

/** Laplacian smoothing. The two ends stay in position. */
export function smoothLine(points: Point[], passCount: number): Point[] {
  if (passCount === 0) return points;
  const smoothed = points.map((point, index) =>
    index === 0 || index === points.length - 1
      ? point
      : interpolatePoint(point, interpolatePoint(points[index - 1], points[index + 1], 0.5), 0.5),
  );
  return smoothLine(smoothed, passCount - 1);
}

/** Splits a sequence into the longest runs in which every consecutive pair satisfies `isKept`. */
export function splitIntoRuns<Item>(
  items: Item[],
  isKept: (from: Item, to: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let isRunOpen = false;
  for (let index = 1; index < items.length; index++) {
    const isPairKept = isKept(items[index - 1], items[index]);
    if (isPairKept && !isRunOpen) runs.push([items[index - 1]]);
    if (isPairKept) runs[runs.length - 1].push(items[index]);
    isRunOpen = isPairKept;
  }
  return runs;
}

/** The distance along `line` of its nearest vertex to `point`. */
export function findDistanceAlong({ points, distancesM }: MeasuredLine, point: Point): number {
  return distancesM[points.indexOf(findNearest(points, point))];
}
