import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { RADIUS } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 18;
const SLIDE_DURATION_MS = 150;

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, which is easier to hit while walking than a switch alone. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playFeedback('selection');
    onChange(!isOn);
  }

  return (
    <TouchTarget
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={handlePress}
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator isOn={isOn} />} />
    </TouchTarget>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        isOn
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.secondaryText },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onAccent : colors.secondaryText },
          slideStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
