import { createAppDatabase } from '@/services/database/appDatabase';
import { createDraftRepository } from '@/services/database/draftRepository';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { openMemorySqlDatabase } from '@/test/fakes/memorySqlDatabase';
import { createTestWalk } from '@/test/fixtures/testWalk';
import { createPoint } from '@/test/support/trackFixtures';

import { createDraft } from '../draft';
import { createDraftManager } from '../draftManager';

const draft = createDraft(createTestWalk(), { fix: createPoint(100), status: 'good' });

let sqlDatabase, draftRepository, fileStore, photoPicker, manager;

function createTemporaryPhoto() {
  fileStore.temporaryFiles.set('file:///cache/photo.jpg', Uint8Array.of(1));
  return 'file:///cache/photo.jpg';
}

async function launchManager() {
  manager = createDraftManager({ draftRepository, fileStore, photoPicker });
  await manager.loadDrafts();
}

async function readPhotoPaths() {
  return (await draftRepository.listDrafts()).flatMap(({ photoPath }) => photoPath ?? []);
}

beforeEach(async () => {
  sqlDatabase = await openMemorySqlDatabase();
  draftRepository = createDraftRepository(createAppDatabase(async () => sqlDatabase));
  fileStore = createMemoryFileStore();
  photoPicker = {
    pickPhoto: jest.fn(async () => ({ status: 'picked', uri: createTemporaryPhoto() })),
    getPendingPhotoUri: jest.fn(async () => null),
  };
  await launchManager();
});

it('restores every field after a relaunch', async () => {
  const changes = { category: 'signage', text: `It's "gone"; DROP TABLE 🌳\n` };
  await manager.updateDraft(draft, changes);

  await launchManager();

  expect(manager.store.getState().drafts).toEqual([{ ...draft, ...changes }]);
});

it('stores no draft once its only text is erased', async () => {
  await manager.updateDraft(draft, { text: 'A' });

  await manager.updateDraft(draft, { text: '' });

  expect(await draftRepository.listDrafts()).toEqual([]);
});

it('stores no draft when the picker is cancelled on an empty form', async () => {
  photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

  await manager.pickPhoto(draft, 'library');

  expect(await draftRepository.listDrafts()).toEqual([]);
});

it('attaches the photo that was picked while the app was killed', async () => {
  await new Promise((resolve) => {
    photoPicker.pickPhoto.mockImplementation(() => new Promise(() => resolve()));
    void manager.pickPhoto(draft, 'camera');
  });
  photoPicker.getPendingPhotoUri.mockResolvedValue(createTemporaryPhoto());

  await launchManager();

  expect(await readPhotoPaths()).toEqual([expect.stringMatching(/^drafts\/.+\.jpg$/)]);
});

it('stops waiting for a photo that cannot be imported', async () => {
  photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', uri: 'file:///cache/missing.jpg' });

  await expect(manager.pickPhoto(draft, 'camera')).rejects.toThrow('does not exist');

  expect(manager.store.getState().drafts[0].isAwaitingPhoto).toBe(false);
});

it.each([
  ['replaced', 1, () => manager.pickPhoto(draft, 'library')],
  ['removed', 0, () => manager.updateDraft(draft, { photoPath: null })],
  ['deleted with its draft', 0, () => manager.deleteDraft(draft.id)],
])('leaves no orphan file when a photo is %s', async (_, expectedCount, runAction) => {
  await manager.pickPhoto(draft, 'camera');

  await runAction();

  expect([...fileStore.files.keys()]).toEqual(await readPhotoPaths());
  expect(fileStore.files.size).toBe(expectedCount);
});

describe('the photo of a sent draft', () => {
  beforeEach(async () => {
    await manager.pickPhoto(draft, 'camera');
    await manager.deleteSentDraft(manager.store.getState().drafts[0]);
  });

  it('stays for the mail app to read', () => {
    expect(fileStore.files.size).toBe(1);
  });

  it('is removed at the next launch', async () => {
    await launchManager();

    expect(fileStore.files.size).toBe(0);
  });
});

it('removes at launch a photo that no draft refers to', async () => {
  fileStore.files.set('drafts/orphan.jpg', Uint8Array.of(1));

  await launchManager();

  expect(fileStore.files.size).toBe(0);
});

it('keeps the photos when the drafts cannot be read', async () => {
  await manager.pickPhoto(draft, 'camera');
  jest.spyOn(draftRepository, 'listDrafts').mockRejectedValue(new Error('Locked'));

  await launchManager();

  expect([manager.store.getState().status, fileStore.files.size]).toEqual(['failed', 1]);
});

describe('a failed write', () => {
  beforeEach(async () => {
    await sqlDatabase.executeScript('PRAGMA query_only = true');
    await manager.updateDraft(draft, { text: 'A fallen oak' });
  });

  it('is reported', () => {
    expect(manager.store.getState().unsavedDraftIds).toEqual([draft.id]);
  });

  it('is repeated with the next edit', async () => {
    await sqlDatabase.executeScript('PRAGMA query_only = false');

    await manager.updateDraft(draft, { category: 'blocked' });

    expect(await draftRepository.listDrafts()).toMatchObject([{ text: 'A fallen oak' }]);
  });
});
