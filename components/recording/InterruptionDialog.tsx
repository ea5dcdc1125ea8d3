import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { Dialog } from '@/components/modals/Dialog';
import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useRecorderState } from '@/hooks/recording/useRecorderState';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useTimeFormatters } from '@/hooks/recording/useTimeFormatters';

/** Tells the user, on whichever screen they return to, that recording paused without them. */
export function InterruptionDialog(): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const showToast = useShowToast();
  const { formatDistance } = useFormatters();
  const { formatDay, formatTimeOfDay } = useTimeFormatters();
  const { startRecording, finishRecording, showFailure } = useRecordingActions();
  const session = useRecorderState((state) => (state.session?.interruption ? state.session : null));
  if (!session?.interruption) return null;

  function dismissDialog(): void {
    recorder.acknowledgeInterruption().catch(showFailure);
  }

  /** The map may not be on screen to show a success, and the dialog would hide a failure's toast. */
  async function showOutcome(action: Promise<boolean>, successMessage: string): Promise<void> {
    if (await action) showToast({ icon: 'check-circle-outline', message: successMessage });
    else dismissDialog();
  }

  const walk = { walkId: session.walkId, title: session.walkTitle };
  return (
    <Dialog
      icon="pause"
      title={t('recording.interruption.title')}
      message={t(`recording.interruption.${session.interruption}`, {
        day: formatDay(session.updatedAt),
        time: formatTimeOfDay(session.updatedAt),
        distance: formatDistance(session.distanceM).text,
      })}
      onDismiss={dismissDialog}
    >
      <Button
        label={t('recording.interruption.resume')}
        onPress={() => showOutcome(startRecording(walk), t('recording.interruption.resumed'))}
      />
      <Button
        variant="secondary"
        label={t('recording.interruption.finish')}
        onPress={() => showOutcome(finishRecording(), t('recording.interruption.saved'))}
      />
      <Button variant="plain" label={t('common.notNow')} onPress={dismissDialog} />
    </Dialog>
  );
}
