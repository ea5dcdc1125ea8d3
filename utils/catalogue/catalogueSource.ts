import type { CatalogueApi } from '@/services/CatalogueApi';
import type { KeyValueStore } from '@/services/KeyValueStore';

import { parseCatalogue, type Catalogue } from './parseCatalogue';

export const CACHED_CATALOGUE_KEY = 'cachedCatalogue';

/** Replaces the cached copy only with a response that parses. */
export async function fetchCatalogue(
  catalogueApi: CatalogueApi,
  keyValueStore: KeyValueStore,
): Promise<Catalogue> {
  const text = await catalogueApi.fetchCatalogueText();
  const catalogue = parseCatalogue(text);
  // A full disk must not hide a list that has arrived. The previous cached copy remains.
  await keyValueStore.setItem(CACHED_CATALOGUE_KEY, text).catch(() => undefined);
  return catalogue;
}

/** Resolves with null when the cached copy is absent or damaged. */
export async function loadCachedCatalogue(keyValueStore: KeyValueStore): Promise<Catalogue | null> {
  try {
    const text = await keyValueStore.getItem(CACHED_CATALOGUE_KEY);
    return text === null ? null : parseCatalogue(text);
  } catch {
    return null;
  }
}
