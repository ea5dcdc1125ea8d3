import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/text/AppText';
import { getBandColors } from '@/utils/timescale/bandColors';
import type { ChartBand } from '@/utils/timescale/chartLayout';

import { BandFill } from './BandFill';
import { BAND_GAP, COLUMN_WIDTH, RAIL_WIDTH } from './chartMetrics';

const LABEL_LENGTH = 150;

interface IntervalRailProps {
  band: ChartBand;
  /** The chart offset at the centre of the visible area. */
  centerOffset: Pick<SharedValue<number>, 'get'>;
}

/** The narrow band of an eon or era. Its label slides along it to stay in view. */
export function IntervalRail({ band, centerOffset }: IntervalRailProps): ReactElement {
  const { t } = useTranslation();
  const { interval, column, top } = band;
  const height = band.height - BAND_GAP;
  const bandColors = getBandColors(interval.colorHex);
  const labelStyle = useAnimatedStyle(() => {
    const labelCenter = clamp(
      centerOffset.get() - top,
      LABEL_LENGTH / 2,
      height - LABEL_LENGTH / 2,
    );
    return { transform: [{ translateY: labelCenter }, { rotate: '-90deg' }] };
  });

  return (
    <View style={[styles.rail, { top: top + BAND_GAP / 2, left: column * COLUMN_WIDTH, height }]}>
      <BandFill colors={bandColors} height={height} />
      <Animated.View style={[styles.label, labelStyle]}>
        <AppText
          variant="captionStrong"
          allowFontScaling={false}
          style={{ color: bandColors.text }}
        >
          {t(`timescale.ranks.${interval.rank}`, { name: interval.name })}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', width: RAIL_WIDTH },
  label: {
    position: 'absolute',
    top: -RAIL_WIDTH / 2,
    left: (RAIL_WIDTH - LABEL_LENGTH) / 2,
    width: LABEL_LENGTH,
    height: RAIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
