import * as fc from 'fast-check';

import { calculateContrastRatio, getReadableTextColor } from '../contrast';

test('the contrast ratio matches the WCAG reference values', () => {
  expect(calculateContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
  expect(calculateContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

test('text is readable on any rock colour', () => {
  const colorHex = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(
      colorHex,
      (fill) => calculateContrastRatio(getReadableTextColor(fill), fill) >= 4.5,
    ),
    { seed: 1, numRuns: 2000 },
  );
});
