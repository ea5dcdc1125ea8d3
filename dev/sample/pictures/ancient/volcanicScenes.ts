import type { Random } from '../../random';
import { drawCharnia } from '../organisms/charnia';
import {
  fillCircles,
  fillGlow,
  fillGradient,
  fillPath,
  type Markup,
  outlinePath,
  placeMarkup,
  strokePath,
} from '../svg/elements';
import { createArray, type Point } from '../svg/geometry';
import { traceCircles } from '../svg/pathData';
import { clusterCircles } from '../svg/scatter';
import { drawRipples, drawSeaFloor, drawSky, drawSpeckles, drawWater, DUSK_SKY } from './backdrops';
import { drawTerrain, populateArea, SCENE_WIDTH } from './layout';

const LAVA_COLOR = '#ff8a2c';

/** Draws billows that rise and spread from the origin. */
function drawPlume(random: Random, color: string): Markup {
  const billows = createArray(6, (index) =>
    clusterCircles(
      random,
      6,
      [index ** 2 * 7, -16 - index * 26],
      [8 + index * 14, 10 + index * 2],
      14 + index * 5,
    ),
  );
  return fillCircles(billows.flat(), color);
}

function drawVolcano(random: Random): Markup {
  return [
    placeMarkup({ at: [0, -150] }, [drawPlume(random, '#6c5c6c'), fillGlow([0, 0, 70], '#ffb040')]),
    fillPath('M-300 0Q-110 -50-30 -156L-8 -148L28 -158Q110 -50 300 0Z', '#6a5258'),
    fillPath('M28 -158Q110 -50 300 0H70Q20 -70 28 -158Z', '#54424e'),
    fillPath(
      'M-28 -156L-8 -148L24 -157Q30 -110 66 -70Q20 -96 6 -130Q-20 -116-34 -84Q-70 -66-96 -36Q-74 -76-46 -96Z',
      LAVA_COLOR,
    ),
  ];
}

export function drawVolcanicArc(random: Random): Markup {
  const x = random.getNumber(520, 700);
  const crust = ['#7c5c54', '#94685c', '#6c5460', '#54445c'].map((color, index) =>
    drawTerrain(random, 356 + index * 72, 4 + index * 5, color),
  );
  const conduits =
    'M0 -60Q-16 -130 0 -200V-326M-150 -40Q-230 -90-250 -130H-380M150 -40Q390 -70 400 -258M-6 -140H110';
  const crystals = clusterCircles(random, 60, [0, 30], [250, 46], 5).map(
    ([crystalX, y, size]) =>
      `M${crystalX} ${y}l${size * 2} ${-size}l${size} ${size}l${-size * 2} ${size}Z`,
  );
  return [
    drawSky(random, DUSK_SKY, 2),
    fillGradient(`M0 300H${SCENE_WIDTH}V380H0Z`, ['#9cb4c8', '#3c78a0']),
    drawRipples(random, 20, [308, 345], '#ffffff50'),
    placeMarkup({ at: [x - 440, 312], scale: 0.42 }, drawVolcano(random)),
    placeMarkup({ at: [x + 400, 362], scale: 0.62 }, drawVolcano(random)),
    placeMarkup({ at: [x, 364], scale: 1.1 }, drawVolcano(random)),
    crust,
    drawSpeckles(random, 150, [380, 720], '#ffffff1c'),
    placeMarkup({ at: [x, 535] }, [
      fillGlow([0, 0, 380], '#e8582c'),
      strokePath(conduits, '#d8482c', 18),
      strokePath(conduits, '#ffb040', 7),
      fillGradient(
        'M-290 20C-290 -60-140 -60-60 -76C40 -100 280 -70 290 10C300 110-290 120-290 20Z',
        ['#ffe070', LAVA_COLOR, '#c8382c'],
      ),
      fillPath(crystals.slice(0, 36), '#fff0d0'),
      fillPath(crystals.slice(36), '#4c3038'),
    ]),
  ];
}

function drawPillow(at: Point, isMolten: boolean): Markup {
  return placeMarkup({ at }, [
    outlinePath(traceCircles([[0, 0, 58]], 0.66), '#434856', '#262a36', 4),
    strokePath('M-36 -14Q-20 -30 10 -28', '#6c7484', 6),
    strokePath(
      'M-6 -14L8 2L0 18L12 32M8 2L34 -2L46 10M0 18L-26 16',
      isMolten ? LAVA_COLOR : '#2c303c',
      isMolten ? 6 : 3,
    ),
  ]);
}

export function drawSeaFloorLava(random: Random): Markup {
  const pillows = createArray(6, (row) =>
    createArray(row + 2, (column) =>
      drawPillow(
        [
          340 + (column - (row + 1) / 2) * 94 + random.getNumber(-14, 14),
          380 + row * 48 + random.getNumber(-8, 8),
        ],
        random.getBoolean(0.9 - row * 0.17),
      ),
    ),
  );
  return [
    drawWater(random, -20, ['#3c8cac', '#1c5478', '#143450']),
    drawSeaFloor(random, '#1c4868', '#5c7470'),
    placeMarkup({ at: [340, 340], scale: 1.3 }, drawPlume(random, '#c8dce448')),
    fillGlow([340, 370, 230], LAVA_COLOR),
    fillGradient(traceCircles([[340, 350, 56]], 0.7), ['#ffe070', '#e8482c']),
    pillows,
    populateArea(random, { count: 5, x: [740, 1240], y: [545, 620], scale: 0.27 }, () =>
      drawCharnia(random.pickItem(['#e05c70', '#e8983c', '#b47cd4'])),
    ),
  ];
}
