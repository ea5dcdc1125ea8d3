import { spawn, type ChildProcess } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const PREVIEW_DIRECTORY = join(__dirname, '..');
const POLL_INTERVAL_MS = 250;
/** Babel allocates so fast that, at Node's default size, garbage collection slows the first build. */
const YOUNG_HEAP_FLAG = '--max-semi-space-size=128';

export interface MetroServer {
  url: string;
  /** Resolves once the app's bundle has been compiled. */
  bundleCompiled: Promise<void>;
  process: ChildProcess;
}

async function fetchPageWhenListening(url: string, metroProcess: ChildProcess): Promise<string> {
  while (metroProcess.exitCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response) return response.text();
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Metro exited with code ${metroProcess.exitCode} before serving ${url}`);
}

/** Metro compiles on the first request, so this makes it before the browser does. */
async function compileBundle(url: string, metroProcess: ChildProcess): Promise<void> {
  const page = await fetchPageWhenListening(url, metroProcess);
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(page)?.[1];
  if (!bundlePath) throw new Error(`${url} is not the preview. Is another server using its port?`);
  await (await fetch(new URL(bundlePath, url))).arrayBuffer();
}

export function startMetroServer(port: number, catalogueUrl: string): MetroServer {
  const expoArguments = [
    'start',
    PREVIEW_DIRECTORY,
    '--web',
    '--localhost',
    // On two cores Metro's default is one worker, which makes the first build the longest step.
    '--max-workers',
    String(availableParallelism()),
    '--port',
    String(port),
  ];
  const metroProcess = spawn(
    process.execPath,
    [YOUNG_HEAP_FLAG, require.resolve('expo/bin/cli'), ...expoArguments],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        BROWSER: 'none',
        EXPO_NO_TELEMETRY: '1',
        // The preview needs neither Expo's servers nor its DevTools download.
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_CATALOGUE_URL: catalogueUrl,
      },
    },
  );
  process.once('exit', () => metroProcess.kill());
  const url = `http://localhost:${port}`;
  return { url, bundleCompiled: compileBundle(url, metroProcess), process: metroProcess };
}
