import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '@/services/PhotoLibrary';

const IS_WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY)).granted,
  async savePhoto(uri) {
    // Reading the returned asset would need read access.
    await Asset.create(uri);
  },
};
