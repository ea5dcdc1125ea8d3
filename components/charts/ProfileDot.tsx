import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

const DOT_SIZE = 14;

/** A dot centred on a point of the profile chart. */
export function ProfileDot({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.dot, { left: x, top: y, backgroundColor: color, borderColor: colors.onImage }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
