import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { TONE_TOKENS, type Tone } from '@/constants/colors/tones';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  /** Limits font scaling, for a banner over a map. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice with an optional action. */
export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  isCompact,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = TONE_TOKENS[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={22} color={colors[content]} />
      <View style={styles.text}>
        <AppText variant="label" isCompact={isCompact}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="secondaryText" isCompact={isCompact}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <TouchTarget onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={tone === 'neutral' ? 'accent' : content} isCompact>
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
