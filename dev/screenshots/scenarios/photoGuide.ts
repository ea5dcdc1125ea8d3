import type { PreviewDriver } from '@/dev/screenshots/PreviewDriver';
import { DAY_WALK_TITLE, type Scenario } from '@/dev/screenshots/scenario';
import { DATA_FILES } from '@/utils/walkPackage/packageLayout';

const BIRMINGHAM = { lat: 52.4796, lon: -1.9026 };
const MAIN_SCREEN = { isMainScreen: true };

async function swipeToNextPhoto(driver: PreviewDriver): Promise<void> {
  const { page } = driver;
  // Hovering waits for the layout to settle after the viewport has changed size.
  await driver.getControl('Enlarge the photo').hover();
  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(20, 300, { steps: 6 });
  await page.mouse.up();
}

/** Every sample walk has photos, so this empties the photo list in the stand-in's file store. */
async function removeInstalledPhotos({ page }: PreviewDriver): Promise<void> {
  await page.evaluate(async (fileName) => {
    const request = indexedDB.open('trilobite-way-files');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    const files = transaction.objectStore('files');
    const keysRequest = files.getAllKeys();
    keysRequest.addEventListener('success', () => {
      const path = keysRequest.result.find((key) => String(key).endsWith(`/${fileName}`));
      files.put({ path, blob: new Blob(['[]']) });
    });
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  }, DATA_FILES.photos);
}

export const SCENARIOS: Record<string, Scenario> = {
  async trail(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.setWalker({ distanceAlongM: 2300 });
    await driver.press('Photos');
    await driver.getText(/^Following you/).waitFor();
    await captureState('following', MAIN_SCREEN);
    await swipeToNextPhoto(driver);
    await driver.getText('Back to where I am').waitFor();
    await captureState('browsing');
    await driver.press('Back to where I am');
    await driver.press('Expand the map');
    await captureState('map-expanded');
    await driver.press('Back to the photo');
    await driver.setWalker({ fixedPosition: BIRMINGHAM });
    await driver.getText('No photo nearby').waitFor();
    await captureState('nothing-nearby');
    await driver.setDeviceAndResume({ permission: 'denied' });
    await driver.getText(/^No precise location/).waitFor();
    await captureState('location-off');
  },

  async virtual(driver, captureState) {
    await driver.downloadWalk(DAY_WALK_TITLE);
    await driver.press('Virtual walk');
    await captureState('virtual', MAIN_SCREEN);
    await driver.press(/^The rock here/);
    await captureState('rock-sheet', MAIN_SCREEN);
    await driver.press('Close');

    const scrubber = driver.getControl('Position along the walk', 'slider');
    const { width, height } = (await scrubber.boundingBox())!;
    await scrubber.click({ position: { x: width - 0.1, y: height / 2 } });
    await captureState('last-photo');
    await driver.press('Enlarge the photo');
    await captureState('enlarged', MAIN_SCREEN);
    await driver.press('Zoom in');
    await captureState('zoomed');
  },

  async empty(driver, captureState) {
    await driver.downloadWalk(DAY_WALK_TITLE);
    await removeInstalledPhotos(driver);
    await driver.relaunch();
    await driver.openWalk(DAY_WALK_TITLE);
    await driver.press('Virtual walk');
    await captureState('no-photos', MAIN_SCREEN);
  },
};
