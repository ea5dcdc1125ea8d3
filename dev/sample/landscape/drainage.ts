import FlatQueue from 'flatqueue';

import { createNoise, createWarp } from '../geometry/noise';
import type { Point } from '../geometry/plane';
import { smoothLine, type ValuedPoint } from '../geometry/polyline';
import {
  blurRaster,
  createFilledRaster,
  getCellCentre,
  mapRaster,
  measureGradient,
  type Raster,
  visitCellsNearLine,
} from '../geometry/raster';

export interface Stream {
  /** From source to mouth. */
  points: Point[];
}

interface FlowTree {
  /** The cell that each cell drains into, or `OUTLET`. */
  receivers: Int32Array;
  /** Every cell follows its receiver. */
  order: Int32Array;
  /** The number of cells that drain through each cell. */
  catchments: Int32Array;
}

const OUTLET = -1;
const UNVISITED = -2;
const MIN_CATCHMENT_M2 = 170_000;
const MIN_STREAM_CELL_COUNT = 6;
const VALLEY_RADIUS_M = 300;
const MAX_INCISION_M = 16;

const meander = createWarp('streams', 300, 38);

/**
 * Routes rainfall over `heights` to `outletCells` and the raster's edges, then lowers `heights`
 * along the resulting streams so that each lies in a valley and runs downhill.
 */
export function carveStreams(heights: Raster, outletCells: number[]): Stream[] {
  const flowTree = buildFlowTree(roughenSurface(heights), outletCells);
  const minCatchment = MIN_CATCHMENT_M2 / heights.cellSizeM ** 2;
  const channels = traceChannels(flowTree, minCatchment);
  const bedHeights = calculateBedHeights(heights, flowTree, minCatchment);

  const cuts = createFilledRaster(heights, 0);
  for (const channel of channels) {
    const axis = channel
      .filter((_, index) => index % 2 === 0)
      .map((cell): ValuedPoint => {
        const value = heights.values[cell] - bedHeights[cell];
        return { ...getCellCentre(heights, cell), value };
      });
    visitCellsNearLine(heights, axis, VALLEY_RADIUS_M, (cell, distanceM, depthM) => {
      const cutM = depthM * (1 - distanceM / VALLEY_RADIUS_M) ** 2;
      cuts.values[cell] = Math.max(cuts.values[cell], cutM);
    });
  }
  blurRaster(cuts, 1);
  cuts.values.forEach((cutM, cell) => (heights.values[cell] -= cutM));
  return smoothChannels(heights, channels);
}

/** On a smooth slope, water would follow the raster's rows and diagonals in straight lines. */
function roughenSurface(heights: Raster): Raster {
  const noise = createNoise('flow', 330);
  return mapRaster(
    heights,
    (point, cell) =>
      heights.values[cell] + noise(point) * (0.6 + 55 * measureGradient(heights, cell)),
  );
}

/** A priority flood from the outlets, which leads each depression out over its lowest rim. */
function buildFlowTree({ columnCount, values }: Raster, outletCells: number[]): FlowTree {
  const receivers = new Int32Array(values.length).fill(UNVISITED);
  const queue = new FlatQueue<number>();
  const addCell = (cell: number, receiver: number): void => {
    if (receivers[cell] !== UNVISITED) return;
    receivers[cell] = receiver;
    queue.push(cell, values[cell]);
  };
  for (const cell of outletCells) addCell(cell, OUTLET);
  for (let column = 0; column < columnCount; column++) {
    addCell(column, OUTLET);
    addCell(values.length - 1 - column, OUTLET);
  }
  for (let rowStart = 0; rowStart < values.length; rowStart += columnCount) {
    addCell(rowStart, OUTLET);
    addCell(rowStart + columnCount - 1, OUTLET);
  }

  const offsets = [1, columnCount - 1, columnCount, columnCount + 1].flatMap((step) => [
    step,
    -step,
  ]);
  const order = new Int32Array(values.length);
  let visitedCount = 0;
  for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
    order[visitedCount++] = cell;
    for (const offset of offsets) {
      const neighbour = cell + offset;
      if (neighbour >= 0 && neighbour < values.length) addCell(neighbour, cell);
    }
  }

  const catchments = new Int32Array(values.length).fill(1);
  for (const cell of order.toReversed()) {
    if (receivers[cell] !== OUTLET) catchments[receivers[cell]] += catchments[cell];
  }
  return { receivers, order, catchments };
}

/** The cells of each stream, from mouth to source. A tributary follows the stream that it joins. */
function traceChannels(
  { receivers, order, catchments }: FlowTree,
  minCatchment: number,
): number[][] {
  const channelCells = order.filter(
    (cell) => catchments[cell] >= minCatchment && receivers[cell] !== OUTLET,
  );
  const largestDonors = new Map<number, number>();
  for (const cell of channelCells) {
    const donor = largestDonors.get(receivers[cell]);
    if (donor === undefined || catchments[cell] > catchments[donor]) {
      largestDonors.set(receivers[cell], cell);
    }
  }

  const channels: number[][] = [];
  for (const cell of channelCells) {
    const receiver = receivers[cell];
    const isMouth = receivers[receiver] === OUTLET || largestDonors.get(receiver) !== cell;
    if (!isMouth) continue;
    const channel = [receiver];
    for (let next: number | undefined = cell; next !== undefined; next = largestDonors.get(next)) {
      channel.push(next);
    }
    if (channel.length >= MIN_STREAM_CELL_COUNT) channels.push(channel);
  }
  return channels;
}

/** Incises each channel by its catchment and slope, and keeps every bed above its receiver's. */
function calculateBedHeights(
  heights: Raster,
  flowTree: FlowTree,
  minCatchment: number,
): Float32Array {
  const { receivers, order, catchments } = flowTree;
  const bedHeights = heights.values.slice();
  for (const cell of order.toReversed()) {
    const receiver = receivers[cell];
    if (catchments[cell] < minCatchment || receiver === OUTLET) continue;
    const power = Math.sqrt(catchments[cell] / minCatchment) * measureGradient(heights, cell);
    const incisedHeightM = heights.values[cell] - Math.min(MAX_INCISION_M, 2 + 70 * power);
    bedHeights[cell] = Math.min(bedHeights[cell], incisedHeightM);
    if (receivers[receiver] !== OUTLET) {
      bedHeights[receiver] = Math.min(bedHeights[receiver], bedHeights[cell]);
    }
  }
  for (const cell of order) {
    if (receivers[cell] !== OUTLET) {
      bedHeights[cell] = Math.max(bedHeights[cell], bedHeights[receivers[cell]]);
    }
  }
  return bedHeights;
}

function smoothChannels(heights: Raster, channels: number[][]): Stream[] {
  const pointsByCell = new Map<number, Point>();
  return channels.map((channel) => {
    const [mouth, ...upstreamCells] = channel;
    const points = smoothLine(
      [
        pointsByCell.get(mouth) ?? getCellCentre(heights, mouth),
        ...upstreamCells.map((cell) => meander(getCellCentre(heights, cell))),
      ],
      2,
    );
    channel.forEach((cell, index) => pointsByCell.set(cell, points[index]));
    return { points: points.toReversed() };
  });
}
