import {
  createCameraController,
  GESTURE_END_DELAY_MS,
  getResumedCamera,
} from '../cameraController';

const OVERVIEW = { bounds: [-3, 52, -2, 53] };
const createFollowCamera = (lat) => ({ center: { lat, lon: -2 }, zoom: 15 });

function createController(initialCamera) {
  const controller = createCameraController(initialCamera);
  const moveCamera = jest.fn();
  const onUserPan = jest.fn();
  controller.setPanListener(onUserPan);
  return { controller, moveCamera, onUserPan };
}

function createConnectedController(initialCamera = createFollowCamera(52)) {
  const setup = createController(initialCamera);
  return { ...setup, disconnect: setup.controller.connect(setup.moveCamera) };
}

function performGesture(controller, startZoom, endZoom, duringGesture = () => undefined) {
  controller.reportMovement(startZoom, true);
  duringGesture();
  controller.reportMovement(endZoom, true);
  jest.advanceTimersByTime(GESTURE_END_DELAY_MS);
}

beforeEach(() => jest.useFakeTimers());

describe('createCameraController', () => {
  it('does not move the map for an unchanged camera', () => {
    const { controller, moveCamera } = createConnectedController(OVERVIEW);

    controller.setCamera(OVERVIEW);

    expect(moveCamera).not.toHaveBeenCalled();
  });

  it('applies only the latest camera once the map connects', () => {
    const { controller, moveCamera } = createController(OVERVIEW);
    controller.setCamera(createFollowCamera(52.1));
    controller.setCamera(createFollowCamera(52.2));

    controller.connect(moveCamera);

    expect(moveCamera.mock.calls).toEqual([[createFollowCamera(52.2)]]);
  });

  it('repeats a zoom that the map has not reached', () => {
    const { controller, moveCamera } = createConnectedController(OVERVIEW);
    controller.setCamera(createFollowCamera(52.1));
    controller.reportMovement(13, false);

    controller.setCamera(createFollowCamera(52.2));

    expect(moveCamera).toHaveBeenLastCalledWith(createFollowCamera(52.2));
  });

  it("keeps the user's zoom while following", () => {
    const { controller, moveCamera } = createConnectedController(OVERVIEW);
    controller.setCamera(createFollowCamera(52.1));
    performGesture(controller, 15, 13);

    controller.setCamera(createFollowCamera(52.2));

    expect(moveCamera).toHaveBeenLastCalledWith({ center: { lat: 52.2, lon: -2 } });
  });

  it.each([
    ['reports a gesture at one zoom as a pan', 15, 1],
    ['does not report a zoom gesture as a pan', 16, 0],
  ])('%s', (_, endZoom, expectedPanCount) => {
    const { controller, onUserPan } = createConnectedController();

    performGesture(controller, 15, endZoom);

    expect(onUserPan).toHaveBeenCalledTimes(expectedPanCount);
  });

  it('does not report its own animation as a pan', () => {
    const { controller, onUserPan } = createConnectedController();

    controller.reportMovement(15, false);
    jest.runAllTimers();

    expect(onUserPan).not.toHaveBeenCalled();
  });

  it('discards a camera that arrives during a pan', () => {
    const { controller, moveCamera } = createConnectedController();

    performGesture(controller, 15, 15, () => controller.setCamera(createFollowCamera(52.1)));

    expect(moveCamera).not.toHaveBeenCalled();
  });

  it('applies a camera that arrives during a zoom after the gesture', () => {
    const { controller, moveCamera } = createConnectedController();

    performGesture(controller, 15, 16, () => {
      controller.setCamera(createFollowCamera(52.1));
      expect(moveCamera).not.toHaveBeenCalled();
    });

    expect(moveCamera).toHaveBeenCalledTimes(1);
  });

  it('reports no pan after the map has disconnected', () => {
    const { controller, onUserPan, disconnect } = createConnectedController();
    controller.reportMovement(15, true);

    disconnect();
    jest.runAllTimers();

    expect(onUserPan).not.toHaveBeenCalled();
  });
});

describe('getResumedCamera', () => {
  const savedView = {
    camera: createFollowCamera(52),
    viewport: { bounds: [-2.1, 51.9, -1.9, 52.1], zoom: 13 },
  };

  it('restores the viewport when the camera has not changed', () => {
    expect(getResumedCamera(savedView.camera, savedView)).toEqual({
      bounds: savedView.viewport.bounds,
    });
  });

  it("keeps the user's zoom when only the centre has changed", () => {
    expect(getResumedCamera(createFollowCamera(52.5), savedView)).toEqual({
      center: { lat: 52.5, lon: -2 },
      zoom: 13,
    });
  });

  it('uses new bounds as they are', () => {
    expect(getResumedCamera(OVERVIEW, savedView)).toBe(OVERVIEW);
  });
});
