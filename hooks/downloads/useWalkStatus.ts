import { useCatalogueEntry } from '@/hooks/catalogue/useCatalogueEntry';
import { useInstalledWalk } from '@/hooks/walks/useInstalledWalks';
import { hasMissingFiles } from '@/utils/download/libraryStore';
import { getWalkStatus, type WalkStatus } from '@/utils/download/walkStatus';

import { useLibraryState } from './useLibraryState';

/** Does not re-render on a progress tick. */
export function useWalkStatus(walkId: string): WalkStatus {
  const job = useLibraryState(({ jobs }) => jobs.get(walkId));
  const installedVersion = useInstalledWalk(walkId)?.installedVersion;
  const catalogueVersion = useCatalogueEntry(walkId)?.version;
  const isIncomplete = useLibraryState((state) => hasMissingFiles(state, walkId));
  return getWalkStatus({ job, installedVersion, catalogueVersion, isIncomplete });
}
