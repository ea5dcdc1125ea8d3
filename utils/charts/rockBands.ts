import type { RockProfile, RockSummary } from '@/utils/walkPackage/contentSchemas';

export interface DistanceRange {
  startM: number;
  endM: number;
}

export interface RockBand {
  /** Null where no geology is mapped. */
  rock: RockSummary | null;
  /** From 0 at the start of the range to 1 at its end. */
  startRatio: number;
  endRatio: number;
}

/** Returns the spans within `range`. One narrower than `minRatio` extends the band before it. */
export function getRockBands(profile: RockProfile, range: DistanceRange, minRatio = 0): RockBand[] {
  const rangeLengthM = range.endM - range.startM;
  const bands: RockBand[] = [];
  for (const span of profile.spans) {
    const startRatio = Math.max(0, (span.startM - range.startM) / rangeLengthM);
    const endRatio = Math.min(1, (span.endM - range.startM) / rangeLengthM);
    if (endRatio <= startRatio) continue;
    const rock = profile.rocks.find(({ id }) => id === span.rockUnitId) ?? null;
    const previousBand = bands.at(-1);
    if (previousBand && (previousBand.rock === rock || endRatio - startRatio < minRatio)) {
      previousBand.endRatio = endRatio;
    } else {
      bands.push({ rock, startRatio, endRatio });
    }
  }
  return bands;
}

export function findRockBand(bands: RockBand[], ratio: number): RockBand | undefined {
  return bands.find((band) => ratio < band.endRatio) ?? bands.at(-1);
}
