import { screen } from '@testing-library/react-native';

import { createTestWalk, TEST_WALK_TITLE } from '@/test/fixtures/testWalk';
import {
  advanceTime,
  downloadWalk,
  launchOnRouteMap,
  press,
  setDeviceState,
  walkTestRoute,
} from '@/test/support/appDriver';
import {
  finishSession,
  getDrawnTrackLines,
  openMyWalks,
  pressBackButton,
  recordTo,
  relaunchApp,
  setDatabaseReadOnly,
} from '@/test/support/trailDriver';

const WITHOUT_BACKGROUND = { deviceState: { isBackgroundGranted: false } };

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

it('acceptance check 8: a replayed kilometre gives a 1.0 km session with its track drawn', async () => {
  const phone = await launchOnRouteMap();

  await recordTo(phone, 1000, 12.5);
  await finishSession();

  const [session] = await phone.sqlDatabase.queryRows('SELECT distance_m FROM sessions');
  expect(Math.abs(session.distance_m - 1000)).toBeLessThanOrEqual(30);
  expect(screen.getByLabelText('Distance: 1.0 km')).toBeOnTheScreen();
  expect(getDrawnTrackLines()).toEqual([expect.objectContaining({ length: 81 })]);
});

describe('while recording', () => {
  it.each(['Route Map', 'Geology Map'])('draws the track on %s', async (mapName) => {
    const phone = await launchOnRouteMap();
    await recordTo(phone, 300);

    if (mapName === 'Geology Map') await press('Geology');

    expect(getDrawnTrackLines()[0]).toHaveLength(4);
  });

  it('shows the distance', async () => {
    await recordTo(await launchOnRouteMap(), 300);

    expect(queryButton('Pause')).toHaveTextContent(/0\.3\skm/);
  });

  it('advances the time without fixes, and not during a pause', async () => {
    await launchOnRouteMap();
    await press('Record');
    await advanceTime(5000);
    await press('Pause');
    await advanceTime(20_000);
    await press('Resume');

    await advanceTime(3000);

    expect(queryButton('Pause')).toHaveTextContent(/ 0:08$/);
  });

  it('continues in the background', async () => {
    const phone = await launchOnRouteMap();
    await recordTo(phone, 200);

    await setDeviceState(phone, { isForeground: false });
    await walkTestRoute(phone, 300, 700, 100);
    await setDeviceState(phone, { isForeground: true });

    expect(queryButton('Pause')).toHaveTextContent(/0\.7\skm/);
  });

  it('shows a failed write until Retry stores the points', async () => {
    const phone = await launchOnRouteMap();
    await setDatabaseReadOnly(phone, true);
    await recordTo(phone, 300);
    expect(screen.getByText('Track not saved yet')).toBeOnTheScreen();

    await setDatabaseReadOnly(phone, false);
    await press('Retry');

    expect(screen.queryByText('Track not saved yet')).toBeNull();
    expect(await phone.sqlDatabase.queryRows('SELECT id FROM track_points')).toHaveLength(4);
  });
});

it('reopens paused at 600 m after a kill, with Resume and Finish', async () => {
  const phone = await launchOnRouteMap();
  await recordTo(phone, 600);

  await relaunchApp(phone);

  expect(screen.getByText(/It paused when the app was closed/)).toHaveTextContent(/600\sm/);
  await press('Not now');
  await openMyWalks();
  await press(/Paused/);
  expect(queryButton('Resume')).toHaveTextContent(/0\.6\skm/);
  expect(queryButton('Finish')).toBeOnTheScreen();
});

it.each([
  ['Resume recording', 'recording'],
  ['Finish and save', 'finished'],
])('after a kill, "%s" leaves the session %s', async (buttonName, state) => {
  const phone = await launchOnRouteMap();
  await recordTo(phone, 100);
  await relaunchApp(phone);

  await press(buttonName);

  expect(await phone.sqlDatabase.queryRows('SELECT state FROM sessions')).toEqual([{ state }]);
  expect(screen.queryByText('Recording paused')).toBeNull();
});

describe('the notice after a kill', () => {
  async function launchAfterKill(deviceState = {}) {
    const phone = await launchOnRouteMap();
    await recordTo(phone, 100);
    await setDeviceState(phone, deviceState);
    await relaunchApp(phone);
    return phone;
  }

  it('explains why it cannot resume with an approximate location', async () => {
    await launchAfterKill({ isPrecise: false });

    await press('Resume recording');

    expect(screen.getByText(/^Your phone is sharing only an approximate/)).toBeOnTheScreen();
  });

  it('closes on the back button', async () => {
    const phone = await launchAfterKill();

    await pressBackButton(phone);

    expect(screen.queryByText('Recording paused')).toBeNull();
  });
});

it('stays on the map, paused, when the finished session cannot be written', async () => {
  const phone = await launchOnRouteMap();
  await recordTo(phone, 300);
  await setDatabaseReadOnly(phone, true);

  await press('Finish');
  await press('Finish and save');

  expect(screen.getByText('The session couldn’t be saved')).toBeOnTheScreen();
  expect(queryButton('Resume')).toHaveTextContent(/0\.3\skm/);
});

describe('without background permission', () => {
  it('shows a notice before recording starts', async () => {
    const phone = await launchOnRouteMap(WITHOUT_BACKGROUND);

    await press('Record');

    expect(screen.getByText(/recording pauses if you lock it or leave the app/)).toBeOnTheScreen();
    expect(await phone.adapters.locationSource.isBackgroundTaskRunning()).toBe(false);
  });

  it('records once the permission is granted from the notice', async () => {
    await launchOnRouteMap(WITHOUT_BACKGROUND);
    await press('Record');

    await press('Allow all the time');

    expect(queryButton('Pause')).toBeOnTheScreen();
  });

  it('offers the system settings when the permission is refused', async () => {
    await launchOnRouteMap({
      deviceState: { isBackgroundGranted: false, allowsBackgroundLocation: false },
    });
    await press('Record');

    await press('Allow all the time');

    expect(queryButton('Open settings')).toBeOnTheScreen();
  });

  it('keeps the screen on only while recording', async () => {
    const phone = await launchOnRouteMap(WITHOUT_BACKGROUND);
    await press('Record');
    await press('Record with the screen on');
    expect(phone.device.getState().isScreenKeptAwake).toBe(true);

    await press('Pause');

    expect(phone.device.getState().isScreenKeptAwake).toBe(false);
  });

  it('pauses in the background, and says when on return', async () => {
    const phone = await launchOnRouteMap(WITHOUT_BACKGROUND);
    await press('Record');
    await press('Record with the screen on');
    await walkTestRoute(phone, 0, 200, 100);
    const pauseTime = new Date().toTimeString().slice(0, 5);

    await setDeviceState(phone, { isForeground: false });
    await walkTestRoute(phone, 300, 700, 100);
    await setDeviceState(phone, { isForeground: true });

    expect(screen.getByText(/It paused when you left the app/)).toHaveTextContent(
      new RegExp(`Today, ${pauseTime} · 200\\sm`),
    );
  });
});

it.each([
  ['denied', { permission: 'denied' }, /^Allow Trilobite Way to use your location/],
  ['approximate', { isPrecise: false }, /^Your phone is sharing only an approximate/],
  ['switched off', { areServicesEnabled: false }, /^Location is switched off on this phone/],
])('explains why it cannot record when location is %s', async (_, deviceState, message) => {
  await launchOnRouteMap({ deviceState });

  await press('Record');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(queryButton('Pause')).toBeNull();
});

it('finishes the session of another walk before recording', async () => {
  const otherWalk = createTestWalk({ walkId: 'quarry-loop', title: 'Quarry Loop' });
  const phone = await launchOnRouteMap({ walks: [createTestWalk(), otherWalk] });
  await recordTo(phone, 200);
  await press('Back');
  await press('Back');
  await downloadWalk('Quarry Loop');
  await press('Start walk');

  await press('Record');
  await press('Finish it and record here');

  expect(await phone.sqlDatabase.queryRows('SELECT walk_title, state FROM sessions')).toEqual([
    { walk_title: TEST_WALK_TITLE, state: 'finished' },
    { walk_title: 'Quarry Loop', state: 'recording' },
  ]);
});
