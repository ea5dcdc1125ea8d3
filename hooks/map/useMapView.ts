import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePosition } from '@/hooks/position/usePosition';
import type { MapCamera } from '@/services/MapRenderer';
import type { BoundingBox, LatLon } from '@/utils/geodesy/types';

/** Keeps the route, and the flags above its ends, clear of the controls over the map. */
const OVERVIEW_PADDING = { top: 100, right: 40, bottom: 96, left: 40 };

type FollowMode = 'never' | 'insideMap' | 'always';

interface ViewState {
  followMode: FollowMode;
  /** Used whenever the walker is not followed. */
  fixedCamera: MapCamera;
  /** The state that `endFocus` returns to. */
  interruptedState?: ViewState;
}

export interface MapView {
  fixedCamera: MapCamera;
  isFollowing: boolean;
  canFollow: boolean;
  followWalker(): void;
  showOverview(): void;
  /** Stops following. `camera` must be the current one, whose unchanged reference moves nothing. */
  holdCamera(camera: MapCamera): void;
  /** Centres `position` above the lowest `coveredHeight` points of the map. */
  focusPosition(position: LatLon, coveredHeight?: number): void;
  /** Resumes following if `focusPosition` interrupted it and the user has not panned since. */
  endFocus(): void;
}

/** What a full-screen map shows. It does not render its caller for each fix. */
export function useMapView(overviewBounds: BoundingBox, shouldStartFollowing: boolean): MapView {
  const insets = useSafeAreaInsets();
  const top = insets.top + OVERVIEW_PADDING.top;
  const createOverviewCamera = (): MapCamera => ({
    bounds: overviewBounds,
    padding: { ...OVERVIEW_PADDING, top },
  });
  const [state, setState] = useState<ViewState>(() => ({
    followMode: shouldStartFollowing ? 'insideMap' : 'never',
    fixedCamera: createOverviewCamera(),
  }));
  const canFollow = usePosition(({ fix }) => fix !== null);
  const isInsideMap = usePosition(({ walkPosition }) => walkPosition?.isInsideMap ?? false);
  const isFollowing =
    canFollow &&
    (state.followMode === 'always' || (state.followMode === 'insideMap' && isInsideMap));

  return {
    fixedCamera: state.fixedCamera,
    isFollowing,
    canFollow,
    followWalker: () => setState({ followMode: 'always', fixedCamera: createOverviewCamera() }),
    showOverview: () => setState({ followMode: 'never', fixedCamera: createOverviewCamera() }),
    holdCamera: (camera) => setState({ followMode: 'never', fixedCamera: camera }),
    focusPosition: ({ lat, lon }, coveredHeight = 0) =>
      setState({
        followMode: 'never',
        fixedCamera: {
          center: { lat, lon },
          padding: { top: top / 2, right: 0, bottom: coveredHeight, left: 0 },
        },
        interruptedState: isFollowing ? state : state.interruptedState,
      }),
    endFocus: () => setState((current) => current.interruptedState ?? current),
  };
}
