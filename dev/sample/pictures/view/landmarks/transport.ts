import {
  fillCircles,
  fillPath,
  fillRectangle,
  type Markup,
  outlinePath,
  placeMarkup,
  strokePath,
} from '../../svg/elements';
import { type Circle, createArray } from '../../svg/geometry';
import { traceCircles } from '../../svg/pathData';
import { clusterCircles } from '../../svg/scatter';
import type { ViewContext } from '../context';
import { SHADOW_COLOR } from '../palette';
import { drawPoleSign } from '../signs';
import { drawOak } from '../trees';
import { BRICK_COLOR, drawArches, drawHall, drawMasonry, SLATE_COLOR, STONE_COLOR } from './parts';

const IRON_COLOR = '#282a2e';
const CREAM_COLOR = '#f4e6c0';

function drawCar(x: number, y: number, color: string): Markup {
  return placeMarkup({ at: [x, y] }, [
    fillCircles([[0, 0, 78]], SHADOW_COLOR, 0.1),
    fillPath('M-70 -12V-30Q-68 -38-44 -41L-24 -63H44Q62 -56 68 -36V-12Z', color),
    fillPath('M-35 -41L-20 -57H6V-41ZM12 -41V-57H41Q50 -52 54 -41Z', '#cfe4ee'),
    outlinePath(
      traceCircles([
        [-42, -11, 8],
        [42, -11, 8],
      ]),
      '#c8ccd0',
      IRON_COLOR,
      8,
    ),
  ]);
}

export function drawCarPark({ random }: ViewContext): Markup {
  const pickColor = (): string =>
    random.pickItem(['#c8483a', '#35598a', '#f0ece0', '#2f6a58', '#e8a83a']);
  return [
    fillPath('M-190 -44H230Q300 0 330 44H-170Q-230 0-190 -44Z', '#c2b8a4'),
    drawCar(130, -20, pickColor()),
    drawCar(-50, -14, pickColor()),
    drawCar(70, 28, pickColor()),
    drawPoleSign(-170, '#2860a8', strokePath('M-8 15V-14H2C15 -14 15 3 2 3H-8', '#ffffff', 6)),
  ];
}

function drawCarriage(left: number): Markup {
  const windows = createArray(6, (index) => `M${left + 12 + index * 27} -64h17v18h-17Z`);
  const wheels = [22, 46, 132, 156].map((x): Circle => [left + x, -10, 10]);
  return [
    fillCircles(wheels, IRON_COLOR),
    fillRectangle([left, -80], [178, 64], '#6a3428', 8),
    fillRectangle([left, -70], [178, 29], CREAM_COLOR),
    fillPath(windows, '#4c6476'),
  ];
}

/** Draws a steam train on y = 0 that heads left, with its engine near the origin. */
function drawTrain({ random }: ViewContext): Markup {
  const steam = createArray(5, (index) =>
    clusterCircles(
      random,
      5,
      [-130 + index * 42, -112 - Math.sqrt(index) * 34],
      [8 + index * 7, 4 + index * 3],
      10 + index * 4,
    ),
  );
  return [
    fillCircles(steam.flat(), '#fffffff0'),
    fillPath('M-142 -66V-100H-124V-66ZM-156 -26H8V-16H-156Z', IRON_COLOR),
    fillRectangle([-96, -84], [20, 24], '#d8a840', 9),
    fillRectangle([-152, -72], [110, 44], IRON_COLOR, 12),
    fillPath('M-120 -72H-48V-88H-6V-56H6V-24H-120Z', '#2a6444'),
    fillRectangle([-38, -78], [22, 20], CREAM_COLOR),
    strokePath('M-54 -89H0', IRON_COLOR, 5),
    outlinePath(
      traceCircles([
        [-118, -15, 14],
        [-80, -15, 14],
        [-42, -15, 14],
      ]),
      '#a83a30',
      IRON_COLOR,
      4,
    ),
    strokePath('M-118 -11H-42', '#d0d4d8', 3),
    drawCarriage(12),
    drawCarriage(196),
    drawCarriage(380),
  ];
}

export function drawRailway(context: ViewContext): Markup {
  return [
    fillRectangle([-1500, 0], [3000, 16], '#9c9080'),
    strokePath(
      createArray(100, (index) => `M${-1500 + index * 30} 6h12`),
      '#54402f',
      5,
    ),
    strokePath('M-1500 1H1500', '#4a4c52', 4),
    drawTrain(context),
  ];
}

export function drawStation(): Markup {
  const valance = createArray(20, (index) => `M${-112 + index * 13} -84h13v12l-6.5 7l-6.5 -7Z`);
  return [
    fillRectangle([70, -186], [20, 44], BRICK_COLOR),
    drawHall({
      left: -100,
      width: 236,
      height: 108,
      wallColor: STONE_COLOR,
      roofColor: SLATE_COLOR,
    }),
    drawArches(
      [
        [-60, -22],
        [96, -22],
      ],
      26,
      40,
      '#4c6476',
    ),
    drawArches([[18, 0]], 34, 62, '#6a3428'),
    fillPath([valance, 'M-104 -96H140L148 -83H-112Z'], CREAM_COLOR),
    strokePath('M-104 -70V0M140 -70V0', '#6a3428', 5),
    fillRectangle([-200, 0], [520, 16], BRICK_COLOR),
    strokePath('M-200 0H320', CREAM_COLOR, 4),
    fillRectangle([-210, 16], [540, 22], '#9c9080'),
    strokePath('M-210 23H330M-210 33H330', '#4a4c52', 3),
    strokePath('M-186 0V-200', '#fbf6ea', 7),
    fillRectangle([-186, -190], [52, 13], '#c8483a'),
    fillRectangle([-150, -190], [6, 13], '#fbf6ea'),
  ];
}

export function drawViaduct(context: ViewContext): Markup {
  const spans = createArray(
    7,
    (index) => `M${-220 + index * 110} -190h111V0h-13V-108a42 42 0 0 0-84 0V0h-14Z`,
  );
  return [
    placeMarkup({ at: [0, -190], scale: 0.6 }, drawTrain(context)),
    fillPath(spans, BRICK_COLOR),
    drawMasonry([-220, -186], [770, 34]),
    strokePath('M-220 -190H550', STONE_COLOR, 7),
    placeMarkup({ at: [-210, 4], scale: 0.72 }, drawOak(context)),
  ];
}

export function drawCanalBridge(): Markup {
  return [
    fillPath('M-190 0V-60Q0 -160 190 -60V0H84C84 -96-84 -96-84 0Z', BRICK_COLOR),
    strokePath('M-190 -60Q0 -160 190 -60M84 0C84 -96-84 -96-84 0', STONE_COLOR, 8),
  ];
}

export function drawNarrowboat(): Markup {
  return [
    fillCircles([[20, 6, 190]], '#14202e38', 0.08),
    fillRectangle([-104, -66], [250, 46], '#2a6444', 5),
    outlinePath('M70 -58H136V-32H70Z', '#b83c30', '#f2c24a', 3),
    outlinePath(
      traceCircles(createArray(4, (index) => [-76 + index * 38, -45, 8])),
      '#cfe4ee',
      '#d8a840',
      3,
    ),
    strokePath('M-106 -67H148', CREAM_COLOR, 5),
    strokePath('M30 -70V-88M176 -26V-52L154 -58', IRON_COLOR, 6),
    fillPath('M-170 -34Q-130 -24-100 -24H186L178 4H-136Q-160 -8-170 -34Z', IRON_COLOR),
  ];
}
