import sharp, { type Sharp } from 'sharp';

import { clamp, interpolate } from '@/utils/geodesy/interpolate';

import { calculateTileWidthM, convertFromMercator } from '../geometry/projections';
import { type MercatorRaster, sampleRaster, type TerrainModel } from '../terrain/terrainModel';

/** Red, green and blue at equal steps from the lowest ground to the highest. */
const HEIGHT_TINTS = [
  [128, 174, 128],
  [174, 198, 136],
  [220, 212, 152],
  [222, 188, 136],
  [240, 224, 196],
];
/** Flat country keeps to the greens instead of being stretched over every tint. */
const MIN_HEIGHT_RANGE_M = 150;
const SHADOW_TINT = [44, 66, 84];
const HIGHLIGHT_TINT = [255, 250, 226];
const MAX_SHADOW_OPACITY = 0.62;
const MAX_HIGHLIGHT_OPACITY = 0.5;
/** Slopes are gentler over larger pixels, so the exaggeration grows with the pixel size. */
const EXAGGERATION_AT_1_M = 0.9;

/** Returns the terrain tinted by height and lit from the north-west, or a plain tint without it. */
export function renderRelief(terrain: TerrainModel | null, raster: MercatorRaster): Sharp {
  const { widthPx, heightPx } = raster;
  const heightsM = terrain
    ? sampleRaster(terrain, raster).heightsM
    : new Float32Array(widthPx * heightPx);
  const lowestM = heightsM.reduce((lowest, heightM) => Math.min(lowest, heightM));
  const highestM = heightsM.reduce((highest, heightM) => Math.max(highest, heightM));
  const rangeM = Math.max(MIN_HEIGHT_RANGE_M, highestM - lowestM);
  const { lat } = convertFromMercator(raster.left, raster.top);
  const pixelSizeM = raster.pixelSize * calculateTileWidthM(0, lat);
  const exaggeration = EXAGGERATION_AT_1_M * Math.cbrt(pixelSizeM);
  const getHeightM = (column: number, row: number): number =>
    heightsM[clamp(row, 0, heightPx - 1) * widthPx + clamp(column, 0, widthPx - 1)];

  const pixels = new Uint8ClampedArray(heightsM.length * 3);
  for (let index = 0; index < heightsM.length; index++) {
    const [column, row] = [index % widthPx, Math.floor(index / widthPx)];
    const riseM = getHeightM(column + 1, row + 1) - getHeightM(column - 1, row - 1);
    const light = Math.tanh((exaggeration * riseM) / (2 * pixelSizeM));
    const lightTint = light > 0 ? HIGHLIGHT_TINT : SHADOW_TINT;
    const lightOpacity = light > 0 ? light * MAX_HIGHLIGHT_OPACITY : -light * MAX_SHADOW_OPACITY;
    const step = ((heightsM[index] - lowestM) / rangeM) * (HEIGHT_TINTS.length - 1);
    const [lowerTint, upperTint] = [HEIGHT_TINTS[Math.floor(step)], HEIGHT_TINTS[Math.ceil(step)]];
    for (let channel = 0; channel < 3; channel++) {
      const tint = interpolate(lowerTint[channel], upperTint[channel], step % 1);
      pixels[index * 3 + channel] = interpolate(tint, lightTint[channel], lightOpacity);
    }
  }
  return sharp(pixels, { raw: { width: widthPx, height: heightPx, channels: 3 } });
}
