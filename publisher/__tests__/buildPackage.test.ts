import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { catalogueEntrySchema } from '@/utils/walkPackage/catalogueSchema';
import { MAX_CATALOGUE_BYTES } from '@/utils/walkPackage/packageLimits';
import { unpackArchive } from '@/utils/walkPackage/unpackArchive';
import { validatePackage } from '@/utils/walkPackage/validatePackage';

import { assertPackageLimits } from '../archive/zipPackage';
import { createCatalogue } from '../output/createCatalogue';
import { listTileProperties, readCatalogue, readPackage, runBuild } from './support/testBuild';
import {
  createFeature,
  createImage,
  createRing,
  createSource,
  createTerrain,
  formatGeoJson,
  formatGpx,
  formatWalkYaml,
  ROCK_UNITS_CSV,
} from './support/testSource';

const decodeCover = ({ coverDataUri }) => Buffer.from(coverDataUri.split(',')[1], 'base64');

describe('a walk with every kind of content', () => {
  let build, walkPackage, entry;

  beforeAll(async () => {
    const png = await createImage().ensureAlpha().png().toBuffer();
    const source = createSource({
      'terrain.tif': createTerrain((_, row) => 300 - 2 * row),
      'rock-units.csv': ROCK_UNITS_CSV,
      'geology.geojson': formatGeoJson([
        createFeature({ rockUnitId: 'granite' }, 'Polygon', [createRing(-2.4, 52, -2.3, 52.11)]),
      ]),
      'history.geojson': formatGeoJson([
        createFeature({ kind: 'kiln', name: 'Near kiln' }, 'Point', [-2.341, 52.11]),
        createFeature({ kind: 'mine', name: 'Far mine' }, 'Point', [-2.341, 52.5]),
      ]),
      'illustrations.csv': 'id,file,title\nsection,a.png,Section\nunused,a.png,Unused',
      'illustrations/a.png': png,
      'overlays/coral.png': png,
      'walks/ridge/walk.yaml': formatWalkYaml(
        'cover: Old café.JPG\nillustrationIds: [section]\nstages: [{ title: A, end: { lat: 52.105, lon: -2.34 } }, { title: B }]',
      ),
      'walks/ridge/photos/Old café.JPG': await createImage().jpeg().toBuffer(),
      'walks/ridge/photos.csv': 'file,caption,lat,lon\nOld café.JPG,Go on.,52.11,-2.34',
      'walks/ridge/waypoints.csv': 'type,title,lat,lon,photo\ncafe,Café,52.11,-2.34,Old café.JPG',
      'walks/ridge/selfie-spots.csv':
        'organismName,overlayFile,periodId,lat,lon\nCoral,coral.png,Silurian,52.11,-2.34',
    });
    build = await runBuild(source);
    walkPackage = readPackage(build.outputDirectory);
    entry = catalogueEntrySchema.parse(readCatalogue(build.outputDirectory)[0]);
  });

  test('has a catalogue entry that describes its archive', () => {
    const archive = readFileSync(join(build.outputDirectory, entry.packageUrl));

    expect(entry).toMatchObject({
      packageBytes: archive.length,
      packageMd5: createHash('md5').update(archive).digest('hex'),
      unpackedBytes: Object.values(walkPackage.entries).reduce(
        (sum, bytes) => sum + bytes.length,
        0,
      ),
    });
  });

  test('passes the unpacking and validation of the app', async () => {
    const fileStore = createMemoryFileStore();
    fileStore.files.set('walk.zip', readFileSync(join(build.outputDirectory, entry.packageUrl)));
    const checkpoint = async () => {};

    const { entryNames } = await unpackArchive(fileStore, {
      archivePath: 'walk.zip',
      outputDirectory: 'walk',
      maxUnpackedBytes: entry.unpackedBytes,
      checkpoint,
      onProgress: () => {},
    });

    await expect(
      validatePackage(fileStore, { directory: 'walk', entryNames, expected: entry, checkpoint }),
    ).resolves.toEqual(walkPackage.manifest);
  });

  test('stores its entries uncompressed', () => {
    expect(entry.packageBytes).toBeGreaterThan(entry.unpackedBytes);
  });

  test('has derived details', () => {
    expect(entry).toMatchObject({
      distanceKm: 2.22,
      ascentM: 89,
      estHours: 0.5,
      isCircular: false,
      facilities: ['cafe'],
      hasSelfies: true,
      photoCount: 1,
    });
  });

  test('has one route line a stage, each starting where the last ended', () => {
    expect(
      walkPackage.routeLines.map(({ title, coords }) => [title, coords.map(([lat]) => lat)]),
    ).toEqual([
      ['A', [52.1, 52.105]],
      ['B', [52.105, 52.11, 52.12]],
    ]);
  });

  test('has rock spans from the start to the finish', () => {
    expect(walkPackage.rockProfile.spans).toEqual([
      { rockUnitId: 'granite', startM: 0, endM: 1110 },
      { rockUnitId: null, startM: 1110, endM: 2224 },
    ]);
  });

  test('warns about the part of the route without geology', () => {
    expect(build.warnings).toContainEqual(
      expect.stringContaining('1114 m of the route has no geology'),
    );
  });

  test('holds every file that its data names', () => {
    const { photos, illustrations, selfieSpots, entries } = walkPackage;
    const names = [photos[0].file, illustrations[0].file, selfieSpots[0].overlayFile];

    expect(Object.keys(entries)).toEqual(expect.arrayContaining(names));
  });

  test('links a waypoint to its photo', () => {
    expect(walkPackage.waypoints[0].photoId).toBe(walkPackage.photos[0].id);
  });

  test('holds only the illustrations that it uses', () => {
    expect(walkPackage.illustrations.map(({ id }) => id)).toEqual(['section']);
  });

  test('holds only nearby history', () => {
    expect(walkPackage.historyFeatures.map(({ name }) => name)).toEqual(['Near kiln']);
  });

  test('has contours in its vector tiles', () => {
    expect(listTileProperties(walkPackage.entries, 14, 'contour')).toContainEqual({
      class: 'index',
      heightM: 200,
    });
  });

  test('gets a smaller cover when the catalogue is nearly full', async () => {
    const pixels = Uint8Array.from({ length: 80 * 50 }, (_, index) => (index * index) % 251);
    const cover = await sharp(pixels, { raw: { width: 80, height: 50, channels: 1 } })
      .png()
      .toBuffer();
    const largeEntry = { ...entry, summary: 'a'.repeat(MAX_CATALOGUE_BYTES - 25_000) };

    const catalogue = await createCatalogue([{ entry: largeEntry, cover }], { path: '.' });

    expect((await sharp(decodeCover(catalogue[0])).metadata()).width).toBeLessThan(800);
    expect(Buffer.byteLength(JSON.stringify(catalogue))).toBeLessThanOrEqual(MAX_CATALOGUE_BYTES);
  });
});

describe('a walk with only walk.yaml and route.gpx', () => {
  let outputDirectory;

  beforeAll(async () => {
    const route = formatGpx(`<rte>
      <rtept lat="52.1" lon="-2.34"><ele>100</ele></rtept>
      <rtept lat="52.12" lon="-2.34"><ele>250</ele></rtept>
    </rte>`);
    ({ outputDirectory } = await runBuild(createSource({ 'walks/ridge/route.gpx': route })));
  });

  test('takes its ascent from the GPX file', () => {
    expect(readCatalogue(outputDirectory)[0].ascentM).toBe(150);
  });

  test('declares no terrain tiles', () => {
    expect(readPackage(outputDirectory).manifest.map.terrainTiles).toBeNull();
  });

  test('gets a drawn cover of 800 x 500', async () => {
    const metadata = await sharp(decodeCover(readCatalogue(outputDirectory)[0])).metadata();

    expect(metadata).toMatchObject({ format: 'webp', width: 800, height: 500 });
  });
});

test.each([
  ['file count', Array(50_001).fill(['a.jpg', 1])],
  ['size in bytes is', [['a.jpg', 1_000_000_001]]],
  ['size in bytes of a.json', [['a.json', 32_000_001]]],
])('a package that the app would refuse is an error: %s', (expectedText, entrySizes) => {
  expect(() => assertPackageLimits(entrySizes, { path: '.' })).toThrow(expectedText);
});
