import {
  createLibraryHarness,
  flushPromises,
  getExpectedFileSizes,
  getFileSizes,
  getInstalledWalk,
  runDownload,
  WALK_ID,
  type LibraryHarness,
} from '@/test/faults/libraryHarness';
import { createTestWalk } from '@/test/fixtures/testWalk';
import type { InstalledWalk } from '@/utils/download/types';
import type { WalkLibrary } from '@/utils/download/walkLibrary';

let harness: LibraryHarness;
let library: WalkLibrary;
let firstVersion: InstalledWalk;

const getContent = () => library.store.getState().contents.get(WALK_ID);

async function openWalk() {
  const release = library.openWalk(WALK_ID);
  await flushPromises();
  return async () => {
    release();
    await flushPromises();
  };
}

async function updateWalk() {
  await runDownload(library, harness.publishWalk(2));
  return getInstalledWalk(library)!;
}

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createLibraryHarness();
  library = await harness.launchLibrary();
  await runDownload(library, harness.publishWalk());
  firstVersion = getInstalledWalk(library)!;
});

test('an opened walk has the data of its package', async () => {
  await openWalk();

  expect(getContent()).toEqual({
    status: 'ready',
    walk: { ...createTestWalk(), directory: firstVersion.directory },
  });
});

test('concurrent callers share one object', async () => {
  await openWalk();
  const expectedContent = getContent();

  await openWalk();

  expect(getContent()).toBe(expectedContent);
});

test('closing a walk frees its content and keeps its files', async () => {
  const closeWalk = await openWalk();

  await closeWalk();

  expect(getContent()).toBeUndefined();
  expect(getFileSizes(harness)).toEqual(getExpectedFileSizes([firstVersion]));
});

test('an update keeps the old files until the last caller has closed the walk', async () => {
  const closeFirstCaller = await openWalk();
  const closeSecondCaller = await openWalk();
  const secondVersion = await updateWalk();

  await closeFirstCaller();
  expect(getFileSizes(harness)).toEqual(getExpectedFileSizes([firstVersion, secondVersion]));

  await closeSecondCaller();
  expect(getFileSizes(harness)).toEqual(getExpectedFileSizes([secondVersion]));
});

test('a walk that is opened again after an update is the new version', async () => {
  const closeWalk = await openWalk();
  const { directory } = await updateWalk();

  await closeWalk();
  await openWalk();

  expect(getContent()).toMatchObject({ walk: { directory } });
});

test('deleting an open walk removes both of its versions', async () => {
  await openWalk();
  await updateWalk();

  await library.deleteWalk(WALK_ID);

  expect(harness.listFiles()).toEqual([]);
});

test('a walk that cannot be read is missing until it is downloaded again', async () => {
  await harness.fileStore.remove(firstVersion.directory);
  await openWalk();
  expect(getContent()).toEqual({ status: 'missing' });

  await runDownload(library, harness.publishWalk());

  expect(getContent()).toMatchObject({ status: 'ready' });
});
