import type { ReactElement } from 'react';

import { WalkMap } from '@/components/map/WalkMap';
import type { Photo } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

const MINI_MAP_ZOOM = 14;
const EXPANDED_MAP_ZOOM = 15;

export interface PhotoMapProps {
  walk: WalkContent;
  photo: Photo;
  hasWalker: boolean;
  isExpanded?: boolean;
}

/** The walk's map, centred on a pin at the photo's position. */
export function PhotoMap({
  walk,
  photo,
  hasWalker,
  isExpanded = false,
}: PhotoMapProps): ReactElement {
  const position = { lat: photo.lat, lon: photo.lon };
  return (
    <WalkMap
      walk={walk}
      camera={{ center: position, zoom: isExpanded ? EXPANDED_MAP_ZOOM : MINI_MAP_ZOOM }}
      interactive={isExpanded}
      pin={{ position, kind: 'photo' }}
      hasWalker={hasWalker}
    />
  );
}
