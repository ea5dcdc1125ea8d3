import {
  Camera,
  Images,
  Map as MapView,
  type CameraRef,
  type CameraStop,
  type InitialViewState,
  type PressEvent,
  type PressEventWithFeatures,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CAMERA_ANIMATION_MS, MAX_ZOOM, MIN_ZOOM, WALKING_ZOOM } from '@/constants/map';
import { useCameraController } from '@/hooks/map/useCameraController';
import type { MapCamera, MapPadding, MapRendererProps } from '@/services/MapRenderer';
import { convertFromLonLat, convertToLonLat } from '@/utils/mapStyle/geoJson';

import { NativeOverlay } from './NativeOverlay';

type MapPressEvent = NativeSyntheticEvent<PressEvent | PressEventWithFeatures>;
type RegionEvent = NativeSyntheticEvent<ViewStateChangeEvent>;

/** The native camera's padding is declared as integers, and safe area insets can be fractional. */
function roundPadding({ top, right, bottom, left }: MapPadding): MapPadding {
  const { round } = Math;
  return { top: round(top), right: round(right), bottom: round(bottom), left: round(left) };
}

/** Omits absent options, because Android reads every key that is present as a number. */
function convertToViewState(camera: MapCamera, defaultZoom?: number): InitialViewState {
  const padding = camera.padding && { padding: roundPadding(camera.padding) };
  if ('bounds' in camera) return { bounds: camera.bounds, ...padding };
  const zoom = camera.zoom ?? defaultZoom;
  return {
    center: convertToLonLat(camera.center),
    ...(zoom !== undefined && { zoom }),
    ...padding,
  };
}

export function NativeMapRenderer(props: MapRendererProps): ReactElement {
  const { baseStyle, overlays, icons, interactive, minZoom, onPress, onViewportChange } = props;
  const controller = useCameraController(props);
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() =>
    convertToViewState(props.initialCamera ?? props.camera, WALKING_ZOOM),
  );
  // Given an object, the library would serialise the style again for every fix.
  const styleJson = useMemo(() => JSON.stringify(baseStyle), [baseStyle]);
  // Android attaches the camera when the style has loaded, and drops every earlier stop.
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const duration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  useEffect(() => {
    if (!isStyleLoaded) return undefined;
    return controller.connect((camera) => {
      const stop: CameraStop = { ...convertToViewState(camera), duration, easing: 'ease' };
      // It rejects only when the native view has gone, and then there is no map to move.
      cameraRef.current?.setStop(stop).catch(() => undefined);
    });
  }, [controller, isStyleLoaded, duration]);

  // `handlePress` keeps its reference, so that a new `onPress` does not render every overlay.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  }, [onPress]);
  const handlePress = useCallback((event: MapPressEvent) => {
    // A source's event would otherwise bubble to the map and be reported twice.
    event.stopPropagation();
    const { nativeEvent } = event;
    const features = 'features' in nativeEvent ? nativeEvent.features : [];
    onPressRef.current?.(convertFromLonLat(nativeEvent.lngLat), features);
  }, []);

  function handleMovement({ nativeEvent }: RegionEvent): void {
    const { bounds, zoom, userInteraction } = nativeEvent;
    controller.reportMovement(zoom, userInteraction);
    // Android omits `bounds` when it cannot project the map's corners.
    if (bounds) onViewportChange?.({ bounds, zoom });
  }

  return (
    <MapView
      testID="native-map"
      mapStyle={styleJson}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      logo={false}
      attribution={false}
      compass={false}
      dragPan={interactive}
      touchZoom={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      touchRotate={false}
      touchPitch={false}
      onPress={handlePress}
      onRegionWillChange={handleMovement}
      onRegionIsChanging={handleMovement}
      onRegionDidChange={handleMovement}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
    >
      <Camera
        ref={cameraRef}
        testID="native-map-camera"
        initialViewState={initialViewState}
        minZoom={minZoom ?? MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <Images testID="native-map-images" images={icons} />
      {overlays.map((overlay) => (
        <NativeOverlay key={overlay.id} overlay={overlay} onPress={handlePress} />
      ))}
    </MapView>
  );
}
