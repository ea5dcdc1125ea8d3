import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { program } from 'commander';

import { startMetroServer } from '@/dev/host/metroServer';
import { LOOPBACK_ADDRESS, startStaticHost } from '@/dev/host/staticHost';
import { ensureSampleCatalogue } from '@/dev/sample/ensureSampleCatalogue';
import { CATALOGUE_FILE } from '@/utils/walkPackage/packageLayout';

const ALL_ADDRESSES = '0.0.0.0';

interface Options {
  catalogue?: string;
  lan?: boolean;
  port: number;
  hostPort: number;
}

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

async function startPreview({ catalogue, lan, port, hostPort }: Options): Promise<void> {
  if (catalogue && !existsSync(join(catalogue, CATALOGUE_FILE))) {
    throw new Error(
      `${catalogue} has no ${CATALOGUE_FILE}. Pass the --output directory of the publisher.`,
    );
  }
  const getCatalogueUrl = (address: string): string =>
    `http://${address}:${hostPort}/${CATALOGUE_FILE}`;

  const metro = startMetroServer(port, getCatalogueUrl(LOOPBACK_ADDRESS));
  metro.process.once('exit', (exitCode) => process.exit(exitCode ?? 1));

  // Metro compiles in its own process while this one draws the sample catalogue.
  const [directory] = await Promise.all([
    catalogue ?? ensureSampleCatalogue(console.log),
    metro.bundleCompiled,
  ]);
  await startStaticHost(directory, hostPort, lan ? ALL_ADDRESSES : LOOPBACK_ADDRESS);

  console.log(`\nTrilobite Way is ready after ${Math.round(process.uptime())} s: ${metro.url}`);
  for (const address of lan ? listLanAddresses() : []) {
    console.log(`For a phone: EXPO_PUBLIC_CATALOGUE_URL=${getCatalogueUrl(address)}`);
  }
}

// Exiting normally runs the handler that stops Metro.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

program
  .name('npm run dev --')
  .description('Serves a catalogue and starts the browser preview.')
  .option('--catalogue <directory>', 'a published directory, in place of the sample catalogue')
  .option('--lan', 'also serve the catalogue to phones on the local network')
  .option('--port <port>', 'the port of the preview', Number, 8081)
  .option('--host-port <port>', 'the port of the catalogue host', Number, 8090)
  .action(startPreview)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
