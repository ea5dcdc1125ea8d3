import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/text/SectionHeading';
import { SPACING } from '@/constants/layout';

export function DetailSection({
  children,
  ...headingProps
}: PropsWithChildren<ComponentProps<typeof SectionHeading>>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
});
