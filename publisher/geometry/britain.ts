import { containsPosition } from '@/utils/geodesy/boundingBox';
import type { BoundingBox, LatLon } from '@/utils/geodesy/types';

const BRITAIN_BOUNDS: BoundingBox = [-9, 49, 2.5, 61.5];

/** True if the position would be in Britain with its latitude and longitude exchanged. */
export function hasSwappedAxes({ lat, lon }: LatLon): boolean {
  return containsPosition(BRITAIN_BOUNDS, { lat: lon, lon: lat });
}
