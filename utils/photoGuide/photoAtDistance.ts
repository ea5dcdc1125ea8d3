import { findLastIndexAtMost } from '@/utils/route/binarySearch';

/** The index of the value in `photoDistancesM` (ascending, not empty) nearest to `distanceAlongM`. */
export function findPhotoIndexAtDistance(
  photoDistancesM: number[],
  distanceAlongM: number,
): number {
  const previousIndex = Math.max(0, findLastIndexAtMost(photoDistancesM, distanceAlongM));
  const nextIndex = Math.min(photoDistancesM.length - 1, previousIndex + 1);
  const midpointM = (photoDistancesM[previousIndex] + photoDistancesM[nextIndex]) / 2;
  return distanceAlongM <= midpointM ? previousIndex : nextIndex;
}
