import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createTestWalk } from '@/test/fixtures/testWalk';
import {
  advanceTime,
  downloadWalk,
  launchApp,
  launchWithWalk,
  press,
  setDeviceState,
} from '@/test/support/appDriver';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

const OFFLINE_BANNER = 'Offline – showing saved list';
const NO_LIST_MESSAGE = 'Connect once to load the walk list';

const WALKS = [
  createTestWalk(),
  createTestWalk({ walkId: 'coal', title: 'Coal Circuit', region: 'Shropshire', distanceKm: 9.6 }),
  createTestWalk({ walkId: 'long', title: 'Long Edge', region: 'Shropshire', distanceKm: 17 }),
];

function getListedTitles() {
  return WALKS.map(({ manifest }) => manifest.details.title).filter((title) =>
    screen.queryByText(title),
  );
}

async function launchCatalogue() {
  const phone = await createTestPhone({ walks: WALKS });
  await launchApp(phone);
  await screen.findByText('Beacon Ridge');
  return phone;
}

async function relaunchApp(phone: TestPhone) {
  screen.unmount();
  await launchApp(phone);
}

test('acceptance check 1: a first run lists every walk as not downloaded, and My Walks is empty', async () => {
  await launchCatalogue();

  expect(getListedTitles()).toEqual(['Beacon Ridge', 'Coal Circuit', 'Long Edge']);
  expect(screen.getAllByText('Not downloaded')).toHaveLength(3);

  await press('My Walks');
  expect(await screen.findByText('No walks yet')).toBeOnTheScreen();
  expect(getListedTitles()).toEqual([]);
});

test('a row gives the distance in km and miles, the hours and the difficulty', async () => {
  await launchCatalogue();

  const row = within(screen.getByRole('button', { name: /^Coal Circuit/ }));

  expect(row.getByText('9.6 km · 6.0 mi · 1 h · Easy')).toBeOnTheScreen();
});

test('a placeholder shows until the list arrives', async () => {
  const phone = await createTestPhone();
  phone.adapters.catalogueApi.fetchCatalogueText = () => new Promise(() => undefined);

  await launchApp(phone);

  expect(screen.getByLabelText('Loading the walk list')).toBeOnTheScreen();
});

test('a walk in a newer format asks for an app update', async () => {
  const phone = await createTestPhone();
  const newerEntry = { walkId: 'future', title: 'Future Walk', formatVersion: 2 };
  phone.host.overrides.set('catalogue.json', {
    body: JSON.stringify([...phone.host.entries, newerEntry]),
  });

  await launchApp(phone);

  expect(await screen.findByText('Update the app to get this walk')).toBeOnTheScreen();
  expect(getListedTitles()).toEqual(['Beacon Ridge']);
});

test('an installed walk that has left the catalogue still lists and opens', async () => {
  const phone = await launchWithWalk();
  phone.host.entries = [];
  await relaunchApp(phone);

  await press(/^Beacon Ridge/);
  await press('Start walk');

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

describe('filters', () => {
  test('by region', async () => {
    await launchCatalogue();

    await press('Region');
    await press(/Shropshire/, 'radio');

    expect(getListedTitles()).toEqual(['Coal Circuit', 'Long Edge']);
  });

  test('by distance band', async () => {
    await launchCatalogue();

    await press('Distance');
    await press(/8–16 km/, 'radio');

    expect(getListedTitles()).toEqual(['Coal Circuit']);
  });

  test('downloaded only', async () => {
    await launchCatalogue();
    await downloadWalk('Long Edge');
    await press('Back');

    await press('Downloaded only', 'checkbox');

    expect(getListedTitles()).toEqual(['Long Edge']);
  });

  test('no match offers Clear filters', async () => {
    await launchCatalogue();
    await press('Downloaded only', 'checkbox');

    await press('Clear filters');

    expect(getListedTitles()).toHaveLength(3);
  });
});

describe('the saved list', () => {
  test('is shown offline, however old, with the banner', async () => {
    const phone = await launchCatalogue();
    phone.device.setState({ connectionType: 'none' });
    jest.setSystemTime(new Date('2030-01-01'));

    await relaunchApp(phone);

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(getListedTitles()).toHaveLength(3);
  });

  test('keeps its banner while a retry is unanswered', async () => {
    const phone = await launchCatalogue();
    const fetchText = jest.spyOn(phone.adapters.catalogueApi, 'fetchCatalogueText');
    fetchText.mockRejectedValueOnce(new Error('timeout')).mockReturnValue(new Promise(() => {}));
    await relaunchApp(phone);
    await screen.findByText(OFFLINE_BANNER);

    await press('Retry');

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test.each([
    ['a Wi-Fi login page', { body: '<html>Sign in</html>' }],
    ['status 500', { status: 500 }],
  ])('survives %s', async (_, response) => {
    const phone = await launchCatalogue();
    phone.host.overrides.set('catalogue.json', response);

    await relaunchApp(phone);
    await relaunchApp(phone);

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(getListedTitles()).toHaveLength(3);
  });

  test.each([
    ['absent', undefined],
    ['damaged', '[{"walkId":'],
  ])('when %s, an offline launch asks to connect once', async (_, savedText) => {
    const phone = await createTestPhone({ deviceState: { connectionType: 'none' } });
    if (savedText) await phone.adapters.keyValueStore.setItem('cachedCatalogue', savedText);

    await launchApp(phone);

    expect(await screen.findByText(NO_LIST_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the list is fetched again', () => {
  async function launchThenPublishWalk() {
    const phone = await createTestPhone();
    await launchApp(phone);
    await screen.findByText('Beacon Ridge');
    phone.host.publishWalk(WALKS[1]);
    return phone;
  }

  test('on reconnecting', async () => {
    const phone = await createTestPhone({ deviceState: { connectionType: 'none' } });
    await launchApp(phone);
    await screen.findByText(NO_LIST_MESSAGE);

    await setDeviceState(phone, { connectionType: 'cellular' });

    expect(await screen.findByText('Beacon Ridge')).toBeOnTheScreen();
  });

  test('on returning to the foreground', async () => {
    const phone = await launchThenPublishWalk();

    await setDeviceState(phone, { isForeground: false });
    await setDeviceState(phone, { isForeground: true });

    expect(await screen.findByText('Coal Circuit')).toBeOnTheScreen();
  });

  test('on pulling to refresh', async () => {
    await launchThenPublishWalk();

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTime();

    expect(await screen.findByText('Coal Circuit')).toBeOnTheScreen();
  });
});
