import { DAY_WALK_TITLE, LONG_TRAIL_TITLE, type Scenario } from '@/dev/screenshots/scenario';
import { FORMAT_VERSION, type CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';
import { CATALOGUE_FILE } from '@/utils/walkPackage/packageLayout';

function isCatalogueRequest({ pathname }: URL): boolean {
  return pathname.endsWith(CATALOGUE_FILE);
}

export const SCENARIOS: Record<string, Scenario> = {
  async list(driver, captureState) {
    await driver.getText(DAY_WALK_TITLE).waitFor();
    await captureState('list', { isMainScreen: true });

    await driver.press('Region');
    await captureState('region-sheet');
    await driver.press(/All regions/, 'radio');
    await driver.press('Distance');
    await captureState('distance-sheet', { isMainScreen: true });
    await driver.press(/8–16 km/, 'radio');
    await driver.press('Downloaded only', 'checkbox');
    await captureState('no-match', { isMainScreen: true });
    await driver.press('Clear filters');

    await driver.setDevice({ connectionType: 'none' });
    await driver.getText('Offline – showing saved list').waitFor();
    await captureState('offline', { isMainScreen: true });

    await driver.page.route(isCatalogueRequest, () => undefined);
    await driver.setDevice({ connectionType: 'wifi' });
    await driver.press('Retry');
    await captureState('refreshing');
  },

  async badges(driver, captureState) {
    await driver.downloadWalk(DAY_WALK_TITLE);
    await driver.press('Back');
    await driver.setDevice({ downloadBehaviour: 'stall' });
    await driver.openWalk(LONG_TRAIL_TITLE);
    await driver.press('Download');
    await driver.getText('Downloading 64%').waitFor();
    await driver.press('Back');
    await captureState('downloading-and-downloaded');

    await driver.setDeviceAndResume({ versionIncrement: 1, downloadBehaviour: 'cut' });
    await driver.getText('Update available').waitFor();
    await captureState('failed-and-update-available');
  },

  async unsupportedWalk(driver, captureState) {
    await driver.page.route(isCatalogueRequest, async (route) => {
      const entries: CatalogueEntry[] = await (await route.fetch()).json();
      const [firstEntry, secondEntry] = entries;
      await route.fulfill({
        json: [firstEntry, { ...secondEntry, formatVersion: FORMAT_VERSION + 1 }],
      });
    });
    await driver.setDeviceAndResume({});
    await driver.getText('Update the app to get this walk').waitFor();
    await captureState('unsupported-walk');
  },

  async firstLaunch(driver, captureState) {
    const { page } = driver;
    await driver.getText(DAY_WALK_TITLE).waitFor();
    await page.evaluate(() => localStorage.clear());
    // A request that is never answered stays loading until its timeout.
    await page.route(isCatalogueRequest, () => undefined);
    await driver.relaunch();
    await captureState('loading');

    await driver.getText('Connect once to load the walk list').waitFor();
    await captureState('offline-without-list', { isMainScreen: true });
  },
};
