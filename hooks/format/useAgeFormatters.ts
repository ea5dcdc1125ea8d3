import { useTranslation } from 'react-i18next';

import { formatPreciseMa, formatRoundedMa } from '@/utils/format/ages';
import type { RockSummary } from '@/utils/walkPackage/contentSchemas';

type AgeRange = Pick<RockSummary, 'ageBaseMa' | 'ageTopMa'>;

export interface AgeFormatters {
  /** "437 million years" */
  formatAge(ageMa: number): string;
  /** "440.5–432.9 million years ago" */
  formatAgeRange(range: AgeRange): string;
  /** "680–427 Ma" */
  formatShortAgeRange(range: AgeRange): string;
}

export function useAgeFormatters(): AgeFormatters {
  const { t } = useTranslation();
  return {
    formatAge: (ageMa) => t('age.duration', { age: formatRoundedMa(ageMa) }),
    formatAgeRange: ({ ageBaseMa, ageTopMa }) =>
      t('age.range', { older: formatPreciseMa(ageBaseMa), younger: formatPreciseMa(ageTopMa) }),
    formatShortAgeRange: ({ ageBaseMa, ageTopMa }) =>
      t('age.shortRange', {
        older: formatRoundedMa(ageBaseMa),
        younger: formatRoundedMa(ageTopMa),
      }),
  };
}
