import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getTestPosition, SELFIE_SPOT_DISTANCE_M } from '@/test/fixtures/testWalk';
import {
  advanceTime,
  emitFix,
  launchOnRouteMap,
  press,
  setDeviceState,
} from '@/test/support/appDriver';
import { loadImages } from '@/test/support/imageDriver';
import type { TestPhone, TestPhoneOptions } from '@/test/support/testPhone';

const PROMPT_NAME = 'Take a selfie: Trilobite';
const FRAME = { width: 300, height: 400 };
const ANIMATION_TIMEOUT_MS = 1000;

const queryPrompt = () => screen.queryByRole('button', { name: PROMPT_NAME });

function standNearSpot(phone: TestPhone, distanceM: number, accM = 5) {
  return emitFix(phone, { ...getTestPosition(SELFIE_SPOT_DISTANCE_M - distanceM), accM });
}

async function openCamera(options?: TestPhoneOptions) {
  const phone = await launchOnRouteMap(options);
  await standNearSpot(phone, 20);
  await press(PROMPT_NAME);
  return phone;
}

async function saveSelfie() {
  loadImages();
  await press('Save to photos');
}

async function measureFrame() {
  fireEvent(screen.getByTestId('selfie-frame'), 'layout', { nativeEvent: { layout: FRAME } });
  await advanceTime();
}

async function getOverlayTransform() {
  await advanceTime(ANIMATION_TIMEOUT_MS);
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('selfie-overlay')).transform);
}

test('acceptance check 11: 20 m from a spot, a photo is saved with the overlay', async () => {
  const phone = await openCamera();
  const { selfieCamera } = phone.adapters;
  const captureView = selfieCamera.captureView;
  const captures: { uri: string; imageUris: string[] }[] = [];
  selfieCamera.captureView = async (viewRef) => {
    const [view] = screen.UNSAFE_root.findAll(({ instance }) => instance === viewRef.current);
    const imageUris = within(view)
      .UNSAFE_getAllByType(Image)
      .map(({ props }) => props.source.uri);
    captures.push({ uri: await captureView(viewRef), imageUris });
    return captures[0].uri;
  };

  await press('Take photo');
  await saveSelfie();

  expect(captures[0].imageUris).toEqual([
    'file:///cache/photo-1.jpg',
    expect.stringMatching(/overlays\/trilobite\.png$/),
  ]);
  expect(phone.getOutputs('savedPhoto')).toEqual([{ kind: 'savedPhoto', uri: captures[0].uri }]);
  expect(screen.getByText('Saved to your photo library')).toBeOnTheScreen();
});

describe('the prompt', () => {
  test('appears only within the spot’s radius', async () => {
    const phone = await launchOnRouteMap();
    await standNearSpot(phone, 31);
    expect(queryPrompt()).toBeNull();
    await standNearSpot(phone, 29);
    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('needs an accuracy of 50 m or better', async () => {
    const phone = await launchOnRouteMap();
    await standNearSpot(phone, 0, 51);
    expect(queryPrompt()).toBeNull();
    await standNearSpot(phone, 0, 50);
    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('needs a fresh fix', async () => {
    const phone = await launchOnRouteMap();
    await standNearSpot(phone, 0);
    await advanceTime(29_000);
    expect(queryPrompt()).toBeOnTheScreen();
    await advanceTime(2000);
    expect(queryPrompt()).toBeNull();
  });

  test('leaves 15 m further out than it appears', async () => {
    const phone = await launchOnRouteMap();
    await standNearSpot(phone, 20);
    await standNearSpot(phone, 44);
    expect(queryPrompt()).toBeOnTheScreen();
    await standNearSpot(phone, 46);
    expect(queryPrompt()).toBeNull();
  });

  test('shrinks to a chip once dismissed', async () => {
    const phone = await launchOnRouteMap();
    await standNearSpot(phone, 20);
    await press('Not now');
    await standNearSpot(phone, 10);
    expect(screen.queryByText('Selfie spot')).toBeNull();
    expect(queryPrompt()).toHaveTextContent(/Selfie$/);
  });
});

describe('the camera', () => {
  test('starts at the front and switches to the back', async () => {
    await openCamera();
    expect(screen.getByTestId('camera-preview-front')).toBeOnTheScreen();
    await press('Use the back camera');
    expect(screen.getByTestId('camera-preview-back')).toBeOnTheScreen();
  });

  test('moves the overlay with a drag', async () => {
    await openCamera();
    await measureFrame();
    const { translateX } = await getOverlayTransform();
    act(() =>
      fireGestureHandler(getByGestureTestId('selfie-pan'), [
        { translationX: 0 },
        { translationX: 0 },
        { translationX: -90 },
      ]),
    );
    expect((await getOverlayTransform()).translateX).toBeCloseTo(translateX - 90);
  });

  test('resizes the overlay with a pinch', async () => {
    await openCamera();
    const { scale } = await getOverlayTransform();
    act(() =>
      fireGestureHandler(getByGestureTestId('selfie-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 1.5 },
      ]),
    );
    expect((await getOverlayTransform()).scale).toBeCloseTo(scale * 1.5);
  });

  test('moves the overlay with a button', async () => {
    await openCamera();
    await measureFrame();
    await press('Move it to the next corner');
    expect((await getOverlayTransform()).translateX).toBeLessThan(0);
  });

  test('resizes the overlay with a button, and keeps its size in the review', async () => {
    await openCamera();
    const { scale } = await getOverlayTransform();
    await press('Make it larger');
    await advanceTime(ANIMATION_TIMEOUT_MS);
    await press('Take photo');
    expect((await getOverlayTransform()).scale).toBeCloseTo(scale * 1.25);
  });

  test('cannot save until the photo and overlay have loaded', async () => {
    await openCamera();
    await press('Take photo');
    expect(screen.getByRole('button', { name: 'Save to photos' })).toBeDisabled();
  });

  test.each(['Your photo', 'Trilobite'])('says so when the image "%s" cannot load', async (alt) => {
    await openCamera();
    await press('Take photo');
    fireEvent(
      screen.UNSAFE_getAllByType(Image).find(({ props }) => props.alt === alt)!,
      'error',
    );
    await advanceTime();
    expect(screen.getByText(/^The picture couldn’t be shown/)).toBeOnTheScreen();
  });
});

describe('no copy stays in the app', () => {
  test('after saving', async () => {
    const phone = await openCamera();
    const storedPaths = [...phone.fileStore.files.keys()];
    await press('Take photo');
    await saveSelfie();
    expect(phone.fileStore.temporaryFiles.size).toBe(0);
    expect([...phone.fileStore.files.keys()]).toEqual(storedPaths);
  });

  test.each(['Retake', 'Close'])('after %s in the review', async (buttonName) => {
    const phone = await openCamera();
    await press('Take photo');
    expect(phone.fileStore.temporaryFiles.size).toBe(1);
    await press(buttonName);
    expect(phone.fileStore.temporaryFiles.size).toBe(0);
  });
});

describe('refusals', () => {
  test('a refused camera links to the system settings', async () => {
    const phone = await openCamera({ deviceState: { allowsCamera: false } });
    expect(screen.getByText('The camera is switched off')).toBeOnTheScreen();
    await press('Open settings');
    expect(phone.getOutputs('systemSettings')).toHaveLength(1);
  });

  test('the camera opens on Retry once it is allowed', async () => {
    const phone = await openCamera({ deviceState: { allowsCamera: false } });
    await setDeviceState(phone, { allowsCamera: true });
    await press('Retry');
    expect(screen.getByTestId('camera-preview-front')).toBeOnTheScreen();
  });

  test('a refused library keeps the selfie until it can be saved', async () => {
    const phone = await openCamera({ deviceState: { allowsPhotoLibrary: false } });
    await press('Take photo');
    await saveSelfie();
    expect(screen.getByText('Your selfie isn’t saved yet')).toBeOnTheScreen();

    await setDeviceState(phone, { allowsPhotoLibrary: true });
    await press('Back to the selfie');
    await saveSelfie();
    expect(phone.getOutputs('savedPhoto')).toHaveLength(1);
  });
});
