import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { getMapProps } from '@/test/fakes/FakeMapRenderer';
import { getTestPosition, TEST_START } from '@/test/fixtures/testWalk';
import { emitFix, press } from '@/test/support/appDriver';
import type { TestPhone } from '@/test/support/testPhone';
import {
  fillReport,
  launchOnReport,
  openMyWalks,
  relaunchApp,
  REPORT_TEXT,
  setDatabaseReadOnly,
  typeDescription,
} from '@/test/support/trailDriver';
import { formatGridReference } from '@/utils/geodesy/gridReference';

const START_GRID_REFERENCE = formatGridReference(TEST_START);

async function countDrafts(phone: TestPhone) {
  return (await phone.sqlDatabase.queryRows('SELECT id FROM problem_drafts')).length;
}

async function sendMail(phone: TestPhone) {
  await press('Send by email');
  return phone.getOutputs('mail').at(-1)?.message;
}

it('acceptance check 10: the composer opens with the category, text, grid ref and photo', async () => {
  const phone = await launchOnReport({ deviceState: { platform: 'android' } });
  await fillReport();

  const message = await sendMail(phone);

  expect(message.recipient).toBe('paths@example.org');
  expect(message.subject).toContain('Path blocked');
  expect(message.body).toContain(REPORT_TEXT);
  expect(message.body).toContain(START_GRID_REFERENCE);
  expect(phone.fileStore.readUri(message.attachmentUri)).toBeDefined();
});

describe('the description', () => {
  it('has a live count, in which an emoji is one character', async () => {
    await launchOnReport();

    await typeDescription(' Oak 👨‍👩‍👧 ');

    expect(screen.getByText('5 / 1,000')).toBeOnTheScreen();
  });

  it('blocks sending while it is too short', async () => {
    const phone = await launchOnReport();
    await fillReport('Oak');

    expect(await sendMail(phone)).toBeUndefined();
    expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
  });

  it('scrolls into view when the keyboard shortens the form', async () => {
    await launchOnReport();
    const input = screen.getByLabelText('Description');
    fireEvent(input, 'layout', { nativeEvent: { layout: { y: 158 } } });
    fireEvent(input, 'focus');

    screen.UNSAFE_getAllByType(ScrollView).at(-1).props.onLayout();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 150 });
  });

  it('arrives as typed', async () => {
    const text = '<b>Gate</b> & "stile"\n\n100% {{category}} $t(common.back)';
    const phone = await launchOnReport();
    await fillReport(text);

    expect((await sendMail(phone)).body.endsWith(`\n${text}`)).toBe(true);
  });
});

describe('the location', () => {
  it('does not follow the walker', async () => {
    const phone = await launchOnReport();
    await press('Adjust location');
    await emitFix(phone, getTestPosition(300));
    await press('Cancel');
    await fillReport();

    expect((await sendMail(phone)).body).toContain(START_GRID_REFERENCE);
  });

  it('must be marked on the map without GPS', async () => {
    const phone = await launchOnReport({ deviceState: { permission: 'denied' } });
    await fillReport();

    expect(await sendMail(phone)).toBeUndefined();
    expect(screen.getByText('Mark the problem on the map.')).toBeOnTheScreen();
  });

  it.each([
    ['granted', 'Adjust location'],
    ['denied', 'Mark on the map'],
  ])('moves to a tap on the map when permission is %s', async (permission, buttonName) => {
    const phone = await launchOnReport({ deviceState: { permission } });
    await fillReport();

    await press(buttonName);
    act(() => getMapProps().onPress(getTestPosition(700), []));
    await press('Use this location');

    expect((await sendMail(phone)).body).toContain(formatGridReference(getTestPosition(700)));
  });
});

it('links to the system settings when the camera is refused', async () => {
  const phone = await launchOnReport({ deviceState: { allowsCamera: false } });

  await press('Take photo');
  await press('Open settings');

  expect(phone.getOutputs('systemSettings')).toHaveLength(1);
});

describe('a draft', () => {
  async function expectFilledDraft(phone: TestPhone) {
    await press(/^Path blocked/);
    const message = await sendMail(phone);
    expect(message.body).toContain(REPORT_TEXT);
    expect(phone.fileStore.readUri(message.attachmentUri)).toBeDefined();
  }

  const ON_ANDROID = { deviceState: { platform: 'android' } };

  it('is not left by an untouched form', async () => {
    await launchOnReport();

    await openMyWalks();

    expect(screen.queryByText('Unsent reports')).toBeNull();
  });

  it('is in My Walks after the form is left', async () => {
    const phone = await launchOnReport(ON_ANDROID);
    await fillReport();

    await openMyWalks();

    await expectFilledDraft(phone);
  });

  it('says where it is kept when the form is left', async () => {
    await launchOnReport();
    await typeDescription(REPORT_TEXT);

    await press('Back');

    expect(screen.getByText('Draft kept in My Walks')).toBeOnTheScreen();
  });

  it('shows a failed write until Retry stores it', async () => {
    const phone = await launchOnReport();
    await setDatabaseReadOnly(phone, true);
    await typeDescription(REPORT_TEXT);
    await setDatabaseReadOnly(phone, false);

    await press('Retry');

    expect(screen.queryByText('Draft not saved')).toBeNull();
    expect(await countDrafts(phone)).toBe(1);
  });

  it('cannot be sent while its photo is being prepared', async () => {
    const phone = await launchOnReport();
    phone.adapters.photoPicker.pickPhoto = () => new Promise(() => undefined);
    await fillReport();

    expect(await sendMail(phone)).toBeUndefined();
  });

  it('is in My Walks with its photo after a kill in the picker', async () => {
    const phone = await launchOnReport(ON_ANDROID);
    const { photoPicker } = phone.adapters;
    const { uri } = await photoPicker.pickPhoto('camera');
    photoPicker.pickPhoto = () => new Promise(() => undefined);
    photoPicker.getPendingPhotoUri = async () => uri;
    await fillReport();

    await relaunchApp(phone);

    await openMyWalks();
    await expectFilledDraft(phone);
  });

  it('keeps its photo when the document directory moves', async () => {
    const phone = await launchOnReport(ON_ANDROID);
    await fillReport();

    phone.fileStore.rootUri = 'file:///moved';
    await relaunchApp(phone);

    await openMyWalks();
    await expectFilledDraft(phone);
  });

  it('can be sent after its walk is deleted', async () => {
    const phone = await launchOnReport(ON_ANDROID);
    await fillReport();
    await press('Back');
    await press('Back');

    await press('Delete walk');
    await press('Delete');

    await openMyWalks();
    await expectFilledDraft(phone);
  });

  it('can be deleted from its form', async () => {
    const phone = await launchOnReport();
    await fillReport();

    await press('Delete draft');
    await press('Delete');

    expect(await countDrafts(phone)).toBe(0);
  });
});

describe('when the composer returns', () => {
  it.each([
    ['removes the draft that iOS sent', true, 0],
    ['keeps the draft that was cancelled on iOS', false, 1],
  ])('%s', async (_, sendsMail, expectedCount) => {
    const phone = await launchOnReport({ deviceState: { sendsMail } });
    await fillReport();

    await sendMail(phone);

    expect(await countDrafts(phone)).toBe(expectedCount);
  });

  it.each([
    ['Yes, I sent it', 0],
    ['No, keep the draft', 1],
  ])('asks on Android, and after "%s" has %i drafts', async (answer, expectedCount) => {
    const phone = await launchOnReport({ deviceState: { platform: 'android' } });
    await fillReport();
    await sendMail(phone);
    expect(screen.getByText('Did you send it?')).toBeOnTheScreen();

    await press(answer);

    expect(await countDrafts(phone)).toBe(expectedCount);
  });
});

describe('without a mail app', () => {
  async function shareReport(platform) {
    const phone = await launchOnReport({ deviceState: { platform, hasMailApp: false } });
    await fillReport();
    await press('Send by email');
    await press('Share the report');
    return phone;
  }

  it('shares the address, text and photo together on iOS', async () => {
    const phone = await shareReport('ios');

    const [{ content }] = phone.getOutputs('sharedText');
    expect(content.text).toMatch(new RegExp(`paths@example.org.*${REPORT_TEXT}`, 's'));
    expect(phone.fileStore.readUri(content.attachmentUri)).toBeDefined();
    expect(screen.getByText('Did you send it?')).toBeOnTheScreen();
  });

  it('shares the photo as a second step on Android', async () => {
    const phone = await shareReport('android');

    await press('Share the photo');

    const [{ content }] = phone.getOutputs('sharedFile');
    expect(phone.fileStore.readUri(content.uri)).toBeDefined();
    expect(screen.getByText('Did you send it?')).toBeOnTheScreen();
  });
});
