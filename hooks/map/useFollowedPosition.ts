import { useState } from 'react';

import { usePosition } from '@/hooks/position/usePosition';
import { calculateDistanceM } from '@/utils/geodesy/distance';
import type { LatLon } from '@/utils/geodesy/types';

/** About two points at walking zoom. */
const MIN_CAMERA_MOVE_M = 6;

/**
 * The position that the camera centres on, or null. It ignores small movements, because a camera
 * animation for every fix would keep the map drawing, and drain the battery, even at rest.
 */
export function useFollowedPosition(isFollowing: boolean): LatLon | null {
  const [position, setPosition] = useState<LatLon | null>(null);
  const fix = usePosition((state) => (isFollowing ? state.fix : null));
  if (!fix && position) setPosition(null);
  if (fix && (!position || calculateDistanceM(position, fix) >= MIN_CAMERA_MOVE_M)) {
    setPosition({ lat: fix.lat, lon: fix.lon });
  }
  return position;
}
