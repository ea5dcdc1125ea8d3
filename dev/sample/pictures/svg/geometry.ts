import { interpolate } from '@/utils/geodesy/interpolate';

export type Point = [x: number, y: number];
export type Circle = [x: number, y: number, radius: number];

export function createArray<Item>(count: number, createItem: (index: number) => Item): Item[] {
  const items: Item[] = [];
  for (let index = 0; index < count; index += 1) items.push(createItem(index));
  return items;
}

/** Calls `createItem` with `count` evenly spaced values from `from` to `to`, both inclusive. */
export function sampleRange<Item>(
  from: number,
  to: number,
  count: number,
  createItem: (value: number) => Item,
): Item[] {
  return createArray(count, (index) => createItem(interpolate(from, to, index / (count - 1))));
}

/** Interpolates y along a polyline whose x increases; y is constant beyond its ends. */
export function interpolatePolyline(points: Point[], x: number): number {
  const index = points.findIndex((point) => point[0] > x);
  if (index === 0) return points[0][1];
  if (index === -1) return points[points.length - 1][1];
  const [[startX, startY], [endX, endY]] = [points[index - 1], points[index]];
  return interpolate(startY, endY, (x - startX) / (endX - startX));
}

/** Returns the point at `radius` from `origin`, `angleDeg` clockwise from straight up. */
export function offsetPoint([x, y]: Point, angleDeg: number, radius: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [x + Math.sin(angleRad) * radius, y - Math.cos(angleRad) * radius];
}

export function sampleBezier(controls: [Point, Point, Point, Point], count: number): Point[] {
  return sampleRange(0, 1, count, (t) => {
    const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
    const sumAxis = (axis: 0 | 1): number =>
      controls.reduce((sum, point, index) => sum + point[axis] * weights[index], 0);
    return [sumAxis(0), sumAxis(1)];
  });
}

/** Returns a smooth profile through `points`, whose x increases. Peaks and troughs stay in place. */
export function smoothProfile(points: Point[], samplesPerSegment: number): Point[] {
  const getGradient = (index: number): number => {
    const [previous, next] = [points[index - 1] ?? points[0], points[index + 1] ?? points[index]];
    const y = points[index][1];
    const isExtremum = (y - previous[1]) * (next[1] - y) < 0;
    return isExtremum ? 0 : (next[1] - previous[1]) / (next[0] - previous[0]);
  };
  const segments = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const run = (end[0] - start[0]) / 3;
    const startControl: Point = [start[0] + run, start[1] + run * getGradient(index)];
    const endControl: Point = [end[0] - run, end[1] - run * getGradient(index + 1)];
    return sampleBezier([start, startControl, endControl, end], samplesPerSegment).slice(1);
  });
  return [points[0], ...segments];
}
