import { useMemo, type ReactElement } from 'react';

import { BUTTON_HEIGHT } from '@/constants/layout';
import { useFollowedPosition } from '@/hooks/map/useFollowedPosition';
import type { MapView } from '@/hooks/map/useMapView';
import { useTrackChunks } from '@/hooks/recording/useTrackChunks';
import type { MapCamera } from '@/services/MapRenderer';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { MAP_CREDIT_CLEARANCE } from './MapCredit';
import { WalkMap, type WalkMapProps } from './WalkMap';

export interface FollowingMapProps extends Pick<
  WalkMapProps,
  'variant' | 'overlays' | 'onPress' | 'onViewportChange'
> {
  walk: WalkContent;
  view: MapView;
  followZoom: number;
  /** The height of the title and banners. The dot is centred between them and the lowest controls. */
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
    const bottom = bottomInset + MAP_CREDIT_CLEARANCE + BUTTON_HEIGHT;
    const padding = { top: topInset, right: 0, bottom, left: 0 };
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
