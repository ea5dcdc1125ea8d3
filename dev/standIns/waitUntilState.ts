import type { DeviceState, SimulatedDevice } from '@/dev/simulator/simulatedDevice';

/** Resolves once `predicate` holds for the device's state, or `signal` is aborted. */
export function waitUntilState(
  device: SimulatedDevice,
  predicate: (state: DeviceState) => boolean,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = device.subscribe(checkState);
    function checkState(): void {
      if (!predicate(device.getState()) && !signal?.aborted) return;
      unsubscribe();
      signal?.removeEventListener('abort', checkState);
      resolve();
    }
    signal?.addEventListener('abort', checkState);
    checkState();
  });
}
