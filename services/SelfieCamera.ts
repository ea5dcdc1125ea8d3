import type { ComponentType, Ref, RefObject } from 'react';
import type { View } from 'react-native';

export type CameraFacing = 'front' | 'back';

export interface CameraPreviewHandle {
  /** Resolves with the URI of a temporary file: upright, and mirrored like the preview. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  facing: CameraFacing;
  /** `takePhoto` may be called only after this. */
  onReady(): void;
  onError(error: Error): void;
}

export interface SelfieCamera {
  /** Resolves with whether camera access is granted. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent and crops the image to cover it. */
  Preview: ComponentType<CameraPreviewProps>;
  /**
   * Rasterises a view to a temporary JPEG file without metadata. The view must set
   * `collapsable={false}` and must not contain the live preview.
   */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
  /** Deletes a file that `takePhoto` or `captureView` created. */
  discardPhoto(uri: string): Promise<void>;
}
