import * as fc from 'fast-check';

import { startTestRecording } from '@/test/support/recorderHarness';
import {
  calculateTrackDistanceM,
  createPoint,
  createPoints,
  TRACK_START_MS,
} from '@/test/support/trackFixtures';
import { getTestPosition } from '@/test/fixtures/testWalk';

import { buildTrack, getTrackDistanceM } from '../track';

const OPTIONS = { seed: 20270109, numRuns: 40 };

beforeEach(() => jest.useFakeTimers({ now: TRACK_START_MS }));

const fixStepArbitrary = fc.record({
  stepM: fc.oneof({ weight: 20, arbitrary: fc.integer({ min: -10, max: 30 }) }, fc.constant(800)),
  offsetM: fc.oneof({ weight: 20, arbitrary: fc.integer({ min: -5, max: 5 }) }, fc.constant(900)),
  intervalS: fc.constantFrom(0.002, 1, 8, 31, 400),
  accM: fc.constantFrom(5, 5, 20, 50, 80),
});

function createScenarioArbitrary(...actions) {
  const stepArbitrary = fc.oneof(
    { weight: 6, arbitrary: fixStepArbitrary },
    fc.constantFrom(...actions),
  );
  return fc.array(stepArbitrary, { minLength: 20, maxLength: 80 });
}

/** Runs in the background, where a relaunch continues the session. */
async function runScenario(steps) {
  const harness = await startTestRecording({ isForeground: false });
  const actions = {
    pause: () => harness.recorder.pauseRecording(),
    resume: () => harness.record(),
    relaunch: () => harness.relaunch(),
    failWrites: () => harness.setReadOnly(true),
    allowWrites: () => harness.setReadOnly(false),
  };
  let distanceAlongM = 0;
  let elapsedS = 0;
  for (const step of steps) {
    if (typeof step === 'string') {
      await actions[step]();
      continue;
    }
    distanceAlongM += step.stepM;
    elapsedS += step.intervalS;
    const overrides = { ...getTestPosition(distanceAlongM, step.offsetM), accM: step.accM };
    await harness.recorder.storeFixes([createPoint(distanceAlongM, elapsedS, overrides)]);
  }
  await harness.setReadOnly(false);
  await harness.recorder.retrySave();
  return harness;
}

async function readOutcome(harness) {
  const points = (await harness.readPoints()).map(({ sessionId, ...point }) => point);
  return { points, distanceM: (await harness.readSession()).distanceM };
}

it('shows the distance and line that the stored points give', async () => {
  await fc.assert(
    fc.asyncProperty(createScenarioArbitrary('pause', 'resume'), async (steps) => {
      const harness = await runScenario(steps);

      const track = buildTrack(await harness.readPoints());

      expect(harness.getState().session.distanceM).toBe(getTrackDistanceM(track));
      expect(harness.getState().trackChunks).toEqual(track.chunks);
    }),
    OPTIONS,
  );
});

it('finishes with the distance of the whole track', async () => {
  await fc.assert(
    fc.asyncProperty(createScenarioArbitrary('pause', 'resume'), async (steps) => {
      const harness = await runScenario(steps);

      await harness.recorder.finishSession([]);

      const { points, distanceM } = await readOutcome(harness);
      expect(distanceM).toBe(calculateTrackDistanceM(points));
    }),
    OPTIONS,
  );
});

it.each([
  ['relaunches', ['relaunch']],
  ['failed writes', ['failWrites', 'allowWrites']],
])('stores the same session with and without %s', async (_, faults) => {
  await fc.assert(
    fc.asyncProperty(createScenarioArbitrary('pause', 'resume', ...faults), async (steps) => {
      const expected = await readOutcome(
        await runScenario(steps.filter((step) => !faults.includes(step))),
      );

      expect(await readOutcome(await runScenario(steps))).toEqual(expected);
    }),
    OPTIONS,
  );
});

it('stores the same points for any order and repetition of batches', async () => {
  const fixes = createPoints(0, 300);
  const batchesArbitrary = fc.array(fc.shuffledSubarray(fixes), { maxLength: 5 });

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const harness = await startTestRecording();

      await Promise.all([...batches, fixes].map(harness.recorder.storeFixes));

      const { points, distanceM } = await readOutcome(harness);
      expect(points.map(({ t }) => t)).toEqual(fixes.map(({ t }) => t));
      expect(distanceM).toBeCloseTo(300, 2);
    }),
    OPTIONS,
  );
});
