import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

const BUTTON_WIDTH = 72;

/** The distance that a row slides to reveal the action. */
export const SWIPE_DISTANCE = BUTTON_WIDTH + SPACING.lg;

/** Hidden from screen readers, which would announce it behind every closed row. They use Edit. */
export function SwipeDeleteAction({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <TouchTarget onPress={onPress} style={[styles.button, { backgroundColor: colors.danger }]}>
        <Icon name="trash-can-outline" size={22} color={colors.onDanger} />
        <AppText variant="captionStrong" color="onDanger" isCompact>
          {t('common.delete')}
        </AppText>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'flex-end', paddingRight: SPACING.lg, paddingVertical: 6 },
  button: {
    flex: 1,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
