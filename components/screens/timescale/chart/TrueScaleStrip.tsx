import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { EARTH_AGE_MA } from '@/constants/timescale/intervals';
import { useTheme } from '@/context/theme/ThemeProvider';
import { formatRoundedMa } from '@/utils/format/ages';
import type { ChartLayout } from '@/utils/timescale/chartLayout';

import { CHART_TOP_PADDING, STRIP_WIDTH } from './chartMetrics';

const BAR_WIDTH = 12;
const DOT_SIZE = 14;
const WINDOW_WIDTH = 26;
const LABEL_HEIGHT = 26;

interface TrueScaleStripProps {
  layout: ChartLayout;
  /** The height of the part of the chart that no sheet covers. */
  visibleHeight: number;
  scrollOffset: SharedValue<number>;
  markerOffset: SharedValue<number> | null;
}

/** All of time at one scale, with the marker and the span that the chart is showing. */
export function TrueScaleStrip({
  layout,
  visibleHeight,
  scrollOffset,
  markerOffset,
}: TrueScaleStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { rows, boundaryOffsets, boundaryAgesMa } = layout;
  const barHeight = Math.max(0, visibleHeight - 2 * LABEL_HEIGHT);
  const heightPerMa = barHeight / EARTH_AGE_MA;

  function convertToBarOffset(chartOffset: number): number {
    'worklet';
    const ageMa = interpolate(chartOffset, boundaryOffsets, boundaryAgesMa, Extrapolation.CLAMP);
    return ageMa * heightPerMa;
  }

  const windowStyle = useAnimatedStyle(() => {
    const chartTop = scrollOffset.get() - CHART_TOP_PADDING;
    const top = convertToBarOffset(chartTop);
    const height = convertToBarOffset(chartTop + visibleHeight) - top + SPACING.sm;
    return { height, transform: [{ translateY: top }] };
  });
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: convertToBarOffset(markerOffset?.get() ?? 0) }],
  }));

  return (
    <View accessible role="img" aria-label={t('timescale.trueScale')} style={styles.strip}>
      <AppText
        variant="caption"
        color="secondaryText"
        allowFontScaling={false}
        style={styles.label}
      >
        {t('timescale.now')}
      </AppText>
      <View style={styles.track}>
        <Animated.View
          style={[styles.window, { backgroundColor: colors.separator }, windowStyle]}
        />
        <View style={styles.bar}>
          <Svg width={BAR_WIDTH} height={barHeight}>
            {rows.map(({ interval: { id, endMa, colorHex } }) => (
              // Each extends to the bottom, under the older rows, so that no seam shows.
              <Rect
                key={id}
                y={endMa * heightPerMa}
                width={BAR_WIDTH}
                height={barHeight}
                fill={colorHex}
              />
            ))}
          </Svg>
        </View>
        {markerOffset && (
          <Animated.View
            style={[
              styles.dot,
              { backgroundColor: colors.onInverse, borderColor: colors.inverse },
              dotStyle,
            ]}
          />
        )}
      </View>
      <AppText
        variant="caption"
        color="secondaryText"
        allowFontScaling={false}
        style={styles.label}
      >
        {formatRoundedMa(EARTH_AGE_MA)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: STRIP_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: { fontSize: 12, lineHeight: LABEL_HEIGHT },
  track: { alignItems: 'center', width: WINDOW_WIDTH },
  bar: { overflow: 'hidden', borderRadius: SPACING.xs },
  window: { position: 'absolute', top: -SPACING.xs, width: WINDOW_WIDTH, borderRadius: 6 },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
});
