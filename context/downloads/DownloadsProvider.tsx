import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useServices } from '@/context/services/ServicesContext';
import { useSettings } from '@/context/settings/SettingsProvider';
import { useRequiredContext } from '@/context/useRequiredContext';
import { loadWalkLibrary, type WalkLibrary } from '@/utils/download/walkLibrary';

import { CatalogueProvider } from './CatalogueProvider';

const WalkLibraryContext = createContext<WalkLibrary | null>(null);

/** Mounts `children` once the installed walks are known, so that no badge starts out wrong. */
export function DownloadsProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { isWifiOnly } = useSettings();
  const [library, setLibrary] = useState<WalkLibrary | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    loadWalkLibrary(services).then(setLibrary, setLoadError);
  }, [services]);
  useEffect(() => library?.setWifiOnly(isWifiOnly), [library, isWifiOnly]);
  useEffect(() => library?.runQueue(), [library]);

  // The error boundary above offers a restart, which loads the library again.
  if (loadError) throw loadError;

  return (
    <CatalogueProvider>
      {library && <WalkLibraryContext value={library}>{children}</WalkLibraryContext>}
    </CatalogueProvider>
  );
}

export function useWalkLibrary(): WalkLibrary {
  return useRequiredContext(WalkLibraryContext, 'DownloadsProvider');
}
