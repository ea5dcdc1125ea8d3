import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { Figure } from '@/components/text/Figure';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/format/useFormatters';
import { hasElevations } from '@/utils/catalogue/walkListings';
import { formatNumber } from '@/utils/format/quantities';
import type { WalkDetails } from '@/utils/walkPackage/catalogueSchema';

import { useHasLargeText } from './useHasLargeText';

interface WalkHeadlineProps extends PropsWithChildren {
  details: WalkDetails;
}

/** The title and the figures. `children` go between them, where a small phone still shows them. */
export function WalkHeadline({ details, children }: WalkHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatAlternateLength, formatHours, formatHeight } = useFormatters();
  const hasLargeText = useHasLargeText();
  const lengthM = details.distanceKm * 1000;
  const subtitle = [
    details.region,
    t(details.isCircular ? 'walk.circular' : 'walk.linear'),
    t(`walk.difficulty.${details.difficulty}`),
  ].join(' · ');
  const ascent = hasElevations(details)
    ? formatHeight(details.ascentM)
    : { value: t('common.unavailable') };
  const figures = [
    { ...formatLength(lengthM), label: formatAlternateLength(lengthM).text },
    { ...formatHours(details.estHours), label: t('walkDetail.figures.walking') },
    { ...ascent, label: t('walkDetail.figures.ascent') },
    { value: formatNumber(details.photoCount), label: t('walkDetail.figures.photos') },
  ];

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
      {children}
      <View style={styles.figures}>
        {figures.map((figure) => (
          <View key={figure.label} style={hasLargeText && styles.halfWidth}>
            <Figure {...figure} />
          </View>
        ))}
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
  halfWidth: { minWidth: '45%' },
});
