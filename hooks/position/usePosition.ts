import { useStore } from 'zustand';

import { usePositionStore } from '@/context/position/PositionContext';
import type { PositionState } from '@/utils/position/types';

/**
 * Re-renders only when the selected value changes (`Object.is`). Wrap a selector that builds an
 * object or array in zustand's `useShallow`.
 */
export function usePosition<Selection>(selector: (state: PositionState) => Selection): Selection {
  return useStore(usePositionStore().stateStore, selector);
}
