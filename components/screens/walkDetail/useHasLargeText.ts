import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WINDOW_WIDTH = 300;

/** True when the text is too large for four figures, or two buttons with icons, in one row. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WINDOW_WIDTH;
}
