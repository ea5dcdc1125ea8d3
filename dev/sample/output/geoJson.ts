import type { Feature, GeoJsonProperties, Geometry, Position } from 'geojson';

import { convertToLatLon, type Point } from '../geometry/plane';
import type { Polygon } from '../geometry/raster';

export function createPointFeature(point: Point, properties: GeoJsonProperties): Feature {
  return createFeature({ type: 'Point', coordinates: convertToPosition(point) }, properties);
}

export function createLineFeature(points: Point[], properties: GeoJsonProperties): Feature {
  return createFeature(
    { type: 'LineString', coordinates: points.map(convertToPosition) },
    properties,
  );
}

export function createPolygonFeature(polygon: Polygon, properties: GeoJsonProperties): Feature {
  const coordinates = polygon.map((ring) => ring.map(convertToPosition));
  return createFeature({ type: 'Polygon', coordinates }, properties);
}

export function formatFeatureCollection(features: Feature[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function createFeature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry };
}

function convertToPosition(point: Point): Position {
  const { lat, lon } = convertToLatLon(point);
  return [lon, lat];
}
