import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePosition } from '@/hooks/position/usePosition';
import type { MapCamera } from '@/services/MapRenderer';
import type { LatLon } from '@/utils/geodesy/types';
import { calculateRouteBounds } from '@/utils/mapStyle/framing';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

/** Keeps the route, and the flags above its ends, clear of the controls over the map. */
const OVERVIEW_PADDING = { top: 120, right: 40, bottom: 96, left: 40 };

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
  /** Whether `showOverview` frames one stage, and not the whole route. */
  isOverviewOfStage: boolean;
  followWalker(): void;
  showOverview(): void;
  /** Stops following. `camera` must be the current one, whose unchanged reference moves nothing. */
  holdCamera(camera: MapCamera): void;
  /** Centres `position` above the lowest `coveredHeight` points of the map. */
  focusPosition(position: LatLon, coveredHeight?: number): void;
  /** Resumes following if `focusPosition` interrupted it and the user has not panned since. */
  endFocus(): void;
}

/**
 * What a full-screen map shows: the opened stage, or else the walker while they are inside the
 * walk's map, or else the route. It does not render its caller for each fix.
 */
export function useMapView(walk: WalkContent, openedStageIndex?: number): MapView {
  const insets = useSafeAreaInsets();
  const top = insets.top + OVERVIEW_PADDING.top;
  const walkerStageIndex = usePosition(({ walkPosition }) =>
    walkPosition?.isInsideMap ? walkPosition.progress?.stageIndex : undefined,
  );
  const stageIndex = openedStageIndex ?? walkerStageIndex;
  const createOverviewCamera = (): MapCamera => ({
    bounds: calculateRouteBounds(walk, stageIndex),
    padding: { ...OVERVIEW_PADDING, top },
  });
  const [state, setState] = useState<ViewState>(() => ({
    followMode: openedStageIndex === undefined ? 'insideMap' : 'never',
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
    isOverviewOfStage: stageIndex !== undefined && walk.routeLines.length > 1,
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
