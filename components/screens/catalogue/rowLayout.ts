import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';

export const FEATURED_CARD_HEIGHT = 204;

const NARROW_WINDOW_WIDTH = 360;

/** Smaller on a narrow phone, where the row's text needs the width. */
export function useThumbnailSize(): number {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 72 : 96;
}

/** Shared by the rows and their placeholder, so that nothing moves when the list arrives. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  thumbnail: { aspectRatio: 1, borderRadius: RADIUS.md },
  text: { flex: 1, gap: SPACING.sm },
});
