import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';

import { useTheme } from '@/context/theme/ThemeProvider';
import { useCoverUri } from '@/hooks/walks/useCoverUri';
import type { WalkListing } from '@/utils/catalogue/walkListings';

interface WalkCoverProps {
  listing: WalkListing;
  style: StyleProp<ImageStyle>;
}

export function WalkCover({ listing, style }: WalkCoverProps): ReactElement {
  const { colors } = useTheme();
  const uri = useCoverUri(listing);
  return (
    <Image
      source={{ uri }}
      alt=""
      contentFit="cover"
      cachePolicy="memory"
      style={[{ backgroundColor: colors.surface }, style]}
    />
  );
}
