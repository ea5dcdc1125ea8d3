import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { Dialog } from '@/components/modals/Dialog';
import { useRecorderState } from '@/hooks/recording/useRecorderState';
import type { RecordFlow } from '@/hooks/recording/useRecordFlow';

/** Every prompt is the same `Dialog` instance: iOS cannot present a modal while another closes. */
export function RecordPromptDialog({ flow }: { flow: RecordFlow }): ReactNode {
  const { t } = useTranslation();
  const walkTitle = useRecorderState(({ session }) => session?.walkTitle ?? '');
  const { prompt, dismissPrompt } = flow;
  const settingsButton = <Button label={t('common.openSettings')} onPress={flow.openSettings} />;
  const cancelButton = (
    <Button variant="plain" label={t('common.cancel')} onPress={dismissPrompt} />
  );

  switch (prompt) {
    case null:
      return null;
    case 'otherWalk':
      return (
        <Dialog
          icon="flag-checkered"
          title={t('recording.otherWalk.title')}
          message={t('recording.otherWalk.message', { walkTitle })}
          onDismiss={dismissPrompt}
        >
          <Button label={t('recording.otherWalk.confirm')} onPress={flow.finishOtherSession} />
          {cancelButton}
        </Dialog>
      );
    case 'background':
    case 'backgroundDenied':
      return (
        <Dialog
          icon="cellphone-lock"
          title={t('recording.backgroundNotice.title')}
          message={t('recording.backgroundNotice.message')}
          onDismiss={dismissPrompt}
        >
          {prompt === 'background' ? (
            <Button label={t('recording.backgroundNotice.allow')} onPress={flow.allowBackground} />
          ) : (
            settingsButton
          )}
          <Button
            variant="secondary"
            label={t('recording.backgroundNotice.decline')}
            onPress={flow.recordInForeground}
          />
          {cancelButton}
        </Dialog>
      );
    default:
      return (
        <Dialog
          icon="crosshairs-off"
          title={t('recording.noAccess.title')}
          message={t(`recording.noAccess.${prompt}`)}
          onDismiss={dismissPrompt}
        >
          {settingsButton}
          {cancelButton}
        </Dialog>
      );
  }
}
