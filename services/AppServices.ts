import type { Recorder } from '@/utils/recording/recorder';

import type { AppLifecycle } from './AppLifecycle';
import type { CatalogueApi } from './CatalogueApi';
import type { AppDatabase } from './database/appDatabase';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { LocationSource } from './LocationSource';
import type { MailComposer } from './MailComposer';
import type { MapRenderer } from './MapRenderer';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PackageDownloader } from './PackageDownloader';
import type { PhotoLibrary } from './PhotoLibrary';
import type { PhotoPicker } from './PhotoPicker';
import type { SelfieCamera } from './SelfieCamera';
import type { ShareSheet } from './ShareSheet';
import type { SqlDatabase } from './SqlDatabase';

/** One implementation of each device capability. Each entry point supplies its own. */
export interface DeviceAdapters {
  appLifecycle: AppLifecycle;
  catalogueApi: CatalogueApi;
  fileStore: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  locationSource: LocationSource;
  mailComposer: MailComposer;
  MapRenderer: MapRenderer;
  networkMonitor: NetworkMonitor;
  openSqlDatabase(): Promise<SqlDatabase>;
  packageDownloader: PackageDownloader;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  selfieCamera: SelfieCamera;
  shareSheet: ShareSheet;
}

/** The adapters, and the two objects that the UI shares with the background location task. */
export interface AppServices extends Omit<DeviceAdapters, 'openSqlDatabase'> {
  database: AppDatabase;
  recorder: Recorder;
}
