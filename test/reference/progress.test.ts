import { join } from 'node:path';

import { readGpx } from '@/publisher/formats/readGpx';
import { IssueLog } from '@/publisher/IssueLog';
import {
  addDrift,
  calculateLargestJumpM,
  createRouteFixes,
  createWalk,
  replayFixes,
} from '@/utils/position/__tests__/positionFixtures';
import { getWalkSpatialIndex } from '@/utils/position/walkSpatialIndex';

const SEEDS = Array.from({ length: 10 }, (_, index) => index + 1);

let walk, lengthM;

beforeAll(async () => {
  const walkDirectory = join(process.env.REFERENCE_DIRECTORY, 'source/walks/british-camp');
  walk = createWalk(await readGpx(join(walkDirectory, 'route.gpx'), new IssueLog(walkDirectory)));
  lengthM = getWalkSpatialIndex(walk).routeIndex.lengthM;
});

describe.each(SEEDS)('British Camp with drifting error, seed %i', (seed) => {
  let positions;

  beforeAll(() => {
    positions = replayFixes(walk, addDrift(createRouteFixes(walk, 0, lengthM), seed));
  });

  it('raises no off-route alert', () => {
    expect(positions.filter(({ offRoute }) => offRoute !== null)).toEqual([]);
  });

  it('never moves the distance to go by more than 100 m', () => {
    expect(calculateLargestJumpM(positions)).toBeLessThanOrEqual(100);
  });

  it('counts down from the whole length to the finish', () => {
    expect(positions[0].progress.remainingM).toBeGreaterThan(lengthM - 50);
    expect(positions.at(-1).progress.remainingM).toBeLessThan(50);
  });
});
