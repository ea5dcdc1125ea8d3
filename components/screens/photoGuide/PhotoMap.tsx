import type { ReactElement } from 'react';

import { WalkMap } from '@/components/map/WalkMap';
import type { Photo } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

/** The padding centres the whole pin rather than its tip. */
const MINI_MAP_VIEW = { zoom: 14, padding: { top: 36, right: 0, bottom: 0, left: 0 } };
const EXPANDED_MAP_VIEW = { zoom: 14.5 };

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
      camera={{ center: position, ...(isExpanded ? EXPANDED_MAP_VIEW : MINI_MAP_VIEW) }}
      interactive={isExpanded}
      pin={{ position, kind: 'photo' }}
      hasWalker={hasWalker}
    />
  );
}
