import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { RockUnitSheet } from '@/components/geology/RockUnitSheet';
import { Collapsible } from '@/components/map/Collapsible';
import { MapPanel } from '@/components/map/MapPanel';
import { LocationNotice, selectNoticeStatus } from '@/components/map/position/LocationNotice';
import { RockUnderfootRow } from '@/components/map/position/RockUnderfootRow';
import { StageProfile } from '@/components/map/position/StageProfile';
import { SheetHandle } from '@/components/modals/SheetHandle';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { usePosition } from '@/hooks/position/usePosition';
import type { LocationFix } from '@/utils/geodesy/types';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { GridReferenceSheet } from './GridReferenceSheet';
import { PositionReadout } from './PositionReadout';
import { RouteActions } from './RouteActions';

/** In a shorter window the panel starts collapsed. */
const MIN_EXPANDED_WINDOW_HEIGHT = 700;
const SWIPE_THRESHOLD = 16;
const HANDLE_HEIGHT = 20;

interface RoutePanelProps {
  walk: WalkContent;
  stageIndex?: number;
}

/** The readout and the buttons always show. The rock and the profile collapse. */
export function RoutePanel({ walk, stageIndex }: RoutePanelProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [expandedChoice, setExpandedChoice] = useState<boolean | null>(null);
  const [shownRockUnit, setShownRockUnit] = useState<RockUnit | null>(null);
  const [shownFix, setShownFix] = useState<LocationFix | null>(null);
  const hasReadout = usePosition((state) => state.fix !== null || !selectNoticeStatus(state));
  const isExpanded = expandedChoice ?? windowHeight >= MIN_EXPANDED_WINDOW_HEIGHT;

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onEnd(({ translationY }) => setExpandedChoice(translationY < 0));

  return (
    <MapPanel>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <TouchTarget
            aria-label={t(isExpanded ? 'routePanel.collapse' : 'routePanel.expand')}
            aria-expanded={isExpanded}
            onPress={() => setExpandedChoice(!isExpanded)}
            style={styles.handle}
          >
            <SheetHandle />
          </TouchTarget>
          <Collapsible isExpanded={isExpanded}>
            <View style={styles.details}>
              {walk.rockUnits.length > 0 && <RockUnderfootRow onPress={setShownRockUnit} />}
              <StageProfile walk={walk} stageIndex={stageIndex} />
            </View>
          </Collapsible>
          <View style={styles.content}>
            <LocationNotice />
            {hasReadout && <PositionReadout onPress={setShownFix} />}
            <RouteActions walkId={walk.manifest.details.walkId} />
          </View>
        </View>
      </GestureDetector>
      {shownRockUnit && (
        <RockUnitSheet
          walk={walk}
          rockUnit={shownRockUnit}
          onClose={() => setShownRockUnit(null)}
        />
      )}
      {shownFix && <GridReferenceSheet fix={shownFix} onClose={() => setShownFix(null)} />}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  // The target extends above the panel, so that its full size costs no height.
  handle: {
    alignSelf: 'center',
    justifyContent: 'flex-end',
    width: 96,
    marginTop: HANDLE_HEIGHT - MIN_TARGET_SIZE,
  },
  details: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  content: { gap: SPACING.sm },
});
