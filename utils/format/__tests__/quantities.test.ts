import { formatPreciseMa, formatRoundedMa } from '../ages';
import {
  formatNumber,
  getBytesQuantity,
  getDistanceQuantity,
  getHoursQuantity,
  getLengthQuantity,
} from '../quantities';

const joinQuantity = ({ value, unit }) => `${value} ${unit}`;

test.each([
  [4600, '4,600'],
  [-12.4, '−12'],
  [-0.2, '0'],
])('formatNumber(%d) is %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [9600, 'metric', '9.6 km'],
  [9600, 'imperial', '6.0 mi'],
  [175_000, 'metric', '175 km'],
  [175_000, 'imperial', '109 mi'],
  [99_990, 'metric', '100 km'],
])('a length of %d m in %s units is %s', (lengthM, units, expected) => {
  expect(joinQuantity(getLengthQuantity(lengthM, units))).toBe(expected);
});

test.each([
  [12.4, 'metric', '12 m'],
  [243, 'metric', '240 m'],
  [998, 'metric', '1.0 km'],
  [100, 'imperial', '110 yd'],
  [1000, 'imperial', '0.6 mi'],
])('a distance of %d m in %s units is %s', (distanceM, units, expected) => {
  expect(joinQuantity(getDistanceQuantity(distanceM, units))).toBe(expected);
});

test.each([
  [0.1, '0.5 h'],
  [3.4, '3.5 h'],
  [51.7, '52 h'],
])('%d hours is %s', (hours, expected) => {
  expect(joinQuantity(getHoursQuantity(hours))).toBe(expected);
});

test.each([
  [48_200, '48 kB'],
  [999_900, '1.0 MB'],
  [17_300_000, '17 MB'],
  [999_900_000, '1.0 GB'],
])('%d bytes is %s', (byteCount, expected) => {
  expect(joinQuantity(getBytesQuantity(byteCount))).toBe(expected);
});

test('a precise age has no trailing zero', () => {
  expect([440.5, 430].map(formatPreciseMa)).toEqual(['440.5', '430']);
});

test('a recent age is not rounded to zero', () => {
  expect([0.0117, 2.58, 436.7].map(formatRoundedMa)).toEqual(['0.012', '2.6', '437']);
});
