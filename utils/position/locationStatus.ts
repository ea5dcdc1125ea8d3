import type { LocationAccess } from '@/services/LocationSource';
import { isUsableFix } from '@/utils/geodesy/fixQuality';
import type { LocationFix } from '@/utils/geodesy/types';

import type { LocationStatus } from './types';

export const STALE_FIX_AGE_S = 30;

/** Returns the first obstacle to a good fix, in the order in which the walker can remove them. */
export function getLocationStatus(
  access: LocationAccess | null,
  fix: LocationFix | null,
  fixAgeS: number,
): LocationStatus {
  if (!access) return 'checking';
  if (access.permission !== 'granted') return access.permission;
  if (!access.areServicesEnabled) return 'servicesOff';
  if (!access.isPrecise) return 'approximate';
  if (!fix) return 'noFix';
  if (fixAgeS >= STALE_FIX_AGE_S) return 'stale';
  return isUsableFix(fix) ? 'good' : 'poor';
}
