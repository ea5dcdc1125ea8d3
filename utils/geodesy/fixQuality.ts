import type { LocationFix } from './types';

const MAX_USABLE_ACCURACY_M = 50;

export function isUsableFix(fix: Pick<LocationFix, 'accM'>): boolean {
  return fix.accM <= MAX_USABLE_ACCURACY_M;
}
