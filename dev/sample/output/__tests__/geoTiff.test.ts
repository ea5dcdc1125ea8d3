import { fromArrayBuffer } from 'geotiff';

import { REGION_BOUNDS } from '../../geometry/plane';
import { createRaster, mapRaster } from '../../geometry/raster';
import { encodeGeoTiff } from '../geoTiff';

async function readImage() {
  const heights = mapRaster(createRaster({ x: 200, y: 200 }, 100), ({ y }) => y);
  return (await fromArrayBuffer(encodeGeoTiff(heights).buffer as ArrayBuffer)).getImage();
}

it('writes the northern row first', async () => {
  const values = await (await readImage()).readRasters({ interleave: true });
  expect(Array.from(values)).toEqual([150, 150, 50, 50]);
});

it('puts the south-west corner at that of the region', async () => {
  const [west, south] = (await readImage()).getBoundingBox();
  expect([west, south]).toEqual([
    expect.closeTo(REGION_BOUNDS.west, 8),
    expect.closeTo(REGION_BOUNDS.south, 8),
  ]);
});
