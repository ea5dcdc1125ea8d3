import type { Feature } from 'geojson';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '@/context/settings/SettingsProvider';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useShowToast } from '@/context/toast/ToastProvider';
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

/** The waypoints, history and selfie spots of a map. `settingName` stores their toggles. */
export function useMarkerLayers(
  walk: WalkContent,
  settingName: 'hiddenOnRouteMap' | 'hiddenOnGeologyMap',
): MarkerLayers {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const showToast = useShowToast();
  const updateSettings = useUpdateSettings();
  const hiddenCategories = useSettings()[settingName];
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

  function setCategoryVisibility(category: MarkerCategory, isVisible: boolean): void {
    const otherCategories = hiddenCategories.filter((hidden) => hidden !== category);
    updateSettings({
      [settingName]: isVisible ? otherCategories : [...otherCategories, category],
    }).catch(() => showToast({ icon: 'alert-circle', message: t('settings.saveFailed') }));
  }

  return {
    markers,
    overlays: [...featureOverlays, ...ringOverlays],
    hiddenCategories,
    setCategoryVisibility,
    selectedMarker,
    selectPressedMarker(position, features) {
      const marker = findPressedMarker(markers, position, features);
      setSelectedMarker(marker);
      return marker;
    },
    clearSelection: () => setSelectedMarker(null),
  };
}
