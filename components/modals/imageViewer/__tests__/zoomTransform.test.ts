import { clampTranslation, IDENTITY_TRANSFORM, MAX_SCALE, scaleAboutPoint } from '../zoomTransform';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test('zooming keeps the pixel under the focus in place', () => {
  const transform = scaleAboutPoint(IDENTITY_TRANSFORM, 2, { x: 300, y: 400 }, VIEWPORT);
  expect(transform).toEqual({ scale: 2, x: -100, y: 0 });
});

test('the scale has limits', () => {
  expect(scaleAboutPoint(IDENTITY_TRANSFORM, 100, CENTER, VIEWPORT).scale).toBe(MAX_SCALE);
  expect(scaleAboutPoint(IDENTITY_TRANSFORM, 0.1, CENTER, VIEWPORT).scale).toBe(1);
});

test('an image pans only along an axis on which it overflows, and only to its edge', () => {
  const transform = clampTranslation({ scale: 2, x: 999, y: 999 }, VIEWPORT, 1);
  expect(transform).toEqual({ scale: 2, x: 200, y: 0 });
});
