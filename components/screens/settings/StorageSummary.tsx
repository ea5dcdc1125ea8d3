import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icons/Icon';
import { LinkRow } from '@/components/listItems/LinkRow';
import { useServices } from '@/context/services/ServicesContext';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useInstalledWalks } from '@/hooks/walks/useInstalledWalks';

export function StorageSummary(): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { formatBytes } = useFormatters();
  const navigation = useNavigation();
  const installedWalks = useInstalledWalks();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      fileStore.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
    }, [fileStore]),
  );

  const used = formatBytes(installedWalks.reduce((sum, walk) => sum + walk.bytesOnDisk, 0)).text;

  return (
    <LinkRow
      leading={<Icon name="database-outline" />}
      title={t('settings.storage.walkCount', { count: installedWalks.length })}
      subtitle={
        freeBytes === null
          ? t('settings.storage.used', { used })
          : t('settings.storage.usedAndFree', { used, free: formatBytes(freeBytes).text })
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'MyWalks' })}
    />
  );
}
