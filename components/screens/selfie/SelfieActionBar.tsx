import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

/** Has one height in every step, so that the review crops the photo as the preview did. */
export function SelfieActionBar({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 92,
    paddingHorizontal: SPACING.lg,
  },
});
