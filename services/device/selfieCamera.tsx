import { Camera, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CameraPreviewProps, SelfieCamera } from '@/services/SelfieCamera';

import { deleteFileIfPresent } from './documentFile';

const JPEG_QUALITY = 0.92;

function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({
        quality: JPEG_QUALITY,
        exif: false,
      });
      if (!picture) throw new Error('takePhoto was called while the camera was not mounted');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      // iOS reports readiness only when a view starts its session, not when `facing` changes.
      key={facing}
      ref={cameraRef}
      facing={facing}
      mirror={facing === 'front'}
      onCameraReady={() => onReady()}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A selfie under review stays in expo-camera's cache directory if the app is killed. */
export async function discardAbandonedPhotos(): Promise<void> {
  const cameraDirectory = new Directory(Paths.cache, 'Camera');
  if (cameraDirectory.exists) cameraDirectory.delete();
}

export const selfieCamera: SelfieCamera = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
  async captureView(viewRef) {
    const location = await captureRef(viewRef, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      result: 'tmpfile',
    });
    // iOS returns a path, and Android a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },
  discardPhoto: async (uri) => deleteFileIfPresent(new File(uri)),
};
