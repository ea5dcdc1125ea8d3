export type Point = [x: number, y: number];
export type Circle = [x: number, y: number, radius: number];

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function createArray<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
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
  const index = points.findIndex(([pointX]) => pointX > x);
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
