// These functions run for every pixel of every tile. They call no imported function, because
// tsx compiles each such call to a getter, which costs more than the arithmetic.

/** Heights in row-major order from the north-west. NaN marks a cell without data. */
export interface HeightGrid {
  columnCount: number;
  rowCount: number;
  heightsM: Float32Array;
}

export interface TerrainSamples {
  /** Estimated where `hasData` is 0. */
  heightsM: Float32Array;
  hasData: Uint8Array;
}

/** Estimated ground is smooth and is most of an overview tile, so only every nth pixel is sampled. */
const NO_DATA_STRIDE = 4;

/** Averages each block of `factor` x `factor` cells, ignoring those without data. */
export function downsampleGrid(grid: HeightGrid, factor: number): HeightGrid {
  const columnCount = Math.ceil(grid.columnCount / factor);
  const rowCount = Math.ceil(grid.rowCount / factor);
  const sums = new Float32Array(columnCount * rowCount);
  const counts = new Uint32Array(sums.length);
  for (let row = 0; row < grid.rowCount; row++) {
    const rowOffset = Math.floor(row / factor) * columnCount;
    for (let column = 0; column < grid.columnCount; column++) {
      const heightM = grid.heightsM[row * grid.columnCount + column];
      if (!Number.isNaN(heightM)) {
        const index = rowOffset + Math.floor(column / factor);
        sums[index] += heightM;
        counts[index]++;
      }
    }
  }
  return { columnCount, rowCount, heightsM: sums.map((sum, index) => sum / counts[index]) };
}

function limitIndex(index: number, count: number): number {
  return index < 0 ? 0 : index < count ? index : count - 1;
}

const columnWeights = new Float64Array(4);
const rowWeights = new Float64Array(4);

/** Writes the cubic B-spline's weights for the four cells around a fractional position. */
function setSplineWeights(weights: Float64Array, fraction: number): void {
  const rest = 1 - fraction;
  weights[0] = (rest * rest * rest) / 6;
  weights[1] = 2 / 3 + fraction * fraction * (fraction / 2 - 1);
  weights[2] = 2 / 3 + rest * rest * (rest / 2 - 1);
  weights[3] = (fraction * fraction * fraction) / 6;
}

/**
 * Samples a bicubic B-spline, whose continuous curvature keeps the grid from showing in contours
 * and hillshade. The first cell covers 0 to 1 in `x` and `y`; edge cells extend outwards.
 */
function sampleGrid({ heightsM, columnCount, rowCount }: HeightGrid, x: number, y: number): number {
  const column = Math.floor(x - 0.5);
  const row = Math.floor(y - 0.5);
  setSplineWeights(columnWeights, x - 0.5 - column);
  setSplineWeights(rowWeights, y - 0.5 - row);
  const column0 = limitIndex(column - 1, columnCount);
  const column1 = limitIndex(column, columnCount);
  const column2 = limitIndex(column + 1, columnCount);
  const column3 = limitIndex(column + 2, columnCount);
  let heightM = 0;
  for (let index = 0; index < 4; index++) {
    const offset = limitIndex(row - 1 + index, rowCount) * columnCount;
    heightM +=
      rowWeights[index] *
      (columnWeights[0] * heightsM[offset + column0] +
        columnWeights[1] * heightsM[offset + column1] +
        columnWeights[2] * heightsM[offset + column2] +
        columnWeights[3] * heightsM[offset + column3]);
  }
  return heightM;
}

/** Returns `grid` and its successive halvings, with each gap filled from the next coarser level. */
export function createFilledPyramid(grid: HeightGrid): HeightGrid[] {
  if (grid.heightsM.length === 1) {
    return [grid];
  }
  const coarserLevels = createFilledPyramid(downsampleGrid(grid, 2));
  const heightsM = grid.heightsM.map((heightM, index) => {
    if (!Number.isNaN(heightM)) {
      return heightM;
    }
    const x = (index % grid.columnCount) + 0.5;
    const y = Math.floor(index / grid.columnCount) + 0.5;
    return sampleGrid(coarserLevels[0], x / 2, y / 2);
  });
  return [{ ...grid, heightsM }, ...coarserLevels];
}

export function hasDataAt(grid: HeightGrid, x: number, y: number): boolean {
  const { columnCount, rowCount, heightsM } = grid;
  const isInside = x >= 0 && x < columnCount && y >= 0 && y < rowCount;
  return isInside && !Number.isNaN(heightsM[Math.floor(y) * columnCount + Math.floor(x)]);
}

function sampleLevel(pyramid: HeightGrid[], level: number, x: number, y: number): number {
  return sampleGrid(pyramid[level], x / (1 << level), y / (1 << level));
}

/** Beyond the grid the level rises with the distance, so the relief fades out without a cliff. */
export function samplePyramid(
  pyramid: HeightGrid[],
  x: number,
  y: number,
  minLevel: number,
): number {
  const edgeX = Math.max(0, Math.min(pyramid[0].columnCount, x));
  const edgeY = Math.max(0, Math.min(pyramid[0].rowCount, y));
  if (edgeX === x && edgeY === y) {
    return sampleLevel(pyramid, minLevel, x, y);
  }
  const outsideDistance = Math.sqrt((x - edgeX) ** 2 + (y - edgeY) ** 2);
  const level = Math.max(minLevel, Math.min(pyramid.length - 1, Math.log2(1 + outsideDistance)));
  const coarserWeight = level - Math.floor(level);
  return (
    sampleLevel(pyramid, Math.floor(level), edgeX, edgeY) * (1 - coarserWeight) +
    sampleLevel(pyramid, Math.ceil(level), edgeX, edgeY) * coarserWeight
  );
}

function interpolateBetween(heightsM: Float32Array, startIndex: number, endIndex: number): void {
  for (let index = startIndex + 1; index < endIndex; index++) {
    const fraction = (index - startIndex) / (endIndex - startIndex);
    heightsM[index] = heightsM[startIndex] + (heightsM[endIndex] - heightsM[startIndex]) * fraction;
  }
}

/** Fills `samples` from the centres of equal steps along the line from `start` to `end`. */
export function sampleLine(
  { grid, pyramid }: { grid: HeightGrid; pyramid: HeightGrid[] },
  [startX, startY]: number[],
  [endX, endY]: number[],
  minLevel: number,
  { heightsM, hasData }: TerrainSamples,
): void {
  let sampledIndex = 0;
  for (let index = 0; index < heightsM.length; index++) {
    const fraction = (index + 0.5) / heightsM.length;
    const x = startX + (endX - startX) * fraction;
    const y = startY + (endY - startY) * fraction;
    hasData[index] = hasDataAt(grid, x, y) ? 1 : 0;
    if (hasData[index] || index % NO_DATA_STRIDE === 0 || index === heightsM.length - 1) {
      heightsM[index] = samplePyramid(pyramid, x, y, minLevel);
      interpolateBetween(heightsM, sampledIndex, index);
      sampledIndex = index;
    }
  }
}
