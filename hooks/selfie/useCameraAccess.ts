import { useEffect, useState } from 'react';

import { useServices } from '@/context/services/ServicesContext';

type CameraAccessStatus = 'requesting' | 'granted' | 'refused' | 'failed';

interface CameraAccess {
  status: CameraAccessStatus;
  retry(): void;
  reportFailure(): void;
}

/** Asks for the camera on mount, and again on `retry`. */
export function useCameraAccess(): CameraAccess {
  const { selfieCamera } = useServices();
  const [status, setStatus] = useState<CameraAccessStatus>('requesting');

  useEffect(() => {
    if (status !== 'requesting') return;
    selfieCamera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'refused'),
      () => setStatus('failed'),
    );
  }, [selfieCamera, status]);

  return { status, retry: () => setStatus('requesting'), reportFailure: () => setStatus('failed') };
}
