import type { PreviewDriver } from '@/dev/screenshots/PreviewDriver';
import { DAY_WALK_TITLE, type Scenario } from '@/dev/screenshots/scenario';

const BIRMINGHAM = { lat: 52.4796, lon: -1.9026 };
const MAIN_SCREEN = { isMainScreen: true };

/** `driver.scrollTo` would also scroll the sheet's clipped container, which a user cannot. */
async function scrollSheet({ page }: PreviewDriver, distance: number): Promise<void> {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

export const SCENARIOS: Record<string, Scenario> = {
  async periods(driver, captureState) {
    await driver.press('Timescale');
    await captureState('no-marker', MAIN_SCREEN);
    await driver.press(/^Permian,/);
    await driver.press('Read more');
    await captureState('period-sheet', MAIN_SCREEN);
    await scrollSheet(driver, 800);
    await captureState('period-events');
    await driver.press('Sources');
    await captureState('sources');
  },

  async estimates(driver, captureState) {
    await driver.press('Timescale');
    await driver.press(/^Cryogenian,/);
    await driver.press('Read more');
    await captureState('story');
    await scrollSheet(driver, 750);
    await captureState('no-estimate');
    await driver.press('Show the timescale');
    await driver.press(/^Ediacaran,/);
    await captureState('story-collapsed');
    await driver.press(/^Ediacaran,/);
    await driver.press(/^Eoarchean,/);
    await driver.press('Read more');
    await captureState('published-ranges', MAIN_SCREEN);
    await driver.press('Show the timescale');
    await driver.press(/^Eoarchean,/);
    await captureState('oldest-rows', MAIN_SCREEN);
  },

  async marker(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.setWalker({ distanceAlongM: 5700 });
    await driver.press('Timescale');
    await driver.getText(/^You are standing on/).waitFor();
    await driver.page.waitForTimeout(1500);
    await captureState('marker', MAIN_SCREEN);
    await driver.setWalker({ fixedPosition: BIRMINGHAM });
    await driver.getText(/^Last rock$/).waitFor();
    await captureState('last-rock');
  },
};
