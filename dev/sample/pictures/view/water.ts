import { mixColors } from '@/utils/color/mixColors';
import { interpolate } from '@/utils/geodesy/interpolate';

import { darkenColor, lightenColor } from '../svg/color';
import {
  fillCircles,
  fillGradient,
  fillPath,
  type Markup,
  outlinePath,
  strokePath,
} from '../svg/elements';
import { createArray, type Point, sampleRange } from '../svg/geometry';
import { formatPoint, tracePolygon } from '../svg/pathData';
import type { Range } from '../svg/scatter';
import { drawSwan } from './animals';
import {
  createScaledSprite,
  createSprite,
  CREST_Y,
  CROSSING_Y,
  getSideSign,
  getUnitsPerMetre,
  type Sprite,
  VIEW_HEIGHT,
  type ViewContext,
} from './context';
import { drawCanalBridge, drawNarrowboat } from './landmarks/transport';

export const RIVER_BANKS_Y: Range = [775, 1050];
const STREAM_BANKS_Y: Range = [CROSSING_Y - 30, CROSSING_Y + 34];
const BANK_MARGIN = 32;

type WaterKind = 'river' | 'canal';

const WATER_ROWS: Range = [CREST_Y - 25, VIEW_HEIGHT];

/** Each returns the distances from the centre of the view to the near bank and the far bank. */
const GET_BANKS: Record<WaterKind, (y: number) => Range> = {
  river: (y) => {
    const depth = y - CREST_Y;
    const meander = 45 * Math.cos(depth / 42) * Math.exp(-depth / 400);
    return [170 + depth * 0.66 + meander, 215 + Math.max(0, depth + 10) ** 1.25 * 1.7 + meander];
  },
  canal: (y) => [205 + (y - CREST_Y) * 0.5, 340 + (y - CREST_Y) * 2],
};

function listWaters({ scene }: ViewContext): { kind: WaterKind; sign: number }[] {
  return scene.features.flatMap((feature) =>
    feature.kind === 'river' || feature.kind === 'canal'
      ? { kind: feature.kind, sign: getSideSign(feature.side) }
      : [],
  );
}

export function isInWater(context: ViewContext, [x, y]: Point): boolean {
  return listWaters(context).some(({ kind, sign }) => {
    const [near, far] = GET_BANKS[kind](y);
    return x * sign > near - 25 && x * sign < far + 25;
  });
}

/** The rows of the far bank and the near bank of the water that the route crosses, if any. */
export function getCrossedBanksY({ scene }: ViewContext): Range | undefined {
  const kinds = scene.features.map(({ kind }) => kind);
  if (kinds.includes('riverBridge')) return RIVER_BANKS_Y;
  return kinds.includes('footbridge') ? STREAM_BANKS_Y : undefined;
}

export function isInCrossedWater(context: ViewContext, [, y]: Point): boolean {
  const banksY = getCrossedBanksY(context);
  return banksY !== undefined && y > banksY[0] - BANK_MARGIN && y < banksY[1] + BANK_MARGIN;
}

export function fillWater({ palette }: ViewContext, pathData: string): Markup {
  const reflection = mixColors(palette.water, palette.sky[2], 0.65);
  return fillGradient(pathData, [reflection, palette.water, darkenColor(palette.water, 0.25)]);
}

export function drawWaters(context: ViewContext): Markup {
  const { random, palette, getCrestY } = context;
  return listWaters(context).map(({ kind, sign }) => {
    const getBanks = GET_BANKS[kind];
    const createBank = (index: 0 | 1): Point[] =>
      sampleRange(...WATER_ROWS, 60, (y) => {
        const x = sign * getBanks(y)[index];
        return [x, Math.max(y, getCrestY(x))];
      });
    const outline = tracePolygon([...createBank(0), ...createBank(1).reverse()]);
    const ripples = createArray(46, () => {
      const y = random.getNumber(740, VIEW_HEIGHT - 20);
      const [near, far] = getBanks(y);
      const x = interpolate(near + 20, Math.min(far, 900) - 60, random.getFraction());
      return `M${formatPoint([sign * x, y])}h${sign * getUnitsPerMetre(y) * random.getNumber(0.15, 0.6)}`;
    });
    const bankColor = kind === 'canal' ? '#c2b8a0' : darkenColor(palette.ground, 0.25);
    return [
      strokePath(outline, bankColor, 9),
      fillWater(context, outline),
      strokePath(ripples, '#ffffff70', 3),
    ];
  });
}

function drawReeds({ palette }: ViewContext): Markup {
  return [
    fillPath(
      'M-16 0Q-20 -40-42 -62Q-14 -44-8 -6Q-12 -60-20 -88Q0 -56 2 -6Q12 -52 34 -76Q16 -40 14 -4Q24 -30 46 -40Q26 -24 22 0Z',
      darkenColor(palette.grass, 0.25),
    ),
    outlinePath('M-2 0L-5 -100M8 0L17 -90', 'none', lightenColor(palette.grass, 0.2), 2),
    fillCircles(
      [
        [-5, -94, 3.5],
        [16, -84, 3.5],
      ],
      '#6a452c',
      3.4,
    ),
  ];
}

export function createWaterSprites(context: ViewContext): Sprite[] {
  const { random } = context;
  return listWaters(context).flatMap(({ kind, sign }) => {
    const getBanks = GET_BANKS[kind];
    if (kind === 'canal') {
      return [
        createSprite([sign * 310, 728], 0.72, drawCanalBridge()),
        createSprite([sign * 478, 850], 0.85, drawNarrowboat(), sign < 0),
      ];
    }
    const reeds = createArray(7, () => {
      const y = random.getNumber(770, 970);
      return createScaledSprite(
        [sign * (getBanks(y)[0] + 4), y],
        drawReeds(context),
        random.getBoolean(0.5),
      );
    });
    const swans = createArray(random.getInteger(0, 2), (index) =>
      createScaledSprite(
        [sign * random.getNumber(380, 520), 810 + index * 60],
        drawSwan(),
        sign > 0,
      ),
    );
    return [...reeds, ...swans];
  });
}
