import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { Figure } from '@/components/text/Figure';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/format/useFormatters';
import { formatNumber } from '@/utils/format/quantities';
import type { WalkDetails } from '@/utils/walkPackage/catalogueSchema';

/** The title and the row of figures. */
export function WalkHeadline({ details }: { details: WalkDetails }): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatAlternateLength, formatHours, formatHeight } = useFormatters();
  const lengthM = details.distanceKm * 1000;
  const subtitle = [
    details.region,
    t(details.isCircular ? 'walk.circular' : 'walk.linear'),
    t(`walk.difficulty.${details.difficulty}`),
  ].join(' · ');

  return (
    <View style={styles.headline}>
      <View style={styles.titles}>
        <AppText variant="title" role="heading">
          {details.title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
      <View style={styles.figures}>
        <Figure {...formatLength(lengthM)} label={formatAlternateLength(lengthM).text} />
        <Figure {...formatHours(details.estHours)} label={t('walkDetail.figures.walking')} />
        <Figure {...formatHeight(details.ascentM)} label={t('walkDetail.figures.ascent')} />
        <Figure value={formatNumber(details.photoCount)} label={t('walkDetail.figures.photos')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.md },
  titles: { gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
