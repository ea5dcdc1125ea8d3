import { DAY_WALK_TITLE, type Scenario } from '@/dev/screenshots/scenario';

const DESCRIPTION =
  'A fallen oak lies across the path below the gate. You can get round it on the left.';

export const SCENARIOS: Record<string, Scenario> = {
  async form(driver, captureState) {
    await driver.setDevice({ platform: 'android', hasMailApp: false });
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.setWalker({ distanceAlongM: 700 });
    await driver.press('Report');
    await captureState('empty', { isMainScreen: true });
    await driver.press('Send by email');
    await captureState('invalid');
    await driver.press('Path blocked', 'radio');
    await driver.getControl('Description', 'textbox').fill(DESCRIPTION);
    await driver.press('Take photo');
    await driver.getControl('Remove photo').waitFor();
    await captureState('with-photo');
    await driver.press('Adjust location');
    await captureState('adjusting-location', { isMainScreen: true });
    await driver.press('Use this location');
    await driver.press('Send by email');
    await captureState('no-mail-app');
    await driver.press('Share the report');
    await captureState('share-photo');
    await driver.press('Share the photo');
    await captureState('did-you-send-it');
  },

  async withoutAccess(driver, captureState) {
    await driver.setDeviceAndResume({ permission: 'denied', allowsCamera: false });
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.press('Report');
    await driver.press('Overgrown', 'radio');
    await driver.getControl('Description', 'textbox').fill(DESCRIPTION);
    await driver.press('Take photo');
    await driver.press('Send by email');
    await captureState('no-location-or-camera');
    await driver.press('Mark on the map');
    await captureState('marking-location');
  },

  async faults(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.press('Report');
    await driver.setDevice({ databaseFault: 'writes' });
    await driver.getControl('Description', 'textbox').fill(`${DESCRIPTION} `.repeat(13));
    await captureState('too-long-and-not-saved', { isMainScreen: true });
  },
};
