import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/constants/layout';

const CONTROL_SELECTOR = ['button', 'radio', 'checkbox', 'switch', 'slider', 'tab', 'link']
  .map((role) => `[role="${role}"]`)
  .concat('textarea')
  .join(', ');

/** Describes each visible control that has no accessible name or is too small for a thumb. */
export async function findControlProblems(page: Page): Promise<string[]> {
  const controls = await page
    .locator(`:is(${CONTROL_SELECTOR}):not([aria-hidden="true"], [aria-hidden="true"] *)`)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls.flatMap(({ name, width, height }) => {
    if (!/[a-z\d]/i.test(name)) return [`A control of ${width} × ${height} has no name`];
    return Math.min(width, height) < MIN_TARGET_SIZE
      ? [`"${name}" is only ${width} × ${height}`]
      : [];
  });
}
