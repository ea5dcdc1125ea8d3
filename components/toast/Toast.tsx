import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

/** Keeps the toast below the row of buttons at the top of a screen. */
const TOP_OFFSET = MIN_TARGET_SIZE + SPACING.xl;

export interface ToastContent {
  icon: IconName;
  message: string;
  detail?: string;
}

export function Toast({ icon, message, detail }: ToastContent): ReactElement {
  const { colors, floatingShadow } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.anchor, { top: insets.top + TOP_OFFSET }]}
    >
      <View style={[styles.pill, { backgroundColor: colors.inverse, boxShadow: floatingShadow }]}>
        <Icon name={icon} size={22} color={colors.onInverse} />
        <View style={styles.text}>
          <AppText variant="label" color="onInverse" isCompact>
            {message}
          </AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="onInverse" isCompact>
              {detail}
            </AppText>
          )}
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: '100%',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.lg,
  },
  text: { flexShrink: 1 },
});
