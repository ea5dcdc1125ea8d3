import { Image } from 'expo-image';
import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SimulatedDevice } from '@/dev/simulator/simulatedDevice';
import type { CameraPreviewProps, SelfieCamera } from '@/services/SelfieCamera';

import { captureTestPicture, getTestPictureUri } from './testPicture';

function TestPicturePreview({ ref, facing, onReady }: CameraPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: () => captureTestPicture(facing) }));
  return (
    <Image
      source={getTestPictureUri(facing)}
      onLoad={() => onReady()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createBrowserSelfieCamera(device: SimulatedDevice): SelfieCamera {
  return {
    requestPermission: async () => device.getState().allowsCamera,
    Preview: TestPicturePreview,
    captureView: (viewRef) => captureRef(viewRef, { format: 'jpg', result: 'data-uri' }),
    // A data URI has no file to delete.
    discardPhoto: async () => undefined,
  };
}
