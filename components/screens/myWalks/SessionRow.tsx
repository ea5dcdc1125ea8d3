import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineOutline } from '@/components/charts/LineOutline';
import { IconTile } from '@/components/icons/IconTile';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useRecorderState } from '@/hooks/recording/useRecorderState';
import { useTimeFormatters } from '@/hooks/recording/useTimeFormatters';
import type { Session } from '@/utils/recording/types';

import { DeletableRow, THUMBNAIL_SIZE, type RowEditingProps } from './DeletableRow';

const OUTLINE_SIZE = 52;

export function SessionRow({
  session: listedSession,
  ...editingProps
}: RowEditingProps & { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLength } = useFormatters();
  const { formatDay, formatDuration } = useTimeFormatters();
  // The list is not reloaded for each point, so the open session's figures come from the recorder.
  const session = useRecorderState((state) =>
    state.session?.id === listedSession.id ? state.session : listedSession,
  );
  const { id, walkId, state, startedAt } = session;

  const details = [
    formatDay(startedAt),
    formatLength(session.distanceM).text,
    formatDuration(session.durationMs),
    ...(state === 'finished' ? [] : [t(`session.${state}`)]),
  ];

  function openSession(): void {
    if (state === 'finished') navigation.navigate('SessionDetail', { sessionId: id });
    else navigation.navigate('RouteMap', { walkId });
  }

  return (
    <DeletableRow
      {...editingProps}
      title={session.walkTitle}
      subtitle={details.join(' · ')}
      leading={<SessionThumbnail session={session} />}
      onOpen={openSession}
    />
  );
}

function SessionThumbnail({ session }: { session: Session }): ReactElement {
  const { colors } = useTheme();
  if (session.state === 'recording') {
    return <IconTile icon="record-circle-outline" size={THUMBNAIL_SIZE} tone="accent" />;
  }
  if (session.outline.length === 0) return <IconTile icon="shoe-print" size={THUMBNAIL_SIZE} />;
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.surface }]}>
      <LineOutline lines={session.outline} size={OUTLINE_SIZE} color={colors.walker} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
