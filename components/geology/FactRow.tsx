import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

interface FactRowProps {
  icon: IconName;
  label: string;
  text: string;
}

/** An icon beside a paragraph that starts with a bold label. */
export function FactRow({ icon, label, text }: FactRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color={colors.secondaryText} />
      <AppText color="secondaryText" style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText> {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1 },
});
