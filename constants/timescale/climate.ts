import type { IntervalId } from './intervals';

export const CLIMATE_MEASURES = ['co2Ppm', 'o2Pct', 'meanTempC', 'seaLevelM'] as const;
export type ClimateMeasure = (typeof CLIMATE_MEASURES)[number];
export type ClimateValues = Record<ClimateMeasure, number>;

/** Rounded present-day values. The 0 Ma samples of the curves are pre-industrial. */
export const PRESENT_CLIMATE: ClimateValues = {
  co2Ppm: 425,
  o2Pct: 21,
  meanTempC: 15,
  seaLevelM: 0,
};

/**
 * Time-weighted means of each series' central estimate. Carbon dioxide: Judd et al. 2024 (PhanDA,
 * CC BY 4.0). Oxygen: Mills et al. 2023. Temperature: Scotese et al. 2021. Sea level, relative to
 * today: van der Meer et al. 2022. The series cover the Phanerozoic only.
 */
export const CLIMATE_MEANS: Partial<Record<IntervalId, ClimateValues>> = {
  phanerozoic: { co2Ppm: 1160, o2Pct: 22.3, meanTempC: 20.3, seaLevelM: 114 },
  paleozoic: { co2Ppm: 1446, o2Pct: 18.6, meanTempC: 18.8, seaLevelM: 86 },
  cambrian: { co2Ppm: 3260, o2Pct: 8.3, meanTempC: 23.4, seaLevelM: 58 },
  ordovician: { co2Ppm: 2135, o2Pct: 7.5, meanTempC: 17.7, seaLevelM: 83 },
  silurian: { co2Ppm: 785, o2Pct: 15.6, meanTempC: 17.1, seaLevelM: 91 },
  devonian: { co2Ppm: 1372, o2Pct: 17.1, meanTempC: 20.5, seaLevelM: 109 },
  carboniferous: { co2Ppm: 397, o2Pct: 25, meanTempC: 16.8, seaLevelM: 69 },
  permian: { co2Ppm: 565, o2Pct: 35.5, meanTempC: 16, seaLevelM: 110 },
  mesozoic: { co2Ppm: 869, o2Pct: 27.7, meanTempC: 22.7, seaLevelM: 147 },
  triassic: { co2Ppm: 921, o2Pct: 31.4, meanTempC: 25, seaLevelM: 64 },
  jurassic: { co2Ppm: 859, o2Pct: 25.5, meanTempC: 21.4, seaLevelM: 151 },
  cretaceous: { co2Ppm: 843, o2Pct: 27, meanTempC: 22.2, seaLevelM: 198 },
  cenozoic: { co2Ppm: 739, o2Pct: 23, meanTempC: 19.6, seaLevelM: 141 },
  paleogene: { co2Ppm: 877, o2Pct: 23.5, meanTempC: 21.4, seaLevelM: 183 },
  neogene: { co2Ppm: 509, o2Pct: 22, meanTempC: 16.7, seaLevelM: 69 },
  quaternary: { co2Ppm: 262, o2Pct: 21, meanTempC: 14.2, seaLevelM: 1 },
};

export interface PublishedRange {
  /** Absent where only an upper limit is published. */
  min?: number;
  max: number;
}

type ClimateRanges = Partial<Record<ClimateMeasure, PublishedRange>>;

/** Catling and Zahnle 2020. One range covers the whole eon. */
const ARCHEAN_RANGES: ClimateRanges = {
  co2Ppm: { min: 2800, max: 700_000 },
  o2Pct: { max: 0.00002 },
  meanTempC: { min: 0, max: 40 },
};

/** Chen et al. 2022, as quoted by other authors. One range covers 2,000 to 1,000 Ma. */
const MID_PROTEROZOIC_RANGES: ClimateRanges = { o2Pct: { min: 0.002, max: 2.1 } };

export const CLIMATE_RANGES: Partial<Record<IntervalId, ClimateRanges>> = {
  archean: ARCHEAN_RANGES,
  eoarchean: ARCHEAN_RANGES,
  paleoarchean: ARCHEAN_RANGES,
  mesoarchean: ARCHEAN_RANGES,
  neoarchean: ARCHEAN_RANGES,
  statherian: MID_PROTEROZOIC_RANGES,
  mesoproterozoic: MID_PROTEROZOIC_RANGES,
  calymmian: MID_PROTEROZOIC_RANGES,
  ectasian: MID_PROTEROZOIC_RANGES,
  stenian: MID_PROTEROZOIC_RANGES,
};

/** The long-term sea level series omits the glacial cycles that dominate these intervals. */
export const GLACIAL_SEA_LEVEL_INTERVALS: IntervalId[] = ['quaternary'];
