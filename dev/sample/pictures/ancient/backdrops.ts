import { mixColors } from '@/utils/color/mixColors';
import { interpolate } from '@/utils/geodesy/interpolate';

import type { Random } from '../../random';
import { drawCumulus } from '../svg/clouds';
import { darkenColor, lightenColor } from '../svg/color';
import {
  fillCircles,
  fillGlow,
  fillGradient,
  fillPath,
  type Markup,
  strokePath,
} from '../svg/elements';
import { createArray, type Point, sampleRange } from '../svg/geometry';
import { formatPoint, traceArea, tracePolygon } from '../svg/pathData';
import { createWave, type Range, scatterCircles } from '../svg/scatter';
import { createProfile, drawTerrain, populateArea, SCENE_HEIGHT, SCENE_WIDTH } from './layout';

export const HORIZON_Y = 360;
export const BLUE_SKY = ['#58a4dc', '#a8d4ec', '#f4f0dc'];
export const HOT_SKY = ['#70b0d4', '#e8dcb8', '#fcd090'];
export const DUSK_SKY = ['#6c78b0', '#e8a890', '#fcd898'];

export function drawSky(random: Random, colors: string[], cloudCount: number): Markup {
  const sun: Point = [random.getNumber(200, 1080), random.getNumber(140, 190)];
  const shadeColor = mixColors('#ffffff', colors[1], 0.45);
  return [
    fillGradient(`M0 0H${SCENE_WIDTH}V${HORIZON_Y + 80}H0Z`, [...colors, colors[2]]),
    fillGlow([...sun, 190], '#fff8dc'),
    fillCircles([[...sun, 30]], '#fffcec'),
    populateArea(random, { count: cloudCount, y: [110, 240], scale: 0.45 }, () =>
      drawCumulus(random, '#fffaf2', shadeColor),
    ),
  ];
}

/** Draws a range of bare peaks on the horizon, each with a shaded face. */
export function drawMountains(
  random: Random,
  height: number,
  color: string,
  baseY = HORIZON_Y,
): Markup {
  const peaks = sampleRange(0, SCENE_WIDTH, 6, (centerX) => {
    const x = centerX + random.getNumber(-80, 80);
    const rise = height * random.getNumber(0.5, 1);
    const getPoint = (across: number, up: number): Point => [
      x + across * (130 + rise),
      baseY + 30 - (rise + 30) * up,
    ];
    const rightSlope = [getPoint(0, 1), getPoint(0.2, 0.8), getPoint(0.36, 0.74), getPoint(1.1, 0)];
    return [
      fillPath(
        tracePolygon([
          getPoint(-1.1, 0),
          getPoint(-0.46, 0.6),
          getPoint(-0.3, 0.66),
          ...rightSlope,
        ]),
        color,
      ),
      fillPath(
        tracePolygon([
          ...rightSlope,
          getPoint(0.2, 0),
          getPoint(-0.04, 0.42),
          getPoint(0.08, 0.62),
        ]),
        darkenColor(color, 0.13),
      ),
    ];
  });
  return peaks;
}

export function drawSpeckles(random: Random, count: number, yRange: Range, color: string): Markup {
  return fillCircles(scatterCircles(random, count, [0, SCENE_WIDTH], yRange, [2, 7]), color, 0.5);
}

export function drawRipples(random: Random, count: number, yRange: Range, color: string): Markup {
  const ripples = scatterCircles(random, count, [0, SCENE_WIDTH], yRange, [12, 30]).map(
    ([x, y, length]) => `M${formatPoint([x, y])}q${length} -6 ${length * 2} 0t${length * 1.5} 0`,
  );
  return strokePath(ripples, color, 2.5);
}

/** Draws open water below `surfaceY`, with sunbeams and drifting plankton. */
export function drawWater(random: Random, surfaceY: number, colors: string[]): Markup {
  const surface = createProfile(random, surfaceY, 6, 190);
  const beams = sampleRange(150, 1200, 5, (centerX) => {
    const [x, width] = [centerX + random.getNumber(-70, 70), random.getNumber(30, 90)];
    return tracePolygon([
      [x, surfaceY + 6],
      [x + width, surfaceY + 6],
      [x + width * 2 - 230, 620],
      [x - 230, 620],
    ]);
  });
  return [
    fillPath(
      traceArea(
        surface.map(([x, y]) => [x, y - 7]),
        surfaceY + 20,
      ),
      '#f0fcf8',
    ),
    fillGradient(traceArea(surface, SCENE_HEIGHT), colors),
    fillGradient(beams, ['#ffffff38', '#ffffff00']),
    drawRipples(random, 16, [surfaceY + 20, surfaceY + 70], '#ffffff40'),
    fillCircles(
      scatterCircles(random, 60, [0, SCENE_WIDTH], [surfaceY + 30, 560], [1, 3.5]),
      '#ffffff48',
    ),
  ];
}

export function drawSeaFloor(random: Random, waterColor: string, floorColor: string): Markup {
  return [
    drawTerrain(random, 440, 36, mixColors(waterColor, floorColor, 0.1)),
    drawTerrain(random, 485, 22, mixColors(waterColor, floorColor, 0.4)),
    drawTerrain(random, 530, 12, floorColor),
    drawRipples(random, 26, [555, SCENE_HEIGHT], darkenColor(floorColor, 0.18)),
    drawSpeckles(random, 60, [550, SCENE_HEIGHT], lightenColor(floorColor, 0.25)),
  ];
}

/** Draws a meandering channel that widens from `sourceX` on the horizon to `mouthX` at the bottom. */
export function drawChannel(
  random: Random,
  [sourceX, mouthX]: Range,
  width: number,
  color: string,
): Markup {
  const getWave = createWave(random, 0.55);
  const createBank = (sign: number): Point[] =>
    sampleRange(0, 1, 60, (nearness) => [
      interpolate(sourceX, mouthX, nearness) +
        getWave(nearness) * (30 + 110 * nearness) +
        (sign * width * (0.05 + nearness ** 1.6)) / 2,
      interpolate(HORIZON_Y + 4, SCENE_HEIGHT + 10, nearness ** 1.7),
    ]);
  const outline = tracePolygon([...createBank(-1), ...createBank(1).reverse()]);
  const glints = createBank(0)
    .filter((_, index) => index > 24 && index % 3 === 0)
    .map(
      ([x, y]) => `M${formatPoint([x + random.getNumber(-0.12, 0.02) * width, y])}h${width * 0.07}`,
    );
  return [
    fillGradient(outline, [lightenColor(color, 0.55), color]),
    strokePath(glints, '#ffffff80', 2.5),
  ];
}

/** Draws polygonal drying cracks in perspective, from `topY` to the bottom of the scene. */
export function drawMudCracks(random: Random, topY: number, color: string): Markup {
  const rows = sampleRange(0, 1, 8, (nearness) =>
    createArray(25, (column): Point => [
      SCENE_WIDTH / 2 + (column - 12 + random.getNumber(-0.35, 0.35)) * (60 + nearness * 90),
      interpolate(topY, SCENE_HEIGHT + 20, nearness ** 1.5) +
        random.getNumber(-1, 1) * (3 + nearness * 14),
    ]),
  );
  const cracks = rows.slice(1).map((row, rowIndex) =>
    row.slice(1).map((point, column) => {
      const joint = (column + rowIndex) % 2 ? `L${formatPoint(rows[rowIndex][column + 1])}` : '';
      return `M${formatPoint(row[column])}L${formatPoint(point)}${joint}`;
    }),
  );
  return strokePath(cracks, color, 2.5);
}
