import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import type { MailMessage } from '@/services/MailComposer';
import { formatCoordinates } from '@/utils/format/coordinates';

import type { ProblemDraft } from './draft';

/** The user's text is concatenated, never interpolated, so that it arrives as typed. */
export function createReportMessage(
  draft: ProblemDraft,
  t: TFunction<'translation'>,
): Omit<MailMessage, 'attachmentUri'> {
  const category = t(`report.categories.${draft.category ?? 'other'}`);
  const { walkTitle, gridRef } = draft;
  const lines = [
    t('report.message.problem', { category }),
    t('report.message.walk', { walkTitle }),
    ...(gridRef === null ? [] : [t('report.message.gridRef', { gridRef })]),
    t('report.message.coordinates', { coordinates: formatCoordinates(draft) }),
    t('report.message.date', { date: format(draft.createdAt, 'd MMMM yyyy, HH:mm') }),
    '',
    draft.text.trim(),
  ];
  return {
    recipient: draft.reportEmail,
    subject: t('report.message.subject', { category, walkTitle }),
    body: lines.join('\n'),
  };
}
