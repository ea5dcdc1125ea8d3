import { gzipSync } from 'node:zlib';

import { PbfReader } from 'pbf';

import { IssueLog } from '../IssueLog';
import { readGlyphEntries, restrictToPackagedGlyphs } from '../map/glyphs';
import { calculateMapExtent, createCoverageFilter } from '../map/tileCoverage';
import { createVectorTiles } from '../map/vectorTiles';
import { readBasemap } from '../source/readBasemap';
import { listTileProperties } from './support/testBuild';
import { createFeature, createRing, formatGeoJson, readTestSource } from './support/testSource';

const RING = createRing(-2.339, 52.105, -2.335, 52.108);
const LINE = RING.slice(0, 2);
const POINT = RING[0];

async function readTestBasemap(files) {
  const { region, walk } = await readTestSource(files);
  const coverage = calculateMapExtent(walk.routePoints, walk.routeIndex).vectorCoverage;
  const [features] = await readBasemap(region.basemapPath, [coverage], new IssueLog('.'));
  return { features, coverage };
}

const readFeatures = (...features) =>
  readTestBasemap({ 'basemap.geojson': formatGeoJson(features) });
const listClasses = ({ features }) =>
  features.map((feature) => `${feature.layer}/${feature.class}`);

describe('the base map file', () => {
  const features = [
    createFeature({ highway: 'footway', note: 'a "{" and a \\' }, 'LineString', LINE),
    createFeature({ place: 'village', name: 'Colwall' }, 'Point', POINT),
  ];
  const formatSequence = (prefix) =>
    features.map((feature) => `${prefix}${JSON.stringify(feature)}\n`).join('');

  test.each([
    ['a collection', 'basemap.geojson', formatGeoJson(features)],
    ['a gzipped collection', 'basemap.geojson.gz', gzipSync(formatGeoJson(features))],
    ['a text sequence', 'basemap.geojsonseq', formatSequence('\x1e')],
    ['one feature a line', 'basemap.geojson', formatSequence('')],
    [
      'an Overpass export',
      'basemap.geojson',
      JSON.stringify({ type: 'FeatureCollection', generator: 'overpass-turbo', features }, null, 2),
    ],
  ])('is read as %s', async (_, fileName, content) => {
    expect(listClasses(await readTestBasemap({ [fileName]: content }))).toEqual([
      'road/path',
      'label/village',
    ]);
  });

  test('yields no distant features', async () => {
    const basemap = await readFeatures(
      createFeature({ place: 'city', name: 'York' }, 'Point', [-1.08, 53.96]),
    );

    expect(basemap.features).toEqual([]);
  });
});

describe('classification', () => {
  test.each([
    [{ natural: 'wood' }, 'land/wood'],
    [{ highway: 'residential' }, 'road/minor'],
  ])('keeps one copy of a closed way tagged %j', async (tags, expectedClass) => {
    const basemap = await readFeatures(
      createFeature(tags, 'LineString', RING),
      createFeature(tags, 'MultiPolygon', [[RING]]),
    );

    expect(listClasses(basemap)).toEqual([expectedClass]);
  });

  test.each([
    { highway: 'path', access: 'private' },
    { highway: 'proposed' },
    { waterway: 'stream', tunnel: 'culvert' },
    { railway: 'abandoned' },
  ])('leaves out a line tagged %j', async (tags) => {
    expect((await readFeatures(createFeature(tags, 'LineString', LINE))).features).toEqual([]);
  });

  test('keeps a public footpath over private land', async () => {
    const tags = { highway: 'path', access: 'private', foot: 'designated' };

    expect(listClasses(await readFeatures(createFeature(tags, 'LineString', LINE)))).toEqual([
      'road/path',
    ]);
  });
});

describe('vector tiles', () => {
  async function listProperties(zoom, layerName, ...sourceFeatures) {
    const { features, coverage } = await readFeatures(...sourceFeatures);
    return listTileProperties(createVectorTiles(features, null, coverage), zoom, layerName);
  }

  test('label a named wood', async () => {
    const wood = createFeature({ landuse: 'forest', name: 'News Wood' }, 'Polygon', [RING]);

    expect(await listProperties(14, 'label', wood)).toEqual([{ class: 'wood', name: 'News Wood' }]);
  });

  test('give a peak its height', async () => {
    const peak = createFeature({ natural: 'peak', name: 'Beacon', ele: '425.2 m' }, 'Point', POINT);

    expect(await listProperties(14, 'label', peak)).toEqual([
      { class: 'peak', name: 'Beacon', heightM: 425 },
    ]);
  });

  test('fill the whole coverage at every zoom', async () => {
    const wood = createFeature({ natural: 'wood' }, 'Polygon', [createRing(-5, 50, 1, 54)]);
    const { features, coverage } = await readFeatures(wood);

    const entryNames = Object.keys(createVectorTiles(features, null, coverage));

    expect(entryNames.sort()).toEqual(
      coverage.tilesByZoom
        .flat()
        .map(({ z, x, y }) => `tiles/vector/${z}/${x}/${y}.pbf`)
        .sort(),
    );
  });

  test('leave paths out of an overview zoom', async () => {
    const roads = ['path', 'primary'].map((highway) =>
      createFeature({ highway }, 'LineString', LINE),
    );

    expect(await listProperties(10, 'road', ...roads)).toEqual([{ class: 'main' }]);
  });

  test.each([
    [14, false],
    [12, true],
  ])('at zoom %d, reach 6 km from the route: %s', async (zoom, isCovered) => {
    const { coverage } = await readFeatures();

    expect(createCoverageFilter(coverage)(zoom, [-2.34, 52.174, -2.34, 52.174])).toBe(isCovered);
  });
});

describe('label text', () => {
  test.each([
    ['Tŷ Gwẁ’s Café', 'Tŷ Gwẁ’s Café'],
    ['Ǎsh 🌳 Wood', 'Ash Wood'],
    ['森', ''],
  ])('%s becomes "%s"', (text, expectedText) => {
    expect(restrictToPackagedGlyphs(text)).toBe(expectedText);
  });

  test('has only characters with a glyph in every font', async () => {
    const allCharacters = Array.from({ length: 0xd000 }, (_, code) => String.fromCharCode(code));
    const keptCodes = new Set(
      [...restrictToPackagedGlyphs(allCharacters.join(' '))].map((c) => c.charCodeAt(0)),
    );
    // A glyph file nests font stacks (field 1), their glyphs (field 3) and each glyph's code (field 1).
    const readGlyph = (field, codes, pbf) => field === 1 && codes.push(pbf.readVarint());
    const readStack = (field, codes, pbf) => field === 3 && pbf.readMessage(readGlyph, codes);
    const readFile = (field, codes, pbf) => field === 1 && pbf.readMessage(readStack, codes);
    const packagedCodes = Object.entries(await readGlyphEntries())
      .filter(([name]) => name.endsWith('.pbf'))
      .flatMap(([, bytes]) => new PbfReader(bytes).readFields(readFile, []));

    const countFonts = (code) =>
      packagedCodes.filter((packagedCode) => packagedCode === code).length;
    expect([...keptCodes].filter((code) => countFonts(code) < 2)).toEqual([]);
  });
});
