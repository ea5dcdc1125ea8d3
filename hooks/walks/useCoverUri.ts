import { useServices } from '@/context/services/ServicesContext';
import type { WalkListing } from '@/utils/catalogue/walkListings';
import { COVER_FILE } from '@/utils/walkPackage/packageLayout';

export function useCoverUri({ entry, installedWalk }: WalkListing): string | undefined {
  const { fileStore } = useServices();
  return installedWalk
    ? fileStore.getFileUri(`${installedWalk.directory}/${COVER_FILE}`)
    : entry?.coverDataUri;
}
