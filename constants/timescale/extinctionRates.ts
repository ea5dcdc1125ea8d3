import type { IntervalId } from './intervals';

export type ExtinctionRate = 'background' | 'elevated' | 'mass';

/**
 * Derived from Sepkoski's compendium of marine genera. `mass`: the interval holds one of the five
 * largest extinctions. `elevated`: at least 25% of genera are last seen in one of its stages.
 */
export const EXTINCTION_RATES: Partial<Record<IntervalId, ExtinctionRate>> = {
  phanerozoic: 'mass',
  paleozoic: 'mass',
  cambrian: 'elevated',
  ordovician: 'mass',
  silurian: 'elevated',
  devonian: 'mass',
  carboniferous: 'elevated',
  permian: 'mass',
  mesozoic: 'mass',
  triassic: 'mass',
  jurassic: 'elevated',
  cretaceous: 'mass',
  cenozoic: 'background',
  paleogene: 'background',
  neogene: 'background',
  quaternary: 'background',
};

/** Coarsely dated fossils collect in the last stage of these periods, and may inflate the rate. */
export const UNCERTAIN_EXTINCTION_INTERVALS: IntervalId[] = ['silurian', 'jurassic'];
