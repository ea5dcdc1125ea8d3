import { DAY_WALK_TITLE, type Scenario } from '@/dev/screenshots/scenario';

const ACCESS_STATES = {
  foreground: { isBackgroundGranted: false },
  approximate: { isPrecise: false },
  denied: { permission: 'denied' },
  'not-asked': { permission: 'undetermined' },
  'services-off': { areServicesEnabled: false },
} as const;

export const SCENARIOS: Record<string, Scenario> = {
  async overview(driver, captureState) {
    await driver.downloadWalk(DAY_WALK_TITLE);
    await driver.press('Back');
    await driver.openTab('Settings');
    await captureState('top', { isMainScreen: true });
    await driver.scrollTo(/^Trilobite Way \d/);
    await captureState('bottom');
    await driver.press(/^Credits and privacy/);
    await captureState('privacy', { isMainScreen: true });
    await driver.scrollTo('The app');
    await captureState('credits');
  },

  async permissions(driver, captureState) {
    await driver.openTab('Settings');
    await driver.scrollTo(/^Trilobite Way \d/);
    for (const [stateName, change] of Object.entries(ACCESS_STATES)) {
      await driver.setDeviceAndResume(change);
      await captureState(`location-${stateName}`);
    }
  },
};
