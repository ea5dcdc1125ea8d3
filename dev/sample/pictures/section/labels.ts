import { clamp } from '@/utils/geodesy/interpolate';

import { fillRectangle, type Markup, outlinePath, strokePath } from '../svg/elements';
import { createArray, type Point } from '../svg/geometry';
import { traceCircles, traceLine } from '../svg/pathData';
import type { SectionLabel } from '../types';
import { GROUND_TOP, INK_COLOR, projectPoint, SECTION_WIDTH } from './frame';
import { drawCenteredText, measureText, type TextStyle } from './text';

const LABEL_STYLE: TextStyle = { font: 'medium', size: 38, color: INK_COLOR };
const LABEL_HEIGHT = 56;
const ROW_PITCH = 68;
const ROW_COUNT = 3;
const PADDING = 18;
const GAP = 14;

export interface LabelBox {
  text: string;
  target: Point;
  left: number;
  right: number;
  top: number;
}

/** Lists the boxes that a label may occupy directly above its target, lowest and centred first. */
function listCandidates({ text, target: sectionTarget }: SectionLabel): LabelBox[] {
  const target = projectPoint(sectionTarget);
  const width = measureText(text, LABEL_STYLE) + PADDING * 2;
  return createArray(ROW_COUNT, (row) =>
    [width / 2, PADDING, width - PADDING].map((offset) => {
      const left = clamp(target[0] - offset, GAP, SECTION_WIDTH - GAP - width);
      return {
        text,
        target,
        left,
        right: left + width,
        top: GROUND_TOP - 20 - (row + 1) * ROW_PITCH,
      };
    }),
  ).flat();
}

function isOverlapping(first: LabelBox, second: LabelBox): boolean {
  return (
    first.top === second.top && first.left < second.right + GAP && second.left < first.right + GAP
  );
}

function isLeaderCovered(box: LabelBox, cover: LabelBox): boolean {
  const [x] = box.target;
  return cover.top > box.top && x > cover.left - GAP / 2 && x < cover.right + GAP / 2;
}

function isObstructing(first: LabelBox, second: LabelBox): boolean {
  return (
    isOverlapping(first, second) || isLeaderCovered(first, second) || isLeaderCovered(second, first)
  );
}

/** Backtracks through the candidates for one box a label with no conflict between any two. */
function searchLayout(
  candidateLists: LabelBox[][],
  hasConflict: (first: LabelBox, second: LabelBox) => boolean,
  chosen: LabelBox[] = [],
): LabelBox[] | null {
  if (chosen.length === candidateLists.length) return chosen;
  for (const candidate of candidateLists[chosen.length]) {
    if (chosen.some((box) => hasConflict(box, candidate))) continue;
    const layout = searchLayout(candidateLists, hasConflict, [...chosen, candidate]);
    if (layout) return layout;
  }
  return null;
}

/** Positions labels without overlap. A leader line passes behind a label only where it must. */
export function layOutLabels(labels: SectionLabel[]): LabelBox[] {
  const candidateLists = labels.map(listCandidates);
  const layout =
    searchLayout(candidateLists, isObstructing) ?? searchLayout(candidateLists, isOverlapping);
  if (!layout) {
    const texts = labels.map(({ text }) => text).join(', ');
    throw new RangeError(`labels do not fit in ${ROW_COUNT} rows without overlap: ${texts}`);
  }
  return layout;
}

export function drawLabels(boxes: LabelBox[]): Markup {
  const leaders = boxes.map(({ target, top }) =>
    traceLine([[target[0], top + LABEL_HEIGHT], target]),
  );
  return [
    strokePath(leaders, '#ffffff90', 7),
    strokePath(leaders, INK_COLOR, 3),
    outlinePath(traceCircles(boxes.map(({ target }) => [...target, 8])), INK_COLOR, '#ffffff', 3),
    boxes.map(({ text, left, right, top }) => [
      fillRectangle([left, top + 3], [right - left, LABEL_HEIGHT], '#1b191724', 14),
      fillRectangle([left, top], [right - left, LABEL_HEIGHT], '#ffffff', 14),
      drawCenteredText(text, [(left + right) / 2, top + LABEL_HEIGHT / 2], LABEL_STYLE),
    ]),
  ];
}
