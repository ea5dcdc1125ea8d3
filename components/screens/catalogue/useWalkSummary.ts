import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/format/useFormatters';
import type { WalkDetails } from '@/utils/walkPackage/catalogueSchema';

/** Such as "9.6 km · 6.0 mi · 3.5 h · Moderate". */
export function useWalkSummary({ distanceKm, estHours, difficulty, stages }: WalkDetails): string {
  const { t } = useTranslation();
  const { formatLength, formatAlternateLength, formatHours } = useFormatters();
  const lengthM = distanceKm * 1000;
  return [
    formatLength(lengthM).text,
    formatAlternateLength(lengthM).text,
    formatHours(estHours).text,
    t(`walk.difficulty.${difficulty}`),
    ...(stages.length > 0 ? [t('walk.stageCount', { count: stages.length })] : []),
  ].join(' · ');
}
