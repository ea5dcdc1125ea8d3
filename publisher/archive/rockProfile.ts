import { interpolate } from '@/utils/geodesy/interpolate';
import { createRockIndex, findRockUnit } from '@/utils/geology/rockIndex';
import { getRoutePointAt, type RouteIndex } from '@/utils/route/routeIndex';
import {
  type RockProfile,
  rockSummarySchema,
  type RockUnit,
} from '@/utils/walkPackage/contentSchemas';

import { roundTo } from '../geometry/rounding';

const ROCK_INTERVAL_M = 10;
const COARSE_ELEVATION_COUNT = 150;
/** In the catalogue, a span shorter than this share of the route is too narrow to see. */
const MIN_COARSE_SPAN_SHARE = 0.002;

/** Appends a span, or extends the last one if it has the same rock. */
function appendSpan(spans: RockProfile['spans'], rockUnitId: string | null, endM: number): void {
  const lastSpan = spans.at(-1);
  if (lastSpan?.rockUnitId === rockUnitId) {
    lastSpan.endM = endM;
  } else {
    spans.push({ rockUnitId, startM: lastSpan?.endM ?? 0, endM });
  }
}

export function createRockProfile(
  routeIndex: RouteIndex,
  heightsM: number[],
  rockUnits: RockUnit[],
): RockProfile {
  const rockIndex = createRockIndex(rockUnits);
  const lengthM = Math.round(routeIndex.lengthM);
  const crossedRocks = new Set<RockUnit>();
  const spans: RockProfile['spans'] = [];
  for (let startM = 0; startM < lengthM; startM += ROCK_INTERVAL_M) {
    const endM = Math.min(lengthM, startM + ROCK_INTERVAL_M);
    const rock = findRockUnit(rockIndex, getRoutePointAt(routeIndex, (startM + endM) / 2));
    appendSpan(spans, rock?.id ?? null, endM);
    if (rock) {
      crossedRocks.add(rock);
    }
  }
  return {
    lengthM,
    elevationsM: heightsM.map((heightM) => roundTo(heightM, 1)),
    rocks: [...crossedRocks].map((rock) => rockSummarySchema.parse(rock)),
    spans,
  };
}

function resample(values: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const offset = (index * (values.length - 1)) / (count - 1);
    return interpolate(values[Math.floor(offset)], values[Math.ceil(offset)], offset % 1);
  });
}

/** Returns the profile for the catalogue. Every rock keeps at least its first span. */
export function coarsenRockProfile(profile: RockProfile): RockProfile {
  const spans: RockProfile['spans'] = [];
  for (const { rockUnitId, startM, endM } of profile.spans) {
    const isNarrow = endM - startM < profile.lengthM * MIN_COARSE_SPAN_SHARE;
    const isAbsorbed = isNarrow && spans.some((span) => span.rockUnitId === rockUnitId);
    appendSpan(spans, isAbsorbed ? spans[spans.length - 1].rockUnitId : rockUnitId, endM);
  }
  const elevationCount = Math.min(COARSE_ELEVATION_COUNT, profile.elevationsM.length);
  const elevationsM = resample(profile.elevationsM, elevationCount).map(Math.round);
  return { ...profile, elevationsM, spans };
}
