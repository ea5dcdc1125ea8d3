import { DAY_WALK_TITLE, type Scenario } from '@/dev/screenshots/scenario';

const BIRMINGHAM = { lat: 52.4796, lon: -1.9026 };
const MAIN_SCREEN = { isMainScreen: true };

export const SCENARIOS: Record<string, Scenario> = {
  async trail(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.setWalker({ distanceAlongM: 2300 });
    await driver.press('Photos');
    await driver.getText(/^Following you/).waitFor();
    await captureState('following', MAIN_SCREEN);
    await driver.press('Next photo');
    await captureState('browsing');
    await driver.press('Back to where I am');
    await driver.press('Expand the map');
    await captureState('map-expanded');
    await driver.press('Back to the photo');
    await driver.setWalker({ fixedPosition: BIRMINGHAM });
    await driver.getText('No photo nearby').waitFor();
    await captureState('nothing-nearby');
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
    await driver.press('Zoom in');
    await captureState('zoomed');
  },
};
