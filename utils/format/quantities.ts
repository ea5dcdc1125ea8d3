import type { UnitSystem } from '@/utils/settings/settings';

const METRES_PER_MILE = 1609.344;
export const METRES_PER_YARD = 0.9144;
const BYTES_PER_MEGABYTE = 1_000_000;

export type Unit = 'km' | 'm' | 'mi' | 'yd' | 'h' | 'kB' | 'MB' | 'GB';

/** A rounded number and the key of its unit in the `units` strings. */
export interface Quantity {
  value: string;
  unit: Unit;
}

/** Groups thousands with commas, and writes a negative number with a true minus sign. */
export function formatNumber(value: number, fractionDigits = 0): string {
  const [integerPart, fractionPart] = Math.abs(value).toFixed(fractionDigits).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  const digits = fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
  return value < 0 && /[1-9]/.test(digits) ? `−${digits}` : digits;
}

function formatWithOneDecimalBelow(value: number, limit: number): string {
  return formatNumber(value, value < limit - 0.05 ? 1 : 0);
}

/** The length of a walk or session, always in kilometres or miles. */
export function getLengthQuantity(lengthM: number, units: UnitSystem): Quantity {
  return units === 'metric'
    ? { value: formatWithOneDecimalBelow(lengthM / 1000, 100), unit: 'km' }
    : { value: formatWithOneDecimalBelow(lengthM / METRES_PER_MILE, 100), unit: 'mi' };
}

/** The distance to something, in metres or yards when it is near. */
export function getDistanceQuantity(distanceM: number, units: UnitSystem): Quantity {
  const count = units === 'metric' ? distanceM : distanceM / METRES_PER_YARD;
  const roundedCount = count < 100 ? Math.round(count) : Math.round(count / 10) * 10;
  return roundedCount < 1000
    ? { value: String(roundedCount), unit: units === 'metric' ? 'm' : 'yd' }
    : getLengthQuantity(distanceM, units);
}

/** Heights are in metres in both unit systems, as on Ordnance Survey maps. */
export function getHeightQuantity(heightM: number): Quantity {
  return { value: formatNumber(heightM), unit: 'm' };
}

/** An estimated walking time, to the nearest half hour below 10 hours. */
export function getHoursQuantity(hours: number): Quantity {
  const roundedHours = hours < 10 ? Math.max(0.5, Math.round(hours * 2) / 2) : Math.round(hours);
  return { value: String(roundedHours), unit: 'h' };
}

/** Decimal units, as the storage settings of iOS and Android show them. */
export function getBytesQuantity(byteCount: number): Quantity {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  if (megabytes >= 999.5) return { value: formatNumber(megabytes / 1000, 1), unit: 'GB' };
  if (megabytes >= 0.9995) return { value: formatWithOneDecimalBelow(megabytes, 10), unit: 'MB' };
  return { value: formatNumber(byteCount / 1000), unit: 'kB' };
}
