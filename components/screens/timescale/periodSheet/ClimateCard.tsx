import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { PRESENT_CLIMATE, type ClimateMeasure } from '@/constants/timescale/climate';
import { useTheme } from '@/context/theme/ThemeProvider';
import { getClimateEstimate, type ClimateEstimate } from '@/utils/timescale/climateEstimate';
import type { TimePeriod } from '@/utils/timescale/timePeriod';

import { ClimateCurve } from './ClimateCurve';

/** Two cards fit side by side on the narrowest phone, and stack when the text is enlarged. */
const MIN_CARD_WIDTH = 130;
const WORD_GAP = 3;

function describeEstimate(
  t: TFunction,
  estimate: ClimateEstimate,
): { qualifier?: string; value: string } | null {
  switch (estimate.kind) {
    case 'mean':
      return { qualifier: t('timescale.climate.about'), value: estimate.value };
    case 'upperLimit':
      return { qualifier: t('timescale.climate.under'), value: estimate.max };
    case 'range':
      return {
        value: t('timescale.climate.range', { min: estimate.min, max: estimate.max }),
      };
    case 'none':
      return null;
  }
}

interface ClimateCardProps {
  period: TimePeriod;
  measure: ClimateMeasure;
}

export function ClimateCard({ period, measure }: ClimateCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const estimate = getClimateEstimate(period, measure);
  const figure = describeEstimate(t, estimate);
  const label = t(`timescale.climate.${measure}.label`);
  const unit = t(`timescale.climate.${measure}.unit`);
  const comparison = t(`timescale.climate.${measure}.today`, { value: PRESENT_CLIMATE[measure] });
  const summary = figure
    ? [figure.qualifier, figure.value, `${unit},`, comparison].filter(Boolean).join(' ')
    : t('timescale.climate.noEstimate');

  return (
    <View
      accessible
      aria-label={`${label}: ${summary}`}
      style={[
        styles.card,
        { minWidth: MIN_CARD_WIDTH * fontScale, backgroundColor: colors.surface },
      ]}
    >
      <AppText variant="captionStrong">{label}</AppText>
      {figure ? (
        <>
          <View style={[styles.figure, { columnGap: WORD_GAP * fontScale }]}>
            {figure.qualifier !== undefined && (
              <AppText variant="caption" color="secondaryText">
                {figure.qualifier}
              </AppText>
            )}
            <AppText variant={estimate.kind === 'mean' ? 'figure' : 'bodyStrong'}>
              {figure.value}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {unit}
            </AppText>
          </View>
          <AppText variant="caption" color="secondaryText">
            {comparison}
          </AppText>
        </>
      ) : (
        <AppText variant="caption" color="secondaryText">
          {summary}
        </AppText>
      )}
      {estimate.kind === 'mean' && <ClimateCurve measure={measure} interval={period} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
  },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
