import { DAY_WALK_TITLE, type Scenario } from '@/dev/screenshots/scenario';

const MAIN_SCREEN = { isMainScreen: true };

export const SCENARIOS: Record<string, Scenario> = {
  async selfie(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await driver.setDevice({ allowsCamera: false, allowsPhotoLibrary: false });
    await driver.jumpToSelfieSpot();
    await driver.getText('Take a selfie').waitFor();
    await captureState('prompt', MAIN_SCREEN);
    await driver.press('Not now');
    await captureState('chip');
    await driver.press(/^Take a selfie/);
    await captureState('camera-refused');
    await driver.setDevice({ allowsCamera: true });
    await driver.press('Retry');
    await captureState('camera', MAIN_SCREEN);
    await driver.press('Make it larger');
    await driver.press('Move it to the next corner');
    await driver.press('Take photo');
    await captureState('review', MAIN_SCREEN);
    await driver.press('Save to photos');
    await captureState('library-refused');
    await driver.setDevice({ allowsPhotoLibrary: true });
    await driver.press('Back to the selfie');
    await driver.press('Save to photos');
    await driver.getText('Saved to your photo library').waitFor();
    await captureState('saved');
  },
};
