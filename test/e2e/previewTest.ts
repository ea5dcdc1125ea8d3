import { test as base, expect } from '@playwright/test';

import { PreviewDriver } from '@/dev/screenshots/PreviewDriver';

export const HOST_URL_PATTERN = /^http:\/\/127\.0\.0\.1:/;

/** Provides a driver for the preview, and fails the test on an uncaught error in the page. */
export const test = base.extend<{ driver: PreviewDriver }>({
  async driver({ page }, runTest) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new PreviewDriver(page));
    expect(pageErrors).toEqual([]);
  },
});
