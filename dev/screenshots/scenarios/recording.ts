import { recordTo } from '@/dev/screenshots/recordingActions';
import { DAY_WALK_TITLE, LONG_TRAIL_TITLE, type Scenario } from '@/dev/screenshots/scenario';

export const SCENARIOS: Record<string, Scenario> = {
  async session(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await recordTo(driver, 4300);
    await captureState('recording', { isMainScreen: true });
    await driver.press('Pause');
    await captureState('paused', { isMainScreen: true });
    await driver.press('Finish');
    await captureState('finish');
    await driver.press('Finish and save');
    await driver.getText('Rocks crossed').waitFor();
    await captureState('detail', { isMainScreen: true });
    await driver.press('Enlarge the map');
    await captureState('detail-enlarged');
  },

  async notices(driver, captureState) {
    await driver.setDeviceAndResume({ isBackgroundGranted: false });
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.press('Record');
    await captureState('background-notice', { isMainScreen: true });
    await driver.press('Record with the screen on');
    await driver.getControl('Pause').waitFor();
    await driver.walkTo(200);
    await driver.setDevice({ isForeground: false });
    await driver.getText('Recording paused').waitFor();
    await driver.setDevice({ isForeground: true });
    await captureState('paused-in-background', { isMainScreen: true });
    await driver.press('Resume recording');
    await driver.getControl('Pause').waitFor();
    await driver.relaunch();
    await captureState('paused-by-kill');
    await driver.press('Not now');
    await driver.startWalk(LONG_TRAIL_TITLE);
    await driver.press('Record');
    await captureState('other-session-open');
    await driver.press('Cancel');
    await driver.setDeviceAndResume({ isPrecise: false });
    await driver.press('Record');
    await captureState('approximate-location');
  },

  async faults(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.setDevice({ databaseFault: 'writes' });
    await recordTo(driver, 300);
    await captureState('track-not-saved', { isMainScreen: true });
    await driver.setDevice({ databaseFault: 'reads' });
    await driver.press('Finish');
    await driver.press('Finish and save');
    await driver.getControl('Retry').waitFor();
    await captureState('detail-not-read');
  },

  async withoutSignal(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.setWalker({ accuracyM: 120 });
    await driver.press('Record');
    await driver.press('Finish');
    await driver.press('Finish and save');
    await driver.getText('No track').waitFor();
    await captureState('detail-without-track');
  },
};
