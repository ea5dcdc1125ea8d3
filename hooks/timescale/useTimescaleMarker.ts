import type { TimeInterval } from '@/constants/timescale/intervals';
import { useCurrentRock } from '@/hooks/position/useCurrentRock';
import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';
import type { CurrentRock } from '@/utils/position/types';
import { findPeriodAtAge } from '@/utils/timescale/findInterval';

export interface TimescaleMarker extends CurrentRock {
  ageMa: number;
  period: TimeInterval;
}

/** The current rock's position in time, or null until a rock has been found. */
export function useTimescaleMarker(): TimescaleMarker | null {
  const currentRock = useCurrentRock();
  if (!currentRock) return null;
  const ageMa = calculateMidpointAgeMa(currentRock.rockUnit);
  return { ...currentRock, ageMa, period: findPeriodAtAge(ageMa) };
}
