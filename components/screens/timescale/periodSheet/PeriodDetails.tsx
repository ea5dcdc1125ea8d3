import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/text/SectionHeading';
import { SPACING } from '@/constants/layout';
import type { TimeInterval } from '@/constants/timescale/intervals';
import type { TimePeriod } from '@/utils/timescale/timePeriod';

import { SourcesLink } from '../SourcesLink';
import { AncestorLinks } from './AncestorLinks';
import { DayClockCard } from './DayClockCard';
import { EventList } from './EventList';
import { LatitudeCard } from './LatitudeCard';
import { PeriodFigures } from './PeriodFigures';
import { PeriodStory } from './PeriodStory';

interface PeriodDetailsProps {
  period: TimePeriod;
  onSelect(interval: TimeInterval): void;
}

/** A period without mean figures leads with its story. */
export function PeriodDetails({ period, onSelect }: PeriodDetailsProps): ReactElement {
  const { t } = useTranslation();
  const hasMeans = period.co2Ppm !== undefined;
  return (
    <View style={styles.details}>
      {hasMeans && <PeriodFigures period={period} />}
      <PeriodStory interval={period} />
      {!hasMeans && <PeriodFigures period={period} />}
      <View style={styles.section}>
        <SectionHeading title={t('timescale.sheet.events')} />
        <EventList events={period.events} />
      </View>
      <View style={styles.cards}>
        <LatitudeCard interval={period} />
        <DayClockCard interval={period} />
        <AncestorLinks interval={period} onSelect={onSelect} />
      </View>
      <SourcesLink />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xl, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  section: { gap: SPACING.md },
  cards: { gap: SPACING.sm },
});
