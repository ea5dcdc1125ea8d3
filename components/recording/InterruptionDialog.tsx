import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { DialogContent } from '@/components/modals/DialogContent';
import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useBackButton } from '@/hooks/navigation/useBackButton';
import { useRecordFlow } from '@/hooks/recording/useRecordFlow';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useTimeFormatters } from '@/hooks/recording/useTimeFormatters';
import type { Interruption, Session } from '@/utils/recording/types';

import { RecordPromptDialog } from './RecordPromptDialog';

interface InterruptionDialogProps {
  session: Session;
  interruption: Interruption;
}

/**
 * Tells the user, on whichever screen they return to, that recording paused without them. It is not
 * a `Modal`, which iOS would never present if another modal were open at that moment.
 */
export function InterruptionDialog({
  session,
  interruption,
}: InterruptionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const showToast = useShowToast();
  const { formatDistance } = useFormatters();
  const { formatDay, formatTimeOfDay } = useTimeFormatters();
  const { finishRecording, showFailure } = useRecordingActions();

  /** The map, whose controls would show the new state, may not be on screen. */
  function showSuccess(message: string): void {
    showToast({ icon: 'check-circle-outline', message });
  }

  function dismissDialog(): void {
    recorder.acknowledgeInterruption().catch(showFailure);
  }

  async function finishSession(): Promise<void> {
    if (await finishRecording()) showSuccess(t('recording.interruption.saved'));
  }

  const flow = useRecordFlow(session, () => showSuccess(t('recording.interruption.resumed')));
  useBackButton(dismissDialog);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <DialogContent
        icon="pause"
        title={t('recording.interruption.title')}
        message={t(`recording.interruption.${interruption}`, {
          day: formatDay(session.updatedAt),
          time: formatTimeOfDay(session.updatedAt),
          distance: formatDistance(session.distanceM).text,
        })}
      >
        <Button label={t('recording.interruption.resume')} onPress={flow.requestRecording} />
        <Button
          variant="secondary"
          label={t('recording.interruption.finish')}
          onPress={finishSession}
        />
        <Button variant="plain" label={t('common.notNow')} onPress={dismissDialog} />
      </DialogContent>
      <RecordPromptDialog flow={flow} />
    </View>
  );
}
