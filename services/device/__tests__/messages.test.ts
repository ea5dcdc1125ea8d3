import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { mailComposer } from '../mailComposer';
import { shareSheet } from '../shareSheet';

jest.mock('expo-mail-composer');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MESSAGE = {
  recipient: 'paths@example.org',
  subject: 'Blocked',
  body: '<b>A & B</b>\nC',
  attachmentUri: 'file:///photo.jpg',
};

test('mail is composed as plain text, with its attachment', async () => {
  composeAsync.mockResolvedValue({ status: 'sent' });
  await mailComposer.composeMessage(MESSAGE);
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['paths@example.org'],
    subject: 'Blocked',
    body: '<b>A & B</b>\nC',
    isHtml: false,
    attachments: ['file:///photo.jpg'],
  });
});

test.each([
  ['ios', 'sent', 'sent'],
  ['ios', 'saved', 'notSent'],
  ['ios', 'cancelled', 'notSent'],
  ['android', 'sent', 'unknown'],
])('on %s the composer status %s is the outcome %s', async (platform, status, expectedOutcome) => {
  jest.replaceProperty(Platform, 'OS', platform);
  composeAsync.mockResolvedValue({ status });
  expect(await mailComposer.composeMessage(MESSAGE)).toBe(expectedOutcome);
});

test("text goes through React Native's Share", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareSheet.shareText({
    text: 'SO 76886 45224',
    subject: 'Here',
    attachmentUri: 'file:///photo.jpg',
  });
  expect(share).toHaveBeenCalledWith(
    { message: 'SO 76886 45224', title: 'Here', url: 'file:///photo.jpg' },
    { subject: 'Here' },
  );
});

test('a file goes through expo-sharing', async () => {
  await shareSheet.shareFile({
    uri: 'file:///walk.gpx',
    mimeType: 'application/gpx+xml',
    dialogTitle: 'Export',
  });
  expect(shareAsync).toHaveBeenCalledWith('file:///walk.gpx', {
    mimeType: 'application/gpx+xml',
    dialogTitle: 'Export',
  });
});
