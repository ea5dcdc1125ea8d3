import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useServices } from '@/context/services/ServicesContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { fetchCatalogue, loadCachedCatalogue } from '@/utils/catalogue/catalogueSource';
import type { Catalogue } from '@/utils/catalogue/parseCatalogue';

interface CatalogueContextValue {
  /** The latest response, or else the cached copy. */
  catalogue: Catalogue | null;
  /** True while there is no catalogue and one may still arrive. */
  isLoading: boolean;
  /** True when the last completed request failed. */
  isOffline: boolean;
  /** Never rejects. */
  refreshCatalogue(): Promise<unknown>;
}

const CatalogueContext = createContext<CatalogueContextValue | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only a request shows whether the host is reachable, and the injected services say when
      // to repeat it.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
    },
  });
}

function CatalogueQueries({ children }: PropsWithChildren): ReactElement {
  const { appLifecycle, catalogueApi, keyValueStore, networkMonitor } = useServices();
  const cachedQuery = useQuery({
    queryKey: ['cachedCatalogue'],
    queryFn: () => loadCachedCatalogue(keyValueStore),
  });
  const { data, isPending, isSuccess, errorUpdateCount, refetch } = useQuery({
    queryKey: ['catalogue'],
    queryFn: () => fetchCatalogue(catalogueApi, keyValueStore),
  });

  useEffect(() => networkMonitor.subscribe(() => void refetch()), [networkMonitor, refetch]);
  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (isForeground) void refetch();
      }),
    [appLifecycle, refetch],
  );

  const catalogue = data ?? cachedQuery.data ?? null;
  const isLoading = !catalogue && (isPending || cachedQuery.isPending);
  // Not `isError`, which a query without data clears for the duration of each retry.
  const isOffline = !isSuccess && errorUpdateCount > 0;
  return (
    <CatalogueContext value={{ catalogue, isLoading, isOffline, refreshCatalogue: refetch }}>
      {children}
    </CatalogueContext>
  );
}

export function CatalogueProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <CatalogueQueries>{children}</CatalogueQueries>
    </QueryClientProvider>
  );
}

export function useCatalogue(): CatalogueContextValue {
  return useRequiredContext(CatalogueContext, 'CatalogueProvider');
}
