import type { Locator } from '@playwright/test';

import type { RenderedMarker } from '@/dev/standIns/map/browserMap';
import type { MarkerCategory } from '@/utils/mapStyle/mapFeatures';

import type { PreviewDriver } from './PreviewDriver';

/** Longer than a camera animation, after which the map may still be loading tiles. */
const CAMERA_DELAY_MS = 900;
/** The controls cover this much of the top and the bottom of the map. */
const CONTROL_HEIGHT = 110;

function getMap(driver: PreviewDriver): Locator {
  return driver.page.getByTestId('map').filter({ visible: true }).last();
}

async function waitForCamera(driver: PreviewDriver): Promise<void> {
  await driver.page.waitForTimeout(CAMERA_DELAY_MS);
  await driver.waitUntilDrawn();
}

export async function pressMapAt(driver: PreviewDriver, x: number, y: number): Promise<void> {
  await waitForCamera(driver);
  await getMap(driver).click({ position: { x, y } });
}

/** Presses a visible marker of the first of `categories` that has one. */
export async function pressMarker(
  driver: PreviewDriver,
  categories: readonly MarkerCategory[],
): Promise<void> {
  await waitForCamera(driver);
  const map = getMap(driver);
  const markers: RenderedMarker[] = JSON.parse((await map.getAttribute('data-markers')) ?? '[]');
  const { width, height } = (await map.boundingBox())!;
  const reachableMarkers = markers.filter(
    ({ x, y }) => x > 0 && x < width && y > CONTROL_HEIGHT && y < height - CONTROL_HEIGHT,
  );
  const [marker] = categories.flatMap((category) =>
    reachableMarkers.filter((candidate) => candidate.category === category),
  );
  if (!marker) throw new Error(`No marker is visible for categories: ${categories.join(', ')}`);
  await map.click({ position: { x: marker.x, y: marker.y } });
}
