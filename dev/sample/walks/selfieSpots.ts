import { parseLocation } from '../content/gazetteer';
import { describeRockAge } from '../content/rockUnits';
import { findNearest, movePoint, type Point } from '../geometry/plane';
import { findDistanceAlong } from '../geometry/polyline';
import { getRockUnitIdAt } from '../landscape/geology';
import type { PlannedSelfieSpot, RouteEvent, WalkContext } from './types';

/** More than a spot's radius, so that the prompt never appears over a rock of another period. */
const ROCK_MARGIN_M = 70;

export function planSelfieSpots({ world, walk, route }: WalkContext): PlannedSelfieSpot[] {
  return walk.selfieSpots.map((spot) => {
    const isOnPeriod = (point: Point): boolean =>
      describeRockAge(getRockUnitIdAt(world.geology, point)).period.id === spot.periodId;
    const candidates = route.points.filter(
      (point) =>
        isOnPeriod(point) &&
        [0, 90, 180, 270].every((bearingDeg) =>
          isOnPeriod(movePoint(point, bearingDeg, ROCK_MARGIN_M)),
        ),
    );
    if (candidates.length === 0) {
      throw new Error(`Walk "${walk.walkId}" crosses no rock with periodId "${spot.periodId}".`);
    }
    const point = findNearest(candidates, parseLocation(spot.near));
    return { ...spot, point, distanceAlongM: findDistanceAlong(route, point) };
  });
}

export function createSelfieEvent({ world }: WalkContext, spot: PlannedSelfieSpot): RouteEvent {
  const { period } = describeRockAge(getRockUnitIdAt(world.geology, spot.point));
  return {
    distanceAlongM: spot.distanceAlongM,
    heading: `Selfie spot: ${spot.organismName}`,
    note: `Stop by the board to meet an animal of the ${period.name}, when the rock here formed.`,
    feature: { kind: 'informationBoard', side: 'left' },
  };
}
