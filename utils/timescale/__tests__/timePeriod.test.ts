import { CLIMATE_MEASURES } from '@/constants/timescale/climate';
import { TIME_INTERVALS } from '@/constants/timescale/intervals';

import { getClimateEstimate } from '../climateEstimate';
import { formatAgeAsTimeOfDay } from '../dayClock';
import { findIntervalById } from '../findInterval';
import { getTimePeriod } from '../timePeriod';

const getPeriod = (id: string) => getTimePeriod(findIntervalById(id)!);
const getEventIds = (id: string) => getPeriod(id).events.map((event) => event.id);
const getEstimates = (id: string) =>
  CLIMATE_MEASURES.map((measure) => getClimateEstimate(getPeriod(id), measure));

describe('figures', () => {
  test('every Phanerozoic interval has all five', () => {
    const periods = TIME_INTERVALS.filter(({ startMa }) => startMa <= 538.8).map(getTimePeriod);
    const incompletePeriods = periods.filter((period) =>
      [...CLIMATE_MEASURES, 'extinctionRate' as const].some((key) => period[key] === undefined),
    );
    expect(periods).toHaveLength(16);
    expect(incompletePeriods).toEqual([]);
  });

  test('means are rounded, and sea level has a sign', () => {
    expect(getEstimates('devonian')).toEqual(
      ['1,370', '17', '21', '+109'].map((value) => ({ kind: 'mean', value })),
    );
  });

  test('a published range stands in for a missing mean', () => {
    expect(getEstimates('eoarchean')).toEqual([
      { kind: 'range', min: '2,800', max: '700,000' },
      { kind: 'upperLimit', max: '0.00002' },
      { kind: 'range', min: '0', max: '40' },
      { kind: 'none' },
    ]);
  });

  test.each(['cryogenian', 'ediacaran', 'hadean'])('the %s has no estimate, and never 0', (id) => {
    expect(getEstimates(id)).toEqual(Array(4).fill({ kind: 'none' }));
    expect(getPeriod(id).extinctionRate).toBeUndefined();
  });
});

describe('events', () => {
  test('every interval has a tectonic setting', () => {
    const intervalsWithoutSetting = TIME_INTERVALS.map(getTimePeriod).filter(
      ({ events }) => !events.some(({ kind }) => kind === 'tectonic'),
    );
    expect(intervalsWithoutSetting).toEqual([]);
  });

  test('an extinction on a boundary belongs to the period that it ends', () => {
    expect(getEventIds('permian')).toContain('endPermian');
    expect(getEventIds('triassic')).not.toContain('endPermian');
  });

  test('an Archean era has only the events of the eon that overlap it', () => {
    expect(getEventIds('paleoarchean')).toEqual(['firstContinents', 'microbialMats']);
  });

  test('an era lists an event that spans its periods once', () => {
    expect(getEventIds('cenozoic').filter((id) => id === 'antarcticIce')).toHaveLength(1);
  });
});

test.each([
  [4600, '00:00'],
  [2300, '12:00'],
  [2.58, '23:59'],
])('%d Ma falls at %s in a history of one day', (ageMa, expectedTime) => {
  expect(formatAgeAsTimeOfDay(ageMa)).toBe(expectedTime);
});
