import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GoBackButton } from '@/components/buttons/GoBackButton';
import { IconButton } from '@/components/buttons/IconButton';
import { TimescaleButton } from '@/components/buttons/TimescaleButton';
import { MAP_COLORS } from '@/constants/colors/mapColors';
import { MIN_TARGET_SIZE, SPACING, TIMESCALE_BUTTON_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import type { MarkerLayers } from '@/hooks/map/useMarkerLayers';
import { calculateMetresPerPoint } from '@/utils/mapStyle/scaleBar';

import { FollowingMap, type FollowingMapProps } from './FollowingMap';
import { MAP_CREDIT_CLEARANCE } from './MapCredit';
import { LayersSheet } from './markers/LayersSheet';
import { MarkerCard } from './markers/MarkerCard';
import { GpsStatusChip } from './position/GpsStatusChip';
import { OffRouteBanner } from './position/OffRouteBanner';
import { ScaleBar } from './ScaleBar';

/**
 * With less height than this below the banners, the scale bar and timescale button give way. The
 * route panel and the rock sheet also open the timescale.
 */
const STACKED_BUTTONS_HEIGHT = MIN_TARGET_SIZE + SPACING.md + TIMESCALE_BUTTON_SIZE;

interface TrailMapProps extends Omit<FollowingMapProps, 'topInset' | 'onViewportChange'> {
  markerLayers: MarkerLayers;
  title: ReactNode;
  /** Shown below the title. */
  prompt?: ReactNode;
  /** Shown in the bottom left corner. */
  control: ReactNode;
  /** Shown below the map, unless a marker's card is open. */
  panel: ReactNode;
}

/** What Route Map and Geology Map share: the map, its controls, the layers sheet and the cards. */
export function TrailMap({
  markerLayers,
  overlays = [],
  title,
  prompt,
  control,
  panel,
  ...mapProps
}: TrailMapProps): ReactElement {
  const { walk, view, bottomInset } = mapProps;
  const { t } = useTranslation();
  const { statusBarScrim } = MAP_COLORS[useTheme().scheme];
  const insets = useSafeAreaInsets();
  const { selectedMarker } = markerLayers;
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(MIN_TARGET_SIZE);
  const [metresPerPoint, setMetresPerPoint] = useState<number | null>(null);
  const [isCramped, setIsCramped] = useState(false);
  const paddingTop = insets.top + SPACING.sm;
  const canRecentre = view.canFollow && !view.isFollowing;
  const overviewKey = view.isOverviewOfStage ? 'mapControls.showStage' : 'mapControls.showRoute';

  function closeMarkerCard(): void {
    markerLayers.clearSelection();
    view.endFocus();
  }

  return (
    <View style={styles.container}>
      <View style={styles.container}>
        <FollowingMap
          {...mapProps}
          overlays={[...overlays, ...markerLayers.overlays]}
          topInset={paddingTop + headerHeight}
          onViewportChange={(viewport) => setMetresPerPoint(calculateMetresPerPoint(viewport))}
        />
        <LinearGradient
          colors={statusBarScrim}
          style={[styles.statusBarScrim, { height: insets.top + SPACING.lg }]}
        />
        <View
          style={[
            styles.controls,
            { paddingTop, paddingBottom: bottomInset + MAP_CREDIT_CLEARANCE },
          ]}
        >
          <View
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            style={styles.header}
          >
            <View style={styles.topRow}>
              <GoBackButton variant="floating" />
              {title}
              <IconButton
                icon="layers-outline"
                label={t('mapControls.layers')}
                variant="floating"
                onPress={() => setIsLayersSheetOpen(true)}
              />
            </View>
            <OffRouteBanner />
            <GpsStatusChip />
            {prompt}
          </View>
          <View
            onLayout={({ nativeEvent }) =>
              setIsCramped(nativeEvent.layout.height < STACKED_BUTTONS_HEIGHT)
            }
            style={styles.bottomRow}
          >
            {metresPerPoint !== null && !isCramped && <ScaleBar metresPerPoint={metresPerPoint} />}
            <View style={styles.leftColumn}>{control}</View>
            <View style={styles.rightColumn}>
              <IconButton
                icon={canRecentre ? 'crosshairs-gps' : 'fit-to-screen-outline'}
                label={t(canRecentre ? 'mapControls.recentre' : overviewKey)}
                variant="floating"
                color={canRecentre ? 'walker' : 'text'}
                onPress={canRecentre ? view.followWalker : view.showOverview}
              />
              {!isCramped && <TimescaleButton />}
            </View>
          </View>
        </View>
      </View>
      <View style={selectedMarker && styles.hidden}>{panel}</View>
      {selectedMarker && (
        <MarkerCard
          key={selectedMarker.id}
          walk={walk}
          marker={selectedMarker}
          onClose={closeMarkerCard}
        />
      )}
      {isLayersSheetOpen && (
        <LayersSheet layers={markerLayers} onClose={() => setIsLayersSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { display: 'none' },
  statusBarScrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  controls: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  header: { gap: SPACING.sm, pointerEvents: 'box-none' },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bottomRow: { flex: 1, flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  leftColumn: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  rightColumn: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
});
