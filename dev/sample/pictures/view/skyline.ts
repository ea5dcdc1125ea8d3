import { mixColors } from '@/utils/color/mixColors';
import { interpolate } from '@/utils/geodesy/interpolate';

import { addAlpha, darkenColor, lightenColor } from '../svg/color';
import { fillCircles, fillGradient, fillPath, type Markup, strokePath } from '../svg/elements';
import {
  type Circle,
  createArray,
  interpolatePolyline,
  type Point,
  sampleRange,
} from '../svg/geometry';
import { traceArea, traceCurve, traceLine, tracePolygon } from '../svg/pathData';
import { clusterCircles, createWave, scatterCircles, traceScallops } from '../svg/scatter';
import type { SkylineBand } from '../types';
import { BACKDROP_BOTTOM_Y, isOpenHill, type ViewContext } from './context';

const HORIZON_Y = 510;

const FIELD_OF_VIEW_DEG = 70;
/** The mean angle of a band sets its height, within these limits. */
const UNITS_PER_DEGREE = 32;
const MAXIMUM_RISE = 210;
const MAXIMUM_DROP = 70;
/** Departures from the mean angle are exaggerated separately, so that high ground keeps its shape. */
const RELIEF_EXAGGERATION = 3.2;
const MAXIMUM_RELIEF = 170;
/** Lowers the nearest band by this much, so that level country still shows separate layers. */
const LAYER_SPREAD = 90;

interface Ridge {
  profile: Point[];
  /** 0 for the most distant band and 1 for the nearest. */
  nearness: number;
  /** Whether the band is open hillside, with bracken in place of fields. */
  isUnenclosed: boolean;
  getY(x: number): number;
  /** Returns whether no nearer ground hides the point. */
  isVisible(point: Point): boolean;
  addHaze(color: string): string;
}

interface Field {
  /** From left to right. */
  top: Point[];
  /** From right to left. */
  bottom: Point[];
}

/** Scales `height` smoothly into the range from `-limit` to `limit`. */
function compressHeight(height: number, limit: number): number {
  return limit * Math.tanh(height / limit);
}

function createRidge(
  context: ViewContext,
  { anglesDeg }: SkylineBand,
  nearness: number,
  nearerRidge?: Ridge,
): Ridge {
  const { random, palette, halfWidth } = context;
  const getWave = createWave(random, interpolate(520, 1300, nearness));
  const meanDeg = anglesDeg.reduce((sum, angleDeg) => sum + angleDeg) / anglesDeg.length;
  const meanRise = compressHeight(
    meanDeg * UNITS_PER_DEGREE,
    meanDeg > 0 ? MAXIMUM_RISE : MAXIMUM_DROP,
  );
  // A wider view keeps the same slopes.
  const reliefPerDegree = (RELIEF_EXAGGERATION * halfWidth * 2) / FIELD_OF_VIEW_DEG;
  const profile = anglesDeg.map((angleDeg, index): Point => {
    const x = interpolate(-halfWidth, halfWidth, index / (anglesDeg.length - 1));
    const relief = compressHeight((angleDeg - meanDeg) * reliefPerDegree, MAXIMUM_RELIEF);
    const undulation = getWave(x) * interpolate(7, 16, nearness);
    return [x, HORIZON_Y + LAYER_SPREAD * nearness ** 1.4 - meanRise - relief + undulation];
  });
  return {
    profile,
    nearness,
    isUnenclosed: isOpenHill(context.scene.setting) && nearness > 0.7 && meanDeg > 0,
    getY: (x) => interpolatePolyline(profile, x),
    isVisible: ([x, y]) =>
      nearerRidge
        ? y < nearerRidge.getY(x) + 8 && nearerRidge.isVisible([x, y])
        : y < context.getCrestY(x),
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

/** Divides the visible lower slopes into rows of fields, leaving the summits open. */
function createFields(
  { random, halfWidth }: ViewContext,
  ridge: Ridge,
  rowHeight: number,
): Field[] {
  const lowlandY = HORIZON_Y + LAYER_SPREAD * ridge.nearness ** 1.4 - 20;
  const getWave = createWave(random, 800);
  const getRowPoint = (x: number, row: number): Point => {
    const ridgeY = ridge.getY(x);
    const topY = Math.max(ridgeY + 2, interpolate(ridgeY, lowlandY, 0.62));
    return [x, topY + rowHeight * row * (1 + 0.15 * row + 0.22 * getWave(x + row * 170))];
  };

  const fields: Field[] = [];
  for (let row = 0; row < 4; row += 1) {
    const skew = rowHeight * random.getNumber(-2.5, 2.5);
    let left = -halfWidth - 80;
    while (left < halfWidth + 80) {
      const right = left + rowHeight * random.getNumber(5, 11);
      const top = sampleRange(left, right, 4, (x) => getRowPoint(x, row));
      if (top.some(ridge.isVisible)) {
        const bottom = sampleRange(right + skew, left + skew, 4, (x) => getRowPoint(x, row + 1));
        fields.push({ top, bottom });
      }
      left = right;
    }
  }
  return fields;
}

function drawFields(context: ViewContext, ridge: Ridge): Markup {
  const { random, palette } = context;
  const { nearness, addHaze } = ridge;
  const rowHeight = interpolate(9, 30, nearness ** 1.5);
  const fields = createFields(context, ridge, rowHeight);
  const patches = palette.fields.map((): string[] => []);
  for (const { top, bottom } of fields)
    random.pickItem(patches).push(tracePolygon([...top, ...bottom]));

  const hedgedFields = nearness > 0.3 ? fields : [];
  const hedges = hedgedFields.map(({ top, bottom }) => traceLine([top[top.length - 1], ...bottom]));
  const trees = hedgedFields.map(({ bottom }): Circle => {
    const [x, y] = random.pickItem(bottom);
    const radius = rowHeight * random.getNumber(0.16, 0.34);
    return [x, y - radius * 0.6, radius];
  });
  const hedgeColor = addHaze(darkenColor(mixColors(palette.foliage[0], '#3c6c40', 0.6), 0.12));
  return [
    patches.map((paths, index) =>
      fillPath(paths, addHaze(mixColors(palette.fields[index], palette.grass, 0.2))),
    ),
    strokePath(hedges, hedgeColor, rowHeight * 0.13),
    fillCircles(trees, hedgeColor, 0.85),
  ];
}

function drawBrackenPatches({ random, palette, halfWidth }: ViewContext, ridge: Ridge): Markup {
  const colors = [
    darkenColor(palette.bracken, 0.05),
    palette.heather,
    lightenColor(palette.ground, 0.3),
  ];
  return colors.map((color) => {
    const patches = scatterCircles(random, 4, [-halfWidth, halfWidth], [40, 240], [70, 170]).map(
      ([x, depth, halfLength]) => {
        const getWave = createWave(random, 110);
        const createEdge = (sign: number): Point[] =>
          sampleRange(-sign, sign, 13, (fraction) => {
            const edgeX = x + fraction * halfLength;
            const thickness = Math.sqrt(1 - fraction ** 2) * (18 + 9 * getWave(edgeX * sign));
            return [edgeX, ridge.getY(edgeX) + depth + sign * thickness];
          });
        return traceCurve([...createEdge(1), ...createEdge(-1)]);
      },
    );
    return fillPath(patches, ridge.addHaze(mixColors(color, palette.grass, 0.5)));
  });
}

function drawWoods({ random, palette, halfWidth }: ViewContext, ridge: Ridge): Markup {
  const crownRadius = interpolate(3.5, 13, ridge.nearness ** 1.5);
  const radii: Point = [crownRadius * 3.2, crownRadius * 1.1];
  return createArray(random.getInteger(2, 4), () => {
    const center: Point = [
      random.getNumber(-halfWidth, halfWidth),
      crownRadius * random.getNumber(1.5, 7),
    ];
    const stands = clusterCircles(random, 4, center, [crownRadius * 7, crownRadius], 0)
      .map(([x, depth]): Point => [x, ridge.getY(x) + depth])
      .filter(ridge.isVisible);
    const traceStands = (rise: number): string[] =>
      stands.map(([x, y]) =>
        traceScallops(random, [x, y - rise], [radii[0] - rise, radii[1] - rise], 10),
      );
    const color = mixColors(random.pickItem(palette.foliage), palette.grass, 0.15);
    return [
      fillPath(traceStands(0), ridge.addHaze(darkenColor(color, 0.25))),
      fillPath(traceStands(crownRadius * 0.5), ridge.addHaze(color)),
    ];
  });
}

function drawRidge(context: ViewContext, ridge: Ridge): Markup {
  const { palette } = context;
  const area = traceArea(ridge.profile, BACKDROP_BOTTOM_Y);
  if (ridge.nearness < 0.15) {
    return [fillPath(area, ridge.addHaze('#3c6480')), drawSlopeShadows(context, ridge)];
  }
  const summitColor = darkenColor(mixColors(palette.grass, palette.bracken, 0.4), 0.08);
  return [
    fillGradient(area, [summitColor, lightenColor(palette.grass, 0.2)].map(ridge.addHaze)),
    ridge.isUnenclosed ? drawBrackenPatches(context, ridge) : drawFields(context, ridge),
    drawSlopeShadows(context, ridge),
    drawWoods(context, ridge),
  ];
}

export function drawSkyline(context: ViewContext): Markup {
  const bands = context.scene.skyline;
  const ridges: Ridge[] = [];
  bands.forEach((band, index) => {
    const nearness = 1 - index / Math.max(1, bands.length - 1);
    ridges.push(createRidge(context, band, nearness, ridges.at(-1)));
  });
  return ridges
    .filter((ridge) => ridge.profile.some(ridge.isVisible))
    .reverse()
    .map((ridge) => drawRidge(context, ridge));
}
