import { selectNearbyWalkIds } from '../nearbyWalks';
import {
  createFix,
  createPath,
  createRectangle,
  createRock,
  createWalk,
  getPosition,
} from './positionFixtures';
import { startWatchingStore } from './storeFixtures';

const path = createPath([0, 0], [0, 1000]);
const granite = createRock('granite', createRectangle(-50, -50, 50, 200));
const walk = createWalk(path, {
  walkId: 'ridge',
  rockUnits: [granite],
  selfieSpots: [{ id: 'trilobite', ...getPosition(0, 100), radiusM: 30 }],
});
const otherWalk = createWalk(path, { walkId: 'valley' });
const onGranite = createFix(getPosition(0, 100));
const onUnmappedGround = createFix(getPosition(0, 500));

async function startOnGranite(role = 'open') {
  const context = await startWatchingStore();
  const unregisterWalk = context.store.registerWalk(walk, role);
  await context.locationSource.emitFix(onGranite);
  return { ...context, unregisterWalk };
}

describe('the location status', () => {
  it.each([
    ['undetermined', { permission: 'undetermined' }],
    ['denied', { permission: 'denied' }],
    ['servicesOff', { areServicesEnabled: false }],
    ['approximate', { isPrecise: false }],
    ['noFix', {}],
  ])('is %s before any fix, given %o', async (expectedStatus, deviceState) => {
    const { getState } = await startWatchingStore(deviceState);
    expect(getState().status).toBe(expectedStatus);
  });

  it.each([
    ['good', 50],
    ['poor', 51],
  ])('is %s at an accuracy of %i m', async (expectedStatus, accM) => {
    const { locationSource, getState } = await startWatchingStore();
    await locationSource.emitFix({ ...onGranite, accM });
    expect(getState().status).toBe(expectedStatus);
  });

  it('becomes stale 30 s after the fix was received', async () => {
    const { getState } = await startOnGranite();
    await jest.advanceTimersByTimeAsync(29_000);
    expect(getState()).toMatchObject({ status: 'good', fixAgeS: 29 });
    await jest.advanceTimersByTimeAsync(1000);
    expect(getState()).toMatchObject({ status: 'stale', fixAgeS: 30 });
  });

  it('is stale at once on returning after a long absence', async () => {
    const { device, getState } = await startOnGranite();
    device.setState({ isForeground: false });
    await jest.advanceTimersByTimeAsync(600_000);
    device.setState({ isForeground: true });
    expect(getState()).toMatchObject({ status: 'stale', fixAgeS: 600 });
  });
});

describe('a fix', () => {
  it('has a grid reference without an active walk', async () => {
    const { locationSource, getState } = await startWatchingStore();
    await locationSource.emitFix(onGranite);
    expect(getState().gridReference).toMatch(/^SO \d{5} \d{5}$/);
  });

  it('notifies subscribers once', async () => {
    const { store, locationSource } = await startOnGranite();
    const listener = jest.fn();
    store.stateStore.subscribe(listener);
    await locationSource.emitFix(onUnmappedGround);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is discarded when permission is withdrawn', async () => {
    const { device, store, getState } = await startOnGranite();
    device.setState({ permission: 'denied' });
    await store.refreshAccess();
    expect(getState()).toMatchObject({ fix: null, gridReference: null, walkPosition: null });
  });

  it('loses its selfie spot when it becomes stale', async () => {
    const { getState } = await startOnGranite();
    expect(getState().walkPosition.selfieSpot.id).toBe('trilobite');
    await jest.advanceTimersByTimeAsync(30_000);
    expect(getState().walkPosition.selfieSpot).toBeNull();
  });
});

describe('the active walk', () => {
  it('is the open walk, ahead of the recording walk', async () => {
    const { store, getState } = await startOnGranite();
    store.registerWalk(otherWalk, 'recording');
    expect(getState().activeWalkId).toBe('ridge');
  });

  it('is cleared on leaving the walk', async () => {
    const { unregisterWalk, getState } = await startOnGranite();
    unregisterWalk();
    expect(getState()).toMatchObject({ activeWalkId: null, walkPosition: null });
  });

  it('keeps its progress on leaving a walk that is recording', async () => {
    const { store, unregisterWalk, getState } = await startOnGranite();
    const { walkPosition } = getState();
    store.registerWalk(walk, 'recording');
    unregisterWalk();
    expect(getState().walkPosition).toBe(walkPosition);
  });

  it('resolves a fresh fix as soon as it is set', async () => {
    const { store, getState } = await startOnGranite();
    store.registerWalk(otherWalk, 'open');
    expect(getState().walkPosition.progress.distanceAlongM).toBeCloseTo(100);
  });

  it('does not resolve a stale fix', async () => {
    const { store, getState } = await startOnGranite();
    await jest.advanceTimersByTimeAsync(30_000);
    store.registerWalk(otherWalk, 'open');
    expect(getState().walkPosition).toBeNull();
  });
});

describe('the located rock', () => {
  it('is null before any rock has been underfoot', async () => {
    const { store, locationSource, getState } = await startWatchingStore();
    store.registerWalk(walk, 'open');
    await locationSource.emitFix(onUnmappedGround);
    expect(getState().locatedRock).toBeNull();
  });

  it.each(['open', 'recording', 'nearby'])('is underfoot in a walk that is %s', async (role) => {
    const { getState } = await startOnGranite(role);
    expect(getState().locatedRock).toEqual({ rockUnit: granite, source: 'underfoot' });
  });

  it('becomes the last rock outside every polygon', async () => {
    const { locationSource, getState } = await startOnGranite();
    await locationSource.emitFix(onUnmappedGround);
    expect(getState().locatedRock).toEqual({ rockUnit: granite, source: 'last' });
  });

  it('becomes the last rock when the fix is stale', async () => {
    const { getState } = await startOnGranite();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(getState().locatedRock.source).toBe('last');
  });

  it('keeps its reference across fixes on one rock', async () => {
    const { locationSource, getState } = await startOnGranite();
    const { locatedRock } = getState();
    await locationSource.emitFix(createFix(getPosition(0, 110)));
    expect(getState().locatedRock).toBe(locatedRock);
  });
});

describe('selectNearbyWalkIds', () => {
  const distantWalk = createWalk(createPath([0, 9000], [0, 9500]), { walkId: 'distant' });
  const installed = [walk, distantWalk].map(({ manifest }) => manifest.details);
  const state = { fix: createFix(getPosition(40, 100)), isWatching: true, activeWalkId: null };

  it('selects the walks around the fix, although it is just outside the extent of the route', () => {
    expect(selectNearbyWalkIds(state, installed)).toEqual(['ridge']);
  });

  it.each([{ activeWalkId: 'distant' }, { isWatching: false }, { fix: null }])(
    'selects none given %o',
    (change) => {
      expect(selectNearbyWalkIds({ ...state, ...change }, installed)).toEqual([]);
    },
  );
});
