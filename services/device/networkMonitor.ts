import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { ConnectionType, NetworkMonitor } from '@/services/NetworkMonitor';

function getConnectionTypeOf({ type, isConnected }: NetworkState): ConnectionType {
  if (type === NetworkStateType.NONE || isConnected === false) return 'none';
  return type === NetworkStateType.CELLULAR ? 'cellular' : 'wifi';
}

export const networkMonitor: NetworkMonitor = {
  getConnectionType: async () => getConnectionTypeOf(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(getConnectionTypeOf(state)));
    return () => subscription.remove();
  },
};
