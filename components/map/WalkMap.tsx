import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '@/constants/colors/mapColors';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useWalkerOverlay } from '@/hooks/map/useWalkerOverlay';
import type { MapOverlay, MapRendererProps } from '@/services/MapRenderer';
import {
  createBaseStyle,
  createPlainStyle,
  type MapVariant,
} from '@/utils/mapStyle/base/baseStyle';
import { createPinOverlay, type MapPin } from '@/utils/mapStyle/overlays/pinOverlay';
import {
  createRouteEndsOverlay,
  createRouteOverlay,
} from '@/utils/mapStyle/overlays/routeOverlays';
import { createTrackOverlayFactory } from '@/utils/mapStyle/overlays/trackOverlay';
import type { TrackChunk } from '@/utils/recording/types';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { MapCanvas } from './MapCanvas';
import { MapCredit } from './MapCredit';

/** A narrower map is a thumbnail, which the credit would cover. */
const MIN_WIDTH_FOR_CREDIT = 160;

export interface WalkMapProps extends Pick<
  MapRendererProps,
  'camera' | 'interactive' | 'onPress' | 'onUserPan' | 'onViewportChange'
> {
  /** Null gives a plain background. */
  walk: WalkContent | null;
  variant?: MapVariant;
  /** Drawn in addition to the route. Each must keep its reference until it changes. */
  overlays?: MapOverlay[];
  trackChunks?: TrackChunk[];
  pin?: MapPin;
  hasWalker?: boolean;
  /** The height of whatever covers the bottom of the map, which the credit stays above. */
  bottomInset?: number;
}

/**
 * A walk's offline map with its route and credit, filling its parent. The memoisation is needed
 * for correctness: a new style reloads the map, and a new overlay is sent to it again.
 */
export function WalkMap({
  walk,
  variant = 'walking',
  overlays = [],
  trackChunks = [],
  pin,
  hasWalker = false,
  bottomInset = 0,
  ...rendererProps
}: WalkMapProps): ReactElement {
  const { scheme } = useTheme();
  const { fileStore } = useServices();
  const [isThumbnail, setIsThumbnail] = useState(false);

  const baseStyle = useMemo(() => {
    if (!walk) return createPlainStyle(scheme);
    const directoryUri = fileStore.getDirectoryUri(walk.directory);
    return createBaseStyle({ directoryUri, map: walk.manifest.map, scheme, variant });
  }, [walk, fileStore, scheme, variant]);
  const routeOverlays = useMemo(
    () => (walk ? [createRouteOverlay(walk, scheme), createRouteEndsOverlay(walk, scheme)] : []),
    [walk, scheme],
  );
  const getTrackOverlays = useMemo(() => createTrackOverlayFactory(scheme), [scheme]);
  const walkerOverlay = useWalkerOverlay(hasWalker);

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setIsThumbnail(nativeEvent.layout.width < MIN_WIDTH_FOR_CREDIT)
      }
      style={[styles.container, { backgroundColor: MAP_COLORS[scheme].land }]}
    >
      <MapCanvas
        {...rendererProps}
        baseStyle={baseStyle}
        minZoom={walk?.manifest.map.vectorTiles.minZoom}
        overlays={[
          ...overlays,
          ...routeOverlays,
          ...getTrackOverlays(trackChunks),
          ...(walkerOverlay ? [walkerOverlay] : []),
          ...(pin ? [createPinOverlay(pin)] : []),
        ]}
      />
      {walk && !isThumbnail && (
        <MapCredit
          manifest={walk.manifest}
          isPressable={rendererProps.interactive}
          bottom={bottomInset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
});
