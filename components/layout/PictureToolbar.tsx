import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';

/** The row below a picture: `hint` names its gestures, and `children` are equivalent buttons. */
export function PictureToolbar({
  hint,
  children,
}: PropsWithChildren<{ hint: string }>): ReactElement {
  return (
    <View style={styles.toolbar}>
      <AppText variant="caption" color="secondaryText" isCompact style={styles.hint}>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  hint: { flex: 1 },
});
