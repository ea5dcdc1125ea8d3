import { createTestWalk } from '@/test/fixtures/testWalk';

import { createOutlinePath } from '../outlinePath';
import { createProfileShape, getProfileHeightM } from '../profileShape';
import { getRockBands } from '../rockBands';

const { rockProfile } = createTestWalk();
const WHOLE_ROUTE = { startM: 0, endM: 2000 };

const summariseBands = (bands) =>
  bands.map(({ rock, startRatio, endRatio }) => [rock?.id, startRatio, endRatio]);

test('bands are clipped to a stage', () => {
  expect(summariseBands(getRockBands(rockProfile, { startM: 1000, endM: 2000 }))).toEqual([
    ['aymestry', 0, 0.5],
    ['helsby', 0.5, 0.8],
    [undefined, 0.8, 1],
  ]);
});

test('a narrow band extends the band before it', () => {
  expect(summariseBands(getRockBands(rockProfile, WHOLE_ROUTE, 0.2))).toEqual([
    ['malverns', 0, 0.25],
    ['aymestry', 0.25, 1],
  ]);
});

test('heights are interpolated between samples', () => {
  expect([0, 750, 2000].map((distanceM) => getProfileHeightM(rockProfile, distanceM))).toEqual([
    425, 370, 300,
  ]);
});

test('a flat walk has a level skyline inside the chart', () => {
  const { getY } = createProfileShape(
    { ...rockProfile, elevationsM: [20, 20] },
    WHOLE_ROUTE,
    300,
    100,
  );
  expect([getY(0), getY(1)]).toEqual([72, 72]);
});

test('an outline is drawn north up inside its margin', () => {
  expect(
    createOutlinePath(
      [
        [
          [52, -2],
          [52.1, -2],
        ],
      ],
      100,
      10,
    ),
  ).toBe('M50.0 90.0L50.0 10.0h0');
});

test('an outline of one point is centred', () => {
  expect(createOutlinePath([[[52, -2]]], 100, 10)).toBe('M50.0 50.0h0');
});
