import { calculateDistanceM } from '@/utils/geodesy/distance';
import { createRockIndex, findRockUnit } from '@/utils/geology/rockIndex';

import { clipGeology } from '../archive/clipGeology';
import { coarsenRockProfile } from '../archive/rockProfile';
import {
  createFeature,
  createRing,
  formatGeoJson,
  readTestSource,
  ROCK_UNITS_CSV,
} from './support/testSource';

const createOutcrop = (rockUnitId, ...rings) => createFeature({ rockUnitId }, 'Polygon', rings);
const createCrs = (name) => ({ crs: { type: 'name', properties: { name } } });
const readGeologyFile = (content) =>
  readTestSource({ 'rock-units.csv': ROCK_UNITS_CSV, 'geology.geojson': content });

async function clipTestGeology(...features) {
  const { region } = await readGeologyFile(formatGeoJson(features));
  return clipGeology(region.rockUnits.rows, region.outcrops, [-2.34, 52.1, -2.34, 52.12]);
}

describe('geology.geojson', () => {
  const gridOutcrop = createOutcrop('shale', createRing(376_886, 245_224, 377_000, 246_000));
  const ring = createRing(-2.4, 52, -2.3, 52.2);

  test('is reprojected from EPSG:27700', async () => {
    const { region } = await readGeologyFile(
      formatGeoJson([gridOutcrop], createCrs('urn:ogc:def:crs:EPSG::27700')),
    );

    const [lon, lat] = region.outcrops[0].rings[0][0];
    expect(calculateDistanceM({ lat, lon }, { lat: 52.10486, lon: -2.33888 })).toBeLessThan(5);
  });

  test('loses the heights of its positions', async () => {
    const ringWithHeights = ring.map((position) => [...position, 100]);
    const { region } = await readGeologyFile(
      formatGeoJson([createOutcrop('shale', ringWithHeights)]),
    );

    expect(region.outcrops[0].rings).toEqual([ring]);
  });

  test.each([
    [
      'an unknown rockUnitId',
      formatGeoJson([createOutcrop('shale', ring), createOutcrop('chalk', ring)]),
      'geology.geojson, feature 2: rockUnitId "chalk" is not an id',
    ],
    [
      'swapped axes',
      formatGeoJson([createOutcrop('shale', createRing(52, -2.4, 52.2, -2.3))]),
      'feature 1: Position [52.2, -2.3] has latitude and longitude swapped',
    ],
    ['metres without a crs', formatGeoJson([gridOutcrop]), 'is not in degrees'],
    ['another crs', formatGeoJson([gridOutcrop], createCrs('EPSG:3857')), 'crs "EPSG:3857"'],
    [
      'truncated text',
      formatGeoJson([createOutcrop('shale', ring)]).slice(0, -2),
      'not valid GeoJSON',
    ],
    [
      'a missing comma',
      formatGeoJson([createOutcrop('shale', ring)]).replace(/]}$/, '{}]}'),
      'not valid GeoJSON',
    ],
    [
      'text for a coordinate',
      formatGeoJson([createOutcrop('shale', createRing('n/a', 52, -2, 53))]),
      'feature 1: The geometry is missing or invalid',
    ],
    ['other JSON', '{"elements":[]}', 'not valid GeoJSON'],
  ])('is an error with %s', async (_, content, expectedText) => {
    expect((await readGeologyFile(content)).errors).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });
});

describe('clipping', () => {
  test('dissolves the seam between two polygons of one unit', async () => {
    const [shale] = await clipTestGeology(
      createOutcrop('shale', createRing(-2.35, 52.1, -2.34, 52.11)),
      createOutcrop('shale', createRing(-2.34, 52.1, -2.33, 52.11)),
    );

    expect(shale.polygon.coordinates).toHaveLength(1);
  });

  test('lets the smaller polygon win, even where clipping makes it the larger', async () => {
    const rockUnits = await clipTestGeology(
      createOutcrop('shale', createRing(-2.345, 52.105, 0, 53)),
      createOutcrop('granite', createRing(-2.5, 52, -2.2, 52.2)),
    );

    expect(findRockUnit(createRockIndex(rockUnits), { lat: 52.11, lon: -2.34 }).id).toBe('granite');
  });

  test('keeps holes', async () => {
    const rockUnits = await clipTestGeology(
      createOutcrop('shale', createRing(-3, 51, -2, 53), createRing(-2.35, 52.1, -2.33, 52.12)),
    );

    expect(findRockUnit(createRockIndex(rockUnits), { lat: 52.11, lon: -2.34 })).toBeNull();
  });

  test.each([
    [3, 52.147, 'shale'],
    [10, 52.21, undefined],
  ])('%d km beyond a short route, at latitude %d, finds %s', async (_, lat, expectedId) => {
    const rockUnits = await clipTestGeology(createOutcrop('shale', createRing(-3, 51, -2, 53)));

    expect(findRockUnit(createRockIndex(rockUnits), { lat, lon: -2.34 })?.id).toBe(expectedId);
  });
});

test('the coarse profile absorbs a narrow span only if its rock has appeared', () => {
  const spans = [
    { rockUnitId: 'a', startM: 0, endM: 500 },
    { rockUnitId: 'b', startM: 500, endM: 501 },
    { rockUnitId: 'a', startM: 501, endM: 700 },
    { rockUnitId: 'b', startM: 700, endM: 701 },
    { rockUnitId: 'a', startM: 701, endM: 1000 },
  ];

  expect(
    coarsenRockProfile({ lengthM: 1000, elevationsM: [0, 0], rocks: [], spans }).spans,
  ).toEqual([...spans.slice(0, 2), { rockUnitId: 'a', startM: 501, endM: 1000 }]);
});
