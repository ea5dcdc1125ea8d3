import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorTokens } from '@/constants/colors/types';
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/text/textStyles';
import { useTheme } from '@/context/theme/ThemeProvider';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ColorTokens;
  /** Limits font scaling, for text that shares a fixed area with a map or picture. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
