import type { PreviewDriver } from '@/dev/screenshots/PreviewDriver';
import { DAY_WALK_TITLE, LONG_TRAIL_TITLE, type Scenario } from '@/dev/screenshots/scenario';
import { DEFAULT_FREE_BYTES } from '@/dev/simulator/simulatedDevice';

/** Damages the stored walks behind the app's back, and relaunches it. */
async function damageStoredFiles(
  driver: PreviewDriver,
  pathPart: string,
  damage: 'remove' | 'empty',
): Promise<void> {
  await driver.page.evaluate(
    `new Promise((resolve) => {
      indexedDB.open('trilobite-way-files').onsuccess = ({ target: { result: database } }) => {
        const transaction = database.transaction('files', 'readwrite');
        const store = transaction.objectStore('files');
        store.getAllKeys().onsuccess = ({ target: { result: paths } }) => {
          for (const path of paths.filter((path) => path.includes('${pathPart}'))) {
            if (${damage === 'remove'}) store.delete(path);
            else store.put({ path, blob: new Blob() });
          }
        };
        transaction.oncomplete = () => resolve();
      };
    })`,
  );
  await driver.relaunch();
}

export const SCENARIOS: Record<string, Scenario> = {
  async install(driver, captureState) {
    await driver.openWalk(DAY_WALK_TITLE);
    await captureState('not-downloaded', { isMainScreen: true });

    await driver.setDevice({ freeBytes: 1000 });
    await driver.press('Download');
    await captureState('not-enough-storage');

    await driver.setDevice({ freeBytes: DEFAULT_FREE_BYTES, downloadBehaviour: 'stall' });
    await driver.press('Retry');
    await driver.getText('Downloading 64%').waitFor();
    await captureState('downloading', { isMainScreen: true });

    await driver.setDevice({ downloadBehaviour: 'cut' });
    await captureState('failed');

    await driver.setDevice({ downloadBehaviour: 'stallUnpacking' });
    await driver.press('Retry');
    await driver.getText('Unpacking').waitFor();
    await captureState('unpacking');
  },

  async downloaded(driver, captureState) {
    await driver.downloadWalk(DAY_WALK_TITLE);
    await captureState('downloaded', { isMainScreen: true });

    await driver.press('Delete walk');
    await captureState('delete-dialog', { isMainScreen: true });
    await driver.press('Keep');

    await driver.press('Parking');
    await driver.scrollTo(/^Route$/);
    await captureState('facilities-and-route', { isMainScreen: true });
    await driver.scrollTo('Storage used');
    await captureState('illustrations');
  },

  async update(driver, captureState) {
    await driver.downloadWalk(DAY_WALK_TITLE);
    await driver.setDeviceAndResume({ versionIncrement: 1, downloadBehaviour: 'cut' });
    await driver.getControl('Update').waitFor();
    await captureState('update-available');

    await driver.press('Update');
    await driver.getControl('Retry').waitFor();
    await captureState('update-failed', { isMainScreen: true });
  },

  async openSession(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.press('Record');
    await driver.getControl('Pause').waitFor();
    await driver.press('Back');
    await driver.press('Delete walk');
    await captureState('open-session-delete-dialog', { isMainScreen: true });
  },

  async missingFiles(driver, captureState) {
    await driver.downloadWalk(DAY_WALK_TITLE);
    await damageStoredFiles(driver, 'route.json', 'empty');
    await driver.openWalk(DAY_WALK_TITLE);
    await captureState('unreadable');
    await driver.press('Start walk');
    await captureState('unreadable-map', { isMainScreen: true });

    await damageStoredFiles(driver, '/tiles/', 'remove');
    await driver.openWalk(DAY_WALK_TITLE);
    await captureState('files-missing');
  },

  async waiting(driver, captureState) {
    await driver.openTab('Settings');
    await driver.press('Download on Wi-Fi only', 'switch');
    await driver.openTab('Catalogue');
    await driver.setDevice({ downloadBehaviour: 'stall' });
    await driver.openWalk(DAY_WALK_TITLE);
    await driver.press('Download');
    await driver.press('Back');
    await driver.openWalk(LONG_TRAIL_TITLE);
    await driver.press('Download');
    await captureState('queued');

    await driver.setDevice({ connectionType: 'cellular' });
    await captureState('waiting-for-wifi', { isMainScreen: true });
  },

  async stages(driver, captureState) {
    await driver.downloadWalk(LONG_TRAIL_TITLE);
    await driver.scrollTo(/^Stages$/);
    await captureState('stages', { isMainScreen: true });
  },
};
