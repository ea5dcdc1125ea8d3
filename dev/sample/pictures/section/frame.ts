import { interpolate } from '@/utils/geodesy/interpolate';

import { type Point } from '../svg/geometry';
import type { SectionPoint } from '../types';

export const SECTION_WIDTH = 1400;
export const MARGIN = 40;
export const SKY_TOP = 112;
/** The pixel rows of section y = 100 and y = 0. The labels occupy the sky above the first. */
export const GROUND_TOP = 350;
export const GROUND_BOTTOM = 760;

export const INK_COLOR = '#1b1917';
export const SECONDARY_INK_COLOR = '#625c55';
export const PAPER_COLOR = '#fbf8f2';

export function projectPoint([x, y]: SectionPoint): Point {
  return [(x / 100) * SECTION_WIDTH, interpolate(GROUND_BOTTOM, GROUND_TOP, y / 100)];
}
