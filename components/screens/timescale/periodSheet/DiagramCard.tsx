import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

const DIAGRAM_SIZE = 84;

/** The radius of a round diagram, which leaves a margin for marks on its edge. */
export const DIAGRAM_RADIUS = 36;

interface DiagramCardProps extends PropsWithChildren {
  label: string;
  value: string;
  detail: string;
}

/** A round diagram beside its text. `children` are SVG elements centred on the origin. */
export function DiagramCard({ label, value, detail, children }: DiagramCardProps): ReactElement {
  const { colors } = useTheme();
  const origin = -DIAGRAM_SIZE / 2;
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.surface }]}>
      <Svg
        width={DIAGRAM_SIZE}
        height={DIAGRAM_SIZE}
        viewBox={`${origin} ${origin} ${DIAGRAM_SIZE} ${DIAGRAM_SIZE}`}
      >
        {children}
      </Svg>
      <View style={styles.text}>
        <AppText variant="captionStrong">{label}</AppText>
        <AppText variant="figure">{value}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1 },
});
