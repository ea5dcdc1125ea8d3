import { createTestWalk, getTestPosition, TEST_START } from '@/test/fixtures/testWalk';
import { calculateDistanceM } from '@/utils/geodesy/distance';

import { convertFromLonLat, createFeature } from '../geoJson';
import { createMarkers, findPressedMarker } from '../markers';
import { createMarkerOverlay } from '../overlays/markerOverlay';
import { createRouteEndsOverlay } from '../overlays/routeOverlays';
import { createTrackOverlayFactory } from '../overlays/trackOverlay';
import { createWalkerOverlay } from '../overlays/walkerOverlay';

const walk = createTestWalk();
const markers = createMarkers(walk);

const createChunk = () => createFeature({ type: 'MultiLineString', coordinates: [] });
const getMarkerFeature = (id) =>
  createMarkerOverlay(markers, []).data.features.find(({ properties }) => properties.id === id);

it('draws the accuracy circle to scale', () => {
  const [circle] = createWalkerOverlay({ ...TEST_START, accM: 35 }, null, []).data.features;

  for (const vertex of circle.geometry.coordinates[0]) {
    expect(calculateDistanceM(TEST_START, convertFromLonLat(vertex))).toBeCloseTo(35, 2);
  }
});

it('draws the way back from the walker to the route', () => {
  const fix = { ...getTestPosition(500, 80), accM: 5 };
  const { features } = createWalkerOverlay(fix, { distanceM: 80, bearingDeg: 270 }, []).data;
  const line = features.find(({ geometry }) => geometry.type === 'LineString');

  expect(
    calculateDistanceM(convertFromLonLat(line.geometry.coordinates[1]), getTestPosition(500)),
  ).toBeLessThan(1);
});

it('keeps the overlay of a track chunk that has not changed', () => {
  const getOverlays = createTrackOverlayFactory('light');
  const fullChunk = createChunk();

  const before = getOverlays([fullChunk, createChunk()]);
  const after = getOverlays([fullChunk, createChunk()]);

  expect(after.map((overlay, index) => overlay === before[index])).toEqual([true, false]);
});

it.each([
  [false, ['finish', 'start']],
  [true, ['start']],
])('flags the ends of a walk with isCircular %s', (isCircular, expectedIcons) => {
  const { features } = createRouteEndsOverlay(createTestWalk({ isCircular }), 'light').data;

  expect(features.map(({ properties }) => properties.icon)).toEqual(expectedIcons);
});

it('puts the icon of a history area at its centre', () => {
  const ring = [
    [-2, 52],
    [-2, 54],
    [0, 54],
    [0, 52],
    [-2, 52],
  ];
  const quarry = { ...walk.historyFeatures[3], geometry: { type: 'Polygon', coordinates: [ring] } };

  const [marker] = createMarkers({ waypoints: [], selfieSpots: [], historyFeatures: [quarry] });

  expect(marker.position).toEqual({ lat: 53, lon: -1 });
});

it('picks the nearest of the markers under a press', () => {
  const features = [getMarkerFeature('waypoint-stile'), getMarkerFeature('waypoint-gate')];

  expect(findPressedMarker(markers, getTestPosition(400), features).id).toBe('waypoint-gate');
});

it('picks no marker when the press hit no feature', () => {
  expect(findPressedMarker(markers, getTestPosition(250), [])).toBeNull();
});
