import { formatStopwatch } from '../duration';

it.each([
  [0, '0:00'],
  [249_999, '4:09'],
  [3_600_000, '1:00:00'],
  [52 * 3_600_000 + 249_000, '52:04:09'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatStopwatch(durationMs)).toBe(expected);
});
