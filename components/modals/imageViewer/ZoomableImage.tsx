import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/buttons/IconButton';
import { WalkImage } from '@/components/geology/WalkImage';
import { PictureToolbar } from '@/components/layout/PictureToolbar';

import {
  clampTranslation,
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  MIN_SCALE,
  scaleAboutPoint,
  type Size,
  type ZoomTransform,
} from './zoomTransform';

const DOUBLE_TAP_FACTOR = 2.5;
const MAX_DOUBLE_TAP_DISTANCE = 24;
const BUTTON_FACTOR = 1.6;

/** An image that zooms by pinch, double tap or button, and pans while zoomed. */
export function ZoomableImage({ uri, label }: { uri: string; label?: string }): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  function calculateZoom(factor: number, focus: { x: number; y: number }): ZoomTransform {
    'worklet';
    const scaled = scaleAboutPoint(transform.get(), factor, focus, viewport);
    return clampTranslation(scaled, viewport, aspectRatio);
  }

  function zoomAboutCenter(factor: number): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    transform.set(withTiming(calculateZoom(factor, center)));
  }

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(calculateZoom(scaleChange, { x: focalX, y: focalY }));
    });
  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      transform.set(clampTranslation(moved, viewport, aspectRatio));
    });
  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      const { scale } = transform.get();
      const factor = scale > MIN_SCALE ? MIN_SCALE / MAX_SCALE : DOUBLE_TAP_FACTOR;
      transform.set(withTiming(calculateZoom(factor, { x, y })));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          testID="zoom-viewport"
          collapsable={false}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.View testID="zoomable-image" style={[styles.fill, zoomStyle]}>
            <WalkImage
              uri={uri}
              alt={label}
              contentFit="contain"
              // Downscaling to the view's size would blur the image when zoomed.
              allowDownscaling={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <PictureToolbar hint={t('imageViewer.hint')}>
        <IconButton
          icon="minus"
          label={t('imageViewer.zoomOut')}
          onPress={() => zoomAboutCenter(1 / BUTTON_FACTOR)}
        />
        <IconButton
          icon="plus"
          label={t('imageViewer.zoomIn')}
          onPress={() => zoomAboutCenter(BUTTON_FACTOR)}
        />
      </PictureToolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
});
