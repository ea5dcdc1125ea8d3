import { createTestWalk, getTestPosition } from '@/test/fixtures/testWalk';
import { calculateDistanceM } from '@/utils/geodesy/distance';

import { findRockFocus } from '../framing';
import { convertToLonLat } from '../geoJson';
import { groupKeyRocks } from '../geologyKey';

const walk = createTestWalk();
const nearbyRock = { ...walk.rockUnits[0], id: 'nearby', ageTopMa: 1, ageBaseMa: 2 };

it('focuses a rock at the middle of its stretch of the route', () => {
  expect(
    calculateDistanceM(findRockFocus(walk, walk.rockUnits[1]), getTestPosition(1000)),
  ).toBeLessThan(1);
});

it('focuses a rock that the route does not cross at its edge nearest the route', () => {
  const nearestCorner = getTestPosition(500, 300);
  const farCorner = getTestPosition(0, 900);
  const ring = [farCorner, getTestPosition(900, 900), nearestCorner, farCorner].map(
    convertToLonLat,
  );

  const focus = findRockFocus(walk, {
    ...nearbyRock,
    polygon: { type: 'Polygon', coordinates: [ring] },
  });

  expect(focus).toEqual(nearestCorner);
});

it('lists a rock that the route does not cross apart in the key', () => {
  const { onRoute, nearby } = groupKeyRocks({
    ...walk,
    rockUnits: [...walk.rockUnits, nearbyRock],
  });

  expect([onRoute.length, nearby]).toEqual([3, [nearbyRock]]);
});
