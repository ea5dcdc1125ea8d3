import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RockStrip } from '@/components/charts/RockStrip';
import { AppText } from '@/components/text/AppText';
import { WalkCover } from '@/components/walk/WalkCover';
import { WalkStatusBadge } from '@/components/walk/WalkStatusBadge';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import type { WalkListing } from '@/utils/catalogue/walkListings';

import { FEATURED_CARD_HEIGHT } from './rowLayout';
import { useWalkSummary } from './useWalkSummary';
import { WalkLink } from './WalkLink';

/** The large card of a long-distance trail. */
export function FeaturedWalkCard({ listing }: { listing: WalkListing }): ReactElement {
  const { colors } = useTheme();
  const { details } = listing;
  const summary = useWalkSummary(details);
  return (
    <WalkLink details={details} style={styles.card}>
      <WalkCover listing={listing} style={StyleSheet.absoluteFill} />
      <View style={styles.badge}>
        <WalkStatusBadge walkId={details.walkId} />
      </View>
      <LinearGradient
        colors={['transparent', colors.imageScrim]}
        locations={[0, 0.6]}
        style={styles.caption}
      >
        <AppText variant="title" color="onImage">
          {details.title}
        </AppText>
        <AppText variant="captionStrong" color="onImage" style={styles.summary}>
          {summary}
        </AppText>
        {details.rockProfile.rocks.length > 0 && (
          <RockStrip profile={details.rockProfile} height={6} />
        )}
      </LinearGradient>
    </WalkLink>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    minHeight: FEATURED_CARD_HEIGHT,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  badge: { alignSelf: 'flex-end', margin: SPACING.md },
  caption: { padding: SPACING.lg, paddingTop: 48 },
  summary: { marginBottom: SPACING.sm },
});
