import 'maplibre-gl/dist/maplibre-gl.css';

import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { CAMERA_ANIMATION_MS } from '@/constants/map';
import { useCameraController } from '@/hooks/map/useCameraController';
import type { MapOverlay, MapRendererProps } from '@/services/MapRenderer';

import {
  createMap,
  describeRenderedMap,
  getViewport,
  loadIcons,
  moveCamera,
  queryPressedFeatures,
} from './browserMap';
import { registerStoredFileProtocol } from './storedFileProtocol';
import { syncOverlays } from './syncOverlays';

registerStoredFileProtocol();

/**
 * For browser tests, the container has `data-map-idle="true"` while there is nothing left to draw,
 * `data-tile-feature-count`, the number of features drawn from the vector tiles, and `data-markers`,
 * a JSON array of `RenderedMarker`.
 */
export function BrowserMapRenderer(props: MapRendererProps): ReactElement {
  const { baseStyle, icons, overlays } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const shownOverlaysRef = useRef<MapOverlay[]>([]);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const controller = useCameraController(props);

  // A new style makes a new map, which opens where the previous one was or was moving to.
  const lastCameraRef = useRef(props.initialCamera);
  const openMap = useEffectEvent((container: HTMLElement) =>
    createMap(container, { ...props, initialCamera: lastCameraRef.current }),
  );
  const handleClick = useEffectEvent(({ target, lngLat, point }: MapMouseEvent) => {
    const features = queryPressedFeatures(target, shownOverlaysRef.current, point);
    props.onPress?.({ lat: lngLat.lat, lon: lngLat.lng }, features);
  });
  const reportViewport = useEffectEvent((map: MapLibreMap) =>
    props.onViewportChange?.(getViewport(map)),
  );

  useEffect(() => {
    const container = containerRef.current!;
    const map = openMap(container);
    let isRemoved = false;

    for (const eventName of ['movestart', 'move', 'moveend'] as const) {
      map.on(eventName, (event) => {
        controller.reportMovement(map.getZoom(), !!event.originalEvent);
        reportViewport(map);
      });
    }
    reportViewport(map);
    map.on('click', (event) => handleClick(event));
    const disconnect = controller.connect((camera) => moveCamera(map, camera, CAMERA_ANIMATION_MS));

    void Promise.all([loadIcons(icons), map.once('style.load')]).then(([images]) => {
      if (isRemoved) return;
      for (const [name, image] of images) map.addImage(name, image);
      map.on('render', () => (container.dataset.mapIdle = 'false'));
      map.on('idle', () =>
        Object.assign(container.dataset, describeRenderedMap(map), { mapIdle: 'true' }),
      );
      map.triggerRepaint();
      setLoadedMap(map);
    });

    return () => {
      isRemoved = true;
      disconnect();
      const { lat, lng: lon } = map.getCenter();
      lastCameraRef.current = map.isMoving()
        ? undefined
        : { center: { lat, lon }, zoom: map.getZoom() };
      shownOverlaysRef.current = [];
      container.dataset.mapIdle = 'false';
      setLoadedMap(null);
      map.remove();
    };
  }, [baseStyle, icons, controller]);

  useEffect(() => {
    // A removed map has no style, and stays in `loadedMap` until the next render.
    if (!loadedMap?.style) return;
    syncOverlays(loadedMap, shownOverlaysRef.current, overlays);
    shownOverlaysRef.current = overlays;
  }, [loadedMap, overlays]);

  return <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0 }} />;
}
