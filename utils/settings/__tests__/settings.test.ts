import { createMemoryKeyValueStore } from '@/test/fakes/memoryKeyValueStore';

import { DEFAULT_SETTINGS, loadSettings, saveSettings } from '../settings';

test('saved settings load again', async () => {
  const store = createMemoryKeyValueStore();
  await saveSettings(store, { ...DEFAULT_SETTINGS, units: 'imperial' });
  expect((await loadSettings(store)).units).toBe('imperial');
});

test('one invalid value does not reset the others', async () => {
  const store = createMemoryKeyValueStore({ settings: '{"theme":7,"isWifiOnly":true}' });
  expect(await loadSettings(store)).toEqual({ ...DEFAULT_SETTINGS, isWifiOnly: true });
});

test.each(['{"theme":', 'null', '[]'])(
  'the stored text %s gives the defaults',
  async (settings) => {
    expect(await loadSettings(createMemoryKeyValueStore({ settings }))).toEqual(DEFAULT_SETTINGS);
  },
);
