import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import type { SelfieSession } from '@/utils/selfie/selfieSession';

import { SelfieActionBar } from './SelfieActionBar';
import { SelfieFrame, type SelfieOverlay } from './SelfieFrame';

interface ReviewStepProps {
  overlay: SelfieOverlay;
  photoUri: string;
  isSaving: boolean;
  onRetake(): void;
  onSave: SelfieSession['save'];
}

/** The saved picture is a capture of this frame, so saving waits until both images have loaded. */
export function ReviewStep({
  overlay,
  photoUri,
  isSaving,
  onRetake,
  onSave,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { selfieCamera } = useServices();
  const showToast = useShowToast();
  const compositionRef = useRef<View>(null);
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);
  const [isOverlayLoaded, setIsOverlayLoaded] = useState(false);

  function showLoadFailure(): void {
    showToast({ icon: 'alert-circle-outline', message: t('selfie.loadFailed') });
  }

  return (
    <>
      <SelfieFrame
        overlay={overlay}
        compositionRef={compositionRef}
        onOverlayLoad={() => setIsOverlayLoaded(true)}
        onOverlayError={showLoadFailure}
      >
        <Image
          source={{ uri: photoUri }}
          alt={t('selfie.photo')}
          // A cache entry would be a copy of the selfie inside the app.
          cachePolicy="none"
          draggable={false}
          onLoad={() => setIsPhotoLoaded(true)}
          onError={showLoadFailure}
          style={StyleSheet.absoluteFill}
        />
      </SelfieFrame>
      <SelfieActionBar>
        <Button
          variant="secondary"
          label={t('selfie.retake')}
          isDisabled={isSaving}
          onPress={onRetake}
          style={styles.retakeButton}
        />
        <Button
          label={t('selfie.save')}
          isDisabled={!isPhotoLoaded || !isOverlayLoaded}
          isBusy={isSaving}
          onPress={() => void onSave(() => selfieCamera.captureView(compositionRef))}
          style={styles.saveButton}
        />
      </SelfieActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  retakeButton: { minWidth: '34%' },
  saveButton: { flex: 1 },
});
