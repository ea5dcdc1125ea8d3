import { useStore } from 'zustand';

import { useDraftManager } from '@/context/reports/ReportsProvider';
import type { DraftState } from '@/utils/report/draftManager';

export function useDraftState<Selection>(selector: (state: DraftState) => Selection): Selection {
  return useStore(useDraftManager().store, selector);
}
