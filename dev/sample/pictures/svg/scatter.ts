import type { Random } from '../../random';
import { type Circle, createArray, type Point } from './geometry';
import { formatPoint } from './pathData';

export type Range = [minimum: number, maximum: number];

/** Returns circles spread uniformly over a rectangle. */
export function scatterCircles(
  random: Random,
  count: number,
  xRange: Range,
  yRange: Range,
  radiusRange: Range,
): Circle[] {
  return createArray(count, () => [
    random.getNumber(...xRange),
    random.getNumber(...yRange),
    random.getNumber(...radiusRange),
  ]);
}

/** Returns circles that cover an ellipse evenly, on a jittered golden-angle spiral. */
export function clusterCircles(
  random: Random,
  count: number,
  [centerX, centerY]: Point,
  [radiusX, radiusY]: Point,
  circleRadius: number,
): Circle[] {
  const phaseRad = random.getNumber(0, 2 * Math.PI);
  return createArray(count, (index) => {
    const angleRad = phaseRad + index * 2.4 + random.getNumber(-0.3, 0.3);
    const distance = Math.sqrt((index + 0.5) / count);
    return [
      centerX + Math.cos(angleRad) * distance * radiusX,
      centerY + Math.sin(angleRad) * distance * radiusY,
      circleRadius * random.getNumber(0.7, 1.2),
    ];
  });
}

/** Returns a smooth function of x with values from -1 to 1. */
export function createWave(random: Random, wavelength: number): (x: number) => number {
  const [phase, overtonePhase] = createArray(2, () => random.getNumber(0, 2 * Math.PI));
  const frequency = (2 * Math.PI) / wavelength;
  return (x) =>
    0.7 * Math.sin(x * frequency + phase) + 0.3 * Math.sin(x * frequency * 2.3 + overtonePhase);
}

/**
 * Returns an ellipse with an irregular lobed edge. It resembles a cluster of circles, and
 * rasterises several times faster because it has no interior edges.
 */
export function traceScallops(
  random: Random,
  [centerX, centerY]: Point,
  [radiusX, radiusY]: Point,
  lobeCount: number,
): string {
  const stepRad = (2 * Math.PI) / lobeCount;
  const phaseRad = random.getNumber(0, stepRad);
  const notches = createArray(lobeCount, (index): Point => {
    const angleRad = phaseRad + (index + random.getNumber(-0.22, 0.22)) * stepRad;
    const distance = random.getNumber(0.86, 1.04);
    return [
      centerX + Math.cos(angleRad) * radiusX * distance,
      centerY + Math.sin(angleRad) * radiusY * distance,
    ];
  });
  const lobes = notches.map(([x, y], index) => {
    const next = notches[(index + 1) % lobeCount];
    const radius = Math.hypot(next[0] - x, next[1] - y) * 0.55;
    return `A${formatPoint([radius, radius])} 0 0 1 ${formatPoint(next)}`;
  });
  return `M${formatPoint(notches[0])}${lobes.join('')}Z`;
}
