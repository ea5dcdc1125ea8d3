import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';

import { Dialog } from './Dialog';

interface DeleteDialogProps {
  title: string;
  message: string;
  onDelete(): void;
  onCancel(): void;
}

export function DeleteDialog({
  title,
  message,
  onDelete,
  onCancel,
}: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="trash-can-outline"
      tone="danger"
      title={title}
      message={message}
      onDismiss={onCancel}
    >
      <Button variant="destructive" label={t('common.delete')} onPress={onDelete} />
      <Button variant="secondary" label={t('common.keep')} onPress={onCancel} />
    </Dialog>
  );
}
