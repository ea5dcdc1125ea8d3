import {
  GeoJSONSource,
  Layer,
  type LayerProps,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import type { MapOverlay } from '@/services/MapRenderer';

interface NativeOverlayProps {
  overlay: MapOverlay;
  onPress(event: NativeSyntheticEvent<PressEventWithFeatures>): void;
}

/** Memoised, because `GeoJSONSource` serialises its `data` on every render. */
export const NativeOverlay = memo(function NativeOverlay({
  overlay,
  onPress,
}: NativeOverlayProps): ReactElement {
  return (
    <GeoJSONSource
      id={overlay.id}
      testID={`map-source-${overlay.id}`}
      data={overlay.data}
      onPress={overlay.isPressable ? onPress : undefined}
    >
      {overlay.layers.map((layer) => (
        // The library has its own copy of the style spec's types.
        <Layer key={layer.id} {...(layer as LayerProps)} beforeId={overlay.beforeLayerId} />
      ))}
    </GeoJSONSource>
  );
});
