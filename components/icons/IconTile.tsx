import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_TOKENS, type Tone } from '@/constants/colors/tones';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size: number;
  tone?: Tone;
  shape?: 'square' | 'circle';
}

/** An icon on a tinted square or circle. */
export function IconTile({
  icon,
  size,
  tone = 'neutral',
  shape = 'square',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = TONE_TOKENS[tone];
  const borderRadius = shape === 'circle' ? RADIUS.pill : RADIUS.sm;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={Math.max(22, size * 0.44)} color={colors[content]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
