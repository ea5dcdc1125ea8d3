import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WalkCover } from '@/components/walk/WalkCover';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import type { WalkListing } from '@/utils/catalogue/walkListings';

import { BannerTopBar } from './BannerTopBar';
import { WalkActionBar } from './WalkActionBar';
import { WalkDetailBody } from './WalkDetailBody';
import { WalkDownloadControl } from './WalkDownloadControl';

const BANNER_WINDOW_RATIO = 0.25;
const MIN_BANNER_HEIGHT = 148;
const PARALLAX_RATIO = 0.5;

/** A parallax banner under a scrolling card, between the top bar and the action bar. */
export function WalkDetailLayout({ listing }: { listing: WalkListing }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const scrollRatio = useReducedMotion() ? 1 : PARALLAX_RATIO;
  const cardTop = insets.top + Math.max(windowHeight * BANNER_WINDOW_RATIO, MIN_BANNER_HEIGHT);
  const bannerHeight = cardTop + RADIUS.lg;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const bannerStyle = useAnimatedStyle(() => {
    const offset = scrollOffset.get();
    // Pulling down stretches the picture, so that no gap opens above the card.
    const scale = 1 + Math.max(-offset, 0) / bannerHeight;
    const translateY = offset < 0 ? -offset / 2 : -offset * scrollRatio;
    return { transform: [{ translateY }, { scale }] };
  });

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <BannerTopBar title={listing.details.title} scrollOffset={scrollOffset} cardTop={cardTop} />
      <Animated.View style={[styles.banner, { height: bannerHeight }, bannerStyle]}>
        <WalkCover listing={listing} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.seam, { height: cardTop }]}>
          <WalkDownloadControl listing={listing} />
        </View>
        <View style={[styles.card, { backgroundColor: colors.background }]}>
          {/* The key closes the old version after an update, so that the new one opens. */}
          <WalkDetailBody key={listing.installedWalk?.directory} listing={listing} />
        </View>
      </Animated.ScrollView>
      <WalkActionBar listing={listing} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  banner: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { flexGrow: 1 },
  seam: { justifyContent: 'flex-end', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  card: {
    flexGrow: 1,
    gap: 18,
    padding: SPACING.lg,
    paddingTop: 20,
    paddingBottom: SPACING.xl,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
});
