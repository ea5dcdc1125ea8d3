import type { RouteEvent, WalkContext } from './types';

const PLAIN_VIEW_CANDIDATES_PER_PHOTO = 8;
const MIN_WAYPOINT_GAP_M = 280;
/** Below 1, so that most waypoints have a photo. */
const EXTRA_WAYPOINT_RATIO = 0.7;

/**
 * Gives each optional kind of event its share of the photos that `requiredEvents` leave, then
 * fills the widest gaps with plain views.
 */
export function selectPhotoEvents(
  { route, walk }: WalkContext,
  requiredEvents: RouteEvent[],
  shares: [candidates: RouteEvent[], share: number][],
): RouteEvent[] {
  const meanGapM = route.lengthM / walk.photoCount;
  const freeCount = walk.photoCount - requiredEvents.length;
  const events = shares.reduce(
    (selected, [candidates, share]) =>
      addSpreadEvents(selected, candidates, Math.floor(freeCount * share), meanGapM * 0.45),
    requiredEvents,
  );
  const plainViews = Array.from(
    { length: walk.photoCount * PLAIN_VIEW_CANDIDATES_PER_PHOTO },
    (_, index) => ({
      distanceAlongM: (index * meanGapM) / PLAIN_VIEW_CANDIDATES_PER_PHOTO,
    }),
  );
  return addSpreadEvents(events, plainViews, walk.photoCount - events.length, 0);
}

/** The waypoints among `photoEvents`, with some of `barrierEvents` in the gaps between them. */
export function selectWaypointEvents(
  photoEvents: RouteEvent[],
  barrierEvents: RouteEvent[],
): RouteEvent[] {
  const events = photoEvents.filter(({ waypoint }) => waypoint);
  const extraCount = Math.floor(events.length * EXTRA_WAYPOINT_RATIO);
  return addSpreadEvents(events, barrierEvents, extraCount, MIN_WAYPOINT_GAP_M);
}

/**
 * Adds up to `maxCount` of `candidates` to `selected`, each time taking the one farthest along the
 * route from all chosen so far, and none nearer than `minGapM`. The result is in walking order.
 */
export function addSpreadEvents(
  selected: RouteEvent[],
  candidates: RouteEvent[],
  maxCount: number,
  minGapM: number,
): RouteEvent[] {
  const events = [...selected];
  const gapsM = candidates.map((candidate) =>
    Math.min(...selected.map((event) => measureGapM(event, candidate))),
  );
  while (events.length < selected.length + maxCount) {
    const widestGapM = Math.max(...gapsM);
    if (widestGapM < minGapM) break;
    const event = candidates[gapsM.indexOf(widestGapM)];
    events.push(event);
    candidates.forEach((candidate, index) => {
      gapsM[index] = Math.min(gapsM[index], measureGapM(event, candidate));
    });
  }
  return events.sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}

function measureGapM(first: RouteEvent, second: RouteEvent): number {
  return Math.abs(first.distanceAlongM - second.distanceAlongM);
}
