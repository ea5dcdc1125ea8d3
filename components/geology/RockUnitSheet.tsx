import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PeriodBadge } from '@/components/badges/PeriodBadge';
import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Sheet, SHEET_CLOSE_BUTTON_CLEARANCE } from '@/components/modals/Sheet';
import { AppText } from '@/components/text/AppText';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import { findRockPeriod } from '@/utils/timescale/rockPeriod';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { FactRow } from './FactRow';
import { IllustrationGallery } from './IllustrationGallery';
import { RockIcon } from './RockIcon';

const FACTS = [
  { field: 'environment', icon: 'waves' },
  { field: 'fauna', icon: 'fish' },
  { field: 'flora', icon: 'sprout' },
] as const satisfies { field: keyof RockUnit; icon: IconName }[];

/** The window width, divided by the font scale, below which a long name needs the icon's space. */
const MIN_ICON_WINDOW_WIDTH = 360;

interface RockUnitSheetProps extends Omit<ComponentProps<typeof Sheet>, 'title' | 'children'> {
  walk: WalkContent;
  rockUnit: RockUnit;
}

/** Describes a rock and the world that it formed in. Hidden while another screen is focused. */
export function RockUnitSheet({ walk, rockUnit, ...sheetProps }: RockUnitSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  if (!isFocused) return null;

  return (
    <Sheet {...sheetProps}>
      <View>
        <View style={styles.header}>
          {windowWidth / fontScale >= MIN_ICON_WINDOW_WIDTH && <RockIcon rock={rockUnit} />}
          <AppText variant="title" role="heading" style={styles.name}>
            {rockUnit.name}
          </AppText>
        </View>
        {rockUnit.lithology !== '' && (
          <AppText variant="detail" color="secondaryText" style={styles.lithology}>
            {rockUnit.lithology}
          </AppText>
        )}
        <PeriodLink
          rockUnit={rockUnit}
          onPress={(periodId) => navigation.navigate('Timescale', { periodId })}
        />
        <IllustrationGallery walk={walk} illustrationIds={rockUnit.illustrationIds} />
      </View>
      {FACTS.filter(({ field }) => rockUnit[field] !== '').map(({ field, icon }) => (
        <FactRow key={field} icon={icon} label={t(`rock.${field}`)} text={rockUnit[field]} />
      ))}
    </Sheet>
  );
}

interface PeriodLinkProps {
  rockUnit: RockUnit;
  onPress(periodId: string): void;
}

function PeriodLink({ rockUnit, onPress }: PeriodLinkProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const period = findRockPeriod(rockUnit);
  const ageRange = useAgeFormatters().formatAgeRange(rockUnit);
  return (
    <TouchTarget
      aria-label={t('rock.openPeriod', { period: period.name, ageRange })}
      onPress={() => onPress(period.id)}
      style={styles.periodLink}
    >
      <View style={styles.age}>
        <View>
          <PeriodBadge period={period} />
        </View>
        <AppText variant="caption" color="secondaryText" style={styles.ageRange}>
          {ageRange}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color={colors.secondaryText} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingRight: SHEET_CLOSE_BUTTON_CLEARANCE,
  },
  name: { flex: 1 },
  lithology: { marginTop: SPACING.sm },
  periodLink: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  age: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  ageRange: { flexShrink: 1 },
});
