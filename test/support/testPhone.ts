import {
  createSimulatedDevice,
  type DeviceOutput,
  type DeviceState,
} from '@/dev/simulator/simulatedDevice';
import { createSimulatedAdapters } from '@/dev/standIns/simulatedAdapters';
import type { DeviceAdapters } from '@/services/AppServices';
import { createFakeCamera } from '@/test/fakes/fakeCamera';
import { FakeMapRenderer } from '@/test/fakes/FakeMapRenderer';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { createMemoryKeyValueStore } from '@/test/fakes/memoryKeyValueStore';
import { createMemoryNetwork } from '@/test/fakes/memoryNetwork';
import { openMemorySqlDatabase } from '@/test/fakes/memorySqlDatabase';
import { createTestHost } from '@/test/fakes/testHost';
import { createTestWalk } from '@/test/fixtures/testWalk';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

export interface TestPhoneOptions {
  /** The walks that the host lists. */
  walks?: PackageData[];
  deviceState?: Partial<DeviceState>;
}

/** A phone whose storage outlives launches, with a host that lists the test walk. */
export async function createTestPhone({
  walks = [createTestWalk()],
  deviceState,
}: TestPhoneOptions = {}) {
  const device = createSimulatedDevice(deviceState);
  const fileStore = createMemoryFileStore();
  const sqlDatabase = await openMemorySqlDatabase();
  const host = createTestHost();
  walks.forEach(host.publishWalk);

  const adapters = {
    ...createSimulatedAdapters(device),
    ...createMemoryNetwork(host, device, fileStore),
    ...createFakeCamera(device, fileStore),
    fileStore,
    keyValueStore: createMemoryKeyValueStore(),
    MapRenderer: FakeMapRenderer,
    openSqlDatabase: async () => sqlDatabase,
  } satisfies DeviceAdapters;

  function getOutputs<Kind extends DeviceOutput['kind']>(kind: Kind) {
    return device
      .getState()
      .outputs.filter(
        (output): output is Extract<DeviceOutput, { kind: Kind }> => output.kind === kind,
      );
  }

  return { adapters, device, fileStore, sqlDatabase, host, getOutputs };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
