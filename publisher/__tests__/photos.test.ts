import { basename } from 'node:path';

import sharp from 'sharp';

import { encodeArtwork, encodePhoto } from '../archive/encodeImage';
import { createImage, formatTrack, readTestSource, ROUTE } from './support/testSource';

const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '52/1 6/1 18/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '2/1 20/1 24/1',
};
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

const createJpeg = (gpsTags) =>
  (gpsTags ? createImage().withExif({ IFD3: gpsTags }) : createImage()).jpeg().toBuffer();

function readPhoto(fileName, content, csvRow = fileName) {
  return readTestSource({
    [`walks/ridge/photos/${fileName}`]: content,
    'walks/ridge/photos.csv': `file,caption,lat,lon\n${csvRow}`,
  });
}

async function encodeTestPhoto(content) {
  const { walk } = await readPhoto('a.jpg', content, 'a.jpg,,52.1,-2.34');
  return encodePhoto(walk.photos[0].image);
}

describe('reading photos', () => {
  test('takes the position and camera direction from EXIF', async () => {
    const { walk } = await readPhoto(
      'a.jpg',
      await createJpeg({ ...GPS_TAGS, GPSImgDirection: '40/1' }),
    );

    expect(walk.photos[0]).toMatchObject({ lat: 52.105, lon: -2.34, cameraBearingDeg: 40 });
  });

  test('takes both bearings from the route when the photo has no direction', async () => {
    const { walk } = await readTestSource({
      'walks/ridge/route.gpx': formatTrack([...ROUTE].reverse()),
      'walks/ridge/photos/a.jpg': await createJpeg(GPS_TAGS),
    });

    expect(walk.photos[0]).toMatchObject({ bearingDeg: 180, cameraBearingDeg: 180 });
  });

  test.each([
    ['IMG_1.JPG', 'img_1.jpg'],
    ['Old kiln.jpg', 'Old kiln.jpg'],
    ['Café.jpg'.normalize('NFD'), 'Café.jpg'],
    ['a.jpg', 'photos\\a.jpg'],
  ])('finds the file %s from the name %s', async (fileName, csvName) => {
    const { walk } = await readPhoto(fileName, await createJpeg(GPS_TAGS), csvName);

    expect(walk.photos).toHaveLength(1);
  });

  test('accepts invalid GPS tags when photos.csv gives the position', async () => {
    const content = await createJpeg({ ...GPS_TAGS, GPSLatitude: '0/0 0/0 0/0' });
    const { walk } = await readPhoto('a.jpg', content, 'a.jpg,,52.11,-2.34');

    expect(walk.photos[0].lat).toBe(52.11);
  });

  test.each([
    ['no position', () => createJpeg(), '"a.jpg" has no GPS position. Enter its lat and lon'],
    [
      'a distant position',
      () => createJpeg({ ...GPS_TAGS, GPSLatitude: '53/1 0/1 0/1' }),
      'The GPS position of "a.jpg" (53, -2.34) is',
    ],
    ['unreadable content', () => 'text', '"a.jpg" is not a readable image'],
  ])('reports a photo with %s', async (_, createContent, expectedText) => {
    const { errors } = await readPhoto('a.jpg', await createContent());

    expect(errors).toEqual([expect.stringContaining(`photos.csv, row 2: ${expectedText}`)]);
  });

  test('says how to convert a HEIC photo', async () => {
    const { errors } = await readPhoto('a.HEIC', HEIC_HEADER);

    expect(errors).toEqual([
      expect.stringContaining('"a.HEIC" is a HEIC image. Export it as JPEG'),
    ]);
  });

  test('warns about a photo that photos.csv does not list', async () => {
    const { warnings } = await readPhoto('a.jpg', await createJpeg(GPS_TAGS), '');

    expect(warnings).toContainEqual(expect.stringContaining('left out: a.jpg'));
  });

  test.each([
    [100, 1],
    [101, 0],
  ])('with %d photos, gives %d warnings', async (photoCount, warningCount) => {
    const rows = Array(photoCount).fill('a.jpg').join('\n');
    const { warnings } = await readPhoto('a.jpg', await createJpeg(GPS_TAGS), rows);

    expect(warnings).toHaveLength(warningCount);
  });
});

describe('walking order', () => {
  async function readDistancesM(route, rows) {
    const { walk } = await readTestSource({
      'walks/ridge/route.gpx': formatTrack(route),
      'walks/ridge/photos/a.jpg': await createJpeg(),
      'walks/ridge/photos.csv': `file,caption,lon,lat,bearingDeg\n${rows.map((row) => `a.jpg,,-2.34,${row}`).join('\n')}`,
    });
    return walk.photos.map(({ distanceAlongM }) => Math.round(distanceAlongM / 100) * 100);
  }
  const SPUR = [ROUTE[0], ROUTE[1], ROUTE[0]];

  test('follows the route when the rows are in another order', async () => {
    expect(await readDistancesM(ROUTE, ['52.109', '52.1009'])).toEqual([100, 1000]);
  });

  test('follows the rows on an out-and-back spur', async () => {
    expect(await readDistancesM(SPUR, ['52.1009', '52.109', '52.1009'])).toEqual([100, 1000, 2100]);
  });

  test('follows the bearing when the rows fit either leg', async () => {
    expect(await readDistancesM(SPUR, ['52.1009,180'])).toEqual([2100]);
  });

  test('follows the bearing of a row that was added out of order', async () => {
    expect(await readDistancesM(SPUR, ['52.105,180', '52.1009,0'])).toEqual([100, 1700]);
  });

  test('follows the numbers in the file names when there is no photos.csv', async () => {
    const content = await createJpeg(GPS_TAGS);
    const { walk } = await readTestSource({
      'walks/ridge/route.gpx': formatTrack(SPUR),
      'walks/ridge/photos/9.jpg': content,
      'walks/ridge/photos/10.jpg': content,
    });

    expect(walk.photos.map(({ image }) => basename(image.path))).toEqual(['9.jpg', '10.jpg']);
  });

  test('points a photo 12 m before the tip of a spur towards the tip', async () => {
    const { walk } = await readTestSource({
      'walks/ridge/route.gpx': formatTrack(SPUR),
      'walks/ridge/photos/a.jpg': await createJpeg(),
      'walks/ridge/photos.csv': 'file,caption,lat,lon\na.jpg,,52.109892,-2.34',
    });

    expect(walk.photos[0].bearingDeg).toBe(0);
  });
});

describe('encoding photos', () => {
  const createPhonePhoto = () =>
    createImage(4000, 3000)
      .withExif({ IFD3: GPS_TAGS })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

  test('turns a 4000 x 3000 photo with orientation 6 upright, at 1200 x 1600', async () => {
    const { bytes } = await encodeTestPhoto(await createPhonePhoto());

    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 1600,
    });
  });

  test('removes the metadata of even a small photo', async () => {
    const { bytes } = await encodeTestPhoto(await createJpeg(GPS_TAGS));

    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });

  test.each([
    ['a comment', 0xfe],
    ['content credentials', 0xeb],
  ])('removes %s from a small photo', async (_, marker) => {
    const jpeg = await createJpeg();
    const segment = Buffer.from([0xff, marker, 0, 8, ...Buffer.from('secret')]);

    const { bytes } = await encodeTestPhoto(
      Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]),
    );

    expect(bytes.includes('secret')).toBe(false);
  });

  test('removes a second image, with its GPS tags, from the end of a small photo', async () => {
    const content = Buffer.concat([await createJpeg(), await createJpeg(GPS_TAGS)]);

    expect((await encodeTestPhoto(content)).bytes.includes('Exif')).toBe(false);
  });

  test('removes the metadata of a small PNG illustration', async () => {
    const content = await createImage()
      .withExif({ IFD0: { Artist: 'secret' } })
      .png()
      .toBuffer();
    const { walk } = await readPhoto('a.png', content, 'a.png,,52.1,-2.34');

    expect((await encodeArtwork(walk.photos[0].image)).bytes.includes('secret')).toBe(false);
  });

  test('keeps the bytes of a small JPEG without metadata', async () => {
    const content = await createJpeg();

    expect((await encodeTestPhoto(content)).bytes).toEqual(content);
  });

  test('names a truncated photo', async () => {
    const content = await createImage(800, 600).jpeg().toBuffer();

    await expect(encodeTestPhoto(content.subarray(0, content.length / 2))).rejects.toMatchObject({
      location: { path: expect.stringContaining('a.jpg') },
      message: expect.stringContaining('The image is damaged'),
    });
  });
});
