import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';

interface BadgeProps {
  label: string;
  textColor: string;
  fillColor: string;
  /** An icon or progress ring before the label. */
  leading?: ReactNode;
}

/** The pill behind every badge. */
export function Badge({ label, textColor, fillColor, leading }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: fillColor }]}>
      {leading}
      <AppText variant="captionStrong" style={[styles.label, { color: textColor }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
