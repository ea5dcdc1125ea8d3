import type { Circle, Point } from './geometry';

function formatNumber(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPoint([x, y]: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

export function traceLine(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function tracePolygon(points: Point[]): string {
  return `${traceLine(points)}Z`;
}

/** Returns a smooth curve from the first point to the last, with the others as control points. */
export function traceCurve(points: Point[]): string {
  const segments = points.slice(1, -1).map((point, index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q${formatPoint(point)} ${formatPoint([(point[0] + nextX) / 2, (point[1] + nextY) / 2])}`;
  });
  return `M${formatPoint(points[0])}${segments.join('')}L${formatPoint(points[points.length - 1])}`;
}

/** Returns the area between the smooth curve of `points` and the horizontal line at `baseY`. */
export function traceArea(points: Point[], baseY: number): string {
  return `${traceCurve(points)}V${baseY}H${formatNumber(points[0][0])}Z`;
}

/** Returns ellipses whose height is `aspectRatio` times their width. */
export function traceCircles(circles: Circle[], aspectRatio = 1): string {
  return circles
    .map(([x, y, radius]) => {
      const arc = `a${formatPoint([radius, radius * aspectRatio])} 0 1 0`;
      const diameter = formatNumber(radius) * 2;
      return `M${formatPoint([x - radius, y])}${arc} ${diameter} 0${arc} ${-diameter} 0`;
    })
    .join('');
}

/** Returns a pointed leaf from `base` to `tip`; `widthRatio` is its width over its length. */
export function traceLeaf(base: Point, tip: Point, widthRatio: number): string {
  const [middleX, middleY] = [(base[0] + tip[0]) / 2, (base[1] + tip[1]) / 2];
  const [offsetX, offsetY] = [(tip[1] - base[1]) * widthRatio, (base[0] - tip[0]) * widthRatio];
  const outward = `Q${formatPoint([middleX + offsetX, middleY + offsetY])} ${formatPoint(tip)}`;
  const inward = `Q${formatPoint([middleX - offsetX, middleY - offsetY])} ${formatPoint(base)}`;
  return `M${formatPoint(base)}${outward}${inward}Z`;
}
