import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { usePositionFormatters } from '@/hooks/map/usePositionFormatters';
import { usePosition } from '@/hooks/position/usePosition';
import type { PositionState } from '@/utils/position/types';

const CHIP_ICONS = {
  noFix: 'crosshairs-question',
  poor: 'signal-cellular-1',
  stale: 'clock-alert-outline',
  outsideGrid: 'grid-off',
} satisfies Record<string, IconName>;

function selectChipStatus({
  status,
  gridReference,
}: PositionState): keyof typeof CHIP_ICONS | null {
  if (status === 'noFix' || status === 'poor' || status === 'stale') return status;
  return status === 'good' && gridReference === null ? 'outsideGrid' : null;
}

/** Floats over the map, so that a signal that comes and goes does not resize the panel. */
export function GpsStatusChip(): ReactNode {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const { formatFixAge } = usePositionFormatters();
  const status = usePosition(selectChipStatus);
  const staleAgeS = usePosition((state) => (state.status === 'stale' ? state.fixAgeS : 0));
  if (!status) return null;

  return (
    <View style={[styles.chip, { backgroundColor: colors.inverse, boxShadow: floatingShadow }]}>
      <Icon name={CHIP_ICONS[status]} size={16} color={colors.onInverse} />
      <AppText variant="captionStrong" color="onInverse" isCompact style={styles.text}>
        {t(`gpsStatus.${status}`, { age: formatFixAge(staleAgeS) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
