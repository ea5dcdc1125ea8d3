import { useMemo, type ReactElement } from 'react';

import type { MapView } from '@/hooks/map/useMapView';
import { usePosition } from '@/hooks/position/usePosition';
import { useTrackChunks } from '@/hooks/recording/useTrackChunks';
import type { MapCamera } from '@/services/MapRenderer';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { WalkMap, type WalkMapProps } from './WalkMap';

export interface FollowingMapProps extends Pick<
  WalkMapProps,
  'variant' | 'overlays' | 'onPress' | 'bottomInset'
> {
  walk: WalkContent;
  view: MapView;
  followZoom: number;
}

/** The map with the walker and their track. A fix renders this component, and not its screen. */
export function FollowingMap({ view, followZoom, ...mapProps }: FollowingMapProps): ReactElement {
  const { isFollowing, fixedCamera } = view;
  const trackChunks = useTrackChunks(mapProps.walk.manifest.details.walkId);
  const lat = usePosition(({ fix }) => (isFollowing ? fix?.lat : undefined));
  const lon = usePosition(({ fix }) => (isFollowing ? fix?.lon : undefined));
  const camera = useMemo(
    (): MapCamera =>
      lat === undefined || lon === undefined
        ? fixedCamera
        : { center: { lat, lon }, zoom: followZoom },
    [lat, lon, followZoom, fixedCamera],
  );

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
