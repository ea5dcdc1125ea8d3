import { useTranslation } from 'react-i18next';

import { formatCoordinates } from '@/utils/format/coordinates';
import type { DraftLocation } from '@/utils/report/draft';

/** The grid reference, or the coordinates outside the national grid. */
export function useLocationLabel(location: DraftLocation): string {
  const { t } = useTranslation();
  if (location.locationOrigin === 'unconfirmed') return t('report.location.unconfirmedTitle');
  return location.gridRef ?? formatCoordinates(location);
}
