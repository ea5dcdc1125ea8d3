import { calculateDistanceM } from '@/utils/geodesy/distance';
import type { LocationFix } from '@/utils/geodesy/types';

const MIN_ANCHOR_SPACING_M = 10;
const MIN_MOVEMENT_M = 20;
const MOVEMENT_WINDOW_MS = 60_000;

/**
 * The haversine length of one segment, without GPS drift at rest. Distance is summed between
 * anchors. A point becomes the next anchor when it is 10 m from the last one, and some point within
 * 60 s of it is further from that anchor than the position error can explain.
 */
export interface DistanceMeter {
  points: LocationFix[];
  timesMs: number[];
  anchors: LocationFix[];
  /** The index in `points` of the first point that is neither an anchor nor rejected. */
  candidateIndex: number;
  distanceM: number;
}

export function createDistanceMeter(firstPoint: LocationFix): DistanceMeter {
  return {
    points: [firstPoint],
    timesMs: [Date.parse(firstPoint.t)],
    anchors: [firstPoint],
    candidateIndex: 1,
    distanceM: 0,
  };
}

export function measurePoint(meter: DistanceMeter, point: LocationFix): void {
  const { points, timesMs, anchors } = meter;
  const timeMs = Date.parse(point.t);
  points.push(point);
  timesMs.push(timeMs);

  for (; meter.candidateIndex < points.length; meter.candidateIndex++) {
    const candidate = points[meter.candidateIndex];
    const candidateTimeMs = timesMs[meter.candidateIndex];
    const anchor = anchors[anchors.length - 1];
    const stepM = calculateDistanceM(anchor, candidate);
    if (stepM < MIN_ANCHOR_SPACING_M) continue;

    if (hasMovementAround(meter, anchor, candidateTimeMs)) {
      anchors.push(candidate);
      meter.distanceM += stepM;
    } else if (timeMs - candidateTimeMs <= MOVEMENT_WINDOW_MS) {
      // A later point can still confirm this candidate.
      return;
    }
  }
}

function hasMovementAround(
  { points, timesMs }: DistanceMeter,
  anchor: LocationFix,
  centerTimeMs: number,
): boolean {
  const startMs = centerTimeMs - MOVEMENT_WINDOW_MS;
  const endMs = centerTimeMs + MOVEMENT_WINDOW_MS;
  for (let index = points.length - 1; index >= 0 && timesMs[index] >= startMs; index--) {
    const point = points[index];
    const thresholdM = Math.max(MIN_MOVEMENT_M, 2 * point.accM);
    if (timesMs[index] <= endMs && calculateDistanceM(anchor, point) >= thresholdM) return true;
  }
  return false;
}
