import { createCoordinateListSchema } from '@/utils/walkPackage/coordinateListSchema';

const latLonListSchema = createCoordinateListSchema('latLon', 2);
const VALID_PAIR = [52, -2];

test('accepts pairs at the limits', () => {
  expect(
    latLonListSchema.safeParse([
      [90, -180],
      [-90, 180],
    ]).success,
  ).toBe(true);
});

test('the axis order decides which value is the latitude', () => {
  const pairs = [VALID_PAIR, [120, 45]];

  expect(latLonListSchema.safeParse(pairs).success).toBe(false);
  expect(createCoordinateListSchema('lonLat', 2).safeParse(pairs).success).toBe(true);
});

test.each([[[52]], [[52, -2, 100]], [['52', -2]], [[52, null]], [[NaN, 0]], [[0, 181]], [null]])(
  'refuses the pair %j',
  (pair) => {
    expect(latLonListSchema.safeParse([VALID_PAIR, pair]).success).toBe(false);
  },
);

test.each([[[VALID_PAIR]], [undefined], ['52,-2']])('refuses the list %j', (list) => {
  expect(latLonListSchema.safeParse(list).success).toBe(false);
});
