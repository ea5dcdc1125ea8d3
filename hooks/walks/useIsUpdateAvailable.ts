import { useCatalogueEntry } from '@/hooks/catalogue/useCatalogueEntry';
import { isUpdateAvailable } from '@/utils/download/walkStatus';

import { useInstalledWalk } from './useInstalledWalks';

export function useIsUpdateAvailable(walkId: string): boolean {
  const installedVersion = useInstalledWalk(walkId)?.installedVersion;
  const catalogueVersion = useCatalogueEntry(walkId)?.version;
  return isUpdateAvailable({ installedVersion, catalogueVersion });
}
