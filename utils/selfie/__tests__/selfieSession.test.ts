import { createSelfieSession } from '../selfieSession';

function createHarness() {
  const temporaryUris = new Set<string>();
  const photoLibrary = {
    requestPermission: jest.fn(async () => true),
    savePhoto: jest.fn(async (_uri: string) => undefined),
  };
  const discardPhoto = jest.fn(async (uri: string) => void temporaryUris.delete(uri));
  const onFailure = jest.fn();
  const session = createSelfieSession({ selfieCamera: { discardPhoto }, photoLibrary, onFailure });
  const createFile = (uri: string) => async () => {
    temporaryUris.add(uri);
    return uri;
  };
  return {
    session,
    temporaryUris,
    photoLibrary,
    discardPhoto,
    onFailure,
    capture: () => session.capture(createFile('photo')),
    save: () => session.save(createFile('composition')),
    getStep: () => session.stateStore.getState().step,
  };
}

test('a failed capture returns to the camera and is reported', async () => {
  const { session, onFailure, getStep } = createHarness();
  await session.capture(() => Promise.reject(new Error('Camera is busy')));
  expect(getStep()).toBe('camera');
  expect(onFailure).toHaveBeenCalledWith('captureFailed');
});

test('a photo that arrives after a reset is deleted', async () => {
  const { session, capture, temporaryUris, getStep } = createHarness();
  const pendingCapture = capture();
  session.reset();
  await pendingCapture;
  expect(temporaryUris.size).toBe(0);
  expect(getStep()).toBe('camera');
});

test('a failed save keeps the photo for review and deletes the composition', async () => {
  const { capture, save, photoLibrary, temporaryUris, onFailure, getStep } = createHarness();
  photoLibrary.savePhoto.mockRejectedValue(new Error('No space left on device'));
  await capture();
  await save();
  expect(getStep()).toBe('review');
  expect([...temporaryUris]).toEqual(['photo']);
  expect(onFailure).toHaveBeenCalledWith('saveFailed');
});

test('a second save during the first adds no second photo', async () => {
  const { capture, save, photoLibrary } = createHarness();
  await capture();
  await Promise.all([save(), save()]);
  expect(photoLibrary.savePhoto).toHaveBeenCalledTimes(1);
});

test('a reset during a save leaves no file', async () => {
  const { session, capture, save, temporaryUris } = createHarness();
  await capture();
  const pendingSave = save();
  session.reset();
  await pendingSave;
  expect(temporaryUris.size).toBe(0);
});

test('a failed deletion is reported without undoing the save', async () => {
  const { capture, save, discardPhoto, onFailure, getStep } = createHarness();
  discardPhoto.mockRejectedValueOnce(new Error('Permission denied'));
  await capture();
  await save();
  expect(getStep()).toBe('saved');
  expect(onFailure.mock.calls).toEqual([['discardFailed']]);
});
