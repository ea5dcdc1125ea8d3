import { useMemo, type ReactElement } from 'react';

import { useFollowedPosition } from '@/hooks/map/useFollowedPosition';
import type { MapView } from '@/hooks/map/useMapView';
import { useTrackChunks } from '@/hooks/recording/useTrackChunks';
import type { MapCamera } from '@/services/MapRenderer';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { WalkMap, type WalkMapProps } from './WalkMap';

export interface FollowingMapProps extends Pick<
  WalkMapProps,
  'variant' | 'overlays' | 'onPress' | 'onViewportChange'
> {
  walk: WalkContent;
  view: MapView;
  followZoom: number;
  /** The height of whatever covers the top of the map, which the walker's dot stays below. */
  topInset: number;
  bottomInset: number;
}

/** The map with the walker and their track. A fix renders this component, and not its screen. */
export function FollowingMap({
  view,
  followZoom,
  topInset,
  ...mapProps
}: FollowingMapProps): ReactElement {
  const { isFollowing, fixedCamera } = view;
  const { bottomInset } = mapProps;
  const trackChunks = useTrackChunks(mapProps.walk.manifest.details.walkId);
  const center = useFollowedPosition(isFollowing);
  const camera = useMemo((): MapCamera => {
    const padding = { top: topInset, right: 0, bottom: bottomInset, left: 0 };
    return center ? { center, zoom: followZoom, padding } : fixedCamera;
  }, [center, followZoom, topInset, bottomInset, fixedCamera]);

  return (
    <WalkMap
      {...mapProps}
      camera={camera}
      interactive
      hasWalker
      trackChunks={trackChunks}
      onUserPan={() => view.holdCamera(camera)}
    />
  );
}
