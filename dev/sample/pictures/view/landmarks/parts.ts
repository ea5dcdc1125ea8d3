/** Parts that the buildings share. A building stands on the origin and is about 350 units wide. */
import { darkenColor, lightenColor } from '../../svg/color';
import {
  fillCircles,
  fillPath,
  fillRectangle,
  type Markup,
  outlinePath,
  strokePath,
} from '../../svg/elements';
import { createArray, type Point } from '../../svg/geometry';
import { SHADOW_COLOR } from '../palette';

export const BRICK_COLOR = '#b8623f';
export const STONE_COLOR = '#d2bf9a';
export const SLATE_COLOR = '#5a626e';
export const TILE_COLOR = '#94503a';
export const OPENING_COLOR = '#34363e';

export interface Hall {
  left: number;
  width: number;
  height: number;
  wallColor: string;
  roofColor: string;
}

/** Draws a pitched building with its front wall facing the camera and a gable on its left. */
export function drawHall({ left, width, height, wallColor, roofColor }: Hall): Markup {
  const [gableWidth, roofHeight] = [height * 0.6, height * 0.52];
  const ridgeX = left - gableWidth / 2;
  const ridgeY = -height - roofHeight;
  const courses = createArray(3, (index) => {
    const fraction = (index + 1) / 4;
    return `M${ridgeX + (gableWidth / 2) * fraction + 4} ${ridgeY + roofHeight * fraction}h${width - 4}`;
  });
  return [
    fillCircles([[left + width * 0.4, 2, width * 0.8]], SHADOW_COLOR, 0.08),
    fillPath(
      `M${left + 1} 0V${-height}L${ridgeX} ${ridgeY}L${left - gableWidth} ${-height}V-3Z`,
      darkenColor(wallColor, 0.22),
    ),
    fillRectangle([left, -height], [width, height], wallColor),
    fillRectangle([left, -height], [width, 10], SHADOW_COLOR),
    fillPath(
      `M${ridgeX} ${ridgeY}h${width}L${left + width + 10} ${3 - height}H${left - 2}Z`,
      roofColor,
    ),
    strokePath(courses, lightenColor(roofColor, 0.12), 2),
    strokePath(
      `M${ridgeX} ${ridgeY + 1}L${left - gableWidth - 4} ${3 - height}`,
      darkenColor(roofColor, 0.2),
      5,
    ),
  ];
}

/** Draws a casement window at each top-left corner. */
export function drawWindows(corners: Point[]): Markup {
  const panes = corners.map(
    ([x, y]) => `M${x} ${y}h30v28h-30ZM${x + 15} ${y}v28M${x} ${y + 13}h30`,
  );
  return outlinePath(panes, '#4c6476', '#fbf6ea', 3);
}

/** Draws an arched opening that stands on each base point. */
export function drawArches(bases: Point[], width: number, height: number, color: string): Markup {
  const arches = bases.map(
    ([x, y]) =>
      `M${x - width / 2} ${y}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y}Z`,
  );
  return fillPath(arches, color);
}

/** Draws a square tower with a shaded left face and battlements. */
export function drawTower(left: number, width: number, height: number, color: string): Markup {
  const merlons = createArray(
    4,
    (index) => `M${left + (index * 2 * width) / 7} ${1 - height}v-12h${width / 7}v12Z`,
  );
  return [
    fillRectangle([left, -height], [width, height], color),
    fillPath(merlons, color),
    fillRectangle([left, -height], [width * 0.22, height], SHADOW_COLOR),
    strokePath(
      [0.4, 0.66, 0.96].map((level) => `M${left} ${-height * level}h${width}`),
      darkenColor(color, 0.2),
      3,
    ),
  ];
}

/** Draws staggered masonry joints over a wall with the given top-left corner and size. */
export function drawMasonry([left, top]: Point, [width, height]: Point): Markup {
  const joints = createArray(Math.floor(height / 16), (row) =>
    createArray(
      Math.floor(width / 46),
      (column) => `M${left + 6 + column * 46 + ((row * 17) % 24)} ${top + 10 + row * 16}h16`,
    ),
  );
  return strokePath(joints, '#2c201828', 5);
}
