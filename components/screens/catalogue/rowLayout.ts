import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';

export const THUMBNAIL_SIZE = 96;
export const FEATURED_CARD_HEIGHT = 204;

/** Shared by the rows and their placeholder, so that nothing moves when the list arrives. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.md },
  text: { flex: 1, gap: SPACING.sm },
});
