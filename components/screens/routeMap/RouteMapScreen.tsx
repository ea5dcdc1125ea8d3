import type { Feature } from 'geojson';
import type { ReactElement } from 'react';

import type { StackRoutes } from '@/app/routes';
import { MAP_PANEL_OVERLAP } from '@/components/map/MapPanel';
import { TrailMap } from '@/components/map/TrailMap';
import { RecordControl } from '@/components/recording/RecordControl';
import { SelfiePrompt } from '@/components/screens/selfie/SelfiePrompt';
import { WalkContentBoundary } from '@/components/walk/WalkContentBoundary';
import { WALKING_ZOOM } from '@/constants/map';
import { useMapView } from '@/hooks/map/useMapView';
import { useMarkerLayers } from '@/hooks/map/useMarkerLayers';
import { useTrailAlerts } from '@/hooks/map/useTrailAlerts';
import { useActiveWalk } from '@/hooks/position/useActiveWalk';
import { useLocationWatch } from '@/hooks/position/useLocationWatch';
import type { LatLon } from '@/utils/geodesy/types';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { ProgressTitle } from './ProgressTitle';
import { RoutePanel } from './RoutePanel';

export function RouteMapScreen({ walkId, stageIndex }: StackRoutes['RouteMap']): ReactElement {
  return (
    <WalkContentBoundary walkId={walkId}>
      {(walk) => <RouteMap walk={walk} stageIndex={stageIndex} />}
    </WalkContentBoundary>
  );
}

function RouteMap({ walk, stageIndex }: { walk: WalkContent; stageIndex?: number }): ReactElement {
  useActiveWalk(walk);
  useLocationWatch();
  useTrailAlerts();
  const view = useMapView(walk, stageIndex);
  const markerLayers = useMarkerLayers(walk, 'hiddenOnRouteMap');

  function handlePress(position: LatLon, features: Feature[]): void {
    const marker = markerLayers.selectPressedMarker(position, features);
    if (marker) view.focusPosition(position);
    else view.endFocus();
  }

  return (
    <TrailMap
      walk={walk}
      view={view}
      followZoom={WALKING_ZOOM}
      markerLayers={markerLayers}
      bottomInset={MAP_PANEL_OVERLAP}
      onPress={handlePress}
      title={<ProgressTitle walk={walk} stageIndex={stageIndex} />}
      prompt={<SelfiePrompt walk={walk} />}
      control={<RecordControl walk={walk} />}
      panel={<RoutePanel walk={walk} stageIndex={stageIndex} />}
    />
  );
}
