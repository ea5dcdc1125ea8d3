import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosableHeader } from '@/components/layout/ClosableHeader';
import { useTimeSpanFormatters } from '@/hooks/timescale/useTimeSpanFormatters';
import { findIntervalById } from '@/utils/timescale/findInterval';
import type { SelfieSpot } from '@/utils/walkPackage/contentSchemas';

export function SelfieHeader({ spot }: { spot: SelfieSpot }): ReactElement {
  const { t } = useTranslation();
  const { formatSpan } = useTimeSpanFormatters();
  const navigation = useNavigation();
  const period = findIntervalById(spot.periodId);
  return (
    <ClosableHeader
      title={spot.organismName}
      subtitle={
        period && t('selfie.subtitle', { period: period.name, ageRange: formatSpan(period) })
      }
      onClose={navigation.goBack}
    />
  );
}
