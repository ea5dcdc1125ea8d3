import { getTestPosition } from '@/test/fixtures/testWalk';
import type { LocationFix } from '@/utils/geodesy/types';
import { buildFinishedTrack, getTrackDistanceM, shouldStoreFix } from '@/utils/recording/track';
import type { TrackPoint } from '@/utils/recording/types';

export const TRACK_START_MS = Date.parse('2027-01-09T10:00:00Z');
export const WALKING_SPEED_M_PER_S = 1.3;

export function getTimestamp(elapsedS: number) {
  return new Date(TRACK_START_MS + elapsedS * 1000).toISOString();
}

/** A point on the test route. By default its time is that of a walker who has not stopped. */
export function createPoint(
  distanceAlongM: number,
  elapsedS = distanceAlongM / WALKING_SPEED_M_PER_S,
  overrides: Partial<TrackPoint> = {},
): TrackPoint {
  return {
    sessionId: 'session',
    t: getTimestamp(elapsedS),
    ...getTestPosition(distanceAlongM),
    altM: 200,
    accM: 5,
    ...overrides,
  };
}

/** Points along the test route, both ends included. */
export function createPoints(startM: number, endM: number, stepM = 12.5) {
  const stepCount = Math.round((endM - startM) / stepM);
  return Array.from({ length: stepCount + 1 }, (_, step) => createPoint(startM + step * stepM));
}

/** Replaces the timestamps with ones that are `intervalS` apart. */
export function setFixInterval(fixes: LocationFix[], intervalS: number) {
  return fixes.map((fix, index) => ({ ...fix, t: getTimestamp(index * intervalS) }));
}

export function selectStoredPoints(fixes: LocationFix[]) {
  const points: TrackPoint[] = [];
  for (const fix of fixes) {
    if (shouldStoreFix(points.at(-1), fix)) points.push({ ...fix, sessionId: 'session' });
  }
  return points;
}

export function calculateTrackDistanceM(points: TrackPoint[]) {
  return getTrackDistanceM(buildFinishedTrack(points));
}
