import { createTestWalk } from '@/test/fixtures/testWalk';
import { startTestRecording, TEST_NOTIFICATION } from '@/test/support/recorderHarness';
import { createPoint, createPoints, TRACK_START_MS } from '@/test/support/trackFixtures';

import { formatGpx } from '../gpx';
import { buildFinishedTrack } from '../track';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: TRACK_START_MS }));

describe('storing fixes', () => {
  it('writes each point as it is accepted', async () => {
    const harness = await startTestRecording();
    const pointCounts = [];

    for (const fix of createPoints(0, 18, 6)) {
      await harness.recorder.storeFixes([fix]);
      pointCounts.push((await harness.readPoints()).length);
    }

    expect(pointCounts).toEqual([1, 1, 2, 2]);
  });

  it('writes the fixes that queue up in one transaction', async () => {
    const harness = await startTestRecording();
    const saveSpy = jest.spyOn(harness.sessionRepository, 'saveSession');
    const fixes = createPoints(0, 3000);

    await Promise.all(fixes.map((fix) => harness.recorder.storeFixes([fix])));

    expect(saveSpy).toHaveBeenCalledTimes(1);
    expect(await harness.readPoints()).toHaveLength(fixes.length);
  });

  it('stores duplicate and out-of-order fixes once, in time order', async () => {
    const harness = await startTestRecording();
    const fixes = createPoints(0, 100);

    await harness.recorder.storeFixes(fixes.slice(5).reverse());
    await harness.recorder.storeFixes([...fixes.slice(0, 7), ...fixes.slice(2, 4)]);

    expect((await harness.readPoints()).map(({ t }) => t)).toEqual(fixes.map(({ t }) => t));
    expect(harness.getState().session.distanceM).toBeCloseTo(100, 2);
  });

  it('does not add a batch that is repeated after a pause to the new segment', async () => {
    const harness = await startTestRecording();
    await harness.recorder.storeFixes(createPoints(0, 100));
    await harness.recorder.pauseRecording();
    await harness.record();

    await harness.recorder.storeFixes(createPoints(0, 100));

    expect(await harness.readPoints()).toHaveLength(9);
  });

  it('does not change the revision for a point', async () => {
    const harness = await startTestRecording();
    const { revision } = harness.getState();

    await harness.recorder.storeFixes(createPoints(0, 100));

    expect(harness.getState().revision).toBe(revision);
  });

  it('stops a task that runs without a recording session', async () => {
    const harness = await startTestRecording();
    await harness.recorder.finishSession([]);
    await harness.locationSource.startBackgroundTask(TEST_NOTIFICATION);

    await harness.recorder.storeFixes([createPoint(0)]);

    expect(await harness.locationSource.isBackgroundTaskRunning()).toBe(false);
  });
});

describe('500 m, a pause over 3 km, and 500 m more', () => {
  let harness;

  beforeEach(async () => {
    harness = await startTestRecording();
    await harness.recorder.storeFixes(createPoints(0, 500));
    jest.advanceTimersByTime(6 * MINUTE_MS);
    await harness.recorder.pauseRecording();
    await harness.recorder.storeFixes(createPoints(600, 3400));
    jest.advanceTimersByTime(40 * MINUTE_MS);
    await harness.record();
    await harness.recorder.storeFixes(createPoints(3500, 4000));
    jest.advanceTimersByTime(7 * MINUTE_MS);
  });

  it('measures 1 km', () => {
    expect(harness.getState().session.distanceM).toBeCloseTo(1000, 2);
  });

  it('draws two lines', () => {
    expect(harness.getState().trackChunks[0].geometry.coordinates).toHaveLength(2);
  });

  it('exports two GPX segments', async () => {
    const track = buildFinishedTrack(await harness.readPoints());

    expect(formatGpx(await harness.readSession(), track).match(/<trkseg>/g)).toHaveLength(2);
  });

  it('leaves the pause out of the walking time', async () => {
    await harness.recorder.finishSession([]);

    expect((await harness.readSession()).durationMs).toBe(13 * MINUTE_MS);
  });
});

describe('controls', () => {
  it('opens one session when Record is pressed twice', async () => {
    const harness = await startTestRecording();

    await harness.record();

    expect(await harness.sessionRepository.listSessions()).toHaveLength(1);
  });

  it('refuses to record another walk while a session is open', async () => {
    const { recorder } = await startTestRecording();

    const starting = recorder.startRecording(
      { walkId: 'other', walkTitle: 'Other' },
      TEST_NOTIFICATION,
    );

    await expect(starting).rejects.toThrow('still open on walk beacon-ridge');
  });

  it('stays paused when the task cannot start', async () => {
    const harness = await startTestRecording();
    await harness.recorder.pauseRecording();
    jest
      .spyOn(harness.locationSource, 'startBackgroundTask')
      .mockRejectedValue(new Error('Refused'));

    await expect(harness.record()).rejects.toThrow('Refused');

    expect(harness.getState().session.state).toBe('paused');
  });

  it.each([
    ['pausing', (harness) => harness.recorder.pauseRecording()],
    ['finishing', (harness) => harness.recorder.finishSession([])],
    ['deleting', (harness) => harness.recorder.deleteSession(harness.getState().session.id)],
  ])('stops the task on %s', async (_, runAction) => {
    const harness = await startTestRecording();

    await runAction(harness);

    expect(await harness.locationSource.isBackgroundTaskRunning()).toBe(false);
  });

  it('stores the rocks crossed with the finished session', async () => {
    const harness = await startTestRecording();
    await harness.recorder.storeFixes(createPoints(0, 600));

    await harness.recorder.finishSession(createTestWalk().rockUnits);

    expect((await harness.readSession()).rocks.map(({ id }) => id)).toEqual([
      'malverns',
      'aymestry',
    ]);
  });

  it('deletes the points with their session', async () => {
    const harness = await startTestRecording();
    await harness.recorder.storeFixes(createPoints(0, 100));
    const { id } = harness.getState().session;

    await harness.recorder.deleteSession(id);

    expect(await harness.sessionRepository.listTrackPoints(id)).toEqual([]);
  });
});
