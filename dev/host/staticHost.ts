import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { CATALOGUE_FILE } from '@/utils/walkPackage/packageLayout';
import { entryNameSchema } from '@/utils/walkPackage/primitiveSchemas';

import { readNewerArchive, readNewerCatalogue } from './newerVersions';
import { VERSION_INCREMENT_PARAMETER } from './versionIncrement';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface StaticHost {
  /** On the loopback address. */
  catalogueUrl: string;
  close(): void;
}

/** Serves the catalogue and archives only, so that no other file in `directory` is exposed. */
async function readResponseBody(directory: string, url: URL): Promise<Uint8Array | string> {
  const fileName = entryNameSchema.parse(url.pathname.slice(1));
  const isCatalogue = fileName === CATALOGUE_FILE;
  if (!isCatalogue && !fileName.endsWith('.zip'))
    throw new Error(`Not a published file: ${fileName}`);

  const path = join(directory, fileName);
  const versionIncrement = Number(url.searchParams.get(VERSION_INCREMENT_PARAMETER));
  if (!versionIncrement) return readFile(path);
  return isCatalogue
    ? JSON.stringify(await readNewerCatalogue(directory, versionIncrement))
    : (await readNewerArchive(path, versionIncrement)).archive;
}

/** A `port` of 0 picks a free one. */
export async function startStaticHost(
  directory: string,
  port: number,
  address = LOOPBACK_ADDRESS,
): Promise<StaticHost> {
  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Cache-Control');
    response.setHeader('Cache-Control', 'no-store');
    try {
      response.end(await readResponseBody(directory, new URL(request.url ?? '/', 'http://host')));
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(port, address), 'listening');
  return {
    catalogueUrl: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}/${CATALOGUE_FILE}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
