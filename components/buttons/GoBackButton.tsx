import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function GoBackButton({
  variant,
}: Pick<ComponentProps<typeof IconButton>, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
