import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { AppText } from '@/components/text/AppText';
import { Figure } from '@/components/text/Figure';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useIsNarrowWindow } from '@/hooks/map/useIsNarrowWindow';
import { usePositionFormatters } from '@/hooks/map/usePositionFormatters';
import { usePosition } from '@/hooks/position/usePosition';
import { formatCoordinates } from '@/utils/format/coordinates';
import type { LocationFix } from '@/utils/geodesy/types';
import { STALE_FIX_AGE_S } from '@/utils/position/locationStatus';

/** The grid reference, coordinates, altitude and accuracy: grey unless the fix is fresh and good. */
export function PositionReadout({ onPress }: { onPress(fix: LocationFix): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatHeight } = useFormatters();
  const { formatFixAge } = usePositionFormatters();
  const isNarrow = useIsNarrowWindow();
  const fix = usePosition((state) => state.fix);
  const unavailable = t('common.unavailable');
  const gridReference = usePosition((state) => state.gridReference) ?? unavailable;
  const color = usePosition(({ status }) => (status === 'good' ? 'text' : 'secondaryText'));
  const staleAgeS = usePosition(({ fixAgeS }) => (fixAgeS >= STALE_FIX_AGE_S ? fixAgeS : null));

  const coordinates = fix ? formatCoordinates(fix) : t('readout.waiting');
  const altitude = fix && fix.altM !== null ? formatHeight(fix.altM) : null;
  const accuracy = fix && formatHeight(fix.accM);

  const card = (
    <View style={[styles.card, isNarrow && styles.narrowCard, { backgroundColor: colors.surface }]}>
      <View style={styles.position}>
        <AppText variant="figure" color={color} isCompact style={isNarrow && styles.narrowFigure}>
          {gridReference}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCompact style={styles.coordinates}>
          {coordinates}
        </AppText>
      </View>
      <View style={[styles.figures, isNarrow && styles.narrowFigures]}>
        <Figure
          value={altitude?.value ?? unavailable}
          unit={altitude?.unit}
          label={t('readout.altitude')}
          color={color}
          isCompact
        />
        <Figure
          value={accuracy ? t('readout.accuracyValue', { value: accuracy.value }) : unavailable}
          unit={accuracy?.unit}
          label={staleAgeS === null ? t('readout.accuracy') : formatFixAge(staleAgeS)}
          color={color}
          isCompact
        />
      </View>
    </View>
  );
  if (!fix) return card;

  return (
    <TouchTarget
      aria-label={t('readout.label', {
        gridReference,
        coordinates,
        altitude: altitude?.text ?? unavailable,
        accuracy: accuracy?.text,
      })}
      accessibilityHint={t('readout.hint')}
      onPress={() => onPress(fix)}
    >
      {card}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
  },
  narrowCard: { columnGap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  position: { flexGrow: 1 },
  figures: { flexDirection: 'row', gap: SPACING.lg },
  narrowFigures: { gap: SPACING.md },
  narrowFigure: { fontSize: 18 },
  coordinates: { fontVariant: ['tabular-nums'] },
});
