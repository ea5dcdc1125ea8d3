import { calculateDistanceM } from '@/utils/geodesy/distance';
import type { LatLon } from '@/utils/geodesy/types';

import type { RouteMatch } from './routeIndex';

// Where a route passes one position twice, the nearest point does not identify the pass. This is a
// Viterbi map matcher: it keeps the cheapest explanation of all fixes so far for each pass and each
// direction of travel. Costs are in metres of movement that the explanation leaves unexplained.

/** 1 follows the route from start to finish; -1 walks it backwards. */
export type TravelDirection = 1 | -1;

export interface Hypothesis {
  distanceAlongM: number;
  direction: TravelDirection;
  /** Relative to the best hypothesis. */
  cost: number;
}

export interface RouteTrack {
  /** The last position that matched the route. */
  position: LatLon;
  best: Hypothesis;
  hypotheses: Hypothesis[];
}

const DIRECTIONS: TravelDirection[] = [1, -1];
/** Smaller offsets are free, so that a persistent GPS bias cannot favour a parallel pass. */
const OFFSET_TOLERANCE_M = 15;
/** Exceeds the GPS drift of a stationary walker. */
const REVERSAL_COST = 25;
/** Unexplained movement costs its length up to about this distance, and its logarithm beyond. */
const JUMP_SCALE_M = 15;
const INITIAL_BACKWARD_COST = 10;
/** Breaks a tie on joining in favour of the earliest pass, such as the start of a loop. */
const INITIAL_COST_PER_PASS = 1;

/** `matches` must be non-empty and in walking order. `track` is null for the first matched fix. */
export function updateRouteTrack(
  track: RouteTrack | null,
  position: LatLon,
  matches: RouteMatch[],
): RouteTrack {
  const movedM = track ? calculateDistanceM(track.position, position) : 0;
  const hypotheses: Hypothesis[] = [];
  matches.forEach(({ distanceAlongM, offsetM }, passIndex) => {
    const offsetCost = Math.max(0, offsetM - OFFSET_TOLERANCE_M);
    for (const direction of DIRECTIONS) {
      const pathCost = track
        ? calculateCheapestPathCost(track.hypotheses, distanceAlongM, direction, movedM)
        : passIndex * INITIAL_COST_PER_PASS + (direction === 1 ? 0 : INITIAL_BACKWARD_COST);
      hypotheses.push({ distanceAlongM, direction, cost: pathCost + offsetCost });
    }
  });

  const best = hypotheses.reduce((cheapest, next) => (next.cost < cheapest.cost ? next : cheapest));
  const bestCost = best.cost;
  for (const hypothesis of hypotheses) hypothesis.cost -= bestCost;
  return { position, best, hypotheses };
}

function calculateCheapestPathCost(
  previousHypotheses: Hypothesis[],
  distanceAlongM: number,
  direction: TravelDirection,
  movedM: number,
): number {
  let cheapestCost = Infinity;
  for (const previous of previousHypotheses) {
    const advanceM = (distanceAlongM - previous.distanceAlongM) * direction;
    const unexplainedM = Math.max(0, -advanceM) + Math.max(0, Math.abs(advanceM) - movedM);
    const cost =
      previous.cost +
      (previous.direction === direction ? 0 : REVERSAL_COST) +
      JUMP_SCALE_M * Math.log1p(unexplainedM / JUMP_SCALE_M);
    if (cost < cheapestCost) cheapestCost = cost;
  }
  return cheapestCost;
}
