import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/buttons/IconButton';
import { RockStrip } from '@/components/charts/RockStrip';
import { AppText } from '@/components/text/AppText';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { clamp } from '@/utils/geodesy/interpolate';
import { findPhotoIndexAtDistance } from '@/utils/photoGuide/photoAtDistance';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

const THUMB_SIZE = 22;
const BUBBLE_WIDTH = 56;
const MIN_DRAG_DISTANCE = 2;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A touch shows the photo number, so a user may hold still to read it before releasing. */
const MAX_TAP_DURATION_MS = 10_000;

/** A screen reader's swipe moves this share of the photos; the buttons move one at a time. */
const ADJUST_STEP_RATIO = 0.05;

interface PhotoScrubberProps {
  walk: WalkContent;
  index: number;
  onChange(index: number): void;
}

/** Previous and next, around the rock strip as a slider. A drag takes effect on release. */
export function PhotoScrubber({ walk, index, onChange }: PhotoScrubberProps): ReactElement {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const { photos, rockProfile } = walk;
  // Explicit, so that showing a photo never does work in proportion to the photo count.
  const photoDistancesM = useMemo(() => photos.map((photo) => photo.distanceAlongM), [photos]);
  const lastIndex = photos.length - 1;
  const thumbIndex = draggedIndex ?? index;
  const thumbFraction = clamp(photos[thumbIndex].distanceAlongM / rockProfile.lengthM, 0, 1);

  const findIndexAtX = (x: number): number =>
    findPhotoIndexAtDistance(photoDistancesM, (x / trackWidth) * rockProfile.lengthM);

  const drag = Gesture.Pan()
    .withTestId('photo-scrubber-drag')
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x }) => setDraggedIndex(findIndexAtX(x)))
    .onUpdate(({ x }) => setDraggedIndex(findIndexAtX(x)))
    .onEnd(({ x }, isSuccessful) => {
      if (isSuccessful) onChange(findIndexAtX(x));
    })
    .onFinalize(() => setDraggedIndex(null));
  const tap = Gesture.Tap()
    .withTestId('photo-scrubber-tap')
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x }) => onChange(findIndexAtX(x)));

  function adjustIndex(actionName: string): void {
    const step = Math.ceil(photos.length * ADJUST_STEP_RATIO);
    onChange(clamp(index + (actionName === 'increment' ? step : -step), 0, lastIndex));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('photoGuide.previous')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityActions={ADJUST_ACTIONS}
          aria-label={t('photoGuide.scrubber')}
          aria-valuetext={t('photoGuide.position', { number: index + 1, total: photos.length })}
          onAccessibilityAction={({ nativeEvent }) => adjustIndex(nativeEvent.actionName)}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          <RockStrip profile={rockProfile} height={8} />
          <View
            style={[
              styles.thumb,
              {
                left: `${thumbFraction * 100}%`,
                backgroundColor: colors.onImage,
                boxShadow: floatingShadow,
              },
            ]}
          >
            {draggedIndex !== null && (
              <View style={[styles.bubble, { backgroundColor: colors.accent }]}>
                <AppText variant="bodyStrong" color="onAccent" allowFontScaling={false}>
                  {draggedIndex + 1}
                </AppText>
              </View>
            )}
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon="chevron-right"
        label={t('photoGuide.next')}
        isDisabled={index === lastIndex}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  track: { flex: 1, justifyContent: 'center', height: MIN_TARGET_SIZE },
  thumb: {
    position: 'absolute',
    alignItems: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
  },
  bubble: {
    position: 'absolute',
    bottom: MIN_TARGET_SIZE,
    alignItems: 'center',
    width: BUBBLE_WIDTH,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
});
