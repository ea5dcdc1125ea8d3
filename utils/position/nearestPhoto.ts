import { findPointsWithin, type NearbyPoint } from '@/utils/geodesy/pointIndex';
import type { LatLon } from '@/utils/geodesy/types';
import type { Photo } from '@/utils/walkPackage/contentSchemas';

import type { NearestPhoto, RouteProgress } from './types';
import type { WalkSpatialIndex } from './walkSpatialIndex';

const MAX_PHOTO_DISTANCE_M = 150;
/** Photos whose distances differ by at most this much are equally near. */
const TIE_TOLERANCE_M = 15;
/** An equally near photo that is this much further away along the route is on another leg. */
const MIN_LEG_SEPARATION_M = 2 * TIE_TOLERANCE_M;

/** Of equally near photos from two legs of the route, returns the one on the walker's leg. */
export function findNearestPhoto(
  index: WalkSpatialIndex,
  position: LatLon,
  progress: RouteProgress | null,
): NearestPhoto | null {
  const nearby = findPointsWithin(index.photoIndex, position, MAX_PHOTO_DISTANCE_M);
  if (nearby.length === 0) return null;
  const { point, distanceM } = progress
    ? selectOnCurrentLeg(nearby, progress.distanceAlongM)
    : nearby[0];
  return { photo: point, distanceM };
}

/** `nearby` must be non-empty and sorted nearest first. */
function selectOnCurrentLeg(
  nearby: NearbyPoint<Photo>[],
  distanceAlongM: number,
): NearbyPoint<Photo> {
  const getSeparationM = ({ point }: NearbyPoint<Photo>): number =>
    Math.abs(point.distanceAlongM - distanceAlongM);
  return nearby
    .filter(({ distanceM }) => distanceM <= nearby[0].distanceM + TIE_TOLERANCE_M)
    .reduce((selected, next) =>
      getSeparationM(selected) - getSeparationM(next) > MIN_LEG_SEPARATION_M ? next : selected,
    );
}
