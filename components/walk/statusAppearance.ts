import type { IconName } from '@/components/icons/Icon';
import type { Tone } from '@/constants/colors/tones';
import type { WalkStatusKind } from '@/utils/download/walkStatus';

export const STATUS_APPEARANCE: Record<WalkStatusKind, { icon: IconName; tone: Tone }> = {
  notDownloaded: { icon: 'download', tone: 'neutral' },
  queued: { icon: 'clock-outline', tone: 'accent' },
  waitingForWifi: { icon: 'wifi', tone: 'accent' },
  downloading: { icon: 'progress-download', tone: 'accent' },
  unpacking: { icon: 'package-variant', tone: 'accent' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  downloaded: { icon: 'check-circle', tone: 'success' },
  updateAvailable: { icon: 'update', tone: 'accent' },
  updateFailed: { icon: 'alert-circle-outline', tone: 'danger' },
};
