import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import { useFormatters } from '@/hooks/format/useFormatters';
import type { ProfileShape } from '@/utils/charts/profileShape';
import { findRockBand } from '@/utils/charts/rockBands';
import { clamp } from '@/utils/geodesy/interpolate';
import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';

import { ProfileDot } from './ProfileDot';

/** A drag must move this far sideways first, so that vertical drags still scroll. */
const DRAG_THRESHOLD_PX = 4;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ProfileCursorProps {
  shape: ProfileShape;
  width: number;
  lengthM: number;
}

/** Covers the chart and, during a drag, marks and names the point under the finger. */
export function ProfileCursor({ shape, width, lengthM }: ProfileCursorProps): ReactElement {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const { formatDistance, formatHeight } = useFormatters();
  const { formatAge } = useAgeFormatters();
  const [cursorRatio, setCursorRatio] = useState<number | null>(null);

  const ratio = cursorRatio ?? 0;
  const band = findRockBand(shape.bands, ratio);
  const rockName = band?.rock?.name ?? t('profile.noRock');
  const detail = [
    band?.rock && formatAge(calculateMidpointAgeMa(band.rock)),
    t('profile.distance', { distance: formatDistance(ratio * lengthM).text }),
    t('profile.height', { height: formatHeight(shape.getHeightM(ratio)).text }),
  ]
    .filter(Boolean)
    .join(' · ');

  const moveCursor = ({ x }: { x: number }): void => setCursorRatio(clamp(x / width, 0, 1));
  const drag = Gesture.Pan()
    .withTestId('rock-profile-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
    .onBegin(moveCursor)
    .onUpdate(moveCursor)
    .onFinalize(() => setCursorRatio(null));

  function stepToAdjacentBand({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const adjacentBand =
      shape.bands[shape.bands.findIndex((candidate) => candidate === band) + step];
    if (adjacentBand) setCursorRatio((adjacentBand.startRatio + adjacentBand.endRatio) / 2);
  }

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('profile.label')}
        aria-valuetext={`${rockName}, ${detail}`}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={stepToAdjacentBand}
        style={StyleSheet.absoluteFill}
      >
        {cursorRatio !== null && (
          <>
            <View
              style={[styles.cursorLine, { left: ratio * width - 1, backgroundColor: colors.text }]}
            />
            <ProfileDot x={ratio * width} y={shape.getY(ratio)} color={colors.text} />
            <View style={styles.labelRow}>
              <View style={{ flexGrow: ratio }} />
              <View
                style={[
                  styles.label,
                  { backgroundColor: colors.inverse, boxShadow: floatingShadow },
                ]}
              >
                <AppText variant="label" color="onInverse" isCompact>
                  {rockName}
                </AppText>
                <AppText variant="caption" color="onInverse" isCompact>
                  {detail}
                </AppText>
              </View>
              <View style={{ flexGrow: 1 - ratio }} />
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursorLine: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  labelRow: { position: 'absolute', left: 0, right: 0, bottom: '100%', flexDirection: 'row' },
  label: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.sm,
  },
});
