import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColorTokens } from '@/constants/colors/mapColors';
import type { TileClass } from '@/utils/walkPackage/tileSchema';

import { interpolateByZoom, ROUND_LINE, type ZoomStop } from '../expressions';
import { selectTileFeatures } from './tileSources';

interface RoadStyle {
  roadClass: TileClass<'road'>;
  color: 'road' | 'secondaryRoad' | 'mainRoad';
  /** The first stop is the zoom at which the road appears. */
  widths: ZoomStop[];
}

// prettier-ignore
const ROAD_STYLES: RoadStyle[] = [
  { roadClass: 'service', color: 'road', widths: [[13, 0.8], [15, 2.2], [17, 6]] },
  { roadClass: 'minor', color: 'road', widths: [[10.5, 0.5], [13, 2], [15, 4.5], [17, 11]] },
  { roadClass: 'secondary', color: 'secondaryRoad', widths: [[8, 0.5], [13, 2.8], [15, 6], [17, 14]] },
  { roadClass: 'main', color: 'mainRoad', widths: [[5, 0.5], [10, 1.6], [13, 3.6], [15, 7], [17, 16]] },
];

function createRoadLayer(
  id: string,
  { roadClass, widths }: RoadStyle,
  color: string,
): LayerSpecification {
  return {
    id,
    type: 'line',
    ...selectTileFeatures('road', roadClass),
    minzoom: widths[0][0],
    layout: ROUND_LINE,
    paint: { 'line-color': color, 'line-width': interpolateByZoom(...widths) },
  };
}

function addCasingWidth(road: RoadStyle): RoadStyle {
  const widths = road.widths.map(([zoom, width]): ZoomStop => [zoom, width + Math.min(width, 1.6)]);
  return { ...road, widths };
}

export function createBuildingLayer(colors: MapColorTokens): LayerSpecification {
  return {
    id: 'building',
    type: 'fill',
    ...selectTileFeatures('building', 'building'),
    minzoom: 13,
    paint: { 'fill-color': colors.building },
  };
}

export function createPathLayers(colors: MapColorTokens): LayerSpecification[] {
  return [
    {
      id: 'track',
      type: 'line',
      ...selectTileFeatures('road', 'track'),
      minzoom: 12,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.path,
        'line-width': interpolateByZoom([12, 0.6], [15, 1.5], [17, 2.6]),
        'line-dasharray': [6, 2],
        'line-opacity': interpolateByZoom([12, 0.5], [14, 0.9]),
      },
    },
    {
      id: 'path',
      type: 'line',
      ...selectTileFeatures('road', 'path'),
      minzoom: 12,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.path,
        'line-width': interpolateByZoom([12, 0.6], [15, 1.3], [17, 2]),
        'line-dasharray': [3, 2],
        'line-opacity': interpolateByZoom([12, 0.5], [14, 1]),
      },
    },
  ];
}

/** All casings lie below all fills, so that junctions are open. */
export function createRoadLayers(colors: MapColorTokens): LayerSpecification[] {
  return [
    ...ROAD_STYLES.map((road) =>
      createRoadLayer(`road-${road.roadClass}-casing`, addCasingWidth(road), colors.roadCasing),
    ),
    ...ROAD_STYLES.map((road) =>
      createRoadLayer(`road-${road.roadClass}`, road, colors[road.color]),
    ),
    {
      id: 'rail',
      type: 'line',
      ...selectTileFeatures('road', 'rail'),
      paint: {
        'line-color': colors.rail,
        'line-width': interpolateByZoom([8, 0.5], [12, 1.4], [14, 3], [17, 5]),
      },
    },
    {
      id: 'rail-dashes',
      type: 'line',
      ...selectTileFeatures('road', 'rail'),
      minzoom: 13,
      paint: {
        'line-color': colors.land,
        'line-width': interpolateByZoom([13, 1], [17, 3]),
        'line-dasharray': [5, 5],
      },
    },
  ];
}
