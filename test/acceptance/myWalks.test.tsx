import { fireEvent, screen } from '@testing-library/react-native';

import { getMapProps } from '@/test/fakes/FakeMapRenderer';
import { launchApp, launchOnRouteMap, press, walkTestRoute } from '@/test/support/appDriver';
import { createTestPhone } from '@/test/support/testPhone';
import {
  finishSession,
  getDrawnTrackLines,
  launchWithSession,
  openMyWalks,
  pressBackButton,
  recordTo,
} from '@/test/support/trailDriver';

const SESSION_ROW = /Today · 0\.6\skm/;
const WALK_ROW = /Version 1/;

async function deleteWalkByEditing(confirmation: string | RegExp = 'Delete') {
  await press('Edit');
  await press(WALK_ROW);
  await press(confirmation);
  await press('Done');
}

it('leads from its empty state to the Catalogue', async () => {
  await launchApp(await createTestPhone());
  await openMyWalks();

  await press('Find a walk');

  expect(screen.getByText('Not downloaded')).toBeOnTheScreen();
});

it('totals the distance, time and rocks of the sessions', async () => {
  await launchWithSession();

  await openMyWalks();

  for (const label of ['Walked: 0.6 km', 'On the trail: 8 min', 'Rocks crossed: 2']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('reads no track and no list again while points arrive', async () => {
  const phone = await launchOnRouteMap();
  await recordTo(phone, 100);
  const querySpy = jest.spyOn(phone.sqlDatabase, 'queryRows');
  await openMyWalks();

  await walkTestRoute(phone, 200, 600, 100);

  expect(querySpy.mock.calls.map(([sql]) => sql)).toEqual([
    expect.stringContaining('FROM sessions'),
  ]);
});

it('keeps the row and totals of a recording session up to date', async () => {
  const phone = await launchOnRouteMap();
  await recordTo(phone, 100);
  await openMyWalks();

  await walkTestRoute(phone, 200, 600, 100);

  expect(screen.getByText(SESSION_ROW)).toHaveTextContent(/Recording$/);
  expect(screen.getByLabelText('Walked: 0.6 km')).toBeOnTheScreen();
});

it('offers Retry when the sessions cannot be read', async () => {
  const phone = await launchWithSession();
  const querySpy = jest
    .spyOn(phone.sqlDatabase, 'queryRows')
    .mockRejectedValue(new Error('Locked'));
  await openMyWalks();
  querySpy.mockRestore();

  await press('Retry');

  expect(await screen.findByText(SESSION_ROW)).toBeOnTheScreen();
});

it('leads from a recording session back to its map', async () => {
  await recordTo(await launchOnRouteMap(), 100);
  await openMyWalks();

  await press(/· Recording/);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

describe('deleting', () => {
  it.each([
    ['Delete', 0],
    ['Keep', 1],
  ])('by swipe asks first, and after "%s" lists %i sessions', async (answer, expectedCount) => {
    await launchWithSession();
    await openMyWalks();

    fireEvent.press(screen.getAllByText('Delete', { includeHiddenElements: true }).at(-1));
    await press(answer);

    expect(screen.queryAllByText(SESSION_ROW)).toHaveLength(expectedCount);
  });

  it('needs no swipe after Edit', async () => {
    await launchWithSession();
    await openMyWalks();

    await press('Edit');
    await press(SESSION_ROW);
    await press('Delete');

    expect(screen.queryByText(SESSION_ROW)).toBeNull();
  });

  it('a walk finishes its open session first, with the rocks crossed', async () => {
    await recordTo(await launchOnRouteMap(), 600);
    await openMyWalks();

    await deleteWalkByEditing(/^Finish/);

    expect(screen.queryByText(WALK_ROW)).toBeNull();
    expect(screen.getByLabelText('Rocks crossed: 2')).toBeOnTheScreen();
  });
});

describe('Session detail', () => {
  it('names the rocks crossed', async () => {
    await launchWithSession();

    expect(screen.getByText('Malverns Complex')).toBeOnTheScreen();
    expect(screen.getByText('Aymestry Limestone')).toBeOnTheScreen();
  });

  it('has no track to export when no fix arrived', async () => {
    await launchOnRouteMap();
    await press('Record');

    await finishSession();

    expect(screen.getByText('No track')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export GPX' })).toBeDisabled();
  });

  it('offers Retry when the track cannot be read', async () => {
    const phone = await launchWithSession();
    await openMyWalks();
    jest.spyOn(phone.sqlDatabase, 'queryRows').mockRejectedValueOnce(new Error('Locked'));
    await press(SESSION_ROW);

    await press('Retry');

    expect(await screen.findByLabelText('Distance: 0.6 km')).toBeOnTheScreen();
  });

  it('shrinks the enlarged map on the back button', async () => {
    const phone = await launchWithSession();
    await press('Enlarge the map');

    await pressBackButton(phone);

    expect(screen.getByRole('button', { name: 'Enlarge the map' })).toBeOnTheScreen();
  });

  it('exports the track as GPX through the share sheet', async () => {
    const phone = await launchWithSession();

    await press('Export GPX');

    const [{ content }] = phone.getOutputs('sharedFile');
    const text = Buffer.from(phone.fileStore.readUri(content.uri)).toString();
    expect(text.match(/<trkpt /g)).toHaveLength(7);
  });

  it('says so when the export cannot be written', async () => {
    const phone = await launchWithSession();
    phone.fileStore.capacityBytes = 0;

    await press('Export GPX');

    expect(screen.getByText('The GPX file couldn’t be shared')).toBeOnTheScreen();
  });

  it('deletes the session with its exported file', async () => {
    const phone = await launchWithSession();
    await press('Export GPX');

    await press('Delete session');
    await press('Delete');

    expect(await phone.sqlDatabase.queryRows('SELECT id FROM sessions')).toEqual([]);
    expect(await phone.fileStore.listDirectory('exports')).toEqual([]);
  });

  it('leads to the download of its deleted walk', async () => {
    await launchWithSession();
    await openMyWalks();
    await deleteWalkByEditing();
    await press(SESSION_ROW);

    await press('View walk');

    expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
  });

  it('draws the track on a plain background once its walk is deleted', async () => {
    await launchWithSession();
    await openMyWalks();
    await deleteWalkByEditing();

    await press(SESSION_ROW);

    await screen.findByText('Showing the track only');
    expect(getMapProps().baseStyle.sources).toEqual({});
    expect(getDrawnTrackLines()[0]).toHaveLength(7);
  });
});
