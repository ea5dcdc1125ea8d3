import { useEffect, useState } from 'react';

import type { MapRendererProps } from '@/services/MapRenderer';
import { createCameraController, type CameraController } from '@/utils/mapStyle/cameraController';

/** Gives a renderer one controller, which follows its `camera` and `onUserPan` props. */
export function useCameraController({ camera, onUserPan }: MapRendererProps): CameraController {
  const [controller] = useState(() => createCameraController(camera));

  useEffect(() => controller.setPanListener(onUserPan), [controller, onUserPan]);
  useEffect(() => controller.setCamera(camera), [controller, camera]);

  return controller;
}
