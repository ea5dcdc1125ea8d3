import * as fc from 'fast-check';

import { createChartLayout, getOffsetAtAge } from '../chartLayout';
import { findPeriodAtAge } from '../findInterval';

const MIN_ROW_HEIGHT = 64;
const layout = createChartLayout(MIN_ROW_HEIGHT);
const getBand = (id: string) =>
  [...layout.rows, ...layout.rails].find(({ interval }) => interval.id === id)!;

test('a short period has the minimum height', () => {
  expect(getBand('quaternary')).toMatchObject({ top: 0, height: MIN_ROW_HEIGHT });
});

test('a long interval is taller than the minimum', () => {
  expect(getBand('hadean').height).toBeGreaterThan(2 * MIN_ROW_HEIGHT);
});

test('an era spans exactly its periods', () => {
  expect(getBand('mesozoic')).toMatchObject({
    top: getBand('cretaceous').top,
    height: 3 * MIN_ROW_HEIGHT,
  });
});

test('the middle age of a period is at the middle of its row', () => {
  const { top, height } = getBand('silurian');
  expect(getOffsetAtAge(layout, (443.1 + 419.62) / 2)).toBeCloseTo(top + height / 2);
});

test('4,600 Ma is at the bottom', () => {
  expect(getOffsetAtAge(layout, 4600)).toBe(layout.height);
});

test('every age lies within the row of its period', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 46_000 }), (tenthsOfMa) => {
      const { top, height } = getBand(findPeriodAtAge(tenthsOfMa / 10).id);
      const offset = getOffsetAtAge(layout, tenthsOfMa / 10);
      return offset >= top && offset <= top + height;
    }),
    { seed: 1 },
  );
});
