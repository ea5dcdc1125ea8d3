import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

/** The map continues this far behind the panel, to fill its rounded corners. */
export const MAP_PANEL_OVERLAP = RADIUS.lg;

/** The card along the bottom of a map screen. */
export function MapPanel({ children }: PropsWithChildren): ReactElement {
  const { colors, floatingShadow } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.panel,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.xs),
          backgroundColor: colors.floating,
          boxShadow: floatingShadow,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -MAP_PANEL_OVERLAP,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
});
