import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RockIcon } from '@/components/geology/RockIcon';
import { LinkRow } from '@/components/listItems/LinkRow';
import { AppText } from '@/components/text/AppText';
import { SectionHeading } from '@/components/text/SectionHeading';
import { SPACING } from '@/constants/layout';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';
import { findRockPeriod } from '@/utils/timescale/rockPeriod';
import type { RockSummary } from '@/utils/walkPackage/contentSchemas';

/** Each rock opens its period on the timescale, which needs no downloaded walk. */
export function RocksCrossed({ rocks }: { rocks: RockSummary[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useAgeFormatters();
  return (
    <View style={styles.section}>
      <SectionHeading
        title={t('session.rocksCrossed')}
        detail={t('session.rockCount', { count: rocks.length })}
      />
      {rocks.length === 0 && <AppText color="secondaryText">{t('session.noRocks')}</AppText>}
      {rocks.map((rock) => {
        const period = findRockPeriod(rock);
        return (
          <LinkRow
            key={rock.id}
            leading={<RockIcon rock={rock} />}
            title={rock.name}
            subtitle={`${period.name} · ${formatAge(calculateMidpointAgeMa(rock))}`}
            onPress={() => navigation.navigate('Timescale', { periodId: period.id })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
