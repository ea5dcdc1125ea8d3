import { VERSION_INCREMENT_PARAMETER } from '@/dev/host/versionIncrement';
import type { SimulatedDevice } from '@/dev/simulator/simulatedDevice';
import type { CatalogueApi } from '@/services/CatalogueApi';
import { createCatalogueApi } from '@/services/device/catalogueApi';
import type { FileStore } from '@/services/FileStore';
import type { PackageDownloader } from '@/services/PackageDownloader';

import { waitUntilState } from './waitUntilState';

/** A download is delivered in this many equal steps, between which it can be slowed or cut. */
const STEP_COUNT = 50;
const INTERRUPTED_STEP_INDEX = 32;
const SLOW_STEP_DELAY_MS = 400;

function assertOnline(device: SimulatedDevice): void {
  if (device.getState().connectionType === 'none')
    throw new Error('The simulated device is offline');
}

/** The phone's adapter, behind the simulated connection. */
export function createBrowserCatalogueApi(
  device: SimulatedDevice,
  catalogueUrl: string,
): CatalogueApi {
  return {
    catalogueUrl,
    async fetchCatalogueText() {
      assertOnline(device);
      const { versionIncrement } = device.getState();
      const query =
        versionIncrement > 0 ? `?${VERSION_INCREMENT_PARAMETER}=${versionIncrement}` : '';
      return createCatalogueApi(catalogueUrl + query).fetchCatalogueText();
    },
  };
}

async function simulateStep(
  device: SimulatedDevice,
  stepIndex: number,
  signal: AbortSignal,
): Promise<void> {
  const { downloadBehaviour } = device.getState();
  if (downloadBehaviour === 'slow')
    await new Promise((resolve) => setTimeout(resolve, SLOW_STEP_DELAY_MS));
  if (stepIndex >= INTERRUPTED_STEP_INDEX) {
    await waitUntilState(
      device,
      (state) => state.downloadBehaviour !== 'stall' || state.connectionType === 'none',
      signal,
    );
    if (device.getState().downloadBehaviour === 'cut')
      throw new Error('The simulated connection was cut');
  }
  signal.throwIfAborted();
  assertOnline(device);
}

export function createBrowserDownloader(
  device: SimulatedDevice,
  fileStore: FileStore,
): PackageDownloader {
  return {
    async downloadFile({ url, path, signal, onProgress }) {
      assertOnline(device);
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      const stepBytes = Math.ceil(bytes.length / STEP_COUNT);
      const writer = await fileStore.openWriter(path);
      try {
        for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
          await simulateStep(device, stepIndex, signal);
          const endOffset = Math.min(bytes.length, (stepIndex + 1) * stepBytes);
          await writer.write(bytes.subarray(stepIndex * stepBytes, endOffset));
          onProgress(endOffset);
        }
      } finally {
        await writer.close();
      }
    },
  };
}
