import { act, fireEvent, screen } from '@testing-library/react-native';

import { getMapProps } from '@/test/fakes/FakeMapRenderer';
import { getTestPosition } from '@/test/fixtures/testWalk';

import {
  advanceTime,
  emitFix,
  launchApp,
  launchOnRouteMap,
  press,
  walkTestRoute,
} from './appDriver';
import type { TestPhone, TestPhoneOptions } from './testPhone';

export const REPORT_TEXT = 'A fallen oak blocks the path.';

/** Goes back through every pushed screen, then opens My Walks. */
export async function openMyWalks() {
  while (screen.queryAllByRole('button', { name: 'Back' }).length > 0) await press('Back');
  await press('My Walks');
}

/** Kills the app and launches it again. Its location task stays registered, as on a phone. */
export async function relaunchApp(phone: TestPhone) {
  screen.unmount();
  await launchApp(phone);
}

export async function pressBackButton(phone: TestPhone) {
  act(() => void phone.adapters.appLifecycle.pressBackButton());
  await advanceTime();
}

export function setDatabaseReadOnly(phone: TestPhone, isReadOnly: boolean) {
  return phone.sqlDatabase.executeScript(`PRAGMA query_only = ${isReadOnly}`);
}

/** From Route Map, records from the start of the test route to `endM`. */
export async function recordTo(phone: TestPhone, endM: number, stepM = 100) {
  await press('Record');
  await walkTestRoute(phone, 0, endM, stepM);
}

/** From Route Map to Session detail. */
export async function finishSession() {
  await press('Finish');
  await press('Finish and save');
  await screen.findByRole('button', { name: 'Export GPX' });
}

/** Ends on the detail screen of a session of 600 m. */
export async function launchWithSession(options?: TestPhoneOptions) {
  const phone = await launchOnRouteMap(options);
  await recordTo(phone, 600);
  await finishSession();
  return phone;
}

/** The lines of the track on the topmost map. */
export function getDrawnTrackLines() {
  return getMapProps()
    .overlays.filter(({ id }) => id.startsWith('track'))
    .flatMap(({ data }) => data.features.flatMap(({ geometry }) => geometry.coordinates));
}

/** Opens an empty report with the walker at the start of the test route. */
export async function launchOnReport(options?: TestPhoneOptions) {
  const phone = await launchOnRouteMap(options);
  await emitFix(phone, getTestPosition(0));
  await press('Report');
  return phone;
}

export async function typeDescription(text: string) {
  fireEvent.changeText(screen.getByLabelText('Description'), text);
  await advanceTime();
}

export async function fillReport(text = REPORT_TEXT) {
  await press('Path blocked', 'radio');
  await typeDescription(text);
  await press('Take photo');
}
