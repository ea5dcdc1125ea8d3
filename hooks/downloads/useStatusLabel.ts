import { useTranslation } from 'react-i18next';

import type { WalkStatus } from '@/utils/download/walkStatus';

/** Without `percent`, the label does not change as a download progresses. */
export function useStatusLabel(
  { kind, failureReason }: WalkStatus,
  percent: number | null = null,
): string {
  const { t } = useTranslation();
  if (kind === 'downloading' && percent !== null) return t('download.progress', { percent });
  if (kind === 'failed' && failureReason === 'notEnoughStorage') {
    return t('download.notEnoughStorage');
  }
  if (kind === 'failed' && failureReason === 'filesMissing') return t('download.filesMissing');
  return t(`download.status.${kind}`);
}
