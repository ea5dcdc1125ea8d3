import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icons/IconTile';
import { useTimeFormatters } from '@/hooks/recording/useTimeFormatters';
import { useLocationLabel } from '@/hooks/report/useLocationLabel';
import type { ProblemDraft } from '@/utils/report/draft';

import { DeletableRow, THUMBNAIL_SIZE, type RowEditingProps } from './DeletableRow';
import { ImageThumbnail } from './ImageThumbnail';

export function DraftRow({
  draft,
  ...editingProps
}: RowEditingProps & { draft: ProblemDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useTimeFormatters();
  const locationLabel = useLocationLabel(draft);

  return (
    <DeletableRow
      {...editingProps}
      title={draft.category ? t(`report.categories.${draft.category}`) : t('report.untitled')}
      subtitle={`${locationLabel} · ${formatDay(draft.createdAt)}`}
      leading={
        draft.photoPath ? (
          <ImageThumbnail path={draft.photoPath} />
        ) : (
          <IconTile icon="alert-outline" size={THUMBNAIL_SIZE} tone="accent" />
        )
      }
      onOpen={() => navigation.navigate('Report', { draftId: draft.id })}
    />
  );
}
