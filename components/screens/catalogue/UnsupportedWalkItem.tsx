import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';

import { rowStyles, useThumbnailSize } from './rowLayout';

export function UnsupportedWalkItem({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const thumbnailSize = useThumbnailSize();
  return (
    <View accessible style={rowStyles.row}>
      <IconTile icon="cellphone-arrow-down" size={thumbnailSize} />
      <View style={rowStyles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {t('catalogue.unsupported')}
        </AppText>
      </View>
    </View>
  );
}
