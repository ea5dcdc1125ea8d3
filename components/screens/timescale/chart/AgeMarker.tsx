import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import type { TimescaleMarker } from '@/hooks/timescale/useTimescaleMarker';
import { formatRoundedMa } from '@/utils/format/ages';

import { MARKER_HEIGHT, MARKER_WIDTH } from './chartMetrics';

const POINTER_SIZE = 12;

const SOURCE_ICONS: Record<TimescaleMarker['source'], IconName> = {
  underfoot: 'hiking',
  last: 'history',
  virtual: 'image-outline',
};

interface AgeMarkerProps {
  marker: TimescaleMarker;
  offset: SharedValue<number>;
}

export function AgeMarker({ marker, offset }: AgeMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const { formatAge } = useAgeFormatters();
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const source = t(`timescale.marker.${marker.source}`);

  return (
    <Animated.View
      accessible
      aria-live="polite"
      aria-label={t('timescale.marker.label', {
        source,
        age: formatAge(marker.ageMa),
        period: marker.period.name,
      })}
      style={[
        styles.marker,
        { backgroundColor: colors.inverse, boxShadow: floatingShadow },
        positionStyle,
      ]}
    >
      <View style={[styles.pointer, { backgroundColor: colors.inverse }]} />
      <Icon name={SOURCE_ICONS[marker.source]} size={18} color={colors.onInverse} />
      <View>
        <AppText color="onInverse" allowFontScaling={false} style={styles.source}>
          {source}
        </AppText>
        <AppText variant="bodyStrong" color="onInverse" allowFontScaling={false} style={styles.age}>
          {t('timescale.age', { age: formatRoundedMa(marker.ageMa) })}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -MARKER_HEIGHT / 2,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MARKER_WIDTH - SPACING.xs,
    height: MARKER_HEIGHT,
    paddingHorizontal: 6,
    borderRadius: RADIUS.sm,
    pointerEvents: 'none',
  },
  pointer: {
    position: 'absolute',
    top: (MARKER_HEIGHT - POINTER_SIZE) / 2,
    right: -POINTER_SIZE / 2 + 1,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  source: { fontSize: 11, lineHeight: 13 },
  age: { fontSize: 14, lineHeight: 16 },
});
