import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HapticFeedback } from '@/services/Haptics';
import type { LocationAccess } from '@/services/LocationSource';
import type { MailMessage } from '@/services/MailComposer';
import type { ConnectionType } from '@/services/NetworkMonitor';
import type { SharedFile, SharedText } from '@/services/ShareSheet';
import type { Unsubscribe } from '@/services/types';

/** Something that the app handed to the phone. */
export type DeviceOutput =
  | { kind: 'mail'; message: MailMessage }
  | { kind: 'sharedText'; content: SharedText }
  | { kind: 'sharedFile'; content: SharedFile }
  | { kind: 'savedPhoto'; uri: string }
  | { kind: 'haptic'; feedback: HapticFeedback }
  | { kind: 'systemSettings' };

export type DownloadBehaviour = 'normal' | 'slow' | 'stall' | 'cut' | 'stallUnpacking';

export interface DeviceState extends LocationAccess {
  platform: 'ios' | 'android';
  isForeground: boolean;
  isScreenKeptAwake: boolean;
  connectionType: ConnectionType;
  downloadBehaviour: DownloadBehaviour;
  /** Added to the version of every published walk. */
  versionIncrement: number;
  freeBytes: number;
  databaseFault: 'none' | 'writes' | 'reads';
  /** The user's answers to the system prompts. */
  allowsLocation: boolean;
  allowsBackgroundLocation: boolean;
  allowsCamera: boolean;
  allowsPhotoLibrary: boolean;
  hasMailApp: boolean;
  /** Whether the user sends or cancels the composed message. Only iOS reports it. */
  sendsMail: boolean;
  /** Oldest first. */
  outputs: DeviceOutput[];
}

/** The state of the phone behind the stand-ins, in the preview and in tests. */
export type SimulatedDevice = StoreApi<DeviceState>;

export const DEFAULT_FREE_BYTES = 20_000_000_000;

export function createSimulatedDevice(initialState: Partial<DeviceState> = {}): SimulatedDevice {
  return createStore<DeviceState>(() => ({
    platform: 'ios',
    isForeground: true,
    isScreenKeptAwake: false,
    connectionType: 'wifi',
    downloadBehaviour: 'normal',
    versionIncrement: 0,
    freeBytes: DEFAULT_FREE_BYTES,
    databaseFault: 'none',
    permission: 'granted',
    isPrecise: true,
    isBackgroundGranted: true,
    areServicesEnabled: true,
    allowsLocation: true,
    allowsBackgroundLocation: true,
    allowsCamera: true,
    allowsPhotoLibrary: true,
    hasMailApp: true,
    sendsMail: true,
    outputs: [],
    ...initialState,
  }));
}

export function recordOutput(device: SimulatedDevice, output: DeviceOutput): void {
  device.setState(({ outputs }) => ({ outputs: [...outputs, output] }));
}

export function subscribeToField<Key extends keyof DeviceState>(
  device: SimulatedDevice,
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): Unsubscribe {
  return device.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}
