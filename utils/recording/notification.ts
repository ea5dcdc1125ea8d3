import type { TFunction } from 'i18next';

import type { BackgroundNotification } from '@/services/LocationSource';

export function createRecordingNotification(t: TFunction<'translation'>): BackgroundNotification {
  return { title: t('recording.notification.title'), body: t('recording.notification.body') };
}
