import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Point } from 'geojson';

import type { LatLon } from '@/utils/geodesy/types';

export function convertToLonLat({ lat, lon }: LatLon): [lon: number, lat: number] {
  return [lon, lat];
}

export function convertFromLonLat([lon, lat]: number[]): LatLon {
  return { lat, lon };
}

export function createFeature<Shape extends Geometry>(
  geometry: Shape,
  properties: GeoJsonProperties = {},
): Feature<Shape> {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(
  position: LatLon,
  properties?: GeoJsonProperties,
): Feature<Point> {
  return createFeature({ type: 'Point', coordinates: convertToLonLat(position) }, properties);
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
