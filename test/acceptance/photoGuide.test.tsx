import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { getMapProps } from '@/test/fakes/FakeMapRenderer';
import { createTestWalk, getTestPosition, TEST_LENGTH_M } from '@/test/fixtures/testWalk';
import {
  advanceTime,
  emitFix,
  launchOnRouteMap,
  launchWithWalk,
  press,
  walkTestRoute,
} from '@/test/support/appDriver';
import { getImageUris } from '@/test/support/imageDriver';
import type { TestPhoneOptions } from '@/test/support/testPhone';

const PAGE_ANIMATION_TIMEOUT_MS = 1000;
const SCRUBBER_WIDTH = 200;

/** The test walk with `photoCount` photos at equal intervals. */
function createWalkWithPhotos(photoCount: number) {
  const walk = createTestWalk({ photoCount });
  const photos = Array.from({ length: photoCount }, (_, seq) => {
    const distanceAlongM = (seq / (photoCount - 1)) * TEST_LENGTH_M;
    const position = getTestPosition(distanceAlongM);
    return {
      ...walk.photos[0],
      ...position,
      id: `photo-${seq}`,
      seq,
      distanceAlongM,
      file: `photos/${seq}.jpg`,
    };
  });
  return { ...walk, photos, waypoints: [] };
}

async function openOnTrail(options?: TestPhoneOptions) {
  const phone = await launchOnRouteMap(options);
  await press('Photos');
  return phone;
}

async function openVirtualWalk(options?: TestPhoneOptions) {
  const phone = await launchWithWalk(options);
  await press('Virtual walk');
  return phone;
}

const getPhotoNumber = () => Number(screen.getByText(/^Photo \d+ of/).props.children.split(' ')[1]);
const getScrubber = () => screen.getByRole('adjustable', { name: 'Position along the walk' });
const getMountedPhotoFiles = () => getImageUris().flatMap((uri) => uri.match(/photos\/.*/) ?? []);

async function swipeToNextPhoto() {
  await advanceTime(PAGE_ANIMATION_TIMEOUT_MS);
  act(() =>
    fireGestureHandler(getByGestureTestId('rnrc-gesture-handler'), [
      { state: State.BEGAN, translationX: 0, velocityX: 0 },
      { state: State.ACTIVE, translationX: 0, velocityX: -900 },
      { state: State.ACTIVE, translationX: -500, velocityX: -900 },
      { state: State.END, translationX: -500, velocityX: -900 },
    ]),
  );
  await advanceTime(PAGE_ANIMATION_TIMEOUT_MS);
}

async function measureScrubber() {
  fireEvent(getScrubber(), 'layout', { nativeEvent: { layout: { width: SCRUBBER_WIDTH } } });
  await advanceTime();
}

async function scrubToFraction(fraction: number, endState: State = State.END) {
  await measureScrubber();
  const x = fraction * SCRUBBER_WIDTH;
  act(() =>
    fireGestureHandler(getByGestureTestId('photo-scrubber-drag'), [
      { x: 0 },
      { x },
      { x, state: endState },
    ]),
  );
  await advanceTime(PAGE_ANIMATION_TIMEOUT_MS);
}

describe('on the trail', () => {
  test('jumps to a photo 150 m away', async () => {
    const phone = await openOnTrail();
    await emitFix(phone, getTestPosition(800, 149.99));
    await advanceTime(PAGE_ANIMATION_TIMEOUT_MS);
    expect(getPhotoNumber()).toBe(3);
    expect(getMountedPhotoFiles()).toEqual(['photos/1.jpg', 'photos/2.jpg', 'photos/3.jpg']);
    expect(screen.getByText(/^Following you · 150\sm away$/)).toBeOnTheScreen();
  });

  test('stays, and says that no photo is nearby, at 151 m', async () => {
    const phone = await openOnTrail();
    await emitFix(phone, getTestPosition(400));
    await emitFix(phone, getTestPosition(800, 151));
    expect(getPhotoNumber()).toBe(2);
    expect(screen.getByText('No photo nearby')).toBeOnTheScreen();
  });

  test('shows the photo of the current leg when two legs are equally near', async () => {
    const walk = createTestWalk();
    const outward = walk.routeLines[0].coords.slice(0, 4);
    walk.routeLines[0].coords = [...outward, ...[...outward].reverse().slice(1)];
    walk.photos = [
      { ...walk.photos[0], ...getTestPosition(100), distanceAlongM: 100 },
      { ...walk.photos[1], ...getTestPosition(110), distanceAlongM: 490 },
    ];
    const phone = await openOnTrail({ walks: [walk] });

    await walkTestRoute(phone, 0, 125, 25);
    expect(getPhotoNumber()).toBe(1);

    await walkTestRoute(phone, 150, 300, 25);
    for (let distanceM = 275; distanceM >= 100; distanceM -= 25) {
      await walkTestRoute(phone, distanceM, distanceM, 25);
    }
    expect(getPhotoNumber()).toBe(2);
  });

  test('keeps following after the pager has animated to a neighbour', async () => {
    const phone = await openOnTrail();
    await emitFix(phone, getTestPosition(400));
    await emitFix(phone, getTestPosition(800));
    await emitFix(phone, getTestPosition(1200));
    expect(getPhotoNumber()).toBe(4);
  });

  test('a swipe stops following until "Back to where I am"', async () => {
    const phone = await openOnTrail();
    await emitFix(phone, getTestPosition(0));
    await swipeToNextPhoto();
    await emitFix(phone, getTestPosition(1200));
    expect(getPhotoNumber()).toBe(2);

    await press('Back to where I am');
    expect(getPhotoNumber()).toBe(4);
  });

  test('can be browsed without location permission', async () => {
    await openOnTrail({ deviceState: { permission: 'denied' } });
    await press('Next photo');
    expect(getPhotoNumber()).toBe(2);
    expect(screen.queryByText('Back to where I am')).toBeNull();
  });
});

describe('a virtual walk', () => {
  test('ignores the walker’s position', async () => {
    const phone = await openVirtualWalk();
    await emitFix(phone, getTestPosition(800));
    expect(getPhotoNumber()).toBe(1);
  });

  test('shows the caption’s first sentence as the instruction', async () => {
    await openVirtualWalk();
    expect(screen.getByRole('heading', { name: 'Instruction 1' })).toBeOnTheScreen();
    expect(screen.getByText('Detail 1.')).toBeOnTheScreen();
  });

  test('draws the arrow relative to the camera’s bearing', async () => {
    await openVirtualWalk();
    const arrow = screen.getByLabelText('Head north').findAllByType(Path).at(-1)!;
    expect(arrow.props.transform).toContain('rotate(-30)');
  });

  test('centres the mini-map on the photo', async () => {
    await openVirtualWalk();
    await press('Next photo');
    await press('Expand the map');
    expect(getMapProps()).toMatchObject({
      interactive: true,
      camera: { center: getTestPosition(400) },
    });
  });

  test('scrubs to the photo nearest to that point of the rock strip', async () => {
    await openVirtualWalk();
    await scrubToFraction(0.58);
    expect(getPhotoNumber()).toBe(4);
  });

  test('jumps to a tapped point of the rock strip', async () => {
    await openVirtualWalk();
    await measureScrubber();
    const tap = { x: 0.4 * SCRUBBER_WIDTH };
    act(() => fireGestureHandler(getByGestureTestId('photo-scrubber-tap'), [tap, tap]));
    await advanceTime(PAGE_ANIMATION_TIMEOUT_MS);
    expect(getPhotoNumber()).toBe(3);
  });

  test('keeps its photo when the system cancels a scrub', async () => {
    await openVirtualWalk();
    await scrubToFraction(0.58, State.CANCELLED);
    expect(getPhotoNumber()).toBe(1);
  });

  test('lets a screen reader adjust the scrubber', async () => {
    await openVirtualWalk();
    fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await advanceTime();
    expect(getScrubber()).toHaveAccessibilityValue({ text: 'Photo 2 of 6' });
  });

  test('offers to start again from the last photo', async () => {
    await openVirtualWalk();
    await scrubToFraction(1);
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
    await press('Start again');
    expect(getPhotoNumber()).toBe(1);
  });

  test('draws no arrow on the photo at the finish', async () => {
    await openVirtualWalk();
    await scrubToFraction(1);
    expect(screen.queryByLabelText(/^Head /)).toBeNull();
  });

  test('draws the arrow on a last photo that is far from the finish', async () => {
    const walk = createTestWalk({ photoCount: 3 });
    await openVirtualWalk({ walks: [{ ...walk, photos: walk.photos.slice(0, 3) }] });
    await scrubToFraction(1);
    expect(screen.getByLabelText(/^Head /)).toBeOnTheScreen();
  });

  test('says when no rock is mapped at a photo', async () => {
    await openVirtualWalk();
    await scrubToFraction(1);
    expect(screen.getByText('No rock mapped here')).toBeOnTheScreen();
  });

  test('describes the rock at the photo, with an illustration that enlarges', async () => {
    await openVirtualWalk();
    await press(/^The rock here: Malverns Complex/);
    for (const text of ['Diorite', /Environment of the/, /Fauna of the/, /Flora of the/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    await press('Enlarge: Title of malverns-scene');
    expect(screen.getByText('Caption of malverns-scene')).toBeOnTheScreen();
  });

  test.each([100, 2000])('with %d photos mounts only 3', async (photoCount) => {
    await openVirtualWalk({ walks: [createWalkWithPhotos(photoCount)] });
    await scrubToFraction(0.75);
    const index = Math.round(0.75 * (photoCount - 1));
    expect(getMountedPhotoFiles()).toEqual([-1, 0, 1].map((step) => `photos/${index + step}.jpg`));
  });
});

test('a walk without photos leads back to the route map', async () => {
  await openOnTrail({ walks: [createWalkWithPhotos(0)] });
  expect(screen.getByText('No photos on this walk')).toBeOnTheScreen();
  await press('Open the route map');
  expect(screen.getByRole('button', { name: 'Geology' })).toBeOnTheScreen();
});
