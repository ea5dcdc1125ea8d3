import { screen } from '@testing-library/react-native';

import { TEST_START } from '@/test/fixtures/testWalk';
import { emitFix, launchOnRouteMap, press, setDeviceState } from '@/test/support/appDriver';
import { findOverlay } from '@/test/support/mapDriver';

const DENIED = { deviceState: { permission: 'denied' } };

const queryReadout = () => screen.queryByRole('button', { name: /^Grid reference/ });

async function changeInSystemSettings(phone, change) {
  await setDeviceState(phone, { ...change, isForeground: false });
  await setDeviceState(phone, { isForeground: true });
}

it('acceptance check 9: shows the map and a banner, without the dot or readout, when permission is denied', async () => {
  const phone = await launchOnRouteMap(DENIED);

  await emitFix(phone, TEST_START);

  expect(findOverlay('route')).toBeDefined();
  expect(findOverlay('walker')).toBeUndefined();
  expect(queryReadout()).toBeNull();
  expect(screen.getByText('Location is not allowed')).toBeVisible();
});

it('links the banner to the system settings', async () => {
  const phone = await launchOnRouteMap(DENIED);

  await press('Open settings');

  expect(phone.getOutputs('systemSettings')).toHaveLength(1);
});

it('shows the banner on the geology map too', async () => {
  await launchOnRouteMap(DENIED);

  await press('Geology');

  expect(findOverlay('rocks')).toBeDefined();
  expect(screen.getByText('Location is not allowed')).toBeVisible();
});

it('shows the dot after permission is granted in the system settings', async () => {
  const phone = await launchOnRouteMap(DENIED);

  await changeInSystemSettings(phone, { permission: 'granted' });
  await emitFix(phone, TEST_START);

  expect(findOverlay('walker')).toBeDefined();
  expect(screen.queryByText('Location is not allowed')).toBeNull();
});

it('hides the dot and the readout when permission is withdrawn', async () => {
  const phone = await launchOnRouteMap();
  await emitFix(phone, TEST_START);

  await changeInSystemSettings(phone, { permission: 'denied' });

  expect(findOverlay('walker')).toBeUndefined();
  expect(queryReadout()).toBeNull();
});

it('explains before it shows the system prompt', async () => {
  const phone = await launchOnRouteMap({ deviceState: { permission: 'undetermined' } });
  expect(screen.getByText(/^Your location shows the rock under your feet/)).toBeVisible();
  expect(phone.device.getState().permission).toBe('undetermined');

  await press('Continue');

  expect(phone.device.getState().permission).toBe('granted');
});

it.each([
  ['Location is switched off', { areServicesEnabled: false }],
  ['Location is only approximate', { isPrecise: false }],
])('says "%s"', async (title, deviceState) => {
  await launchOnRouteMap({ deviceState });

  expect(screen.getByText(title)).toBeVisible();
});
