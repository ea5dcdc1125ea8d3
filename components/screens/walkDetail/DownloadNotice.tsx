import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { STATUS_APPEARANCE } from '@/components/walk/statusAppearance';
import { useWalkLibrary } from '@/context/downloads/DownloadsProvider';
import { useStatusLabel } from '@/hooks/downloads/useStatusLabel';
import { useWalkStatus } from '@/hooks/downloads/useWalkStatus';
import { useFormatters } from '@/hooks/format/useFormatters';
import type { WalkListing } from '@/utils/catalogue/walkListings';
import { calculatePeakInstallBytes } from '@/utils/download/installWalk';

interface DownloadNoticeProps {
  listing: WalkListing;
  /** True when the walk is installed and its files cannot be read. */
  isUnreadable: boolean;
}

/** Explains a failure, an available update or unreadable files. */
export function DownloadNotice({ listing, isUnreadable }: DownloadNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { startDownload } = useWalkLibrary();
  const { details, entry } = listing;
  const status = useWalkStatus(details.walkId);
  const title = useStatusLabel(status);
  const { kind, failureReason } = status;

  if (isUnreadable && kind === 'downloaded') {
    return (
      <Banner
        {...STATUS_APPEARANCE.failed}
        title={t('walk.unreadable.title')}
        message={t('walk.unreadable.message')}
        action={entry && { label: t('common.retry'), onPress: () => startDownload(entry) }}
      />
    );
  }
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
  const isOldVersionUsable = kind === 'updateFailed' && !isUnreadable;
  const message = isOldVersionUsable
    ? t('download.oldVersionKept', { reason, version: details.version })
    : reason;
  return <Banner {...STATUS_APPEARANCE[kind]} title={title} message={message} />;
}
