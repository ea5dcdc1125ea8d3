import { screen } from '@testing-library/react-native';

import { downloadWalk, press } from '@/test/support/appDriver';
import { launchWithSession, openMyWalks } from '@/test/support/trailDriver';

it('acceptance check 5: a deleted walk downloads again, and its session is still listed', async () => {
  const phone = await launchWithSession();
  await press('Back');
  await press('Back');

  await press('Delete walk');
  await press('Delete');
  await press('Back');
  expect(screen.getByText('Not downloaded')).toBeOnTheScreen();
  expect(phone.fileStore.files.size).toBe(0);

  await downloadWalk();
  await press('Back');
  expect(screen.getByText('Downloaded')).toBeOnTheScreen();

  await openMyWalks();
  expect(screen.getByText(/Today · 0\.6\skm/)).toBeOnTheScreen();
});
