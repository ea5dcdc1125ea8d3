import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/constants/colors/lightColors';
import { DARK_COLORS } from '@/constants/colors/darkColors';
import { launchApp, launchWithWalk, press, setDeviceState } from '@/test/support/appDriver';
import { createTestPhone } from '@/test/support/testPhone';

jest.mock('expo-constants', () => ({ expoConfig: { version: '3.2.1' } }));

async function launchOnSettings(deviceState = {}) {
  const phone = await createTestPhone({ deviceState });
  await launchApp(phone);
  await press('Settings');
  return phone;
}

test('a setting survives a relaunch', async () => {
  const phone = await launchOnSettings();
  await press('Download on Wi-Fi only', 'switch');
  screen.unmount();
  await launchApp(phone);
  await press('Settings');
  expect(screen.getByRole('switch', { name: 'Download on Wi-Fi only' })).toBeChecked();
});

test('choosing miles lists miles first in the catalogue', async () => {
  await launchOnSettings();
  await press('Miles', 'radio');
  await press('Catalogue');
  expect(screen.getByText(/^1\.2 mi · 2\.0 km/)).toBeOnTheScreen();
});

test('choosing the dark theme recolours the app', async () => {
  await launchOnSettings();
  expect(screen.getByText('Appearance')).toHaveStyle({ color: LIGHT_COLORS.text });
  await press('Dark', 'radio');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: DARK_COLORS.text });
});

test('a setting that cannot be stored is reported', async () => {
  const phone = await launchOnSettings();
  jest.spyOn(phone.adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
  await press('Miles', 'radio');
  expect(screen.getByText('That setting could not be saved')).toBeOnTheScreen();
});

test('damaged settings do not stop the launch', async () => {
  const phone = await createTestPhone();
  await phone.adapters.keyValueStore.setItem('settings', '{"units":');
  await launchApp(phone);
  await press('Settings');
  expect(screen.getByRole('radio', { name: 'Kilometres' })).toBeChecked();
});

test.each([
  [{ permission: 'undetermined' }, 'Not asked yet'],
  [{ permission: 'denied' }, 'Not allowed'],
  [{ areServicesEnabled: false }, 'Location is switched off'],
  [{ isPrecise: false }, 'Approximate only'],
  [{ isBackgroundGranted: false }, 'Allowed while using the app'],
  [{}, 'Allowed all the time'],
])('location access %j reads "%s"', async (deviceState, expectedText) => {
  await launchOnSettings(deviceState);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the location card links to the system settings', async () => {
  const phone = await launchOnSettings({ permission: 'denied' });
  await press('Open phone settings');
  expect(phone.getOutputs('systemSettings')).toHaveLength(1);
});

test('a permission granted in the system settings shows on return', async () => {
  const phone = await launchOnSettings({ permission: 'denied' });
  await setDeviceState(phone, { isForeground: false, permission: 'granted' });
  await setDeviceState(phone, { isForeground: true });
  expect(screen.getByText('Allowed all the time')).toBeOnTheScreen();
});

test('the storage summary counts the installed bytes', async () => {
  const phone = await launchWithWalk();
  await press('Back');
  await press('Settings');
  const usedKilobytes = Math.round(phone.fileStore.getUsedBytes() / 1000);
  expect(
    screen.getByText(`${usedKilobytes} kB used · 20.0 GB free on this phone`),
  ).toBeOnTheScreen();
});

test('the credits include those of the installed walks', async () => {
  await launchWithWalk();
  await press('Back');
  await press('Settings');
  await press(/^Credits and privacy/);
  expect(screen.getByText('Test map data')).toBeOnTheScreen();
});

test('the version comes from the app config', async () => {
  await launchOnSettings();
  expect(screen.getByText('Trilobite Way 3.2.1')).toBeOnTheScreen();
});
