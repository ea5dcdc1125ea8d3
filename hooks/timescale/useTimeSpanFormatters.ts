import { useTranslation } from 'react-i18next';

import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import { formatRoundedMa } from '@/utils/format/ages';

interface TimeSpan {
  startMa: number;
  endMa: number;
}

interface TimeSpanFormatters {
  /** "443–420 million years ago" */
  formatSpan(span: TimeSpan): string;
  /** "443–420 Ma", or "430 Ma" for a span without a duration. */
  formatShortSpan(span: TimeSpan): string;
}

export function useTimeSpanFormatters(): TimeSpanFormatters {
  const { t } = useTranslation();
  const { formatShortAgeRange } = useAgeFormatters();
  return {
    formatSpan: ({ startMa, endMa }) =>
      endMa === 0
        ? t('timescale.rangeToToday', { age: formatRoundedMa(startMa) })
        : t('age.range', { older: formatRoundedMa(startMa), younger: formatRoundedMa(endMa) }),
    formatShortSpan: ({ startMa, endMa }) => {
      const age = formatRoundedMa(startMa);
      if (startMa === endMa) return t('timescale.age', { age });
      if (endMa === 0) return t('timescale.shortRangeToToday', { age });
      return formatShortAgeRange({ ageBaseMa: startMa, ageTopMa: endMa });
    },
  };
}
