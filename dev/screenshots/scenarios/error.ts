import { DAY_WALK_TITLE, type Scenario } from '@/dev/screenshots/scenario';

export const SCENARIOS: Record<string, Scenario> = {
  async unexpected(driver, captureState) {
    await driver.downloadWalk(DAY_WALK_TITLE);
    // Without a canvas context the map throws when it mounts.
    await driver.page.evaluate('HTMLCanvasElement.prototype.getContext = () => null');
    await driver.page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
    await driver.press('Start walk');
    await driver.getText('Something went wrong').waitFor();
    await captureState('unexpected', { isMainScreen: true });
  },
};
