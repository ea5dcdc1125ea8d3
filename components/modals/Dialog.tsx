import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors/tones';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

interface DialogProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Called for Android's back button. */
  onDismiss(): void;
}

/** A question that opens when mounted. `children` are its buttons, the main one first. */
export function Dialog({
  icon,
  title,
  message,
  tone = 'accent',
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={styles.scrim}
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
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
