import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RockStrip } from '@/components/charts/RockStrip';
import { AppText } from '@/components/text/AppText';
import { WalkCover } from '@/components/walk/WalkCover';
import { WalkStatusBadge } from '@/components/walk/WalkStatusBadge';
import type { WalkListing } from '@/utils/catalogue/walkListings';

import { rowStyles, useThumbnailSize } from './rowLayout';
import { useWalkSummary } from './useWalkSummary';
import { WalkLink } from './WalkLink';

export function WalkListItem({ listing }: { listing: WalkListing }): ReactElement {
  const { details } = listing;
  const summary = useWalkSummary(details);
  const thumbnailSize = useThumbnailSize();
  return (
    <WalkLink details={details} style={rowStyles.row}>
      <WalkCover listing={listing} style={[rowStyles.thumbnail, { width: thumbnailSize }]} />
      <View style={rowStyles.text}>
        <View>
          <AppText variant="heading">{details.title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {summary}
          </AppText>
        </View>
        {details.rockProfile.rocks.length > 0 && <RockStrip profile={details.rockProfile} />}
        <WalkStatusBadge walkId={details.walkId} />
      </View>
    </WalkLink>
  );
}
