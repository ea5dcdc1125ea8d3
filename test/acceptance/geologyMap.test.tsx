import { screen } from '@testing-library/react-native';

import { createTestWalk, getTestPosition } from '@/test/fixtures/testWalk';
import { emitFix, launchOnRouteMap, press, walkTestRoute } from '@/test/support/appDriver';
import { findOverlay, getVisibilities, pressMap, pressMarker } from '@/test/support/mapDriver';

const { rockUnits } = createTestWalk();

async function launchOnGeologyMap() {
  const phone = await launchOnRouteMap();
  await press('Geology');
  await screen.findByText('Tap a colour to meet its rock');
  return phone;
}

it('draws every rock unit in its colour', async () => {
  await launchOnGeologyMap();

  expect(findOverlay('rocks').data.features.map(({ properties }) => properties.colorHex)).toEqual(
    rockUnits.map(({ colorHex }) => colorHex),
  );
});

it('draws the route, the recorded track and the dot', async () => {
  const phone = await launchOnRouteMap();
  await press('Record');
  await press('Geology');

  await walkTestRoute(phone, 0, 100);

  expect(['rocks', 'route', 'track-0', 'walker'].filter((id) => !findOverlay(id))).toEqual([]);
});

it('shows industrial history and hides waypoints at first', async () => {
  await launchOnGeologyMap();

  expect([getVisibilities('quarry'), getVisibilities('gate')]).toEqual([['visible'], ['none']]);
});

it('opens the sheet of a pressed polygon', async () => {
  await launchOnGeologyMap();

  await pressMap(getTestPosition(1600, 200));

  expect(screen.getByText(/Environment of the Helsby Sandstone/)).toBeVisible();
});

it('outlines the selected unit until its sheet closes', async () => {
  await launchOnGeologyMap();

  await pressMap(getTestPosition(1600, 200));
  expect(findOverlay('rock-outline').data.features[0].geometry).toEqual(rockUnits[2].polygon);
  await press('Close');
  expect(findOverlay('rock-outline')).toBeUndefined();
});

it('does not send the polygons again for a new selection', async () => {
  await launchOnGeologyMap();
  const rocksOverlay = findOverlay('rocks');

  await pressMap(getTestPosition(1600, 200));

  expect(findOverlay('rocks')).toBe(rocksOverlay);
});

it('opens the sheet of the rock underfoot', async () => {
  const phone = await launchOnGeologyMap();
  await emitFix(phone, getTestPosition(700));

  await press(/^Under your feet/);

  expect(screen.getByText(/Flora of the Aymestry Limestone/)).toBeVisible();
});

it('opens the card of a pressed history feature, and not the rock below it', async () => {
  await launchOnGeologyMap();

  await pressMarker('history-quarry');

  expect(screen.getByText('Old quarry')).toBeVisible();
  expect(screen.queryByText(/Environment of/)).toBeNull();
});

it('says that no rock is mapped at a press outside every polygon', async () => {
  await launchOnGeologyMap();

  await pressMap(getTestPosition(1000, 900));

  expect(screen.getByText('No rock mapped here')).toBeVisible();
});

it('says that no rock is mapped under the walker', async () => {
  const phone = await launchOnGeologyMap();

  await emitFix(phone, getTestPosition(1900));

  expect(screen.getByText('No rock mapped here')).toBeVisible();
});

it('lists the rocks in the key, youngest first', async () => {
  await launchOnGeologyMap();

  await press('Key');

  expect(
    screen.getAllByText(/^(Helsby|Aymestry|Malverns) /).map(({ props }) => props.children),
  ).toEqual(['Helsby Sandstone', 'Aymestry Limestone', 'Malverns Complex']);
});

it('gives the lithology of rocks that share a name in the key', async () => {
  const sameNamedUnits = rockUnits.map((rockUnit) => ({ ...rockUnit, name: 'Unnamed rock' }));
  await launchOnRouteMap({ walks: [{ ...createTestWalk(), rockUnits: sameNamedUnits }] });
  await press('Geology');

  await press('Key');

  expect(screen.getByText('Diorite')).toBeVisible();
});

it('opens the sheet of a rock chosen in the key', async () => {
  await launchOnGeologyMap();
  await press('Key');

  await press(/Malverns Complex/);

  expect(screen.getByText(/Fauna of the Malverns Complex/)).toBeVisible();
});

it('says that a walk has no geology, and offers no key', async () => {
  const walk = createTestWalk();
  const spans = [{ rockUnitId: null, startM: 0, endM: walk.rockProfile.lengthM }];
  const rockProfile = { ...walk.rockProfile, rocks: [], spans };
  await launchOnRouteMap({ walks: [{ ...walk, rockUnits: [], rockProfile }] });

  await press('Geology');

  expect(screen.getByText('No rocks are mapped for this walk')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Key' })).toBeNull();
});
