import { mixColors } from '@/utils/color/mixColors';

/** The trees, shrubs, animals and houses that characterise each setting. */
import { darkenColor, lightenColor } from '../svg/color';
import { fillCircles, fillPath, type Markup, placeMarkup, strokePath } from '../svg/elements';
import { drawFronds } from '../svg/fronds';
import { type Point, sampleRange } from '../svg/geometry';
import { traceLeaf } from '../svg/pathData';
import { clusterCircles, type Range, traceScallops } from '../svg/scatter';
import type { Setting } from '../types';
import { drawCow, drawSheep } from './animals';
import {
  createScaledSprite,
  createSprite,
  getUnitsPerMetre,
  type Sprite,
  type ViewContext,
} from './context';
import { drawCottage } from './landmarks/houses';
import { isGroundFree, scatterOnGround } from './placement';
import type { RouteLayout } from './route';
import {
  drawBirch,
  drawConifer,
  drawFruitTree,
  drawGroundShadow,
  drawOak,
  drawPoplar,
  drawShrub,
} from './trees';
import { createWoodTrunks } from './woodland';

type DrawObject = (context: ViewContext) => Markup;
type CreateSprites = (context: ViewContext, layout: RouteLayout) => Sprite[];

function drawBracken({ palette }: ViewContext): Markup {
  const { bracken } = palette;
  return drawFronds([0, 0], 75, 55, [darkenColor(bracken, 0.25), lightenColor(bracken, 0.14)]);
}

function drawHeather({ random, palette }: ViewContext): Markup {
  const color = mixColors(palette.heather, '#70507c', random.getNumber(0, 0.35));
  const spikes = clusterCircles(random, 9, [0, -22], [56, 10], 13).map(([x, y, height]) =>
    traceLeaf([x, y], [x * 1.1, y - height], 0.3),
  );
  return [
    fillPath(traceScallops(random, [0, -10], [72, 14], 14), darkenColor(palette.ground, 0.3)),
    fillPath(traceScallops(random, [0, -19], [66, 14], 18), color),
    fillPath(spikes, lightenColor(color, 0.3)),
  ];
}

function drawGorse(context: ViewContext): Markup {
  return drawShrub(context, '#4a7038', '#ffd22e');
}

function drawBoulder(context: ViewContext): Markup {
  return [
    drawGroundShadow(context, 56),
    fillPath('M-44 0L-34 -26L-8 -40L24 -32L40 -12L62 -14L70 0Z', '#857c78'),
    fillPath('M-34 -26L-8 -40L24 -32L6 -18L-20 -14L-44 0Z', '#b0a69c'),
  ];
}

function drawHayBale(context: ViewContext): Markup {
  return [
    drawGroundShadow(context, 80),
    fillPath('M-20 0H40A44 48 0 0 0 40 -96H-20Z', '#c09440'),
    fillCircles([[-20, -48, 44]], '#ecce7c', 1.09),
    strokePath('M-20 -48a6 6 0 1 1 8 8a16 17 0 1 1 6 -28a29 31 0 1 1-22 -10', '#c09440', 3),
  ];
}

function scatterObjects(
  count: number,
  yRange: Range,
  isTall: boolean,
  draw: DrawObject,
): CreateSprites {
  return (context, layout) =>
    scatterOnGround(context, layout, count, yRange, { marginM: 0.8, isTall }).map((point) =>
      createScaledSprite(point, draw(context), context.random.getBoolean(0.5)),
    );
}

/** Scatters small trees along the crest, and at times one large tree at the edge of the view. */
function scatterTrees(count: number, species: DrawObject[]): CreateSprites {
  return (context, layout) => {
    const { random, halfWidth } = context;
    const clearance = { marginM: 2, isTall: true };
    const edgeBase: Point = [
      random.pickItem([-1, 1]) * (halfWidth - random.getNumber(20, 150)),
      random.getNumber(770, 850),
    ];
    const hasEdgeTree =
      random.getBoolean(count / 7) && isGroundFree(context, layout, edgeBase, clearance);
    const bases = scatterOnGround(context, layout, count, [705, 745], clearance);
    return [...bases, ...(hasEdgeTree ? [edgeBase] : [])].map((base) => {
      const scale = getUnitsPerMetre(base[1]) * random.getNumber(0.009, 0.015);
      return createSprite(base, scale, random.pickItem(species)(context));
    });
  };
}

function createCrestHedge(context: ViewContext, layout: RouteLayout): Sprite[] {
  const { random, palette, halfWidth, getCrestY } = context;
  const color = mixColors(random.pickItem(palette.foliage), '#4c7c40', 0.55);
  const bases = sampleRange(-halfWidth, halfWidth, Math.round(halfWidth / 36), (x): Point => [
    x,
    getCrestY(x) + 8,
  ]);
  const [fromX, toX] = random.pickItem<Range>([
    [-halfWidth, 0],
    [0, halfWidth],
    [-halfWidth, halfWidth],
  ]);
  return bases
    .filter(([x]) => x >= fromX && x <= toX)
    .filter((base) => isGroundFree(context, layout, base, { marginM: 1, isTall: false }))
    .map((base) => createSprite(base, random.getNumber(0.38, 0.55), drawShrub(context, color)));
}

function createLivestock(context: ViewContext, layout: RouteLayout): Sprite[] {
  const { scene, random } = context;
  const hasCattle = scene.setting === 'pasture' && random.getBoolean(0.3);
  const drawAnimal = (): Markup =>
    hasCattle
      ? placeMarkup({ at: [0, 0], scale: 0.8 }, drawCow())
      : drawSheep(random.getBoolean(0.6));
  return scatterObjects(random.pickItem([0, 4, 7]), [750, 840], true, drawAnimal)(context, layout);
}

function createHayBales(context: ViewContext, layout: RouteLayout): Sprite[] {
  const count = context.scene.season === 'spring' ? 0 : context.random.pickItem([0, 6]);
  return scatterObjects(count, [730, 840], true, drawHayBale)(context, layout);
}

function createOrchardRows(context: ViewContext, layout: RouteLayout): Sprite[] {
  const spacingM = context.random.getNumber(3.6, 4.4);
  const bases = [722, 765, 850].flatMap((y) =>
    [-3, -2, -1, 1, 2, 3].map((column): Point => [column * spacingM * getUnitsPerMetre(y), y]),
  );
  return bases
    .filter(([x]) => Math.abs(x) < context.halfWidth + 100)
    .filter((base) => isGroundFree(context, layout, base, { marginM: 1, isTall: true }))
    .map((base) => createScaledSprite(base, drawFruitTree(context)));
}

function createCottages(context: ViewContext, layout: RouteLayout): Sprite[] {
  const { random, palette } = context;
  const bases = [-1, 1].flatMap((sign): Point[] => [
    [sign * random.getNumber(170, 230), 722],
    [sign * random.getNumber(420, 500), random.getNumber(765, 800)],
    [sign * 820, 750],
  ]);
  return bases
    .filter((base) => isGroundFree(context, layout, base, { marginM: 0.8, isTall: true }))
    .flatMap(([x, y]) => {
      const scale = getUnitsPerMetre(y) / 72;
      const shrub = drawShrub(context, palette.foliage[0], random.pickItem(['#f4a0b4', '#fff6e8']));
      return [
        createSprite([x, y], scale, drawCottage(random), x < 0),
        createSprite([x - Math.sign(x) * 130 * scale, y + 8], scale * 0.6, shrub),
      ];
    });
}

const FARMLAND_TREES = [drawOak, drawOak, drawOak, drawPoplar, drawConifer];

const SETTING_OBJECTS: Record<Setting, CreateSprites[]> = {
  pasture: [createCrestHedge, scatterTrees(6, FARMLAND_TREES), createLivestock],
  arable: [createCrestHedge, scatterTrees(4, [drawOak, drawPoplar]), createHayBales],
  orchard: [createCrestHedge, createOrchardRows],
  hilltop: [
    scatterTrees(1, [drawOak, drawBirch]),
    scatterObjects(3, [730, 900], true, drawGorse),
    scatterObjects(4, [760, 1100], false, drawBoulder),
    scatterObjects(5, [900, 1200], false, drawBracken),
    createLivestock,
  ],
  heath: [
    scatterTrees(5, [drawBirch, drawBirch, drawConifer]),
    scatterObjects(4, [730, 900], true, drawGorse),
    scatterObjects(34, [720, 1220], false, drawHeather),
  ],
  wood: [createWoodTrunks, scatterObjects(9, [820, 1220], false, drawBracken)],
  village: [scatterTrees(3, FARMLAND_TREES), createCottages],
};

export function createSettingSprites(context: ViewContext, layout: RouteLayout): Sprite[] {
  return SETTING_OBJECTS[context.scene.setting].flatMap((createSprites) =>
    createSprites(context, layout),
  );
}
