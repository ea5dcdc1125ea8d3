/** The overlay's centre and width, as fractions of the frame's size. */
export type OverlayPlacement = {
  x: number;
  y: number;
  size: number;
};

const MIN_SIZE = 0.2;
const MAX_SIZE = 1.2;
const NEAR_CORNER = 0.3;
const FAR_CORNER = 1 - NEAR_CORNER;

/** The bottom right corner, clear of a face in the centre. */
export const INITIAL_PLACEMENT: OverlayPlacement = { x: FAR_CORNER, y: FAR_CORNER, size: 0.55 };

/** Moves by fractions of the frame. The centre stays inside it, so the overlay cannot be lost. */
export function moveOverlay(
  { x, y, size }: OverlayPlacement,
  deltaX: number,
  deltaY: number,
): OverlayPlacement {
  'worklet';
  return { x: Math.min(1, Math.max(0, x + deltaX)), y: Math.min(1, Math.max(0, y + deltaY)), size };
}

export function resizeOverlay({ x, y, size }: OverlayPlacement, factor: number): OverlayPlacement {
  'worklet';
  return { x, y, size: Math.min(MAX_SIZE, Math.max(MIN_SIZE, size * factor)) };
}

/** Moves to the next corner clockwise from the quadrant that holds the centre. */
export function moveOverlayToNextCorner({ x, y, size }: OverlayPlacement): OverlayPlacement {
  return { x: y < 0.5 ? FAR_CORNER : NEAR_CORNER, y: x < 0.5 ? NEAR_CORNER : FAR_CORNER, size };
}
