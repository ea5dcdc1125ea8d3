import { createSimulatedDevice } from '@/dev/simulator/simulatedDevice';
import { createSimulatedAdapters } from '@/dev/standIns/simulatedAdapters';
import { createAppDatabase } from '@/services/database/appDatabase';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { createMemoryNetwork } from '@/test/fakes/memoryNetwork';
import { openMemorySqlDatabase } from '@/test/fakes/memorySqlDatabase';
import { createTestHost } from '@/test/fakes/testHost';
import { createPackageFiles } from '@/test/fixtures/packWalk';
import { createTestWalk } from '@/test/fixtures/testWalk';
import { findInstalledWalk } from '@/utils/download/libraryStore';
import type { DownloadServices, InstalledWalk } from '@/utils/download/types';
import { loadWalkLibrary, type WalkLibrary } from '@/utils/download/walkLibrary';
import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';

export const WALK_ID = 'beacon-ridge';

/** Settles every promise that can settle. Needs Jest's fake timers. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** The storage, network and host behind a walk library, without React. They outlive launches. */
export async function createLibraryHarness() {
  const device = createSimulatedDevice();
  const fileStore = createMemoryFileStore();
  const sqlDatabase = await openMemorySqlDatabase();
  const host = createTestHost();
  const services: DownloadServices = {
    ...createSimulatedAdapters(device),
    ...createMemoryNetwork(host, device, fileStore),
    fileStore,
    database: createAppDatabase(async () => sqlDatabase),
  };

  return {
    device,
    fileStore,
    host,
    services,
    publishWalk: (version = 1, walkId = WALK_ID) =>
      host.publishWalk(createTestWalk({ walkId, version })),
    stallPackage: ({ packageUrl }: CatalogueEntry) =>
      host.overrides.set(packageUrl, { interruption: { kind: 'stall', atRatio: 0.4 } }),
    listFiles: () => [...fileStore.files.keys()].sort(),
    async launchLibrary(serviceOverrides: Partial<DownloadServices> = {}) {
      const library = await loadWalkLibrary({ ...services, ...serviceOverrides });
      library.runQueue();
      await flushPromises();
      return library;
    },
  };
}

export type LibraryHarness = Awaited<ReturnType<typeof createLibraryHarness>>;

export async function runDownload(library: WalkLibrary, entry: CatalogueEntry) {
  library.startDownload(entry);
  await flushPromises();
}

export function getJob(library: WalkLibrary, walkId = WALK_ID) {
  return library.store.getState().jobs.get(walkId);
}

export function getInstalledWalk(library: WalkLibrary, walkId = WALK_ID) {
  return findInstalledWalk(library.store.getState(), walkId);
}

/** The path and size of every file that a whole copy of each test walk consists of. */
export function getExpectedFileSizes(installedWalks: InstalledWalk[]) {
  return Object.fromEntries(
    installedWalks.flatMap(({ walkId, installedVersion: version, directory }) =>
      Object.entries(createPackageFiles(createTestWalk({ walkId, version }))).map(
        ([entryName, bytes]) => [`${directory}/${entryName}`, bytes.length],
      ),
    ),
  );
}

export function getFileSizes({ fileStore }: LibraryHarness) {
  return Object.fromEntries([...fileStore.files].map(([path, bytes]) => [path, bytes.length]));
}
