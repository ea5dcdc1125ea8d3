import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

import { screen } from '@testing-library/react-native';

import { createMemoryKeyValueStore } from '@/test/fakes/memoryKeyValueStore';
import { openMemorySqlDatabase } from '@/test/fakes/memorySqlDatabase';
import { getTestPosition } from '@/test/fixtures/testWalk';
import { emitFix, launchApp, press } from '@/test/support/appDriver';
import { createTestPhone } from '@/test/support/testPhone';
import { getDrawnTrackLines, REPORT_TEXT } from '@/test/support/trailDriver';

/** What a phone held under format version 1. Never regenerate it: every release must open it. */
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/version1');

const readFixture = (path) => readFileSync(join(FIXTURE_DIRECTORY, path));

async function launchOfflineOnVersion1Data() {
  const phone = await createTestPhone({ walks: [], deviceState: { connectionType: 'none' } });
  const documentDirectory = join(FIXTURE_DIRECTORY, 'documents');
  for (const path of readdirSync(documentDirectory, { recursive: true })) {
    if (statSync(join(documentDirectory, path)).isDirectory()) continue;
    phone.fileStore.files.set(path.replaceAll(sep, '/'), readFixture(join('documents', path)));
  }
  const database = await openMemorySqlDatabase(Uint8Array.from(readFixture('database.sqlite')));
  phone.adapters.openSqlDatabase = async () => database;
  phone.adapters.keyValueStore = createMemoryKeyValueStore(
    JSON.parse(readFixture('key-value-store.json').toString()),
  );
  await launchApp(phone);
  return phone;
}

describe('data stored by version 1', () => {
  test('opens the saved walk list', async () => {
    await launchOfflineOnVersion1Data();
    expect(await screen.findByText('Offline – showing saved list')).toBeOnTheScreen();
  });

  test('opens the installed walk', async () => {
    const phone = await launchOfflineOnVersion1Data();
    await press(/^Beacon Ridge/);
    await press(/^(Start|Continue) walk/);
    await emitFix(phone, getTestPosition(700));
    expect(screen.getByText('Aymestry Limestone')).toBeOnTheScreen();
  });

  test('opens the finished session with its track', async () => {
    await launchOfflineOnVersion1Data();
    await press('My Walks');
    await press(/0\.4\smi/);
    await screen.findByTestId('map');
    expect(getDrawnTrackLines().flat()).toHaveLength(7);
  });

  test('lists the paused session', async () => {
    await launchOfflineOnVersion1Data();
    await press('My Walks');
    expect(screen.getByText(/0\.2\smi.*Paused$/)).toBeOnTheScreen();
  });

  test('opens the draft with its text and photo', async () => {
    const phone = await launchOfflineOnVersion1Data();
    await press('My Walks');
    await press(/Path blocked/);
    await press('Send by email');
    const [{ message }] = phone.getOutputs('mail');
    expect(message.body).toContain(REPORT_TEXT);
    expect(phone.fileStore.readUri(message.attachmentUri)).toBeDefined();
  });

  test('keeps the settings', async () => {
    await launchOfflineOnVersion1Data();
    await press('Settings');
    expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Download on Wi-Fi only' })).toBeChecked();
  });
});
