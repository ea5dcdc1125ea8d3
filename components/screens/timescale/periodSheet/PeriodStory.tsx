import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import type { TimeInterval } from '@/constants/timescale/intervals';

import { IntervalTile } from './IntervalTile';

export function PeriodStory({ interval }: { interval: TimeInterval }): ReactElement {
  const { t } = useTranslation();
  const paragraphs = t(`timescale.intervals.${interval.id}.story`).split('\n');
  return (
    <View style={styles.story}>
      <View style={styles.heading}>
        <IntervalTile interval={interval} />
        <AppText variant="heading" role="heading" style={styles.tagline}>
          {t(`timescale.intervals.${interval.id}.tagline`)}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  story: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tagline: { flex: 1 },
});
