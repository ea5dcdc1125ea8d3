import { calculateDistanceM } from '@/utils/geodesy/distance';

import { calculateMetresPerPoint, findScaleDistanceM } from '../scaleBar';

it('agrees with the ground distance across one tile of 512 points', () => {
  const tileWidthDeg = 360 / 2 ** 14;
  const tileWidthM = calculateDistanceM({ lat: 52, lon: 0 }, { lat: 52, lon: tileWidthDeg });

  const metresPerPoint = calculateMetresPerPoint({ bounds: [0, 51.99, 0.02, 52.01], zoom: 14 });

  expect(metresPerPoint).toBeCloseTo(tileWidthM / 512, 1);
});

it.each([
  [2.94, 'metric', 200],
  [5, 'metric', 500],
  [2.94, 'imperial', 182.88],
  [20, 'imperial', 1609.344],
])('at %d m a point, the %s bar is %d m long', (metresPerPoint, units, expectedDistanceM) => {
  expect(findScaleDistanceM(metresPerPoint, units)).toBeCloseTo(expectedDistanceM);
});
