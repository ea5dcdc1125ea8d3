import { calculateDistanceM } from '@/utils/geodesy/distance';
import { isUsableFix } from '@/utils/geodesy/fixQuality';
import type { LocationFix } from '@/utils/geodesy/types';

import { createDistanceMeter, measurePoint, type DistanceMeter } from './distanceMeter';
import { drawStep } from './trackChunks';
import type { TrackChunk, TrackPoint } from './types';

const MIN_POINT_SPACING_M = 10;
const MAX_POINT_INTERVAL_MS = 30_000;

/** Outliers are detected by distance and not by speed, so that a fast replay records in full. */
const MIN_JUMP_M = 500;
const MAX_FOOT_SPEED_M_PER_S = 5;

/** What is drawn and measured of a session's points. It is built one point at a time. */
export interface Track {
  /** One for each segment that has a point. Their `points` exclude outliers. */
  segments: DistanceMeter[];
  chunks: TrackChunk[];
  segmentIndex: number | null;
  /** A point after a jump, withheld until the next point shows whether it is an outlier. */
  unconfirmedPoint: TrackPoint | null;
}

/** A receiver without a position can report 0, 0. */
function hasPosition({ lat, lon }: LocationFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

function calculateIntervalMs(from: LocationFix, to: LocationFix): number {
  return Date.parse(to.t) - Date.parse(from.t);
}

/** True for a usable fix that follows `previousPoint` by at least 10 m or at least 30 s. */
export function shouldStoreFix(previousPoint: TrackPoint | undefined, fix: LocationFix): boolean {
  if (!isUsableFix(fix) || !hasPosition(fix)) return false;
  if (!previousPoint) return true;
  const intervalMs = calculateIntervalMs(previousPoint, fix);
  return (
    intervalMs >= MAX_POINT_INTERVAL_MS ||
    (intervalMs >= 0 && calculateDistanceM(previousPoint, fix) >= MIN_POINT_SPACING_M)
  );
}

/** The sum of haversine lengths within each segment, without outliers and drift at rest. */
export function getTrackDistanceM({ segments }: Track): number {
  return segments.reduce((sumM, segment) => sumM + segment.distanceM, 0);
}

/** `points` must be ordered by segment and then by time. */
export function buildTrack(points: TrackPoint[]): Track {
  const track: Track = { segments: [], chunks: [], segmentIndex: null, unconfirmedPoint: null };
  for (const point of points) extendTrack(track, point);
  return track;
}

/** As `buildTrack`, for a session that will receive no more points. */
export function buildFinishedTrack(points: TrackPoint[]): Track {
  const track = buildTrack(points);
  closeSegment(track);
  return track;
}

/** Appends `point` in amortised constant time. */
export function extendTrack(track: Track, point: TrackPoint): void {
  if (!isUsableFix(point) || !hasPosition(point)) return;
  const { segmentIndex = 0 } = point;
  if (segmentIndex !== track.segmentIndex) {
    closeSegment(track);
    track.segmentIndex = segmentIndex;
    track.segments.push(createDistanceMeter(point));
    return;
  }

  if (track.unconfirmedPoint) resolveJump(track, track.unconfirmedPoint, point);
  const isJump = calculateDistanceM(getLastPoint(track), point) > MIN_JUMP_M;
  track.unconfirmedPoint = isJump ? point : null;
  if (!isJump) acceptPoint(track, point);
}

function getLastSegment({ segments }: Track): DistanceMeter {
  return segments[segments.length - 1];
}

function getLastPoint(track: Track): LocationFix {
  const { points } = getLastSegment(track);
  return points[points.length - 1];
}

function acceptPoint(track: Track, point: LocationFix): void {
  drawStep(track.chunks, getLastPoint(track), point);
  measurePoint(getLastSegment(track), point);
}

function resolveJump(track: Track, jumpPoint: TrackPoint, nextPoint: TrackPoint): void {
  const onwardM = calculateDistanceM(jumpPoint, nextPoint);
  const hasReturned = calculateDistanceM(getLastPoint(track), nextPoint) < onwardM;
  if (hasReturned) return;

  const isFirstPointOutlier = getLastSegment(track).points.length === 1 && onwardM <= MIN_JUMP_M;
  if (isFirstPointOutlier) {
    track.segments[track.segments.length - 1] = createDistanceMeter(jumpPoint);
  } else {
    acceptPoint(track, jumpPoint);
  }
}

/** No point can confirm a jump at the end of a segment, so it counts only if it was walkable. */
function closeSegment(track: Track): void {
  const { unconfirmedPoint } = track;
  if (!unconfirmedPoint) return;
  track.unconfirmedPoint = null;
  const lastPoint = getLastPoint(track);
  const reachM = (calculateIntervalMs(lastPoint, unconfirmedPoint) / 1000) * MAX_FOOT_SPEED_M_PER_S;
  if (calculateDistanceM(lastPoint, unconfirmedPoint) <= reachM) {
    acceptPoint(track, unconfirmedPoint);
  }
}
