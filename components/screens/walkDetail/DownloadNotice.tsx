import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { STATUS_APPEARANCE } from '@/components/walk/statusAppearance';
import { useStatusLabel } from '@/hooks/downloads/useStatusLabel';
import { useWalkStatus } from '@/hooks/downloads/useWalkStatus';
import { useFormatters } from '@/hooks/format/useFormatters';
import type { WalkListing } from '@/utils/catalogue/walkListings';
import { calculatePeakInstallBytes } from '@/utils/download/installWalk';

/** Explains a failure or an available update. */
export function DownloadNotice({ listing }: { listing: WalkListing }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { details, entry } = listing;
  const status = useWalkStatus(details.walkId);
  const title = useStatusLabel(status);
  const { kind, failureReason } = status;

  if (!entry) return null;

  if (kind === 'updateAvailable') {
    const size = formatBytes(entry.packageBytes).text;
    const message = t('download.updateMessage', { version: entry.version, size });
    return <Banner {...STATUS_APPEARANCE[kind]} title={title} message={message} />;
  }
  if (!failureReason) return null;

  const reason = t(`download.failure.${failureReason}`, {
    size: formatBytes(calculatePeakInstallBytes(entry)).text,
  });
  const message =
    kind === 'updateFailed'
      ? t('download.oldVersionKept', { reason, version: details.version })
      : reason;
  return <Banner {...STATUS_APPEARANCE[kind]} title={title} message={message} />;
}
