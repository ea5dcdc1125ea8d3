import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useTimeSpanFormatters } from '@/hooks/timescale/useTimeSpanFormatters';
import { getBandColors } from '@/utils/timescale/bandColors';
import type { ChartBand } from '@/utils/timescale/chartLayout';

import { INTERVAL_ICONS } from '../intervalIcons';
import { BandFill } from './BandFill';
import { BAND_GAP, BAND_RADIUS, COLUMN_WIDTH, MARKER_WIDTH } from './chartMetrics';

/** The window width, divided by the font scale, below which a row has no room for its icon. */
const MIN_ICON_WINDOW_WIDTH = 375;

interface IntervalRowProps {
  band: ChartBand;
  isSelected: boolean;
  /** The marker then replaces the age range. */
  hasMarker: boolean;
  onPress(): void;
}

export function IntervalRow({
  band,
  isSelected,
  hasMarker,
  onPress,
}: IntervalRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSpan, formatShortSpan } = useTimeSpanFormatters();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { interval, column, top } = band;
  const height = band.height - BAND_GAP;
  const bandColors = getBandColors(interval.colorHex);
  const color = bandColors.text;

  return (
    <TouchTarget
      aria-label={`${interval.name}, ${formatSpan(interval)}`}
      aria-expanded={isSelected}
      onPress={() => onPress()}
      style={[
        styles.row,
        { top: top + BAND_GAP / 2, left: column * COLUMN_WIDTH, height },
        hasMarker && styles.rowWithMarker,
      ]}
    >
      <BandFill colors={bandColors} height={height} beddingSeed={interval.startMa} />
      {windowWidth / fontScale >= MIN_ICON_WINDOW_WIDTH && (
        <Icon name={INTERVAL_ICONS[interval.id]} color={color} />
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyStrong"
            isCompact
            numberOfLines={1}
            adjustsFontSizeToFit={hasMarker}
            style={{ color }}
          >
            {interval.name}
          </AppText>
          {!hasMarker && (
            <AppText variant="caption" isCompact style={{ color }}>
              {formatShortSpan(interval)}
            </AppText>
          )}
        </View>
        <AppText
          variant="caption"
          isCompact
          numberOfLines={hasMarker ? 2 : 1}
          style={[styles.tagline, { color }]}
        >
          {t(`timescale.intervals.${interval.id}.tagline`)}
        </AppText>
      </View>
      {isSelected && <View style={[styles.outline, { borderColor: colors.text }]} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
  },
  rowWithMarker: { paddingRight: MARKER_WIDTH + SPACING.sm },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  tagline: { lineHeight: 16 },
  outline: { position: 'absolute', inset: -2, borderWidth: 2.5, borderRadius: BAND_RADIUS + 2 },
});
