import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { DeleteDialog } from '@/components/modals/DeleteDialog';
import { Dialog } from '@/components/modals/Dialog';
import { useWalkLibrary } from '@/context/downloads/DownloadsProvider';
import { useShowToast } from '@/context/toast/ToastProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useFinishSession } from '@/hooks/recording/useFinishSession';
import { useOpenSessionWalkId } from '@/hooks/recording/useOpenSession';
import { useInstalledWalk } from '@/hooks/walks/useInstalledWalks';

interface DeleteWalkDialogProps {
  walkId: string;
  onClose(): void;
}

/** Confirms and performs the deletion of an installed walk, finishing its open session first. */
export function DeleteWalkDialog({ walkId, onClose }: DeleteWalkDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { deleteWalk } = useWalkLibrary();
  const showToast = useShowToast();
  const finishSession = useFinishSession();
  const hasOpenSession = useOpenSessionWalkId() === walkId;
  const installedWalk = useInstalledWalk(walkId);
  if (!installedWalk) return null;

  async function handleDelete(): Promise<void> {
    onClose();
    try {
      if (hasOpenSession) await finishSession();
      await deleteWalk(walkId);
    } catch {
      showToast({
        icon: 'alert-circle-outline',
        message: t('walk.delete.failed'),
        detail: t('walk.delete.failedDetail'),
      });
    }
  }

  const { title } = installedWalk.details;
  if (hasOpenSession) {
    return (
      <Dialog
        icon="record-circle-outline"
        tone="danger"
        title={t('walk.delete.openSessionTitle')}
        message={t('walk.delete.openSessionMessage', { title })}
        onDismiss={onClose}
      >
        <Button
          variant="destructive"
          label={t('walk.delete.finishAndDelete')}
          onPress={handleDelete}
        />
        <Button variant="secondary" label={t('common.keep')} onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <DeleteDialog
      title={t('walk.delete.title', { title })}
      message={t('walk.delete.message', { size: formatBytes(installedWalk.bytesOnDisk).text })}
      onDelete={handleDelete}
      onCancel={onClose}
    />
  );
}
