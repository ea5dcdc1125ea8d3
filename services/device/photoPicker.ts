import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { PhotoPicker } from '@/services/PhotoPicker';

import { deleteFileIfPresent } from './documentFile';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

/**
 * The picker can return HEIC or PNG at full size, with the original's EXIF data. Re-encoding
 * gives a small JPEG without metadata, which any mail client can open.
 */
async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // `uri` is the picker's own copy in the cache directory, never the original.
  deleteFileIfPresent(new File(uri));
  return jpeg.uri;
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
      return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const result = await launchPicker({ mediaTypes: 'images' });
    return result.canceled
      ? { status: 'cancelled' }
      : { status: 'picked', uri: await convertToJpeg(result.assets[0]) };
  },
  async getPendingPhotoUri() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && result.assets ? convertToJpeg(result.assets[0]) : null;
  },
};
