import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { convertToFix } from '../locationFix';
import { locationSource } from '../locationSource';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const createLocation = (coords = {}) => ({
  timestamp: Date.UTC(2027, 0, 9, 10),
  coords: {
    latitude: 52.10486,
    longitude: -2.33888,
    accuracy: 5,
    altitude: 425,
    altitudeAccuracy: 3,
    ...coords,
  },
});

beforeEach(() => jest.resetAllMocks());

describe('a reading', () => {
  test.each([
    ['ios', 425],
    ['android', 475],
  ])('on %s with altitude %d m is 425 m above sea level', (platform, altitude) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(Math.abs(convertToFix(createLocation({ altitude })).altM - 425)).toBeLessThanOrEqual(1);
  });

  test.each([
    ['ios', { altitudeAccuracy: -1 }],
    ['android', { altitude: 0, altitudeAccuracy: 0 }],
    ['android', { altitude: 0, altitudeAccuracy: null }],
    ['android', { latitude: 40 }],
  ])('on %s with %j has no altitude', (platform, coords) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(convertToFix(createLocation(coords)).altM).toBeNull();
  });

  test.each([0, -1, null])('with accuracy %s is dropped', (accuracy) => {
    expect(convertToFix(createLocation({ accuracy }))).toBeNull();
  });
});

test.each([
  [{ ios: { accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
])('a permission with %j has isPrecise %s', async (details, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  expect(await locationSource.getAccess()).toEqual({
    permission: 'granted',
    isPrecise,
    isBackgroundGranted: false,
    areServicesEnabled: true,
  });
});

describe('a watch', () => {
  test('asks for every fix, without a settings dialog', () => {
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    locationSource.watchFixes(jest.fn(), jest.fn());
    expect(Location.watchPositionAsync.mock.lastCall[0]).toEqual({
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    });
  });

  test('is removed when it is stopped before it has started', async () => {
    await expect(
      new Promise((resolve) => {
        Location.watchPositionAsync.mockResolvedValue({ remove: () => resolve('removed') });
        locationSource.watchFixes(jest.fn(), jest.fn())();
      }),
    ).resolves.toBe('removed');
  });

  test('skips an old first reading', () => {
    jest.useFakeTimers({ now: createLocation().timestamp + 60_000 });
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    const onFix = jest.fn();
    locationSource.watchFixes(onFix, jest.fn());
    [5, 8].forEach((accuracy) =>
      Location.watchPositionAsync.mock.lastCall[1](createLocation({ accuracy })),
    );
    expect(onFix.mock.calls).toEqual([[expect.objectContaining({ accM: 8 })]]);
  });

  test('reports a failure to start', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
    const error = await new Promise((resolve) => locationSource.watchFixes(jest.fn(), resolve));
    expect(error.message).toBe('Not authorized');
  });
});

describe('the background task', () => {
  async function runTask(event) {
    const onFixes = jest.fn();
    locationSource.defineBackgroundTask(onFixes);
    await defineTask.mock.lastCall[1](event);
    return onFixes;
  }

  test('passes on the valid fixes of a batch', async () => {
    const onFixes = await runTask({
      data: { locations: [createLocation({ accuracy: 0 }), createLocation()] },
    });
    expect(onFixes).toHaveBeenCalledWith([
      expect.objectContaining({ t: '2027-01-09T10:00:00.000Z', accM: 5 }),
    ]);
  });

  test('ignores an error event', async () => {
    expect(
      await runTask({ data: null, error: { message: 'kCLErrorDomain' } }),
    ).not.toHaveBeenCalled();
  });

  test('skips an old reading in its first batch only', async () => {
    jest.useFakeTimers({ now: createLocation().timestamp + 60_000 });
    const event = { data: { locations: [createLocation()] } };
    await locationSource.startBackgroundTask({ title: 'Recording', body: 'Beacon Ridge' });
    expect(await runTask(event)).not.toHaveBeenCalled();
    expect(await runTask(event)).toHaveBeenCalled();
  });

  test('runs as a foreground service and never pauses by itself', async () => {
    await locationSource.startBackgroundTask({ title: 'Recording', body: 'Beacon Ridge' });
    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.Fitness,
      foregroundService: { notificationTitle: 'Recording', notificationBody: 'Beacon Ridge' },
    });
  });

  test('is not stopped when it is not running, which would throw', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    await locationSource.stopBackgroundTask();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
