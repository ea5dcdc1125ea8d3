import { useTranslation } from 'react-i18next';

import { useSettings } from '@/context/settings/SettingsProvider';
import {
  getBytesQuantity,
  getDistanceQuantity,
  getHeightQuantity,
  getHoursQuantity,
  getLengthQuantity,
  type Quantity,
} from '@/utils/format/quantities';
import type { UnitSystem } from '@/utils/settings/settings';

/** A quantity with its translated unit. Spread it into `Figure`, or use `text` in a sentence. */
export interface FormattedQuantity {
  value: string;
  unit: string;
  text: string;
}

export interface Formatters {
  formatLength(lengthM: number): FormattedQuantity;
  /** The length in the unit system that the user did not choose. */
  formatAlternateLength(lengthM: number): FormattedQuantity;
  formatDistance(distanceM: number): FormattedQuantity;
  formatHeight(heightM: number): FormattedQuantity;
  formatHours(hours: number): FormattedQuantity;
  formatBytes(byteCount: number): FormattedQuantity;
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { units } = useSettings();
  const alternateUnits: UnitSystem = units === 'metric' ? 'imperial' : 'metric';

  function translateQuantity({ value, unit }: Quantity): FormattedQuantity {
    const unitText = t(`units.${unit}`);
    return { value, unit: unitText, text: t('units.quantity', { value, unit: unitText }) };
  }

  return {
    formatLength: (lengthM) => translateQuantity(getLengthQuantity(lengthM, units)),
    formatAlternateLength: (lengthM) =>
      translateQuantity(getLengthQuantity(lengthM, alternateUnits)),
    formatDistance: (distanceM) => translateQuantity(getDistanceQuantity(distanceM, units)),
    formatHeight: (heightM) => translateQuantity(getHeightQuantity(heightM)),
    formatHours: (hours) => translateQuantity(getHoursQuantity(hours)),
    formatBytes: (byteCount) => translateQuantity(getBytesQuantity(byteCount)),
  };
}
