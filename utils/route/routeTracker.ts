import { calculateDistanceM } from '@/utils/geodesy/distance';
import { clamp } from '@/utils/geodesy/interpolate';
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
  /**
   * The distance behind the furthest point reached in `direction`. It is part of `cost` until the
   * walker has regained it, so that GPS drift at rest does not accumulate.
   */
  regressionM: number;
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
const OFFSET_TOLERANCE_M = 20;
/** Exceeds the GPS drift of a stationary walker. */
const REVERSAL_COST = 40;
/** On joining, favours the earliest pass, such as the start of a loop over its finish. */
const LATER_PASS_COST = 30;
/** A jump along the route costs its length up to about this distance, and its logarithm beyond. */
const JUMP_SCALE_M = 15;

/** `matches` must be non-empty and in walking order. `track` is null for the first matched fix. */
export function updateRouteTrack(
  track: RouteTrack | null,
  position: LatLon,
  matches: RouteMatch[],
): RouteTrack {
  const movedM = track ? calculateDistanceM(track.position, position) : 0;
  const hypotheses: Hypothesis[] = [];
  matches.forEach(({ distanceAlongM, offsetM }, passIndex) => {
    for (const direction of DIRECTIONS) {
      const hypothesis = track
        ? selectCheapest(
            track.hypotheses.map((previous) =>
              extendHypothesis(previous, distanceAlongM, direction, movedM),
            ),
          )
        : createInitialHypothesis(distanceAlongM, direction, passIndex);
      hypothesis.cost += Math.max(0, offsetM - OFFSET_TOLERANCE_M);
      hypotheses.push(hypothesis);
    }
  });

  const best = selectCheapest(hypotheses);
  const bestCost = best.cost;
  for (const hypothesis of hypotheses) hypothesis.cost -= bestCost;
  return { position, best, hypotheses };
}

function createInitialHypothesis(
  distanceAlongM: number,
  direction: TravelDirection,
  passIndex: number,
): Hypothesis {
  const cost = (passIndex === 0 ? 0 : LATER_PASS_COST) + (direction === 1 ? 0 : REVERSAL_COST);
  return { distanceAlongM, direction, regressionM: 0, cost };
}

function extendHypothesis(
  previous: Hypothesis,
  distanceAlongM: number,
  direction: TravelDirection,
  movedM: number,
): Hypothesis {
  const isReversal = previous.direction !== direction;
  const advanceM = (distanceAlongM - previous.distanceAlongM) * direction;
  const walkedM = clamp(advanceM, -movedM, movedM);
  const regressionM = Math.max(0, (isReversal ? 0 : previous.regressionM) - walkedM);
  const cost =
    previous.cost +
    (regressionM - previous.regressionM) +
    (isReversal ? REVERSAL_COST : 0) +
    JUMP_SCALE_M * Math.log1p(Math.abs(advanceM - walkedM) / JUMP_SCALE_M);
  return { distanceAlongM, direction, regressionM, cost };
}

function selectCheapest(hypotheses: Hypothesis[]): Hypothesis {
  return hypotheses.reduce((cheapest, next) => (next.cost < cheapest.cost ? next : cheapest));
}
