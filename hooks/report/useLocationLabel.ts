import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/utils/format/quantities';
import type { DraftLocation } from '@/utils/report/draft';

/** The grid reference, or the coordinates outside the national grid. */
export function useLocationLabel({ lat, lon, gridRef, locationOrigin }: DraftLocation): string {
  const { t } = useTranslation();
  if (locationOrigin === 'unconfirmed') return t('report.location.unconfirmedTitle');
  return (
    gridRef ??
    t('report.location.coordinates', { lat: formatNumber(lat, 5), lon: formatNumber(lon, 5) })
  );
}
