import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';
import { findPeriodAtAge } from '@/utils/timescale/findInterval';

import { OLDER_ROCKS } from './rocks/olderRocks';
import type { RockUnitDefinition } from './rocks/types';
import { YOUNGER_ROCKS } from './rocks/youngerRocks';

export type RockUnitId = keyof typeof OLDER_ROCKS | keyof typeof YOUNGER_ROCKS;

export const ROCK_UNITS: Record<RockUnitId, RockUnitDefinition> = {
  ...OLDER_ROCKS,
  ...YOUNGER_ROCKS,
};

/** Oldest first. */
export const ROCK_UNIT_IDS = Object.keys(ROCK_UNITS) as RockUnitId[];

export interface RockAge {
  period: { id: string; name: string };
  /** Such as "425 million years". */
  ageText: string;
}

export function describeRockAge(rockUnitId: RockUnitId): RockAge {
  const [ageBaseMa, ageTopMa] = ROCK_UNITS[rockUnitId].ageRangeMa;
  const ageMa = calculateMidpointAgeMa({ ageBaseMa, ageTopMa });
  return {
    period: findPeriodAtAge(ageMa),
    ageText: ageMa < 1 ? 'under a million years' : `${Math.round(ageMa)} million years`,
  };
}
