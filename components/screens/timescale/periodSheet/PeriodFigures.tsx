import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToneBadge } from '@/components/badges/ToneBadge';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors/tones';
import { SPACING } from '@/constants/layout';
import {
  CLIMATE_MEASURES,
  CLIMATE_RANGES,
  GLACIAL_SEA_LEVEL_INTERVALS,
} from '@/constants/timescale/climate';
import {
  UNCERTAIN_EXTINCTION_INTERVALS,
  type ExtinctionRate,
} from '@/constants/timescale/extinctionRates';
import type { TimePeriod } from '@/utils/timescale/timePeriod';

import { ClimateCard } from './ClimateCard';

const EXTINCTION_TONES: Record<ExtinctionRate, Tone> = {
  background: 'success',
  elevated: 'accent',
  mass: 'danger',
};

/** The four climate figures and the extinction rate, with the limits that apply to them. */
export function PeriodFigures({ period }: { period: TimePeriod }): ReactElement {
  const { t } = useTranslation();
  const { id, co2Ppm, extinctionRate } = period;
  const notes = [
    t(co2Ppm === undefined ? 'timescale.climate.noEstimateNote' : 'timescale.climate.meanNote'),
    id in CLIMATE_RANGES && t('timescale.climate.rangeNote'),
    GLACIAL_SEA_LEVEL_INTERVALS.includes(id) && t('timescale.climate.glacialNote'),
    UNCERTAIN_EXTINCTION_INTERVALS.includes(id) && t('timescale.extinction.uncertainNote'),
  ].filter(Boolean);
  const extinctionText = t(
    extinctionRate ? `timescale.extinction.${extinctionRate}` : 'timescale.climate.noEstimate',
  );

  return (
    <View style={styles.figures}>
      <View style={styles.grid}>
        {CLIMATE_MEASURES.map((measure) => (
          <ClimateCard key={measure} period={period} measure={measure} />
        ))}
      </View>
      <View
        accessible
        aria-label={`${t('timescale.extinction.title')}: ${extinctionText}`}
        style={styles.extinction}
      >
        <AppText variant="bodyStrong">{t('timescale.extinction.title')}</AppText>
        <ToneBadge
          label={extinctionText}
          tone={extinctionRate ? EXTINCTION_TONES[extinctionRate] : 'neutral'}
        />
      </View>
      <AppText variant="caption" color="secondaryText">
        {notes.join(' ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  extinction: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
