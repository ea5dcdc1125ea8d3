import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InterruptionDialog } from '@/components/recording/InterruptionDialog';
import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import { usePosition } from '@/hooks/position/usePosition';
import { useRecorderState } from '@/hooks/recording/useRecorderState';
import { createRecordingNotification } from '@/utils/recording/notification';

/** Connects the recorder to the UI's life cycle, and shows its notices on every screen. */
export function RecordingProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { appLifecycle, haptics, recorder } = useServices();
  const showToast = useShowToast();
  const isRecording = useRecorderState(({ session }) => session?.state === 'recording');
  const hasUnsavedChanges = useRecorderState((state) => state.hasUnsavedChanges);
  const interruptedSession = useRecorderState(({ session }) =>
    session?.interruption ? session : null,
  );
  const isBackgroundDenied = usePosition(({ access }) => access?.isBackgroundGranted === false);

  useEffect(() => {
    function reconcileSession(): void {
      recorder.reconcileSession(createRecordingNotification(t)).catch(() => {
        showToast({ icon: 'alert-circle-outline', message: t('recording.checkFailed') });
      });
    }
    reconcileSession();
    return appLifecycle.subscribe(reconcileSession);
  }, [appLifecycle, recorder, showToast, t]);

  // Without background permission, the automatic screen lock would pause the recording.
  useEffect(
    () => (isRecording && isBackgroundDenied ? appLifecycle.keepScreenAwake() : undefined),
    [appLifecycle, isRecording, isBackgroundDenied],
  );

  useEffect(() => {
    if (!isRecording || !hasUnsavedChanges) return;
    haptics.playFeedback('warning');
    showToast({
      icon: 'content-save-alert-outline',
      message: t('recording.unsaved.toast'),
      detail: t('recording.unsaved.detail'),
    });
  }, [haptics, hasUnsavedChanges, isRecording, showToast, t]);

  return (
    <>
      <View aria-hidden={interruptedSession !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {interruptedSession?.interruption && (
        <InterruptionDialog
          session={interruptedSession}
          interruption={interruptedSession.interruption}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
