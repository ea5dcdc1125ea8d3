import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '@/components/modals/DeleteDialog';
import { useDraftManager } from '@/context/reports/ReportsProvider';
import { useShowToast } from '@/context/toast/ToastProvider';

interface DeleteDraftDialogProps {
  draftId: string;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteDraftDialog({
  draftId,
  onClose,
  onDeleted,
}: DeleteDraftDialogProps): ReactElement {
  const { t } = useTranslation();
  const { deleteDraft } = useDraftManager();
  const showToast = useShowToast();

  function handleDelete(): void {
    onClose();
    deleteDraft(draftId).then(onDeleted, () =>
      showToast({ icon: 'alert-circle-outline', message: t('report.deleteFailed') }),
    );
  }

  return (
    <DeleteDialog
      title={t('report.confirmDelete.title')}
      message={t('report.confirmDelete.message')}
      onDelete={handleDelete}
      onCancel={onClose}
    />
  );
}
