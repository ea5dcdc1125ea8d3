import type { InstalledWalk } from '@/utils/download/types';
import type { CatalogueEntry, WalkDetails } from '@/utils/walkPackage/catalogueSchema';

/** A walk that is in the catalogue, installed, or both. */
export interface WalkListing {
  /** Of the installed version when there is one, because that is the version that opens. */
  details: WalkDetails;
  entry?: CatalogueEntry;
  installedWalk?: InstalledWalk;
}

export function createWalkListing(
  entry: CatalogueEntry | undefined,
  installedWalk: InstalledWalk | undefined,
): WalkListing | undefined {
  const details = installedWalk?.details ?? entry;
  return details && { details, entry, installedWalk };
}

/** Walks with stages come first, then the catalogue's order, then walks that have left it. */
export function listWalks(
  entries: CatalogueEntry[],
  installedWalks: InstalledWalk[],
): WalkListing[] {
  const walkIds = new Set([...entries, ...installedWalks].map((walk) => walk.walkId));
  const listings = [...walkIds].flatMap(
    (walkId) =>
      createWalkListing(
        entries.find((entry) => entry.walkId === walkId),
        installedWalks.find((walk) => walk.walkId === walkId),
      ) ?? [],
  );
  return [...listings.filter(hasStages), ...listings.filter((listing) => !hasStages(listing))];
}

export function hasStages({ details }: WalkListing): boolean {
  return details.stages.length > 0;
}

/** A walk that was published without heights has a profile of zeros, and an unknown ascent. */
export function hasElevations({ rockProfile }: WalkDetails): boolean {
  return rockProfile.elevationsM.some((elevationM) => elevationM !== 0);
}
