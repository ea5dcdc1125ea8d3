import type { PreviewDriver } from './PreviewDriver';

/** Records from Route Map with the screen locked, so that the map is not redrawn for each fix. */
export async function recordTo(driver: PreviewDriver, endM: number): Promise<void> {
  await driver.press('Record');
  await driver.getControl('Pause').waitFor();
  await driver.setDevice({ isForeground: false });
  await driver.walkTo(endM);
  await driver.setDevice({ isForeground: true });
}
