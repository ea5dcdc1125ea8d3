import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { MAP_ICONS } from '@/constants/mapIcons';
import type { MarkerCategory } from '@/utils/mapStyle/mapFeatures';

interface MarkerIconProps {
  category: MarkerCategory;
  size: number;
}

/** The picture that the map draws for `category`. */
export function MarkerIcon({ category, size }: MarkerIconProps): ReactElement {
  return <Image source={MAP_ICONS[category]} alt="" style={{ width: size, height: size }} />;
}
