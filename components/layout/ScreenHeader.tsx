import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GoBackButton } from '@/components/buttons/GoBackButton';
import { TimescaleButton } from '@/components/buttons/TimescaleButton';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
}

/** The back button, title and timescale button of a pushed screen. */
export function ScreenHeader({ title, subtitle }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <GoBackButton />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" numberOfLines={1} isCompact>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1} isCompact>
            {subtitle}
          </AppText>
        )}
      </View>
      <TimescaleButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
