import { listLocalWalks } from '@/services/database/walkRepository';
import { hasMissingFiles } from '@/utils/download/libraryStore';

import {
  createLibraryHarness,
  flushPromises,
  getExpectedFileSizes,
  getFileSizes,
  getInstalledWalk,
  getJob,
  runDownload,
  WALK_ID,
} from './libraryHarness';

const FILES_MISSING = { phase: 'failed', failureReason: 'filesMissing' };
const rejectCall = () => Promise.reject(new Error('Injected failure'));

async function createHarnessWithWalk() {
  const harness = await createLibraryHarness();
  const library = await harness.launchLibrary();
  await runDownload(library, harness.publishWalk());
  return { ...harness, installedWalk: getInstalledWalk(library)! };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('an installed walk is restored unchanged', async () => {
  const { launchLibrary, installedWalk } = await createHarnessWithWalk();

  expect(getInstalledWalk(await launchLibrary())).toEqual(installedWalk);
});

test('a row that was downloading becomes failed', async () => {
  const { launchLibrary, publishWalk, stallPackage, services } = await createLibraryHarness();
  const entry = publishWalk();
  stallPackage(entry);
  await runDownload(await launchLibrary(), entry);

  await launchLibrary();

  expect(await listLocalWalks(services.database)).toEqual([
    { walkId: WALK_ID, status: 'failed', failureReason: 'interrupted' },
  ]);
});

test('a failure keeps its reason across a launch', async () => {
  const { launchLibrary, publishWalk, fileStore } = await createLibraryHarness();
  fileStore.capacityBytes = 0;
  await runDownload(await launchLibrary(), publishWalk());

  expect(getJob(await launchLibrary())).toEqual({
    phase: 'failed',
    failureReason: 'notEnoughStorage',
  });
});

test('a walk that has lost a data file is failed, and its other files are removed', async () => {
  const { launchLibrary, installedWalk, fileStore, listFiles } = await createHarnessWithWalk();
  await fileStore.remove(`${installedWalk.directory}/route.json`);

  expect(getJob(await launchLibrary())).toEqual(FILES_MISSING);
  expect(listFiles()).toEqual([]);
});

test.each(['tiles', 'photos', 'glyphs', 'cover.webp'])(
  'a walk that has lost %s stays installed, with files missing',
  async (name) => {
    const { launchLibrary, installedWalk, fileStore } = await createHarnessWithWalk();
    await fileStore.remove(`${installedWalk.directory}/${name}`);

    const library = await launchLibrary();

    expect(getInstalledWalk(library)).toEqual(installedWalk);
    expect(hasMissingFiles(library.store.getState(), WALK_ID)).toBe(true);
  },
);

test('downloading the same version again restores a lost directory, even while the walk is open', async () => {
  const harness = await createHarnessWithWalk();
  await harness.fileStore.remove(`${harness.installedWalk.directory}/tiles`);
  const library = await harness.launchLibrary();
  library.openWalk(WALK_ID);
  await flushPromises();

  await runDownload(library, harness.publishWalk());

  expect(getFileSizes(harness)).toEqual(getExpectedFileSizes([getInstalledWalk(library)!]));
});

test('a damaged row fails its own walk only', async () => {
  const { launchLibrary, publishWalk, services } = await createHarnessWithWalk();
  await runDownload(await launchLibrary(), publishWalk(1, 'other-walk'));
  await services.database.runStatement(
    `UPDATE local_walks SET manifest_json = '{"deta' WHERE walk_id = ?`,
    [WALK_ID],
  );

  const library = await launchLibrary();

  expect(getJob(library)).toEqual(FILES_MISSING);
  expect(getInstalledWalk(library, 'other-walk')).toBeDefined();
});

test('a directory that cannot be listed does not remove the walk', async () => {
  const { launchLibrary, installedWalk, fileStore, listFiles } = await createHarnessWithWalk();
  const expectedFiles = listFiles();

  const library = await launchLibrary({ fileStore: { ...fileStore, listDirectory: rejectCall } });

  expect(getInstalledWalk(library)).toEqual(installedWalk);
  expect(listFiles()).toEqual(expectedFiles);
});

test('a database that cannot be read rejects the launch and removes no file', async () => {
  const { launchLibrary, services, listFiles } = await createHarnessWithWalk();
  const expectedFiles = listFiles();

  const launch = launchLibrary({ database: { ...services.database, queryRows: rejectCall } });

  await expect(launch).rejects.toThrow('Injected failure');
  expect(listFiles()).toEqual(expectedFiles);
});
