import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import { createRecordingNotification } from '@/utils/recording/notification';
import type { SessionWalk } from '@/utils/recording/types';

import { useFinishSession } from './useFinishSession';

/** None rejects: each shows a failure as a toast, and resolves with whether it succeeded. */
interface RecordingActions {
  /** Resumes the open session, or starts one on `walk` when none is open. */
  startRecording(walk: SessionWalk): Promise<boolean>;
  pauseRecording(): Promise<boolean>;
  finishRecording(): Promise<boolean>;
  showFailure(): false;
}

export function useRecordingActions(): RecordingActions {
  const { t } = useTranslation();
  const { haptics, recorder } = useServices();
  const showToast = useShowToast();
  const finishSession = useFinishSession();

  function confirmSuccess(): true {
    haptics.playFeedback('light');
    return true;
  }

  function showFailure(): false {
    showToast({
      icon: 'alert-circle-outline',
      message: t('recording.failed'),
      detail: t('recording.failedDetail'),
    });
    return false;
  }

  function showFinishFailure(): false {
    showToast({
      icon: 'content-save-alert-outline',
      message: t('recording.finishFailed.title'),
      detail: t('recording.finishFailed.detail'),
    });
    return false;
  }

  return {
    startRecording: (walk) =>
      recorder
        .startRecording(walk, createRecordingNotification(t))
        .then(confirmSuccess, showFailure),
    pauseRecording: () => recorder.pauseRecording().then(confirmSuccess, showFailure),
    finishRecording: () => finishSession().then(confirmSuccess, showFinishFailure),
    showFailure,
  };
}
