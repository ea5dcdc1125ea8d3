import type { LocationFix } from '@/utils/geodesy/types';

import { buildTrack, extendTrack, shouldStoreFix, type Track } from './track';
import type { Session, TrackPoint } from './types';

/** The open session's points in memory. */
export interface PointLog {
  /** Ordered by segment and then by time. */
  points: TrackPoint[];
  /** The accepted points that the database does not hold yet. */
  unsavedPoints: TrackPoint[];
  track: Track;
}

export function createPointLog(savedPoints: TrackPoint[]): PointLog {
  return { points: savedPoints, unsavedPoints: [], track: buildTrack(savedPoints) };
}

/** Adds the fixes that the storage rule accepts. `fixes` may be unordered, repeated or late. */
export function logFixes(log: PointLog, session: Session, fixes: LocationFix[]): void {
  const orderedFixes = [...fixes].sort(
    (first, second) => Date.parse(first.t) - Date.parse(second.t),
  );
  let hasLatePoint = false;
  for (const fix of orderedFixes) {
    const point = { ...fix, sessionId: session.id, segmentIndex: session.segmentIndex };
    const index = findInsertionIndex(log.points, point);
    if (index === null) continue;

    hasLatePoint ||= index < log.points.length;
    log.points.splice(index, 0, point);
    log.unsavedPoints.push(point);
    if (!hasLatePoint) extendTrack(log.track, point);
  }
  if (hasLatePoint) log.track = buildTrack(log.points);
}

/** Returns null when `point` must not be stored. */
function findInsertionIndex(points: TrackPoint[], point: TrackPoint): number | null {
  const timeMs = Date.parse(point.t);
  let index = points.length;
  while (index > 0 && Date.parse(points[index - 1].t) > timeMs) {
    // A fix from before the last pause must not join the current segment.
    if (points[index - 1].segmentIndex !== point.segmentIndex) return null;
    index--;
  }

  const previousPoint: TrackPoint | undefined = points[index - 1];
  const isFirstAfterResume =
    previousPoint?.segmentIndex !== point.segmentIndex && previousPoint?.t !== point.t;
  return shouldStoreFix(isFirstAfterResume ? undefined : previousPoint, point) ? index : null;
}
