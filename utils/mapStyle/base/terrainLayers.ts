import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColorTokens } from '@/constants/colors/mapColors';
import { TILE_CLASSES } from '@/utils/walkPackage/tileSchema';

import { interpolateByZoom, ROUND_LINE } from '../expressions';
import { selectTileFeatures, TERRAIN_SOURCE_ID } from './tileSources';

/** From the bottom up: a wood inside a common or a village must stay visible. */
const LAND_COVER_ORDER = [
  ...TILE_CLASSES.land.filter((landClass) => landClass !== 'wood'),
  'wood',
] as const;

export function createLandCoverLayers(colors: MapColorTokens): LayerSpecification[] {
  return [
    ...LAND_COVER_ORDER.map((landClass): LayerSpecification => ({
      id: `land-${landClass}`,
      type: 'fill',
      ...selectTileFeatures('land', landClass),
      paint: { 'fill-color': colors.landCover[landClass] },
    })),
    {
      id: 'wood-edge',
      type: 'line',
      ...selectTileFeatures('land', 'wood'),
      minzoom: 13,
      paint: { 'line-color': colors.woodEdge, 'line-width': interpolateByZoom([13, 0.3], [16, 1]) },
    },
  ];
}

export function createHillshadeLayer(colors: MapColorTokens): LayerSpecification {
  return {
    id: 'hillshade',
    type: 'hillshade',
    source: TERRAIN_SOURCE_ID,
    paint: {
      'hillshade-illumination-direction': 315,
      'hillshade-exaggeration': interpolateByZoom([9, 0.7], [13, 0.6], [16, 0.55]),
      'hillshade-shadow-color': colors.hillShadow,
      'hillshade-accent-color': colors.hillShadow,
      'hillshade-highlight-color': colors.hillHighlight,
    },
  };
}

export function createContourLayers(colors: MapColorTokens): LayerSpecification[] {
  return [
    {
      id: 'contour',
      type: 'line',
      ...selectTileFeatures('contour', 'intermediate'),
      minzoom: 12,
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.contour,
        'line-width': interpolateByZoom([12, 0.4], [16, 0.8]),
        'line-opacity': interpolateByZoom([12, 0.25], [14, 0.6]),
      },
    },
    {
      id: 'contour-index',
      type: 'line',
      ...selectTileFeatures('contour', 'index'),
      minzoom: 11,
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.contour,
        'line-width': interpolateByZoom([11, 0.5], [16, 1.4]),
        'line-opacity': interpolateByZoom([11, 0.35], [14, 0.85]),
      },
    },
  ];
}

export function createWaterLayers(colors: MapColorTokens): LayerSpecification[] {
  return [
    {
      id: 'stream',
      type: 'line',
      ...selectTileFeatures('waterway', 'stream'),
      minzoom: 11,
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.waterway,
        'line-width': interpolateByZoom([11, 0.5], [14, 1.2], [17, 3]),
      },
    },
    {
      id: 'river',
      type: 'line',
      ...selectTileFeatures('waterway', 'river', 'canal'),
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.waterway,
        'line-width': interpolateByZoom([8, 1], [14, 3.5], [17, 9]),
      },
    },
    {
      id: 'water',
      type: 'fill',
      ...selectTileFeatures('water', 'water'),
      paint: { 'fill-color': colors.water, 'fill-outline-color': colors.waterway },
    },
  ];
}

export function createBarrierLayers(colors: MapColorTokens): LayerSpecification[] {
  return [
    {
      id: 'hedge',
      type: 'line',
      ...selectTileFeatures('barrier', 'hedge'),
      minzoom: 13,
      layout: ROUND_LINE,
      paint: { 'line-color': colors.hedge, 'line-width': interpolateByZoom([13, 0.4], [17, 2.4]) },
    },
    {
      id: 'fence',
      type: 'line',
      ...selectTileFeatures('barrier', 'fence'),
      minzoom: 13.5,
      paint: { 'line-color': colors.fence, 'line-width': interpolateByZoom([13, 0.4], [17, 1]) },
    },
    {
      id: 'cliff',
      type: 'line',
      ...selectTileFeatures('barrier', 'cliff'),
      minzoom: 13,
      paint: { 'line-color': colors.rail, 'line-width': 1 },
    },
    {
      // OpenStreetMap draws a cliff with the drop on its right, which is where the hachures go.
      id: 'cliff-hachures',
      type: 'line',
      ...selectTileFeatures('barrier', 'cliff'),
      minzoom: 13,
      paint: {
        'line-color': colors.rail,
        'line-width': 4,
        'line-offset': 2,
        'line-dasharray': [0.25, 0.75],
      },
    },
  ];
}
