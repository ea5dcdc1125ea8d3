import { screen } from '@testing-library/react-native';

import { getMapProps } from '@/test/fakes/FakeMapRenderer';
import { getTestPosition } from '@/test/fixtures/testWalk';
import {
  advanceTime,
  downloadWalk,
  emitFix,
  launchApp,
  launchOnRouteMap,
  launchWithWalk,
  press,
  setDeviceState,
} from '@/test/support/appDriver';
import { createStagedTestWalk, emitRepeatedFix } from '@/test/support/mapDriver';
import { createTestPhone } from '@/test/support/testPhone';
import { DEFAULT_SETTINGS, saveSettings } from '@/utils/settings/settings';

const OFF_ROUTE_TITLE = 'You’re off the route';
const ACCESS_POLL_INTERVAL_MS = 3000;

async function launchWithSettings(settings) {
  const phone = await createTestPhone();
  await saveSettings(phone.adapters.keyValueStore, { ...DEFAULT_SETTINGS, ...settings });
  await launchApp(phone);
  await downloadWalk();
  await press('Start walk');
  await screen.findByTestId('map');
  return phone;
}

const countVibrations = (phone, feedback) =>
  phone.getOutputs('haptic').filter((output) => output.feedback === feedback).length;

async function leaveRoute(phone, fixCount = 3) {
  await emitRepeatedFix(phone, getTestPosition(300), 3);
  await emitRepeatedFix(phone, getTestPosition(300, 80), fixCount);
}

async function walkBetween(phone, startM, endM) {
  // Forgets the vibration of the Download button.
  phone.device.setState({ outputs: [] });
  await emitRepeatedFix(phone, getTestPosition(startM), 3);
  await emitRepeatedFix(phone, getTestPosition(endM), 3);
}

describe('distance to go', () => {
  it('shows the distance and the next waypoint', async () => {
    const phone = await launchOnRouteMap();

    await emitRepeatedFix(phone, getTestPosition(300), 3);

    expect(screen.getByText('1.7 km to go')).toBeVisible();
    expect(screen.getByText('Next: gate in 200 m')).toBeVisible();
  });

  it('follows the units setting', async () => {
    const phone = await launchWithSettings({ units: 'imperial' });

    await emitRepeatedFix(phone, getTestPosition(300), 3);

    expect(screen.getByText('1.1 mi to go')).toBeVisible();
  });

  it('says when the walker has arrived', async () => {
    const phone = await launchOnRouteMap();

    await walkBetween(phone, 1960, 1995);

    expect(screen.getByText('You’ve arrived')).toBeVisible();
  });
});

describe('stages', () => {
  it('counts down to the end of the current stage', async () => {
    const phone = await launchOnRouteMap({ walks: [createStagedTestWalk()] });

    await emitRepeatedFix(phone, getTestPosition(300), 3);

    expect(screen.getByText('Stage 1 · 500 m to go')).toBeVisible();
  });

  it("frames the walker's stage on request", async () => {
    const phone = await launchOnRouteMap({ walks: [createStagedTestWalk()] });
    await emitRepeatedFix(phone, getTestPosition(300), 3);

    await press('Show the whole stage');

    const [, south, , north] = getMapProps().camera.bounds;
    expect([south, north]).toEqual([getTestPosition(0).lat, getTestPosition(800).lat]);
  });

  it('frames the stage that was chosen on Walk Detail, wherever the walker is', async () => {
    const phone = await launchWithWalk({ walks: [createStagedTestWalk()] });
    await press(/Ridge to common/);
    await screen.findByTestId('map');

    await emitFix(phone, getTestPosition(300));

    const [, south, , north] = getMapProps().camera.bounds;
    expect([south, north]).toEqual([getTestPosition(800).lat, getTestPosition(2000).lat]);
  });
});

describe('off-route alert', () => {
  it('shows the way back', async () => {
    await leaveRoute(await launchOnRouteMap());

    expect(screen.getByText('The route is 80 m to the west.')).toBeVisible();
  });

  it('vibrates once, however long the walker stays off the route', async () => {
    const phone = await launchOnRouteMap();

    await leaveRoute(phone, 10);

    expect(countVibrations(phone, 'warning')).toBe(1);
  });

  it('gives no way back while location is switched off', async () => {
    const phone = await launchOnRouteMap();
    await leaveRoute(phone);

    await setDeviceState(phone, { areServicesEnabled: false });
    await advanceTime(ACCESS_POLL_INTERVAL_MS);

    expect(screen.queryByText(OFF_ROUTE_TITLE)).toBeNull();
  });

  it('clears within 30 m of the route', async () => {
    const phone = await launchOnRouteMap();
    await leaveRoute(phone);

    await emitFix(phone, getTestPosition(300, 25));

    expect(screen.queryByText(OFF_ROUTE_TITLE)).toBeNull();
  });

  it('can be switched off', async () => {
    const phone = await launchWithSettings({ isOffRouteAlertEnabled: false });

    await leaveRoute(phone);

    expect(screen.queryByText(OFF_ROUTE_TITLE)).toBeNull();
    expect(countVibrations(phone, 'warning')).toBe(0);
  });

  it.each(['Geology', 'Photos'])('is raised once while %s is on top', async (buttonName) => {
    const phone = await launchOnRouteMap();
    await press(buttonName);

    await leaveRoute(phone);

    expect(screen.getByText(OFF_ROUTE_TITLE)).toBeOnTheScreen();
    expect(countVibrations(phone, 'warning')).toBe(1);
  });
});

describe('new-rock toast', () => {
  it.each([
    [490, 510, 'You’ve stepped 250 million years forward'],
    [510, 490, 'You’ve stepped 250 million years back'],
  ])('gives the step in time from %i m to %i m', async (startM, endM, message) => {
    const phone = await launchOnRouteMap();

    await walkBetween(phone, startM, endM);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(countVibrations(phone, 'light')).toBe(1);
  });

  it('is not shown for the first rock', async () => {
    await emitRepeatedFix(await launchOnRouteMap(), getTestPosition(300), 5);

    expect(screen.queryByText(/^You’ve stepped/)).toBeNull();
  });

  it('can be switched off', async () => {
    const phone = await launchWithSettings({ isRockAlertEnabled: false });

    await walkBetween(phone, 490, 510);

    expect(screen.queryByText(/^You’ve stepped/)).toBeNull();
    expect(countVibrations(phone, 'light')).toBe(0);
  });

  it('does not cover the off-route banner', async () => {
    const phone = await launchOnRouteMap();
    await leaveRoute(phone);

    await emitRepeatedFix(phone, getTestPosition(510, 80), 3);

    expect(screen.queryByText(/^You’ve stepped/)).toBeNull();
  });

  it('is shown while the photo guide is on top', async () => {
    const phone = await launchOnRouteMap();
    await press('Photos');

    await walkBetween(phone, 490, 510);

    expect(screen.getByText(/^You’ve stepped/)).toBeOnTheScreen();
  });
});
