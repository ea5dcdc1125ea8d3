import { MAP_COLORS } from '@/constants/colors/mapColors';
import type { ColorScheme } from '@/constants/colors/types';
import type { MapOverlay } from '@/services/MapRenderer';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

import { interpolateByZoom, ROUND_LINE } from '../expressions';
import { createFeature, createFeatureCollection } from '../geoJson';
import { LAYER_ANCHORS } from '../layerAnchors';

const FILL_OPACITY: Record<ColorScheme, number> = { light: 0.62, dark: 0.55 };

export function createRocksOverlay(rockUnits: RockUnit[], scheme: ColorScheme): MapOverlay {
  return {
    id: 'rocks',
    beforeLayerId: LAYER_ANCHORS.rocks,
    data: createFeatureCollection(
      rockUnits.map(({ polygon, colorHex }) => createFeature(polygon, { colorHex })),
    ),
    layers: [
      {
        id: 'rocks-fill',
        type: 'fill',
        paint: {
          'fill-color': ['get', 'colorHex'],
          'fill-opacity': FILL_OPACITY[scheme],
        },
      },
      {
        id: 'rocks-edge',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': MAP_COLORS[scheme].rockEdge,
          'line-width': interpolateByZoom([9, 0.3], [14, 1]),
          'line-opacity': 0.55,
        },
      },
    ],
  };
}

/** A source of its own, so that a new selection does not send every polygon to the map again. */
export function createRockOutlineOverlay({ polygon }: RockUnit, scheme: ColorScheme): MapOverlay {
  return {
    id: 'rock-outline',
    beforeLayerId: LAYER_ANCHORS.rockOutline,
    data: createFeatureCollection([createFeature(polygon)]),
    layers: [
      {
        id: 'rock-outline-line',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': MAP_COLORS[scheme].selection,
          'line-width': interpolateByZoom([9, 1.5], [14, 2.5]),
        },
      },
    ],
  };
}
