import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { createRef } from 'react';
import { captureRef } from 'react-native-view-shot';

import { photoLibrary } from '../photoLibrary';
import { photoPicker } from '../photoPicker';
import { discardAbandonedPhotos, selfieCamera } from '../selfieCamera';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/fakeExpoFileSystem'));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

describe('the photo picker', () => {
  const pickedFile = new File(Paths.document, 'picked.heic');
  const pickedResult = {
    canceled: false,
    assets: [{ uri: pickedFile.uri, width: 3000, height: 4000 }],
  };
  const resize = jest.fn();

  beforeEach(() => {
    pickedFile.create({ overwrite: true });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(pickedResult);
    ImageManipulator.manipulate.mockReturnValue({
      resize,
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `file:///cache/converted.${format}` }),
      }),
    });
  });

  test('converts a HEIC photo to a smaller JPEG', async () => {
    expect(await photoPicker.pickPhoto('library')).toEqual({
      status: 'picked',
      uri: 'file:///cache/converted.jpeg',
    });
    expect(resize).toHaveBeenCalledWith({ height: 2048 });
  });

  test('leaves no copy of the original', async () => {
    await photoPicker.pickPhoto('library');
    expect(pickedFile.exists).toBe(false);
  });

  test('reports a cancellation', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  test('reports a refused camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  test.each([
    [pickedResult, 'file:///cache/converted.jpeg'],
    [{ code: 'ERR', message: 'failed' }, null],
    [null, null],
  ])('recovers pending result %#', async (result, expectedUri) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await photoPicker.getPendingPhotoUri()).toBe(expectedUri);
  });
});

describe('the photo library', () => {
  test('asks for write-only access', async () => {
    MediaLibrary.requestPermissionsAsync.mockImplementation(async (isWriteOnly) => ({
      granted: isWriteOnly,
    }));
    expect(await photoLibrary.requestPermission()).toBe(true);
  });

  test('saves through Asset.create', async () => {
    await photoLibrary.savePhoto('file:///cache/selfie.jpg');
    expect(MediaLibrary.Asset.create).toHaveBeenCalledWith('file:///cache/selfie.jpg');
  });
});

describe('the selfie camera', () => {
  test.each([
    ['front', true],
    ['back', false],
  ])('facing %s has mirror %s', (facing, mirror) => {
    render(
      <selfieCamera.Preview
        ref={createRef()}
        facing={facing}
        onReady={jest.fn()}
        onError={jest.fn()}
      />,
    );
    expect(screen.root.props).toMatchObject({ facing, mirror });
  });

  test('takes a photo without EXIF data', async () => {
    const ref = createRef();
    const takePictureAsync = async ({ exif }) => ({ uri: exif ? 'with-exif.jpg' : 'plain.jpg' });
    render(
      <selfieCamera.Preview ref={ref} facing="front" onReady={jest.fn()} onError={jest.fn()} />,
      {
        createNodeMock: () => ({ takePictureAsync }),
      },
    );
    expect(await ref.current.takePhoto()).toBe('plain.jpg');
  });

  test.each(['/tmp/capture.jpg', 'file:///tmp/capture.jpg'])(
    'returns a URI for the capture %s',
    async (location) => {
      captureRef.mockResolvedValue(location);
      expect(await selfieCamera.captureView(createRef())).toBe('file:///tmp/capture.jpg');
    },
  );

  test('discards a photo that a kill left in the cache', async () => {
    const photo = new File(Paths.cache, 'Camera/abandoned.jpg');
    photo.create({ intermediates: true });
    await discardAbandonedPhotos();
    expect(photo.exists).toBe(false);
  });

  test('discards a photo twice without an error', async () => {
    const photo = new File(Paths.document, 'selfie.jpg');
    photo.create({});
    await selfieCamera.discardPhoto(photo.uri);
    await selfieCamera.discardPhoto(photo.uri);
    expect(photo.exists).toBe(false);
  });
});
