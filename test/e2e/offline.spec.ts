import { expect } from '@playwright/test';

import type { PreviewDriver } from '@/dev/screenshots/PreviewDriver';
import { DAY_WALK_TITLE } from '@/dev/screenshots/scenario';

import { HOST_URL_PATTERN, test } from './previewTest';

const getMap = ({ page }: PreviewDriver) =>
  page.getByTestId('map').filter({ visible: true }).last();

async function expectMapDrawn(driver: PreviewDriver) {
  await expect
    .poll(async () => Number(await getMap(driver).getAttribute('data-tile-feature-count')))
    .toBeGreaterThan(20);
}

async function expectImagesLoaded({ page }: PreviewDriver) {
  const images = page.locator('img').filter({ visible: true });
  await expect(images.first()).toBeAttached();
  await expect
    .poll(() =>
      images.evaluateAll((elements: HTMLImageElement[]) => {
        // An image beyond the edge of a pager would otherwise wait to be scrolled into view.
        elements.forEach((image) => (image.loading = 'eager'));
        return elements.filter((image) => image.naturalWidth === 0).length;
      }),
    )
    .toBe(0);
}

test.beforeEach(
  'download a walk, then relaunch with the host unreachable',
  async ({ driver, page }) => {
    await driver.open('/');
    await driver.downloadWalk(DAY_WALK_TITLE);
    await page.route(HOST_URL_PATTERN, (route) => route.abort());
    await driver.relaunch();
    await expect(driver.getText('Offline – showing saved list')).toBeVisible();
    await driver.openWalk(DAY_WALK_TITLE);
    await driver.press('Start walk');
  },
);

test('offline, a replayed walk moves the grid reference and the rock on a drawn map', async ({
  driver,
}) => {
  const gridReference = driver.getText(/^SO \d{5} \d{5}$/);
  const rock = driver.getControl(/Under your feet/);
  await expectMapDrawn(driver);
  const startGridReference = await gridReference.innerText();
  const startRock = await rock.innerText();

  await driver.setWalker({ speed: 50 });

  await expect(gridReference).not.toHaveText(startGridReference);
  await expect(rock).not.toHaveText(startRock, { useInnerText: true, timeout: 120_000 });
});

test('offline, the geology map, photo guide and timescale open with every image', async ({
  driver,
}) => {
  await expectMapDrawn(driver);

  await driver.press('Geology');
  await driver.press(/Under your feet/);
  await expect(driver.getText(/^Environment/)).toBeVisible();
  await expectMapDrawn(driver);
  await expectImagesLoaded(driver);
  await driver.press('Close');
  await driver.press('Back');

  await driver.press('Photos');
  await expect(driver.getText(/^Photo \d+ of \d+$/)).toBeVisible();
  await expectImagesLoaded(driver);

  await driver.press(/^Timescale/);
  await expect(driver.page.getByLabel(/^You: \d+ million years/)).toBeInViewport();
});
