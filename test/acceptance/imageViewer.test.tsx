import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, launchWithWalk, press } from '@/test/support/appDriver';
import { loadImages } from '@/test/support/imageDriver';

const ANIMATION_TIMEOUT_MS = 1000;

/** Has the aspect ratio that `loadImages` reports, so the image fills it. */
const VIEWPORT = { width: 400, height: 300 };

async function openVirtualWalk() {
  await launchWithWalk();
  await press('Virtual walk');
}

async function openViewer() {
  await openVirtualWalk();
  await press('Enlarge the photo');
  fireEvent(screen.getByTestId('zoom-viewport'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  loadImages();
  await advanceTime();
}

/** Begins and activates the gesture with `start`, moves it to `end` and releases it. */
async function fireGesture(testId: string, start = {}, end = start) {
  act(() => fireGestureHandler(getByGestureTestId(testId), [start, start, end]));
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

async function fireDoubleTap(position: { x: number; y: number }) {
  act(() => fireGestureHandler(getByGestureTestId('zoom-double-tap'), [position, position]));
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

function firePinch(scale: number, focus = { focalX: 200, focalY: 150 }) {
  return fireGesture('zoom-pinch', { scale: 1, ...focus }, { scale, ...focus });
}

function getTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('zoomable-image')).transform);
}

test.each(['tap', 'pinch'])('a %s on a photo opens the viewer', async (gestureName) => {
  await openVirtualWalk();
  act(() => fireGestureHandler(getByGestureTestId(`photo-0-${gestureName}`)));
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('a pinch zooms about its focal point', async () => {
  await openViewer();
  await firePinch(2, { focalX: 300, focalY: 100 });
  expect(getTransform()).toEqual({ scale: 2, translateX: -100, translateY: 50 });
});

test('a pinch cannot make the image smaller than the viewport', async () => {
  await openViewer();
  await firePinch(0.5);
  expect(getTransform().scale).toBe(1);
});

test('a double tap zooms about the tapped point', async () => {
  await openViewer();
  await fireDoubleTap({ x: 100, y: 200 });
  expect(getTransform()).toEqual({ scale: 2.5, translateX: 150, translateY: -75 });
});

test('a double tap on a zoomed image restores it', async () => {
  await openViewer();
  await firePinch(4, { focalX: 300, focalY: 100 });
  await fireDoubleTap({ x: 100, y: 200 });
  expect(getTransform()).toEqual({
    scale: 1,
    translateX: expect.closeTo(0),
    translateY: expect.closeTo(0),
  });
});

test('a drag pans a zoomed image as far as its edge', async () => {
  await openViewer();
  await firePinch(2);
  await fireGesture('zoom-pan', { translationX: 0 }, { translationX: 500 });
  expect(getTransform().translateX).toBe(200);
});

test('the buttons zoom without a gesture', async () => {
  await openViewer();
  await press('Zoom in');
  await advanceTime(ANIMATION_TIMEOUT_MS);
  expect(getTransform().scale).toBe(1.6);
});
