import { cpSync, existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { validateSource } from '../buildCatalogue';
import { readCatalogue, readDirectory, runBuild } from './support/testBuild';
import {
  createFeature,
  createImage,
  createSource,
  createTemporaryDirectory,
  formatGeoJson,
  formatTrack,
  formatWalkYaml,
  ROUTE,
  writeFiles,
} from './support/testSource';

const formatBasemap = (name) =>
  formatGeoJson([createFeature({ place: 'village', name }, 'Point', [-2.34, 52.11])]);
const formatYaml = (version) => formatWalkYaml('cover: ../../cover.jpg', version);
const listVersions = (outputDirectory) =>
  Object.fromEntries(
    readCatalogue(outputDirectory).map(({ walkId, version }) => [walkId, version]),
  );

let publishedSource, publishedOutput, firstBuild;
let source, outputDirectory;

beforeAll(async () => {
  publishedSource = createSource({
    'basemap.geojson': formatBasemap('Colwall'),
    'cover.jpg': await createImage().jpeg().toBuffer(),
    'walks/ridge/walk.yaml': formatYaml(1),
    'walks/ridge/photos/a.jpg': await createImage().jpeg().toBuffer(),
    'walks/ridge/photos.csv': 'file,caption,lat,lon\na.jpg,,52.11,-2.34',
    'walks/valley/walk.yaml': formatYaml(3),
    'walks/valley/route.gpx': formatTrack(ROUTE.slice(1)),
  });
  firstBuild = await runBuild(publishedSource);
  publishedOutput = firstBuild.outputDirectory;
});

// Copies are at other paths and have other timestamps, neither of which may matter.
beforeEach(() => {
  [source, outputDirectory] = [createTemporaryDirectory(), createTemporaryDirectory()];
  cpSync(publishedSource, source, { recursive: true });
  cpSync(publishedOutput, outputDirectory, { recursive: true });
});

const rebuild = (walkId) => runBuild(source, { outputDirectory, walkId });

test('unchanged content gives the same bytes in a new directory', async () => {
  const build = await runBuild(source);

  expect(readDirectory(build.outputDirectory)).toEqual(readDirectory(publishedOutput));
});

test('only the changed walk is rebuilt', async () => {
  writeFiles(source, { 'walks/ridge/walk.yaml': formatYaml(2) });

  expect((await rebuild()).statuses).toEqual({ ridge: 'built', valley: 'unchanged' });
});

test('unchanged walks keep their warnings', async () => {
  expect((await rebuild()).warnings).toEqual(firstBuild.warnings);
});

test.each([
  ['a caption', 'walks/ridge/photos.csv', () => 'file,caption,lat,lon\na.jpg,New,52.11,-2.34'],
  ['a photo', 'walks/ridge/photos/a.jpg', () => createImage(64, 48, 'red').jpeg().toBuffer()],
  ['a cover outside the walk', 'cover.jpg', () => createImage(64, 48, 'red').jpeg().toBuffer()],
  ['the base map', 'basemap.geojson', () => formatBasemap('Mathon')],
  ['the region', 'region.yaml', () => 'reportEmail: new@example.org'],
])('changing %s without raising the version is an error', async (_, fileName, createContent) => {
  writeFiles(source, { [fileName]: await createContent() });

  expect((await rebuild('ridge')).errors).toEqual([
    expect.stringMatching(/^walks\/ridge\/walk.yaml, line 2: .*Set version to 2/),
  ]);
});

test('lowering the version is an error', async () => {
  writeFiles(source, { 'walks/valley/walk.yaml': formatYaml(2) });

  expect((await rebuild()).errors).toEqual([
    expect.stringContaining('lower than the published version 3'),
  ]);
});

test('a failed build leaves the published directory as it was', async () => {
  writeFiles(source, { 'walks/ridge/walk.yaml': formatYaml(2), 'walks/valley/route.gpx': '' });

  await rebuild();

  expect(readDirectory(outputDirectory)).toEqual(readDirectory(publishedOutput));
});

test('the previous archive stays for phones with the previous catalogue', async () => {
  writeFiles(source, { 'walks/ridge/walk.yaml': formatYaml(2) });

  await rebuild();

  expect(Object.keys(readDirectory(outputDirectory))).toEqual(
    expect.arrayContaining(['ridge-v1.zip', 'ridge-v2.zip']),
  );
});

test.each(['ridge-v1.zip', '.build-cache.json'])('a damaged %s is restored', async (fileName) => {
  writeFiles(outputDirectory, { [fileName]: 'damaged' });

  await rebuild();

  expect(readDirectory(outputDirectory)).toEqual(readDirectory(publishedOutput));
});

test('the files of an interrupted build are removed', async () => {
  writeFiles(outputDirectory, { '.staging/ridge-v2.zip': 'partial' });

  await rebuild();

  expect(readDirectory(outputDirectory)).toEqual(readDirectory(publishedOutput));
});

test('building one walk keeps the entries of the others', async () => {
  writeFiles(source, {
    'walks/ridge/walk.yaml': formatYaml(2),
    'walks/valley/walk.yaml': formatYaml(4),
  });

  await rebuild('ridge');

  expect(listVersions(outputDirectory)).toEqual({ ridge: 2, valley: 3 });
});

test('an unknown walk id is an error that lists the walks', async () => {
  expect((await rebuild('moor')).errors).toEqual([
    expect.stringContaining('Choose from: ridge, valley'),
  ]);
});

test('a deleted walk leaves the catalogue', async () => {
  rmSync(join(source, 'walks/valley'), { recursive: true });

  await rebuild();

  expect(listVersions(outputDirectory)).toEqual({ ridge: 1 });
});

test.each([
  ['a lower version', formatYaml(1), 'lower than the published version 3'],
  ['changed content', `${formatYaml(3)}\nnotice: Open again`, 'Set version to 4'],
])('a withdrawn walk cannot return with %s', async (_, walkYaml, expectedText) => {
  writeFiles(outputDirectory, { 'catalogue.json': '[]' });
  writeFiles(source, { 'walks/valley/walk.yaml': walkYaml });

  expect((await rebuild('valley')).errors).toEqual([expect.stringContaining(expectedText)]);
});

test('validation writes nothing', async () => {
  const newDirectory = join(outputDirectory, 'new');

  const report = await validateSource({
    sourceDirectory: source,
    outputDirectory: newDirectory,
    walkId: 'ridge',
  });

  expect(report.errors).toEqual([]);
  expect(existsSync(newDirectory)).toBe(false);
});
