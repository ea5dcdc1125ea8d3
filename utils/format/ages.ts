import { formatNumber } from './quantities';

/** One decimal place without a trailing zero, or two significant figures below 1 Ma. */
export function formatPreciseMa(ageMa: number): string {
  if (ageMa < 1) return String(Number(ageMa.toPrecision(2)));
  return formatNumber(ageMa, 1).replace(/\.0$/, '');
}

/** Whole millions of years, except below 10 Ma, where rounding would lose the age. */
export function formatRoundedMa(ageMa: number): string {
  return ageMa < 10 ? formatPreciseMa(ageMa) : formatNumber(ageMa);
}
