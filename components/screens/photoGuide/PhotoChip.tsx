import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

interface PhotoChipProps {
  icon: IconName;
  label: string;
  /** Makes the chip a button in the accent colour. */
  onPress?(): void;
}

/** A status or action that floats over the photo. */
export function PhotoChip({ icon, label, onPress }: PhotoChipProps): ReactElement {
  const { colors, floatingShadow } = useTheme();
  const contentToken = onPress ? 'onAccent' : 'onImage';
  const content = (
    <>
      <Icon name={icon} size={18} color={colors[contentToken]} />
      <AppText
        variant={onPress ? 'label' : 'captionStrong'}
        color={contentToken}
        isCompact
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );

  return onPress ? (
    <TouchTarget
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors.accent, boxShadow: floatingShadow }]}
    >
      {content}
    </TouchTarget>
  ) : (
    <View style={[styles.chip, { backgroundColor: colors.imageScrim }]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
