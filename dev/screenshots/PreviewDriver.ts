import type { Locator, Page } from '@playwright/test';

import type { DeviceState } from '@/dev/simulator/simulatedDevice';
import type { WalkerState } from '@/dev/simulator/simulatedWalker';

const INSTALL_TIMEOUT_MS = 120_000;
const WALK_STEP_M = 20;
const WALKING_SPEED_M_PER_S = 1.1;

/** Shifts `Date` and leaves the timers alone, so that a replayed walk takes a realistic time. */
const CLOCK_SCRIPT = `
  window.clockOffsetMs = 0;
  window.Date = class extends Date {
    constructor(...values) { super(...(values.length > 0 ? values : [Date.now()])); }
    static now() { return super.now() + window.clockOffsetMs; }
  };`;

declare global {
  interface Window {
    clockOffsetMs: number;
  }
}

/** Operates the browser preview as a user would, for the browser tests and the screenshots. */
export class PreviewDriver {
  constructor(readonly page: Page) {}

  async open(url: string): Promise<void> {
    await this.page.addInitScript(CLOCK_SCRIPT);
    // Without Metro's sockets, a saved file cannot reload the page in the middle of a run.
    await this.page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await this.page.goto(url, { timeout: INSTALL_TIMEOUT_MS });
    await this.prepareLoadedPage();
  }

  /** Like killing and relaunching the app: stored data stays, and the simulator is reset. */
  async relaunch(): Promise<void> {
    await this.page.reload({ timeout: INSTALL_TIMEOUT_MS });
    await this.prepareLoadedPage();
  }

  /** A string `name` must match exactly. */
  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async press(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void> {
    await this.getControl(name, role).click();
  }

  /** Scrolls the text to the middle of its list, or as near as the list allows. */
  async scrollTo(text: string | RegExp): Promise<void> {
    await this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  async openTab(name: 'Catalogue' | 'My Walks' | 'Settings'): Promise<void> {
    await this.press(name, 'tab');
  }

  /** From the Catalogue to Walk Detail. */
  async openWalk(title: string): Promise<void> {
    await this.press(new RegExp(`^${title}`));
  }

  /** From the Catalogue to Walk Detail, with the walk installed. */
  async downloadWalk(title: string): Promise<void> {
    await this.openWalk(title);
    await this.press('Download');
    await this.page
      .getByText('Downloaded', { exact: true })
      .filter({ visible: true })
      .waitFor({ timeout: INSTALL_TIMEOUT_MS });
  }

  /** From the Catalogue to Route Map, with the walker at the start. */
  async startWalk(title: string): Promise<void> {
    await this.downloadWalk(title);
    await this.press('Start walk');
    await this.page.waitForFunction(() => window.simulator.walker.getState().walk !== null);
  }

  async setDevice(change: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate((state) => window.simulator.device.setState(state), change);
  }

  /** Applies `change` while the app is in the background, as in the system settings. */
  async setDeviceAndResume(change: Partial<DeviceState>): Promise<void> {
    await this.setDevice({ ...change, isForeground: false });
    await this.setDevice({ isForeground: true });
  }

  async setWalker(change: Partial<Omit<WalkerState, 'walk'>>): Promise<void> {
    await this.page.evaluate((state) => window.simulator.walker.setState(state), change);
  }

  async jumpToSelfieSpot(spotIndex = 0): Promise<void> {
    await this.page.evaluate((index) => window.simulator.walker.jumpToSelfieSpot(index), spotIndex);
  }

  async advanceClock(durationMs: number): Promise<void> {
    await this.page.evaluate((offsetMs) => (window.clockOffsetMs += offsetMs), durationMs);
  }

  /** Walks forward along the route, advancing the clock by the time that it would take. */
  async walkTo(endM: number): Promise<void> {
    const startM = await this.page.evaluate(
      () => window.simulator.walker.getState().distanceAlongM,
    );
    for (
      let distanceM = startM + WALK_STEP_M;
      distanceM < endM + WALK_STEP_M;
      distanceM += WALK_STEP_M
    ) {
      await this.page.evaluate(
        ([distanceAlongM, durationMs]) => {
          window.clockOffsetMs += durationMs;
          window.simulator.walker.jumpAlongRoute(distanceAlongM);
        },
        [Math.min(distanceM, endM), (WALK_STEP_M / WALKING_SPEED_M_PER_S) * 1000],
      );
    }
  }

  /** Waits until every visible map is idle and every image has loaded or failed. */
  async waitUntilDrawn(): Promise<void> {
    await this.page.waitForFunction(() => {
      const maps = [...document.querySelectorAll<HTMLElement>('.maplibregl-map')].filter((map) =>
        map.checkVisibility(),
      );
      const images = [...document.images].filter(
        (image) => image.checkVisibility() && image.loading !== 'lazy',
      );
      return (
        maps.every((map) => map.closest('[data-map-idle="true"]')) &&
        images.every((image) => image.complete)
      );
    });
  }

  private async prepareLoadedPage(): Promise<void> {
    await this.page.addStyleTag({ content: '.simulator-drawer { display: none }' });
    // A dialog at launch hides the tabs from the accessibility tree.
    await this.page
      .getByRole('tab', { name: 'Catalogue', includeHidden: true })
      .waitFor({ timeout: INSTALL_TIMEOUT_MS });
  }
}
