import { fillCircles, type Markup } from '../svg/elements';
import type { Point } from '../svg/geometry';

const PUPIL_COLOR = '#22202a';

export function drawEye([x, y]: Point, radius: number, irisColor = '#fffaf0'): Markup {
  return [
    fillCircles([[x, y, radius * 1.16]], '#22202a58'),
    fillCircles([[x, y, radius]], irisColor),
    fillCircles([[x + radius * 0.12, y, radius * 0.62]], PUPIL_COLOR),
    fillCircles([[x + radius * 0.32, y - radius * 0.26, radius * 0.22]], '#ffffff'),
  ];
}
