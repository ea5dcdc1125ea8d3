import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';

import { openBrowserFileStore, STORED_FILE_PREFIX } from '@/dev/standIns/browserFileStore';
import { createBrowserCatalogueApi, createBrowserDownloader } from '@/dev/standIns/browserNetwork';
import { createBrowserPhotoPicker } from '@/dev/standIns/browserPhotoPicker';
import { createBrowserSelfieCamera } from '@/dev/standIns/browserSelfieCamera';
import { openBrowserSqlDatabase } from '@/dev/standIns/browserSqlDatabase';
import { BrowserMapRenderer } from '@/dev/standIns/map/BrowserMapRenderer';
import { createSimulatedAdapters } from '@/dev/standIns/simulatedAdapters';
import type { AppServices } from '@/services/AppServices';
import { createAppServices } from '@/services/createAppServices';
import type { MapRenderer } from '@/services/MapRenderer';
import { GLYPH_TEMPLATE } from '@/utils/walkPackage/packageLayout';

import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import { startSimulatedWalker, type SimulatedWalker } from './simulatedWalker';

export interface Simulator {
  device: SimulatedDevice;
  walker: SimulatedWalker;
}

declare global {
  interface Window {
    /** Lets the browser tests and screenshots do what the panel does. */
    simulator: Simulator;
  }
}

/** The simulator learns which walk is open from the directory that the map reads. */
function createWalkReportingRenderer(walker: SimulatedWalker): MapRenderer {
  return function WalkReportingRenderer(props) {
    const directory = props.baseStyle.glyphs?.slice(
      STORED_FILE_PREFIX.length,
      -`/${GLYPH_TEMPLATE}`.length,
    );
    useEffect(() => {
      if (directory) void walker.openWalk(directory);
    }, [directory]);
    return <BrowserMapRenderer {...props} />;
  };
}

export async function createPreview(
  catalogueUrl: string,
): Promise<{ services: AppServices; simulator: Simulator }> {
  const device = createSimulatedDevice();
  const simulatedAdapters = createSimulatedAdapters(device);
  const walker = startSimulatedWalker(simulatedAdapters.locationSource);
  const fileStore = await openBrowserFileStore(device);

  const services = createAppServices({
    ...simulatedAdapters,
    catalogueApi: createBrowserCatalogueApi(device, catalogueUrl),
    fileStore,
    keyValueStore: AsyncStorage,
    MapRenderer: createWalkReportingRenderer(walker),
    openSqlDatabase: () => openBrowserSqlDatabase(device),
    packageDownloader: createBrowserDownloader(device, fileStore),
    photoPicker: createBrowserPhotoPicker(device),
    selfieCamera: createBrowserSelfieCamera(device),
  });
  services.locationSource.defineBackgroundTask(services.recorder.storeFixes);

  window.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape') simulatedAdapters.appLifecycle.pressBackButton();
  });

  return { services, simulator: { device, walker } };
}
