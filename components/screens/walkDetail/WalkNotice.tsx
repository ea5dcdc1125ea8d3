import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

/** The publisher's warning about a walk, such as a closed path. */
export function WalkNotice({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon name="information-outline" size={18} color={colors.accent} />
      <AppText variant="captionStrong" color="accent" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: -SPACING.sm },
  text: { flex: 1 },
});
