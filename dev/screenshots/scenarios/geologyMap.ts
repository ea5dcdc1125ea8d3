import { DAY_WALK_TITLE, type Scenario } from '@/dev/screenshots/scenario';

const BIRMINGHAM = { lat: 52.4796, lon: -1.9026 };
const MAIN_SCREEN = { isMainScreen: true };

export const SCENARIOS: Record<string, Scenario> = {
  async rocks(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.setWalker({ distanceAlongM: 5700 });
    await driver.press('Geology');
    await captureState('map', MAIN_SCREEN);
    await driver.press('Key');
    await captureState('key', MAIN_SCREEN);
    await driver.press('Key');
    await driver.press(/^Under your feet/);
    await captureState('rock-sheet', MAIN_SCREEN);
    await driver.press('Close');
    await driver.getControl('Close').waitFor({ state: 'hidden' });
    await driver.press('Key');
    await driver.press(/Silurian · \d+–\d+ Ma/);
    await captureState('rock-from-key');
    await driver.press('Close');
    await driver.getControl('Close').waitFor({ state: 'hidden' });
    await driver.setWalker({ fixedPosition: BIRMINGHAM });
    await captureState('no-rock');
  },

  async illustration(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.press('Geology');
    await driver.press(/^Under your feet/);
    await driver.press(/^Enlarge: /);
    await captureState('enlarged-illustration');
  },
};
