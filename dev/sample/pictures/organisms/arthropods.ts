/** Extinct arthropods, centred on the origin and about 900 units long. */
import { darkenColor, lightenColor } from '../svg/color';
import {
  fillCircles,
  fillPath,
  type Markup,
  mirrorMarkup,
  outlinePath,
  placeMarkup,
  strokePath,
} from '../svg/elements';
import { createArray, type Point, sampleBezier } from '../svg/geometry';
import { traceCircles, traceLeaf } from '../svg/pathData';
import { drawEye } from './eye';

/** Draws a trilobite from above, with its head at the top. */
export function drawTrilobite(color = '#d9822f'): Markup {
  const [edge, pale] = [darkenColor(color, 0.5), lightenColor(color, 0.4)];
  const segments = createArray(8, (index) => {
    const level = 7 - index;
    const [y, width] = [-120 + level * 50, 215 - level * level * 1.4];
    const pleura = `M0 ${y}H${width * 0.6}Q${width} ${y} ${width + 12} ${y + 84}Q${width * 0.8} ${y + 50} ${width * 0.55} ${y + 54}H0Z`;
    const halfAxis = 66 - level * 4;
    return [
      mirrorMarkup([
        strokePath(`M${width - 20} ${y + 30}l48 -8l26 30`, darkenColor(color, 0.25), 9),
        outlinePath(pleura, level % 2 ? color : darkenColor(color, 0.1), edge, 5),
        strokePath(`M${halfAxis + 16} ${y + 30}H${width * 0.66}`, lightenColor(color, 0.25), 7),
      ]),
      outlinePath(
        `M${-halfAxis} ${y}H${halfAxis}v50q${-halfAxis} 26 ${-halfAxis * 2} 0Z`,
        pale,
        edge,
        5,
      ),
    ];
  });
  return [
    mirrorMarkup(strokePath('M36 -330C60 -440 150 -460 230 -410', edge, 10)),
    outlinePath('M-132 270Q-110 380-18 392L0 452L18 392Q110 380 132 270Z', color, edge, 5),
    mirrorMarkup(strokePath('M30 310L104 322M24 340L72 360', edge, 4)),
    outlinePath('M-34 270Q-28 360 0 384Q28 360 34 270Z', pale, edge, 5),
    segments,
    outlinePath(
      'M0 -352C180 -352 280 -240 286 -100Q290 -20 268 50Q256 -50 218 -104Q0 -78-218 -104Q-256 -50-268 50Q-290 -20-286 -100C-280 -240-180 -352 0 -352Z',
      color,
      edge,
      6,
    ),
    strokePath(
      'M-258 -120C-246 -240-160 -326 0 -326C160 -326 246 -240 258 -120',
      lightenColor(color, 0.25),
      10,
    ),
    outlinePath(
      'M0 -318C110 -318 84 -200 62 -94Q0 -76-62 -94C-84 -200-110 -318 0 -318Z',
      pale,
      edge,
      5,
    ),
    strokePath('M-68 -136h36M68 -136h-36M-74 -176h34M74 -176h-34', edge, 5),
    drawEye([-146, -196], 42),
    drawEye([146, -196], 42),
  ];
}

/** Draws a eurypterid from above, with its head at the top. */
export function drawSeaScorpion(): Markup {
  const [color, edge] = ['#c8553a', '#5c2420'];
  const spine = sampleBezier(
    [
      [0, -150],
      [0, 60],
      [-10, 230],
      [110, 320],
    ],
    11,
  );
  const segments = spine.map((at, index) => {
    const halfWidth = [112, 122, 124, 118, 106, 88, 68, 56, 47, 40, 34][index];
    const plate = `M${-halfWidth} -24H${halfWidth}l6 62Q0 46 ${-halfWidth - 6} 38Z`;
    return placeMarkup({ at, rotationDeg: -(index ** 2) * 0.52 }, [
      outlinePath(plate, index % 2 ? color : '#dc7448', edge, 5),
      fillCircles(
        [
          [-halfWidth * 0.4, 18, 7],
          [0, 20, 9],
          [halfWidth * 0.4, 18, 7],
        ],
        '#f6c888',
      ),
    ]);
  });
  const drawLimb = (pathData: string, width: number): Markup => [
    strokePath(pathData, edge, width + 10),
    strokePath(pathData, '#e89058', width),
  ];
  return [
    mirrorMarkup([
      drawLimb('M80 -250L150 -276L200 -254M90 -220L170 -228L216 -196', 10),
      drawLimb('M96 -180L190 -140L232 -90', 22),
      outlinePath(traceLeaf([216, -110], [300, 60], 0.42), '#e89058', edge, 5),
      drawLimb('M34 -290L84 -350L150 -366', 18),
      outlinePath(
        'M134 -360C130 -430 190 -470 262 -462L226 -440L218 -422L198 -416L186 -394L216 -392L230 -402L282 -404C246 -346 170 -330 134 -360Z',
        color,
        edge,
        5,
      ),
    ]),
    outlinePath(traceLeaf([112, 320], [290, 430], 0.36), '#e89058', edge, 5),
    strokePath('M130 331L266 415', edge, 4),
    segments.reverse(),
    outlinePath(
      'M-112 -150C-124 -280-70 -318 0 -318C70 -318 124 -280 112 -150Q0 -132-112 -150Z',
      '#dc7448',
      edge,
      6,
    ),
    drawEye([-56, -250], 30),
    drawEye([56, -250], 30),
  ];
}

/** Draws Anomalocaris swimming to the right. */
export function drawAnomalocaris(): Markup {
  const [color, edge] = ['#e2604c', '#702c38'];
  const roots = sampleBezier(
    [
      [-290, -30],
      [-160, 30],
      [0, -10],
      [130, -30],
    ],
    9,
  );
  const drawFlaps = (reach: number, flapColor: string): Markup =>
    roots.map(([x, y], index) => {
      const length = reach * (0.55 + 0.45 * Math.sin(index * 0.3));
      return outlinePath(traceLeaf([x + 14, y], [x - 60, y + length], 0.34), flapColor, edge, 4);
    });
  const drawAppendage = (at: Point, rotationDeg: number, limbColor: string): string => {
    const joints = sampleBezier(
      [
        [0, 0],
        [150, -10],
        [190, 150],
        [70, 190],
      ],
      11,
    );
    const spines = joints
      .slice(2)
      .map(([x, y]) => traceLeaf([x, y], [x + (50 - x) * 0.62, y + (90 - y) * 0.62], 0.14));
    return placeMarkup({ at, rotationDeg }, [
      outlinePath(spines, '#fbe8c0', edge, 3),
      joints.map(([x, y], index) =>
        outlinePath(traceCircles([[x, y, 28 - index * 1.6]]), limbColor, edge, 4),
      ),
    ]);
  };
  const tailTips: Point[] = [
    [-400, -190],
    [-450, -110],
    [-440, -20],
  ];
  return [
    tailTips.map((tip) => outlinePath(traceLeaf([-280, -30], tip, 0.3), '#f6a860', edge, 4)),
    drawFlaps(-170, '#e88c58'),
    drawFlaps(210, '#f6b870'),
    drawAppendage([270, -30], -22, '#c84c44'),
    strokePath('M240 -70L272 -142', edge, 20),
    drawEye([276, -156], 34),
    outlinePath(
      'M-316 -38C-200 -20-40 -90 150 -100C260 -110 310 -60 296 -16C280 36 180 44 90 44C-80 70-220 50-316 -38Z',
      color,
      edge,
      6,
    ),
    strokePath(
      roots
        .slice(1)
        .map(
          ([x, y], index) =>
            `M${x} ${y - 22 - index * 5.5}q-18 ${28 + index * 5} 0 ${54 + index * 10}`,
        ),
      '#b8443c',
      6,
    ),
    strokePath('M-120 -28Q20 -70 170 -80', '#ffffff48', 12),
    drawAppendage([240, 14], 16, color),
    strokePath('M200 -40L180 -122', edge, 22),
    drawEye([178, -138], 42),
  ];
}

/** Draws the griffinfly Meganeura from above, with its head at the top. */
export function drawMeganeura(): Markup {
  const edge = '#1c4c54';
  const drawWing = (y: number, rotationDeg: number): string =>
    placeMarkup({ at: [20, y], rotationDeg }, [
      outlinePath('M0 0C120 -34 400 -62 436 -14C450 40 200 78 60 36Z', '#d6f0f0', edge, 5),
      fillPath('M340 -38Q420 -40 432 -12Q434 14 346 34Q370 0 340 -38Z', '#f2b24c'),
      strokePath(
        [
          'M0 0Q220 -26 430 -16M0 0Q220 14 400 16M20 10Q140 44 280 44',
          createArray(
            9,
            (index) =>
              `M${70 + index * 34} ${-14 - index * 2.6}l-10 ${48 + Math.min(index, 4) * 6}`,
          ),
        ],
        '#5c9ca4',
        2.5,
      ),
    ]);
  const abdomen = createArray(9, (index) =>
    outlinePath(
      traceCircles([[0, 300 - index * 44, 15 + index * 1.5]], 1.5),
      index % 2 ? '#2c9c8c' : '#f2c84c',
      edge,
      4,
    ),
  );
  return [
    mirrorMarkup([
      strokePath('M20 -170L84 -220L96 -270M6 316L22 366', edge, 8),
      drawWing(-84, 14),
      drawWing(-140, -14),
    ]),
    abdomen,
    outlinePath(traceCircles([[0, -116, 48]], 1.6), '#2c9c8c', edge, 5),
    strokePath('M-18 -160V-80M18 -160V-80', '#f2c84c', 9),
    outlinePath(traceCircles([[0, -222, 46]]), '#2c9c8c', edge, 5),
    drawEye([-38, -234], 32),
    drawEye([38, -234], 32),
  ];
}
