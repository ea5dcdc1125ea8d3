import type { CurrentRock } from '@/utils/position/types';

import { usePosition } from './usePosition';

/** The rock that the timescale follows. The reference changes only with the rock or the source. */
export function useCurrentRock(): CurrentRock | null {
  return usePosition((state) => state.virtualRock ?? state.locatedRock);
}
