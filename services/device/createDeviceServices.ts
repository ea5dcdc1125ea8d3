import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '@/services/AppServices';
import { createAppServices } from '@/services/createAppServices';

import { appLifecycle } from './appLifecycle';
import { createCatalogueApi } from './catalogueApi';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { locationSource } from './locationSource';
import { mailComposer } from './mailComposer';
import { NativeMapRenderer } from './map/NativeMapRenderer';
import { networkMonitor } from './networkMonitor';
import { packageDownloader } from './packageDownloader';
import { photoLibrary } from './photoLibrary';
import { photoPicker } from './photoPicker';
import { selfieCamera } from './selfieCamera';
import { shareSheet } from './shareSheet';
import { openSqlDatabase } from './sqlDatabase';

export function createDeviceServices(): AppServices {
  const catalogueUrl = process.env.EXPO_PUBLIC_CATALOGUE_URL;
  if (!catalogueUrl)
    throw new Error('EXPO_PUBLIC_CATALOGUE_URL is not set. See docs/releasing.md.');

  return createAppServices({
    appLifecycle,
    catalogueApi: createCatalogueApi(catalogueUrl),
    fileStore,
    haptics,
    keyValueStore: AsyncStorage,
    locationSource,
    mailComposer,
    MapRenderer: NativeMapRenderer,
    networkMonitor,
    openSqlDatabase,
    packageDownloader,
    photoLibrary,
    photoPicker,
    selfieCamera,
    shareSheet,
  });
}
