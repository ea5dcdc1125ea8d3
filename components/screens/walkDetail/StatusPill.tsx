import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { ProgressRing } from '@/components/walk/ProgressRing';
import { STATUS_APPEARANCE } from '@/components/walk/statusAppearance';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useDownloadPercent } from '@/hooks/downloads/useDownloadPercent';
import { useStatusLabel } from '@/hooks/downloads/useStatusLabel';
import { useWalkStatus } from '@/hooks/downloads/useWalkStatus';

const ICON_SIZE = 20;

/** The status of a walk that is downloaded or has an unfinished job. */
export function StatusPill({ walkId }: { walkId: string }): ReactElement {
  const { colors, floatingShadow } = useTheme();
  const status = useWalkStatus(walkId);
  const percent = useDownloadPercent(walkId);
  const label = useStatusLabel(status, percent);
  const isDownloaded = status.kind === 'downloaded';
  const iconColor = isDownloaded ? colors.onSuccess : colors.accent;
  const backgroundColor = isDownloaded ? colors.success : colors.floating;

  return (
    <View
      accessible
      role={percent === null ? 'status' : 'progressbar'}
      aria-label={label}
      style={[styles.pill, { backgroundColor, boxShadow: floatingShadow }]}
    >
      <AppText
        variant="bodyStrong"
        color={isDownloaded ? 'onSuccess' : 'text'}
        isCompact
        style={styles.label}
      >
        {label}
      </AppText>
      {percent === null ? (
        <Icon name={STATUS_APPEARANCE[status.kind].icon} size={ICON_SIZE} color={iconColor} />
      ) : (
        <ProgressRing percent={percent} size={ICON_SIZE} color={iconColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
