export const MIN_SCALE = 1;
export const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

/** A scale about the viewport's centre, followed by a translation. */
export type ZoomTransform = {
  scale: number;
  x: number;
  y: number;
};

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: MIN_SCALE, x: 0, y: 0 };

/** Limits the translation so that no edge of the image moves inside the viewport. */
export function clampTranslation(
  { scale, x, y }: ZoomTransform,
  viewport: Size,
  imageAspectRatio: number,
): ZoomTransform {
  'worklet';
  const fittedWidth = Math.min(viewport.width, viewport.height * imageAspectRatio);
  const maxX = Math.max(0, (fittedWidth * scale - viewport.width) / 2);
  const maxY = Math.max(0, ((fittedWidth / imageAspectRatio) * scale - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}

/** Multiplies the scale by `factor`, keeping the pixel at `focus` (viewport coordinates) fixed. */
export function scaleAboutPoint(
  transform: ZoomTransform,
  factor: number,
  focus: { x: number; y: number },
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, transform.scale * factor));
  const appliedFactor = scale / transform.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + (transform.x - focusX) * appliedFactor,
    y: focusY + (transform.y - focusY) * appliedFactor,
  };
}
