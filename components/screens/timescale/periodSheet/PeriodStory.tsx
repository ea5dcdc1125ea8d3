import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import type { TimeInterval } from '@/constants/timescale/intervals';
import { useTheme } from '@/context/theme/ThemeProvider';

import { PeriodScene } from '../scenes/PeriodScene';
import { IntervalTile } from './IntervalTile';

/** The account of an interval, and what it left in the geopark. */
export function PeriodStory({ interval }: { interval: TimeInterval }): ReactElement {
  const { t } = useTranslation();
  const text = t(`timescale.intervals.${interval.id}`, { returnObjects: true });
  return (
    <View style={styles.story}>
      <PeriodScene intervalId={interval.id} />
      <View style={styles.heading}>
        <IntervalTile interval={interval} />
        <AppText variant="heading" role="heading" style={styles.tagline}>
          {text.tagline}
        </AppText>
      </View>
      {text.story.split('\n').map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {'region' in text && (
        <StoryCard
          icon="map-marker-radius"
          title={t('timescale.sheet.region')}
          text={text.region}
        />
      )}
      {'fieldNote' in text && (
        <StoryCard icon="magnify" title={t('timescale.sheet.fieldNote')} text={text.fieldNote} />
      )}
    </View>
  );
}

interface StoryCardProps {
  icon: IconName;
  title: string;
  text: string;
}

function StoryCard({ icon, title, text }: StoryCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.accentSurface }]}>
      <View style={styles.cardTitle}>
        <Icon name={icon} size={20} color={colors.accent} />
        <AppText variant="label" color="accent" role="heading">
          {title}
        </AppText>
      </View>
      <AppText variant="detail">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  story: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tagline: { flex: 1 },
  card: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.md },
  cardTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
