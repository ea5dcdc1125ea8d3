import { ICON_PIXEL_RATIO } from '@/constants/map';
import type { MapOverlay } from '@/services/MapRenderer';
import type { LatLon } from '@/utils/geodesy/types';

import { createFeatureCollection, createPointFeature } from '../geoJson';
import { LAYER_ANCHORS } from '../layerAnchors';
import type { MapIconName, PinKind } from '../mapFeatures';

export interface MapPin {
  position: LatLon;
  kind: PinKind;
}

export function createPinOverlay({ position, kind }: MapPin): MapOverlay {
  const icon: MapIconName = `${kind}-pin`;
  return {
    id: 'pin',
    beforeLayerId: LAYER_ANCHORS.pin,
    data: createFeatureCollection([createPointFeature(position)]),
    layers: [
      {
        id: 'pin-icon',
        type: 'symbol',
        layout: {
          'icon-image': icon,
          'icon-size': 1 / ICON_PIXEL_RATIO,
          'icon-anchor': 'bottom',
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}
