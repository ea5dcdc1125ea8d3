import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { RockIcon } from '@/components/geology/RockIcon';
import { Icon } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import { useIsNarrowWindow } from '@/hooks/map/useIsNarrowWindow';
import { usePosition } from '@/hooks/position/usePosition';
import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';
import { findRockPeriod } from '@/utils/timescale/rockPeriod';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

function RowText({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View style={styles.text}>
      <AppText variant="heading" isCompact numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCompact numberOfLines={2}>
        {detail}
      </AppText>
    </View>
  );
}

/** The rock at the walker's position. An approximate position could be several rocks away. */
export function RockUnderfootRow({ onPress }: { onPress(rockUnit: RockUnit): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge } = useAgeFormatters();
  const isNarrow = useIsNarrowWindow();
  const isLocated = usePosition(
    ({ walkPosition, status }) => walkPosition !== null && status !== 'approximate',
  );
  const rockUnit = usePosition(({ walkPosition }) => walkPosition?.rockUnit ?? null);

  if (!isLocated) return null;
  if (!rockUnit) {
    return (
      <View accessible style={styles.row}>
        <IconTile icon="map-marker-question-outline" size={MIN_TARGET_SIZE} />
        <RowText title={t('rockUnderfoot.none')} detail={t('rockUnderfoot.noneDetail')} />
      </View>
    );
  }

  const values = {
    name: rockUnit.name,
    period: findRockPeriod(rockUnit).name,
    age: formatAge(calculateMidpointAgeMa(rockUnit)),
  };
  return (
    <TouchTarget
      aria-label={t('rockUnderfoot.label', values)}
      onPress={() => onPress(rockUnit)}
      style={styles.row}
    >
      <RockIcon rock={rockUnit} size={MIN_TARGET_SIZE} />
      <RowText
        title={rockUnit.name}
        detail={t(isNarrow ? 'rockUnderfoot.shortDetail' : 'rockUnderfoot.detail', values)}
      />
      <Icon name="chevron-right" size={20} color={colors.secondaryText} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginLeft: SPACING.md },
});
