import { usePositionStore } from '@/context/position/PositionContext';
import { useServices } from '@/context/services/ServicesContext';

/** Each shows the system prompt, then refreshes `access` and resolves with whether it is granted. */
interface LocationPermissionRequests {
  requestForegroundPermission(): Promise<boolean>;
  requestBackgroundPermission(): Promise<boolean>;
}

export function useLocationPermission(): LocationPermissionRequests {
  const { locationSource } = useServices();
  const store = usePositionStore();
  return {
    requestForegroundPermission: async () => {
      await locationSource.requestForegroundPermission();
      return (await store.refreshAccess()).permission === 'granted';
    },
    requestBackgroundPermission: async () => {
      await locationSource.requestBackgroundPermission();
      return (await store.refreshAccess()).isBackgroundGranted;
    },
  };
}
