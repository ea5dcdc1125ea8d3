import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { MAP_ICONS } from '@/constants/mapIcons';
import { createTestWalk, getTestPosition, TEST_START } from '@/test/fixtures/testWalk';
import { nativeCameraModule } from '@/test/support/stubMapLibreModules';
import { createBaseStyle } from '@/utils/mapStyle/base/baseStyle';
import { GESTURE_END_DELAY_MS } from '@/utils/mapStyle/cameraController';
import { createMarkers } from '@/utils/mapStyle/markers';
import { createHistoryOverlay } from '@/utils/mapStyle/overlays/historyOverlay';
import { createMarkerOverlay } from '@/utils/mapStyle/overlays/markerOverlay';
import { createRocksOverlay } from '@/utils/mapStyle/overlays/rockOverlays';
import {
  createRouteEndsOverlay,
  createRouteOverlay,
} from '@/utils/mapStyle/overlays/routeOverlays';
import { createWalkerLayers, createWalkerOverlay } from '@/utils/mapStyle/overlays/walkerOverlay';

import { NativeMapRenderer } from '../NativeMapRenderer';

// The test renderer has no native views, so the camera would find no handle to address.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

const walk = createTestWalk();
const baseStyle = createBaseStyle({
  directoryUri: 'file:///walk',
  map: walk.manifest.map,
  scheme: 'light',
  variant: 'walking',
});
const routeOverlay = createRouteOverlay(walk, 'light');
const markerOverlay = createMarkerOverlay(createMarkers(walk), []);
const createWalker = (distanceM) =>
  createWalkerOverlay(
    { ...getTestPosition(distanceM), accM: 5 },
    null,
    createWalkerLayers('light', false),
  );

function renderMap(initialProps = {}) {
  let props = {
    baseStyle,
    overlays: [routeOverlay, markerOverlay],
    icons: MAP_ICONS,
    camera: { center: TEST_START, zoom: 15 },
    interactive: true,
    ...initialProps,
  };
  render(<NativeMapRenderer {...props} />);
  fireEvent(screen.getByTestId('native-map-view'), 'layout');
  return function updateProps(change) {
    props = { ...props, ...change };
    screen.rerender(<NativeMapRenderer {...props} />);
  };
}

const getMapView = () => screen.getByTestId('native-map');
const finishLoading = () => fireEvent(getMapView(), 'didFinishLoadingStyle');
const getStops = () => nativeCameraModule.setStop.mock.calls.map(([, stop]) => stop);

function performGesture(startZoom, endZoom) {
  fireEvent(getMapView(), 'regionWillChange', {
    nativeEvent: { zoom: startZoom, userInteraction: true },
  });
  fireEvent(getMapView(), 'regionDidChange', {
    nativeEvent: { zoom: endZoom, userInteraction: true },
  });
  act(() => jest.advanceTimersByTime(GESTURE_END_DELAY_MS));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'icon.png', scale: 1 });
  nativeCameraModule.setStop.mockClear();
});
afterEach(() => jest.restoreAllMocks());

describe('content', () => {
  it('passes the style as JSON, without the logo or the attribution button', () => {
    renderMap();

    expect(getMapView().props).toMatchObject({
      mapStyle: JSON.stringify(baseStyle),
      logo: false,
      attribution: false,
    });
  });

  it('converts every overlay layer, with its source and anchor', () => {
    const overlays = [
      createRocksOverlay(walk.rockUnits, 'dark'),
      createHistoryOverlay(walk.historyFeatures, [], 'dark'),
      routeOverlay,
      createRouteEndsOverlay(walk, 'dark'),
      markerOverlay,
      createWalker(0),
    ];
    renderMap({ overlays });

    const nativeLayers = screen
      .getAllByTestId(/^mlrn-.*-layer$/)
      .map(({ props }) => [props.id, props.source, props.beforeId]);
    expect(nativeLayers).toEqual(
      overlays.flatMap(({ id, layers, beforeLayerId }) =>
        layers.map((layer) => [layer.id, id, beforeLayerId]),
      ),
    );
  });

  it('registers every icon', () => {
    renderMap();

    expect(Object.keys(screen.getByTestId('native-map-images').props.images)).toEqual(
      Object.keys(MAP_ICONS),
    );
  });

  it('serialises only the position source for a new fix', () => {
    const updateProps = renderMap({
      overlays: [routeOverlay, markerOverlay, createWalker(0)],
      onPress: jest.fn(),
    });
    const movedWalker = createWalker(10);
    const stringify = jest.spyOn(JSON, 'stringify');

    updateProps({ overlays: [routeOverlay, markerOverlay, movedWalker], onPress: jest.fn() });

    const serialisedData = stringify.mock.calls
      .map(([value]) => value)
      .filter((value) => value?.features);
    expect(serialisedData).toEqual([movedWalker.data]);
  });

  it('does not serialise the style again for a new fix', () => {
    const updateProps = renderMap();
    const stringify = jest.spyOn(JSON, 'stringify');

    updateProps({ overlays: [routeOverlay, markerOverlay, createWalker(10)] });

    expect(stringify).not.toHaveBeenCalledWith(baseStyle);
  });

  it('hides a category through the visibility of its layers', () => {
    const updateProps = renderMap();

    updateProps({ overlays: [routeOverlay, createMarkerOverlay(createMarkers(walk), ['gate'])] });

    const gateLayer = screen
      .getAllByTestId('mlrn-symbol-layer')
      .find(({ props }) => props.id === 'marker-gate');
    expect(gateLayer.props.reactStyle.visibility.stylevalue.value).toBe('none');
  });
});

describe('camera', () => {
  it('opens at the camera, with the longitude first', () => {
    renderMap();

    expect(screen.getByTestId('native-map-camera').props.initialViewState).toStrictEqual({
      center: [TEST_START.lon, TEST_START.lat],
      zoom: 15,
    });
  });

  it('holds a new camera until the style has loaded', () => {
    const camera = {
      bounds: walk.manifest.details.bbox,
      padding: { top: 1, right: 2, bottom: 3, left: 4 },
    };
    renderMap()({ camera });
    expect(getStops()).toEqual([]);

    finishLoading();

    expect(getStops()).toMatchObject([camera]);
  });

  it('rounds the padding to integers', () => {
    const padding = { top: 127.43, right: 0, bottom: 455.76, left: 0 };
    renderMap({ camera: { center: TEST_START, padding } });

    const { initialViewState } = screen.getByTestId('native-map-camera').props;
    expect(initialViewState.padding).toEqual({ top: 127, right: 0, bottom: 456, left: 0 });
  });

  it('reports the viewport during a movement', () => {
    const onViewportChange = jest.fn();
    const viewport = { bounds: [-2.4, 52.1, -2.3, 52.2], zoom: 13 };
    renderMap({ onViewportChange });

    fireEvent(getMapView(), 'regionIsChanging', { nativeEvent: viewport });

    expect(onViewportChange).toHaveBeenCalledWith(viewport);
  });

  it('sends no zoom key when the zoom is to be kept', () => {
    const updateProps = renderMap();
    finishLoading();

    updateProps({ camera: { center: getTestPosition(10), zoom: 15 } });

    expect(Object.keys(getStops()[0])).toEqual(['center', 'duration', 'easing']);
  });

  it.each([
    ['reports a pan', 15, 1],
    ['does not report a zoom as a pan', 16, 0],
  ])('%s', (_, endZoom, expectedPanCount) => {
    const onUserPan = jest.fn();
    renderMap({ onUserPan });
    finishLoading();

    performGesture(15, endZoom);

    expect(onUserPan).toHaveBeenCalledTimes(expectedPanCount);
  });

  it('turns off every gesture when the map is not interactive', () => {
    renderMap({ interactive: false });

    expect(getMapView().props).toMatchObject({
      dragPan: false,
      touchZoom: false,
      doubleTapZoom: false,
      doubleTapHoldZoom: false,
      touchRotate: false,
      touchPitch: false,
    });
  });
});

describe('presses', () => {
  it('reports the features of a pressed source, and stops the event from reaching the map', () => {
    const onPress = jest.fn();
    const { features } = markerOverlay.data;
    const event = { nativeEvent: { lngLat: [-2, 52], features }, stopPropagation: jest.fn() };
    renderMap({ onPress });

    fireEvent.press(screen.getByTestId('map-source-markers'), event);

    expect(onPress).toHaveBeenCalledWith({ lat: 52, lon: -2 }, features);
    expect(event.stopPropagation).toHaveBeenCalled();
  });

  it('reports a press on the map itself without features, to the latest handler', () => {
    const onPress = jest.fn();
    renderMap({ onPress: jest.fn() })({ onPress });

    fireEvent.press(getMapView(), {
      nativeEvent: { lngLat: [-2, 52] },
      stopPropagation: jest.fn(),
    });

    expect(onPress).toHaveBeenCalledWith({ lat: 52, lon: -2 }, []);
  });

  it('does not let the route take a press from the markers', () => {
    renderMap();

    expect(screen.getByTestId('map-source-route').props.hasOnPress).toBe(false);
  });
});
