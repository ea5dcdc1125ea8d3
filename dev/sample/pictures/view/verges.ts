import { mixColors } from '@/utils/color/mixColors';

/** Fences, hedges and tall plants beside the route, which vary the foreground between views. */
import { darkenColor, lightenColor } from '../svg/color';
import { fillCircles, fillPath, type Markup, strokePath } from '../svg/elements';
import { type Circle, createArray, offsetPoint, type Point, sampleRange } from '../svg/geometry';
import { traceLeaf, traceLine } from '../svg/pathData';
import { traceScallops } from '../svg/scatter';
import {
  createScaledSprite,
  getUnitsPerMetre,
  isOpenHill,
  type Sprite,
  VIEW_HEIGHT,
  type ViewContext,
} from './context';
import { isGroundFree } from './placement';
import { getLineX, type RouteLayout } from './route';
import { drawPost, TIMBER_COLOR } from './signs';
import { drawShrub } from './trees';

/** Rows at roughly equal distances along the ground, from far to near. */
const BOUNDARY_ROWS = [722, 736, 754, 778, 810, 856, 926, 1040, 1250];

function createFence(bases: Point[]): Sprite[] {
  const getRailPoint = ([x, y]: Point, heightM: number): Point => [
    x,
    y - getUnitsPerMetre(y) * heightM,
  ];
  const rails = bases.slice(1).map((base, index): Sprite => {
    const lines = [0.45, 0.88].map((heightM) =>
      traceLine([getRailPoint(bases[index], heightM), getRailPoint(base, heightM)]),
    );
    return {
      baseY: base[1] - 1,
      markup: strokePath(lines, TIMBER_COLOR, getUnitsPerMetre(base[1]) * 0.065),
    };
  });
  return [...rails, ...bases.map((base) => createScaledSprite(base, drawPost(0, 105, 12)))];
}

function createHedge(context: ViewContext, bases: Point[]): Sprite[] {
  const { scene, random, palette } = context;
  const color = mixColors(random.pickItem(palette.foliage), '#4c7c40', 0.5);
  const flowerColor = { spring: '#fffaf0', summer: '#f8c4d0', autumn: '#c8302c' }[scene.season];
  return bases.map((base) =>
    createScaledSprite(
      base,
      drawShrub(context, color, base[1] > 800 && random.getBoolean(0.5) ? flowerColor : undefined),
    ),
  );
}

/** Creates a fence or a hedge along one side of the route, if the whole of that side is free. */
function createBoundary(context: ViewContext, layout: RouteLayout): Sprite[] {
  const { random } = context;
  const isHedge = random.getBoolean(0.5);
  const offsetM = random.pickItem([-1, 1]) * (layout.halfWidthM + random.getNumber(2.2, 2.8));
  const bases = BOUNDARY_ROWS.map((y): Point => [
    getLineX(layout.line, y) + offsetM * getUnitsPerMetre(y),
    y,
  ]);
  const clearance = { marginM: 0.8, isTall: true };
  if (!bases.every((base) => isGroundFree(context, layout, base, clearance))) return [];
  return isHedge ? createHedge(context, bases) : createFence(bases);
}

function drawTallGrass({ random, palette }: ViewContext): Markup {
  const traceBlades = (): string[] =>
    sampleRange(-30, 30, 6, (angleDeg) =>
      traceLeaf(
        [angleDeg / 2, 0],
        offsetPoint([angleDeg / 2, 0], angleDeg, random.getNumber(30, 62)),
        0.05,
      ),
    );
  return [
    fillPath(traceBlades(), darkenColor(palette.grass, 0.42)),
    fillPath(traceBlades(), darkenColor(palette.grass, 0.22)),
  ];
}

function drawFoxglove(context: ViewContext): Markup {
  const height = context.random.getNumber(70, 100);
  const bells = createArray(10, (index): Circle => [
    (index % 2 ? 1 : -1) * (1.2 + index * 0.3),
    -height + index * 4.2,
    1.8 + index * 0.26,
  ]);
  return [
    strokePath(`M0 0V${-height - 5}`, darkenColor(context.palette.grass, 0.35), 1.5),
    fillCircles(bells, '#cc68b4', 1.25),
    drawTallGrass(context),
  ];
}

/** Draws cow parsley, which is white in flower and brown in seed. */
function drawCowParsley(context: ViewContext): Markup {
  const { scene, random, palette } = context;
  const heads = sampleRange(-20, 20, 3, (x): Point => [x, random.getNumber(-92, -60)]);
  const stalks = heads.map(([x, y]) => `M0 0Q0 -40 ${x} ${y + 10}l-7 -9m7 9v-9m0 9l7 -9`);
  const color = scene.season === 'autumn' ? lightenColor(palette.bracken, 0.4) : '#fffdf2';
  return [
    strokePath(stalks, darkenColor(palette.grass, 0.35), 1),
    fillPath(
      heads.map((head) => traceScallops(random, head, [10, 2.6], 10)),
      color,
    ),
    drawTallGrass(context),
  ];
}

function createCornerPlants(context: ViewContext, layout: RouteLayout): Sprite[] {
  const { scene, random, halfWidth } = context;

  const species = [
    drawTallGrass,
    ...(isOpenHill(scene.setting) ? [] : [drawCowParsley]),
    ...(scene.season === 'summer' ? [drawFoxglove] : []),
  ];
  return [-1, 1].flatMap((sign) => {
    const drawPlant = random.pickItem(species);
    return createArray(random.getInteger(0, 3), (index): Point => [
      sign * (halfWidth - 30 - index * 66),
      VIEW_HEIGHT - 30 + index * 24,
    ])
      .filter((base) => isGroundFree(context, layout, base, { marginM: 0.2, isTall: false }))
      .map((base) => createScaledSprite(base, drawPlant(context)));
  });
}

export function createVergeSprites(context: ViewContext, layout: RouteLayout): Sprite[] {
  const { scene, random } = context;
  const isEnclosed = ['pasture', 'arable', 'orchard', 'village'].includes(scene.setting);
  const hasCrossing = scene.features.some((feature) => !('side' in feature));
  const hasBoundary = isEnclosed && !hasCrossing && random.getBoolean(0.7);
  return [
    ...(hasBoundary ? createBoundary(context, layout) : []),
    ...createCornerPlants(context, layout),
  ];
}
