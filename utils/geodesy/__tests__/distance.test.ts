import * as fc from 'fast-check';

import { calculateTurnDeg, getCompassPoint } from '../bearing';
import { calculateBoundingBox, containsPosition, expandBoundingBox } from '../boundingBox';
import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  calculateSegmentLengthM,
} from '../distance';

const britishPosition = fc.record({
  lat: fc.double({ min: 50, max: 61, noNaN: true }),
  lon: fc.double({ min: -8, max: 2, noNaN: true }),
});
const bearing = fc.integer({ min: 0, max: 359 });
const distance = fc.integer({ min: 1, max: 10_000 });

function assertForAllSegments(check) {
  const property = fc.property(britishPosition, bearing, distance, (from, bearingDeg, distanceM) =>
    check({ from, to: calculateDestination(from, bearingDeg, distanceM), bearingDeg, distanceM }),
  );
  fc.assert(property, { seed: 1 });
}

describe('distances and bearings', () => {
  it('measures one degree of latitude as 111,195 m', () => {
    expect(calculateDistanceM({ lat: 52, lon: -2 }, { lat: 53, lon: -2 })).toBeCloseTo(111_195, 0);
  });

  it('recovers the distance to a destination', () => {
    assertForAllSegments(({ from, to, distanceM }) => {
      expect(calculateDistanceM(from, to)).toBeCloseTo(distanceM, 3);
    });
  });

  it('recovers the bearing to a destination', () => {
    assertForAllSegments(({ from, to, bearingDeg }) => {
      expect(calculateTurnDeg(bearingDeg, calculateBearingDeg(from, to))).toBeCloseTo(0, 3);
    });
  });

  it('approximates a segment of up to 10 km to within 1 cm', () => {
    assertForAllSegments(({ from, to, distanceM }) => {
      const lengthM = calculateSegmentLengthM([from.lat, from.lon], [to.lat, to.lon]);
      expect(Math.abs(lengthM - distanceM)).toBeLessThan(0.01);
    });
  });

  it.each([
    [350, 10, 20],
    [10, 350, -20],
    [90, 90, 0],
  ])('turns from %i° to %i° by %i°', (fromDeg, toDeg, expectedDeg) => {
    expect(calculateTurnDeg(fromDeg, toDeg)).toBe(expectedDeg);
  });

  it.each([
    [22, 'north'],
    [23, 'northEast'],
    [180, 'south'],
    [359, 'north'],
    [-90, 'west'],
  ])('names a bearing of %i° as %s', (bearingDeg, expectedPoint) => {
    expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
  });
});

describe('bounding boxes', () => {
  it('orders the edges west, south, east, north', () => {
    expect(
      calculateBoundingBox([
        { lat: 53, lon: -3 },
        { lat: 52, lon: -2 },
      ]),
    ).toEqual([-3, 52, -2, 53]);
  });

  it('contains every position within the margin', () => {
    assertForAllSegments(({ from, to, distanceM }) => {
      const box = expandBoundingBox(calculateBoundingBox([from]), distanceM + 1);
      expect(containsPosition(box, to)).toBe(true);
    });
  });

  it('excludes a position beyond the margin', () => {
    const centre = { lat: 52, lon: -2 };
    const box = expandBoundingBox(calculateBoundingBox([centre]), 100);
    expect(containsPosition(box, calculateDestination(centre, 90, 101))).toBe(false);
  });
});
