import type { Feature } from 'geojson';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { StackRoutes } from '@/app/routes';
import { RockUnitSheet } from '@/components/geology/RockUnitSheet';
import { MAP_PANEL_OVERLAP } from '@/components/map/MapPanel';
import { TrailMap } from '@/components/map/TrailMap';
import { WalkContentBoundary } from '@/components/walk/WalkContentBoundary';
import { GEOLOGY_ZOOM } from '@/constants/map';
import { usePositionStore } from '@/context/position/PositionContext';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useMapView } from '@/hooks/map/useMapView';
import { useMarkerLayers } from '@/hooks/map/useMarkerLayers';
import { useActiveWalk } from '@/hooks/position/useActiveWalk';
import { useLocationWatch } from '@/hooks/position/useLocationWatch';
import type { LatLon } from '@/utils/geodesy/types';
import { findRockUnit } from '@/utils/geology/rockIndex';
import { findRockFocus } from '@/utils/mapStyle/framing';
import {
  createRockOutlineOverlay,
  createRocksOverlay,
} from '@/utils/mapStyle/overlays/rockOverlays';
import { getWalkSpatialIndex } from '@/utils/position/walkSpatialIndex';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { GeologyKey } from './GeologyKey';
import { GeologyPanel } from './GeologyPanel';
import { GeologyTitle } from './GeologyTitle';

/** The largest share of the window that the rock sheet covers. The map stays in use above it. */
const SHEET_HEIGHT_RATIO = 0.54;

/** `unmapped` is a press outside every polygon. */
type RockSelection = RockUnit | 'unmapped' | null;

export function GeologyMapScreen({ walkId }: StackRoutes['GeologyMap']): ReactElement {
  return (
    <WalkContentBoundary walkId={walkId}>
      {(walk) => <GeologyMap walk={walk} />}
    </WalkContentBoundary>
  );
}

function GeologyMap({ walk }: { walk: WalkContent }): ReactElement {
  useActiveWalk(walk);
  useLocationWatch();
  const { scheme } = useTheme();
  const { stateStore } = usePositionStore();
  const { height: windowHeight } = useWindowDimensions();
  const view = useMapView(walk);
  const markerLayers = useMarkerLayers(walk, 'hiddenOnGeologyMap');
  const [selection, setSelection] = useState<RockSelection>(null);
  const [reportedSheetHeight, setReportedSheetHeight] = useState(Infinity);
  const sheetHeight = Math.min(reportedSheetHeight, windowHeight * SHEET_HEIGHT_RATIO);

  const hasGeology = walk.rockUnits.length > 0;
  const isUnmapped = selection === 'unmapped';
  const rockUnit = isUnmapped ? null : selection;

  const rocksOverlay = useMemo(() => createRocksOverlay(walk.rockUnits, scheme), [walk, scheme]);
  const outlineOverlays = useMemo(
    () => (rockUnit ? [createRockOutlineOverlay(rockUnit, scheme)] : []),
    [rockUnit, scheme],
  );

  function selectRock(selectedUnit: RockUnit, position: LatLon): void {
    markerLayers.clearSelection();
    setSelection(selectedUnit);
    view.focusPosition(position, sheetHeight);
  }

  function selectRockUnderfoot(underfootUnit: RockUnit): void {
    const { fix } = stateStore.getState();
    if (fix) selectRock(underfootUnit, fix);
  }

  function closeRockSheet(): void {
    setSelection(null);
    view.endFocus();
  }

  function handlePress(position: LatLon, features: Feature[]): void {
    if (markerLayers.selectPressedMarker(position, features)) {
      setSelection(null);
      view.focusPosition(position);
      return;
    }
    const pressedUnit = findRockUnit(getWalkSpatialIndex(walk).rockIndex, position);
    if (pressedUnit) {
      selectRock(pressedUnit, position);
    } else {
      setSelection('unmapped');
      view.endFocus();
    }
  }

  return (
    <>
      <TrailMap
        walk={walk}
        variant="geology"
        view={view}
        followZoom={GEOLOGY_ZOOM}
        overlays={[rocksOverlay, ...outlineOverlays]}
        markerLayers={markerLayers}
        bottomInset={rockUnit ? sheetHeight : MAP_PANEL_OVERLAP}
        onPress={handlePress}
        title={<GeologyTitle hasGeology={hasGeology} isUnmapped={isUnmapped} />}
        control={
          hasGeology && (
            <GeologyKey
              walk={walk}
              onSelect={(unit) => selectRock(unit, findRockFocus(walk, unit))}
            />
          )
        }
        panel={!rockUnit && <GeologyPanel walk={walk} onSelectRock={selectRockUnderfoot} />}
      />
      {rockUnit && (
        <RockUnitSheet
          walk={walk}
          rockUnit={rockUnit}
          hasBackdrop={false}
          maxHeightRatio={SHEET_HEIGHT_RATIO}
          onHeightChange={setReportedSheetHeight}
          onClose={closeRockSheet}
        />
      )}
    </>
  );
}
