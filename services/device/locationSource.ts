import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { LIGHT_COLORS } from '@/constants/colors/lightColors';
import type { LocationSource } from '@/services/LocationSource';

import { convertToFix } from './locationFix';

/** The operating system stores this name with the running task, so it must never change. */
const TASK_NAME = 'trilobite-way-recording';

const MAX_FIRST_READING_AGE_MS = 10_000;

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android would otherwise report only every 50 m. iOS ignores `timeInterval`.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

/**
 * Updates can start with the system's cached reading, which may come from anywhere. Only the
 * first delivery is checked, because the GPS clock and the device clock can differ.
 */
function isOld({ timestamp }: Location.LocationObject): boolean {
  return Date.now() - timestamp > MAX_FIRST_READING_AGE_MS;
}

let isTaskAwaitingFirstBatch = false;

export const locationSource: LocationSource = {
  async getAccess() {
    const [foreground, background, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      permission: foreground.status,
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      isBackgroundGranted: background.granted,
      areServicesEnabled,
    };
  },
  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  watchFixes(onFix, onError) {
    let isActive = true;
    let isFirstReading = true;
    const subscription = Location.watchPositionAsync(
      UPDATE_OPTIONS,
      (location) => {
        const isCached = isFirstReading && isOld(location);
        isFirstReading = false;
        const fix = convertToFix(location);
        if (isActive && fix && !isCached) onFix(fix);
      },
      (reason) => isActive && onError(new Error(reason)),
    ).catch((error: Error) => {
      if (isActive) onError(error);
    });
    return () => {
      isActive = false;
      void subscription.then((startedSubscription) => startedSubscription?.remove());
    };
  },
  defineBackgroundTask(onFixes) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
      // An event with an error has no locations, and the task keeps running.
      if (!data?.locations) return;
      const locations = data.locations.filter(
        (location) => !(isTaskAwaitingFirstBatch && isOld(location)),
      );
      isTaskAwaitingFirstBatch = false;
      const fixes = locations.map(convertToFix).filter((fix) => fix !== null);
      if (fixes.length > 0) await onFixes(fixes);
    });
  },
  startBackgroundTask({ title, body }) {
    isTaskAwaitingFirstBatch = true;
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      // iOS would otherwise stop the updates at the first rest, and not restart them.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: LIGHT_COLORS.accent,
      },
    });
  },
  async stopBackgroundTask() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
  isBackgroundTaskRunning: () => Location.hasStartedLocationUpdatesAsync(TASK_NAME),
};
