import { calculateAscentM } from '../ascent';

describe('calculateAscentM', () => {
  it.each([
    ['no heights', [], 0],
    ['noise on level ground', [100, 103, 97, 103, 97, 100], 0],
    ['a climb in steps below the threshold', [100, 104, 108, 112, 116], 16],
    ['a climb with a dip below the threshold', [100, 120, 116, 140], 40],
    ['two climbs', [100, 150, 120, 160], 90],
    ['a climb after a small descent', [100, 96, 120], 24],
    ['a descent', [200, 150, 100], 0],
  ])('sums %s', (_name, heightsM, expectedM) => {
    expect(calculateAscentM(heightsM, 8)).toBe(expectedM);
  });
});
