import { MAP_COLORS } from '@/constants/colors/mapColors';
import type { ColorScheme } from '@/constants/colors/types';
import { ICON_PIXEL_RATIO } from '@/constants/map';
import type { MapOverlay } from '@/services/MapRenderer';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

import { interpolateByZoom, matchProperty, ROUND_LINE } from '../expressions';
import { createFeature, createFeatureCollection, createPointFeature } from '../geoJson';
import { LAYER_ANCHORS } from '../layerAnchors';
import type { MapIconName } from '../mapFeatures';

type RouteData = Pick<PackageData, 'manifest' | 'routeLines'>;

export function createRouteOverlay({ routeLines }: RouteData, scheme: ColorScheme): MapOverlay {
  const colors = MAP_COLORS[scheme];
  const chevronIcon: MapIconName = `chevron-${scheme}`;
  return {
    id: 'route',
    beforeLayerId: LAYER_ANCHORS.route,
    data: createFeatureCollection(
      routeLines.map(({ coords }) =>
        createFeature({
          type: 'LineString',
          coordinates: coords.map((pair) => [pair[1], pair[0]]),
        }),
      ),
    ),
    layers: [
      {
        id: 'route-casing',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': colors.casing,
          'line-width': interpolateByZoom([10, 5], [14, 8], [17, 10]),
        },
      },
      {
        id: 'route-line',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': colors.route,
          'line-width': interpolateByZoom([10, 3], [14, 5], [17, 6.5]),
        },
      },
      {
        id: 'route-chevrons',
        type: 'symbol',
        minzoom: 11.5,
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 70,
          'icon-image': chevronIcon,
          'icon-size': interpolateByZoom([11, 0.7 / ICON_PIXEL_RATIO], [14, 1 / ICON_PIXEL_RATIO]),
          'icon-rotation-alignment': 'map',
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}

/** The start and finish flags, and a ring where one stage meets the next. */
export function createRouteEndsOverlay(
  { manifest, routeLines }: RouteData,
  scheme: ColorScheme,
): MapOverlay {
  const colors = MAP_COLORS[scheme];
  const { start, finish, isCircular } = manifest.details;
  const stageStarts = routeLines
    .slice(1)
    .map(({ coords: [[lat, lon]] }) => createPointFeature({ lat, lon }, { role: 'stage' }));
  return {
    id: 'route-ends',
    beforeLayerId: LAYER_ANCHORS.routeEnds,
    data: createFeatureCollection([
      ...stageStarts,
      ...(isCircular ? [] : [createPointFeature(finish, { role: 'flag', icon: 'finish' })]),
      createPointFeature(start, { role: 'flag', icon: 'start' }),
    ]),
    layers: [
      {
        id: 'route-stage-ends',
        type: 'circle',
        filter: matchProperty('role', 'stage'),
        paint: {
          'circle-color': colors.casing,
          'circle-radius': interpolateByZoom([8, 2.5], [14, 5]),
          'circle-stroke-color': colors.route,
          'circle-stroke-width': interpolateByZoom([8, 2], [14, 3.5]),
        },
      },
      {
        id: 'route-flags',
        type: 'symbol',
        filter: matchProperty('role', 'flag'),
        layout: {
          'icon-image': ['get', 'icon'],
          'icon-size': interpolateByZoom([10, 0.75 / ICON_PIXEL_RATIO], [14, 1 / ICON_PIXEL_RATIO]),
          'icon-anchor': 'bottom',
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}
