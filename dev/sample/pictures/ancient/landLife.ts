/** Extinct plants, standing on the origin. */
import type { Random } from '../../random';
import { darkenColor, lightenColor } from '../svg/color';
import { fillCircles, fillPath, type Markup, strokePath } from '../svg/elements';
import { drawFronds } from '../svg/fronds';
import { type Circle, createArray, offsetPoint, type Point, sampleRange } from '../svg/geometry';
import { traceLeaf, traceLine } from '../svg/pathData';

const LEAF_COLORS = ['#3f8848', '#5c9c44', '#2f7450'];

/** Draws a clump of leafless forked stems with a spore case on each tip, about 130 units tall. */
export function drawCooksonia(random: Random): Markup {
  const tips: Circle[] = [];
  const traceStem = (base: Point, angleDeg: number, depth: number): Markup => {
    const tip = offsetPoint(base, angleDeg, random.getNumber(28, 50));
    if (depth === 0) tips.push([...tip, 7]);
    const forks =
      depth === 0
        ? []
        : [-20, 20].map((turnDeg) => traceStem(tip, angleDeg * 0.6 + turnDeg, depth - 1));
    return [traceLine([base, tip]), forks];
  };
  const stems = [-34, 0, 34].map((x) => traceStem([x, 0], x / 3, 2));
  return [
    fillCircles([[0, 0, 62]], '#587838', 0.16),
    strokePath(stems, random.pickItem(LEAF_COLORS), 4.5),
    fillCircles(tips, '#f2b23c', 0.65),
  ];
}

/** Draws a jointed stem with whorls of leaves, about 300 units tall. */
export function drawHorsetail(random: Random): Markup {
  const color = random.pickItem(LEAF_COLORS);
  const levels = createArray(8, (index) => -50 - index * 32);
  const whorls = levels.map((y, index) =>
    [-100, -72, -44, 44, 72, 100].map((angleDeg) =>
      traceLeaf([0, y], offsetPoint([0, y], angleDeg, 68 - index * 6), 0.09),
    ),
  );
  return [
    fillPath(whorls, color),
    fillPath('M-7 0L-2 -305H2L7 0Z', lightenColor(color, 0.25)),
    strokePath(
      levels.map((y) => `M-4 ${y}h8`),
      darkenColor(color, 0.35),
      3,
    ),
  ];
}

export function drawFern(random: Random): Markup {
  const color = random.pickItem(LEAF_COLORS);
  return drawFronds([0, 0], 130, 62, [darkenColor(color, 0.15), lightenColor(color, 0.15)]);
}

export function drawTreeFern(random: Random): Markup {
  const color = random.pickItem(LEAF_COLORS);
  return [
    fillPath('M-20 0Q-6 -100-7 -220H7Q8 -100 20 0Z', '#6a4c34'),
    drawFronds([0, -215], 150, 105, [darkenColor(color, 0.18), color]),
    drawFronds([0, -215], 125, 70, [color, lightenColor(color, 0.2)]),
  ];
}

/** Draws the giant clubmoss Lepidodendron, about 480 units tall. */
export function drawScaleTree(barkColor: string, leafColor: string): Markup {
  const tips = sampleRange(-66, 66, 6, (angleDeg) => offsetPoint([0, -350], angleDeg, 120));
  const branches = tips.map(([x, y]) => `M0 -340Q${x * 0.3} ${y + 10} ${x} ${y}`);
  const tufts = tips.map((tip) =>
    sampleRange(-150, 150, 11, (angleDeg) => traceLeaf(tip, offsetPoint(tip, angleDeg, 44), 0.16)),
  );
  const scars = createArray(22, (index) =>
    traceLeaf([index % 2 ? 5 : -5, -24 - index * 14], [index % 2 ? 5 : -5, -42 - index * 14], 0.36),
  );
  return [
    strokePath(branches, barkColor, 8),
    fillPath('M-52 4Q-18 -6-17 -50L-10 -346H10L17 -50Q18 -6 52 4Z', barkColor),
    fillPath(scars, darkenColor(barkColor, 0.2)),
    fillPath(tufts, leafColor),
  ];
}

/** Draws an early conifer with level tiers of branches, about 320 units tall. */
export function drawEarlyConifer(random: Random): Markup {
  const color = darkenColor(random.pickItem(LEAF_COLORS), 0.15);
  const tiers = createArray(8, (index) => {
    const [y, reach] = [-84 - index * 29, (96 - index * 10) * random.getNumber(0.85, 1.1)];
    return [-1, 1].map((sign) => [
      traceLeaf([0, y], [sign * reach, y - 12], 0.18),
      traceLeaf([0, y], [sign * reach * 0.7, y + 13], 0.16),
    ]);
  });
  return [fillPath('M-9 0L0 -322L9 0Z', '#6a4c34'), fillPath(tiers, color)];
}

export function drawSedge(random: Random): Markup {
  const blades = sampleRange(-50, 50, 7, (angleDeg) =>
    traceLeaf([angleDeg / 5, 0], offsetPoint([0, 0], angleDeg, random.getNumber(36, 64)), 0.08),
  );
  return fillPath(blades, random.pickItem(['#8c8c48', '#b08444', '#6c8448']));
}
