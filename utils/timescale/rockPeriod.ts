import type { TimeInterval } from '@/constants/timescale/intervals';
import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';
import type { RockSummary } from '@/utils/walkPackage/contentSchemas';

import { findPeriodAtAge } from './findInterval';

export function findRockPeriod(rock: RockSummary): TimeInterval {
  return findPeriodAtAge(calculateMidpointAgeMa(rock));
}
