import { mixColors } from '@/utils/color/mixColors';

/** The interior of a wood, which replaces the sky and the skyline. */
import { interpolate } from '@/utils/geodesy/interpolate';

import { darkenColor, lightenColor } from '../svg/color';
import { fillCircles, fillGradient, fillPath, type Markup, strokePath } from '../svg/elements';
import { type Circle, createArray, type Point, sampleRange } from '../svg/geometry';
import { traceLeaf, tracePolygon } from '../svg/pathData';
import { scatterCircles, traceScallops } from '../svg/scatter';
import {
  createSprite,
  CREST_Y,
  getUnitsPerMetre,
  type Sprite,
  VIEW_HEIGHT,
  type ViewContext,
} from './context';
import { isGroundFree } from './placement';
import type { RouteLayout } from './route';
import { BARK_COLOR, drawFoliage, drawGroundShadow } from './trees';

/** Returns a tapered trunk with two limbs, from (`x`, `baseY`) to above the top of the view. */
function traceTrunk({ random }: ViewContext, x: number, baseY: number, radius: number): string[] {
  const lean = random.getNumber(-50, 50);
  const topY = baseY - 1100;
  const limbs = [-1, 1].map((sign) => {
    const rise = random.getNumber(380, 560);
    const [forkX, forkY] = [x + (lean * rise) / 1400, baseY - rise];
    const reach = sign * random.getNumber(90, 190);
    return `M${forkX} ${forkY + radius}q${reach * 0.8} -110 ${reach} -360q${-reach * 0.25} 230 ${-reach} ${360 - radius * 2.4}Z`;
  });
  const trunk =
    `M${x - radius * 1.9} ${baseY}Q${x - radius} ${baseY - radius} ${x - radius} ${baseY - radius * 4}` +
    `L${x + lean - radius * 0.5} ${topY}h${radius}L${x + radius} ${baseY - radius * 4}` +
    `Q${x + radius} ${baseY - radius} ${x + radius * 1.9} ${baseY}Z`;
  return [trunk, ...limbs];
}

export function drawWoodBackdrop(context: ViewContext): Markup {
  const { random, palette, halfWidth } = context;
  const [leafColor] = palette.foliage;
  const glow = mixColors(lightenColor(leafColor, 0.75), palette.sky[2], 0.4);
  const layers = [0.2, 0.4, 0.64].map((nearness) => {
    const addHaze = (color: string): string => mixColors(glow, color, nearness);
    const trunkCount = Math.round(halfWidth / (40 + nearness * 90));
    const trunks = sampleRange(-halfWidth, halfWidth, trunkCount, (x) => {
      const radius = nearness * random.getNumber(12, 24);
      const [trunk, ...limbs] = traceTrunk(
        context,
        x + random.getNumber(-50, 50),
        CREST_Y + 30,
        radius,
      );
      return (nearness > 0.5 ? [trunk, ...limbs] : [trunk]).map((pathData) =>
        fillPath(pathData, addHaze('#3f4a3a')),
      );
    });
    const drawLeafBand = (y: number, spread: number, radii: Point): Markup =>
      sampleRange(-halfWidth, halfWidth, Math.round(halfWidth / 110), (x) =>
        fillPath(
          traceScallops(
            random,
            [x + random.getNumber(-50, 50), y + random.getNumber(-spread, spread)],
            radii,
            17,
          ),
          addHaze(random.pickItem(palette.foliage)),
        ),
      );
    return [
      trunks,
      drawLeafBand(430 - nearness * 480, 110, [170, 90]),
      drawLeafBand(620 + nearness * 150, 22, [180, 64]),
    ];
  });
  const area = `M${-halfWidth} 0H${halfWidth}V${CREST_Y + 40}H${-halfWidth}Z`;
  return [fillGradient(area, [lightenColor(leafColor, 0.5), glow, glow]), layers];
}

export function drawDappledLight({ random, palette, halfWidth, scene }: ViewContext): Markup {
  const scatterPatches = (count: number, radiusM: number): Circle[] =>
    scatterCircles(random, count, [-halfWidth, halfWidth], [740, VIEW_HEIGHT], [0.4, 1]).map(
      ([x, y, size]) => [x, y, size * radiusM * getUnitsPerMetre(y)],
    );
  const fallenLeaves = scene.season === 'autumn' ? palette.foliage.slice(0, 3) : [];
  return [
    fillCircles(scatterPatches(16, 1.2), '#14281c26', 0.14),
    fillCircles(scatterPatches(18, 0.55), '#fff4b038', 0.16),
    fallenLeaves.map((color) => fillCircles(scatterPatches(30, 0.07), color, 0.5)),
  ];
}

export function createWoodTrunks(context: ViewContext, layout: RouteLayout): Sprite[] {
  const { random, sunSign, halfWidth } = context;
  const bases = sampleRange(-halfWidth, halfWidth, Math.round(halfWidth / 66), (x): Point => [
    x + random.getNumber(-40, 40),
    735 + random.getFraction() * Math.min(260, Math.abs(x) * 0.5),
  ]).filter((base) => isGroundFree(context, layout, base, { marginM: 0.9, isTall: true }));
  return bases.map((base) => {
    const radius = getUnitsPerMetre(base[1]) * random.getNumber(0.2, 0.32);
    const color = mixColors('#7c7a5c', BARK_COLOR, Math.min(1, radius / 26));
    const highlight = `M${sunSign * radius * 0.55} ${-radius}v${-radius * 3}M0 ${-radius * 2.5}v${-radius * 3}`;
    return createSprite(base, 1, [
      drawGroundShadow(context, radius * 4),
      traceTrunk(context, 0, 0, radius).map((pathData) => fillPath(pathData, color)),
      strokePath(highlight, lightenColor(color, 0.16), radius * 0.2),
    ]);
  });
}

export function drawCanopy(context: ViewContext): Markup {
  const { scene, random, palette, halfWidth, sunSign } = context;
  const sunbeams = createArray(scene.light === 'overcast' ? 0 : 3, (index) => {
    const x = sunSign * (80 + index * 150 + random.getNumber(0, 60));
    const footX = x - sunSign * 480;
    return tracePolygon([
      [x, 0],
      [x + 36, 0],
      [footX + 130, 950],
      [footX, 950],
    ]);
  });
  const boughs = sampleRange(-halfWidth, halfWidth, Math.round(halfWidth / 90), (x) => {
    const y = interpolate(20, 190, Math.abs(x / halfWidth) ** 2) + random.getNumber(-40, 50);
    const color = random.pickItem(palette.foliage);
    const leaves = scatterCircles(random, 8, [x - 120, x + 120], [y + 80, y + 170], [-14, 14]).map(
      ([leafX, leafY, lean]) => traceLeaf([leafX, leafY], [leafX + lean, leafY + 22], 0.45),
    );
    return [
      fillPath(traceScallops(random, [x, y - 120], [160, 150], 18), darkenColor(color, 0.26)),
      drawFoliage(context, [x, y], [140, 100], color),
      fillPath(leaves, color),
    ];
  });
  return [fillGradient(sunbeams, ['#fffbd058', '#fffbd000']), boughs];
}
