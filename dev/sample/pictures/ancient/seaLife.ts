/** Small marine organisms, about 200 units across. Those that are attached stand on the origin. */
import type { Random } from '../../random';
import { darkenColor, lightenColor } from '../svg/color';
import {
  dashPath,
  fillCircles,
  fillPath,
  type Markup,
  outlinePath,
  placeMarkup,
  strokePath,
} from '../svg/elements';
import { drawFronds } from '../svg/fronds';
import { createArray, offsetPoint, type Point, sampleRange } from '../svg/geometry';
import { formatPoint, traceCircles, traceLeaf, traceLine } from '../svg/pathData';
import { clusterCircles } from '../svg/scatter';

const REEF_COLORS = ['#f08c78', '#f2b24c', '#d874a0', '#a88cd8', '#f6d890'];

export function drawCrinoid(random: Random): Markup {
  const color = random.pickItem(REEF_COLORS);
  const crown: Point = [random.getNumber(10, 50), random.getNumber(-260, -170)];
  const stalk = `M0 0Q-24 -110 ${formatPoint(crown)}`;
  return [
    strokePath(stalk, darkenColor(color, 0.25), 8),
    dashPath(stalk, lightenColor(color, 0.3), 5, [1, 10]),
    placeMarkup({ at: crown, rotationDeg: 22 }, [
      drawFronds([0, -8], 105, 42, [darkenColor(color, 0.1), lightenColor(color, 0.2)]),
      fillPath('M-17 -20H17Q14 4 0 8Q-14 4-17 -20Z', color),
    ]),
  ];
}

export function drawHornCoral(random: Random): Markup {
  const tentacles = sampleRange(-80, 80, 11, (angleDeg) =>
    traceLeaf([16, -84], offsetPoint([16, -84], angleDeg + 8, 58), 0.16),
  );
  return [
    fillPath(tentacles, random.pickItem(REEF_COLORS)),
    fillPath('M-16 0Q-6 -40-16 -88Q18 -96 48 -80Q34 -20-16 0Z', '#f0e0bc'),
    strokePath('M-12 -70Q16 -72 40 -62M-10 -50Q12 -52 30 -44M-10 -30Q4 -32 16 -26', '#c4a878', 3),
  ];
}

export function drawHoneycombCoral(random: Random): Markup {
  const color = random.pickItem(REEF_COLORS);
  const cells = [9, 8, 7, 4].flatMap((count, row) =>
    createArray(count, (index): [number, number, number] => [
      (index - (count - 1) / 2) * 21,
      -12 - row * 19,
      7,
    ]),
  );
  return [
    fillPath('M-104 0C-104 -120 104 -120 104 0Q0 14-104 0Z', color),
    fillCircles(cells, darkenColor(color, 0.2)),
  ];
}

export function drawBranchingCoral(random: Random): Markup {
  const traceBranch = (base: Point, angleDeg: number, depth: number): Markup => {
    const tip = offsetPoint(base, angleDeg, random.getNumber(30, 52));
    const forks =
      depth === 0
        ? []
        : [-1, 1].map((sign) =>
            traceBranch(tip, angleDeg * 0.7 + sign * random.getNumber(18, 34), depth - 1),
          );
    return [traceLine([base, tip]), forks];
  };
  return strokePath(traceBranch([0, 0], 0, 3), random.pickItem(REEF_COLORS), 12);
}

export function drawBrachiopod(random: Random): Markup {
  const color = random.pickItem(['#f6e6c8', '#e8b890', '#d8c0d0']);
  const ribs = sampleRange(-52, 52, 7, (angleDeg) =>
    traceLine([[0, 0], offsetPoint([0, 0], angleDeg, 62)]),
  );
  return [
    outlinePath('M0 4L-54 -20C-70 -90 70 -90 54 -20Z', color, darkenColor(color, 0.35), 4),
    strokePath(ribs, darkenColor(color, 0.22), 3),
  ];
}

export function drawOyster(): Markup {
  return [
    outlinePath(
      'M60 -50Q40 4-20 0C-70 -6-72 -70-36 -76Q-14 -74-20 -52Q20 -40 60 -50Z',
      '#b8b8b4',
      '#5c6064',
      4,
    ),
    strokePath(
      'M40 -44Q30 -20 14 -6M16 -42Q6 -20-10 -4M-8 -44Q-20 -26-36 -10M-26 -50L-54 -36',
      '#84888c',
      3,
    ),
  ];
}

export function drawSeaweed(random: Random): Markup {
  const blades = sampleRange(-30, 30, 4, (x) => {
    const height = random.getNumber(100, 220);
    return `M${x / 2} 0C${x - 40} ${-height * 0.4} ${x + 30} ${-height * 0.6} ${x * 1.6} ${-height}C${x + 56} ${-height * 0.6} ${x - 16} ${-height * 0.4} ${x / 2 + 9} 0Z`;
  });
  return fillPath(blades, random.pickItem(['#2f8c64', '#58a458', '#b4586c']));
}

export function drawSponge(random: Random): Markup {
  const color = random.pickItem(REEF_COLORS);
  return [-26, 24, 0].map((rotationDeg) =>
    placeMarkup({ at: [rotationDeg * 0.6, 0], rotationDeg, scale: random.getNumber(0.7, 1.1) }, [
      fillPath(
        'M-8 0Q-30 -70-24 -140H24Q30 -70 8 0Z',
        darkenColor(color, rotationDeg === 0 ? 0 : 0.14),
      ),
      outlinePath(
        traceCircles([[0, -140, 22]], 0.35),
        darkenColor(color, 0.45),
        lightenColor(color, 0.3),
        4,
      ),
      fillCircles(clusterCircles(random, 8, [0, -80], [14, 42], 3), darkenColor(color, 0.28)),
    ]),
  );
}

export function drawJellyfish(): Markup {
  return [
    strokePath(
      [-36, -12, 12, 36].map((x) => `M${x} 0q-16 36 0 66t-4 66`),
      '#ffffff70',
      4,
    ),
    fillPath(
      'M-60 0C-60 -84 60 -84 60 0q-15 14-30 2q-15 14-30 0q-15 14-30 0q-15 12-30 -2Z',
      '#ffe8f0a0',
    ),
    fillCircles([[0, -26, 24]], '#f8b8d0a0', 0.6),
  ];
}

/** Draws Rhabdinopora, a conical net that hangs from a thread. */
export function drawGraptolite(): Markup {
  const stipes = sampleRange(
    -1,
    1,
    9,
    (side) => `M0 -60Q${side * 26} 30 ${side * 66} ${124 - side ** 2 * 20}`,
  );
  const crossbars = [
    [10, 26],
    [38, 37],
    [66, 50],
    [90, 60],
  ].map(([y, halfWidth]) => `M${-halfWidth} ${y}Q0 ${y + halfWidth * 0.5} ${halfWidth} ${y}`);
  return placeMarkup({ at: [0, 0], rotationDeg: 14 }, [
    strokePath([crossbars, 'M0 -60q-8 -26 2 -52'], '#f8e8b8a0', 1.5),
    strokePath(stipes, '#f8c878', 3),
    dashPath(stipes, '#fbe0a0', 6, [0.1, 11]),
    fillCircles([[2, -118, 9]], '#fff6dcc0'),
  ]);
}

export function drawBelemnite(): Markup {
  return [
    strokePath('M50 -6q30 -14 60 -10M50 0h68M50 6q30 14 58 12', '#f0c0b0', 5),
    fillPath('M-110 0L-72 -26L-50 -10Q10 -22 56 -10V10Q10 22-50 10L-72 26Z', '#e8a090'),
    fillCircles([[42, -1, 5]], '#22202a'),
  ];
}
