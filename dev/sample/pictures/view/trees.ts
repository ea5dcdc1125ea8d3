import { mixColors } from '@/utils/color/mixColors';

/** Trees and shrubs, with the base at the origin. A tree is about 400 units tall. */
import { darkenColor, lightenColor } from '../svg/color';
import { fillCircles, fillPath, type Markup, strokePath } from '../svg/elements';
import { createArray, type Point, sampleRange } from '../svg/geometry';
import { clusterCircles, traceScallops } from '../svg/scatter';
import type { ViewContext } from './context';
import { SHADOW_COLOR } from './palette';

export const BARK_COLOR = '#54402f';
const PINE_COLOR = '#2f6448';

/** Draws an elliptical mass of leaves in three tones, lit from the side of the sun. */
export function drawFoliage(
  { random, sunSign }: ViewContext,
  [x, y]: Point,
  [radiusX, radiusY]: Point,
  color: string,
): Markup {
  const lobeCount = Math.round(8 + Math.max(radiusX, radiusY) / 11);
  const drawTone = (extent: number, tone: string): string => {
    const shift = 1.1 - extent;
    const center: Point = [x + sunSign * radiusX * shift * 0.6, y - radiusY * shift * 0.8];
    const radii: Point = [radiusX * extent, radiusY * extent];
    return fillPath(
      traceScallops(random, center, radii, Math.round(lobeCount * (0.3 + extent * 0.65))),
      tone,
    );
  };
  return [
    drawTone(1.1, darkenColor(color, 0.26)),
    drawTone(0.84, color),
    drawTone(0.42, lightenColor(color, 0.17)),
  ];
}

export function drawGroundShadow({ sunSign }: ViewContext, radius: number): Markup {
  return fillCircles([[-sunSign * radius * 0.35, 0, radius]], SHADOW_COLOR, 0.12);
}

function drawTrunk(): Markup {
  return fillPath(
    'M-26 2Q-12 -14-13 -90Q-24 -130-78 -170L-70 -178Q-24 -150-6 -126L-4 -220H8L9 -130Q30 -160 72 -184L78 -174Q28 -138 14 -88Q12 -14 28 2Z',
    BARK_COLOR,
  );
}

export function drawOak(context: ViewContext): Markup {
  const { random, palette } = context;
  const color = random.pickItem(palette.foliage);
  const spread = random.getNumber(70, 115);
  const boughs = sampleRange(-1, 1, random.getInteger(2, 4), (side) => {
    const center: Point = [side * spread, random.getNumber(-260, -200) + Math.abs(side) * 30];
    return drawFoliage(
      context,
      center,
      [random.getNumber(58, 88), random.getNumber(42, 58)],
      color,
    );
  });
  return [
    drawGroundShadow(context, 170),
    drawTrunk(),
    drawFoliage(
      context,
      [random.getNumber(-25, 25), -275],
      [spread + 15, random.getNumber(66, 95)],
      color,
    ),
    boughs,
  ];
}

export function drawPoplar(context: ViewContext): Markup {
  return [
    drawGroundShadow(context, 70),
    fillPath('M-9 0L-5 -120H5L9 0Z', BARK_COLOR),
    drawFoliage(context, [0, -235], [42, 175], context.random.pickItem(context.palette.foliage)),
  ];
}

export function drawBirch(context: ViewContext): Markup {
  const color = mixColors(context.palette.foliage[1], '#c4d060', 0.3);
  return [
    drawGroundShadow(context, 90),
    drawFoliage(context, [4, -300], [58, 92], color),
    fillPath('M-9 0Q2 -120-3 -290Q12 -130 9 0Z', '#f0ece0'),
    strokePath('M3 -140L-44 -205M4 -175L44 -235', '#f0ece0', 4),
    strokePath('M-6 -22h7M2 -52h6M-3 -84h6M2 -118h5M-1 -160h4', '#4a443c', 3.5),
    drawFoliage(context, [-52, -210], [34, 44], color),
    drawFoliage(context, [54, -228], [32, 48], color),
  ];
}

export function drawConifer(context: ViewContext): Markup {
  const tiers = createArray(6, (index) => {
    const [halfWidth, baseY] = [105 - index * 15, -50 - index * 52];
    const traceHalf = (sign: number): string =>
      `M0 ${baseY - 110}Q${sign * halfWidth * 0.4} ${baseY - 35} ${sign * halfWidth} ${baseY}Q${sign * halfWidth * 0.4} ${baseY + 14} ${-sign} ${baseY + 8}Z`;
    return [
      fillPath(traceHalf(-context.sunSign), darkenColor(PINE_COLOR, 0.3 - index * 0.03)),
      fillPath(traceHalf(context.sunSign), lightenColor(PINE_COLOR, index * 0.025)),
    ];
  });
  return [drawGroundShadow(context, 110), fillPath('M-10 0V-70H10V0Z', BARK_COLOR), tiers];
}

export function drawFruitTree(context: ViewContext): Markup {
  const { scene, random, palette } = context;
  const isInBlossom = scene.season === 'spring';
  const leafColor = mixColors(palette.foliage[1], '#5c9440', 0.6);
  const fruit = clusterCircles(random, 15, [0, -225], [130, 78], 8);
  return [
    drawGroundShadow(context, 150),
    drawTrunk(),
    drawFoliage(context, [0, -230], [135, 88], isInBlossom ? '#f6c6d0' : leafColor),
    fillCircles(fruit, { spring: '#fffaf4', summer: '#cfdc68', autumn: '#d8402c' }[scene.season]),
  ];
}

/** Draws a shrub about 180 wide and 100 tall, optionally in flower. */
export function drawShrub(context: ViewContext, color: string, flowerColor?: string): Markup {
  const flowers = clusterCircles(context.random, 16, [0, -50], [74, 32], 5.5);
  return [
    drawGroundShadow(context, 105),
    drawFoliage(context, [0, -42], [78, 38], color),
    flowerColor ? fillCircles(flowers, flowerColor) : '',
  ];
}
