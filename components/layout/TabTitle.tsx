import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';

interface TabTitleProps {
  title: string;
  subtitle?: string;
}

/** The large title that scrolls with a tab's content. */
export function TabTitle({ title, subtitle }: TabTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="detail" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md },
});
