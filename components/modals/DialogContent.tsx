import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors/tones';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

export interface DialogContentProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** The scrim and card of a dialog. `children` are its buttons, the main one first. */
export function DialogContent({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: DialogContentProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: colors.scrim }}
      contentContainerStyle={[
        styles.scrim,
        { paddingTop: top + SPACING.lg, paddingBottom: bottom + SPACING.lg },
      ]}
      alwaysBounceVertical={false}
    >
      <View
        style={[styles.card, { backgroundColor: colors.floating, borderColor: colors.separator }]}
      >
        <IconTile icon={icon} size={52} tone={tone} shape="circle" />
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  card: {
    gap: SPACING.md,
    width: '100%',
    maxWidth: 380,
    padding: SPACING.xl,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
