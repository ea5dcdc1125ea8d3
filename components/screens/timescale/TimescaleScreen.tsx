import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { ClosableHeader } from '@/components/layout/ClosableHeader';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/text/AppText';
import { useLocationWatch } from '@/hooks/position/useLocationWatch';
import { useTimescaleMarker } from '@/hooks/timescale/useTimescaleMarker';
import { useTimescaleSelection } from '@/hooks/timescale/useTimescaleSelection';
import { findRockPeriod } from '@/utils/timescale/rockPeriod';

import { TimescaleChart } from './chart/TimescaleChart';
import { PeriodSheet } from './periodSheet/PeriodSheet';
import { SourcesLink } from './SourcesLink';

/** The share of the area below the header that the collapsed period sheet covers. */
const SHEET_HEIGHT_RATIO = 0.57;

export function TimescaleScreen({ periodId }: { periodId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const marker = useTimescaleMarker();
  const {
    selectedInterval,
    scrollTarget,
    isExpanded,
    selectInterval,
    setIsExpanded,
    followMarker,
    clearSelection,
  } = useTimescaleSelection(marker, periodId);
  const [bodyHeight, setBodyHeight] = useState(0);
  const coveredHeight = selectedInterval ? bodyHeight * SHEET_HEIGHT_RATIO : insets.bottom;
  useLocationWatch(marker?.source !== 'virtual');

  return (
    <Screen>
      <ClosableHeader
        title={t('timescale.title')}
        titleVariant="title"
        subtitle={
          marker
            ? t(`timescale.subtitle.${marker.source}`, {
                period: findRockPeriod(marker.rockUnit).name,
              })
            : t('timescale.subtitle.none')
        }
        onClose={navigation.goBack}
      >
        {marker && (
          <IconButton
            icon="crosshairs-gps"
            label={t('timescale.marker.show')}
            onPress={followMarker}
          />
        )}
      </ClosableHeader>
      <View
        testID="timescale-body"
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
        style={styles.body}
      >
        <View aria-hidden={isExpanded} style={styles.body}>
          <TimescaleChart
            marker={marker}
            selectedInterval={selectedInterval}
            scrollTarget={scrollTarget}
            visibleHeight={Math.max(0, bodyHeight - coveredHeight)}
            coveredHeight={coveredHeight}
            onPressInterval={(interval) =>
              interval === selectedInterval ? clearSelection() : selectInterval(interval)
            }
          >
            <AppText variant="caption" color="secondaryText">
              {t('timescale.scaleNote')}
            </AppText>
            {!selectedInterval && <SourcesLink />}
          </TimescaleChart>
        </View>
        {selectedInterval && (
          <PeriodSheet
            interval={selectedInterval}
            collapsedHeightRatio={SHEET_HEIGHT_RATIO}
            isExpanded={isExpanded}
            onExpandedChange={setIsExpanded}
            onSelect={selectInterval}
            onClose={clearSelection}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
