import type { Random } from '../../../random';
import {
  fillCircles,
  fillPath,
  fillRectangle,
  type Markup,
  placeMarkup,
  strokePath,
} from '../../svg/elements';
import { createArray } from '../../svg/geometry';
import { DARK_TIMBER_COLOR, drawPoleSign, TIMBER_COLOR } from '../signs';
import {
  BRICK_COLOR,
  drawArches,
  drawHall,
  drawWindows,
  OPENING_COLOR,
  SLATE_COLOR,
  STONE_COLOR,
  TILE_COLOR,
} from './parts';

const LIMEWASH_COLOR = '#f7f0de';

function drawHouse(wallColor: string, roofColor: string, doorColor: string): Markup {
  const timberFrame =
    'M-88 -2V-122M-34 -2V-122M34 -2V-122M108 -2V-122M-88 -66H108M-88 -3H108M-34 -66L0 -120L34 -66';
  return [
    fillRectangle([42, -218], [22, 44], BRICK_COLOR),
    fillRectangle([39, -222], [28, 7], TILE_COLOR),
    drawHall({ left: -90, width: 200, height: 128, wallColor, roofColor }),
    wallColor === LIMEWASH_COLOR ? strokePath(timberFrame, '#38302c', 5) : '',
    drawWindows([
      [-76, -108],
      [56, -108],
      [-76, -54],
      [56, -54],
    ]),
    drawArches([[0, 0]], 30, 56, doorColor),
  ];
}

export function drawCottage(random: Random): Markup {
  return drawHouse(
    random.pickItem([LIMEWASH_COLOR, LIMEWASH_COLOR, BRICK_COLOR, STONE_COLOR, '#f0d4b4']),
    random.pickItem([SLATE_COLOR, TILE_COLOR, '#b09460']),
    random.pickItem(['#2f6a58', '#a83a30', '#35598a']),
  );
}

function drawPicnicTable(x: number, parasolColor: string): Markup {
  return placeMarkup({ at: [x, 34] }, [
    strokePath('M-26 0L-12 -34M26 0L12 -34M0 -34V-92', DARK_TIMBER_COLOR, 4),
    strokePath('M-28 -35H28M-42 -17H42', TIMBER_COLOR, 6),
    fillPath('M-52 -80Q0 -128 52 -80Z', parasolColor),
    fillPath('M-18 -80Q-10 -100 0 -104Q10 -100 18 -80Z', '#fff8e8'),
  ]);
}

export function drawCafe(): Markup {
  const stripes = createArray(5, (index) => `M${-80 + index * 42} -88h21l3 24q-12 10-24 0Z`);
  return [
    drawHall({ left: -90, width: 220, height: 100, wallColor: '#f3e2c0', roofColor: SLATE_COLOR }),
    drawWindows([
      [-70, -52],
      [-40, -52],
      [52, -52],
      [82, -52],
    ]),
    fillRectangle([6, -60], [30, 60], '#2f6a58'),
    fillPath('M-84 -88H124L130 -64H-90Z', '#fff8e8'),
    fillPath(stripes, '#c8483a'),
    drawPoleSign(-180, '#6a4630', [
      fillPath('M-14 -9H9V2Q9 10-2 10Q-14 10-14 2Z', '#ffffff'),
      strokePath('M9 -6q11 3 0 10M-14 15H11', '#ffffff', 3),
    ]),
    drawPicnicTable(-84, '#e8a83a'),
    drawPicnicTable(120, '#c8483a'),
  ];
}

export function drawToilets(): Markup {
  return [
    drawHall({ left: -60, width: 180, height: 96, wallColor: STONE_COLOR, roofColor: SLATE_COLOR }),
    fillPath('M-34 0V-70H8V0ZM52 0V-70H94V0Z', '#2f6a58'),
    fillCircles(
      [
        [-13, -50, 7],
        [73, -50, 7],
      ],
      '#ffffff',
    ),
    drawPoleSign(-150, '#2860a8', [
      fillCircles(
        [
          [-10, -13, 4],
          [10, -13, 4],
        ],
        '#ffffff',
      ),
      fillPath('M-15 -7h10v13h-2v11h-6v-11h-2ZM7 -7h6l5 16h-5v8h-6v-8h-5Z', '#ffffff'),
    ]),
  ];
}

/** Draws a barn with a hop kiln. */
export function drawFarm(): Markup {
  return [
    fillRectangle([80, -140], [90, 140], BRICK_COLOR),
    fillPath('M72 -138L118 -240H132L178 -138Z', SLATE_COLOR),
    fillPath('M116 -238L120 -268L136 -260L134 -238ZM132 -254H160V-249H132Z', '#fbf6ea'),
    drawWindows([[116, -112]]),
    drawHall({ left: -110, width: 200, height: 100, wallColor: '#6a5040', roofColor: TILE_COLOR }),
    strokePath(
      createArray(6, (index) => `M-108 ${-12 - index * 14}H88`),
      '#54402f',
      2,
    ),
    drawArches([[-10, 0]], 70, 80, OPENING_COLOR),
    fillPath('M-40 0V-22H-8V-38H22V0Z', '#e0bc64'),
  ];
}
