import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { LinkRow } from '@/components/listItems/LinkRow';
import { ListRow, type ListRowProps } from '@/components/listItems/ListRow';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

export const THUMBNAIL_SIZE = 64;

export interface RowEditingProps {
  /** Replaces the row's link with a delete button, for those who cannot swipe. */
  isEditing: boolean;
  onDelete(): void;
}

interface DeletableRowProps extends RowEditingProps, Omit<ListRowProps, 'trailing'> {
  onOpen(): void;
}

/** Opaque, because the swipe action lies behind it. */
export function DeletableRow({
  isEditing,
  onDelete,
  onOpen,
  ...rowProps
}: DeletableRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors.background }]}>
      {isEditing ? (
        <ListRow
          {...rowProps}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={t('myWalks.deleteItem', { title: rowProps.title, detail: rowProps.subtitle })}
              color="danger"
              onPress={onDelete}
              style={{ backgroundColor: colors.dangerSurface }}
            />
          }
        />
      ) : (
        <LinkRow {...rowProps} onPress={onOpen} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
});
