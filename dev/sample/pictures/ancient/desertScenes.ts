import { mixColors } from '@/utils/color/mixColors';

import type { Random } from '../../random';
import { drawCumulus } from '../svg/clouds';
import { darkenColor, lightenColor } from '../svg/color';
import {
  fillCircles,
  fillGradient,
  fillPath,
  type Markup,
  placeMarkup,
  strokePath,
} from '../svg/elements';
import { createArray, sampleRange } from '../svg/geometry';
import { traceCircles } from '../svg/pathData';
import {
  drawChannel,
  drawMountains,
  drawMudCracks,
  drawRipples,
  drawSky,
  DUSK_SKY,
  HORIZON_Y,
  HOT_SKY,
} from './backdrops';
import { drawEarlyConifer, drawHorsetail } from './landLife';
import { drawRock, drawTerrain, populateArea, SCENE_HEIGHT, SCENE_WIDTH } from './layout';

function drawDune(color: string): Markup {
  return [
    fillPath('M-460 20C-260 0-140 -130 0 -150C120 -110 220 -10 420 20Z', color),
    fillPath(
      'M0 -150C120 -110 220 -10 420 20H-40C110 -30-50 -80 0 -150Z',
      mixColors(color, '#843430', 0.42),
    ),
  ];
}

export function drawDesertDunes(random: Random): Markup {
  // The wind is constant, so every slip face is on the same side.
  const rows = ['#f4cca0', '#f0b47c', '#ec9c5c', '#e48848'].map((color, row) => {
    const [baseY, scale] = [350 + row * 50 + row ** 2 * 10, 0.34 + row * 0.2];
    const dunes = sampleRange(60, SCENE_WIDTH - 60, 6 - row, (x) =>
      placeMarkup(
        {
          at: [x + random.getNumber(-110, 110), baseY],
          scale: scale * random.getNumber(0.7, 1.15),
        },
        drawDune(color),
      ),
    );
    return [drawTerrain(random, baseY, 3, color), dunes];
  });
  return [
    drawSky(random, random.pickItem([HOT_SKY, DUSK_SKY]), 0),
    rows,
    drawTerrain(random, 588, 10, '#e89450'),
    drawRipples(random, 60, [610, SCENE_HEIGHT], '#b8603860'),
  ];
}

/** Draws a cone of debris that spreads from a canyon mouth at the origin. */
function drawFan(color: string): Markup {
  const gullies = sampleRange(
    -300,
    300,
    9,
    (x) => `M0 0Q${x * 0.3} 70 ${x} ${140 - Math.abs(x) * 0.08}`,
  );
  return [
    fillGradient('M0 -10Q-120 70-380 120Q0 190 380 120Q120 70 0 -10Z', [
      color,
      lightenColor(color, 0.25),
    ]),
    strokePath(gullies, darkenColor(color, 0.12), 3),
  ];
}

export function drawFlashFloodFans(random: Random): Markup {
  const rain = createArray(24, (index) => `M${470 + index * 16} ${165 + (index % 3) * 14}l-30 90`);
  const drawClast = (): Markup =>
    drawRock(random, random.pickItem(['#8c5c68', '#b08c84', '#74646c']));
  return [
    drawSky(random, ['#646c94', '#c89c98', '#f8cc94'], 0),
    drawMountains(random, 220, '#b08490'),
    strokePath(rain, '#dce4f480', 2.5),
    [540, 760].map((x) =>
      placeMarkup({ at: [x, 165], scale: 1.1 }, drawCumulus(random, '#70708c', '#585874')),
    ),
    drawMountains(random, 140, '#945c60'),
    drawTerrain(random, HORIZON_Y + 16, 4, '#b87460'),
    [200, 1080, 640].map((x) => placeMarkup({ at: [x, HORIZON_Y - 20] }, drawFan('#b0705e'))),
    drawChannel(random, [640, 700], 480, '#c89868'),
    populateArea(random, { count: 44, y: [490, 700], scale: 0.12 }, drawClast),
    populateArea(random, { count: 3, x: [0, 360], y: [570, 670], scale: 0.55 }, drawClast),
    populateArea(random, { count: 2, x: [1020, 1280], y: [570, 670], scale: 0.55 }, drawClast),
  ];
}

function drawGypsum(): Markup {
  return [-38, 34, -4].map((rotationDeg) =>
    placeMarkup({ at: [rotationDeg / 3, 0], rotationDeg }, [
      fillPath('M-12 0V-56L0 -76L12 -56V0Z', '#fffaf2'),
      fillPath('M0 0V-76L12 -56V0Z', '#e4d4d4'),
    ]),
  );
}

export function drawSaltLake(random: Random): Markup {
  const x = random.getNumber(660, 800);
  return [
    drawSky(random, random.pickItem([HOT_SKY, DUSK_SKY]), 1),
    drawMountains(random, 100, '#c8a0a0'),
    drawTerrain(random, HORIZON_Y, 2, '#c47454'),
    drawMudCracks(random, 480, '#8c4838'),
    fillCircles(
      [
        [x, 436, 560],
        [x - 220, 478, 300],
        [x + 250, 484, 280],
      ],
      '#fcf2e6',
      0.115,
    ),
    fillGradient(
      traceCircles(
        [
          [x, 428, 470],
          [x + 190, 464, 230],
        ],
        0.105,
      ),
      ['#e4ecdc', '#64bcc0'],
    ),
    strokePath(
      createArray(7, (index) => `M${x - 300 + index * 80} ${404 + ((index * 3) % 5) * 11}h70`),
      '#ffffff90',
      2.5,
    ),
    populateArea(random, { count: 2, x: [40, 220], y: [450, 520], scale: 0.7 }, drawEarlyConifer),
    populateArea(random, { count: 3, x: [180, 320], y: [500, 540], scale: 0.25 }, drawHorsetail),
    populateArea(random, { count: 4, x: [520, 1240], y: [560, 620], scale: 0.6 }, drawGypsum),
  ];
}
