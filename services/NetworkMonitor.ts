import type { Unsubscribe } from './types';

/** `wifi` stands for every connection that is not cellular, including Ethernet. */
export type ConnectionType = 'wifi' | 'cellular' | 'none';

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
