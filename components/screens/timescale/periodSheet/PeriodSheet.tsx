import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { SheetHandle } from '@/components/modals/SheetHandle';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import type { TimeInterval } from '@/constants/timescale/intervals';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useBackButton } from '@/hooks/navigation/useBackButton';
import { useTimeSpanFormatters } from '@/hooks/timescale/useTimeSpanFormatters';
import { getTimePeriod } from '@/utils/timescale/timePeriod';

import { PeriodDetails } from './PeriodDetails';

const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;

interface PeriodSheetProps {
  interval: TimeInterval;
  collapsedHeightRatio: number;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  onSelect(interval: TimeInterval): void;
  /** Called after the user has dragged the sheet off the screen. */
  onClose(): void;
}

/** Unlike `Sheet`, this is part of its screen: it shares it with the chart, and expands to cover it. */
export function PeriodSheet({
  interval,
  collapsedHeightRatio,
  isExpanded,
  onExpandedChange,
  onSelect,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const { formatSpan } = useTimeSpanFormatters();
  const insets = useSafeAreaInsets();
  useBackButton(() => onExpandedChange(false), isExpanded);

  return (
    <BottomSheet
      index={isExpanded ? EXPANDED_INDEX : COLLAPSED_INDEX}
      snapPoints={[`${collapsedHeightRatio * 100}%`, '100%']}
      enableDynamicSizing={false}
      enablePanDownToClose
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      onChange={(index) => {
        if (index >= COLLAPSED_INDEX) onExpandedChange(index === EXPANDED_INDEX);
      }}
      onClose={onClose}
      topInset={SPACING.sm}
      backdropComponent={ChartCover}
      handleComponent={SheetHandle}
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.floating, boxShadow: floatingShadow },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.headerText}>
          <AppText variant="title" role="heading" isCompact numberOfLines={1} adjustsFontSizeToFit>
            {interval.name}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCompact>
            {formatSpan(interval)}
          </AppText>
        </View>
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={t(isExpanded ? 'timescale.sheet.collapse' : 'timescale.sheet.expand')}
          onPress={() => onExpandedChange(!isExpanded)}
        />
      </View>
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  headerText: { flex: 1 },
  cover: { top: -1, pointerEvents: 'none' },
});
