import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors/tones';
import { SPACING } from '@/constants/layout';

interface StateMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** An empty, refused or failed state. `children` are the buttons for the next action. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={88} tone={tone} shape="circle" />
      <View style={styles.text}>
        <AppText variant="title" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  text: { gap: SPACING.sm, maxWidth: 320 },
  centered: { textAlign: 'center' },
  actions: { gap: SPACING.sm, minWidth: 220 },
});
