import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/text/textStyles';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and where large text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_COMPACT_FONT_SCALE) < MIN_REGULAR_WIDTH;
}
