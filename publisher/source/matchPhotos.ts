import { calculateTurnDeg } from '@/utils/geodesy/bearing';
import type { LatLon } from '@/utils/geodesy/types';
import type { RouteIndex, RouteMatch } from '@/utils/route/routeIndex';

import { findNearestPasses } from './routeProximity';

export interface PhotoPose extends LatLon {
  /** The direction to walk or, failing that, of the camera. */
  bearingDeg: number | null;
}

interface Assignment {
  match: RouteMatch;
  costM: number;
  previous: Assignment | null;
}

const OPPOSITE_DIRECTION_COST_M = 40;
/** Breaks ties in favour of the earlier pass. */
const COST_PER_METRE_ALONG = 0.0001;

function calculateMatchCostM({ bearingDeg }: PhotoPose, match: RouteMatch): number {
  const isOpposite =
    bearingDeg !== null && Math.abs(calculateTurnDeg(bearingDeg, match.bearingDeg)) > 90;
  return (
    match.offsetM +
    (isOpposite ? OPPOSITE_DIRECTION_COST_M : 0) +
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
    candidates = findNearestPasses(routeIndex, pose).map((match) =>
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
