import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from '@/context/theme/ThemeProvider';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons name={name} size={size} color={color ?? colors.text} aria-hidden />
  );
}
