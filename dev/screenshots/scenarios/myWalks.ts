import type { PreviewDriver } from '@/dev/screenshots/PreviewDriver';
import { recordTo } from '@/dev/screenshots/recordingActions';
import { DAY_WALK_TITLE, type Scenario } from '@/dev/screenshots/scenario';

const WALK_ROW = /MB · /;
const FINISHED_SESSION_ROW = /Yesterday · /;
const DAY_MS = 86_400_000;

async function swipeLeft(driver: PreviewDriver, rowText: RegExp): Promise<void> {
  const { page } = driver;
  await driver.scrollTo(rowText);
  const box = await page.getByText(rowText).filter({ visible: true }).boundingBox();
  if (!box) throw new Error(`No visible row matches ${rowText}`);
  await page.mouse.move(box.x + box.width, box.y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 140, box.y, { steps: 8 });
  await page.mouse.up();
}

export const SCENARIOS: Record<string, Scenario> = {
  async firstUse(driver, captureState) {
    await driver.openTab('My Walks');
    await captureState('empty', { isMainScreen: true });
    await driver.press('Find a walk');
    await driver.downloadWalk(DAY_WALK_TITLE);
    await driver.press('Back');
    await driver.openTab('My Walks');
    await captureState('no-sessions');
  },

  async lists(driver, captureState) {
    await driver.startWalk(DAY_WALK_TITLE);
    await recordTo(driver, 3200);
    await driver.press('Finish');
    await driver.press('Finish and save');
    await driver.getText('Rocks crossed').waitFor();
    await driver.press('Back');
    await driver.advanceClock(DAY_MS);
    await recordTo(driver, 4400);
    await driver.press('Pause');
    await driver.press('Report');
    await driver.press('Path blocked', 'radio');
    for (let screenCount = 0; screenCount < 3; screenCount++) await driver.press('Back');
    await driver.openTab('My Walks');
    await driver.getText(/^(Draft kept|You’ve stepped)/).waitFor({ state: 'hidden' });
    await captureState('lists', { isMainScreen: true });
    await swipeLeft(driver, FINISHED_SESSION_ROW);
    await captureState('swipe-to-delete');
    await driver.page.getByText('Delete', { exact: true }).nth(2).click();
    await captureState('delete-session');
    await driver.press('Keep');
    await driver.press('Edit');
    await captureState('editing');
    await driver.press(WALK_ROW);
    await driver.press(/^Finish/);
    await driver.press('Done');
    await driver.press(FINISHED_SESSION_ROW);
    await captureState('session-of-deleted-walk');
  },

  async faults(driver, captureState) {
    await driver.setDevice({ databaseFault: 'reads' });
    await driver.openTab('My Walks');
    await driver.getControl('Retry').waitFor();
    await driver.getText('couldn’t be checked').waitFor({ state: 'hidden' });
    await captureState('not-read');
  },
};
