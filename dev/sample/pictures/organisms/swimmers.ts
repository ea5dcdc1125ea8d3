/** Aquatic vertebrates, centred on the origin, facing right and about 900 units long. */
import {
  clipMarkup,
  fillCircles,
  fillPath,
  type Markup,
  outlinePath,
  strokePath,
} from '../svg/elements';
import { createArray } from '../svg/geometry';
import { drawEye } from './eye';

export function drawCephalaspis(): Markup {
  const edge = '#2c4838';
  const body =
    'M140 -110C0 -130-160 -50-300 -40Q-380 -50-446 -140Q-420 -10-320 24C-180 70 0 100 140 90Z';
  const scales = createArray(15, (index) => `M${100 - index * 32} -130q-34 110 0 230`);
  return [
    outlinePath('M-230 -46Q-220 -120-262 -160Q-150 -150-110 -74Z', '#f0b450', edge, 5),
    outlinePath('M-424 -84Q-450 30-400 84Q-330 70-290 20Z', '#f0b450', edge, 5),
    fillPath(body, '#6ca468'),
    clipMarkup(body, [
      fillPath('M-400 0Q-100 50 160 30V120H-400Z', '#dce4a0'),
      strokePath(scales, '#3c704c', 5),
    ]),
    strokePath(body, edge, 6),
    outlinePath('M110 60Q20 60-50 160Q70 180 150 90Z', '#f0b450', edge, 5),
    outlinePath(
      'M440 40C430 -70 300 -160 170 -156Q70 -170-10 -196Q50 -130 96 -110Q60 -20 110 70Q70 120 0 196C200 170 440 150 440 40Z',
      '#d98c3c',
      '#6c3c20',
      6,
    ),
    strokePath('M90 152C240 132 412 116 414 40', '#f6c878', 14),
    fillCircles(
      [
        [170, 40, 9],
        [204, 70, 7],
        [160, -30, 7],
        [250, 80, 9],
        [150, -90, 8],
        [300, 70, 6],
        [204, 10, 6],
      ],
      '#b0682c',
    ),
    drawEye([300, -76], 30),
    drawEye([254, -44], 36),
  ];
}

export function drawIchthyosaur(): Markup {
  const [color, edge] = ['#4478a8', '#1c3454'];
  const body =
    'M470 -6L310 -44C270 -110 170 -150 40 -146C-110 -140-230 -50-340 -12L-344 24C-220 60-90 140 60 132C180 126 260 70 310 40L468 10Z';
  const teeth = createArray(9, (index) => `M${322 + index * 15} ${8 - index * 0.7}l6 11l6 -12Z`);
  return [
    outlinePath('M60 -140Q10 -240-80 -256Q-50 -190-80 -116Z', '#35628c', edge, 6),
    outlinePath(
      'M-320 4Q-370 -110-466 -160Q-420 -60-410 6Q-424 80-470 176Q-366 120-320 4Z',
      '#35628c',
      edge,
      6,
    ),
    outlinePath('M-130 80Q-170 160-226 174Q-216 110-190 60Z', '#35628c', edge, 6),
    fillPath(body, color),
    clipMarkup(body, [
      fillPath('M480 2L290 12C180 60-60 70-350 10V160H480Z', '#e4eef0'),
      strokePath('M-170 -56Q20 -150 190 -96', '#78a8cc', 16),
      fillCircles(
        [
          [-40, -30, 10],
          [10, -54, 8],
          [-90, -16, 8],
          [40, -16, 11],
          [-136, -14, 6],
        ],
        '#78a8cc',
      ),
    ]),
    strokePath(body, edge, 6),
    outlinePath(teeth, '#ffffff', edge, 2),
    strokePath('M466 2L300 10Q274 10 262 -2', edge, 5),
    outlinePath('M160 60C150 160 80 226 10 236C10 170 50 100 84 54Z', color, edge, 6),
    drawEye([232, -46], 38),
  ];
}
