import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAP_COLORS, type MapColorTokens } from '@/constants/colors/mapColors';
import type { ColorScheme } from '@/constants/colors/types';
import type { MapOverlay, OverlayLayer } from '@/services/MapRenderer';
import {
  HISTORY_KINDS,
  type HistoryFeature,
  type HistoryKind,
} from '@/utils/walkPackage/contentSchemas';

import { interpolateByZoom, matchProperty } from '../expressions';
import { createFeature, createFeatureCollection } from '../geoJson';
import { LAYER_ANCHORS } from '../layerAnchors';
import { getVisibility, type MarkerCategory } from '../mapFeatures';

interface Stroke {
  color: 'history' | 'water';
  /** At walking zoom. */
  width: number;
  /** In multiples of `width`. */
  dashes?: number[];
}

/** The strokes of each kind, from the bottom up. */
const STROKES: Record<HistoryKind, Stroke[]> = {
  railway: [
    { color: 'history', width: 2 },
    { color: 'history', width: 8, dashes: [0.2, 1.1] },
  ],
  canal: [
    { color: 'history', width: 6 },
    { color: 'water', width: 3, dashes: [3, 1] },
  ],
  mine: [{ color: 'history', width: 2, dashes: [1, 1] }],
  quarry: [
    { color: 'history', width: 1.2 },
    { color: 'history', width: 5, dashes: [0.25, 0.9] },
  ],
  kiln: [{ color: 'history', width: 2, dashes: [4, 1, 1, 1] }],
};

function createKindLayers(
  kind: HistoryKind,
  colors: MapColorTokens,
  hiddenCategories: MarkerCategory[],
): OverlayLayer[] {
  const visibility = getVisibility(kind, hiddenCategories);
  const isKind = matchProperty('category', kind);
  const isArea: ExpressionSpecification = matchProperty('shape', 'area');
  return [
    {
      id: `history-${kind}-fill`,
      type: 'fill',
      filter: ['all', isKind, isArea],
      layout: { visibility },
      paint: { 'fill-color': colors.historyFill, 'fill-opacity': 0.4 },
    },
    ...STROKES[kind].map(({ color, width, dashes }, index): OverlayLayer => ({
      id: `history-${kind}-stroke-${index}`,
      type: 'line',
      filter: isKind,
      layout: { visibility, 'line-join': 'round' },
      paint: {
        'line-color': colors[color],
        'line-width': interpolateByZoom([9, width * 0.35], [14, width]),
        ...(dashes && { 'line-dasharray': dashes }),
      },
    })),
  ];
}

/** The lines and areas. The icon of every history feature is in the marker overlay. */
export function createHistoryOverlay(
  historyFeatures: HistoryFeature[],
  hiddenCategories: MarkerCategory[],
  scheme: ColorScheme,
): MapOverlay {
  const features = historyFeatures
    .filter(({ geometry }) => geometry.type !== 'Point')
    .map(({ geometry, kind, id }) => {
      const shape = geometry.type.endsWith('Polygon') ? 'area' : 'line';
      return createFeature(geometry, { category: kind, id, shape });
    });
  return {
    id: 'history',
    beforeLayerId: LAYER_ANCHORS.history,
    isPressable: true,
    data: createFeatureCollection(features),
    layers: HISTORY_KINDS.flatMap((kind) =>
      createKindLayers(kind, MAP_COLORS[scheme], hiddenCategories),
    ),
  };
}
