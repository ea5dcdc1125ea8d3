import { screen } from '@testing-library/react-native';

import { listLocalWalks } from '@/services/database/walkRepository';
import { createTestWalk } from '@/test/fixtures/testWalk';
import {
  advanceTime,
  launchApp,
  launchWithWalk,
  press,
  setDeviceState,
} from '@/test/support/appDriver';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';
import { getBytesQuantity } from '@/utils/format/quantities';

const WALK_ROW = /^Beacon Ridge/;

function stallPackage({ host }: TestPhone) {
  host.overrides.set(host.entries[0].packageUrl, {
    interruption: { kind: 'stall', atRatio: 0.405 },
  });
}

async function launchAndPressDownload(phone: TestPhone) {
  await launchApp(phone);
  await press(WALK_ROW);
  await press('Download');
}

async function launchWithStalledDownload() {
  const phone = await createTestPhone();
  stallPackage(phone);
  await launchAndPressDownload(phone);
  await screen.findByText('Downloading 40%');
  return phone;
}

async function launchWithUpdateAvailable() {
  const phone = await launchWithWalk();
  phone.host.publishWalk(createTestWalk({ version: 2 }));
  screen.unmount();
  const { database } = await launchApp(phone);
  return { phone, database };
}

test('acceptance check 2: a download reaches Downloaded, and the storage figure matches bytesOnDisk', async () => {
  const phone = await createTestPhone();
  const { downloadFile } = phone.adapters.packageDownloader;
  phone.adapters.packageDownloader.downloadFile = async (request) => {
    request.onProgress(phone.host.entries[0].packageBytes / 2);
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await downloadFile(request);
  };
  const { database } = await launchApp(phone);
  await press(WALK_ROW);

  await press('Download');
  expect(screen.getByText('Downloading 50%')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(await screen.findByText('Downloaded')).toBeOnTheScreen();

  const bytesOnDisk = phone.fileStore.getUsedBytes();
  const { value, unit } = getBytesQuantity(bytesOnDisk);
  expect(await listLocalWalks(database)).toMatchObject([{ installedWalk: { bytesOnDisk } }]);
  expect(screen.getByLabelText(`Storage used: ${value} ${unit}`)).toBeOnTheScreen();
});

test('acceptance check 4: a disconnection fails the download, shows Retry and leaves no partial files', async () => {
  const phone = await launchWithStalledDownload();
  expect(phone.fileStore.files.size).toBe(1);

  await setDeviceState(phone, { connectionType: 'none' });

  expect(screen.getByText('Download failed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(await phone.sqlDatabase.queryRows('SELECT status FROM local_walks')).toEqual([
    { status: 'failed' },
  ]);
  expect(phone.fileStore.files.size).toBe(0);
});

test('acceptance check 12: version 2 shows Update available, and updating installs it', async () => {
  const { database } = await launchWithUpdateAvailable();
  expect(await screen.findByText('Update available')).toBeOnTheScreen();

  await press(WALK_ROW);
  await press('Update');

  expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
  expect(await listLocalWalks(database)).toMatchObject([
    { installedWalk: { installedVersion: 2 } },
  ]);
});

test('an update on Walk Detail removes the old version', async () => {
  const { phone } = await launchWithUpdateAvailable();
  await press(WALK_ROW);

  await press('Update');

  expect(await phone.fileStore.listDirectory('walks')).toEqual([expect.stringContaining('-v2-')]);
});

test('after a failed update, Retry is offered and version 1 still opens', async () => {
  const { phone } = await launchWithUpdateAvailable();
  phone.host.archives.clear();
  await press(WALK_ROW);

  await press('Update');
  expect(await screen.findByText('Update failed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

  await press('Start walk');
  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('an update that completes while the walk is open keeps the files that it uses', async () => {
  const { phone } = await launchWithUpdateAvailable();
  const openPaths = [...phone.fileStore.files.keys()];
  await phone.adapters.keyValueStore.setItem('settings', JSON.stringify({ isWifiOnly: true }));
  phone.device.setState({ connectionType: 'cellular' });
  screen.unmount();
  await launchApp(phone);
  await press(WALK_ROW);
  await press('Update');
  await press('Start walk');

  await setDeviceState(phone, { connectionType: 'wifi' });

  expect(await phone.fileStore.listDirectory('walks')).toHaveLength(2);
  expect([...phone.fileStore.files.keys()]).toEqual(expect.arrayContaining(openPaths));
});

test('Retry completes a failed download', async () => {
  const phone = await launchWithStalledDownload();
  await advanceTime(30_000);
  phone.host.overrides.clear();

  await press('Retry');

  expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
});

test('Cancel offers Download again', async () => {
  await launchWithStalledDownload();

  await press('Cancel');

  expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
});

test('the catalogue badge shows the progress', async () => {
  await launchWithStalledDownload();

  await press('Back');

  expect(screen.getByText('Downloading 40%')).toBeOnTheScreen();
});

test('after a kill during the download, the walk offers Retry', async () => {
  const phone = await launchWithStalledDownload();
  screen.unmount();
  await launchApp(phone);

  await press(WALK_ROW);

  expect(screen.getByText(/^The app closed before the download finished/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('free space below 1.2 times the package shows Not enough storage', async () => {
  const phone = await createTestPhone();
  phone.fileStore.capacityBytes = 1.19 * phone.host.entries[0].packageBytes;

  await launchAndPressDownload(phone);

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
});

test('Wi-Fi only shows Waiting for Wi-Fi on cellular, and starts on Wi-Fi', async () => {
  const phone = await createTestPhone({ deviceState: { connectionType: 'cellular' } });
  await phone.adapters.keyValueStore.setItem('settings', JSON.stringify({ isWifiOnly: true }));

  await launchAndPressDownload(phone);
  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();

  await setDeviceState(phone, { connectionType: 'wifi' });
  expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
});

test('a second walk is queued behind the first', async () => {
  const phone = await createTestPhone({
    walks: [createTestWalk(), createTestWalk({ walkId: 'coal', title: 'Coal Circuit' })],
  });
  stallPackage(phone);
  await launchAndPressDownload(phone);
  await press('Back');

  await press(/^Coal Circuit/);
  await press('Download');

  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

describe('a walk whose files have gone', () => {
  test('before the launch offers Retry', async () => {
    const phone = await launchWithWalk();
    screen.unmount();
    phone.fileStore.files.clear();
    await launchApp(phone);

    await press(/^Beacon Ridge.*Files missing$/);
    await press('Retry');

    expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
  });

  test('in part offers Retry, and still opens', async () => {
    const phone = await launchWithWalk();
    screen.unmount();
    const [directoryName] = await phone.fileStore.listDirectory('walks');
    await phone.fileStore.remove(`walks/${directoryName}/photos`);
    await launchApp(phone);

    await press(/^Beacon Ridge.*Files missing$/);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    await press('Start walk');

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  test('while the app runs offers Download again, and then opens', async () => {
    const phone = await launchWithWalk();
    await press('Back');
    phone.fileStore.files.clear();
    await press(WALK_ROW);
    await press('Start walk');

    await press('Download again');
    await press('Start walk');

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });
});
