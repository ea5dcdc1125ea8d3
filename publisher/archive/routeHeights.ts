import { join } from 'node:path';

import { clamp, interpolate } from '@/utils/geodesy/interpolate';
import { findLastIndexAtMost } from '@/utils/route/binarySearch';

import type { IssueLog } from '../IssueLog';
import type { WalkSource } from '../source/readWalk';
import { sampleHeight, type TerrainModel } from '../terrain/terrainModel';
import { sampleRoute } from './routeLines';

const SAMPLE_INTERVAL_M = 25;
const MAX_INTERVAL_COUNT = 4000;

/** Interpolates the GPX file's own heights. Returns null if it has fewer than two. */
function interpolateGpxHeights(walk: WalkSource, distancesM: number[]): number[] | null {
  const knownPoints = walk.routePoints.flatMap(({ heightM }, index) =>
    heightM === null ? [] : [{ heightM, distanceM: walk.routeIndex.distancesAlongM[index] }],
  );
  if (knownPoints.length < 2) {
    return null;
  }
  const knownDistancesM = knownPoints.map(({ distanceM }) => distanceM);
  return distancesM.map((distanceM) => {
    const index = clamp(findLastIndexAtMost(knownDistancesM, distanceM), 0, knownPoints.length - 2);
    const [start, end] = [knownPoints[index], knownPoints[index + 1]];
    const fraction = (distanceM - start.distanceM) / (end.distanceM - start.distanceM);
    return interpolate(start.heightM, end.heightM, clamp(fraction, 0, 1));
  });
}

/** Returns heights at equal intervals along the route, from the terrain or else the GPX file. */
export function sampleRouteHeights(
  walk: WalkSource,
  terrain: TerrainModel | null,
  log: IssueLog,
): number[] {
  const location = { path: join(walk.directory, 'route.gpx') };
  const intervalCount = Math.ceil(walk.routeIndex.lengthM / SAMPLE_INTERVAL_M);
  const points = sampleRoute(walk.routeIndex, Math.min(intervalCount, MAX_INTERVAL_COUNT));
  const samples = terrain ? points.map((point) => sampleHeight(terrain, point)) : [];
  if (samples.some(({ hasData }) => hasData)) {
    const gapShare = samples.filter(({ hasData }) => !hasData).length / samples.length;
    if (gapShare > 0) {
      log.addWarning(
        location,
        `terrain.tif has no heights for ${Math.ceil(gapShare * 100)}% of the route, so they are estimated.`,
      );
    }
    return samples.map(({ heightM }) => heightM);
  }

  const gpxHeightsM = interpolateGpxHeights(
    walk,
    points.map((point) => point.distanceAlongM),
  );
  log.addWarning(
    location,
    `No terrain.tif covers the route, so ${gpxHeightsM ? 'its heights come from this file' : 'it is shown as level'}.`,
  );
  return gpxHeightsM ?? points.map(() => 0);
}
