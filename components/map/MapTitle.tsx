import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

interface MapTitleProps {
  title: string;
  detail: string;
}

/** The pill between the buttons at the top of a map. */
export function MapTitle({ title, detail }: MapTitleProps): ReactElement {
  const { colors, floatingShadow } = useTheme();
  return (
    <View
      accessible
      style={[styles.pill, { backgroundColor: colors.floating, boxShadow: floatingShadow }]}
    >
      <AppText variant="bodyStrong" isCompact numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCompact numberOfLines={2}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 3,
    borderRadius: RADIUS.lg,
  },
  title: { fontSize: 15, lineHeight: 20 },
});
