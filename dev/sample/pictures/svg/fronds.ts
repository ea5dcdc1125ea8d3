import { fillPath, type Markup } from './elements';
import { offsetPoint, type Point, sampleRange } from './geometry';
import { traceLeaf } from './pathData';

/** Returns a feather-shaped frond that leaves `base` at `angleDeg` from upright and arches over. */
function traceFrond(base: Point, angleDeg: number, length: number): string[] {
  const pairCount = 9;
  let node = base;
  return sampleRange(0, 1, pairCount, (fraction) => {
    const headingDeg = angleDeg * (0.6 + fraction);
    const previous = node;
    node = offsetPoint(previous, headingDeg, length / pairCount);
    const leafLength = length * 0.16 * (1.3 - fraction);
    return [
      traceLeaf(previous, node, 0.25),
      traceLeaf(node, offsetPoint(node, headingDeg - 58, leafLength), 0.3),
      traceLeaf(node, offsetPoint(node, headingDeg + 58, leafLength), 0.3),
    ].join('');
  });
}

/** Draws a crown of fronds that spread from `base` to `spreadDeg` on each side of upright. */
export function drawFronds(
  base: Point,
  length: number,
  spreadDeg: number,
  [backColor, frontColor]: [string, string],
): Markup {
  const traceFan = (limitDeg: number, count: number): Markup =>
    sampleRange(-limitDeg, limitDeg, count, (angleDeg) => traceFrond(base, angleDeg, length));
  return [
    fillPath(traceFan(spreadDeg, 4), backColor),
    fillPath(traceFan(spreadDeg * 0.66, 2), frontColor),
  ];
}
