import type { TimeInterval } from '@/constants/timescale/intervals';
import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';
import type { RockSummary } from '@/utils/walkPackage/contentSchemas';

import { findAncestors, findPeriodAtAge } from './findInterval';

/** Allows for a source that dates its rocks by an older edition of the chart. */
const MAX_DURATION_RATIO = 1.25;

/**
 * The period of the rock's midpoint age. A rock whose age range is much longer than that period
 * gets the era or eon instead, because its data does not identify a period.
 */
export function findRockPeriod(rock: Pick<RockSummary, 'ageBaseMa' | 'ageTopMa'>): TimeInterval {
  const period = findPeriodAtAge(calculateMidpointAgeMa(rock));
  const candidates = [period, ...findAncestors(period)];
  const durationMa = rock.ageBaseMa - rock.ageTopMa;
  return (
    candidates.find(({ startMa, endMa }) => durationMa <= (startMa - endMa) * MAX_DURATION_RATIO) ??
    candidates[candidates.length - 1]
  );
}
