import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { TouchTarget } from '@/components/buttons/TouchTarget';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';
import type { CameraFacing, CameraPreviewHandle } from '@/services/SelfieCamera';
import type { SelfieSession } from '@/utils/selfie/selfieSession';

import { SelfieActionBar } from './SelfieActionBar';
import { SelfieFrame, type SelfieOverlay } from './SelfieFrame';

const SHUTTER_SIZE = 72;

interface CameraStepProps {
  overlay: SelfieOverlay;
  /** Key this component by `facing`: only a newly mounted preview reports that it is ready. */
  facing: CameraFacing;
  isPermitted: boolean;
  isCapturing: boolean;
  onFlip(): void;
  onCapture: SelfieSession['capture'];
  onError(): void;
}

export function CameraStep({
  overlay,
  facing,
  isPermitted,
  isCapturing,
  onFlip,
  onCapture,
  onError,
}: CameraStepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { selfieCamera, haptics } = useServices();
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [isReady, setIsReady] = useState(false);

  function handleShutter(): void {
    const preview = previewRef.current;
    if (!preview) return;
    haptics.playFeedback('light');
    void onCapture(() => preview.takePhoto());
  }

  return (
    <>
      <SelfieFrame overlay={overlay}>
        {isPermitted && (
          <selfieCamera.Preview
            ref={previewRef}
            facing={facing}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
        )}
      </SelfieFrame>
      <SelfieActionBar>
        <TouchTarget
          aria-label={t('selfie.shutter')}
          disabled={!isReady || isCapturing}
          onPress={handleShutter}
          style={[styles.shutter, { borderColor: colors.onImage }]}
        >
          <View style={[styles.shutterCenter, { backgroundColor: colors.onImage }]} />
        </TouchTarget>
        <IconButton
          icon="camera-flip-outline"
          label={t(facing === 'front' ? 'selfie.useBack' : 'selfie.useFront')}
          isDisabled={isCapturing}
          onPress={onFlip}
          style={styles.flipButton}
        />
      </SelfieActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
  shutterCenter: { flex: 1, borderRadius: RADIUS.pill },
  flipButton: { position: 'absolute', right: SPACING.lg },
});
