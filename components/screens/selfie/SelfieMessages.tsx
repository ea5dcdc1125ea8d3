import { useNavigation } from '@react-navigation/native';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { StateMessage } from '@/components/feedback/StateMessage';
import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';

interface CameraMessageProps {
  status: 'refused' | 'failed';
  onRetry(): void;
}

export function CameraMessage({ status, onRetry }: CameraMessageProps): ReactElement {
  const { t } = useTranslation();
  const isRefused = status === 'refused';
  const key = isRefused ? 'selfie.cameraRefused' : 'selfie.cameraFailed';
  return (
    <ScrollingMessage
      icon="camera-off-outline"
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
    >
      {isRefused && <OpenSettingsButton />}
      <Button
        variant={isRefused ? 'secondary' : 'primary'}
        label={t('common.retry')}
        onPress={onRetry}
      />
    </ScrollingMessage>
  );
}

export function LibraryRefusedMessage({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollingMessage
      icon="image-lock-outline"
      title={t('selfie.libraryRefused.title')}
      message={t('selfie.libraryRefused.message')}
    >
      <OpenSettingsButton />
      <Button variant="secondary" label={t('selfie.libraryRefused.back')} onPress={onBack} />
    </ScrollingMessage>
  );
}

export function SavedMessage({ onTakeAnother }: { onTakeAnother(): void }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  useEffect(() => haptics.playFeedback('success'), [haptics]);
  return (
    <ScrollingMessage
      icon="image-check-outline"
      tone="success"
      title={t('selfie.saved')}
      message={t('selfie.savedDetail')}
    >
      <Button label={t('selfie.backToWalk')} onPress={navigation.goBack} />
      <Button
        variant="secondary"
        icon="camera-outline"
        label={t('selfie.another')}
        onPress={onTakeAnother}
      />
    </ScrollingMessage>
  );
}

function ScrollingMessage(props: ComponentProps<typeof StateMessage>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateMessage {...props} />
    </ScrollView>
  );
}

function OpenSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { appLifecycle } = useServices();
  const showToast = useShowToast();

  function openSystemSettings(): void {
    appLifecycle
      .openSystemSettings()
      .catch(() =>
        showToast({ icon: 'alert-circle-outline', message: t('selfie.settingsFailed') }),
      );
  }

  return (
    <Button icon="cog-outline" label={t('common.openSettings')} onPress={openSystemSettings} />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
