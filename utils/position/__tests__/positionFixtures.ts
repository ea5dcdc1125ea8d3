import { createRandom } from '@/dev/sample/random';
import { calculateBoundingBox, expandBoundingBox } from '@/utils/geodesy/boundingBox';
import { calculateDestination } from '@/utils/geodesy/distance';
import type { LatLon, LocationFix } from '@/utils/geodesy/types';
import { getRoutePointAt } from '@/utils/route/routeIndex';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

import { resolveWalkPosition } from '../resolveWalkPosition';
import type { WalkPosition } from '../types';
import { getWalkSpatialIndex } from '../walkSpatialIndex';

const ORIGIN = { lat: 52.1, lon: -2.34 };
const WALKING_SPEED_M_PER_S = 1.3;

/** Returns the position at the given offsets from a fixed origin in the Malvern Hills. */
export function getPosition(eastM: number, northM: number): LatLon {
  return calculateDestination(calculateDestination(ORIGIN, 90, eastM), 0, northM);
}

export function createPath(...offsetsM: [eastM: number, northM: number][]): LatLon[] {
  return offsetsM.map(([eastM, northM]) => getPosition(eastM, northM));
}

export function createFix(position: LatLon, accM = 5): LocationFix {
  return { t: '2026-05-01T09:00:00.000Z', lat: position.lat, lon: position.lon, altM: 200, accM };
}

export function createRectangle(westM: number, southM: number, eastM: number, northM: number) {
  const corners = createPath([westM, southM], [eastM, southM], [eastM, northM], [westM, northM]);
  return [...corners, corners[0]].map(({ lat, lon }) => [lon, lat]);
}

export function createRock(id: string, ...rings: number[][][]) {
  return { id, polygon: { type: 'Polygon', coordinates: rings } };
}

/** Creates the parts of a walk that position logic reads. */
export function createWalk(path: LatLon[], { walkId = 'test-walk', stages = [], ...content } = {}) {
  const bbox = calculateBoundingBox(path);
  return {
    manifest: { details: { walkId, bbox, stages }, map: { bounds: expandBoundingBox(bbox, 1000) } },
    routeLines: [{ coords: path.map(({ lat, lon }) => [lat, lon]) }],
    waypoints: [],
    rockUnits: [],
    photos: [],
    selfieSpots: [],
    ...content,
  } as PackageData;
}

/** Returns one fix a second at walking pace, between two distances along the route. */
export function createRouteFixes(walk: PackageData, fromM: number, toM: number): LocationFix[] {
  const { routeIndex } = getWalkSpatialIndex(walk);
  const stepCount = Math.ceil(Math.abs(toM - fromM) / WALKING_SPEED_M_PER_S);
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    createFix(getRoutePointAt(routeIndex, fromM + ((toM - fromM) * step) / stepCount)),
  );
}

/** Adds a Gauss-Markov error of 5 m RMS on each axis, with a correlation time of 60 fixes. */
export function addDrift(fixes: LocationFix[], seed: number): LocationFix[] {
  const random = createRandom(seed);
  const sampleErrorM = () =>
    5 *
    Math.sqrt(-2 * Math.log(1 - random.getFraction())) *
    Math.cos(2 * Math.PI * random.getFraction());
  const correlation = Math.exp(-1 / 60);
  let errorsM = [sampleErrorM(), sampleErrorM()];
  return fixes.map((fix) => {
    errorsM = errorsM.map(
      (errorM) => correlation * errorM + Math.sqrt(1 - correlation ** 2) * sampleErrorM(),
    );
    return createFix(
      calculateDestination(calculateDestination(fix, 90, errorsM[0]), 0, errorsM[1]),
    );
  });
}

export function replayFixes(walk: PackageData, fixes: LocationFix[]): WalkPosition[] {
  const index = getWalkSpatialIndex(walk);
  let position: WalkPosition | null = null;
  return fixes.map((fix) => (position = resolveWalkPosition(index, fix, position)));
}

export function resolveLastFix(walk: PackageData, fixes: LocationFix[]): WalkPosition {
  return replayFixes(walk, fixes)[fixes.length - 1];
}

export function repeatFix(fix: LocationFix, count: number): LocationFix[] {
  return Array(count).fill(fix);
}

/** Returns the largest change in the distance to go between consecutive positions. */
export function calculateLargestJumpM(positions: WalkPosition[]): number {
  const remainingM = positions.map(({ progress }) => progress.remainingM);
  return Math.max(
    ...remainingM.slice(1).map((value, index) => Math.abs(value - remainingM[index])),
  );
}
