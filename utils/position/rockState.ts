import { isUsableFix } from '@/utils/geodesy/fixQuality';
import type { LocationFix } from '@/utils/geodesy/types';
import { findRockUnit } from '@/utils/geology/rockIndex';

import type { RockState } from './types';
import type { WalkSpatialIndex } from './walkSpatialIndex';

const CONFIRMATION_FIX_COUNT = 3;

/** Any fix gives the rock underfoot, but only usable fixes count towards confirming it. */
export function resolveRockState(
  index: WalkSpatialIndex,
  fix: LocationFix,
  previous: RockState | null,
): RockState {
  const rockUnit = findRockUnit(index.rockIndex, fix);
  const previousFixCount = previous?.rockUnit === rockUnit ? previous.rockFixCount : 0;
  const rockFixCount = previousFixCount + (isUsableFix(fix) ? 1 : 0);
  const isConfirmed = rockUnit !== null && rockFixCount >= CONFIRMATION_FIX_COUNT;
  const confirmedRockUnit = isConfirmed ? rockUnit : (previous?.confirmedRockUnit ?? null);
  return { rockUnit, confirmedRockUnit, rockFixCount };
}
