import type { SimulatedDevice } from '@/dev/simulator/simulatedDevice';
import { waitUntilState } from '@/dev/standIns/waitUntilState';
import type { DeviceAdapters } from '@/services/AppServices';
import type { FileStore } from '@/services/FileStore';

import { getDeliveredBytes, type TestHost } from './testHost';

const TEST_CATALOGUE_URL = 'https://walks.example/catalogue.json';

export type TestNetwork = Pick<DeviceAdapters, 'catalogueApi' | 'packageDownloader'>;

/** Delivers the host's responses without sockets or timers, so it works under a fake clock. */
export function createMemoryNetwork(
  host: TestHost,
  device: SimulatedDevice,
  fileStore: FileStore,
): TestNetwork {
  function sendRequest(url: string) {
    if (device.getState().connectionType === 'none') throw new Error('The device is offline');
    const response = host.respond(url);
    if (response.status !== 200) throw new Error(`GET ${url} returned status ${response.status}`);
    return response;
  }

  return {
    catalogueApi: {
      catalogueUrl: TEST_CATALOGUE_URL,
      fetchCatalogueText: async () =>
        Buffer.from(sendRequest(TEST_CATALOGUE_URL).body).toString('utf8'),
    },
    packageDownloader: {
      async downloadFile({ url, path, signal, onProgress }) {
        const response = sendRequest(url);
        const deliveredBytes = getDeliveredBytes(response);
        const writer = await fileStore.openWriter(path);
        await writer.write(deliveredBytes);
        await writer.close();
        onProgress(deliveredBytes.length);
        if (response.interruption?.kind === 'stall') {
          await waitUntilState(device, ({ connectionType }) => connectionType === 'none', signal);
        }
        if (signal.aborted) throw new Error('The download was aborted');
        if (response.interruption) throw new Error('The connection was lost');
      },
    },
  };
}
