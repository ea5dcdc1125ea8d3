import type { ReactElement } from 'react';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon } from '@/components/icons/Icon';
import { useTheme } from '@/context/theme/ThemeProvider';

import { ListRow, type ListRowProps } from './ListRow';

interface LinkRowProps extends Omit<ListRowProps, 'trailing'> {
  onPress(): void;
}

/** A row that opens another screen. */
export function LinkRow({ onPress, ...rowProps }: LinkRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchTarget onPress={() => onPress()}>
      <ListRow
        {...rowProps}
        trailing={<Icon name="chevron-right" color={colors.secondaryText} />}
      />
    </TouchTarget>
  );
}
