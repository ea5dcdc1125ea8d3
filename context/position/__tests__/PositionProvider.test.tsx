import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/context/services/ServicesContext';
import { createSimulatedDevice } from '@/dev/simulator/simulatedDevice';
import { createSimulatedLifecycle } from '@/dev/standIns/simulatedLifecycle';
import { createSimulatedLocationSource } from '@/dev/standIns/simulatedLocationSource';
import { useActiveWalk } from '@/hooks/position/useActiveWalk';
import { useCurrentRock } from '@/hooks/position/useCurrentRock';
import { useLocationPermission } from '@/hooks/position/useLocationPermission';
import { useLocationWatch } from '@/hooks/position/useLocationWatch';
import { usePosition } from '@/hooks/position/usePosition';
import { useVirtualRock } from '@/hooks/position/useVirtualRock';
import { useOpenSessionWalkId } from '@/hooks/recording/useOpenSession';
import { useInstalledWalks } from '@/hooks/walks/useInstalledWalks';
import { useWalkContent } from '@/hooks/walks/useWalkContent';
import { createTestWalk, getTestPosition } from '@/test/fixtures/testWalk';
import { createFix } from '@/utils/position/__tests__/positionFixtures';

import { PositionProvider } from '../PositionProvider';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('@/hooks/recording/useOpenSession', () => ({ useOpenSessionWalkId: jest.fn() }));
jest.mock('@/hooks/walks/useInstalledWalks', () => ({ useInstalledWalks: jest.fn() }));
jest.mock('@/hooks/walks/useWalkContent', () => ({ useWalkContent: jest.fn() }));

const walk = createTestWalk();
const [firstRock, secondRock] = walk.rockUnits;

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
  jest.mocked(useOpenSessionWalkId).mockReturnValue(null);
  jest.mocked(useInstalledWalks).mockReturnValue([{ details: walk.manifest.details }]);
  jest.mocked(useWalkContent).mockReturnValue({ status: 'ready', walk });
});

/** Mounts `useHook` in a screen that watches the position. */
async function renderScreenHook(useHook, deviceState?) {
  const device = createSimulatedDevice(deviceState);
  const locationSource = createSimulatedLocationSource(device);
  const services = { locationSource, appLifecycle: createSimulatedLifecycle(device) };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <PositionProvider>{children}</PositionProvider>
    </ServicesContext>
  );
  const view = renderHook(
    (props) => {
      useLocationWatch();
      return useHook(props);
    },
    { wrapper },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  const moveTo = (distanceAlongM) =>
    act(() => locationSource.emitFix(createFix(getTestPosition(distanceAlongM))));
  return { ...view, locationSource, moveTo };
}

it('stops the GPS when the screen loses focus', async () => {
  const { locationSource, rerender } = await renderScreenHook(() => null);
  expect(locationSource.getWatchCount()).toBe(1);
  jest.mocked(useIsFocused).mockReturnValue(false);
  rerender();
  expect(locationSource.getWatchCount()).toBe(0);
});

it('does not re-render for a fix that leaves the selected value unchanged', async () => {
  const useRockOfWalk = jest.fn(function useRockOfWalk() {
    useActiveWalk(walk);
    return useCurrentRock();
  });
  const { moveTo } = await renderScreenHook(useRockOfWalk);
  await moveTo(100);
  useRockOfWalk.mockClear();
  await moveTo(110);
  expect(useRockOfWalk).not.toHaveBeenCalled();
});

it('finds the rock in an installed walk when no walk is active', async () => {
  const { result, moveTo } = await renderScreenHook(useCurrentRock);
  await moveTo(100);
  expect(result.current).toEqual({ rockUnit: firstRock, source: 'underfoot' });
});

it("makes an open session's walk the active walk", async () => {
  jest.mocked(useOpenSessionWalkId).mockReturnValue('beacon-ridge');
  const { result } = await renderScreenHook(function useActiveWalkId() {
    return usePosition((state) => state.activeWalkId);
  });
  expect(result.current).toBe('beacon-ridge');
});

it('holds the rock of a virtual walk where the walk leaves the mapped geology', async () => {
  const { result, moveTo, rerender } = await renderScreenHook(function usePhotoRock(rockUnit) {
    useVirtualRock(rockUnit ?? null);
    return useCurrentRock();
  });
  await moveTo(100);
  rerender(secondRock);
  expect(result.current).toEqual({ rockUnit: secondRock, source: 'virtual' });
  rerender(null);
  expect(result.current).toEqual({ rockUnit: secondRock, source: 'last' });
});

it('starts the GPS once the permission request is granted', async () => {
  const { result, locationSource } = await renderScreenHook(useLocationPermission, {
    permission: 'undetermined',
  });
  await act(async () => expect(await result.current.requestForegroundPermission()).toBe(true));
  expect(locationSource.getWatchCount()).toBe(1);
});

it('reports a refused request for background permission', async () => {
  const { result } = await renderScreenHook(useLocationPermission, {
    isBackgroundGranted: false,
    allowsBackgroundLocation: false,
  });
  await act(async () => expect(await result.current.requestBackgroundPermission()).toBe(false));
});
