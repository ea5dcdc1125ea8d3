import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

const PULSE_DURATION_MS = 800;

/** A pulsing block with the size of the content that is loading. */
export function Placeholder({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ backgroundColor: colors.separator, borderRadius: RADIUS.sm }, style, pulseStyle]}
    />
  );
}
