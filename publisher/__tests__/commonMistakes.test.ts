import { join } from 'node:path';

import { formatIssues } from '../formatReport';
import { runBuild } from './support/testBuild';
import {
  createFeature,
  createSource,
  formatGeoJson,
  formatTrack,
  readTestSource,
  ROUTE,
} from './support/testSource';

test.each([
  ['walks/ridge/Waypoints.xlsx', 'waypoints.csv'],
  ['walks/ridge/waypoints.csv.csv', 'waypoints.csv'],
  ['walks/ridge/selfie_spot.csv', 'selfie-spots.csv'],
  ['terrain.tiff', 'terrain.tif'],
])('%s gives a warning that names %s', async (fileName, expectedName) => {
  const { warnings } = await readTestSource({ [fileName]: 'content' });

  expect(warnings).toContain(
    `${fileName}: The file is ignored. To use it, export or rename it as ${expectedName}.`,
  );
});

test('a spreadsheet beside its exported table gives no warning', async () => {
  const { warnings } = await readTestSource({
    'walks/ridge/waypoints.xlsx': 'content',
    'walks/ridge/waypoints.csv': 'type,title',
  });

  expect(warnings).not.toContainEqual(expect.stringContaining('waypoints'));
});

test('an empty table gives a warning', async () => {
  const { warnings } = await readTestSource({ 'walks/ridge/waypoints.csv': '' });

  expect(warnings).toContainEqual(expect.stringContaining('waypoints.csv: The file is empty'));
});

test('a false fix at 0, 0 is an error that names its line', async () => {
  const { errors } = await readTestSource({
    'walks/ridge/route.gpx': formatTrack([ROUTE[0], [0, 0], ROUTE[2]]),
  });

  expect(errors).toEqual([expect.stringMatching(/route.gpx, line 4: lat 0, lon 0 is \d+ km from/)]);
});

test('GeoJSON property names may be in any case', async () => {
  const properties = { KIND: 'mine', Name: 'Alveley', period_text: '1935–1969' };
  const { region } = await readTestSource({
    'history.geojson': formatGeoJson([createFeature(properties, 'Point', [-2.34, 52.11])]),
  });

  expect(region.historyFeatures).toMatchObject([
    { kind: 'mine', name: 'Alveley', periodText: '1935–1969' },
  ]);
});

test('a GeoJSON syntax error names the last good feature', async () => {
  const features = ['Alveley', 'Highley'].map((name) =>
    createFeature({ kind: 'mine', name }, 'Point', [-2.34, 52.11]),
  );
  const { errors } = await readTestSource({
    'history.geojson': formatGeoJson(features).replace('"Highley"', '"Highley",'),
  });

  expect(errors).toEqual([expect.stringContaining('history.geojson, after feature 1: ')]);
});

test('an illustration id that is listed twice counts once', async () => {
  const { region } = await readTestSource({
    'rock-units.csv': 'id,name,ageTopMa,ageBaseMa,illustrationIds\nshale,Shale,420,430,sea sea',
  });

  expect(region.rockUnits.rows[0].illustrationIds).toEqual(['sea']);
});

test('a file in place of the source directory is an error', async () => {
  const { errors } = await runBuild(join(createSource(), 'region.yaml'));

  expect(errors).toEqual([expect.stringContaining('is not a directory')]);
});

test('a mistake that repeats in many features takes one line of the report', () => {
  const issues = Array.from({ length: 500 }, (_, index) => ({
    file: 'geology.geojson',
    part: `feature ${index + 1}`,
    message: 'rockUnitId is missing.',
  }));

  expect(formatIssues(issues, 'error')).toMatch(
    /^\n500 errors:\n {2}geology.geojson, feature 1, .* feature 10 and 490 more: rockUnitId is missing.\n$/,
  );
});
