import { createRockIndex, findRockUnit } from '@/utils/geology/rockIndex';
import { calculateAscentM } from '@/utils/route/ascent';
import {
  rockSummarySchema,
  type RockSummary,
  type RockUnit,
} from '@/utils/walkPackage/contentSchemas';

import type { Track } from './track';
import type { OutlineLine } from './types';

const ALTITUDE_NOISE_THRESHOLD_M = 10;
const OUTLINE_POINT_COUNT = 80;

/** Uses the distance anchors, which leaves out altitude drift at rest. Null without altitudes. */
export function calculateTrackAscentM({ segments }: Track): number | null {
  const heightSeries = segments.map(({ anchors }) => anchors.flatMap(({ altM }) => altM ?? []));
  if (heightSeries.every((heightsM) => heightsM.length === 0)) return null;
  return heightSeries.reduce(
    (sumM, heightsM) => sumM + calculateAscentM(heightsM, ALTITUDE_NOISE_THRESHOLD_M),
    0,
  );
}

/** Samples the anchors, which are evenly spaced, and keeps both ends of each segment. */
export function createTrackOutline({ segments }: Track): OutlineLine[] {
  const lines = segments.map(({ anchors }) => anchors).filter((anchors) => anchors.length > 1);
  const anchorCount = lines.reduce((sum, anchors) => sum + anchors.length, 0);
  const stride = Math.ceil(anchorCount / OUTLINE_POINT_COUNT);
  return lines.map((anchors) =>
    anchors
      .filter((_, index) => index % stride === 0 || index === anchors.length - 1)
      .map(({ lat, lon }) => [lat, lon]),
  );
}

/** Returns each rock under the track once, in order of first crossing. */
export function findRocksCrossed({ segments }: Track, rockUnits: RockUnit[]): RockSummary[] {
  const rockIndex = createRockIndex(rockUnits);
  const rocks = segments
    .flatMap(({ anchors }) => anchors)
    .flatMap((anchor) => findRockUnit(rockIndex, anchor) ?? []);
  // Parsing strips the polygon and descriptions.
  return [...new Set(rocks)].map((rock) => rockSummarySchema.parse(rock));
}
