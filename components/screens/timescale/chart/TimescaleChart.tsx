import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/text/textStyles';
import type { TimeInterval } from '@/constants/timescale/intervals';
import type { TimescaleMarker } from '@/hooks/timescale/useTimescaleMarker';
import { clamp } from '@/utils/geodesy/interpolate';
import { createChartLayout, getOffsetAtAge } from '@/utils/timescale/chartLayout';

import { AgeMarker } from './AgeMarker';
import { CHART_TOP_PADDING, MIN_ROW_HEIGHT, STRIP_WIDTH } from './chartMetrics';
import { IntervalRail } from './IntervalRail';
import { IntervalRow } from './IntervalRow';
import { TrueScaleStrip } from './TrueScaleStrip';

const MARKER_ANIMATION = { duration: 1100, easing: Easing.inOut(Easing.cubic) };

interface TimescaleChartProps extends PropsWithChildren {
  marker: TimescaleMarker | null;
  selectedInterval: TimeInterval | null;
  /** The chart scrolls this age to the centre of the visible area whenever the reference changes. */
  scrollTarget: { ageMa: number } | null;
  /** The height that no sheet covers, or 0 before layout. */
  visibleHeight: number;
  /** The height that a sheet or the home indicator covers. */
  coveredHeight: number;
  onPressInterval(interval: TimeInterval): void;
}

/** The scrolling bar of eons, eras and periods. `children` follow its oldest row. */
export function TimescaleChart({
  marker,
  selectedInterval,
  scrollTarget,
  visibleHeight,
  coveredHeight,
  onPressInterval,
  children,
}: TimescaleChartProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const layout = createChartLayout(MIN_ROW_HEIGHT * clamp(fontScale, 1, MAX_COMPACT_FONT_SCALE));
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const markerOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  const centerOffset = useDerivedValue(
    () => scrollOffset.get() + visibleHeight / 2 - CHART_TOP_PADDING,
  );

  const targetOffset = marker && getOffsetAtAge(layout, marker.ageMa);
  useEffect(() => {
    if (targetOffset === null) return;
    markerOffset.set(isMotionReduced ? targetOffset : withTiming(targetOffset, MARKER_ANIMATION));
  }, [markerOffset, targetOffset, isMotionReduced]);

  const scrollToAge = useEffectEvent((ageMa: number) => {
    const y = getOffsetAtAge(layout, ageMa) + CHART_TOP_PADDING - visibleHeight / 2;
    scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
  });
  const isMeasured = visibleHeight > 0;
  useEffect(() => {
    if (isMeasured && scrollTarget) scrollToAge(scrollTarget.ageMa);
  }, [isMeasured, scrollTarget]);

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: coveredHeight + SPACING.lg }]}
      >
        <View style={{ height: layout.height }}>
          {layout.rails.map((band) => (
            <IntervalRail key={band.interval.id} band={band} centerOffset={centerOffset} />
          ))}
          {layout.rows.map((band) => (
            <IntervalRow
              key={band.interval.id}
              band={band}
              isSelected={band.interval === selectedInterval}
              hasMarker={band.interval === marker?.period}
              onPress={() => onPressInterval(band.interval)}
            />
          ))}
          {marker && <AgeMarker marker={marker} offset={markerOffset} />}
        </View>
        {children}
      </Animated.ScrollView>
      <TrueScaleStrip
        layout={layout}
        visibleHeight={visibleHeight}
        scrollOffset={scrollOffset}
        markerOffset={marker && markerOffset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingTop: CHART_TOP_PADDING,
    paddingLeft: SPACING.lg,
    paddingRight: STRIP_WIDTH,
  },
});
