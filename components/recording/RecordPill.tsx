import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

interface RecordPillProps {
  icon: IconName;
  /** The action, as read by screen readers. */
  label: string;
  title: string;
  caption?: string;
  /** Read by screen readers after `label`. */
  valueText?: string;
  isFilled: boolean;
  onPress(): void;
}

export function RecordPill({
  icon,
  label,
  title,
  caption,
  valueText,
  isFilled,
  onPress,
}: RecordPillProps): ReactElement {
  const { colors, floatingShadow } = useTheme();
  const contentToken = isFilled ? 'onAccent' : 'accent';
  return (
    <TouchTarget
      aria-label={label}
      accessibilityHint={valueText}
      onPress={() => onPress()}
      style={[
        styles.pill,
        { backgroundColor: isFilled ? colors.accent : colors.floating, boxShadow: floatingShadow },
      ]}
    >
      <Icon name={icon} color={colors[contentToken]} />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={contentToken}
          isCompact
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.digits}
        >
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondaryText" isCompact numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: BUTTON_HEIGHT,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  text: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
