import { startTestRecording } from '@/test/support/recorderHarness';
import { createPoints, TRACK_START_MS } from '@/test/support/trackFixtures';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: TRACK_START_MS }));

async function recordAndKill(deviceState?) {
  const harness = await startTestRecording(deviceState);
  jest.advanceTimersByTime(8 * MINUTE_MS);
  await harness.recorder.storeFixes(createPoints(0, 600));
  harness.relaunch();
  return harness;
}

const PAUSED_AT_600_M = {
  state: 'paused',
  interruption: 'terminated',
  distanceM: expect.closeTo(600, 2),
  durationMs: 8 * MINUTE_MS,
};

describe('a launch by the user after a kill at 600 m', () => {
  it.each([0, 1, 60])('reopens paused after %i minutes', async (elapsedMinutes) => {
    const harness = await recordAndKill();
    jest.advanceTimersByTime(elapsedMinutes * MINUTE_MS);

    await harness.reconcile();

    expect(await harness.readSession()).toMatchObject(PAUSED_AT_600_M);
  });

  it('reopens paused when the task delivers a fix before the UI has mounted', async () => {
    const harness = await recordAndKill();
    jest.advanceTimersByTime(60 * MINUTE_MS);

    await harness.recorder.storeFixes(createPoints(9000, 9100));

    expect(await harness.readSession()).toMatchObject(PAUSED_AT_600_M);
  });
});

describe('opening an app that the system relaunched in the background', () => {
  let harness;

  beforeEach(async () => {
    harness = await recordAndKill({ isForeground: false });
    await harness.reconcile();
    await harness.recorder.storeFixes(createPoints(612.5, 1000));
    harness.device.setState({ isForeground: true });
  });

  it('keeps recording', async () => {
    await harness.reconcile();

    expect(harness.getState().session.state).toBe('recording');
  });

  it('starts the task once more, for its foreground service', async () => {
    const startSpy = jest.spyOn(harness.locationSource, 'startBackgroundTask');

    await harness.reconcile();
    await harness.reconcile();

    expect(startSpy).toHaveBeenCalledTimes(1);
  });

  it('pauses when the task cannot start', async () => {
    jest
      .spyOn(harness.locationSource, 'startBackgroundTask')
      .mockRejectedValue(new Error('Refused'));

    await harness.reconcile();

    expect(harness.getState().session.interruption).toBe('terminated');
  });

  it('pauses when no point has arrived for an hour', async () => {
    jest.advanceTimersByTime(60 * MINUTE_MS);

    await harness.reconcile();

    expect(harness.getState().session.interruption).toBe('terminated');
  });
});

describe('returning to an app that was not killed', () => {
  it('keeps recording after an hour without a fix', async () => {
    const harness = await startTestRecording();
    jest.advanceTimersByTime(60 * MINUTE_MS);

    await harness.reconcile();

    expect(harness.getState().session.state).toBe('recording');
  });

  it('pauses when the system has unregistered the task', async () => {
    const harness = await startTestRecording();
    await harness.locationSource.stopBackgroundTask();

    await harness.reconcile();

    expect(harness.getState().session.interruption).toBe('terminated');
  });
});

describe('the background task without a UI', () => {
  it('continues the stored track', async () => {
    const harness = await recordAndKill({ isForeground: false });

    await harness.recorder.storeFixes(createPoints(612.5, 1000));

    expect((await harness.readSession()).distanceM).toBeCloseTo(1000, 2);
  });

  it('counts neither the distance nor the time for which the phone was off', async () => {
    const harness = await recordAndKill({ isForeground: false });
    jest.advanceTimersByTime(120 * MINUTE_MS);

    await harness.recorder.storeFixes(createPoints(9000, 9400));

    expect(await harness.readSession()).toMatchObject({
      distanceM: expect.closeTo(1000, 2),
      durationMs: 8 * MINUTE_MS,
    });
  });

  it('pauses when background location is not granted', async () => {
    const harness = await recordAndKill({ isForeground: false });
    harness.device.setState({ isBackgroundGranted: false });

    await harness.recorder.storeFixes(createPoints(612.5, 1000));

    expect(await harness.readSession()).toMatchObject({
      ...PAUSED_AT_600_M,
      interruption: 'backgrounded',
    });
  });

  it('keeps the fixes that arrive while the database cannot be read', async () => {
    const harness = await recordAndKill({ isForeground: false });
    jest
      .spyOn(harness.sessionRepository, 'findOpenSession')
      .mockRejectedValueOnce(new Error('Locked'));
    await expect(harness.recorder.storeFixes(createPoints(612.5, 700))).rejects.toThrow('Locked');

    await harness.recorder.storeFixes(createPoints(712.5, 800));

    expect(await harness.readPoints()).toHaveLength(createPoints(0, 800).length);
  });
});

it('stores fixes from the foreground that are still queued when the app leaves it', async () => {
  const harness = await startTestRecording({ isBackgroundGranted: false });
  void harness.recorder.storeFixes(createPoints(0, 100));

  harness.device.setState({ isForeground: false });
  await harness.reconcile();

  expect(await harness.readSession()).toMatchObject({
    state: 'paused',
    distanceM: expect.closeTo(100, 2),
  });
});

describe('a failed write', () => {
  let harness;

  beforeEach(async () => {
    harness = await startTestRecording();
    await harness.setReadOnly(true);
    await harness.recorder.storeFixes(createPoints(0, 100));
  });

  it('is reported while recording continues', () => {
    expect(harness.getState()).toMatchObject({
      hasUnsavedChanges: true,
      session: { state: 'recording', distanceM: expect.closeTo(100, 2) },
    });
  });

  it('is repeated with the next point', async () => {
    await harness.setReadOnly(false);

    await harness.recorder.storeFixes(createPoints(112.5, 112.5));

    expect(await harness.readPoints()).toHaveLength(10);
    expect(harness.getState().hasUnsavedChanges).toBe(false);
  });

  it('leaves a session that could not be finished paused', async () => {
    await expect(harness.recorder.finishSession([])).rejects.toThrow('readonly');

    expect(harness.getState().session.state).toBe('paused');
  });
});
