import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailComposer } from '@/services/MailComposer';

export const mailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync(),
  async composeMessage({ recipient, subject, body, attachmentUri }) {
    const { status } = await composeAsync({
      recipients: [recipient],
      subject,
      body,
      isHtml: false,
      attachments: attachmentUri ? [attachmentUri] : [],
    });
    // Android answers `sent` even after the user cancels.
    if (Platform.OS === 'android') return 'unknown';
    return status === MailComposerStatus.SENT ? 'sent' : 'notSent';
  },
};
