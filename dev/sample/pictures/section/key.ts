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

function measureDistance([firstX, firstY]: Point, [secondX, secondY]: Point): number {
  return Math.sqrt((firstX - secondX) ** 2 + (firstY - secondY) ** 2);
}

/** Numbers each unit at its visible point that is farthest from other units and from obstacles. */
export function drawUnitBadges(section: CrossSection, obstacles: Point[]): Markup {
  const samples = sampleRange(0, 100, 71, (x) =>
    sampleRange(0, 100, 61, (y) => ({
      point: projectPoint([x, y]),
      name: x % 100 === 0 || y === 0 ? undefined : findVisibleUnit(section, [x, y])?.name,
    })),
  ).flat();
  const badgeCenters: Point[] = [];

  return listKeyUnits(section).map(({ name }, keyIndex) => {
    const outside = samples.filter((sample) => sample.name !== name).map(({ point }) => point);
    const blockers = [...obstacles, ...badgeCenters];
    const [best] = samples
      .filter((sample) => sample.name === name)
      .map(({ point }) => {
        const measureNearest = (others: Point[]): number =>
          others.reduce(
            (nearest, other) => Math.min(nearest, measureDistance(point, other)),
            Infinity,
          );
        const frameDistance = Math.min(
          point[0],
          SECTION_WIDTH - point[0],
          GROUND_BOTTOM - point[1],
        );
        const obstacleDistance = Math.min(measureNearest(blockers), frameDistance * 1.5);
        return {
          point,
          clearance: Math.min(measureNearest(outside), obstacleDistance - BADGE_RADIUS * 2),
        };
      })
      .sort((first, second) => second.clearance - first.clearance);
    if (!best) return '';
    badgeCenters.push(best.point);
    return drawBadge(best.point, keyIndex);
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
