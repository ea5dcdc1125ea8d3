import { darkenColor, lightenColor } from '../svg/color';
import { fillCircles, type Markup, outlinePath, strokePath } from '../svg/elements';
import { offsetPoint, sampleBezier } from '../svg/geometry';
import { traceCircles, traceLeaf, traceLine } from '../svg/pathData';

/** Draws the Ediacaran frond Charnia, about 900 units tall, with its holdfast at the origin. */
export function drawCharnia(color: string): Markup {
  const edge = darkenColor(color, 0.45);
  const nodes = sampleBezier(
    [
      [0, -110],
      [-30, -400],
      [0, -640],
      [70, -830],
    ],
    28,
  );
  // The branches alternate on each side of a zigzag midline.
  const branches = nodes.map((node, index) => {
    const fraction = index / nodes.length;
    const angleDeg = (index % 2 ? 1 : -1) * (50 - fraction * 26) + fraction * 24 - 4;
    const length = 80 + 125 * Math.sin(Math.PI * fraction ** 0.75);
    const ribs = [0.3, 0.45, 0.6, 0.75].map((distance) => {
      const center = offsetPoint(node, angleDeg, length * distance);
      return traceLine(
        [-1, 1].map((sign) => offsetPoint(center, angleDeg + 70, sign * length * 0.08)),
      );
    });
    const branchColor = lightenColor(color, fraction * 0.4 + (index % 2) * 0.12);
    return [
      outlinePath(traceLeaf(node, offsetPoint(node, angleDeg, length), 0.34), branchColor, edge, 5),
      strokePath(ribs, darkenColor(color, 0.12), 4),
    ];
  });
  return [
    outlinePath(traceCircles([[0, -10, 84]], 0.36), color, edge, 5),
    fillCircles([[0, -16, 46]], lightenColor(color, 0.3), 0.32),
    outlinePath('M-20 -16Q-8 -70-18 -150H14Q10 -70 20 -16Z', color, edge, 5),
    branches.reverse(),
  ];
}
