import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { SimulatedDevice } from '@/dev/simulator/simulatedDevice';
import type { PhotoPicker } from '@/services/PhotoPicker';
import type { CameraPreviewProps, SelfieCamera } from '@/services/SelfieCamera';

import type { MemoryFileStore } from './memoryFileStore';

/** Every photo is an entry of `fileStore.temporaryFiles` until it is imported or discarded. */
export function createFakeCamera(device: SimulatedDevice, { temporaryFiles }: MemoryFileStore) {
  let fileCount = 0;

  function createTemporaryPhoto(name: string) {
    const uri = `file:///cache/${name}-${++fileCount}.jpg`;
    temporaryFiles.set(uri, Buffer.from(uri));
    return uri;
  }

  function Preview({ ref, facing, onReady }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => createTemporaryPhoto('photo') }));
    useEffect(() => onReady(), [onReady]);
    return <View testID={`camera-preview-${facing}`} />;
  }

  const selfieCamera: SelfieCamera = {
    requestPermission: async () => device.getState().allowsCamera,
    Preview,
    captureView: async () => createTemporaryPhoto('capture'),
    discardPhoto: async (uri) => void temporaryFiles.delete(uri),
  };

  const photoPicker: PhotoPicker = {
    pickPhoto: async (source) =>
      source === 'camera' && !device.getState().allowsCamera
        ? { status: 'denied' }
        : { status: 'picked', uri: createTemporaryPhoto('picked') },
    getPendingPhotoUri: async () => null,
  };

  return { selfieCamera, photoPicker };
}
