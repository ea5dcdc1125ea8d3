import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { MAP_ICONS } from '@/constants/mapIcons';
import { useServices } from '@/context/services/ServicesContext';
import { useIsForeground } from '@/hooks/map/useIsForeground';
import type { MapRendererProps, MapViewport } from '@/services/MapRenderer';
import { getResumedCamera, type SavedView } from '@/utils/mapStyle/cameraController';

/** Longer than a screen transition, so that the map does not vanish while it is still visible. */
export const MAP_UNMOUNT_DELAY_MS = 600;

type MapCanvasProps = Omit<MapRendererProps, 'icons' | 'initialCamera'>;

/** Keeps its previous props while `isPaused`. */
const PausableRenderer = memo(
  function PausableRenderer(props: MapRendererProps & { isPaused: boolean }): ReactElement {
    const { MapRenderer } = useServices();
    return <MapRenderer {...props} />;
  },
  (_, nextProps) => nextProps.isPaused,
);

/**
 * Android keeps drawing a map that is out of sight. The renderer therefore gets no updates in the
 * background, and is unmounted under another screen, to reopen later with the same view.
 */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const latestViewRef = useRef<SavedView | null>(null);
  const [savedView, setSavedView] = useState<SavedView | null>(null);
  const [isReleased, setIsReleased] = useState(false);
  if (isFocused && isReleased) setIsReleased(false);

  useEffect(() => {
    if (isFocused) return undefined;
    const timeoutId = setTimeout(() => {
      setSavedView(latestViewRef.current);
      setIsReleased(true);
    }, MAP_UNMOUNT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isFocused]);

  function handleViewportChange(viewport: MapViewport): void {
    latestViewRef.current = { camera: props.camera, viewport };
    props.onViewportChange?.(viewport);
  }

  if (isReleased) return null;
  return (
    <PausableRenderer
      {...props}
      icons={MAP_ICONS}
      initialCamera={getResumedCamera(props.camera, savedView)}
      onViewportChange={handleViewportChange}
      isPaused={!isForeground}
    />
  );
}
