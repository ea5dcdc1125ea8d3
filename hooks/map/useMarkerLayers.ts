import type { Feature } from 'geojson';
import { useMemo, useState } from 'react';

import { useTheme } from '@/context/theme/ThemeProvider';
import type { MapOverlay } from '@/services/MapRenderer';
import type { LatLon } from '@/utils/geodesy/types';
import type { MarkerCategory } from '@/utils/mapStyle/mapFeatures';
import { createMarkers, findPressedMarker, type Marker } from '@/utils/mapStyle/markers';
import { createHistoryOverlay } from '@/utils/mapStyle/overlays/historyOverlay';
import {
  createMarkerOverlay,
  createMarkerRingOverlay,
} from '@/utils/mapStyle/overlays/markerOverlay';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

export interface MarkerLayers {
  markers: Marker[];
  overlays: MapOverlay[];
  hiddenCategories: MarkerCategory[];
  setCategoryVisibility(category: MarkerCategory, isVisible: boolean): void;
  selectedMarker: Marker | null;
  /** Selects the pressed marker, or none, and returns it. */
  selectPressedMarker(position: LatLon, features: Feature[]): Marker | null;
  clearSelection(): void;
}

/** The waypoints, history and selfie spots of a map, with their toggles and selection. */
export function useMarkerLayers(
  walk: WalkContent,
  initiallyHiddenCategories: MarkerCategory[] = [],
): MarkerLayers {
  const { scheme } = useTheme();
  const [hiddenCategories, setHiddenCategories] = useState(initiallyHiddenCategories);
  const [selectedMarker, setSelectedMarker] = useState<Marker | null>(null);

  const markers = useMemo(() => createMarkers(walk), [walk]);
  const featureOverlays = useMemo(
    () => [
      createHistoryOverlay(walk.historyFeatures, hiddenCategories, scheme),
      createMarkerOverlay(markers, hiddenCategories),
    ],
    [walk, markers, hiddenCategories, scheme],
  );
  const ringOverlays = useMemo(
    () => (selectedMarker ? [createMarkerRingOverlay(selectedMarker.position, scheme)] : []),
    [selectedMarker, scheme],
  );

  return {
    markers,
    overlays: [...featureOverlays, ...ringOverlays],
    hiddenCategories,
    setCategoryVisibility: (category, isVisible) =>
      setHiddenCategories((current) =>
        isVisible ? current.filter((hidden) => hidden !== category) : [...current, category],
      ),
    selectedMarker,
    selectPressedMarker(position, features) {
      const marker = findPressedMarker(markers, position, features);
      setSelectedMarker(marker);
      return marker;
    },
    clearSelection: () => setSelectedMarker(null),
  };
}
