import { screen } from '@testing-library/react-native';

import { getMapProps } from '@/test/fakes/FakeMapRenderer';
import { createTestWalk, getTestPosition, TEST_WALK_TITLE } from '@/test/fixtures/testWalk';
import {
  advanceTime,
  emitFix,
  launchApp,
  launchWithWalk,
  press,
  setDeviceState,
} from '@/test/support/appDriver';
import { getImageUris } from '@/test/support/imageDriver';
import type { TestPhone } from '@/test/support/testPhone';
import { FONT_STACKS } from '@/utils/walkPackage/packageLayout';

const PAGE_ANIMATION_TIMEOUT_MS = 1000;

/** Installs the test walk, relaunches in airplane mode and opens Route Map on the Silurian rock. */
async function startWalkOffline() {
  const phone = await launchWithWalk();
  await setDeviceState(phone, { connectionType: 'none' });
  screen.unmount();
  await launchApp(phone);
  await press(new RegExp(`^${TEST_WALK_TITLE}`));
  await press('Start walk');
  await screen.findByTestId('map');
  await emitFix(phone, getTestPosition(1000));
  return phone;
}

/** Every mounted image is a stored file, and one of them is `expectedFile`. */
function expectStoredImages(phone: TestPhone, expectedFile: string) {
  const uris = getImageUris();
  expect(uris.filter((uri) => !phone.fileStore.readUri(uri))).toEqual([]);
  expect(uris.some((uri) => uri.endsWith(expectedFile))).toBe(true);
}

/** The map's tile and glyph templates resolve to files of the test walk's archive. */
function expectStoredMap(phone: TestPhone) {
  const { sources, glyphs } = getMapProps().baseStyle;
  const tileUris = Object.values(sources).flatMap((source) =>
    'tiles' in source
      ? source.tiles!.map((template) =>
          template.replace(
            '{z}/{x}/{y}',
            source.type === 'vector' ? '14/8085/5403' : '12/2021/1350',
          ),
        )
      : [],
  );
  const glyphUri = glyphs!.replace('{fontstack}', FONT_STACKS.regular).replace('{range}', '0-255');
  expect(tileUris).toHaveLength(2);
  expect([...tileUris, glyphUri].filter((uri) => !phone.fileStore.readUri(uri))).toEqual([]);
}

describe('acceptance check 3: in airplane mode', () => {
  test('the Route Map has its tiles and images', async () => {
    const phone = await startWalkOffline();
    expectStoredMap(phone);
    expectStoredImages(phone, 'overlays/trilobite.png');
  });

  test('the Geology Map has its tiles and the rock’s illustration', async () => {
    const phone = await startWalkOffline();
    await press('Geology');
    expectStoredMap(phone);
    await press(/^Under your feet/);
    expectStoredImages(phone, 'illustrations/aymestry-scene.jpg');
  });

  test('the Photo Guide has every photo', async () => {
    const phone = await startWalkOffline();
    await emitFix(phone, getTestPosition(0));
    await press('Photos');
    for (const photo of createTestWalk().photos) {
      await emitFix(phone, getTestPosition(photo.distanceAlongM));
      await advanceTime(PAGE_ANIMATION_TIMEOUT_MS);
      expectStoredImages(phone, photo.file);
    }
  });

  test('the Timescale has the figures of the rock underfoot', async () => {
    await startWalkOffline();
    await press('Timescale');
    expect(screen.getByText('You are standing on the Silurian')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Carbon dioxide: about 785 ppm/)).toBeOnTheScreen();
  });
});
