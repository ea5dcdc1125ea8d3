import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

const BAR_HEIGHT = 5;

export const SHEET_HANDLE_HEIGHT = BAR_HEIGHT + 2 * SPACING.sm;

export function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: BAR_HEIGHT,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
