import type { SimulatedDevice } from '@/dev/simulator/simulatedDevice';
import type { PhotoPicker, PhotoPickerResult } from '@/services/PhotoPicker';

import { captureTestPicture } from './testPicture';

function pickFile(): Promise<PhotoPickerResult> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/jpeg',
    });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' },
      );
    };
    input.click();
  });
}

export function createBrowserPhotoPicker(device: SimulatedDevice): PhotoPicker {
  return {
    async pickPhoto(source) {
      if (source === 'library') return pickFile();
      if (!device.getState().allowsCamera) return { status: 'denied' };
      return { status: 'picked', uri: await captureTestPicture('back') };
    },
    getPendingPhotoUri: async () => null,
  };
}
