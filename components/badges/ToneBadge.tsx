import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/Icon';
import { TONE_TOKENS, type Tone } from '@/constants/colors/tones';
import { useTheme } from '@/context/theme/ThemeProvider';

import { Badge } from './Badge';

interface ToneBadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function ToneBadge({ label, tone, icon }: ToneBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = TONE_TOKENS[tone];
  return (
    <Badge
      label={label}
      textColor={colors[content]}
      fillColor={colors[fill]}
      leading={icon && <Icon name={icon} size={16} color={colors[content]} />}
    />
  );
}
