import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import type { ColorTokens } from '@/constants/colors/types';
import { MIN_TARGET_SIZE, RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `floating` is for use over a map or picture. */
  variant?: 'surface' | 'floating' | 'plain';
  color?: keyof ColorTokens;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = 'text',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors, floatingShadow } = useTheme();
  return (
    <TouchTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'surface' && { backgroundColor: colors.surface },
        variant === 'floating' && { backgroundColor: colors.floating, boxShadow: floatingShadow },
        style,
      ]}
    >
      <Icon name={icon} color={colors[color]} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
