import { once } from 'node:events';
import { createServer, get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { FileStore } from '@/services/FileStore';

import type { TestNetwork } from './memoryNetwork';
import { getDeliveredBytes, type TestHost } from './testHost';

function sendRequest(url: string, signal?: AbortSignal) {
  return new Promise<IncomingMessage>((resolve, reject) => {
    const request = get(url, { agent: false }, (response) => {
      if (response.statusCode === 200) resolve(response);
      else request.destroy(new Error(`GET ${url} returned status ${response.statusCode}`));
    });
    request.on('error', reject);
    signal?.addEventListener('abort', () => request.destroy(new Error('The download was aborted')));
  });
}

/** Delivers the host's responses over real HTTP on 127.0.0.1. Call `close` after the test. */
export async function startLoopbackNetwork(
  host: TestHost,
  fileStore: FileStore,
): Promise<TestNetwork & { close(): void }> {
  const server = createServer((request, response) => {
    const hostResponse = host.respond(request.url ?? '');
    response.writeHead(hostResponse.status, { 'Content-Length': hostResponse.body.length });
    response.write(getDeliveredBytes(hostResponse), () => {
      if (!hostResponse.interruption) response.end();
      else if (hostResponse.interruption.kind === 'cut') response.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const catalogueUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/catalogue.json`;

  return {
    catalogueApi: {
      catalogueUrl,
      fetchCatalogueText: async () =>
        Buffer.concat(await (await sendRequest(catalogueUrl)).toArray()).toString('utf8'),
    },
    packageDownloader: {
      async downloadFile({ url, path, signal, onProgress }) {
        const response = await sendRequest(url, signal);
        const writer = await fileStore.openWriter(path);
        let receivedBytes = 0;
        for await (const chunk of response) {
          await writer.write(chunk);
          receivedBytes += chunk.length;
          onProgress(receivedBytes);
        }
        await writer.close();
      },
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
