import { useState, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/buttons/IconButton';
import { WalkImage } from '@/components/geology/WalkImage';
import { PictureToolbar } from '@/components/layout/PictureToolbar';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import {
  moveOverlay,
  moveOverlayToNextCorner,
  resizeOverlay,
  type OverlayPlacement,
} from '@/utils/selfie/overlayPlacement';

const RESIZE_FACTOR = 1.25;

export interface SelfieOverlay {
  uri: string;
  organismName: string;
  placement: SharedValue<OverlayPlacement>;
}

interface SelfieFrameProps extends PropsWithChildren {
  overlay: SelfieOverlay;
  /** The view that holds only `children` and the overlay, with square corners. */
  compositionRef?: Ref<View>;
  onOverlayLoad?(): void;
  onOverlayError?(): void;
}

/** The picture with the organism over it, and the gestures and buttons that place the organism. */
export function SelfieFrame({
  overlay: { uri, organismName, placement },
  compositionRef,
  onOverlayLoad,
  onOverlayError,
  children,
}: SelfieFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });

  const pan = Gesture.Pan()
    .withTestId('selfie-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      placement.set(moveOverlay(placement.get(), changeX / width, changeY / height));
    });
  const pinch = Gesture.Pinch()
    .withTestId('selfie-pinch')
    .onChange(({ scaleChange }) => {
      placement.set(resizeOverlay(placement.get(), scaleChange));
    });
  const overlayStyle = useAnimatedStyle(() => {
    const { x, y, size } = placement.get();
    return {
      transform: [
        { translateX: (x - 0.5) * width },
        { translateY: (y - 0.5) * height },
        { scale: size },
      ],
    };
  });

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
        <View
          testID="selfie-frame"
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          style={[styles.frame, { backgroundColor: colors.surface }]}
        >
          <View ref={compositionRef} collapsable={false} style={styles.composition}>
            {children}
            <Animated.View testID="selfie-overlay" style={[StyleSheet.absoluteFill, overlayStyle]}>
              <WalkImage
                uri={uri}
                alt={organismName}
                contentFit="contain"
                onLoad={onOverlayLoad}
                onError={onOverlayError}
              />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
      <PictureToolbar hint={t('selfie.hint')}>
        <IconButton
          icon="minus"
          label={t('selfie.smaller')}
          onPress={() =>
            placement.set(withTiming(resizeOverlay(placement.get(), 1 / RESIZE_FACTOR)))
          }
        />
        <IconButton
          icon="plus"
          label={t('selfie.larger')}
          onPress={() => placement.set(withTiming(resizeOverlay(placement.get(), RESIZE_FACTOR)))}
        />
        <IconButton
          icon="arrow-all"
          label={t('selfie.move')}
          onPress={() => placement.set(withTiming(moveOverlayToNextCorner(placement.get())))}
        />
      </PictureToolbar>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', marginHorizontal: SPACING.sm, borderRadius: RADIUS.lg },
  composition: { flex: 1, overflow: 'hidden' },
});
