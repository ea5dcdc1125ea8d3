import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/format/useFormatters';
import { useIsUpdateAvailable } from '@/hooks/walks/useIsUpdateAvailable';
import type { InstalledWalk } from '@/utils/download/types';
import { COVER_FILE } from '@/utils/walkPackage/packageLayout';

import { DeletableRow, type RowEditingProps } from './DeletableRow';
import { ImageThumbnail } from './ImageThumbnail';

export function WalkRow({
  walk,
  ...editingProps
}: RowEditingProps & { walk: InstalledWalk }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBytes } = useFormatters();
  const status = useIsUpdateAvailable(walk.walkId)
    ? t('myWalks.updateAvailable')
    : t('myWalks.version', { version: walk.installedVersion });

  return (
    <DeletableRow
      {...editingProps}
      title={walk.details.title}
      subtitle={`${formatBytes(walk.bytesOnDisk).text} · ${status}`}
      leading={<ImageThumbnail path={`${walk.directory}/${COVER_FILE}`} />}
      onOpen={() => navigation.navigate('WalkDetail', { walkId: walk.walkId })}
    />
  );
}
