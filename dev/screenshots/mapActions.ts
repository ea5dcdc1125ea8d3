import type { Locator } from '@playwright/test';

import type { RenderedMarker } from '@/dev/standIns/map/browserMap';
import { calculateDestination } from '@/utils/geodesy/distance';
import type { LatLon } from '@/utils/geodesy/types';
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

/** A position 140 m west of the route's westernmost point, which no other leg can be near. */
export async function findPositionWestOfRoute(driver: PreviewDriver): Promise<LatLon> {
  const outline = await driver.page.evaluate(
    () => window.simulator.walker.getState().walk!.manifest.details.outline,
  );
  const [[lat, lon]] = outline.sort((first, second) => first[1] - second[1]);
  return calculateDestination({ lat, lon }, 270, 140);
}

export async function dragMap(
  driver: PreviewDriver,
  deltaX: number,
  deltaY: number,
): Promise<void> {
  await waitForCamera(driver);
  const { x, y, width, height } = (await getMap(driver).boundingBox())!;
  const { mouse } = driver.page;
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 4 });
  await mouse.up();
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
