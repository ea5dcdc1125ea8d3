import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DraftRepository } from '@/services/database/draftRepository';
import type { FileStore } from '@/services/FileStore';
import type { PhotoPicker, PhotoPickerResult, PhotoSource } from '@/services/PhotoPicker';
import { createTaskQueue } from '@/utils/async/taskQueue';
import { createId } from '@/utils/id/createId';

import { isBlankDraft, type ProblemDraft } from './draft';

const PHOTO_DIRECTORY = 'drafts';

export interface DraftState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. Includes blank drafts, which exist only in memory. */
  drafts: ProblemDraft[];
  /** The drafts whose last write failed. */
  unsavedDraftIds: string[];
}

export interface DraftManager {
  store: Pick<StoreApi<DraftState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Also attaches a photo that was picked while the app was destroyed. Never rejects. */
  loadDrafts(): Promise<void>;
  /** Applies `changes` in memory at once, then writes. A failed write sets `unsavedDraftIds`. */
  updateDraft(draft: ProblemDraft, changes: Partial<ProblemDraft>): Promise<void>;
  pickPhoto(draft: ProblemDraft, source: PhotoSource): Promise<PhotoPickerResult['status']>;
  deleteDraft(draftId: string): Promise<void>;
  /** Keeps the photo until the next launch, because the receiving app may still be reading it. */
  deleteSentDraft(draft: ProblemDraft): Promise<void>;
}

interface DraftManagerDependencies {
  draftRepository: DraftRepository;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
}

export function createDraftManager({
  draftRepository,
  fileStore,
  photoPicker,
}: DraftManagerDependencies): DraftManager {
  const enqueueTask = createTaskQueue();
  const store = createStore<DraftState>(() => ({
    status: 'loading',
    drafts: [],
    unsavedDraftIds: [],
  }));
  const sentDrafts: ProblemDraft[] = [];

  function findDraft(draftId: string): ProblemDraft | undefined {
    return store.getState().drafts.find(({ id }) => id === draftId);
  }

  function applyChanges(draft: ProblemDraft, changes: Partial<ProblemDraft>): void {
    const { drafts } = store.getState();
    store.setState({
      drafts: (findDraft(draft.id) ? drafts : [draft, ...drafts]).map((candidate) =>
        candidate.id === draft.id ? { ...candidate, ...changes } : candidate,
      ),
    });
  }

  async function writeDraft(draftId: string): Promise<void> {
    const draft = findDraft(draftId);
    if (!draft) return;
    const otherIds = store.getState().unsavedDraftIds.filter((id) => id !== draftId);
    try {
      if (isBlankDraft(draft)) await draftRepository.deleteDraft(draftId);
      else await draftRepository.saveDraft(draft);
      store.setState({ unsavedDraftIds: otherIds });
    } catch {
      store.setState({ unsavedDraftIds: [...otherIds, draftId] });
    }
  }

  /** Keeps each photo that a stored, in-memory or sent draft refers to. */
  async function removeOrphanPhotos(): Promise<void> {
    try {
      const storedDrafts = await draftRepository.listDrafts();
      const drafts = [...storedDrafts, ...store.getState().drafts, ...sentDrafts];
      const referencedPaths = new Set(drafts.map(({ photoPath }) => photoPath));
      for (const name of await fileStore.listDirectory(PHOTO_DIRECTORY)) {
        const path = `${PHOTO_DIRECTORY}/${name}`;
        if (!referencedPaths.has(path)) await fileStore.remove(path);
      }
    } catch {
      // The next launch repeats the clean-up, and the user's action has already succeeded.
    }
  }

  /** Attaches the photo, if one is picked, and ends the draft's wait for it in every case. */
  async function receivePhoto(
    draft: ProblemDraft,
    getResult: () => Promise<PhotoPickerResult>,
  ): Promise<PhotoPickerResult['status']> {
    try {
      const result = await getResult();
      if (result.status === 'picked') await enqueueTask(() => importPhoto(draft, result.uri));
      return result.status;
    } finally {
      await updateDraft(draft, { isAwaitingPhoto: false });
    }
  }

  async function importPhoto(draft: ProblemDraft, uri: string): Promise<void> {
    // A new name for each photo, because image views cache by URI.
    const photoPath = `${PHOTO_DIRECTORY}/${createId()}.jpg`;
    await fileStore.importFile(uri, photoPath);
    applyChanges(draft, { photoPath });
  }

  async function getPendingResult(): Promise<PhotoPickerResult> {
    const uri = await photoPicker.getPendingPhotoUri();
    return uri === null ? { status: 'cancelled' } : { status: 'picked', uri };
  }

  function updateDraft(draft: ProblemDraft, changes: Partial<ProblemDraft>): Promise<void> {
    applyChanges(draft, changes);
    return enqueueTask(async () => {
      await writeDraft(draft.id);
      if ('photoPath' in changes || 'isAwaitingPhoto' in changes) await removeOrphanPhotos();
    });
  }

  function deleteDraft(draftId: string): Promise<void> {
    return enqueueTask(async () => {
      await draftRepository.deleteDraft(draftId);
      store.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }));
      await removeOrphanPhotos();
    });
  }

  return {
    store,
    updateDraft,
    deleteDraft,

    async loadDrafts() {
      try {
        const storedDrafts = await enqueueTask(() => draftRepository.listDrafts());
        const newDrafts = storedDrafts.filter(({ id }) => !findDraft(id));
        store.setState(({ drafts }) => ({ status: 'ready', drafts: [...drafts, ...newDrafts] }));
        for (const draft of newDrafts.filter(({ isAwaitingPhoto }) => isAwaitingPhoto)) {
          await receivePhoto(draft, getPendingResult);
        }
        await enqueueTask(removeOrphanPhotos);
      } catch {
        store.setState({ status: 'failed' });
      }
    },

    async pickPhoto(draft, source) {
      await updateDraft(draft, { isAwaitingPhoto: true });
      return receivePhoto(draft, () => photoPicker.pickPhoto(source));
    },

    deleteSentDraft(draft) {
      sentDrafts.push(draft);
      return deleteDraft(draft.id);
    },
  };
}
