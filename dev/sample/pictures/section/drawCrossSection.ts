import { createRandom } from '../../random';
import {
  clipMarkup,
  createDocument,
  dashPath,
  fillCircles,
  fillGradient,
  fillPath,
  fillRectangle,
  type Markup,
  outlinePath,
  placeMarkup,
  strokePath,
} from '../svg/elements';
import { interpolatePolyline, type Point, smoothProfile } from '../svg/geometry';
import { traceArea, traceCurve, traceLine, tracePolygon } from '../svg/pathData';
import type { CrossSection } from '../types';
import { drawCottage } from '../view/landmarks/houses';
import { drawHeadframe } from '../view/landmarks/industry';
import {
  GROUND_BOTTOM,
  INK_COLOR,
  MARGIN,
  PAPER_COLOR,
  projectPoint,
  SECTION_WIDTH,
  SKY_TOP,
} from './frame';
import { calculateKeyBottom, drawKey, drawUnitBadges } from './key';
import { drawLabels, layOutLabels } from './labels';
import { fillUnit } from './lithology';
import { drawCenteredText, drawText, fitTextStyle, measureText, type TextStyle } from './text';

const TITLE_STYLE: TextStyle = { font: 'heading', size: 50, color: INK_COLOR };
const END_STYLE: TextStyle = { font: 'medium', size: 32, color: '#ffffff' };
const END_HEIGHT = 48;

function getSurfacePoint({ surface }: CrossSection, x: number): Point {
  return projectPoint([x, interpolatePolyline(surface, x)]);
}

function drawBoundaries({ boundaries = [] }: CrossSection): Markup {
  return boundaries.map(({ kind, points }) => {
    const line = traceLine(points.map(projectPoint));
    return kind === 'fault'
      ? [strokePath(line, '#ffffff', 12), strokePath(line, '#c4201c', 7)]
      : dashPath(line, INK_COLOR, 6, [16, 14]);
  });
}

function drawShafts(section: CrossSection): Markup {
  return (section.shafts ?? []).map(({ x, bottomY }) => {
    const [top, bottom] = [getSurfacePoint(section, x), projectPoint([x, bottomY])];
    const workings = `${traceLine([top, bottom])}m-50 0h100`;
    return [
      strokePath(workings, INK_COLOR, 16),
      strokePath(workings, PAPER_COLOR, 9),
      placeMarkup({ at: [top[0] + 18, top[1]], scale: 0.26 }, drawHeadframe()),
    ];
  });
}

function drawSymbols(section: CrossSection): Markup {
  const random = createRandom(section.title);
  const drawTree = (): Markup => [
    strokePath('M0 4V-16', '#54402f', 5),
    fillCircles(
      [
        [-9, -22, 12],
        [9, -22, 12],
        [0, -34, 13],
      ],
      '#3a7a44',
    ),
    fillCircles([[-4, -34, 8]], '#62a054'),
  ];
  return (section.symbols ?? []).map(({ kind, x }) => {
    const placeAt = (offsetX: number, scale: number, markup: Markup): string =>
      placeMarkup({ at: getSurfacePoint(section, x + offsetX), scale }, markup);
    if (kind === 'river')
      return placeAt(0, 1, outlinePath('M-40 -5H40Q26 20 0 20T-40 -5Z', '#58acdc', '#2c74a4', 3));
    if (kind === 'village')
      return [-2, 2].map((offsetX) => placeAt(offsetX, 0.2, drawCottage(random)));
    return [-2.4, 0, 2.4].map((offsetX) =>
      placeAt(offsetX, random.getNumber(0.85, 1.15), drawTree()),
    );
  });
}

function drawEndName(name: string, isRight: boolean): Markup {
  const width = measureText(name, END_STYLE) + 36;
  const [left, top] = [isRight ? SECTION_WIDTH - width : 0, GROUND_BOTTOM - END_HEIGHT];
  return [
    fillRectangle([left, top], [width, END_HEIGHT], '#1b1917d8'),
    drawCenteredText(name, [left + width / 2, top + END_HEIGHT / 2], END_STYLE),
  ];
}

/** Returns the points that unit numbers keep clear of: the leaders, shafts and end names. */
function listObstacles({ labels, shafts = [] }: CrossSection): Point[] {
  const lineEnds = [
    ...labels.map(({ target }) => target),
    ...shafts.map(({ x, bottomY }): Point => [x, bottomY]),
  ];
  const linePoints = lineEnds.flatMap(([x, y]) =>
    [0, 10, 20, 30, 40, 50, 60].map((rise): Point => [x, y + rise]),
  );
  const endPoints = [2, 6, 10, 90, 94, 98].map((x): Point => [x, 6]);
  return [...linePoints, ...endPoints].map(projectPoint);
}

/** Draws a labelled section with a numbered key. The height grows with the number of units. */
export function drawCrossSection(source: CrossSection): string {
  const section = { ...source, surface: smoothProfile(source.surface, 10) };
  const height = calculateKeyBottom(section);
  const surface = section.surface.map(projectPoint);
  const ground = traceArea(surface, GROUND_BOTTOM);
  return createDocument([0, 0, SECTION_WIDTH, height], SECTION_WIDTH, [
    fillRectangle([0, 0], [SECTION_WIDTH, height], PAPER_COLOR),
    drawText(
      section.title,
      [MARGIN, 74],
      fitTextStyle(section.title, TITLE_STYLE, SECTION_WIDTH - MARGIN * 2),
    ),
    fillGradient(`M0 ${SKY_TOP}H${SECTION_WIDTH}V${GROUND_BOTTOM}H0Z`, [
      '#a8d2ee',
      '#e4f1f4',
      '#f8f4e4',
    ]),
    fillPath(ground, '#d8d0c4'),
    clipMarkup(ground, [
      section.units.map((unit) => fillUnit(tracePolygon(unit.outline.map(projectPoint)), unit)),
      drawBoundaries(section),
    ]),
    strokePath(traceCurve(surface), '#5c9444', 9),
    drawSymbols(section),
    drawShafts(section),
    drawEndName(section.leftEnd, false),
    drawEndName(section.rightEnd, true),
    drawLabels(layOutLabels(section.labels)),
    drawUnitBadges(section, listObstacles(section)),
    drawKey(section),
  ]);
}
