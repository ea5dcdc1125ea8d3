import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';

const SOURCE_KEYS = [
  'chart',
  'co2',
  'oxygen',
  'temperature',
  'seaLevel',
  'ranges',
  'extinction',
  'latitude',
  'text',
] as const;

/** The credits and limits of the timescale's data, without a title. */
export function TimescaleSources(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <AppText variant="detail">{t('timescale.sources.intro')}</AppText>
      {SOURCE_KEYS.map((key) => (
        <View key={key}>
          <AppText variant="label">{t(`timescale.sources.${key}.label`)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t(`timescale.sources.${key}.text`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
