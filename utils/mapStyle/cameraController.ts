import type { MapCamera, MapViewport } from '@/services/MapRenderer';

/** A gesture has ended once the map has reported no movement from it for this long. */
export const GESTURE_END_DELAY_MS = 200;

/** Smaller differences of zoom are rounding errors. */
const ZOOM_TOLERANCE = 0.02;

/** Decides when a renderer moves its map, and tells a pan from a zoom. */
export interface CameraController {
  /** Cameras are held back until the map can move. Returns a function that disconnects the map. */
  connect(moveCamera: (camera: MapCamera) => void): () => void;
  setCamera(camera: MapCamera): void;
  setPanListener(listener: (() => void) | undefined): void;
  /** Call at the start, during and at the end of every movement of the map. */
  reportMovement(zoom: number, isGesture: boolean): void;
}

function getZoom(camera: MapCamera): number | undefined {
  return 'center' in camera ? camera.zoom : undefined;
}

function isSameZoom(first: number, second: number): boolean {
  return Math.abs(first - second) < ZOOM_TOLERANCE;
}

export function createCameraController(initialCamera: MapCamera): CameraController {
  let camera = initialCamera;
  let onUserPan: (() => void) | undefined;
  let moveCamera: ((camera: MapCamera) => void) | null = null;
  let isMovePending = false;
  // Repeated until the map reaches it, because the next camera interrupts a running animation.
  let targetZoom: number | undefined;
  let gestureStartZoom: number | null = null;
  // A timeout, because iOS sends no final event for a pinch that interrupted an animation.
  let gestureTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function applyPendingMove(): void {
    if (!moveCamera || !isMovePending || gestureStartZoom !== null) return;
    isMovePending = false;
    moveCamera('center' in camera ? { ...camera, zoom: targetZoom } : camera);
  }

  function endGesture(isPan: boolean): void {
    gestureStartZoom = null;
    if (isPan) {
      isMovePending = false;
      onUserPan?.();
    }
    applyPendingMove();
  }

  return {
    connect(move) {
      moveCamera = move;
      applyPendingMove();
      return () => {
        moveCamera = null;
        gestureStartZoom = null;
        clearTimeout(gestureTimeoutId);
      };
    },

    setCamera(nextCamera) {
      if (nextCamera === camera) return;
      if (getZoom(nextCamera) !== getZoom(camera)) targetZoom = getZoom(nextCamera);
      camera = nextCamera;
      isMovePending = true;
      applyPendingMove();
    },

    setPanListener(listener) {
      onUserPan = listener;
    },

    reportMovement(zoom, isGesture) {
      if (isGesture || (targetZoom !== undefined && isSameZoom(zoom, targetZoom))) {
        targetZoom = undefined;
      }
      if (!isGesture) return;
      const startZoom = (gestureStartZoom ??= zoom);
      clearTimeout(gestureTimeoutId);
      gestureTimeoutId = setTimeout(
        () => endGesture(isSameZoom(zoom, startZoom)),
        GESTURE_END_DELAY_MS,
      );
    },
  };
}

/** What a map showed when it was unmounted. */
export interface SavedView {
  camera: MapCamera;
  viewport: MapViewport;
}

/** Returns the view that the map would have now if it had stayed mounted. */
export function getResumedCamera(camera: MapCamera, savedView: SavedView | null): MapCamera {
  if (!savedView) return camera;
  const { bounds, zoom } = savedView.viewport;
  if (camera === savedView.camera) return { bounds };
  if ('bounds' in camera) return camera;
  const isZoomKept = camera.zoom === undefined || camera.zoom === getZoom(savedView.camera);
  return isZoomKept ? { ...camera, zoom } : camera;
}
