import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { MAP_COLORS } from '@/constants/colors/mapColors';
import { SPACING } from '@/constants/layout';
import { useSettings } from '@/context/settings/SettingsProvider';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { findScaleDistanceM } from '@/utils/mapStyle/scaleBar';

/** Floats in the top left corner of its parent. */
export function ScaleBar({ metresPerPoint }: { metresPerPoint: number }): ReactElement {
  const { t } = useTranslation();
  const { label, labelHalo } = MAP_COLORS[useTheme().scheme];
  const { formatDistance } = useFormatters();
  const distanceM = findScaleDistanceM(metresPerPoint, useSettings().units);
  const { value, unit } = formatDistance(distanceM);
  // Every distance is a whole number, which reads better without its decimal place.
  const distance = t('units.quantity', { value: Number(value), unit });
  return (
    <View
      accessible
      role="img"
      aria-label={t('mapControls.scale', { distance })}
      style={[styles.container, { backgroundColor: labelHalo }]}
    >
      <View style={[styles.bar, { width: distanceM / metresPerPoint, borderColor: label }]} />
      <AppText isCompact style={styles.text}>
        {distance}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  text: { fontSize: 11, lineHeight: 14 },
});
