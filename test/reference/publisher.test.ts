import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import {
  listTileProperties,
  readCatalogue,
  readPackage,
  runBuild,
} from '@/publisher/__tests__/support/testBuild';
import { readTestSource } from '@/publisher/__tests__/support/testSource';
import { clipGeology } from '@/publisher/archive/clipGeology';
import { encodePhoto } from '@/publisher/archive/encodeImage';
import { readCameraPose } from '@/publisher/formats/readExif';
import { createRockIndex, findRockUnit } from '@/utils/geology/rockIndex';
import { catalogueEntrySchema } from '@/utils/walkPackage/catalogueSchema';

const referenceDirectory = process.env.REFERENCE_DIRECTORY;
const readReferenceFile = (name) => readFileSync(join(referenceDirectory, name));

describe('the reference source', () => {
  let build, catalogue;

  beforeAll(async () => {
    build = await runBuild(join(referenceDirectory, 'source'));
    catalogue = readCatalogue(build.outputDirectory).map((entry) =>
      catalogueEntrySchema.parse(entry),
    );
  }, 600_000);

  test('builds both walks at their known lengths', () => {
    expect(catalogue).toMatchObject([
      { walkId: 'geopark-way', distanceKm: expect.closeTo(169.3, 1), isCircular: false },
      { walkId: 'british-camp', distanceKm: expect.closeTo(9.6, 1), isCircular: true },
    ]);
  });

  test('divides the long trail into its four stages', () => {
    expect(readPackage(build.outputDirectory, 'geopark-way-v1.zip').routeLines).toHaveLength(4);
  });

  test.each(['land', 'water', 'waterway', 'road', 'contour', 'label'])(
    'maps the %s layer',
    (layerName) => {
      const { entries } = readPackage(build.outputDirectory, 'british-camp-v1.zip');

      expect(listTileProperties(entries, 14, layerName).length).toBeGreaterThan(0);
    },
  );

  test('keeps each cover within 60 kB', () => {
    const sizes = catalogue.map(({ coverDataUri }) =>
      Buffer.byteLength(coverDataUri.split(',')[1], 'base64'),
    );

    expect(Math.max(...sizes)).toBeLessThanOrEqual(60_000);
  });
});

describe('GPX files from other programs', () => {
  const readRoute = (name) =>
    readTestSource({ 'walks/ridge/route.gpx': readReferenceFile(`gpx/${name}.gpx`) });

  test.each([
    'alltrails_rte',
    'brouter_no_timestamps',
    'empty_segment',
    'gpsbabel_hike_multitrack_gpx10',
    'link2gps_hikes_multisegment',
    'maemo_walk_1s_gpx10',
    'osmand_walk_5s',
  ])('%s is accepted', async (name) => {
    expect((await readRoute(name)).errors).toEqual([]);
  });

  test('a file without a track is an error', async () => {
    expect((await readRoute('utf8_bom')).errors).toEqual([expect.stringContaining('has no line')]);
  });
});

describe('camera photos', () => {
  async function openPhoto(name) {
    const path = join(referenceDirectory, 'exif', `${name}.jpg`);
    return { path, metadata: await sharp(path).metadata() };
  }

  const PHOTOS = [
    ['iphone5_orientation3_direction_true', true, true],
    ['sony_hx5v_direction_magnetic', true, true],
    ['oppo_r7_no_orientation', true, false],
    ['nikon_d5000_invalid_gps', false, false],
    ['no_gps_orientation5', false, false],
    ['no_gps_orientation8', false, false],
  ];

  test.each(PHOTOS)(
    '%s has a position: %s; a direction: %s',
    async (name, hasPosition, hasBearing) => {
      const { position, bearingDeg } = await readCameraPose(await openPhoto(name));

      expect([position !== null, bearingDeg !== null]).toEqual([hasPosition, hasBearing]);
    },
  );

  test.each(PHOTOS)('%s is packaged upright and without metadata', async (name) => {
    const photo = await openPhoto(name);
    const upright = photo.metadata.autoOrient;

    const { width, height, exif, xmp } = await sharp((await encodePhoto(photo)).bytes).metadata();

    expect(width / height).toBeCloseTo(upright.width / upright.height, 2);
    expect(exif ?? xmp).toBeUndefined();
  });

  test.each(PHOTOS)('120 photos like %s leave 5 MB of 30 MB for the map', async (name) => {
    const { bytes } = await encodePhoto(await openPhoto(name));

    expect(120 * bytes.length).toBeLessThan(25_000_000);
  });
});

test('overlapping geology gives the same rocks as the layer with holes', async () => {
  const bounds = [-2.5, 51.9, -2.2, 52.5];
  const positions = Array.from({ length: 10_000 }, (_, index) => ({
    lon: bounds[0] + (index % 100) * 0.003,
    lat: bounds[1] + Math.floor(index / 100) * 0.006,
  }));
  const findRockIds = async (fileName) => {
    const { region } = await readTestSource({
      'rock-units.csv': readReferenceFile('source/rock-units.csv'),
      'geology.geojson': readReferenceFile(fileName),
    });
    const rockIndex = createRockIndex(clipGeology(region.rockUnits.rows, region.outcrops, bounds));
    return positions.map((position) => findRockUnit(rockIndex, position)?.id);
  };

  const expectedIds = await findRockIds('source/geology.geojson');

  expect(expectedIds).not.toContain(undefined);
  expect(await findRockIds('geology-overlapping.geojson')).toEqual(expectedIds);
});
