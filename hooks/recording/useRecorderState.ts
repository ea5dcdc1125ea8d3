import { useStore } from 'zustand';

import { useServices } from '@/context/services/ServicesContext';
import type { RecorderState } from '@/utils/recording/recorder';

/** Re-renders only when the selected value changes. `session` changes with each stored point. */
export function useRecorderState<Selection>(
  selector: (state: RecorderState) => Selection,
): Selection {
  return useStore(useServices().recorder.store, selector);
}
