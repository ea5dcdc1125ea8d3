import { createFix, getPosition } from './positionFixtures';
import { startStore, startWatchingStore } from './storeFixtures';

const fix = createFix(getPosition(0, 0));

describe('GPS use', () => {
  it('is off until a screen watches', async () => {
    const { locationSource } = await startStore();
    expect(locationSource.getWatchCount()).toBe(0);
  });

  it('shares one subscription between screens', async () => {
    const { store, locationSource } = await startWatchingStore();
    store.acquireWatch();
    expect(locationSource.getWatchCount()).toBe(1);
  });

  it('continues until the last screen releases it', async () => {
    const { store, locationSource, releaseWatch } = await startWatchingStore();
    const releaseSecondWatch = store.acquireWatch();
    releaseWatch();
    expect(locationSource.getWatchCount()).toBe(1);
    releaseSecondWatch();
    expect(locationSource.getWatchCount()).toBe(0);
  });

  it('stops, with its timer, in the background', async () => {
    const { device, locationSource } = await startWatchingStore();
    device.setState({ isForeground: false });
    expect(locationSource.getWatchCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('resumes in the foreground', async () => {
    const { device, locationSource } = await startWatchingStore({ isForeground: false });
    device.setState({ isForeground: true });
    expect(locationSource.getWatchCount()).toBe(1);
  });

  it('neither starts nor prompts without permission', async () => {
    const { device, locationSource } = await startWatchingStore({ permission: 'undetermined' });
    expect(locationSource.getWatchCount()).toBe(0);
    expect(device.getState().permission).toBe('undetermined');
  });
});

describe('changes of access', () => {
  it('are read on resume, even when no screen watches', async () => {
    const { device, getState } = await startStore({ permission: 'denied', isForeground: false });
    device.setState({ permission: 'granted', isForeground: true });
    await jest.advanceTimersByTimeAsync(0);
    expect(getState().access.permission).toBe('granted');
  });

  it('include location services being switched off', async () => {
    const { device, getState } = await startWatchingStore();
    device.setState({ areServicesEnabled: false });
    await jest.advanceTimersByTimeAsync(3000);
    expect(getState().status).toBe('servicesOff');
  });

  it('include location services being switched on', async () => {
    const { device, locationSource, getState } = await startWatchingStore({
      areServicesEnabled: false,
    });
    device.setState({ areServicesEnabled: true });
    await jest.advanceTimersByTimeAsync(3000);
    await locationSource.emitFix(fix);
    expect(getState().status).toBe('good');
  });

  it('are not polled while fixes arrive', async () => {
    const { locationSource } = await startWatchingStore();
    const getAccess = jest.spyOn(locationSource, 'getAccess');
    for (let second = 0; second < 10; second++) {
      await locationSource.emitFix(fix);
      await jest.advanceTimersByTimeAsync(1000);
    }
    expect(getAccess).not.toHaveBeenCalled();
  });

  it('are read again after a failed read', async () => {
    const { device, locationSource, getState } = await startWatchingStore();
    jest
      .spyOn(locationSource, 'getAccess')
      .mockRejectedValueOnce(new Error('Provider unavailable'));
    device.setState({ permission: 'denied' });
    await jest.advanceTimersByTimeAsync(6000);
    expect(getState().status).toBe('denied');
  });
});

describe('a watch that fails', () => {
  function failWatch(_onFix, onError) {
    onError(new Error('Location unknown'));
    return () => {};
  }

  it('is replaced', async () => {
    const { store, locationSource } = await startStore();
    jest.spyOn(locationSource, 'watchFixes').mockImplementationOnce(failWatch);
    store.acquireWatch();
    await jest.advanceTimersByTimeAsync(3000);
    expect(locationSource.getWatchCount()).toBe(1);
  });

  it('is retried only every three seconds when the error persists', async () => {
    const { store, locationSource } = await startStore();
    const watchFixes = jest.spyOn(locationSource, 'watchFixes').mockImplementation(failWatch);
    store.acquireWatch();
    await jest.advanceTimersByTimeAsync(0);
    watchFixes.mockClear();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(watchFixes).toHaveBeenCalledTimes(10);
  });
});
