import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackRoutes } from '@/app/routes';
import { Placeholder } from '@/components/feedback/Placeholder';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ReadFailureMessage } from '@/components/recording/ReadFailureMessage';
import { RADIUS, SPACING } from '@/constants/layout';
import { useSessionWithTrack } from '@/hooks/recording/useSessions';
import { useTimeFormatters } from '@/hooks/recording/useTimeFormatters';

import { SessionActions } from './SessionActions';
import { MAP_ASPECT_RATIO, SessionSummary } from './SessionSummary';

export function SessionDetailScreen({ sessionId }: StackRoutes['SessionDetail']): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useTimeFormatters();
  const { data, isError, refetch } = useSessionWithTrack(sessionId);

  if (data) {
    const { walkTitle, startedAt, endedAt, updatedAt } = data.session;
    return (
      <Screen>
        <ScreenHeader title={walkTitle} subtitle={formatPeriod(startedAt, endedAt ?? updatedAt)} />
        <SessionSummary {...data} />
        <SessionActions {...data} />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('session.title')} />
      {isError ? (
        <ReadFailureMessage title={t('session.loadFailed')} onRetry={refetch} />
      ) : (
        <View style={styles.placeholders}>
          <Placeholder style={styles.mapPlaceholder} />
          <Placeholder style={styles.figuresPlaceholder} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholders: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  mapPlaceholder: { aspectRatio: MAP_ASPECT_RATIO, borderRadius: RADIUS.md },
  figuresPlaceholder: { height: 76, borderRadius: RADIUS.md },
});
