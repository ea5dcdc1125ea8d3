import { screen } from '@testing-library/react-native';

import { downloadWalk, launchApp, press } from '@/test/support/appDriver';
import { createTestPhone } from '@/test/support/testPhone';

test('an error in a screen offers a way back, with the walk still installed', async () => {
  const phone = await createTestPhone();
  const renderMap = jest.fn(() => null);
  phone.adapters.MapRenderer = renderMap;
  await launchApp(phone);
  await downloadWalk();
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  renderMap.mockImplementation(() => {
    throw new Error('The renderer failed');
  });

  await press('Start walk');
  await press('Back to the walks');

  expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
});
