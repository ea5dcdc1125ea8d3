import { act } from '@testing-library/react-native';

import * as appTextModule from '@/components/text/AppText';
import { createTestWalk } from '@/test/fixtures/testWalk';
import { launchApp, press } from '@/test/support/appDriver';
import { createTestPhone } from '@/test/support/testPhone';

test('a progress tick renders only the badge and the pill of that walk', async () => {
  const renderText = jest.spyOn(appTextModule, 'AppText');
  const phone = await createTestPhone({
    walks: [createTestWalk(), createTestWalk({ walkId: 'coal', title: 'Coal Circuit' })],
  });
  const downloadFile = jest
    .spyOn(phone.adapters.packageDownloader, 'downloadFile')
    .mockReturnValue(new Promise(() => undefined));
  await launchApp(phone);
  await press(/^Beacon Ridge/);
  await press('Download');
  renderText.mockClear();

  act(() => downloadFile.mock.calls[0][0].onProgress(phone.host.entries[0].packageBytes / 2));

  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual([
    'Downloading 50%',
    'Downloading 50%',
  ]);
});
