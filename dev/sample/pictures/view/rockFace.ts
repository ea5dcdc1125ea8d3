import { mixColors } from '@/utils/color/mixColors';

import type { Random } from '../../random';
import { darkenColor, lightenColor } from '../svg/color';
import { clipMarkup, fillPath, type Markup, placeMarkup, strokePath } from '../svg/elements';
import { createArray, type Point, sampleRange } from '../svg/geometry';
import { formatPoint, traceLine, tracePolygon } from '../svg/pathData';
import { scatterCircles } from '../svg/scatter';
import type { RockStructure } from '../types';
import type { ViewContext } from './context';
import { drawShrub } from './trees';

const WIDTH = 900;
const HEIGHT = 440;

function drawBeds(random: Random, color: string, isCrossBedded: boolean): Markup {
  const dip = isCrossBedded ? random.getNumber(-40, 40) : random.getNumber(-260, -60);
  const beds: Markup[] = [];
  for (let y = -HEIGHT - 80; y < 270;) {
    const thickness = isCrossBedded ? random.getNumber(48, 80) : random.getNumber(16, 46);
    const top = sampleRange(0, 1, 14, (fraction): Point => [
      fraction * WIDTH,
      y + fraction * dip + random.getNumber(-2.5, 2.5),
    ]);
    const sweep = random.pickItem([-1, 1, 1]) * 120;
    const cracks = isCrossBedded
      ? createArray(
          30,
          (index) =>
            `M${index * 30} ${y + (index * dip) / 30}q${sweep * 0.3} ${thickness * 0.8} ${sweep} ${thickness}`,
        )
      : createArray(5, () => `M${formatPoint(random.pickItem(top))}l4 ${thickness}`);
    const tone = random.pickItem([lightenColor, darkenColor])(color, random.getNumber(0.06, 0.22));
    beds.push(
      fillPath(`${traceLine(top)}v${thickness + 8}L0 ${y + thickness + 8}Z`, tone),
      strokePath(traceLine(top), darkenColor(color, 0.35), 3),
      strokePath(cracks, darkenColor(color, 0.26), 2),
    );
    y += thickness;
  }
  return beds;
}

function drawFacets(random: Random, color: string): Markup {
  const traceFacets = (): string[] =>
    scatterCircles(random, 20, [0, WIDTH], [-HEIGHT, -40], [36, 90]).map(
      ([x, y, size]) =>
        `M${formatPoint([x, y])}l${size * 0.7} ${-size * 0.3}l${size * 0.3} ${size}l${-size * 0.5} ${size * 0.7}l${-size * 0.7} ${-size * 0.3}Z`,
    );
  const veins = scatterCircles(random, 3, [60, 500], [-HEIGHT, -260], [30, 90]).map(
    ([x, y, run]) => `M${formatPoint([x, y])}l${run} 130l-14 60l${run} 190`,
  );
  return [
    fillPath(traceFacets(), darkenColor(color, 0.2)),
    fillPath(traceFacets(), lightenColor(color, 0.16)),
    fillPath(traceFacets().slice(8), darkenColor(color, 0.08)),
    strokePath(veins, mixColors(color, '#f4cdb8', 0.65), 6),
  ];
}

function drawRubble(random: Random, color: string): Markup {
  return scatterCircles(random, 14, [0, 620], [2, 26], [0.3, 1]).map(([x, y, scale]) =>
    placeMarkup({ at: [x, y], scale }, [
      fillPath('M-34 0L-26 -28L4 -38L30 -22L36 0Z', darkenColor(color, 0.22)),
      fillPath('M-26 -28L4 -38L30 -22L-2 -14Z', lightenColor(color, 0.22)),
    ]),
  );
}

/** Draws a cliff that rises from the origin towards the right, with scrub on top. */
export function drawRockFace(
  context: ViewContext,
  color: string,
  structure: RockStructure,
): Markup {
  const { random, palette } = context;
  const steps: Point[] = [
    [22, 0.2],
    [58, 0.27],
    [76, 0.55],
    [124, 0.62],
    [146, 0.84],
    [250, 0.93],
    [370, 1],
    [520, 0.95],
    [680, 0.85],
    [790, 0.5],
  ];
  const edge = steps.map(([x, height]): Point => [
    x + random.getNumber(-8, 8),
    -HEIGHT * height + random.getNumber(-14, 14),
  ]);
  const outline = tracePolygon([[0, 0], ...edge, [WIDTH, 0]]);
  const buttresses = [2, 4, 6].map(
    (index) => `M${formatPoint(edge[index])}l34 70l-10 90L${edge[index][0] + 60} 0h-58l14 -110Z`,
  );
  const drawScrub = (at: Point): string =>
    placeMarkup(
      { at, scale: random.getNumber(0.5, 0.9) },
      drawShrub(context, random.pickItem(palette.foliage)),
    );
  return [
    edge.slice(5, 9).map(([x, y]) => drawScrub([x, y + 14])),
    clipMarkup(outline, [
      fillPath(outline, color),
      structure === 'massive'
        ? drawFacets(random, color)
        : drawBeds(random, color, structure === 'crossBedded'),
      fillPath(buttresses, '#14202e2c'),
    ]),
    strokePath(traceLine(edge.slice(4, 9)), darkenColor(palette.grass, 0.12), 16),
    drawScrub([random.getNumber(330, 460), 10]),
    drawRubble(random, color),
  ];
}
