import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PeriodBadge } from '@/components/badges/PeriodBadge';
import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import { formatRoundedMa } from '@/utils/format/ages';
import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';
import { findRockPeriod } from '@/utils/timescale/rockPeriod';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

interface PhotoRockCardProps {
  rockUnit: RockUnit | null;
  isShort: boolean;
  onOpen(rockUnit: RockUnit): void;
}

export function PhotoRockCard({ rockUnit, isShort, onOpen }: PhotoRockCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge } = useAgeFormatters();
  const { fontScale } = useWindowDimensions();
  const cardStyle = [styles.card, { backgroundColor: colors.surface }];

  if (!rockUnit) {
    return (
      <View style={cardStyle}>
        <Icon name="map-marker-question-outline" color={colors.secondaryText} />
        <AppText variant="detail" color="secondaryText" isCompact style={styles.text}>
          {t('photoGuide.noRock')}
        </AppText>
      </View>
    );
  }

  const period = findRockPeriod(rockUnit);
  const ageMa = calculateMidpointAgeMa(rockUnit);
  const age = t('timescale.age', { age: formatRoundedMa(ageMa) });
  const hasLargeText = fontScale > 1;
  const isDense = isShort || hasLargeText;
  return (
    <TouchTarget
      aria-label={t('photoGuide.rockLabel', {
        name: rockUnit.name,
        period: period.name,
        age: formatAge(ageMa),
      })}
      onPress={() => onOpen(rockUnit)}
      style={cardStyle}
    >
      <View style={styles.text}>
        {!isDense && (
          <AppText variant="caption" color="secondaryText">
            {t('photoGuide.rockHere')}
          </AppText>
        )}
        <AppText variant="heading" isCompact numberOfLines={isDense ? 1 : 2} style={styles.name}>
          {rockUnit.name}
        </AppText>
        <View style={styles.age}>
          {!hasLargeText && <PeriodBadge period={period} />}
          <AppText variant="caption" color="secondaryText" isCompact numberOfLines={1}>
            {hasLargeText ? `${age} · ${period.name}` : age}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-right" size={20} color={colors.secondaryText} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1, gap: 2 },
  name: { fontSize: 16, lineHeight: 21 },
  age: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
});
