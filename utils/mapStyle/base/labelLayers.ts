import type {
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapColorTokens } from '@/constants/colors/mapColors';
import { FONT_STACKS } from '@/utils/walkPackage/packageLayout';

import { interpolateByZoom } from '../expressions';
import { selectTileFeatures } from './tileSources';

interface LabelStyle {
  id: string;
  features: ReturnType<typeof selectTileFeatures>;
  minZoom: number;
  color: Extract<keyof MapColorTokens, 'label' | `${string}Label`>;
  font?: keyof typeof FONT_STACKS;
  layout: SymbolLayerSpecification['layout'];
}

const PEAK_MIN_ZOOM = 11;
const ALONG_LINE = { 'symbol-placement': 'line', 'text-max-angle': 28 } as const;

/** Clear of a summit's dot, and of the flag or stage ring that a route puts in a town. */
const BESIDE_POINT: LabelStyle['layout'] = {
  'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
  'text-radial-offset': 0.8,
  'text-justify': 'auto',
};

const CONTOUR_LABEL: LabelStyle = {
  id: 'contour-label',
  features: selectTileFeatures('contour', 'index'),
  minZoom: 13,
  color: 'contourLabel',
  layout: {
    ...ALONG_LINE,
    'text-field': ['to-string', ['get', 'heightM']],
    'text-size': 10.5,
    'text-padding': 14,
    'symbol-spacing': 320,
  },
};

/** Where labels collide, the later one is kept. */
const NAME_LABELS: LabelStyle[] = [
  {
    id: 'road-label',
    features: selectTileFeatures('road', 'main', 'secondary', 'minor'),
    minZoom: 14,
    color: 'minorLabel',
    layout: { ...ALONG_LINE, 'text-size': 11, 'symbol-spacing': 400 },
  },
  {
    id: 'waterway-label',
    features: selectTileFeatures('waterway', 'river', 'canal', 'stream'),
    minZoom: 12,
    color: 'waterLabel',
    layout: { ...ALONG_LINE, 'text-size': 11.5, 'text-letter-spacing': 0.06 },
  },
  {
    id: 'wood-label',
    features: selectTileFeatures('label', 'wood'),
    minZoom: 13,
    color: 'woodLabel',
    layout: { 'text-size': 11.5, 'text-letter-spacing': 0.04 },
  },
  {
    id: 'water-label',
    features: selectTileFeatures('label', 'water'),
    minZoom: 13,
    color: 'waterLabel',
    layout: { 'text-size': 11.5, 'text-letter-spacing': 0.04 },
  },
  {
    id: 'locality-label',
    features: selectTileFeatures('label', 'locality', 'station'),
    minZoom: 13,
    color: 'minorLabel',
    layout: { 'text-size': 11.5 },
  },
  {
    id: 'hamlet-label',
    features: selectTileFeatures('label', 'hamlet'),
    minZoom: 11.5,
    color: 'minorLabel',
    layout: { 'text-size': interpolateByZoom([12, 11], [15, 13.5]) },
  },
  {
    id: 'peak-label',
    features: selectTileFeatures('label', 'peak'),
    minZoom: PEAK_MIN_ZOOM,
    color: 'label',
    layout: {
      'text-field': [
        'case',
        ['has', 'heightM'],
        ['concat', ['get', 'name'], '\n', ['to-string', ['get', 'heightM']], ' m'],
        ['get', 'name'],
      ],
      'text-size': interpolateByZoom([11, 10.5], [15, 12.5]),
      ...BESIDE_POINT,
      // Far enough out to clear the marker that a walk often has on a summit.
      'text-radial-offset': 1.7,
      'text-padding': 1,
    },
  },
  {
    id: 'village-label',
    features: selectTileFeatures('label', 'village'),
    minZoom: 9.5,
    color: 'label',
    font: 'medium',
    layout: { 'text-size': interpolateByZoom([10, 11], [15, 15]), ...BESIDE_POINT },
  },
  {
    id: 'town-label',
    features: selectTileFeatures('label', 'town'),
    minZoom: 0,
    color: 'label',
    font: 'medium',
    layout: { 'text-size': interpolateByZoom([7, 12], [14, 18]), ...BESIDE_POINT },
  },
];

function createLabelLayer(label: LabelStyle, colors: MapColorTokens): LayerSpecification {
  return {
    id: label.id,
    type: 'symbol',
    ...label.features,
    minzoom: label.minZoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [FONT_STACKS[label.font ?? 'regular']],
      'text-max-width': 8,
      'text-padding': 6,
      ...label.layout,
    },
    paint: {
      'text-color': colors[label.color],
      'text-halo-color': colors.labelHalo,
      // Wide enough to keep a name legible where it crosses the route.
      'text-halo-width': 2,
    },
  };
}

export function createContourLabelLayer(colors: MapColorTokens): LayerSpecification {
  return createLabelLayer(CONTOUR_LABEL, colors);
}

export function createNameLabelLayers(colors: MapColorTokens): LayerSpecification[] {
  return [
    {
      id: 'peak',
      type: 'circle',
      ...selectTileFeatures('label', 'peak'),
      minzoom: PEAK_MIN_ZOOM,
      paint: {
        'circle-color': colors.label,
        'circle-radius': interpolateByZoom([11, 1.5], [15, 2.5]),
        'circle-stroke-color': colors.labelHalo,
        'circle-stroke-width': 1,
      },
    },
    ...NAME_LABELS.map((label) => createLabelLayer(label, colors)),
  ];
}
