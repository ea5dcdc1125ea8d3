import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '@/components/modals/DeleteDialog';
import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import { removeGpxFiles } from '@/utils/recording/gpx';
import type { Session } from '@/utils/recording/types';

interface DeleteSessionDialogProps {
  session: Session;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteSessionDialog({
  session,
  onClose,
  onDeleted,
}: DeleteSessionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore, recorder } = useServices();
  const showToast = useShowToast();

  function deleteSession(): void {
    onClose();
    removeGpxFiles(fileStore)
      .then(() => recorder.deleteSession(session.id))
      .then(onDeleted, () =>
        showToast({ icon: 'alert-circle-outline', message: t('session.deleteFailed') }),
      );
  }

  return (
    <DeleteDialog
      title={t('session.confirmDelete.title')}
      message={t('session.confirmDelete.message', { walkTitle: session.walkTitle })}
      onDelete={deleteSession}
      onCancel={onClose}
    />
  );
}
