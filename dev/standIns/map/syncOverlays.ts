import type { AddLayerObject, GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

import type { MapOverlay, OverlayLayer } from '@/services/MapRenderer';

function addOverlay(map: MapLibreMap, { id, data, layers, beforeLayerId }: MapOverlay): void {
  map.addSource(id, { type: 'geojson', data });
  for (const layer of layers)
    map.addLayer({ ...layer, source: id } as AddLayerObject, beforeLayerId);
}

function removeOverlay(map: MapLibreMap, { id, layers }: MapOverlay): void {
  for (const layer of layers) map.removeLayer(layer.id);
  map.removeSource(id);
}

function updateLayer(map: MapLibreMap, { id, layout = {}, paint = {} }: OverlayLayer): void {
  for (const [name, value] of Object.entries(layout)) map.setLayoutProperty(id, name, value);
  for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
}

/** Changes the map from showing `previousOverlays` to showing `overlays`. */
export function syncOverlays(
  map: MapLibreMap,
  previousOverlays: MapOverlay[],
  overlays: MapOverlay[],
): void {
  for (const previous of previousOverlays) {
    if (!overlays.some(({ id }) => id === previous.id)) removeOverlay(map, previous);
  }
  for (const overlay of overlays) {
    const previous = previousOverlays.find(({ id }) => id === overlay.id);
    if (!previous) {
      addOverlay(map, overlay);
      continue;
    }
    if (overlay.data !== previous.data) {
      map.getSource<GeoJSONSource>(overlay.id)?.setData(overlay.data);
    }
    if (overlay.layers !== previous.layers) {
      for (const layer of overlay.layers) updateLayer(map, layer);
    }
  }
}
