import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useTimeSpanFormatters } from '@/hooks/timescale/useTimeSpanFormatters';
import { findIntervalById } from '@/utils/timescale/findInterval';
import type { SelfieSpot } from '@/utils/walkPackage/contentSchemas';

export function SelfieHeader({ spot }: { spot: SelfieSpot }): ReactElement {
  const { t } = useTranslation();
  const { formatSpan } = useTimeSpanFormatters();
  const navigation = useNavigation();
  const period = findIntervalById(spot.periodId);
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="heading" role="heading" isCompact numberOfLines={2}>
          {spot.organismName}
        </AppText>
        {period && (
          <AppText variant="caption" color="secondaryText" isCompact>
            {t('selfie.subtitle', { period: period.name, ageRange: formatSpan(period) })}
          </AppText>
        )}
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
