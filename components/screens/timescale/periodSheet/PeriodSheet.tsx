import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { ClosableHeader } from '@/components/layout/ClosableHeader';
import { SheetHandle } from '@/components/modals/SheetHandle';
import { RADIUS, SPACING } from '@/constants/layout';
import type { TimeInterval } from '@/constants/timescale/intervals';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useTimeSpanFormatters } from '@/hooks/timescale/useTimeSpanFormatters';
import { getTimePeriod } from '@/utils/timescale/timePeriod';

import { PeriodDetails } from './PeriodDetails';

const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;

interface PeriodSheetProps {
  interval: TimeInterval;
  collapsedHeightRatio: number;
  onSelect(interval: TimeInterval): void;
  onClose(): void;
}

/** Unlike `Sheet`, this is part of its screen: it shares it with the chart, and expands to cover it. */
export function PeriodSheet({
  interval,
  collapsedHeightRatio,
  onSelect,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const { formatSpan } = useTimeSpanFormatters();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={[`${collapsedHeightRatio * 100}%`, '100%']}
      enableDynamicSizing={false}
      enablePanDownToClose
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      onChange={(index) => setIsExpanded(index === EXPANDED_INDEX)}
      onClose={onClose}
      topInset={SPACING.sm}
      backdropComponent={ChartCover}
      handleComponent={SheetHandle}
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.floating, boxShadow: floatingShadow },
      ]}
    >
      <ClosableHeader
        title={interval.name}
        titleVariant="title"
        subtitle={formatSpan(interval)}
        closeLabel={t('timescale.sheet.close', { name: interval.name })}
        onClose={onClose}
        style={styles.header}
      >
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={t(isExpanded ? 'timescale.sheet.collapse' : 'timescale.sheet.expand')}
          onPress={() =>
            sheetRef.current?.snapToIndex(isExpanded ? COLLAPSED_INDEX : EXPANDED_INDEX)
          }
        />
      </ClosableHeader>
      <BottomSheetScrollView
        key={interval.id}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      >
        <PeriodDetails period={getTimePeriod(interval)} onSelect={onSelect} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** Fades the chart out as the sheet expands, so that it does not show at the sheet's corners. */
function ChartCover({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get(), COLLAPSED_INDEX, EXPANDED_INDEX),
  }));
  return (
    <Animated.View
      style={[style, styles.cover, { backgroundColor: colors.background }, fadeStyle]}
    />
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg, borderRadius: 0 },
  header: { paddingTop: 0 },
  cover: { top: -1, pointerEvents: 'none' },
});
