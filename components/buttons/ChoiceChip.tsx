import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';

import { TouchTarget } from './TouchTarget';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** A `button` opens a sheet of options, and shows a chevron. */
  role?: 'radio' | 'checkbox' | 'button';
  /** Replaced by a tick while the chip is selected. */
  icon?: IconName;
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
}: ChoiceChipProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const contentToken = isSelected ? 'accent' : 'text';
  const leadingIcon = isSelected ? 'check' : icon;

  function handlePress(): void {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <TouchTarget
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={[
        styles.chip,
        isSelected
          ? { borderColor: colors.accent, backgroundColor: colors.accentSurface }
          : { borderColor: colors.separator },
      ]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={18} color={colors[contentToken]} />}
      <AppText variant="label" color={contentToken} style={styles.label}>
        {label}
      </AppText>
      {role === 'button' && <Icon name="chevron-down" size={18} color={colors[contentToken]} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
