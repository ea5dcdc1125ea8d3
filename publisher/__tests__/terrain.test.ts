import sharp from 'sharp';

import { convertFromMercator, convertToMercator } from '../geometry/projections';
import { traceContours } from '../map/contours';
import { createTerrainTiles } from '../map/terrainTiles';
import { readTerrain } from '../terrain/terrainFile';
import { sampleHeight } from '../terrain/terrainModel';
import { createTerrain, readTestSource } from './support/testSource';

/** SO 76886 45224: column 37.7 and row 55.5 of the test terrain. */
const POSITION = { lat: 52.10486, lon: -2.33888 };
const getSlopeHeightM = (column) => 100 + column;

async function readTestTerrain(getHeightM, metadata) {
  const { region } = await readTestSource({ 'terrain.tif': createTerrain(getHeightM, metadata) });
  return readTerrain(region.terrainPath, [-2.6, 52, -2.1, 52.3]);
}

function findTile(z) {
  const [x, y] = convertToMercator(POSITION).map((value) => Math.floor(value * 2 ** z));
  return { z, x, y };
}

/** Decodes a tile that holds the whole test terrain's edge and the ground beyond it. */
async function decodeTerrainTile(terrain) {
  const [png] = Object.values(await createTerrainTiles(terrain, { tilesByZoom: [[findTile(12)]] }));
  const pixels = await sharp(png).raw().toBuffer();
  return Array.from(
    { length: 256 * 256 },
    (_, index) => pixels.readUIntBE(index * 3, 3) / 256 - 32_768,
  );
}

function findLargestStepM(heightsM) {
  return heightsM.reduce(
    (largestM, heightM, index) =>
      index % 256 === 0 ? largestM : Math.max(largestM, Math.abs(heightM - heightsM[index - 1])),
    0,
  );
}

describe('heights', () => {
  test('are interpolated in EPSG:27700', async () => {
    const terrain = await readTestTerrain(getSlopeHeightM);

    expect(sampleHeight(terrain, POSITION).heightM).toBeCloseTo(137.2, 0);
  });

  test('are interpolated in EPSG:4326', async () => {
    const terrain = await readTestTerrain(getSlopeHeightM, {
      ModelPixelScale: [0.001, 0.001, 0],
      ModelTiepoint: [0, 0, 0, -2.38, 52.15, 0],
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ProjectedCSTypeGeoKey: undefined,
    });

    expect(sampleHeight(terrain, POSITION).heightM).toBeCloseTo(140.6, 1);
  });

  test('are averaged from a finer grid', async () => {
    const terrain = await readTestTerrain(getSlopeHeightM, {
      ModelPixelScale: [5, 5, 0],
      ModelTiepoint: [0, 0, 0, 376_686, 245_424, 0],
    });

    expect(sampleHeight(terrain, POSITION).heightM).toBeCloseTo(139.5, 0);
  });

  test.each([-9999, NaN, 3e38])('are estimated across cells of %d', async (noDataValue) => {
    const terrain = await readTestTerrain((column) =>
      column > 30 && column < 45 ? noDataValue : 200,
    );

    expect(sampleHeight(terrain, POSITION)).toEqual({
      heightM: expect.closeTo(200),
      hasData: false,
    });
  });

  test('are at sea level over the sea bed', async () => {
    expect(sampleHeight(await readTestTerrain(() => -20), POSITION).heightM).toBe(0);
  });
});

test.each([
  ['is not a GeoTIFF', 'text', 'The terrain cannot be read'],
  [
    'is in another projection',
    createTerrain(() => 0, { ProjectedCSTypeGeoKey: 3857 }),
    'EPSG:3857',
  ],
])('a terrain file that %s is an error', async (_, content, expectedText) => {
  const { errors } = await readTestSource({ 'terrain.tif': content });

  expect(errors).toEqual([expect.stringContaining(expectedText)]);
});

describe('terrain tiles', () => {
  test('encode heights in the Terrarium format', async () => {
    const heightsM = await decodeTerrainTile(await readTestTerrain(() => 300.25));

    expect(new Set(heightsM)).toEqual(new Set([300.25]));
  });

  test('have no cliff at the edge of the data', async () => {
    const heightsM = await decodeTerrainTile(await readTestTerrain(getSlopeHeightM));

    expect(findLargestStepM(heightsM)).toBeLessThan(1);
  });
});

describe('contours', () => {
  test('lie every 10 m, with an index line every 50 m', async () => {
    const contours = traceContours(
      await readTestTerrain((column) => 100.5 + column),
      findTile(12),
      4096,
    );

    expect(contours.map(({ heightM, isIndex }) => [heightM, isIndex])).toEqual(
      expect.arrayContaining([
        [140, false],
        [150, true],
        [160, false],
      ]),
    );
  });

  test('do not follow the edge of the tile', async () => {
    const contours = traceContours(await readTestTerrain(getSlopeHeightM), findTile(14), 4096);

    const widths = contours.flatMap(({ lines }) =>
      lines.map((line) => Math.max(...line.map(([x]) => x)) - Math.min(...line.map(([x]) => x))),
    );
    expect(widths.length).toBeGreaterThan(0);
    expect(Math.max(...widths)).toBeLessThan(50);
  });

  test('lie where the terrain has their height', async () => {
    const terrain = await readTestTerrain((column, row) => 100 + column + 2 * row);
    const tile = findTile(14);

    const errorsM = traceContours(terrain, tile, 4096).flatMap(({ heightM, lines }) =>
      lines.flat().map(([x, y]) => {
        const position = convertFromMercator(
          (tile.x + x / 4096) / 2 ** 14,
          (tile.y + y / 4096) / 2 ** 14,
        );
        return Math.abs(sampleHeight(terrain, position).heightM - heightM);
      }),
    );

    expect(errorsM.length).toBeGreaterThan(0);
    expect(Math.max(...errorsM)).toBeLessThan(0.1);
  });

  test('stop at cells without data', async () => {
    const terrain = await readTestTerrain((column) =>
      column < 38 ? 105 : column < 42 ? -9999 : 305,
    );

    const contours = traceContours(terrain, findTile(14), 4096);

    expect(contours.map(({ heightM }) => heightM)).not.toContain(200);
  });

  test('are absent from level ground at a contour height', async () => {
    expect(traceContours(await readTestTerrain(() => 100), findTile(14), 4096)).toEqual([]);
  });
});
