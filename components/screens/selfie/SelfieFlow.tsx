import { useState, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useCameraAccess } from '@/hooks/selfie/useCameraAccess';
import { useSelfieSession } from '@/hooks/selfie/useSelfieSession';
import type { CameraFacing } from '@/services/SelfieCamera';
import { INITIAL_PLACEMENT } from '@/utils/selfie/overlayPlacement';
import type { SelfieSpot } from '@/utils/walkPackage/contentSchemas';

import { CameraStep } from './CameraStep';
import { ReviewStep } from './ReviewStep';
import { CameraMessage, LibraryRefusedMessage, SavedMessage } from './SelfieMessages';

interface SelfieFlowProps {
  spot: SelfieSpot;
  overlayUri: string;
}

/** Shows the current step. The camera's facing and the overlay's placement last across steps. */
export function SelfieFlow({ spot, overlayUri }: SelfieFlowProps): ReactElement {
  const cameraAccess = useCameraAccess();
  const { session, state } = useSelfieSession();
  const [facing, setFacing] = useState<CameraFacing>('front');
  const placement = useSharedValue(INITIAL_PLACEMENT);
  const overlay = { uri: overlayUri, organismName: spot.organismName, placement };

  switch (state.step) {
    case 'camera':
    case 'capturing':
      if (cameraAccess.status === 'refused' || cameraAccess.status === 'failed') {
        return <CameraMessage status={cameraAccess.status} onRetry={cameraAccess.retry} />;
      }
      return (
        <CameraStep
          key={facing}
          overlay={overlay}
          facing={facing}
          isPermitted={cameraAccess.status === 'granted'}
          isCapturing={state.step === 'capturing'}
          onFlip={() => setFacing(facing === 'front' ? 'back' : 'front')}
          onCapture={session.capture}
          onError={cameraAccess.reportFailure}
        />
      );
    case 'review':
    case 'saving':
      return (
        <ReviewStep
          overlay={overlay}
          photoUri={state.photoUri}
          isSaving={state.step === 'saving'}
          onRetake={session.reset}
          onSave={session.save}
        />
      );
    case 'libraryRefused':
      return <LibraryRefusedMessage onBack={session.returnToReview} />;
    case 'saved':
      return <SavedMessage onTakeAnother={session.reset} />;
  }
}
