import { mixColors } from '@/utils/color/mixColors';

/** Structures across the route, in centimetres, centred on it. */
import { interpolate } from '@/utils/geodesy/interpolate';

import { fillPath, type Markup, mirrorMarkup, strokePath } from '../svg/elements';
import { createArray, type Point, sampleRange } from '../svg/geometry';
import { traceCurve, traceLine, tracePolygon } from '../svg/pathData';
import { createWave } from '../svg/scatter';
import { type CrossingKind, MIN_TURN_DEG } from '../types';
import {
  createScaledSprite,
  createSprite,
  CROSSING_Y,
  getUnitsPerMetre,
  type Sprite,
  type ViewContext,
} from './context';
import { getLineX, type RouteLayout } from './route';
import { DARK_TIMBER_COLOR, drawPost, drawWaymark, TIMBER_COLOR } from './signs';
import { drawShrub } from './trees';
import { fillWater, getCrossedBanksY, isInWater, RIVER_BANKS_Y } from './water';

const LIGHT_TIMBER_COLOR = '#c49c68';
const STEEL_COLOR = '#2c5446';

function drawGate(): Markup {
  const bars = 'M-124 -118H124M-124 -88H124M-124 -62H124M-124 -40H124M-124 -20H124';
  return [
    strokePath('M-122 -20L0 -118L122 -20', DARK_TIMBER_COLOR, 7),
    strokePath(`${bars}M-124 -130V-14M124 -130V-14`, TIMBER_COLOR, 9),
    strokePath('M-124 -121H124', LIGHT_TIMBER_COLOR, 3),
    mirrorMarkup(drawPost(142, 148, 24)),
    drawWaymark([142, -122], 11),
  ];
}

function drawKissingGate(): Markup {
  const hoops = createArray(
    4,
    (index) =>
      `M40 ${-38 - index * 28}C160 ${-46 - index * 28} 160 ${-10 - index * 28} 52 ${-10 - index * 30}`,
  );
  const bars = createArray(6, (index) => `M${-72 + index * 27} -122V-18`);
  return [
    strokePath(
      [hoops, 'M40 -14V-126M100 -16V-124M132 -4V-116M100 6V-104M52 10V-108'],
      '#4c5a5c',
      5,
    ),
    strokePath([bars, 'M-86 -122H66V-18H-86'], '#34403f', 5),
    drawPost(-94, 146, 22),
    strokePath('M-100 -100H-150M-100 -56H-150', TIMBER_COLOR, 9),
    drawWaymark([-94, -122], 10),
  ];
}

function drawStile(): Markup {
  return [
    strokePath('M-150 -104H150M-150 -70H150M-150 -36H150', TIMBER_COLOR, 11),
    drawPost(-62, 128, 18),
    drawPost(62, 176, 18),
    strokePath('M18 12V-54M-26 26V-20', DARK_TIMBER_COLOR, 13),
    fillPath('M-22 -72H14L44 -54V-46H0Z', LIGHT_TIMBER_COLOR),
    fillPath('M-12 -38H24L-4 -18V-10H-54V-18Z', LIGHT_TIMBER_COLOR),
    drawWaymark([62, -152], 9),
  ];
}

function drawFootbridge(): Markup {
  const planks = sampleRange(0.1, 0.9, 8, (fraction) => {
    const halfWidth = 108 - fraction * 42;
    return `M${-halfWidth} ${44 - fraction * 96}H${halfWidth}`;
  });
  return [
    fillPath('M-110 44H110V54H-110Z', DARK_TIMBER_COLOR),
    fillPath('M-110 44L-66 -52H66L110 44Z', LIGHT_TIMBER_COLOR),
    strokePath(planks, TIMBER_COLOR, 2.5),
    mirrorMarkup([
      strokePath('M66 -50V-128M84 -10V-108M108 48V-78', DARK_TIMBER_COLOR, 11),
      strokePath('M66 -126L110 -76M66 -90L108 -20', TIMBER_COLOR, 9),
    ]),
    drawWaymark([108, -52], 9),
  ];
}

/** Draws a steel truss bridge that spans `RIVER_BANKS_Y` at x = 0, in view coordinates. */
function drawRiverBridge(): Markup {
  const [farY, nearY] = [RIVER_BANKS_Y[0] - 22, RIVER_BANKS_Y[1] + 34];
  const projectEdge = (y: number, heightM: number): Point => [
    1.15 * getUnitsPerMetre(y),
    y - heightM * getUnitsPerMetre(y),
  ];
  const postsY = sampleRange(0, 1, 7, (fraction) => interpolate(farY, nearY, fraction ** 1.6));
  const planks = sampleRange(farY, nearY, 18, (y) => traceLine([[0, y], projectEdge(y, 0)]));
  const traceRail = (heightM: number): string =>
    traceLine([projectEdge(farY, heightM), projectEdge(nearY, heightM)]);
  const posts = postsY.map((y) => traceLine([projectEdge(y, 0), projectEdge(y, 1.3)]));
  const braces = traceLine(postsY.map((y, index) => projectEdge(y, index % 2 === 0 ? 0 : 1.3)));
  const deck = tracePolygon([[-1, farY], projectEdge(farY, 0), projectEdge(nearY, 0), [-1, nearY]]);
  return [
    mirrorMarkup(fillPath(deck, LIGHT_TIMBER_COLOR)),
    mirrorMarkup([
      strokePath(planks, TIMBER_COLOR, 2),
      strokePath(braces, STEEL_COLOR, 6),
      strokePath([posts, traceRail(0), traceRail(1.3)], STEEL_COLOR, 11),
    ]),
    drawWaymark(projectEdge(nearY, 1), 18),
  ];
}

const DRAW_CROSSING: Record<Exclude<CrossingKind, 'riverBridge'>, () => Markup> = {
  gate: drawGate,
  kissingGate: drawKissingGate,
  stile: drawStile,
  footbridge: drawFootbridge,
};

/** Creates a hedge or a fence that runs from each side of the crossing to the edge of the view. */
function createBoundary(context: ViewContext, centerX: number): Sprite[] {
  const { scene, random, palette, halfWidth } = context;
  // A hedge would hide a turn beyond the crossing.
  const isHedge = Math.abs(scene.bendDeg) < MIN_TURN_DEG && random.getBoolean(0.55);
  const hedgeColor = mixColors(random.pickItem(palette.foliage), '#4c7c40', 0.5);
  const unit = getUnitsPerMetre(CROSSING_Y);
  const drawFence = (): Markup => [
    strokePath('M-62 -100H62M-62 -56H62', TIMBER_COLOR, 9),
    drawPost(56, 118, 13),
  ];
  return [-1, 1].flatMap((sign) =>
    createArray(8, (index): Point => [centerX + sign * unit * (2.15 + index * 1.2), CROSSING_Y - 1])
      .filter((base) => Math.abs(base[0]) < halfWidth + unit && !isInWater(context, base))
      .map((base) =>
        isHedge
          ? createSprite(base, random.getNumber(0.95, 1.2), drawShrub(context, hedgeColor))
          : createScaledSprite(base, drawFence(), sign < 0),
      ),
  );
}

export function drawCrossedWater(context: ViewContext): Markup {
  const banksY = getCrossedBanksY(context);
  if (!banksY) return '';
  const { random, halfWidth } = context;
  const [farY, nearY] = banksY;
  const getWave = createWave(random, 520);
  const createLine = (y: number): Point[] =>
    sampleRange(-halfWidth, halfWidth, 50, (x) => [
      x,
      y + getWave(x) * Math.min(22, Math.abs(x) / 14),
    ]);
  const traceBand = (fromY: number, toY: number): string =>
    tracePolygon([...createLine(fromY), ...createLine(toY).reverse()]);
  const ripples = createArray(Math.round((nearY - farY) / 7), () => {
    const startIndex = random.getInteger(0, 46);
    const line = createLine(random.getNumber(farY + 14, nearY - 12));
    return traceCurve(line.slice(startIndex, startIndex + 4));
  });
  return [
    fillPath(traceBand(farY - 12, nearY + 4), '#5c5238'),
    fillWater(context, traceBand(farY, nearY)),
    strokePath(ripples, '#ffffff80', 3),
  ];
}

export function createCrossingSprites(
  context: ViewContext,
  layout: RouteLayout,
  kind: CrossingKind,
): Sprite[] {
  if (kind === 'riverBridge') return [{ baseY: RIVER_BANKS_Y[1], markup: drawRiverBridge() }];
  const x = getLineX(layout.line, CROSSING_Y);
  const crossing = createScaledSprite([x, CROSSING_Y], DRAW_CROSSING[kind]());
  return kind === 'footbridge' ? [crossing] : [...createBoundary(context, x), crossing];
}
