import { createSimulatedDevice, type DeviceState } from '@/dev/simulator/simulatedDevice';
import { createSimulatedAdapters } from '@/dev/standIns/simulatedAdapters';
import { createAppDatabase } from '@/services/database/appDatabase';
import { createSessionRepository } from '@/services/database/sessionRepository';
import { openMemorySqlDatabase } from '@/test/fakes/memorySqlDatabase';
import { createRecorder } from '@/utils/recording/recorder';

export const TEST_SESSION_WALK = { walkId: 'beacon-ridge', walkTitle: 'Beacon Ridge' };
export const TEST_NOTIFICATION = { title: 'Recording', body: 'On this phone' };

/** A recorder on real SQLite. `relaunch` replaces it with one that has only the stored state. */
export async function createRecorderHarness(deviceState?: Partial<DeviceState>) {
  const device = createSimulatedDevice(deviceState);
  const { appLifecycle, locationSource } = createSimulatedAdapters(device);
  const sqlDatabase = await openMemorySqlDatabase();
  const sessionRepository = createSessionRepository(createAppDatabase(async () => sqlDatabase));
  const dependencies = { sessionRepository, appLifecycle, locationSource };

  const harness = {
    ...dependencies,
    device,
    recorder: createRecorder(dependencies),
    relaunch: () => void (harness.recorder = createRecorder(dependencies)),
    record: () => harness.recorder.startRecording(TEST_SESSION_WALK, TEST_NOTIFICATION),
    reconcile: () => harness.recorder.reconcileSession(TEST_NOTIFICATION),
    getState: () => harness.recorder.store.getState(),
    setReadOnly: (isReadOnly: boolean) =>
      sqlDatabase.executeScript(`PRAGMA query_only = ${isReadOnly}`),
    readSession: async () => (await sessionRepository.listSessions())[0],
    readPoints: async () => sessionRepository.listTrackPoints((await harness.readSession()).id),
  };
  return harness;
}

/** A harness whose session is recording. */
export async function startTestRecording(deviceState?: Partial<DeviceState>) {
  const harness = await createRecorderHarness(deviceState);
  await harness.record();
  return harness;
}
