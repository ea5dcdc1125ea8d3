import { join } from 'node:path';

import type { Browser, CDPSession } from '@playwright/test';

import { findControlProblems } from './controlAudit';
import { PreviewDriver } from './PreviewDriver';
import type { CaptureState, Scenario } from './scenario';

const ACTION_TIMEOUT_MS = 45_000;
const TRANSITION_DURATION_MS = 700;

const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

const VARIANTS = [
  { suffix: 'light', phone: PHONES.regular, colorScheme: 'light' },
  { suffix: 'dark', phone: PHONES.regular, colorScheme: 'dark' },
  { suffix: 'small', phone: PHONES.small, colorScheme: 'light' },
] as const;

type Variant = (typeof VARIANTS)[number];

async function applyVariant(
  { page }: PreviewDriver,
  session: CDPSession,
  { phone, colorScheme }: Variant,
): Promise<void> {
  await page.setViewportSize(phone.viewport);
  await page.emulateMedia({ colorScheme });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
}

interface ScenarioRun {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
  /** Starts the name of each file. */
  groupName: string;
}

/** Resolves with the paths of the pictures. A failure leaves a picture named `<group>-failure.png`. */
export async function runScenario(
  scenario: Scenario,
  { browser, previewUrl, outputDirectory, groupName }: ScenarioRun,
): Promise<string[]> {
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`  page error: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error')
      console.error(`  console error: ${message.text().slice(0, 500)}`);
  });
  const driver = new PreviewDriver(page);
  const session = await page.context().newCDPSession(page);
  const picturePaths: string[] = [];

  const captureState: CaptureState = async (stateName, options) => {
    for (const variant of VARIANTS.filter(
      ({ suffix }) => suffix !== 'small' || options?.isMainScreen,
    )) {
      await applyVariant(driver, session, variant);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await driver.waitUntilDrawn();
      const path = join(outputDirectory, `${groupName}-${stateName}-${variant.suffix}.png`);
      await page.screenshot({ path });
      picturePaths.push(path);
    }
    for (const problem of await findControlProblems(page)) {
      console.error(`  ${stateName}: ${problem}`);
      process.exitCode = 1;
    }
    await applyVariant(driver, session, VARIANTS[0]);
  };

  try {
    await applyVariant(driver, session, VARIANTS[0]);
    await driver.open(previewUrl);
    await scenario(driver, captureState);
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
    await page.screenshot({ path: join(outputDirectory, `${groupName}-failure.png`) });
  }
  await page.close();
  return picturePaths;
}
