import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GoBackButton } from '@/components/buttons/GoBackButton';
import { TimescaleButton } from '@/components/buttons/TimescaleButton';
import { AppText } from '@/components/text/AppText';
import { SPACING, TIMESCALE_BUTTON_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

const BAR_HEIGHT = TIMESCALE_BUTTON_SIZE + 2 * SPACING.sm;
const FADE_DISTANCE = 56;

interface BannerTopBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
  /** The distance from the top of the screen to the card, before any scrolling. */
  cardTop: number;
}

/** Floats over the banner, and gains a background and the title as the card scrolls under it. */
export function BannerTopBar({ title, scrollOffset, cardTop }: BannerTopBarProps): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const height = insets.top + BAR_HEIGHT;
  const contactOffset = cardTop - height;

  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [contactOffset - FADE_DISTANCE, contactOffset - FADE_DISTANCE / 2],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [contactOffset + FADE_DISTANCE / 2, contactOffset + FADE_DISTANCE],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));

  return (
    <View style={[styles.bar, { height, paddingTop: insets.top }]}>
      {/* The dark theme's status bar is white, and covers are mostly sky at the top. */}
      {scheme === 'dark' && (
        <LinearGradient colors={[colors.imageScrim, 'transparent']} style={styles.background} />
      )}
      <Animated.View
        style={[
          styles.background,
          styles.border,
          { backgroundColor: colors.background, borderColor: colors.separator },
          backgroundStyle,
        ]}
      />
      <GoBackButton variant="floating" />
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <AppText variant="heading" numberOfLines={1} isCompact>
          {title}
        </AppText>
      </Animated.View>
      <TimescaleButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  background: { position: 'absolute', inset: 0 },
  border: { borderBottomWidth: 1 },
  title: { flex: 1 },
});
