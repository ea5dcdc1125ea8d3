/** Shelled cephalopods, centred on the origin, facing right and about 900 units long. */
import { fillPath, type Markup, outlinePath, placeMarkup, strokePath } from '../svg/elements';
import { createArray, offsetPoint, type Point } from '../svg/geometry';
import { formatPoint, traceCircles } from '../svg/pathData';
import { drawEye } from './eye';

const TENTACLES = [
  'M70 -34C150 -70 170 -130 236 -112',
  'M70 34C130 80 130 140 196 146',
  'M80 -16C170 -20 210 -76 282 -44',
  'M80 20C160 40 190 100 258 76',
  'M80 0C170 26 230 -16 296 22',
];

function drawHead(at: Point, color: string, edgeColor: string): Markup {
  return placeMarkup({ at }, [
    TENTACLES.map((pathData) => [
      strokePath(pathData, edgeColor, 32),
      strokePath(pathData, color, 22),
    ]),
    fillPath('M-30 -74C60 -90 124 -50 124 0C124 50 60 90-30 74Z', color),
    strokePath('M-30 -74Q50 -86 96 -52M-30 74Q50 86 92 56', edgeColor, 5),
    drawEye([54, -8], 36),
  ]);
}

export function drawNautiloid(): Markup {
  const edge = '#5c3428';
  const bands = createArray(12, (index) => {
    const [x, halfHeight] = [140 - index * 50, 86 - index * 7];
    const band = `M${x} ${-halfHeight}q26 ${halfHeight} 0 ${halfHeight * 2}l-50 -7V${7 - halfHeight}Z`;
    return outlinePath(band, index % 2 ? '#c4602f' : '#fbe8c4', edge, 4);
  });
  return [
    drawHead([160, 0], '#ec8c78', '#8c3c44'),
    bands,
    fillPath('M-440 -3L140 -66V-44Z', '#ffffff58'),
    fillPath('M-450 3L142 84L150 44Z', '#40202024'),
  ];
}

export function drawAmmonite(): Markup {
  const edge = '#5c3428';
  const ribCount = 84;
  const center: Point = [-130, -40];
  // A logarithmic spiral whose radius halves in each whorl, so that successive whorls touch.
  const getWhorlPoint = (ribIndex: number, fraction: number): string => {
    const angleDeg = ribIndex * 12;
    const radius = 330 * 0.5 ** (angleDeg / 360) * fraction;
    return formatPoint(offsetPoint(center, 165 + angleDeg, radius));
  };
  const ribs = createArray(ribCount, (index) => {
    const outline =
      `M${getWhorlPoint(index, 0.48)}Q${getWhorlPoint(index - 0.7, 0.76)} ${getWhorlPoint(index, 1)}` +
      `Q${getWhorlPoint(index + 0.5, 1.05)} ${getWhorlPoint(index + 1, 1)}L${getWhorlPoint(index + 1, 0.48)}Z`;
    const color = ['#f6dca4', '#e8a850', '#f6dca4', '#cf7838'][index % 4];
    return outlinePath(outline, color, edge, 5 - index * 0.035);
  });
  return [
    placeMarkup(
      { at: [-50, 196], scale: 1.15, rotationDeg: -14 },
      drawHead([0, 0], '#7c8cdc', '#383c84'),
    ),
    fillPath(traceCircles([[...center, 60]]), '#a85c30'),
    ribs,
  ];
}
