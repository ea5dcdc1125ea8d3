import {
  calculateTrackDistanceM,
  createPoint,
  createPoints,
  selectStoredPoints,
  setFixInterval,
} from '@/test/support/trackFixtures';
import { getTestPosition } from '@/test/fixtures/testWalk';
import { interpolate } from '@/utils/geodesy/interpolate';
import { addDrift } from '@/utils/position/__tests__/positionFixtures';

import { buildTrack, extendTrack, shouldStoreFix } from '../track';
import { MAX_CHUNK_POSITION_COUNT } from '../trackChunks';

const FAR_POSITION = getTestPosition(100, 3000);

/** Scales the 5 m that `addDrift` gives on each axis to 5 m RMS of horizontal distance. */
function addHorizontalError(fixes, seed) {
  return addDrift(fixes, seed).map((fix, index) => ({
    ...fix,
    lat: interpolate(fixes[index].lat, fix.lat, Math.SQRT1_2),
    lon: interpolate(fixes[index].lon, fix.lon, Math.SQRT1_2),
  }));
}

function getDrawnLines(points) {
  return buildTrack(points).chunks.flatMap((chunk) => chunk.geometry.coordinates);
}

describe('shouldStoreFix', () => {
  it.each([
    ['10.1 m after 1 s', createPoint(10.1, 1), true],
    ['9.9 m after 29 s', createPoint(9.9, 29), false],
    ['0 m after 30 s', createPoint(0, 30), true],
    ['an accuracy of 50 m', createPoint(20, 30, { accM: 50 }), true],
    ['an accuracy of 51 m', createPoint(20, 30, { accM: 51 }), false],
    ['an earlier fix', createPoint(20, -1), false],
    ['a fix at 0, 0', createPoint(0, 30, { lat: 0, lon: 0 }), false],
    ['a fix without a latitude', createPoint(0, 30, { lat: NaN }), false],
  ])('decides on %s', (_, fix, expected) => {
    expect(shouldStoreFix(createPoint(0, 0), fix)).toBe(expected);
  });

  it('stores the first usable fix', () => {
    expect(shouldStoreFix(undefined, createPoint(0))).toBe(true);
  });
});

describe('track distance', () => {
  it('is 0 without a step', () => {
    expect([calculateTrackDistanceM([]), calculateTrackDistanceM([createPoint(0)])]).toEqual([
      0, 0,
    ]);
  });

  it.each([12.5, 100, 1000])('sums steps of %d m', (stepM) => {
    expect(calculateTrackDistanceM(createPoints(0, 3000, stepM))).toBeCloseTo(3000, 2);
  });

  it('measures a track of two distant points', () => {
    expect(calculateTrackDistanceM(createPoints(0, 1000, 1000))).toBeCloseTo(1000, 2);
  });

  it('stores 61 points at rest and adds no distance', () => {
    const fixes = Array.from({ length: 61 }, (_, index) =>
      createPoint((index % 2) * 6, index * 30),
    );

    const points = selectStoredPoints(fixes);

    expect(points).toHaveLength(61);
    expect(calculateTrackDistanceM(points)).toBe(0);
  });

  it('adds no distance for drift of 15 m at rest', () => {
    const points = Array.from({ length: 61 }, (_, index) =>
      createPoint((index % 2) * 15, index * 30),
    );

    expect(calculateTrackDistanceM(points)).toBe(0);
  });

  it.each([1, 2, 3, 4, 5])('measures a kilometre with 5 m RMS error to 3%%, seed %i', (seed) => {
    const fixes = setFixInterval(addHorizontalError(createPoints(0, 1000, 1.3), seed), 1);

    const distanceM = calculateTrackDistanceM(selectStoredPoints(fixes));

    expect(Math.abs(distanceM - 1000)).toBeLessThanOrEqual(30);
  });

  it.each([0.02, 0.001, 0])('records a replay in full with fixes %d s apart', (intervalS) => {
    const fixes = setFixInterval(createPoints(0, 1000, 1.3), intervalS);

    expect(calculateTrackDistanceM(selectStoredPoints(fixes))).toBeGreaterThan(990);
  });

  it('keeps measuring a slow walker with a poor signal', () => {
    const points = Array.from({ length: 101 }, (_, index) =>
      createPoint(index * 10.1, index * 20, { accM: 45 }),
    );

    expect(calculateTrackDistanceM(points)).toBeGreaterThan(900);
  });

  it('counts a gap in the signal as a straight line', () => {
    const points = [...createPoints(0, 200), ...createPoints(1000, 1200)];

    expect(calculateTrackDistanceM(points)).toBeCloseTo(1200, 2);
  });
});

describe.each([
  ['a fix at 0, 0', { lat: 0, lon: 0 }],
  ['a fix 3 km away', FAR_POSITION],
  ['a fix 510 m away', getTestPosition(100, 510)],
])('%s', (_, position) => {
  const goodPoints = createPoints(0, 200);

  describe.each([
    ['first', 0],
    ['second', 1],
    ['in the middle', 8],
    ['last', goodPoints.length],
  ])('that comes %s', (__, index) => {
    const outlier = { ...goodPoints[Math.max(0, index - 1)], ...position };
    const points = [...goodPoints.slice(0, index), outlier, ...goodPoints.slice(index)];

    it('adds no distance', () => {
      expect(calculateTrackDistanceM(points)).toBeCloseTo(200, 2);
    });

    it('is not drawn', () => {
      expect(getDrawnLines(points)).toEqual(getDrawnLines(goodPoints));
    });
  });
});

describe('track chunks', () => {
  const longTrackPoints = createPoints(0, 12.5 * 3.5 * MAX_CHUNK_POSITION_COUNT);

  it('start where the previous chunk ends', () => {
    const lines = getDrawnLines(longTrackPoints);

    expect(lines.slice(1).map((line) => line[0])).toEqual(
      lines.slice(0, -1).map((line) => line.at(-1)),
    );
  });

  it('number under 10 for 20,000 points', () => {
    expect(buildTrack(createPoints(0, 12.5 * 20_000)).chunks.length).toBeLessThan(10);
  });

  it('keep their references, except the last, when a point is added', () => {
    const track = buildTrack(longTrackPoints.slice(0, -1));
    const previousChunks = [...track.chunks];

    extendTrack(track, longTrackPoints.at(-1));

    expect(track.chunks.map((chunk, index) => chunk === previousChunks[index])).toEqual([
      true,
      true,
      false,
    ]);
  });
});
