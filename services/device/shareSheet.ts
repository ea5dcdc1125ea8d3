import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareSheet } from '@/services/ShareSheet';

export const shareSheet: ShareSheet = {
  canAttachFileToText: Platform.OS === 'ios',
  // expo-sharing carries only files. Android takes the subject from `title` and ignores `url`.
  async shareText({ text, subject, attachmentUri }) {
    await Share.share({ message: text, title: subject, url: attachmentUri }, { subject });
  },
  shareFile: ({ uri, mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
};
