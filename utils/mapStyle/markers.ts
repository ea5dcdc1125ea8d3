import type { Feature } from 'geojson';

import { calculateBoundingBox } from '@/utils/geodesy/boundingBox';
import { calculateDistanceM } from '@/utils/geodesy/distance';
import type { LatLon } from '@/utils/geodesy/types';
import type { HistoryFeature, SelfieSpot, Waypoint } from '@/utils/walkPackage/contentSchemas';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

import { convertFromLonLat } from './geoJson';
import type { MarkerProperties } from './mapFeatures';

/** Something on the route map that has an icon and opens a card. */
export type Marker = MarkerProperties & { position: LatLon } & (
    | { type: 'waypoint'; waypoint: Waypoint }
    | { type: 'history'; historyFeature: HistoryFeature }
    | { type: 'selfie'; selfieSpot: SelfieSpot }
  );

function getMiddleVertex(line: number[][]): LatLon {
  return convertFromLonLat(line[Math.floor(line.length / 2)]);
}

function calculateRingCenter(ring: number[][]): LatLon {
  const [west, south, east, north] = calculateBoundingBox(ring.map(convertFromLonLat));
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

function getIconPosition(geometry: HistoryFeature['geometry']): LatLon {
  switch (geometry.type) {
    case 'Point':
      return convertFromLonLat(geometry.coordinates);
    case 'LineString':
      return getMiddleVertex(geometry.coordinates);
    case 'MultiLineString':
      return getMiddleVertex(geometry.coordinates.flat());
    case 'Polygon':
      return calculateRingCenter(geometry.coordinates[0]);
    case 'MultiPolygon':
      return calculateRingCenter(geometry.coordinates[0][0]);
  }
}

export function createMarkers({
  waypoints,
  historyFeatures,
  selfieSpots,
}: Pick<PackageData, 'waypoints' | 'historyFeatures' | 'selfieSpots'>): Marker[] {
  return [
    ...waypoints.map((waypoint): Marker => ({
      type: 'waypoint',
      category: waypoint.type,
      id: waypoint.id,
      position: waypoint,
      waypoint,
    })),
    ...historyFeatures.map((historyFeature): Marker => ({
      type: 'history',
      category: historyFeature.kind,
      id: historyFeature.id,
      position: getIconPosition(historyFeature.geometry),
      historyFeature,
    })),
    ...selfieSpots.map((selfieSpot): Marker => ({
      type: 'selfie',
      category: 'selfie',
      id: selfieSpot.id,
      position: selfieSpot,
      selfieSpot,
    })),
  ];
}

/** Returns the marker of `features` whose icon is nearest to the pressed `position`. */
export function findPressedMarker(
  markers: Marker[],
  position: LatLon,
  features: Feature[],
): Marker | null {
  const calculateOffsetM = (marker: Marker): number =>
    calculateDistanceM(position, marker.position);
  const candidates = markers.filter(({ category, id }) =>
    features.some(({ properties }) => properties?.category === category && properties.id === id),
  );
  return (
    candidates.sort((first, second) => calculateOffsetM(first) - calculateOffsetM(second))[0] ??
    null
  );
}
