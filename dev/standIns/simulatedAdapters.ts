import {
  recordOutput,
  subscribeToField,
  type SimulatedDevice,
} from '@/dev/simulator/simulatedDevice';
import type { DeviceAdapters } from '@/services/AppServices';

import { createSimulatedLifecycle, type SimulatedLifecycle } from './simulatedLifecycle';
import {
  createSimulatedLocationSource,
  type SimulatedLocationSource,
} from './simulatedLocationSource';

export interface SimulatedAdapters extends Pick<
  DeviceAdapters,
  'haptics' | 'mailComposer' | 'networkMonitor' | 'photoLibrary' | 'shareSheet'
> {
  appLifecycle: SimulatedLifecycle;
  locationSource: SimulatedLocationSource;
}

/** The stand-ins that need no browser API. */
export function createSimulatedAdapters(device: SimulatedDevice): SimulatedAdapters {
  return {
    appLifecycle: createSimulatedLifecycle(device),
    locationSource: createSimulatedLocationSource(device),
    haptics: {
      playFeedback: (feedback) => recordOutput(device, { kind: 'haptic', feedback }),
    },
    mailComposer: {
      isAvailable: async () => device.getState().hasMailApp,
      async composeMessage(message) {
        recordOutput(device, { kind: 'mail', message });
        const { platform, sendsMail } = device.getState();
        if (platform === 'android') return 'unknown';
        return sendsMail ? 'sent' : 'notSent';
      },
    },
    networkMonitor: {
      getConnectionType: async () => device.getState().connectionType,
      subscribe: (listener) => subscribeToField(device, 'connectionType', listener),
    },
    photoLibrary: {
      requestPermission: async () => device.getState().allowsPhotoLibrary,
      savePhoto: async (uri) => recordOutput(device, { kind: 'savedPhoto', uri }),
    },
    shareSheet: {
      get canAttachFileToText() {
        return device.getState().platform === 'ios';
      },
      shareText: async (content) => recordOutput(device, { kind: 'sharedText', content }),
      shareFile: async (content) => recordOutput(device, { kind: 'sharedFile', content }),
    },
  };
}
