import { LEAF_INTERVALS } from '@/utils/timescale/findInterval';

import { CLIMATE_MEASURES } from '../climate';
import { CLIMATE_CURVES, CURVE_SPAN_MA, CURVE_STEP_MA } from '../climateCurves';
import { TIME_INTERVALS, type TimeInterval } from '../intervals';

function expectTiling(intervals: TimeInterval[], startMa: number, endMa: number) {
  expect([...intervals.map((interval) => interval.startMa), endMa]).toEqual([
    startMa,
    ...intervals.map((interval) => interval.endMa),
  ]);
}

const getChildren = (parentId: string | null) =>
  TIME_INTERVALS.filter((interval) => interval.parentId === parentId);

test('the finest intervals tile 4,600–0 Ma with no gap or overlap', () => {
  expectTiling(LEAF_INTERVALS, 4600, 0);
});

test('the eons tile 4,600–0 Ma', () => {
  expectTiling(getChildren(null), 4600, 0);
});

test.each(TIME_INTERVALS.filter((interval) => !LEAF_INTERVALS.includes(interval)))(
  'the subdivisions of the $name tile it',
  ({ id, startMa, endMa }) => expectTiling(getChildren(id), startMa, endMa),
);

test('every interval starts before it ends', () => {
  expect(TIME_INTERVALS.filter(({ startMa, endMa }) => startMa <= endMa)).toEqual([]);
});

test('there are 4 eons, 10 eras and 22 periods', () => {
  const counts = ['eon', 'era', 'period'].map(
    (rank) => TIME_INTERVALS.filter((interval) => interval.rank === rank).length,
  );
  expect(counts).toEqual([4, 10, 22]);
});

test.each(CLIMATE_MEASURES)('the %s curve has a sample at every step', (measure) => {
  expect(CLIMATE_CURVES[measure]).toHaveLength(CURVE_SPAN_MA / CURVE_STEP_MA + 1);
});
