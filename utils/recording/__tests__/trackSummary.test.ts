import { createRandom } from '@/dev/sample/random';
import { createTestWalk } from '@/test/fixtures/testWalk';
import { createPoints } from '@/test/support/trackFixtures';

import { buildTrack } from '../track';
import { calculateTrackAscentM, createTrackOutline, findRocksCrossed } from '../trackSummary';

function calculateAscentOf(getPointFields) {
  const points = createPoints(0, 5000).map((point, index) => ({
    ...point,
    ...getPointFields(index),
  }));
  return calculateTrackAscentM(buildTrack(points));
}

describe('calculateTrackAscentM', () => {
  it('stays under 10 m on a flat walk with ±3 m of noise', () => {
    const random = createRandom(1);

    expect(calculateAscentOf(() => ({ altM: 197 + 6 * random.getFraction() }))).toBeLessThan(10);
  });

  it('measures a steady climb', () => {
    expect(calculateAscentOf((index) => ({ altM: index / 2 }))).toBe(200);
  });

  it('leaves out height gained during a pause', () => {
    const getPointFields = (index) => (index < 100 ? {} : { altM: 400, segmentIndex: 1 });

    expect(calculateAscentOf(getPointFields)).toBe(0);
  });

  it('is null without altitudes', () => {
    expect(calculateAscentOf(() => ({ altM: null }))).toBeNull();
  });
});

describe('createTrackOutline', () => {
  const points = createPoints(0, 20_000);
  const [line] = createTrackOutline(buildTrack(points));

  it('reduces a long track to under 100 points', () => {
    expect(line.length).toBeLessThan(100);
  });

  it('keeps both ends', () => {
    expect([line[0], line.at(-1)]).toEqual(
      [points[0], points.at(-1)].map(({ lat, lon }) => [lat, lon]),
    );
  });
});

describe('findRocksCrossed', () => {
  it('summarises each rock once, in walking order', () => {
    const { rockUnits, rockProfile } = createTestWalk();

    const rocks = findRocksCrossed(buildTrack(createPoints(0, 1000)), rockUnits);

    expect(rocks).toEqual(rockProfile.rocks.slice(0, 2));
  });
});
