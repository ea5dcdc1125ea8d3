import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/text/textStyles';

const MIN_HEIGHT = 92;

/** Fits a button with two lines of enlarged text. */
const HEIGHT_PER_FONT_SCALE = 62;

/** Has one height in every step, so that the review crops the photo as the preview did. */
export function SelfieActionBar({ children }: PropsWithChildren): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const minHeight = Math.max(MIN_HEIGHT, HEIGHT_PER_FONT_SCALE * fontScale);
  return <View style={[styles.bar, { minHeight }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
