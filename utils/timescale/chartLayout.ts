import { TIME_INTERVALS, type TimeInterval } from '@/constants/timescale/intervals';
import { interpolate } from '@/utils/geodesy/interpolate';
import { findLastIndexAtMost } from '@/utils/route/binarySearch';

import { findAncestors, LEAF_INTERVALS } from './findInterval';

const HEIGHT_PER_MA = 0.3;

export interface ChartBand {
  interval: TimeInterval;
  /** 0 for an eon, 1 for an era and 2 for a period. */
  column: number;
  top: number;
  height: number;
}

/** The vertical layout of the timescale, with the present at offset 0. */
export interface ChartLayout {
  /** The intervals without subdivisions, youngest first. */
  rows: ChartBand[];
  /** The eons and eras that have subdivisions. */
  rails: ChartBand[];
  height: number;
  /** The age and offset of each row boundary, ascending. Time is linear between boundaries. */
  boundaryAgesMa: number[];
  boundaryOffsets: number[];
}

type Boundaries = Pick<ChartLayout, 'boundaryAgesMa' | 'boundaryOffsets'>;

export function getOffsetAtAge(
  { boundaryAgesMa, boundaryOffsets }: Boundaries,
  ageMa: number,
): number {
  const index = findLastIndexAtMost(boundaryAgesMa, ageMa);
  if (index === boundaryAgesMa.length - 1) return boundaryOffsets[index];
  const fraction =
    (ageMa - boundaryAgesMa[index]) / (boundaryAgesMa[index + 1] - boundaryAgesMa[index]);
  return interpolate(boundaryOffsets[index], boundaryOffsets[index + 1], fraction);
}

/** Each row's height is proportional to its duration, but at least `minRowHeight`. */
export function createChartLayout(minRowHeight: number): ChartLayout {
  const leaves = [...LEAF_INTERVALS].reverse();
  const boundaries = { boundaryAgesMa: [0], boundaryOffsets: [0] };
  let height = 0;
  for (const { startMa, endMa } of leaves) {
    height += Math.max(minRowHeight, Math.round((startMa - endMa) * HEIGHT_PER_MA));
    boundaries.boundaryAgesMa.push(startMa);
    boundaries.boundaryOffsets.push(height);
  }

  function createBand(interval: TimeInterval): ChartBand {
    const top = getOffsetAtAge(boundaries, interval.endMa);
    const bottom = getOffsetAtAge(boundaries, interval.startMa);
    return { interval, column: findAncestors(interval).length, top, height: bottom - top };
  }

  return {
    ...boundaries,
    height,
    rows: leaves.map(createBand),
    rails: TIME_INTERVALS.filter((interval) => !leaves.includes(interval)).map(createBand),
  };
}
