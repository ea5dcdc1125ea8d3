import type { Feature } from 'geojson';

import { MAP_COLORS } from '@/constants/colors/mapColors';
import type { ColorScheme } from '@/constants/colors/types';
import type { MapOverlay, OverlayLayer } from '@/services/MapRenderer';
import { calculateDestination } from '@/utils/geodesy/distance';
import type { LocationFix } from '@/utils/geodesy/types';
import type { Direction } from '@/utils/position/types';

import { matchProperty } from '../expressions';
import {
  convertToLonLat,
  createFeature,
  createFeatureCollection,
  createPointFeature,
} from '../geoJson';
import { LAYER_ANCHORS } from '../layerAnchors';

type WalkerFix = Pick<LocationFix, 'lat' | 'lon' | 'accM'>;

const CIRCLE_VERTEX_COUNT = 48;

/** A polygon, because a circle layer's radius is in screen points and would not be true to scale. */
function createAccuracyCircle(fix: WalkerFix): Feature {
  const vertices = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    convertToLonLat(calculateDestination(fix, (-360 * index) / CIRCLE_VERTEX_COUNT, fix.accM)),
  );
  return createFeature(
    { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] },
    { role: 'accuracy' },
  );
}

function createWayBackLine(fix: WalkerFix, { bearingDeg, distanceM }: Direction): Feature {
  const coordinates = [fix, calculateDestination(fix, bearingDeg, distanceM)].map(convertToLonLat);
  return createFeature({ type: 'LineString', coordinates }, { role: 'wayBack' });
}

export function createWalkerLayers(scheme: ColorScheme, isStale: boolean): OverlayLayer[] {
  const colors = MAP_COLORS[scheme];
  const color = isStale ? colors.staleWalker : colors.walker;
  return [
    {
      id: 'walker-accuracy',
      type: 'fill',
      filter: matchProperty('role', 'accuracy'),
      paint: { 'fill-color': color, 'fill-opacity': 0.16 },
    },
    {
      id: 'walker-accuracy-edge',
      type: 'line',
      filter: matchProperty('role', 'accuracy'),
      paint: { 'line-color': color, 'line-opacity': 0.5, 'line-width': 1 },
    },
    {
      id: 'walker-way-back',
      type: 'line',
      filter: matchProperty('role', 'wayBack'),
      paint: { 'line-color': color, 'line-width': 3, 'line-dasharray': [1.2, 1] },
    },
    {
      id: 'walker-glow',
      type: 'circle',
      filter: matchProperty('role', 'dot'),
      paint: {
        'circle-color': color,
        'circle-radius': 19,
        'circle-blur': 0.8,
        'circle-opacity': 0.7,
      },
    },
    {
      id: 'walker-dot',
      type: 'circle',
      filter: matchProperty('role', 'dot'),
      paint: {
        'circle-color': color,
        'circle-radius': 7.5,
        'circle-stroke-color': colors.walkerRing,
        'circle-stroke-width': 3,
      },
    },
  ];
}

/** `layers` come from `createWalkerLayers`, and keep their reference from one fix to the next. */
export function createWalkerOverlay(
  fix: WalkerFix,
  wayBack: Direction | null,
  layers: OverlayLayer[],
): MapOverlay {
  return {
    id: 'walker',
    beforeLayerId: LAYER_ANCHORS.walker,
    data: createFeatureCollection([
      createAccuracyCircle(fix),
      ...(wayBack ? [createWayBackLine(fix, wayBack)] : []),
      createPointFeature(fix, { role: 'dot' }),
    ]),
    layers,
  };
}
