import { useMemo, type ReactElement } from 'react';

import type { MapView } from '@/hooks/map/useMapView';
import { usePosition } from '@/hooks/position/usePosition';
import { useTrackChunks } from '@/hooks/recording/useTrackChunks';
import type { MapCamera } from '@/services/MapRenderer';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { WalkMap, type WalkMapProps } from './WalkMap';

/** The top of the map that the title covers. */
const TITLE_HEIGHT = 60;

export interface FollowingMapProps extends Pick<WalkMapProps, 'variant' | 'overlays' | 'onPress'> {
  walk: WalkContent;
  view: MapView;
  followZoom: number;
  bottomInset: number;
}

/** The map with the walker and their track. A fix renders this component, and not its screen. */
export function FollowingMap({ view, followZoom, ...mapProps }: FollowingMapProps): ReactElement {
  const { isFollowing, fixedCamera } = view;
  const { bottomInset } = mapProps;
  const trackChunks = useTrackChunks(mapProps.walk.manifest.details.walkId);
  const lat = usePosition(({ fix }) => (isFollowing ? fix?.lat : undefined));
  const lon = usePosition(({ fix }) => (isFollowing ? fix?.lon : undefined));
  const camera = useMemo(
    (): MapCamera =>
      lat === undefined || lon === undefined
        ? fixedCamera
        : {
            center: { lat, lon },
            zoom: followZoom,
            padding: { top: TITLE_HEIGHT, right: 0, bottom: bottomInset, left: 0 },
          },
    [lat, lon, followZoom, bottomInset, fixedCamera],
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
