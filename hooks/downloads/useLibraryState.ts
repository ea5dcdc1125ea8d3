import { useStore } from 'zustand';

import { useWalkLibrary } from '@/context/downloads/DownloadsProvider';
import type { LibraryState } from '@/utils/download/libraryStore';

/** Re-renders only when the selected value changes. */
export function useLibraryState<Selection>(
  selector: (state: LibraryState) => Selection,
): Selection {
  return useStore(useWalkLibrary().store, selector);
}
