import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { type Markup, outlinePath } from '../svg/elements';
import { interpolatePolyline, type Point, sampleRange } from '../svg/geometry';
import { traceCircles } from '../svg/pathData';
import type { CrossSection, SectionPoint, SectionUnit } from '../types';
import {
  GROUND_BOTTOM,
  INK_COLOR,
  MARGIN,
  projectPoint,
  SECONDARY_INK_COLOR,
  SECTION_WIDTH,
} from './frame';
import { fillUnit } from './lithology';
import { drawCenteredText, drawText, fitTextStyle, type TextStyle } from './text';

const NAME_STYLE: TextStyle = { font: 'medium', size: 40, color: INK_COLOR };
const DETAIL_STYLE: TextStyle = { font: 'regular', size: 33, color: SECONDARY_INK_COLOR };
const NUMBER_STYLE: TextStyle = { font: 'medium', size: 34, color: INK_COLOR };
const BADGE_RADIUS = 24;
const KEY_TOP = GROUND_BOTTOM + 36;
const ROW_HEIGHT = 104;
const COLUMN_WIDTH = (SECTION_WIDTH - MARGIN) / 2;
const TEXT_INDENT = 116;

function listKeyUnits({ units }: CrossSection): SectionUnit[] {
  return units.filter((unit, index) => units.findIndex(({ name }) => name === unit.name) === index);
}

/** Returns the pixel row at which the key, and so the picture, ends. */
export function calculateKeyBottom(section: CrossSection): number {
  return KEY_TOP + Math.ceil(listKeyUnits(section).length / 2) * ROW_HEIGHT + 12;
}

function drawBadge(center: Point, keyIndex: number): Markup {
  return [
    outlinePath(traceCircles([[...center, BADGE_RADIUS]]), '#ffffff', INK_COLOR, 2.5),
    drawCenteredText(String(keyIndex + 1), center, NUMBER_STYLE),
  ];
}

function findVisibleUnit(
  { surface, units }: CrossSection,
  point: SectionPoint,
): SectionUnit | undefined {
  if (point[1] >= interpolatePolyline(surface, point[0])) return undefined;
  return units.findLast(({ outline }) =>
    booleanPointInPolygon(point, { type: 'Polygon', coordinates: [[...outline, outline[0]]] }),
  );
}

function measureNearestDistance(point: Point, others: Point[]): number {
  let nearestSquared = Infinity;
  for (const other of others) {
    nearestSquared = Math.min(
      nearestSquared,
      (point[0] - other[0]) ** 2 + (point[1] - other[1]) ** 2,
    );
  }
  return Math.sqrt(nearestSquared);
}

/** Returns the point of `inside` that is farthest from `outside`, the frame and `obstacles`. */
function findBadgeCenter(inside: Point[], outside: Point[], obstacles: Point[]): Point | undefined {
  const clearances = inside.map((point) => {
    const frameDistance = Math.min(point[0], SECTION_WIDTH - point[0], GROUND_BOTTOM - point[1]);
    return Math.min(
      measureNearestDistance(point, outside),
      measureNearestDistance(point, obstacles) - BADGE_RADIUS * 1.5,
      frameDistance - BADGE_RADIUS / 2,
    );
  });
  return inside[clearances.indexOf(Math.max(...clearances))];
}

/** Marks each visible unit with its number in the key. */
export function drawUnitBadges(section: CrossSection, obstacles: Point[]): Markup {
  const samples = sampleRange(0, 100, 71, (x) =>
    sampleRange(0, 100, 41, (y) => ({
      point: projectPoint([x, y]),
      name: findVisibleUnit(section, [x, y])?.name,
    })),
  ).flat();
  const occupied = [...obstacles];

  return listKeyUnits(section).map(({ name }, keyIndex) => {
    const inside = samples.filter((sample) => sample.name === name).map(({ point }) => point);
    const outside = samples.filter((sample) => sample.name !== name).map(({ point }) => point);
    const center = findBadgeCenter(inside, outside, occupied);
    if (!center) return '';
    occupied.push(center);
    return drawBadge(center, keyIndex);
  });
}

export function drawKey(section: CrossSection): Markup {
  const keyUnits = listKeyUnits(section);
  const rowCount = Math.ceil(keyUnits.length / 2);
  return keyUnits.map((unit, keyIndex) => {
    const left = MARGIN + Math.floor(keyIndex / rowCount) * COLUMN_WIDTH;
    const top = KEY_TOP + (keyIndex % rowCount) * ROW_HEIGHT;
    const drawLine = (text: string, baselineY: number, style: TextStyle): Markup =>
      drawText(
        text,
        [left + TEXT_INDENT, top + baselineY],
        fitTextStyle(text, style, COLUMN_WIDTH - TEXT_INDENT - MARGIN / 2),
      );
    return [
      fillUnit(`M${left} ${top}h96v78h-96Z`, { ...unit, dipDeg: 0 }),
      drawBadge([left + 48, top + 39], keyIndex),
      drawLine(unit.name, unit.detail ? 32 : 53, NAME_STYLE),
      unit.detail ? drawLine(unit.detail, 73, DETAIL_STYLE) : '',
    ];
  });
}
