import {
  recordOutput,
  subscribeToField,
  type SimulatedDevice,
} from '@/dev/simulator/simulatedDevice';
import type { AppLifecycle } from '@/services/AppLifecycle';

export interface SimulatedLifecycle extends AppLifecycle {
  /** Calls the newest back-button handler, and returns whether there was one. */
  pressBackButton(): boolean;
}

export function createSimulatedLifecycle(device: SimulatedDevice): SimulatedLifecycle {
  let backHandlers: (() => void)[] = [];
  let keepAwakeCount = 0;

  function changeKeepAwakeCount(change: number): void {
    keepAwakeCount += change;
    device.setState({ isScreenKeptAwake: keepAwakeCount > 0 });
  }

  return {
    isForeground: () => device.getState().isForeground,
    subscribe: (listener) => subscribeToField(device, 'isForeground', listener),
    keepScreenAwake() {
      changeKeepAwakeCount(1);
      return () => changeKeepAwakeCount(-1);
    },
    openSystemSettings: async () => recordOutput(device, { kind: 'systemSettings' }),
    interceptBackButton(handler) {
      backHandlers.push(handler);
      return () => {
        backHandlers = backHandlers.filter((candidate) => candidate !== handler);
      };
    },
    pressBackButton() {
      const handler = backHandlers.at(-1);
      handler?.();
      return handler !== undefined;
    },
  };
}
