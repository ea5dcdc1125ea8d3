import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/screenshots/chromium';

// Not the default ports, so that the tests can run beside `npm run dev`.
const PREVIEW_PORT = 8181;
const HOST_PORT = 8190;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${PREVIEW_PORT} --host-port ${HOST_PORT}`,
    url: `http://127.0.0.1:${HOST_PORT}/catalogue.json`,
    // The first run draws the sample catalogue.
    timeout: 600_000,
  },
});
