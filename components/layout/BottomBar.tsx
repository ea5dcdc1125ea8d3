import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

/** A row of a screen's main actions, fixed above the home indicator. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <View style={[styles.bar, { paddingBottom, borderTopColor: colors.separator }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
});
