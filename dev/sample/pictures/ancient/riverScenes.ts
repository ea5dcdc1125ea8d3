import { mixColors } from '@/utils/color/mixColors';

import type { Random } from '../../random';
import { drawMeganeura, drawSeaScorpion } from '../organisms/arthropods';
import { drawCephalaspis } from '../organisms/swimmers';
import { drawMammoth, drawRhynchosaur } from '../organisms/tetrapods';
import { fillCircles, fillGradient, type Markup } from '../svg/elements';
import { type Circle, createArray } from '../svg/geometry';
import {
  BLUE_SKY,
  drawChannel,
  drawMountains,
  drawMudCracks,
  drawRipples,
  drawSeaFloor,
  drawSky,
  drawSpeckles,
  drawWater,
  DUSK_SKY,
  HORIZON_Y,
  HOT_SKY,
} from './backdrops';
import {
  drawCooksonia,
  drawEarlyConifer,
  drawFern,
  drawHorsetail,
  drawScaleTree,
  drawSedge,
  drawTreeFern,
} from './landLife';
import {
  drawRock,
  drawTerrain,
  placeSubject,
  populateArea,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './layout';

const RIVER_COLOR = '#54a0c0';

function drawPlain(random: Random, color: string): Markup {
  return [
    drawTerrain(random, HORIZON_Y, 2, color),
    drawSpeckles(random, 110, [400, SCENE_HEIGHT], '#40201820'),
  ];
}

/** Draws a line of five-toed footprints that crosses the foreground. */
function drawTrackway(): Markup {
  const prints = createArray(7, (step): Circle[] => {
    const [x, y] = [330 + step * 52, 610 - step * 15 + (step % 2) * 22];
    const toes = createArray(5, (toe): Circle => [
      x + 19 - Math.abs(toe - 2) * 5,
      y - 11 + toe * 5,
      4,
    ]);
    return [[x, y, 10], ...toes];
  });
  return fillCircles(prints.flat(), '#50281c70', 0.55);
}

export function drawCoastalMudflat(random: Random): Markup {
  return [
    drawSky(random, random.pickItem([DUSK_SKY, BLUE_SKY]), 3),
    fillGradient(`M0 320H${SCENE_WIDTH}V380H0Z`, ['#b4d0d8', RIVER_COLOR]),
    drawRipples(random, 18, [328, 354], '#ffffff70'),
    drawPlain(random, '#b8745c'),
    drawMudCracks(random, 440, '#8c504470'),
    drawChannel(random, [760, 760], 720, RIVER_COLOR),
    populateArea(random, { count: 7, x: [0, 520], y: [390, 450], scale: 0.25 }, drawCooksonia),
    placeSubject(random, [760, 530], 0.3, drawSeaScorpion(), -76),
    populateArea(random, { count: 3, x: [20, 380], y: [540, 640], scale: 0.95 }, drawCooksonia),
    populateArea(random, { count: 1, x: [1160, 1270], y: [520, 600], scale: 0.9 }, drawCooksonia),
  ];
}

export function drawDevonianRiver(random: Random): Markup {
  return [
    drawSky(random, HOT_SKY, 3),
    drawMountains(random, 130, '#c8a09c', 260),
    drawTerrain(random, 262, 8, '#b86c50'),
    populateArea(random, { count: 13, y: [272, 296], scale: 0.5 }, drawCooksonia),
    drawWater(random, 315, ['#8cccb8', '#48948c', '#387474']),
    drawSeaFloor(random, '#387474', '#b88060'),
    populateArea(random, { count: 14, y: [560, 700], scale: 0.2 }, () =>
      drawRock(random, '#a88878'),
    ),
    placeSubject(random, [1020, 410], 0.22, drawCephalaspis(), -6),
    placeSubject(random, [520, 470], 0.52, drawCephalaspis(), 4),
  ];
}

export function drawCoalSwamp(random: Random): Markup {
  const mistColor = '#d4e4b4';
  const forest = [0.2, 0.45].map((nearness) =>
    populateArea(random, { count: 9, y: [430, 450], scale: 0.36 + nearness * 0.6 }, () =>
      drawScaleTree(
        mixColors(mistColor, '#48583c', nearness),
        mixColors(mistColor, '#2f7450', nearness),
      ),
    ),
  );
  const drawNearTree = (): Markup => drawScaleTree('#6c6040', '#2f7048');
  return [
    drawSky(random, ['#94c8b0', mistColor, '#f0f0c8'], 0),
    forest,
    drawTerrain(random, 430, 6, '#6c9858'),
    populateArea(random, { count: 11, y: [445, 465], scale: 0.4 }, drawHorsetail),
    fillGradient(`M0 470H${SCENE_WIDTH}V${SCENE_HEIGHT}H0Z`, ['#9cc4a0', '#2c6460']),
    drawRipples(random, 30, [485, 660], '#ffffff40'),
    fillCircles(
      [
        [90, 620, 340],
        [1220, 630, 300],
      ],
      '#3c5434',
      0.26,
    ),
    populateArea(random, { count: 2, x: [20, 300], y: [570, 620], scale: 1 }, drawNearTree),
    populateArea(random, { count: 2, x: [1000, 1270], y: [590, 630], scale: 1 }, drawTreeFern),
    populateArea(random, { count: 3, x: [0, 400], y: [630, 700], scale: 0.9 }, drawFern),
    populateArea(random, { count: 2, x: [940, 1280], y: [660, 710], scale: 0.9 }, drawFern),
    placeSubject(random, [640, 320], 0.46, drawMeganeura(), 22),
  ];
}

export function drawDrainedFloodplain(random: Random): Markup {
  return [
    drawSky(random, BLUE_SKY, 5),
    drawMountains(random, 120, '#a8bcc4'),
    drawPlain(random, '#a8705c'),
    populateArea(random, { count: 22, y: [366, 384], scale: 0.2 }, drawTreeFern),
    drawChannel(random, [560, 620], 420, RIVER_COLOR),
    populateArea(random, { count: 4, x: [780, 1260], y: [420, 480], scale: 0.45 }, drawHorsetail),
    populateArea(random, { count: 3, x: [0, 320], y: [470, 580], scale: 0.8 }, drawTreeFern),
    populateArea(random, { count: 4, x: [900, 1280], y: [560, 700], scale: 0.8 }, drawFern),
    populateArea(random, { count: 2, x: [0, 280], y: [640, 710], scale: 0.8 }, drawFern),
  ];
}

export function drawCarboniferousRiverPlain(random: Random): Markup {
  return [
    drawSky(random, BLUE_SKY, 4),
    drawMountains(random, 80, '#a8bcc4'),
    drawPlain(random, '#b88462'),
    populateArea(random, { count: 16, y: [366, 380], scale: 0.17 }, drawTreeFern),
    drawChannel(random, [680, 940], 520, RIVER_COLOR),
    drawTrackway(),
    populateArea(random, { count: 3, x: [250, 540], y: [410, 450], scale: 0.45 }, drawEarlyConifer),
    populateArea(random, { count: 2, x: [20, 280], y: [520, 600], scale: 0.95 }, drawTreeFern),
    populateArea(random, { count: 3, x: [1060, 1270], y: [450, 520], scale: 0.65 }, drawHorsetail),
    populateArea(random, { count: 3, x: [0, 360], y: [620, 700], scale: 0.7 }, drawFern),
  ];
}

export function drawBraidedRiver(random: Random): Markup {
  const drawCobble = (): Markup =>
    drawRock(random, random.pickItem(['#a87468', '#e0ccb4', '#8c6c70']));
  return [
    drawSky(random, random.pickItem([HOT_SKY, DUSK_SKY]), 2),
    drawMountains(random, 150, '#c8a0a0'),
    drawMountains(random, 60, '#bc8470'),
    drawPlain(random, '#d09464'),
    populateArea(random, { count: 50, y: [400, 700], scale: 0.07 }, drawCobble),
    [220, 1080, 520, 800].map((mouthX) => drawChannel(random, [640, mouthX], 230, RIVER_COLOR)),
    populateArea(random, { count: 12, y: [650, 720], scale: 0.26 }, drawCobble),
  ];
}

export function drawTriassicRiverPlain(random: Random): Markup {
  return [
    drawSky(random, HOT_SKY, 2),
    drawMountains(random, 100, '#ccaca4'),
    drawPlain(random, '#cc8858'),
    drawChannel(random, [760, 1060], 460, RIVER_COLOR),
    populateArea(random, { count: 6, x: [0, 640], y: [375, 400], scale: 0.3 }, drawEarlyConifer),
    populateArea(random, { count: 2, x: [20, 230], y: [500, 580], scale: 1 }, drawEarlyConifer),
    populateArea(random, { count: 4, x: [1040, 1280], y: [430, 500], scale: 0.45 }, drawHorsetail),
    placeSubject(random, [480, 585], 0.48, drawRhynchosaur()),
    populateArea(random, { count: 3, x: [0, 300], y: [660, 720], scale: 0.42 }, drawHorsetail),
  ];
}

export function drawIceAgeRiver(random: Random): Markup {
  return [
    drawSky(random, ['#84a8cc', '#c8dce8', '#f4f0e8'], 4),
    drawMountains(random, 90, '#eef4f8'),
    drawPlain(random, '#b0a878'),
    populateArea(random, { count: 12, y: [385, 660], scale: 1 }, () =>
      fillCircles(
        [
          [0, 0, 60],
          [44, 7, 44],
        ],
        '#f4f8fa',
        0.13,
      ),
    ),
    [880, 1160].map((mouthX) => drawChannel(random, [820, mouthX], 240, '#6c9cb8')),
    populateArea(random, { count: 2, x: [60, 300], y: [395, 415], scale: 0.11 }, drawMammoth),
    populateArea(random, { count: 22, x: [0, 760], y: [470, 710], scale: 0.6 }, drawSedge),
    placeSubject(random, [500, 580], 0.52, drawMammoth()),
  ];
}
