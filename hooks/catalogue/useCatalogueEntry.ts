import { useCatalogue } from '@/context/downloads/CatalogueProvider';
import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';

export function useCatalogueEntry(walkId: string): CatalogueEntry | undefined {
  return useCatalogue().catalogue?.entries.find((entry) => entry.walkId === walkId);
}
