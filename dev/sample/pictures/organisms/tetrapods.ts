/** Land vertebrates, facing right and about 900 units long, with the feet on y = 0. */
import { darkenColor } from '../svg/color';
import {
  clipMarkup,
  fillCircles,
  fillGradient,
  fillPath,
  type Markup,
  outlinePath,
  placeMarkup,
  strokePath,
} from '../svg/elements';
import { createArray, offsetPoint, sampleRange } from '../svg/geometry';
import { formatPoint, traceLeaf, traceLine } from '../svg/pathData';
import { drawEye } from './eye';

const IVORY_COLOR = '#fff6e0';

function drawSprawlingLeg(x: number, color: string): Markup {
  const outline =
    'M-40 -140C-60 -100-50 -70-22 -52L-34 -14Q-38 0-20 0H62Q66 -18 20 -26L30 -66Q44 -100 30 -136';
  return placeMarkup({ at: [x, 0] }, [
    outlinePath(outline, color, darkenColor(color, 0.5), 6),
    fillPath('M54 -14L82 0H52ZM28 -12L52 2H24Z', IVORY_COLOR),
  ]);
}

/** Draws a long, low body with four legs, a pale belly and a striped back. */
function drawReptileBody(outline: string, color: string, bellyColor: string): Markup {
  const stripes = createArray(9, (index) =>
    traceLeaf([-280 + index * 54, -270], [-290 + index * 54, -110 - index * 6], 0.14),
  );
  return [
    drawSprawlingLeg(-70, darkenColor(color, 0.25)),
    drawSprawlingLeg(190, darkenColor(color, 0.25)),
    fillPath(outline, color),
    clipMarkup(outline, [
      fillPath('M-480 -30Q-260 -100-100 -104Q140 -90 280 -180L480 -190V0H-480Z', bellyColor),
      fillPath(stripes, darkenColor(color, 0.22)),
    ]),
    strokePath(outline, darkenColor(color, 0.5), 6),
    drawSprawlingLeg(-140, color),
    drawSprawlingLeg(110, color),
  ];
}

export function drawDimetrodon(): Markup {
  const edge = '#34442c';
  const tips = sampleRange(-66, 62, 15, (angleDeg) =>
    offsetPoint([-10, -150], angleDeg, 400 - angleDeg ** 2 * 0.045),
  );
  const scallops = tips.slice(1).map((tip) => `A40 40 0 0 0 ${formatPoint(tip)}`);
  const sail = `M-190 -150L${formatPoint(tips[0])}${scallops.join('')}L170 -170Z`;
  const spines = tips.map((tip, index) => traceLine([[-170 + index * 23, -160], tip]));
  const teeth = createArray(
    7,
    (index) => `M${324 + index * 18} ${-205 + index * 0.6}l7 ${index === 4 ? 30 : 19}l8 -18Z`,
  );
  return [
    fillGradient(sail, ['#d8402c', '#f08c3c', '#f8d470']),
    strokePath([sail, spines], '#7c3424', 6),
    drawReptileBody(
      'M-470 -50C-340 -70-270 -190-100 -212C40 -232 150 -214 230 -252C280 -316 360 -306 410 -274Q470 -256 462 -206Q456 -156 400 -152L290 -140C230 -110 180 -66 60 -62C-80 -52-150 -70-230 -66C-310 -50-390 -34-470 -50Z',
      '#7ca050',
      '#e8e0a4',
    ),
    outlinePath(teeth, IVORY_COLOR, edge, 3),
    strokePath('M460 -202L320 -206Q294 -208 284 -226', edge, 6),
    fillCircles([[434, -242, 6]], edge),
    drawEye([326, -258], 25, '#f8d470'),
  ];
}

export function drawRhynchosaur(): Markup {
  const edge = '#54341c';
  return [
    outlinePath('M410 -170Q450 -150 452 -186Q460 -120 396 -128Z', IVORY_COLOR, edge, 5),
    drawReptileBody(
      'M-460 -40C-340 -70-280 -210-110 -250C20 -280 130 -250 200 -244C220 -330 330 -340 390 -290Q432 -260 436 -210L404 -176L410 -132Q330 -96 240 -120C190 -80 150 -52 40 -48C-80 -40-160 -60-230 -62C-310 -46-390 -28-460 -40Z',
      '#cf8c48',
      '#f8e4b8',
    ),
    outlinePath(
      'M410 -266C470 -250 490 -180 462 -120Q446 -176 400 -190Q420 -226 410 -266Z',
      IVORY_COLOR,
      edge,
      5,
    ),
    strokePath('M402 -182Q320 -160 280 -196', edge, 6),
    fillCircles(
      [
        [250, -230, 9],
        [236, -196, 7],
        [256, -168, 6],
        [262, -280, 6],
      ],
      '#a8682c',
    ),
    drawEye([332, -254], 30),
  ];
}

export function drawMammoth(): Markup {
  const [color, shade, edge] = ['#94582f', '#6c3e24', '#40261c'];
  const traceLeg = (x: number): string => `M${x} -260l6 244q0 16 16 16h76q16 0 14 -18l10 -242Z`;
  const fringe = createArray(
    13,
    (index) => `l-16 ${44 + (index % 3) * 10}l-24 ${-44 - (index % 3) * 10}`,
  );
  const hair = createArray(
    26,
    (index) => `M${-300 + ((index * 89) % 390)} ${-430 + ((index * 53) % 200)}q-12 24-6 54`,
  );
  const drawTusk = (x: number, tuskColor: string): string =>
    placeMarkup(
      { at: [x, 0] },
      outlinePath(
        'M236 -364C270 -250 400 -230 424 -320Q434 -370 396 -424C480 -370 476 -220 370 -200C280 -190 216 -270 196 -346Z',
        tuskColor,
        '#8c7450',
        5,
      ),
    );
  return [
    outlinePath([traceLeg(-220), traceLeg(70)], shade, edge, 6),
    outlinePath([traceLeg(-330), traceLeg(-30)], color, edge, 6),
    fillCircles(
      [-296, -266, -236, 4, 34, 64].map((x) => [x, -13, 11]),
      '#e8d4b0',
    ),
    strokePath('M-340 -380Q-410 -330-400 -250', shade, 20),
    drawTusk(46, '#e8d8b4'),
    outlinePath(
      `M-350 -190C-400 -420-260 -490-120 -530C-40 -580 30 -590 80 -560L200 -380L170 -190${fringe.join('')}Z`,
      color,
      edge,
      6,
    ),
    strokePath(hair, shade, 7),
    outlinePath(
      'M60 -540C80 -660 220 -670 264 -560C300 -480 326 -400 320 -260C318 -170 330 -120 380 -136Q404 -110 376 -88C280 -60 250 -160 244 -250Q236 -320 190 -330C100 -330 40 -430 60 -540Z',
      '#a86838',
      edge,
      6,
    ),
    outlinePath(
      'M90 -590Q120 -680 190 -660Q250 -650 258 -572L222 -596L210 -562L180 -594L156 -560L138 -596Z',
      shade,
      edge,
      5,
    ),
    outlinePath('M116 -510C50 -540 30 -440 84 -404Q120 -420 116 -510Z', shade, edge, 5),
    strokePath('M268 -300h36M270 -180h32M268 -150l34 -6', shade, 5),
    drawTusk(0, IVORY_COLOR),
    drawEye([216, -484], 22),
  ];
}
