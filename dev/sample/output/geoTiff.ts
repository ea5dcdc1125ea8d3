import { writeArrayBuffer } from 'geotiff';

import { METRES_PER_DEGREE_LAT, METRES_PER_DEGREE_LON, REGION_BOUNDS } from '../geometry/plane';
import type { Raster } from '../geometry/raster';

const EPSG_WGS84 = 4326;
const MODEL_TYPE_GEOGRAPHIC = 2;

export function encodeGeoTiff({ columnCount, rowCount, cellSizeM, values }: Raster): Uint8Array {
  const northFirstValues = new Float32Array(values.length);
  for (let row = 0; row < rowCount; row++) {
    const rowValues = values.subarray(row * columnCount, (row + 1) * columnCount);
    northFirstValues.set(rowValues, (rowCount - 1 - row) * columnCount);
  }
  const cellHeightDeg = cellSizeM / METRES_PER_DEGREE_LAT;
  const north = REGION_BOUNDS.south + rowCount * cellHeightDeg;
  return new Uint8Array(
    writeArrayBuffer(northFirstValues, {
      width: columnCount,
      height: rowCount,
      GTModelTypeGeoKey: MODEL_TYPE_GEOGRAPHIC,
      GeographicTypeGeoKey: EPSG_WGS84,
      ModelPixelScale: [cellSizeM / METRES_PER_DEGREE_LON, cellHeightDeg, 0],
      ModelTiepoint: [0, 0, 0, REGION_BOUNDS.west, north, 0],
    }),
  );
}
