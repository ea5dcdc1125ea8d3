import { calculateBearingDeg, calculateDistanceM } from '@/utils/geodesy/distance';
import type { LatLon } from '@/utils/geodesy/types';

import type { Direction } from './types';

export function calculateDirection(from: LatLon, to: LatLon): Direction {
  return { distanceM: calculateDistanceM(from, to), bearingDeg: calculateBearingDeg(from, to) };
}
