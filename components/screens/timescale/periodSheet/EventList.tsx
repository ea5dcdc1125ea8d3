import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import type { EventKind, TimeEvent } from '@/constants/timescale/events';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useTimeSpanFormatters } from '@/hooks/timescale/useTimeSpanFormatters';

const EVENT_ICONS: Record<EventKind, IconName> = {
  tectonic: 'earth',
  iceAge: 'snowflake',
  basaltEruption: 'volcano',
  impact: 'meteor',
  extinction: 'skull',
  life: 'sprout',
};

/** A vertical timeline of `events`, in the given order. */
export function EventList({ events }: { events: TimeEvent[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortSpan } = useTimeSpanFormatters();
  return (
    <View>
      {events.map((event, index) => {
        const isLast = index === events.length - 1;
        return (
          <View key={event.id} accessible style={styles.event}>
            <View style={styles.axis}>
              <IconTile
                icon={EVENT_ICONS[event.kind]}
                size={40}
                shape="circle"
                tone={event.kind === 'extinction' ? 'danger' : 'neutral'}
              />
              {!isLast && <View style={[styles.line, { backgroundColor: colors.separator }]} />}
            </View>
            <View style={[styles.text, !isLast && styles.spaced]}>
              <AppText variant="captionStrong" color="secondaryText">
                {`${t(`timescale.eventKinds.${event.kind}`)} · ${formatShortSpan(event)}`}
              </AppText>
              <AppText variant="detail">{t(`timescale.events.${event.id}`)}</AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: SPACING.md },
  axis: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  text: { flex: 1 },
  spaced: { paddingBottom: SPACING.lg },
});
