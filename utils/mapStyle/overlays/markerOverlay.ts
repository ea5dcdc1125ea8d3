import type { Feature } from 'geojson';

import { MAP_COLORS } from '@/constants/colors/mapColors';
import type { ColorScheme } from '@/constants/colors/types';
import { ICON_PIXEL_RATIO } from '@/constants/map';
import type { MapOverlay, OverlayLayer } from '@/services/MapRenderer';
import type { LatLon } from '@/utils/geodesy/types';

import { interpolateByZoom, matchProperty } from '../expressions';
import { createFeatureCollection, createPointFeature } from '../geoJson';
import { LAYER_ANCHORS } from '../layerAnchors';
import { getVisibility, type MarkerCategory, type MarkerProperties } from '../mapFeatures';
import type { Marker } from '../markers';

/** From here on markers may overlap, so that none stays hidden behind a close neighbour. */
const OVERLAP_ZOOM = 16;

/** Where markers collide, the later category is kept. */
const MIN_ZOOMS: [category: MarkerCategory, minZoom: number][] = [
  ['gate', 13],
  ['stile', 13],
  ['footbridge', 13],
  ['railway', 12],
  ['canal', 12],
  ['kiln', 11.5],
  ['quarry', 11.5],
  ['mine', 11.5],
  ['toilet', 11.5],
  ['cafe', 11.5],
  ['parking', 11.5],
  ['pointOfInterest', 10.5],
  ['selfie', 10.5],
];

function createMarkerFeature({ category, id, position }: Marker): Feature {
  return createPointFeature(position, { category, id } satisfies MarkerProperties);
}

function createCategoryLayers(
  category: MarkerCategory,
  minZoom: number,
  hiddenCategories: MarkerCategory[],
): OverlayLayer[] {
  const filter = matchProperty('category', category);
  const layout = {
    visibility: getVisibility(category, hiddenCategories),
    'icon-image': category,
    'icon-size': interpolateByZoom([11, 0.72 / ICON_PIXEL_RATIO], [14, 1 / ICON_PIXEL_RATIO]),
  };
  return [
    {
      id: `marker-${category}`,
      type: 'symbol',
      filter,
      minzoom: minZoom,
      maxzoom: OVERLAP_ZOOM,
      layout,
    },
    {
      id: `marker-${category}-overlapping`,
      type: 'symbol',
      filter,
      minzoom: OVERLAP_ZOOM,
      layout: { ...layout, 'icon-allow-overlap': true },
    },
  ];
}

export function createMarkerOverlay(
  markers: Marker[],
  hiddenCategories: MarkerCategory[],
): MapOverlay {
  return {
    id: 'markers',
    beforeLayerId: LAYER_ANCHORS.markers,
    isPressable: true,
    data: createFeatureCollection(markers.map(createMarkerFeature)),
    layers: MIN_ZOOMS.flatMap(([category, minZoom]) =>
      createCategoryLayers(category, minZoom, hiddenCategories),
    ),
  };
}

/** A ring around the marker whose card is open. */
export function createMarkerRingOverlay(position: LatLon, scheme: ColorScheme): MapOverlay {
  const { selection, casing } = MAP_COLORS[scheme];
  return {
    id: 'marker-ring',
    beforeLayerId: LAYER_ANCHORS.track,
    data: createFeatureCollection([createPointFeature(position)]),
    layers: [
      {
        id: 'marker-ring-circle',
        type: 'circle',
        paint: {
          'circle-color': casing,
          'circle-opacity': 0.6,
          'circle-radius': interpolateByZoom([11, 15], [14, 20]),
          'circle-stroke-color': selection,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}
