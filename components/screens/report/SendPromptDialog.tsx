import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { Dialog } from '@/components/modals/Dialog';
import type { SendFlow } from '@/hooks/report/useSendFlow';

interface SendPromptDialogProps {
  flow: SendFlow;
  address: string;
}

/** Stays mounted under the share sheet: iOS cannot present one while a modal closes. */
export function SendPromptDialog({ flow, address }: SendPromptDialogProps): ReactNode {
  const { t } = useTranslation();
  if (flow.prompt === null) return null;

  const { icon, confirm, decline } = {
    noMailApp: {
      icon: 'email-off-outline' as const,
      confirm: { label: t('report.noMailApp.share'), onPress: flow.shareText },
      decline: { label: t('common.notNow'), onPress: flow.keepDraft },
    },
    sharePhoto: {
      icon: 'image-outline' as const,
      confirm: { label: t('report.sharePhoto.share'), onPress: flow.sharePhoto },
      decline: { label: t('report.sharePhoto.skip'), onPress: flow.skipPhoto },
    },
    confirmSent: {
      icon: 'email-fast-outline' as const,
      confirm: { label: t('report.confirmSent.yes'), onPress: flow.confirmSent },
      decline: { label: t('report.confirmSent.no'), onPress: flow.keepDraft },
    },
  }[flow.prompt];

  return (
    <Dialog
      icon={icon}
      title={t(`report.${flow.prompt}.title`)}
      message={t(`report.${flow.prompt}.message`, { address })}
      onDismiss={flow.keepDraft}
    >
      <Button {...confirm} isBusy={flow.isBusy} />
      <Button {...decline} variant="secondary" />
    </Dialog>
  );
}
