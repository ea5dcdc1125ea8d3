import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control; the platform's switch only displays its state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playFeedback('selection');
    onChange(!isOn);
  }

  return (
    <TouchTarget
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={handlePress}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              trackColor={{ false: colors.separator, true: colors.accent }}
              thumbColor={colors.onImage}
            />
          </View>
        }
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
