import { subscribeToField, type SimulatedDevice } from '@/dev/simulator/simulatedDevice';
import type { LocationSource } from '@/services/LocationSource';
import type { LocationFix } from '@/utils/geodesy/types';

export interface SimulatedLocationSource extends LocationSource {
  /** Delivers a fix as a phone would: to the watches in the foreground, and to the running task. */
  emitFix(fix: LocationFix): Promise<void>;
  getWatchCount(): number;
}

export function createSimulatedLocationSource(device: SimulatedDevice): SimulatedLocationSource {
  const watchListeners = new Set<(fix: LocationFix) => void>();
  let handleTaskFixes: ((fixes: LocationFix[]) => Promise<void>) | undefined;
  let isTaskRunning = false;

  return {
    async getAccess() {
      const { permission, isPrecise, isBackgroundGranted, areServicesEnabled } = device.getState();
      return {
        permission,
        isPrecise,
        isBackgroundGranted: isBackgroundGranted && permission === 'granted',
        areServicesEnabled,
      };
    },
    async requestForegroundPermission() {
      const { permission, allowsLocation } = device.getState();
      if (permission === 'undetermined')
        device.setState({ permission: allowsLocation ? 'granted' : 'denied' });
    },
    async requestBackgroundPermission() {
      if (device.getState().allowsBackgroundLocation)
        device.setState({ isBackgroundGranted: true });
    },
    watchFixes(onFix, onError) {
      watchListeners.add(onFix);
      const unsubscribe = subscribeToField(device, 'areServicesEnabled', (areServicesEnabled) => {
        if (!areServicesEnabled) onError(new Error('Location services are disabled'));
      });
      return () => {
        watchListeners.delete(onFix);
        unsubscribe();
      };
    },
    defineBackgroundTask(onFixes) {
      handleTaskFixes = onFixes;
    },
    async startBackgroundTask() {
      isTaskRunning = true;
    },
    async stopBackgroundTask() {
      isTaskRunning = false;
    },
    isBackgroundTaskRunning: async () => isTaskRunning,
    async emitFix(fix) {
      const { permission, areServicesEnabled, isForeground } = device.getState();
      if (permission !== 'granted' || !areServicesEnabled) return;
      if (isForeground) [...watchListeners].forEach((listener) => listener(fix));
      if (isTaskRunning) await handleTaskFixes?.([fix]);
    },
    getWatchCount: () => watchListeners.size,
  };
}
