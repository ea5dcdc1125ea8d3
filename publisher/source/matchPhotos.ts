import { calculateTurnDeg } from '@/utils/geodesy/bearing';
import { calculateBearingDeg, calculateDistanceM } from '@/utils/geodesy/distance';
import type { LatLon } from '@/utils/geodesy/types';
import { getRoutePointAt, type RouteIndex, type RouteMatch } from '@/utils/route/routeIndex';

import { findNearestPasses } from './routeProximity';

export interface PhotoPose extends LatLon {
  /** The direction to walk. */
  bearingDeg: number | null;
  cameraBearingDeg: number | null;
}

interface Assignment {
  match: RouteMatch;
  costM: number;
  previous: Assignment | null;
}

/** Far enough to see past a bend or GPS jitter at the photo itself. */
const BEARING_LOOKAHEAD_M = 25;
/** A camera usually faces the way of the walk, but may look back. */
const OPPOSITE_CAMERA_COST_M = 40;
/** Breaks ties in favour of the earlier pass. */
const COST_PER_METRE_ALONG = 0.0001;

export function calculateOnwardBearingDeg(routeIndex: RouteIndex, match: RouteMatch): number {
  const pointAhead = getRoutePointAt(routeIndex, match.distanceAlongM + BEARING_LOOKAHEAD_M);
  // Just before the finish or the tip of a spur, the point ahead is too near to give a direction.
  return calculateDistanceM(match, pointAhead) < BEARING_LOOKAHEAD_M / 2
    ? match.bearingDeg
    : calculateBearingDeg(match, pointAhead);
}

function isOppositeBearing(bearingDeg: number | null, routeBearingDeg: number): boolean {
  return bearingDeg !== null && Math.abs(calculateTurnDeg(bearingDeg, routeBearingDeg)) > 90;
}

/** A stated direction to walk rules out the passes that go the other way, unless all of them do. */
function listCandidatePasses(pose: PhotoPose, routeIndex: RouteIndex): RouteMatch[] {
  const passes = findNearestPasses(routeIndex, pose);
  const alignedPasses = passes.filter(
    (pass) => !isOppositeBearing(pose.bearingDeg, calculateOnwardBearingDeg(routeIndex, pass)),
  );
  return alignedPasses.length > 0 ? alignedPasses : passes;
}

function calculateMatchCostM({ cameraBearingDeg }: PhotoPose, match: RouteMatch): number {
  return (
    match.offsetM +
    (isOppositeBearing(cameraBearingDeg, match.bearingDeg) ? OPPOSITE_CAMERA_COST_M : 0) +
    match.distanceAlongM * COST_PER_METRE_ALONG
  );
}

function findCheapest(assignments: Assignment[]): Assignment {
  return assignments.reduce((best, other) => (other.costM < best.costM ? other : best));
}

/**
 * Assigns each photo to one pass of the route. Where the route passes twice, as on an out-and-back
 * spur, the Viterbi algorithm finds the assignment that least contradicts the order of `poses`.
 */
export function matchPhotosToRoute(poses: PhotoPose[], routeIndex: RouteIndex): RouteMatch[] {
  let candidates: (Assignment | null)[] = [null];
  for (const pose of poses) {
    const previousCandidates = candidates;
    candidates = listCandidatePasses(pose, routeIndex).map((match) =>
      findCheapest(
        previousCandidates.map((previous) => {
          const backtrackM = Math.max(
            0,
            (previous?.match.distanceAlongM ?? 0) - match.distanceAlongM,
          );
          const costM = (previous?.costM ?? 0) + backtrackM + calculateMatchCostM(pose, match);
          return { match, costM, previous };
        }),
      ),
    );
  }

  const finalCandidates = candidates.filter((candidate) => candidate !== null);
  const matches: RouteMatch[] = [];
  let assignment = finalCandidates.length > 0 ? findCheapest(finalCandidates) : null;
  for (; assignment; assignment = assignment.previous) {
    matches.push(assignment.match);
  }
  return matches.reverse();
}
