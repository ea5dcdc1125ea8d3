import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/format/useFormatters';
import { getCompassPoint } from '@/utils/geodesy/bearing';
import type { Direction } from '@/utils/position/types';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

interface PositionFormatters {
  /** The values for a string with `{{distance}}` and `{{direction}}`. */
  formatDirection(direction: Direction): { distance: string; direction: string };
  /** "45 s ago" */
  formatFixAge(ageS: number): string;
}

export function usePositionFormatters(): PositionFormatters {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return {
    formatDirection: ({ distanceM, bearingDeg }) => ({
      distance: formatDistance(distanceM).text,
      direction: t(`compass.${getCompassPoint(bearingDeg)}`),
    }),
    formatFixAge(ageS) {
      if (ageS < SECONDS_PER_MINUTE) return t('gpsStatus.secondsAgo', { count: ageS });
      return ageS < SECONDS_PER_HOUR
        ? t('gpsStatus.minutesAgo', { count: Math.floor(ageS / SECONDS_PER_MINUTE) })
        : t('gpsStatus.hoursAgo', { count: Math.floor(ageS / SECONDS_PER_HOUR) });
    },
  };
}
