import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { StateMessage } from '@/components/feedback/StateMessage';
import { FigureCard } from '@/components/recording/FigureCard';
import { Figure } from '@/components/text/Figure';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useBackButton } from '@/hooks/navigation/useBackButton';
import type { SessionWithTrack } from '@/hooks/recording/useSessions';
import { useTimeFormatters } from '@/hooks/recording/useTimeFormatters';
import { useWalkContent } from '@/hooks/walks/useWalkContent';
import { calculateTrackAscentM } from '@/utils/recording/trackSummary';

import { RocksCrossed } from './RocksCrossed';
import { SessionMap } from './SessionMap';

export const MAP_ASPECT_RATIO = 1.15;

export function SessionSummary({ session, track }: SessionWithTrack): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatHeight, formatLength } = useFormatters();
  const { formatDurationFigure } = useTimeFormatters();
  const content = useWalkContent(session.walkId);
  const [isMapEnlarged, setIsMapEnlarged] = useState(false);
  const ascentM = calculateTrackAscentM(track);
  const hasTrack = track.segments.length > 0;
  useBackButton(() => setIsMapEnlarged(false), useIsFocused() && isMapEnlarged);

  const map = (
    <>
      <SessionMap content={content} track={track} interactive={isMapEnlarged} />
      <IconButton
        icon={isMapEnlarged ? 'arrow-collapse' : 'arrow-expand'}
        label={t(isMapEnlarged ? 'session.shrinkMap' : 'session.enlargeMap')}
        variant="floating"
        onPress={() => setIsMapEnlarged(!isMapEnlarged)}
        style={styles.resizeButton}
      />
    </>
  );
  if (isMapEnlarged) return <View style={styles.enlargedMap}>{map}</View>;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasTrack && <View style={[styles.map, { backgroundColor: colors.surface }]}>{map}</View>}
      <FigureCard>
        <Figure {...formatLength(session.distanceM)} label={t('session.distance')} />
        <Figure {...formatDurationFigure(session.durationMs)} label={t('session.time')} />
        <Figure
          {...(ascentM === null ? { value: t('common.unavailable') } : formatHeight(ascentM))}
          label={t('session.ascent')}
        />
      </FigureCard>
      {hasTrack && content.status === 'missing' && (
        <Banner
          icon="map-outline"
          title={t('session.walkDeleted.title')}
          message={t('session.walkDeleted.message')}
          action={{
            label: t('session.walkDeleted.action'),
            onPress: () => navigation.navigate('WalkDetail', { walkId: session.walkId }),
          }}
        />
      )}
      {hasTrack ? (
        <RocksCrossed rocks={session.rocks} />
      ) : (
        <StateMessage
          icon="crosshairs-question"
          title={t('session.noTrack.title')}
          message={t('session.noTrack.message')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  map: { aspectRatio: MAP_ASPECT_RATIO, overflow: 'hidden', borderRadius: RADIUS.md },
  enlargedMap: { flex: 1 },
  resizeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
