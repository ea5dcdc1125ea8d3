import { TIME_INTERVALS } from '@/constants/timescale/intervals';
import { calculateContrastRatio } from '@/utils/color/contrast';

import { getBandColors } from '../bandColors';

test.each(TIME_INTERVALS)('text on both beds of the $name has a contrast of 6', ({ colorHex }) => {
  const { fill, bedding, text } = getBandColors(colorHex);
  expect(calculateContrastRatio(text, fill)).toBeGreaterThanOrEqual(6);
  expect(calculateContrastRatio(text, bedding)).toBeGreaterThanOrEqual(6);
});

test('a colour with enough contrast is unchanged', () => {
  expect(getBandColors('#b3e1b6').fill).toBe('#b3e1b6');
});
