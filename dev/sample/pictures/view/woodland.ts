/** The interior of a wood, which replaces the sky and the skyline. */
import { darkenColor, lightenColor, mixColors } from '../svg/color';
import { fillCircles, fillGradient, fillPath, type Markup, strokePath } from '../svg/elements';
import { type Circle, createArray, interpolate, sampleRange } from '../svg/geometry';
import { traceLeaf, tracePolygon } from '../svg/pathData';
import { scatterCircles } from '../svg/scatter';
import {
  createSprite,
  CREST_Y,
  getUnitsPerMetre,
  type Sprite,
  VIEW_HEIGHT,
  type ViewContext,
} from './context';
import { scatterOnGround } from './placement';
import type { RouteLayout } from './route';
import { BARK_COLOR, drawFoliage, drawGroundShadow } from './trees';

/** Returns a tapered trunk with two limbs, from (`x`, `baseY`) to above the top of the view. */
function traceTrunk({ random }: ViewContext, x: number, baseY: number, radius: number): string[] {
  const lean = random.getNumber(-50, 50);
  const topY = baseY - 1100;
  const limbs = [-1, 1].map((sign) => {
    const rise = random.getNumber(300, 520);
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
  const layers = [0.22, 0.42, 0.66].map((nearness) => {
    const addHaze = (color: string): string => mixColors(glow, color, nearness);
    const trunks = sampleRange(
      -halfWidth,
      halfWidth,
      Math.round(halfWidth / (30 + nearness * 80)),
      (x) =>
        traceTrunk(
          context,
          x + random.getNumber(-50, 50),
          CREST_Y + 30,
          nearness * random.getNumber(12, 24),
        ),
    );
    const leaves = scatterCircles(
      random,
      70,
      [-halfWidth, halfWidth],
      [0, 470 - nearness * 330],
      [24, 66],
    );
    const undergrowth = scatterCircles(
      random,
      44,
      [-halfWidth, halfWidth],
      [620 + nearness * 90, 720],
      [22, 50],
    );
    return [
      trunks.map(([trunk]) => fillPath(trunk, addHaze('#3f4a3a'))),
      fillPath(
        trunks.map(([, ...limbs]) => limbs),
        addHaze('#3f4a3a'),
      ),
      fillCircles([...leaves, ...undergrowth], addHaze(random.pickItem(palette.foliage)), 0.75),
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
    fillCircles(scatterPatches(26, 1.1), '#14281c26', 0.14),
    fillCircles(scatterPatches(26, 0.5), '#fff4b038', 0.16),
    fallenLeaves.map((color) => fillCircles(scatterPatches(50, 0.06), color, 0.5)),
  ];
}

export function createWoodTrunks(context: ViewContext, layout: RouteLayout): Sprite[] {
  const { random, sunSign } = context;
  const bases = scatterOnGround(context, layout, 13, [725, 960], { marginM: 1.1, isTall: true });
  return bases.map((base) => {
    const radius = getUnitsPerMetre(base[1]) * random.getNumber(0.2, 0.32);
    const color = mixColors('#7c7a5c', BARK_COLOR, Math.min(1, radius / 26));
    const highlight = `M${sunSign * radius * 0.6} ${-radius}V-170m0 -30V-260M0 -60v-50`;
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
    const leaves = scatterCircles(random, 14, [x - 120, x + 120], [y + 80, y + 170], [-14, 14]).map(
      ([leafX, leafY, lean]) => traceLeaf([leafX, leafY], [leafX + lean, leafY + 22], 0.45),
    );
    return [
      fillCircles([[x, y - 120, 150]], darkenColor(color, 0.28)),
      drawFoliage(context, [x, y], [140, 100], color),
      fillPath(leaves, color),
    ];
  });
  return [fillGradient(sunbeams, ['#fffbd058', '#fffbd000']), boughs];
}
