import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RockKey } from '@/components/charts/RockKey';
import { RockProfileChart } from '@/components/charts/RockProfileChart';
import { SectionHeading } from '@/components/text/SectionHeading';
import { SPACING } from '@/constants/layout';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import type { RockProfile } from '@/utils/walkPackage/contentSchemas';

const CHART_HEIGHT = 80;

export function RockSection({ profile }: { profile: RockProfile }): ReactElement {
  const { t } = useTranslation();
  const { formatShortAgeRange } = useAgeFormatters();
  const { rocks } = profile;
  const ageRange = {
    ageBaseMa: Math.max(...rocks.map((rock) => rock.ageBaseMa)),
    ageTopMa: Math.min(...rocks.map((rock) => rock.ageTopMa)),
  };
  return (
    <View style={styles.section}>
      <SectionHeading title={t('walkDetail.rocks')} detail={formatShortAgeRange(ageRange)} />
      <RockProfileChart profile={profile} height={CHART_HEIGHT} />
      <RockKey rocks={rocks} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
