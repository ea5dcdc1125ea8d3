import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Dialog } from '@/components/modals/Dialog';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useTimeFormatters } from '@/hooks/recording/useTimeFormatters';
import { useWalkingTimeMs } from '@/hooks/recording/useWalkingTime';
import { formatStopwatch } from '@/utils/recording/duration';
import type { Session } from '@/utils/recording/types';

import { RecordPill } from './RecordPill';

interface SessionControlsProps {
  session: Session;
  onResume(): void;
}

/** Pause or Resume with the live figures, and Finish. */
export function SessionControls({ session, onResume }: SessionControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLength } = useFormatters();
  const { formatDuration } = useTimeFormatters();
  const { pauseRecording, finishRecording } = useRecordingActions();
  const walkingTimeMs = useWalkingTimeMs(session);
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);

  const distance = formatLength(session.distanceM).text;
  const figures = t('recording.figures', { distance, time: formatStopwatch(walkingTimeMs) });

  async function finishAndShowSession(): Promise<void> {
    setIsConfirmingFinish(false);
    if (await finishRecording()) navigation.navigate('SessionDetail', { sessionId: session.id });
  }

  return (
    <>
      {session.state === 'recording' ? (
        <RecordPill
          icon="pause"
          label={t('recording.pause')}
          title={figures}
          valueText={figures}
          isFilled
          onPress={pauseRecording}
        />
      ) : (
        <RecordPill
          icon="play"
          label={t('recording.resume')}
          title={t('recording.resume')}
          caption={figures}
          valueText={figures}
          isFilled={false}
          onPress={onResume}
        />
      )}
      <IconButton
        icon="flag-checkered"
        label={t('recording.finish')}
        variant="floating"
        onPress={() => setIsConfirmingFinish(true)}
      />
      {isConfirmingFinish && (
        <Dialog
          icon="flag-checkered"
          title={t('recording.confirmFinish.title')}
          message={t('recording.confirmFinish.message', {
            distance,
            duration: formatDuration(walkingTimeMs),
          })}
          onDismiss={() => setIsConfirmingFinish(false)}
        >
          <Button label={t('recording.confirmFinish.confirm')} onPress={finishAndShowSession} />
          <Button
            variant="secondary"
            label={t('recording.confirmFinish.cancel')}
            onPress={() => setIsConfirmingFinish(false)}
          />
        </Dialog>
      )}
    </>
  );
}
