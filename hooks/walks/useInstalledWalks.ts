import { useLibraryState } from '@/hooks/downloads/useLibraryState';
import { findInstalledWalk } from '@/utils/download/libraryStore';
import type { InstalledWalk } from '@/utils/download/types';

/** The reference changes only when a walk is installed, updated or deleted. */
export function useInstalledWalks(): InstalledWalk[] {
  return useLibraryState((state) => state.installedWalks);
}

export function useInstalledWalk(walkId: string | null): InstalledWalk | undefined {
  return useLibraryState((state) => findInstalledWalk(state, walkId));
}
