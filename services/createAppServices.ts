import { createRecorder } from '@/utils/recording/recorder';

import type { AppServices, DeviceAdapters } from './AppServices';
import { createAppDatabase } from './database/appDatabase';
import { createSessionRepository } from './database/sessionRepository';

/** Performs no I/O, so an entry point can call it at module scope, with or without a UI. */
export function createAppServices({ openSqlDatabase, ...adapters }: DeviceAdapters): AppServices {
  const database = createAppDatabase(openSqlDatabase);
  const recorder = createRecorder({
    sessionRepository: createSessionRepository(database),
    locationSource: adapters.locationSource,
    appLifecycle: adapters.appLifecycle,
  });
  return { ...adapters, database, recorder };
}
