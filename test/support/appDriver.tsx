import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { DeviceState } from '@/dev/simulator/simulatedDevice';
import { createAppServices } from '@/services/createAppServices';
import { getTestPosition, TEST_WALK_TITLE } from '@/test/fixtures/testWalk';
import type { LatLon, LocationFix } from '@/utils/geodesy/types';

import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

const START_TIME = new Date('2027-01-09T10:00:00Z');
const WALKING_SPEED_M_PER_S = 1.3;

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.clearAllTimers());

/** Runs the timers that fall due, and every promise that can settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the app as an entry point does. Call `screen.unmount()` first to relaunch after a kill. */
export async function launchApp(phone: TestPhone) {
  const services = createAppServices(phone.adapters);
  services.locationSource.defineBackgroundTask(services.recorder.storeFixes);
  render(<App services={services} />);
  await screen.findByLabelText('My Walks', { includeHiddenElements: true });
  await advanceTime();
  return services;
}

/** Presses the last visible control with this accessible name, once it has appeared. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await advanceTime();
}

/** From the Catalogue to Walk Detail, with the walk installed. */
export async function downloadWalk(title = TEST_WALK_TITLE) {
  await press(new RegExp(`^${title}`));
  await press('Download');
  await screen.findByText('Downloaded');
}

/** Launches a fresh install, downloads the first listed walk and stays on its Walk Detail. */
export async function launchWithWalk(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  await launchApp(phone);
  await downloadWalk(phone.host.entries[0].title);
  return phone;
}

/** As `launchWithWalk`, then opens Route Map. */
export async function launchOnRouteMap(options?: TestPhoneOptions) {
  const phone = await launchWithWalk(options);
  await press('Start walk');
  await screen.findByTestId('map');
  return phone;
}

export async function setDeviceState(phone: TestPhone, change: Partial<DeviceState>) {
  act(() => phone.device.setState(change));
  await advanceTime();
}

/** Advances the clock by one second, then delivers a fix of 5 m accuracy. */
export async function emitFix(phone: TestPhone, fix: LatLon & Partial<LocationFix>) {
  await advanceTime(1000);
  await act(() =>
    phone.adapters.locationSource.emitFix({
      t: new Date().toISOString(),
      altM: 425,
      accM: 5,
      ...fix,
    }),
  );
}

/** Delivers fixes along the test route, with the clock moving at walking speed. */
export async function walkTestRoute(phone: TestPhone, startM: number, endM: number, stepM = 12.5) {
  for (let distanceM = startM; distanceM <= endM; distanceM += stepM) {
    jest.setSystemTime(Date.now() + (stepM / WALKING_SPEED_M_PER_S) * 1000 - 1000);
    await emitFix(phone, getTestPosition(distanceM));
  }
}
