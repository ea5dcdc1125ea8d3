import { screen, within } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/constants/colors/lightColors';
import { MAP_COLORS } from '@/constants/colors/mapColors';
import { getTestPosition, TEST_START } from '@/test/fixtures/testWalk';
import { advanceTime, emitFix, launchOnRouteMap, press } from '@/test/support/appDriver';
import { findOverlay } from '@/test/support/mapDriver';

const GRID_REFERENCE_PATTERN = /^SO (\d{5}) (\d{5})$/;

const getReadout = () => within(screen.getByRole('button', { name: /^Grid reference/ }));
const getGridReference = () => getReadout().getByText(GRID_REFERENCE_PATTERN);

it('acceptance check 6: shows the grid reference within 5 m, and coordinates to 5 decimals', async () => {
  const phone = await launchOnRouteMap();

  await emitFix(phone, { lat: 52.104861, lon: -2.338879 });

  const [, eastingM, northingM] = getGridReference().props.children.match(GRID_REFERENCE_PATTERN);
  expect(Math.hypot(eastingM - 76886, northingM - 45224)).toBeLessThanOrEqual(5);
  expect(screen.getByText('52.10486, -2.33888')).toBeVisible();
});

it('shows the altitude and the accuracy', async () => {
  const phone = await launchOnRouteMap();

  await emitFix(phone, { ...TEST_START, altM: 424.6, accM: 7.2 });

  expect(screen.getByLabelText('Altitude: 425 m')).toBeVisible();
  expect(screen.getByLabelText('GPS: ±7 m')).toBeVisible();
});

it('shows a dash for a missing altitude', async () => {
  const phone = await launchOnRouteMap();

  await emitFix(phone, { ...TEST_START, altM: null });

  expect(screen.getByLabelText('Altitude: —')).toBeVisible();
});

it('shows a dash outside the national grid, and says why', async () => {
  const phone = await launchOnRouteMap();

  await emitFix(phone, { lat: 48.8566, lon: 2.3522 });

  expect(getReadout().getByText('—')).toBeVisible();
  expect(screen.getByText('Outside the national grid')).toBeVisible();
});

it('says that there is no fix yet', async () => {
  await launchOnRouteMap();

  expect(screen.getByText('Finding your position…')).toBeVisible();
});

it.each([
  [50, LIGHT_COLORS.text],
  [51, LIGHT_COLORS.secondaryText],
])('greys the readout only beyond 50 m: accuracy %i m', async (accM, color) => {
  const phone = await launchOnRouteMap();

  await emitFix(phone, { ...TEST_START, accM });

  expect(getGridReference()).toHaveStyle({ color });
});

it('greys the dot and the readout after 30 s without a fix, and shows their age', async () => {
  const phone = await launchOnRouteMap();
  await emitFix(phone, TEST_START);

  await advanceTime(45_900);

  expect(screen.getByText('No GPS signal · last seen 45 s ago')).toBeVisible();
  expect(getReadout().getByText('45 s ago')).toBeVisible();
  expect(getGridReference()).toHaveStyle({ color: LIGHT_COLORS.secondaryText });
  expect(findOverlay('walker').layers.at(-1).paint['circle-color']).toBe(
    MAP_COLORS.light.staleWalker,
  );
});

it('shares the position that the large grid reference showed when it opened', async () => {
  const phone = await launchOnRouteMap();
  await emitFix(phone, TEST_START);
  await press(/^Grid reference/);
  await emitFix(phone, getTestPosition(100));

  await press('Share');

  expect(phone.getOutputs('sharedText')[0].content.text).toMatch(
    /SO 7688\d 4522\d \(52\.10486, -2\.33888\), accurate to 5\sm/,
  );
});
