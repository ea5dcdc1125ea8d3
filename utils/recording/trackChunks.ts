import type { Position } from 'geojson';

import type { LatLon } from '@/utils/geodesy/types';

import type { TrackChunk } from './types';

/** Bounds the last chunk, which the map receives again for each new point. */
export const MAX_CHUNK_POSITION_COUNT = 200;

function createChunk(coordinates: Position[][]): TrackChunk {
  return { type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } };
}

function countPositions({ geometry }: TrackChunk): number {
  return geometry.coordinates.reduce((sum, line) => sum + line.length, 0);
}

/**
 * Merges full chunks of similar size, as a binary counter carries. Each chunk is a map source, and
 * their number then grows only with the logarithm of the track's length.
 */
function mergeFullChunks(chunks: TrackChunk[]): void {
  while (chunks.length > 1) {
    const [older, newer] = chunks.slice(-2);
    if (countPositions(older) > 1.5 * countPositions(newer)) return;
    chunks.splice(
      -2,
      2,
      createChunk([...older.geometry.coordinates, ...newer.geometry.coordinates]),
    );
  }
}

/**
 * Draws the step from `start` to `end` by replacing the last element of `chunks` or appending one.
 * A chunk object is never mutated, because the map detects changes by reference.
 */
export function drawStep(chunks: TrackChunk[], start: LatLon, end: LatLon): void {
  const endPosition = [end.lon, end.lat];
  const stepLine = [[start.lon, start.lat], endPosition];
  const lastChunk = chunks.at(-1);
  if (!lastChunk || countPositions(lastChunk) >= MAX_CHUNK_POSITION_COUNT) {
    mergeFullChunks(chunks);
    chunks.push(createChunk([stepLine]));
    return;
  }

  const lines = lastChunk.geometry.coordinates;
  const lastLine = lines[lines.length - 1];
  const [lastLon, lastLat] = lastLine[lastLine.length - 1];
  const isContinuous = lastLon === start.lon && lastLat === start.lat;
  chunks[chunks.length - 1] = createChunk(
    isContinuous ? [...lines.slice(0, -1), lastLine.concat([endPosition])] : [...lines, stepLine],
  );
}
