import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/format/useFormatters';
import { useNearestPhoto } from '@/hooks/photoGuide/useNearestPhoto';
import { usePosition } from '@/hooks/position/usePosition';
import type { LocationStatus } from '@/utils/position/types';

import { PhotoChip } from './PhotoChip';

const LOCATION_OFF_STATUSES: LocationStatus[] = [
  'undetermined',
  'denied',
  'servicesOff',
  'approximate',
];
const LOCATING_STATUSES: LocationStatus[] = ['checking', 'noFix', 'stale'];

interface FollowingStatusProps {
  walkId: string;
  isFollowing: boolean;
  onResume(): void;
}

/** The only part of the photo guide that renders on every fix. */
export function FollowingStatus({
  walkId,
  isFollowing,
  onResume,
}: FollowingStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const status = usePosition((state) => state.status);
  const distanceM = useNearestPhoto(walkId, (nearestPhoto) => nearestPhoto.distanceM);

  if (LOCATION_OFF_STATUSES.includes(status)) {
    return <PhotoChip icon="crosshairs-off" label={t('photoGuide.locationOff')} />;
  }
  if (!isFollowing) {
    return <PhotoChip icon="crosshairs-gps" label={t('photoGuide.resume')} onPress={onResume} />;
  }
  if (LOCATING_STATUSES.includes(status)) {
    return <PhotoChip icon="crosshairs-question" label={t('photoGuide.locating')} />;
  }
  if (distanceM === null) {
    return <PhotoChip icon="image-off-outline" label={t('photoGuide.nothingNearby')} />;
  }
  const distance = formatDistance(distanceM).text;
  return <PhotoChip icon="crosshairs-gps" label={t('photoGuide.following', { distance })} />;
}
