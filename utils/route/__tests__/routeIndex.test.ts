import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import * as fc from 'fast-check';

import { calculateDistanceM } from '@/utils/geodesy/distance';
import { createPath, createWalk, getPosition } from '@/utils/position/__tests__/positionFixtures';

import {
  createRouteIndex,
  findNearestRoutePoint,
  findRouteMatches,
  getRoutePointAt,
} from '../routeIndex';

function indexPaths(...paths) {
  return createRouteIndex(paths.flatMap((path) => createWalk(path).routeLines));
}

function findPassDistancesM(index, eastM, northM) {
  const matches = findRouteMatches(index, getPosition(eastM, northM), 50);
  return matches.map(({ distanceAlongM }) => Math.round(distanceAlongM));
}

const corner = indexPaths(createPath([0, 0], [0, 300], [400, 300]));

describe('createRouteIndex', () => {
  it('joins lines at their shared vertex', () => {
    const index = indexPaths(createPath([0, 0], [0, 300]), createPath([0, 300], [0, 700]));
    expect(index.vertices).toEqual(createPath([0, 0], [0, 300], [0, 700]));
    expect(index.lengthM).toBeCloseTo(700);
  });

  it('rejects a route without length', () => {
    expect(() => indexPaths(createPath([0, 0], [0, 0]))).toThrow('2 distinct positions');
  });
});

describe('getRoutePointAt', () => {
  it('interpolates the position and gives the bearing of its segment', () => {
    const point = getRoutePointAt(corner, 500);
    expect(calculateDistanceM(point, getPosition(200, 300))).toBeLessThan(0.1);
    expect(point.bearingDeg).toBeCloseTo(90, 1);
  });

  it('clamps the distance to the route', () => {
    expect(getRoutePointAt(corner, -5).distanceAlongM).toBe(0);
    expect(getRoutePointAt(corner, 9000).distanceAlongM).toBeCloseTo(corner.lengthM);
  });
});

describe('findNearestRoutePoint', () => {
  it("agrees with Turf's linear scan on the offset", () => {
    const coordinate = fc.integer({ min: -2000, max: 2000 });
    const offset = fc.tuple(coordinate, coordinate);
    const offsets = fc.uniqueArray(offset, {
      minLength: 2,
      maxLength: 100,
      size: 'max',
      selector: String,
    });
    const property = fc.property(offsets, offset, (pathOffsets, [eastM, northM]) => {
      const path = createPath(...pathOffsets);
      const position = getPosition(eastM * 2, northM * 2);
      const line = { type: 'LineString', coordinates: path.map(({ lat, lon }) => [lon, lat]) };
      const expected = nearestPointOnLine(line, [position.lon, position.lat], { units: 'meters' });
      const { offsetM } = findNearestRoutePoint(indexPaths(path), position);
      expect(Math.abs(offsetM - expected.properties.dist)).toBeLessThan(1);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('findRouteMatches', () => {
  const spur = indexPaths(createPath([0, 0], [0, 300], [0, 0]));

  it('finds both legs of a spur in walking order', () => {
    expect(findPassDistancesM(spur, 5, 100)).toEqual([100, 500]);
  });

  it('keeps the legs of a spur apart next to its tip', () => {
    expect(findPassDistancesM(spur, 5, 295)).toEqual([295, 305]);
  });

  it('finds the vertex once on the outside of a corner', () => {
    expect(findPassDistancesM(corner, -10, 310)).toEqual([300]);
  });

  it('finds only the nearer side on the inside of a bend', () => {
    const bend = indexPaths(createPath([0, 0], [0, 300], [300, 400]));
    expect(findPassDistancesM(bend, 20, 280)).toEqual([280]);
  });

  it('finds nothing beyond the radius', () => {
    expect(findPassDistancesM(corner, -51, 100)).toEqual([]);
  });
});
