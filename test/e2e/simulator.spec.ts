import { expect } from '@playwright/test';

import { DAY_WALK_TITLE } from '@/dev/screenshots/scenario';

import { test } from './previewTest';

test.use({ viewport: { width: 1280, height: 920 } });

test('the panel beside the phone frame publishes a version that the app then installs', async ({
  page,
}) => {
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: new RegExp(`^${DAY_WALK_TITLE}`) }).click();
  await phone.getByRole('button', { name: 'Download', exact: true }).click();
  await phone.getByRole('button', { name: 'Start walk' }).waitFor();

  await page.getByRole('button', { name: 'Publish a newer version' }).click();
  await phone.getByRole('button', { name: /^Update/ }).click();

  await expect(
    phone.getByText('Downloaded', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});
