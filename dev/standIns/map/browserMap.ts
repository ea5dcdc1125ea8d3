import { Asset } from 'expo-asset';
import type { Feature } from 'geojson';
import { Map as MapLibreMap, type Point, type StyleSpecification } from 'maplibre-gl';

import { MIN_TARGET_SIZE } from '@/constants/layout';
import { MAX_ZOOM, MIN_ZOOM, WALKING_ZOOM } from '@/constants/map';
import type { MapCamera, MapOverlay, MapRendererProps, MapViewport } from '@/services/MapRenderer';
import { VECTOR_SOURCE_ID } from '@/utils/mapStyle/base/tileSources';
import { convertFromLonLat, convertToLonLat } from '@/utils/mapStyle/geoJson';
import type { MarkerCategory } from '@/utils/mapStyle/mapFeatures';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export function moveCamera(map: MapLibreMap, camera: MapCamera, duration: number): void {
  const { padding = NO_PADDING } = camera;
  // The map observes its container a frame late, and an animation aims at the centre that it knows.
  if (map.getCanvas().clientHeight !== map.getContainer().clientHeight) map.resize();
  if ('bounds' in camera) {
    map.fitBounds(camera.bounds, { padding, duration, linear: true });
    return;
  }
  map.easeTo({
    center: convertToLonLat(camera.center),
    zoom: camera.zoom ?? map.getZoom(),
    // An offset, because `padding` would stay on the map and be added to that of later bounds.
    offset: [(padding.left - padding.right) / 2, (padding.top - padding.bottom) / 2],
    duration,
  });
}

export function createMap(container: HTMLElement, props: MapRendererProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    // maplibre-gl has its own copy of the style spec's types.
    style: props.baseStyle as StyleSpecification,
    zoom: WALKING_ZOOM,
    minZoom: props.minZoom ?? MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    interactive: props.interactive,
    attributionControl: false,
    // Labels would otherwise fade after every fix, and a slow machine would never become idle.
    fadeDuration: 0,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  moveCamera(map, props.initialCamera ?? props.camera, 0);
  return map;
}

const iconImages = new Map<number, Promise<HTMLImageElement>>();

async function decodeIcon(asset: number): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = Asset.fromModule(asset).uri;
  await image.decode();
  return image;
}

/** Each icon is requested once, as if it were bundled. */
export function loadIcons(icons: Record<string, number>): Promise<[string, HTMLImageElement][]> {
  return Promise.all(
    Object.entries(icons).map(async ([name, asset]): Promise<[string, HTMLImageElement]> => {
      const image = iconImages.get(asset) ?? decodeIcon(asset);
      iconImages.set(asset, image);
      return [name, await image];
    }),
  );
}

export function getViewport(map: MapLibreMap): MapViewport {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return { bounds: [west, south, east, north], zoom: map.getZoom() };
}

/** As on a phone, only the topmost overlay with a feature in the hit box answers. */
export function queryPressedFeatures(
  map: MapLibreMap,
  overlays: MapOverlay[],
  { x, y }: Point,
): Feature[] {
  const reach = MIN_TARGET_SIZE / 2;
  const layers = overlays
    .filter((overlay) => overlay.isPressable)
    .flatMap((overlay) => overlay.layers.map(({ id }) => id));
  const features = map.queryRenderedFeatures(
    [
      [x - reach, y - reach],
      [x + reach, y + reach],
    ],
    { layers },
  );
  return features.filter(({ source }) => source === features[0].source);
}

/** A marker icon, in CSS pixels from the map's top left corner. */
export interface RenderedMarker {
  category: MarkerCategory;
  x: number;
  y: number;
}

/** The data attributes that tell a browser test what the map has drawn. */
export function describeRenderedMap(map: MapLibreMap): DOMStringMap {
  const features = map.queryRenderedFeatures();
  const markers = features.flatMap(({ geometry, properties }): RenderedMarker[] => {
    if (geometry.type !== 'Point' || !properties.category) return [];
    const { x, y } = map.project(convertFromLonLat(geometry.coordinates));
    return [{ category: properties.category, x, y }];
  });
  return {
    tileFeatureCount: String(features.filter(({ source }) => source === VECTOR_SOURCE_ID).length),
    markers: JSON.stringify(markers),
  };
}
