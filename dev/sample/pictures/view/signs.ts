/** Signs and route furniture in centimetres, with the base at the origin. */
import {
  fillCircles,
  fillPath,
  fillRectangle,
  joinMarkup,
  type Markup,
  placeMarkup,
  strokePath,
} from '../svg/elements';
import type { Point } from '../svg/geometry';
import { SHADOW_COLOR } from './palette';

export const TIMBER_COLOR = '#9a7248';
export const DARK_TIMBER_COLOR = '#6c4e32';

/** Draws the trail's waymark: a red trilobite on a cream disc. */
export function drawWaymark(at: Point, radius: number): Markup {
  return placeMarkup({ at, scale: radius / 20 }, [
    fillCircles([[0, 0, 20]], '#fdf0d0'),
    fillPath('M-13 2Q-14 -15 0 -15Q14 -15 13 2L9 -4Q10 12 0 16Q-10 12-9 -4Z', '#b4491a'),
    strokePath('M-9 -4H9M-9 1H9M-8 6H8M-3 -10V12M3 -10V12', '#fdf0d0', 1.3),
  ]);
}

export function drawPost(x: number, height: number, width: number): Markup {
  const halfWidth = width / 2;
  return [
    fillCircles([[x, 0, width * 1.6]], SHADOW_COLOR, 0.25),
    fillPath(`M${x - halfWidth} 0V${-height}l${halfWidth} -5l${halfWidth} 5V0Z`, TIMBER_COLOR),
    fillPath(`M${x + 1} 0V${-height - 5}L${x + halfWidth} ${-height}V0Z`, DARK_TIMBER_COLOR),
  ];
}

/** Draws a fingerpost whose waymarked arm points to the right, or recedes if `pointsAhead`. */
export function drawFingerpost(pointsAhead: boolean): Markup {
  const arm = joinMarkup([
    fillPath('M0 -258H108L132 -236L108 -214H0Z', '#c4965a'),
    fillPath('M0 -218H112L108 -214H0Z', DARK_TIMBER_COLOR),
    strokePath('M20 -242H66M20 -230H54', '#fdf0d0', 4),
    drawWaymark([94, -237], 16),
  ]);
  return [
    fillPath('M0 -204H-62L-76 -192L-62 -180H0Z', DARK_TIMBER_COLOR),
    pointsAhead ? `<g transform="skewY(-32) scale(0.68 1)">${arm}</g>` : arm,
    drawPost(0, 272, 18),
  ];
}

export function drawWaymarkPost(): Markup {
  return [
    drawPost(0, 135, 30),
    drawWaymark([0, -110], 13),
    fillPath('M-8 -78L0 -90L8 -78H3V-68H-3V-78Z', '#ffd93b'),
  ];
}

export function drawInformationBoard(): Markup {
  return [
    drawPost(-68, 170, 12),
    drawPost(68, 170, 12),
    fillRectangle([-68, -162], [136, 96], DARK_TIMBER_COLOR),
    fillRectangle([-61, -155], [122, 82], '#fbf3de'),
    fillPath('M-55 -80V-118Q-36 -146-16 -126T14 -122V-80Z', '#7fb069'),
    fillPath('M-55 -80V-104L14 -114V-80Z', '#d98a5c'),
    fillPath('M-55 -80V-90L14 -100V-80Z', '#8c86b8'),
    strokePath('M22 -112H54M22 -102H54M22 -92H54M22 -82H42', '#8a8070', 3),
    drawWaymark([38, -136], 14),
    fillPath('M-88 -164L-72 -186H72L88 -164Z', '#5a4636'),
  ];
}

export function drawBench(): Markup {
  return [
    fillCircles([[0, 0, 100]], SHADOW_COLOR, 0.12),
    strokePath('M-64 -6V-92M64 -6V-92M-74 0V-44M74 0V-44', DARK_TIMBER_COLOR, 8),
    strokePath('M-76 -88H76M-76 -70H76', TIMBER_COLOR, 12),
    fillPath('M-76 -52H76L86 -38H-86Z', '#b88c58'),
  ];
}

/** Draws a square sign on a pole at `x`; `symbol` is centred on the origin and about 30 wide. */
export function drawPoleSign(x: number, color: string, symbol: Markup): Markup {
  return [
    strokePath(`M${x} 6V-120`, '#6a6e72', 5),
    fillRectangle([x - 27, -167], [54, 54], '#ffffff', 8),
    fillRectangle([x - 24, -164], [48, 48], color, 6),
    placeMarkup({ at: [x, -140] }, symbol),
  ];
}
