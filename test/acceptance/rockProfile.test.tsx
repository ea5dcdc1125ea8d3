import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TEST_WALK_TITLE } from '@/test/fixtures/testWalk';
import { advanceTime, launchApp, press } from '@/test/support/appDriver';
import { createTestPhone } from '@/test/support/testPhone';

beforeEach(async () => {
  await launchApp(await createTestPhone());
  await press(new RegExp(`^${TEST_WALK_TITLE}`));
  fireEvent(screen.getByTestId('rock-profile'), 'layout', {
    nativeEvent: { layout: { width: 200 } },
  });
  await advanceTime();
});

test('dragging along the profile names the rock and its age', () => {
  act(() => getByGestureTestId('rock-profile-drag').handlers.onUpdate({ x: 100 }));
  expect(screen.getByText('425 million years · 1.0 km along · 350 m high')).toBeOnTheScreen();
});

test('a screen reader steps through the rocks of the profile', () => {
  const slider = screen.getByRole('slider', { name: 'Height and rock along the route' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ text: /^Aymestry Limestone/ });
});
