import type { IntervalId } from './intervals';

export const PRESENT_LATITUDE_DEG = 52;

/** Older latitudes use the poles of Baltica as a proxy, and are less certain. */
export const RELIABLE_LATITUDE_LIMIT_MA = 320;

/**
 * The latitude of 52.1° N, 2.3° W near the middle of each period, from the poles of Torsvik et al.
 * 2012. Negative is south. Before the Silurian, England lay on a plate that they do not cover.
 */
export const PALAEOLATITUDES_DEG: Partial<Record<IntervalId, number>> = {
  silurian: -18,
  devonian: -35,
  carboniferous: -16,
  permian: 11,
  triassic: 21,
  jurassic: 35,
  cretaceous: 44,
  paleogene: 43,
  neogene: 49,
  quaternary: 52,
};
