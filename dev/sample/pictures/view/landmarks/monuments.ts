import { darkenColor, lightenColor } from '../../svg/color';
import {
  fillCircles,
  fillPath,
  fillRectangle,
  type Markup,
  placeMarkup,
  strokePath,
} from '../../svg/elements';
import { createArray, type Point } from '../../svg/geometry';
import type { ViewContext } from '../context';
import { SHADOW_COLOR } from '../palette';
import {
  drawArches,
  drawHall,
  drawMasonry,
  drawTower,
  OPENING_COLOR,
  SLATE_COLOR,
  STONE_COLOR,
  TILE_COLOR,
} from './parts';

const SANDSTONE_COLOR = '#bd7c5c';
const GLASS_COLOR = '#48586c';

export function drawChurch({ random }: ViewContext): Markup {
  const wallColor = random.pickItem([STONE_COLOR, SANDSTONE_COLOR]);
  const spire = [
    fillPath('M-132 -222L-94 -370L-56 -222Z', SLATE_COLOR),
    fillPath('M-132 -222L-94 -370L-106 -222Z', SHADOW_COLOR),
  ];
  return [
    drawHall({ left: -60, width: 230, height: 100, wallColor, roofColor: TILE_COLOR }),
    random.getBoolean(0.5) ? spire : '',
    drawTower(-138, 88, 226, wallColor),
    drawArches(
      [
        [-10, -28],
        [56, -28],
        [122, -28],
        [-88, -164],
      ],
      22,
      48,
      GLASS_COLOR,
    ),
    drawArches([[-88, 0]], 34, 60, '#54402f'),
    fillCircles([[-88, -120, 15]], '#2f4a78'),
    strokePath('M-88 -130V-120L-81 -116', '#f2c24a', 2.5),
    drawArches(
      [
        [10, 22],
        [64, 30],
        [130, 20],
      ],
      16,
      28,
      '#a8a498',
    ),
  ];
}

export function drawCathedral(): Markup {
  const color = '#e4d3ac';
  const bays = createArray(7, (index): Point => [-170 + index * 62, -22]);
  const tracePinnacle = (x: number, y: number, height: number): string =>
    `M${x - 8} ${y}v${-height / 2}l8 ${-height / 2}l8 ${height / 2}V${y}Z`;
  return [
    drawTower(-52, 116, 370, color),
    fillPath(
      [-44, 56].map((x) => tracePinnacle(x, -366, 84)),
      color,
    ),
    fillPath(
      [-18, 32].map((x) => tracePinnacle(x, -366, 60)),
      darkenColor(color, 0.14),
    ),
    drawArches(
      [
        [-8, -268],
        [32, -268],
        [-8, -172],
        [32, -172],
      ],
      22,
      68,
      GLASS_COLOR,
    ),
    drawHall({ left: -200, width: 440, height: 124, wallColor: color, roofColor: '#78828c' }),
    drawArches(bays, 28, 78, GLASS_COLOR),
    strokePath(
      bays.map(([x]) => `M${x} -22V-98M${x - 14} -66h28`),
      color,
      2.5,
    ),
    fillPath(
      bays.map(([x]) => tracePinnacle(x + 31, 0, 160)),
      darkenColor(color, 0.12),
    ),
  ];
}

/** Draws the leaning ruin of a keep. */
export function drawCastle(context: ViewContext): Markup {
  return [
    placeMarkup({ at: [-30, 6], rotationDeg: 13 }, [
      fillPath(
        'M-80 0V-250L-56 -268L-40 -244L-10 -290L30 -282L42 -230L70 -206L84 -130V0Z',
        SANDSTONE_COLOR,
      ),
      fillPath('M-80 0V-250L-56 -268L-40 -244V0Z', SHADOW_COLOR),
      drawMasonry([-76, -220], [150, 210]),
      drawArches(
        [
          [4, -170],
          [20, -70],
        ],
        22,
        50,
        OPENING_COLOR,
      ),
    ]),
    fillPath('M70 10V-70L110 -84L126 -56L170 -48L190 10Z', darkenColor(SANDSTONE_COLOR, 0.12)),
    fillPath('M-190 26Q-20 -34 220 26Q0 44-190 26Z', context.palette.ground),
  ];
}

export function drawObelisk(): Markup {
  return [
    fillCircles([[0, 0, 110]], SHADOW_COLOR, 0.12),
    fillPath(
      'M-70 0V-16H-52V-92H-60V-104H-34L-19 -400L0 -432L19 -400L34 -104H60V-92H52V-16H70V0Z',
      STONE_COLOR,
    ),
    fillPath('M-70 0V-16H-52V-92H-60V-104H-34L-19 -400L0 -432L-8 -104L-18 -92V0Z', SHADOW_COLOR),
    strokePath('M-52 -92H52M-52 -16H52', darkenColor(STONE_COLOR, 0.3), 3),
    fillRectangle([-6, -76], [44, 44], '#8c8470'),
  ];
}

export function drawTrigPoint(): Markup {
  return [
    fillCircles([[0, 0, 70]], SHADOW_COLOR, 0.16),
    fillPath('M-46 2V-10H-34L-20 -128H20L34 -10H46V2Z', '#f0ece0'),
    fillPath('M-46 2V-10H-34L-20 -128H-8L-12 -10V2Z', '#bcbab2'),
    fillPath('M2 -52h14v24h-14ZM-10 -132h20v4h-20Z', '#8a7448'),
    fillCircles([[6, -104, 3.5]], OPENING_COLOR),
  ];
}

export function drawToposcope(): Markup {
  return [
    fillCircles([[0, 0, 100]], '#a8a094', 0.2),
    fillPath('M-56 -4L-48 -104H48L56 -4Q0 14-56 -4Z', '#94847c'),
    drawMasonry([-52, -96], [104, 96]),
    fillCircles([[0, -104, 58]], '#6e625c', 0.26),
    fillCircles([[0, -109, 54]], '#c8a45c', 0.24),
    strokePath('M-40 -109H40M-22 -117L22 -101M22 -117L-22 -101', '#80642c', 1.5),
  ];
}

/** Draws the tiered banks and ditches of a hill fort. */
export function drawRamparts({ palette }: ViewContext): Markup {
  return createArray(4, (tier) => {
    const [halfWidth, topY] = [110 + tier * 78, -235 + tier * 56];
    const rim = `M${-halfWidth} ${topY + 14}Q0 ${topY - 22} ${halfWidth} ${topY + 10}`;
    const footY = Math.min(topY + 96, 14);
    const bank = `${rim}Q${halfWidth + 30} ${topY + 24} ${halfWidth + 86} ${footY}H${-halfWidth - 86}Q${-halfWidth - 30} ${topY + 28} ${-halfWidth} ${topY + 14}Z`;
    const shade = `M${-halfWidth - 40} ${topY + 54}Q0 ${topY + 2} ${halfWidth + 40} ${topY + 50}V${topY + 70}H${-halfWidth - 40}Z`;
    return [
      fillPath(bank, lightenColor(palette.ground, 0.08 + tier * 0.03)),
      tier < 3 ? fillPath(shade, darkenColor(palette.ground, 0.24)) : '',
      strokePath(rim, lightenColor(palette.ground, 0.45), 5),
    ];
  });
}
