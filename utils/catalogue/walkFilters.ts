import type { WalkDetails } from '@/utils/walkPackage/catalogueSchema';

import type { WalkListing } from './walkListings';

export const DISTANCE_BANDS = ['short', 'medium', 'long'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

const MIN_MEDIUM_DISTANCE_KM = 8;
const MAX_MEDIUM_DISTANCE_KM = 16;

export interface WalkFilters {
  region: string | null;
  distanceBand: DistanceBand | null;
  isDownloadedOnly: boolean;
}

export const NO_FILTERS: WalkFilters = {
  region: null,
  distanceBand: null,
  isDownloadedOnly: false,
};

export function getDistanceBand(distanceKm: number): DistanceBand {
  if (distanceKm < MIN_MEDIUM_DISTANCE_KM) return 'short';
  return distanceKm <= MAX_MEDIUM_DISTANCE_KM ? 'medium' : 'long';
}

/** A walk that crosses several regions separates them with commas. */
function splitRegions({ region }: WalkDetails): string[] {
  return region
    .split(',')
    .map((name) => name.trim())
    .filter((name) => name !== '');
}

export function filterWalks(
  listings: WalkListing[],
  { region, distanceBand, isDownloadedOnly }: WalkFilters,
): WalkListing[] {
  return listings.filter(
    ({ details, installedWalk }) =>
      (region === null || splitRegions(details).includes(region)) &&
      (distanceBand === null || getDistanceBand(details.distanceKm) === distanceBand) &&
      (!isDownloadedOnly || installedWalk !== undefined),
  );
}

export function hasActiveFilter(filters: WalkFilters): boolean {
  return filters.region !== null || filters.distanceBand !== null || filters.isDownloadedOnly;
}

export function listRegions(listings: WalkListing[]): string[] {
  return [...new Set(listings.flatMap(({ details }) => splitRegions(details)))].sort();
}
