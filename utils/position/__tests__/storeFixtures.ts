import { createSimulatedDevice, type DeviceState } from '@/dev/simulator/simulatedDevice';
import { createSimulatedLifecycle } from '@/dev/standIns/simulatedLifecycle';
import { createSimulatedLocationSource } from '@/dev/standIns/simulatedLocationSource';

import { createPositionStore } from '../positionStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export async function startStore(deviceState?: Partial<DeviceState>) {
  const device = createSimulatedDevice(deviceState);
  const locationSource = createSimulatedLocationSource(device);
  const store = createPositionStore({
    locationSource,
    appLifecycle: createSimulatedLifecycle(device),
  });
  store.start();
  await jest.advanceTimersByTimeAsync(0);
  return { device, locationSource, store, getState: store.stateStore.getState };
}

export async function startWatchingStore(deviceState?: Partial<DeviceState>) {
  const context = await startStore(deviceState);
  const releaseWatch = context.store.acquireWatch();
  await jest.advanceTimersByTimeAsync(0);
  return { ...context, releaseWatch };
}
