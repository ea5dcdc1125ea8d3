import { interpolate } from '@/utils/geodesy/interpolate';

import { drawCumulus } from '../svg/clouds';
import { addAlpha } from '../svg/color';
import {
  fillCircles,
  fillGlow,
  fillGradient,
  fillPath,
  type Markup,
  placeMarkup,
  strokePath,
} from '../svg/elements';
import { createArray } from '../svg/geometry';
import { formatPoint, traceLeaf } from '../svg/pathData';
import { scatterCircles } from '../svg/scatter';
import type { Light } from '../types';
import { BACKDROP_BOTTOM_Y, type ViewContext } from './context';

const SUN_Y: Record<Light, number> = { morning: 290, midday: 130, overcast: 220, evening: 400 };

function drawSun({ scene, random, palette, sunSign }: ViewContext): Markup {
  const [x, y] = [sunSign * random.getNumber(160, 440), SUN_Y[scene.light]];
  const disc = scene.light === 'overcast' ? '' : fillCircles([[x, y, 36]], palette.sun);
  return [fillGlow([x, y, 240], palette.sun), disc];
}

function drawCirrus({ random, palette, halfWidth }: ViewContext): Markup {
  const count = random.getInteger(2, 6);
  const streaks = scatterCircles(random, count, [-halfWidth, halfWidth], [60, 460], [140, 320]).map(
    ([x, y, length]) => [
      traceLeaf([x - length, y], [x + length, y - 14], 0.03),
      traceLeaf([x - length * 0.3, y + 14], [x + length * 1.2, y + 4], 0.02),
    ],
  );
  return fillPath(streaks, addAlpha(palette.cloud, 0.35));
}

function drawClouds({ scene, random, palette, halfWidth }: ViewContext): Markup {
  const count = scene.light === 'overcast' ? 8 : random.getInteger(2, 5);
  // Lowest first, since the clouds near the horizon are the most distant.
  return createArray(count, (index) => {
    const nearness = (index + random.getFraction()) / count;
    const x = (index % 2 === 0 ? 1 : -1) * random.getNumber(-0.15, 1) * halfWidth;
    return placeMarkup(
      { at: [x, interpolate(490, 140, nearness)], scale: interpolate(0.4, 1.25, nearness) },
      drawCumulus(random, palette.cloud, palette.cloudShade),
    );
  });
}

function drawBirds({ random }: ViewContext): Markup {
  const flockX = random.getNumber(-400, 300);
  const count = random.pickItem([0, 0, 1, 3, 5]);
  const birds = scatterCircles(random, count, [flockX, flockX + 170], [220, 320], [8, 14]).map(
    ([x, y, span]) =>
      `M${formatPoint([x, y])}q${span * 0.6} -6 ${span} 3q${span * 0.4} -9 ${span} -5`,
  );
  return strokePath(birds, '#33404cb0', 2.5);
}

export function drawSky(context: ViewContext): Markup {
  const { palette, halfWidth } = context;
  const area = `M${-halfWidth} 0H${halfWidth}V${BACKDROP_BOTTOM_Y}H${-halfWidth}Z`;
  return [
    fillGradient(area, [...palette.sky, palette.haze]),
    drawSun(context),
    drawCirrus(context),
    drawClouds(context),
    drawBirds(context),
  ];
}
