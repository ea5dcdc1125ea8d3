import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoLibrary } from '@/services/PhotoLibrary';
import type { SelfieCamera } from '@/services/SelfieCamera';

export type SelfieState =
  | { step: 'camera' | 'capturing' | 'saved' }
  | { step: 'review' | 'saving' | 'libraryRefused'; photoUri: string };

export type SelfieFailure = 'captureFailed' | 'saveFailed' | 'discardFailed';

/** Resolves with the URI of a new temporary file, which the session then owns and deletes. */
type CreatePhoto = () => Promise<string>;

export interface SelfieSession {
  stateStore: StoreApi<SelfieState>;
  capture(takePhoto: CreatePhoto): Promise<void>;
  /** A failure or refusal keeps the photo, so that saving can be tried again. */
  save(composePhoto: CreatePhoto): Promise<void>;
  returnToReview(): void;
  /** Deletes the photo, including one that is still being taken, and returns to the camera. */
  reset(): void;
}

interface SelfieSessionOptions {
  selfieCamera: Pick<SelfieCamera, 'discardPhoto'>;
  photoLibrary: PhotoLibrary;
  onFailure(failure: SelfieFailure): void;
}

/** The steps from camera to photo library. No temporary file outlives the step that needs it. */
export function createSelfieSession({
  selfieCamera,
  photoLibrary,
  onFailure,
}: SelfieSessionOptions): SelfieSession {
  const stateStore = createStore<SelfieState>(() => ({ step: 'camera' }));

  function discardPhoto(uri: string): Promise<void> {
    return selfieCamera.discardPhoto(uri).catch(() => onFailure('discardFailed'));
  }

  function setState(state: SelfieState): void {
    const previousState = stateStore.getState();
    stateStore.setState(state, true);
    if ('photoUri' in previousState && !('photoUri' in state)) {
      void discardPhoto(previousState.photoUri);
    }
  }

  async function capture(takePhoto: CreatePhoto): Promise<void> {
    if (stateStore.getState().step !== 'camera') return;
    const capturingState: SelfieState = { step: 'capturing' };
    setState(capturingState);
    const photoUri = await takePhoto().catch(() => null);

    if (stateStore.getState() !== capturingState) {
      if (photoUri !== null) await discardPhoto(photoUri);
    } else if (photoUri === null) {
      setState({ step: 'camera' });
      onFailure('captureFailed');
    } else {
      setState({ step: 'review', photoUri });
    }
  }

  async function writeToLibrary(composePhoto: CreatePhoto): Promise<'saved' | 'libraryRefused'> {
    if (!(await photoLibrary.requestPermission())) return 'libraryRefused';
    const composedUri = await composePhoto();
    try {
      await photoLibrary.savePhoto(composedUri);
      return 'saved';
    } finally {
      await discardPhoto(composedUri);
    }
  }

  async function save(composePhoto: CreatePhoto): Promise<void> {
    const state = stateStore.getState();
    if (state.step !== 'review') return;
    const savingState: SelfieState = { ...state, step: 'saving' };
    setState(savingState);
    const step = await writeToLibrary(composePhoto).catch(() => {
      onFailure('saveFailed');
      return 'review' as const;
    });
    if (stateStore.getState() !== savingState) return;
    setState(step === 'saved' ? { step } : { ...state, step });
  }

  function returnToReview(): void {
    const state = stateStore.getState();
    if (state.step === 'libraryRefused') setState({ ...state, step: 'review' });
  }

  return { stateStore, capture, save, returnToReview, reset: () => setState({ step: 'camera' }) };
}
