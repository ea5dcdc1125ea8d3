import { darkenColor } from '../../svg/color';
import { fillPath, type Markup, placeMarkup, strokePath } from '../../svg/elements';
import { offsetPoint, sampleRange } from '../../svg/geometry';
import { traceCircles, traceLine } from '../../svg/pathData';
import type { ViewContext } from '../context';
import { drawShrub } from '../trees';
import {
  BRICK_COLOR,
  drawArches,
  drawHall,
  drawMasonry,
  OPENING_COLOR,
  SLATE_COLOR,
} from './parts';

/** Draws a winding tower about 330 units tall, with its back stays on the right. */
export function drawHeadframe(): Markup {
  const spokes = sampleRange(0, 150, 6, (angleDeg) =>
    traceLine([offsetPoint([-70, -286], angleDeg, 44), offsetPoint([-70, -286], angleDeg, -44)]),
  );
  const bracing =
    'M-122 -8L-34 -92L-108 -176L-46 -256M-26 -8L-114 -92L-40 -176L-102 -256M-114 -92H14M-108 -176H-14';
  return [
    strokePath([spokes, 'M-114 -286V0'], '#30343a', 2.5),
    strokePath(traceCircles([[-70, -286, 44]]), '#30343a', 7),
    strokePath(bracing, '#7c3428', 5),
    strokePath('M-124 0L-102 -260M-24 0L-46 -260L56 0M-118 -260H-28M-70 -260V-286', '#943e2c', 10),
  ];
}

export function drawColliery(): Markup {
  return [
    fillPath('M176 0L182 -270H202L210 0Z', darkenColor(BRICK_COLOR, 0.15)),
    drawHall({ left: 90, width: 130, height: 104, wallColor: BRICK_COLOR, roofColor: SLATE_COLOR }),
    drawArches(
      [
        [126, -26],
        [182, -26],
      ],
      26,
      56,
      OPENING_COLOR,
    ),
    strokePath('M-40 -320L120 -110', '#30343a', 2.5),
    drawHeadframe(),
  ];
}

export function drawLimeKiln(context: ViewContext): Markup {
  const { palette } = context;
  const color = '#bdb6a2';
  return [
    fillPath('M-230 4Q-170 -190-40 -204Q180 -226 320 4Z', darkenColor(palette.ground, 0.14)),
    placeMarkup({ at: [90, -186], scale: 0.8 }, drawShrub(context, palette.foliage[0])),
    fillPath('M-150 6L-136 -164L-60 -172L-50 -162L60 -170L150 -160L166 6Z', color),
    drawMasonry([-134, -160], [290, 160]),
    drawArches(
      [
        [-62, 6],
        [78, 6],
      ],
      104,
      122,
      '#dad4c2',
    ),
    drawArches(
      [
        [-62, 6],
        [78, 6],
      ],
      78,
      108,
      '#5a544c',
    ),
    drawArches(
      [
        [-58, 6],
        [82, 6],
      ],
      46,
      70,
      '#26242a',
    ),
    placeMarkup({ at: [-160, 12], scale: 0.55 }, drawShrub(context, palette.foliage[1])),
  ];
}
