import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import * as routeMapModule from '@/components/screens/routeMap/RouteMapScreen';
import { createTestWalk, getTestPosition, TEST_START } from '@/test/fixtures/testWalk';
import { launchApp, launchOnRouteMap, launchWithWalk, press } from '@/test/support/appDriver';
import { createTestPhone } from '@/test/support/testPhone';
import { formatGridReference } from '@/utils/geodesy/gridReference';
import type { WalkDetails } from '@/utils/walkPackage/catalogueSchema';

const STAGES = Array.from({ length: 8 }, (_, index) => ({
  title: `Leg ${index + 1}`,
  startM: index * 250,
  endM: (index + 1) * 250,
  ascentM: 10,
  estHours: 0.5,
}));

async function openWalkDetail(details: Partial<WalkDetails> = {}) {
  const phone = await createTestPhone({ walks: [createTestWalk(details)] });
  await launchApp(phone);
  await press(/^Beacon Ridge/);
  return phone;
}

describe('before a download', () => {
  test('the summary, notice, package size and version are shown', async () => {
    const { host } = await openWalkDetail({ notice: 'Not for navigation', version: 3 });
    const packageKb = Math.round(host.entries[0].packageBytes / 1000);

    expect(screen.getByText('A short walk across three rocks.')).toBeOnTheScreen();
    expect(screen.getByText('Not for navigation')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Download size: ${packageKb} kB`)).toBeOnTheScreen();
    expect(screen.getByLabelText('Version: 3')).toBeOnTheScreen();
  });

  test('a one-way walk has a grid reference for each end', async () => {
    await openWalkDetail();

    expect(screen.getByText(formatGridReference(TEST_START)!)).toBeOnTheScreen();
    expect(screen.getByText(formatGridReference(getTestPosition(2000))!)).toBeOnTheScreen();
  });

  test('a circular walk has one grid reference', async () => {
    await openWalkDetail({ isCircular: true });

    expect(screen.getByText('Start and finish')).toBeOnTheScreen();
    expect(screen.getAllByText(/^SO \d{5} \d{5}$/)).toHaveLength(1);
  });

  test('a walk without geology has no rock profile', async () => {
    const spans = [{ rockUnitId: null, startM: 0, endM: 2000 }];
    await openWalkDetail({ rockProfile: { lengthM: 2000, elevationsM: [0, 0], rocks: [], spans } });

    expect(screen.getByText('Route')).toBeOnTheScreen();
    expect(screen.queryByText('Rocks along the way')).toBeNull();
  });

  test('a walk without heights does not claim to be flat', async () => {
    const { rockProfile } = createTestWalk();
    await openWalkDetail({ ascentM: 0, rockProfile: { ...rockProfile, elevationsM: [0, 0] } });

    expect(screen.getByLabelText('Ascent: —')).toBeOnTheScreen();
  });

  test('a walk without facilities explains its difficulty without a tap', async () => {
    await openWalkDetail({ facilities: [], hasSelfies: false });

    expect(screen.getByText(/^Gentle slopes/)).toBeOnTheScreen();
  });

  test('a facility explains itself when tapped', async () => {
    await openWalkDetail();

    await press('Café');

    expect(screen.getByText(/Check opening times/)).toBeOnTheScreen();
  });

  test('nothing opens the map or the photos', async () => {
    await openWalkDetail({ stages: STAGES });

    expect(
      screen.queryAllByRole('button', { name: /Start walk|Virtual|Open the map|Leg/ }),
    ).toEqual([]);
  });
});

describe('after a download', () => {
  test('the outline opens the map', async () => {
    await launchWithWalk();

    await press('Open the map');

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  test('a stage opens Route Map with its index', async () => {
    const renderRouteMap = jest.spyOn(routeMapModule, 'RouteMapScreen');
    await launchWithWalk({ walks: [createTestWalk({ stages: STAGES })] });
    await press('Show all 8 stages');

    await press(/Leg 7/);

    expect(renderRouteMap.mock.lastCall?.[0]).toEqual({ walkId: 'beacon-ridge', stageIndex: 6 });
  });

  test('the illustrations of the walk are shown', async () => {
    await launchWithWalk();

    expect(await screen.findByText('Title of section')).toBeOnTheScreen();
  });

  test('every picture still loads after the document directory has moved', async () => {
    const phone = await launchWithWalk();
    screen.unmount();
    phone.fileStore.rootUri = 'file:///moved';
    await launchApp(phone);

    await press(/^Beacon Ridge/);

    const uris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
    expect(uris).toContainEqual(expect.stringContaining('illustrations/section.jpg'));
    expect(uris.filter((uri) => !phone.fileStore.readUri(uri))).toEqual([]);
  });
});

describe('deleting', () => {
  test('Keep leaves the walk installed', async () => {
    await launchWithWalk();
    await press('Delete walk');

    await press('Keep');

    expect(screen.getByText('Downloaded')).toBeOnTheScreen();
  });

  test('Delete removes the files and offers Download', async () => {
    const phone = await launchWithWalk();
    await press('Delete walk');

    await press('Delete');

    expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
    expect(phone.fileStore.files.size).toBe(0);
  });

  test('a failure is reported, and the walk stays installed', async () => {
    const phone = await launchWithWalk();
    await press('Delete walk');
    jest.spyOn(phone.sqlDatabase, 'runStatement').mockRejectedValue(new Error('disk I/O error'));

    await press('Delete');

    expect(screen.getByText('The walk couldn’t be deleted')).toBeOnTheScreen();
    expect(screen.getByText('Downloaded')).toBeOnTheScreen();
  });

  test('an open session is finished first', async () => {
    const phone = await launchOnRouteMap();
    await press('Record');
    await press('Back');
    await press('Delete walk');

    await press('Finish and delete');

    expect(await phone.sqlDatabase.queryRows('SELECT state FROM sessions')).toEqual([
      { state: 'finished' },
    ]);
    expect(phone.fileStore.files.size).toBe(0);
  });
});
