import { addAlpha, darkenColor, lightenColor, mixColors } from '../svg/color';
import { fillCircles, fillGradient, fillPath, type Markup, strokePath } from '../svg/elements';
import {
  type Circle,
  createArray,
  interpolate,
  interpolatePolyline,
  type Point,
  sampleRange,
} from '../svg/geometry';
import { traceArea, traceCurve, traceLine, tracePolygon } from '../svg/pathData';
import { clusterCircles, createWave } from '../svg/scatter';
import type { SkylineBand } from '../types';
import { CREST_Y, type ViewContext } from './context';

const HORIZON_Y = 510;
const BASE_Y = CREST_Y + 40;
const UNITS_PER_DEGREE = 36;
const MAXIMUM_RISE = 300;
const MAXIMUM_DROP = 90;
/** Lowers the nearest band by this much, so that level country still shows separate layers. */
const LAYER_SPREAD = 90;

interface Ridge {
  profile: Point[];
  /** 0 for the most distant band and 1 for the nearest. */
  nearness: number;
  getY(x: number): number;
  addHaze(color: string): string;
}

function createRidge(context: ViewContext, { anglesDeg }: SkylineBand, nearness: number): Ridge {
  const { random, palette, halfWidth } = context;
  const getWave = createWave(random, interpolate(520, 1300, nearness));
  const profile = anglesDeg.map((angleDeg, index): Point => {
    const x = interpolate(-halfWidth, halfWidth, index / (anglesDeg.length - 1));
    const limit = angleDeg > 0 ? MAXIMUM_RISE : MAXIMUM_DROP;
    const rise = limit * Math.tanh((angleDeg * UNITS_PER_DEGREE) / limit);
    const undulation = getWave(x) * interpolate(7, 16, nearness);
    return [x, HORIZON_Y + LAYER_SPREAD * nearness ** 1.4 - rise + undulation];
  });
  return {
    profile,
    nearness,
    getY: (x) => interpolatePolyline(profile, x),
    addHaze: (color) => mixColors(color, palette.haze, interpolate(0.84, 0.1, nearness ** 0.85)),
  };
}

/** Shades each slope that faces away from the sun, from its summit down to the next col. */
function drawSlopeShadows({ sunSign }: ViewContext, { profile, nearness }: Ridge): Markup {
  const points = sunSign < 0 ? profile : [...profile].reverse();
  const slopes: Point[][] = [[points[0]]];
  points.slice(1).forEach((point, index) => {
    if (point[1] > points[index][1]) slopes[slopes.length - 1].push(point);
    else slopes.push([point]);
  });
  const shadows = slopes.flatMap((slope) => {
    const [[topX, topY], [footX, footY]] = [slope[0], slope[slope.length - 1]];
    const [run, drop] = [footX - topX, footY - topY];
    if (drop < 28) return [];
    const spur: Point[] = [
      [topX + run * 0.5, footY + drop * 0.35],
      [topX + run * 0.05, topY + drop * 0.85],
      [topX + run * 0.2, topY + drop * 0.45],
      [topX, topY + 2],
    ];
    return traceCurve([...slope, ...spur]);
  });
  return fillPath(shadows, addAlpha('#1c3a50', interpolate(0.07, 0.17, nearness)));
}

/** Draws rows of hedged fields on the lower slopes, leaving the summits open. */
function drawFields({ random, palette, halfWidth }: ViewContext, ridge: Ridge): Markup {
  const { nearness, getY, addHaze } = ridge;
  const rowHeight = interpolate(7, 30, nearness ** 1.5);
  const lowlandY = HORIZON_Y + LAYER_SPREAD * nearness ** 1.4 - 20;
  const getWave = createWave(random, 800);
  const getRowPoint = (x: number, row: number): Point => {
    const topY = Math.max(getY(x) + 2, interpolate(getY(x), lowlandY, 0.62));
    return [x, topY + rowHeight * row * (1 + 0.15 * row + 0.22 * getWave(x + row * 170))];
  };

  const patches = palette.fields.map((): string[] => []);
  const hedges: string[] = [];
  const trees: Circle[] = [];
  for (let row = 0; row < 4; row += 1) {
    const skew = rowHeight * random.getNumber(-2.5, 2.5);
    for (let left = -halfWidth - 100; left < halfWidth + 100;) {
      const right = left + rowHeight * random.getNumber(5, 13);
      const top = sampleRange(left, right, 6, (x) => getRowPoint(x, row));
      const bottom = sampleRange(right + skew, left + skew, 6, (x) => getRowPoint(x, row + 1));
      random.pickItem(patches).push(tracePolygon([...top, ...bottom]));
      hedges.push(traceLine([top[5], ...bottom]));
      const treeRadius = rowHeight * random.getNumber(0.16, 0.3);
      const [treeX, treeY] = random.pickItem(bottom);
      trees.push(
        ...clusterCircles(
          random,
          2,
          [treeX, treeY - treeRadius * 0.6],
          [treeRadius * 1.3, 2],
          treeRadius,
        ),
      );
      left = right;
    }
  }
  const hedgeColor = addHaze(darkenColor(mixColors(palette.foliage[0], '#3c6c40', 0.6), 0.12));
  return [
    patches.map((paths, index) =>
      fillPath(paths, addHaze(mixColors(palette.fields[index], palette.grass, 0.2))),
    ),
    strokePath(hedges, hedgeColor, rowHeight * 0.14),
    fillCircles(trees, hedgeColor),
  ];
}

function drawWoods({ random, palette, halfWidth }: ViewContext, ridge: Ridge): Markup {
  const radius = interpolate(3, 13, ridge.nearness ** 1.5);
  return createArray(random.getInteger(2, 4), () => {
    const center: Point = [
      random.getNumber(-halfWidth, halfWidth),
      radius * random.getNumber(1.5, 7),
    ];
    const crowns = clusterCircles(random, 26, center, [radius * 8, radius * 1.3], radius).map(
      ([x, depth, size]): Circle => [x, ridge.getY(x) + depth, size * 1.1],
    );
    const highlights = crowns
      .filter((_, index) => index % 2 === 0)
      .map(([x, y, size]): Circle => [x, y - size * 0.35, size * 0.65]);
    const color = random.pickItem(palette.foliage);
    return [
      fillCircles(crowns, ridge.addHaze(darkenColor(color, 0.22))),
      fillCircles(highlights, ridge.addHaze(color)),
    ];
  });
}

function drawRidge(context: ViewContext, ridge: Ridge): Markup {
  const { palette } = context;
  const area = traceArea(ridge.profile, BASE_Y);
  if (ridge.nearness < 0.15) {
    return [fillPath(area, ridge.addHaze('#3c6480')), drawSlopeShadows(context, ridge)];
  }
  const summitColor = darkenColor(mixColors(palette.grass, palette.bracken, 0.4), 0.08);
  return [
    fillGradient(area, [summitColor, lightenColor(palette.grass, 0.2)].map(ridge.addHaze)),
    drawFields(context, ridge),
    drawSlopeShadows(context, ridge),
    drawWoods(context, ridge),
  ];
}

export function drawSkyline(context: ViewContext): Markup {
  const bands = [...context.scene.skyline].reverse();
  return bands.map((band, index) =>
    drawRidge(context, createRidge(context, band, index / Math.max(1, bands.length - 1))),
  );
}
