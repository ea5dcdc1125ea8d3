import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createOutlinePath, type OutlineLine } from '@/utils/charts/outlinePath';

const MARGIN_RATIO = 0.14;

interface LineOutlineProps {
  lines: OutlineLine[];
  size: number;
  color: string;
}

/** The shape of a route or track, as a decorative square thumbnail. */
export function LineOutline({ lines, size, color }: LineOutlineProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Path
          d={createOutlinePath(lines, size, size * MARGIN_RATIO)}
          fill="none"
          stroke={color}
          strokeWidth={size < 100 ? 2 : 3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
