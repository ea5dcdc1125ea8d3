import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftManager } from '@/context/reports/ReportsProvider';
import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import type { ProblemDraft } from '@/utils/report/draft';
import { createReportMessage } from '@/utils/report/message';

export type SendPrompt = 'noMailApp' | 'sharePhoto' | 'confirmSent';

export interface SendFlow {
  prompt: SendPrompt | null;
  isBusy: boolean;
  composeMail(): void;
  shareText(): void;
  sharePhoto(): void;
  skipPhoto(): void;
  confirmSent(): void;
  keepDraft(): void;
}

/** The draft is deleted only when the composer or the user says that the report was sent. */
export function useSendFlow(draft: ProblemDraft, onSent: () => void): SendFlow {
  const { t } = useTranslation();
  const { fileStore, haptics, mailComposer, shareSheet } = useServices();
  const { deleteSentDraft } = useDraftManager();
  const showToast = useShowToast();
  const [prompt, setPrompt] = useState<SendPrompt | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const attachmentUri = draft.photoPath ? fileStore.getFileUri(draft.photoPath) : undefined;

  function showFailure(message: string): null {
    showToast({ icon: 'alert-circle-outline', message });
    return null;
  }

  /** Runs one step, then shows the prompt that it resolves with. */
  function runStep(step: () => Promise<SendPrompt | null>): void {
    if (isBusy) return;
    setIsBusy(true);
    void step()
      .catch(() => showFailure(t('report.sendFailed')))
      .then((nextPrompt) => {
        setPrompt(nextPrompt);
        setIsBusy(false);
      });
  }

  async function keepDraft(): Promise<null> {
    showToast({ icon: 'content-save-outline', message: t('report.kept') });
    return null;
  }

  function completeReport(): Promise<null> {
    return deleteSentDraft(draft).then(
      () => {
        haptics.playFeedback('success');
        showToast({ icon: 'check-circle-outline', message: t('report.sent') });
        onSent();
        return null;
      },
      () => showFailure(t('report.deleteFailed')),
    );
  }

  async function composeMail(): Promise<SendPrompt | null> {
    if (!(await mailComposer.isAvailable())) return 'noMailApp';
    const message = { ...createReportMessage(draft, t), attachmentUri };
    const outcome = await mailComposer.composeMessage(message);
    if (outcome === 'unknown') return 'confirmSent';
    return outcome === 'sent' ? completeReport() : keepDraft();
  }

  async function shareText(): Promise<SendPrompt> {
    const { recipient, subject, body } = createReportMessage(draft, t);
    const text = `${t('report.message.to', { address: recipient })}\n\n${body}`;
    await shareSheet.shareText({ text, subject, attachmentUri });
    return attachmentUri && !shareSheet.canAttachFileToText ? 'sharePhoto' : 'confirmSent';
  }

  async function sharePhoto(): Promise<SendPrompt> {
    if (attachmentUri) {
      const dialogTitle = t('report.sharePhoto.share');
      await shareSheet.shareFile({ uri: attachmentUri, mimeType: 'image/jpeg', dialogTitle });
    }
    return 'confirmSent';
  }

  return {
    prompt,
    isBusy,
    composeMail: () => runStep(composeMail),
    shareText: () => runStep(shareText),
    sharePhoto: () => runStep(sharePhoto),
    skipPhoto: () => setPrompt('confirmSent'),
    confirmSent: () => runStep(completeReport),
    keepDraft: () => runStep(keepDraft),
  };
}
