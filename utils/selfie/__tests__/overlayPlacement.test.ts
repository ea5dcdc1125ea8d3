import {
  INITIAL_PLACEMENT,
  moveOverlay,
  moveOverlayToNextCorner,
  resizeOverlay,
} from '../overlayPlacement';

test('the centre cannot leave the frame', () => {
  expect(moveOverlay(INITIAL_PLACEMENT, 5, -5)).toMatchObject({ x: 1, y: 0 });
});

test('the size has limits', () => {
  expect(resizeOverlay(INITIAL_PLACEMENT, 0).size).toBe(0.2);
  expect(resizeOverlay(INITIAL_PLACEMENT, 100).size).toBe(1.2);
});

test('the corners follow each other clockwise', () => {
  let placement = INITIAL_PLACEMENT;
  const corners = Array.from({ length: 4 }, () => {
    placement = moveOverlayToNextCorner(placement);
    return `${placement.y < 0.5 ? 'top' : 'bottom'} ${placement.x < 0.5 ? 'left' : 'right'}`;
  });
  expect(corners).toEqual(['bottom left', 'top left', 'top right', 'bottom right']);
});
