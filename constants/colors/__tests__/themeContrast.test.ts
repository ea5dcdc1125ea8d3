import { calculateContrastRatio } from '@/utils/color/contrast';

import { DARK_COLORS } from '../darkColors';
import { LIGHT_COLORS } from '../lightColors';
import { TONE_TOKENS } from '../tones';

const combine = (texts, fills) => texts.flatMap((text) => fills.map((fill) => [text, fill]));

const TEXT_AND_FILL_PAIRS = [
  ...combine(
    ['text', 'secondaryText', 'accent', 'success', 'danger'],
    ['background', 'surface', 'floating'],
  ),
  ...combine(['text', 'secondaryText'], ['accentSurface', 'successSurface', 'dangerSurface']),
  ...Object.values(TONE_TOKENS).map(({ content, fill }) => [content, fill]),
  ['onAccent', 'accent'],
  ['onSuccess', 'success'],
  ['onDanger', 'danger'],
  ['onInverse', 'inverse'],
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text colour of the %s theme has a contrast of 4.5 on its fills', (_, colors) => {
  const failingPairs = TEXT_AND_FILL_PAIRS.filter(
    ([text, fill]) => calculateContrastRatio(colors[text], colors[fill]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
