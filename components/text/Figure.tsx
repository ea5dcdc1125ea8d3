import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorTokens } from '@/constants/colors/types';

import { AppText } from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  label: string;
  color?: keyof ColorTokens;
  isCompact?: boolean;
}

/** A bold number with a small unit, above its label. */
export function Figure({ value, unit, label, color, isCompact }: FigureProps): ReactElement {
  const quantityText = unit ? `${value} ${unit}` : value;
  return (
    <View accessible aria-label={`${label}: ${quantityText}`}>
      <AppText variant="figure" color={color} isCompact={isCompact}>
        {value}
        {unit ? (
          <AppText variant="caption" color="secondaryText" isCompact={isCompact}>
            {`\u00a0${unit}`}
          </AppText>
        ) : null}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCompact={isCompact}>
        {label}
      </AppText>
    </View>
  );
}
