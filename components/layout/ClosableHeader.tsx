import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';

interface ClosableHeaderProps extends PropsWithChildren {
  title?: string;
  titleVariant?: 'title' | 'heading';
  subtitle?: string;
  onClose(): void;
}

/** The header of a view that covers another. `children` are buttons before the close button. */
export function ClosableHeader({
  title,
  titleVariant = 'heading',
  subtitle,
  onClose,
  children,
}: ClosableHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText
          variant={titleVariant}
          role="heading"
          isCompact
          numberOfLines={titleVariant === 'title' ? 1 : 2}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText" isCompact>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
