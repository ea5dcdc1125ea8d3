import type { Photo } from '@/utils/walkPackage/contentSchemas';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

const MAX_FINISH_DISTANCE_M = 50;

/** True for the last photo, unless it is far enough from the route's end to need a direction. */
export function isFinishPhoto({ photos, rockProfile }: PackageData, photo: Photo): boolean {
  return (
    photo.seq === photos.length - 1 &&
    rockProfile.lengthM - photo.distanceAlongM <= MAX_FINISH_DISTANCE_M
  );
}
