import { CLIMATE_RANGES, type ClimateMeasure } from '@/constants/timescale/climate';
import { formatNumber } from '@/utils/format/quantities';

import type { TimePeriod } from './timePeriod';

/** A figure whose numbers are formatted for display. */
export type ClimateEstimate =
  | { kind: 'mean'; value: string }
  | { kind: 'range'; min: string; max: string }
  | { kind: 'upperLimit'; max: string }
  | { kind: 'none' };

const CO2_ROUNDING_PPM = 5;

function formatMean(measure: ClimateMeasure, mean: number): string {
  if (measure === 'co2Ppm') {
    return formatNumber(Math.round(mean / CO2_ROUNDING_PPM) * CO2_ROUNDING_PPM);
  }
  return measure === 'seaLevelM' && mean > 0 ? `+${formatNumber(mean)}` : formatNumber(mean);
}

/** A published bound keeps all its digits: rounding would turn 0.002 into 0. */
function formatBound(bound: number): string {
  return Number.isInteger(bound) ? formatNumber(bound) : String(bound);
}

/** The rounded mean, or else the published range, or else no estimate. */
export function getClimateEstimate(period: TimePeriod, measure: ClimateMeasure): ClimateEstimate {
  const mean = period[measure];
  if (mean !== undefined) return { kind: 'mean', value: formatMean(measure, mean) };

  const range = CLIMATE_RANGES[period.id]?.[measure];
  if (!range) return { kind: 'none' };
  const max = formatBound(range.max);
  return range.min === undefined
    ? { kind: 'upperLimit', max }
    : { kind: 'range', min: formatBound(range.min), max };
}
