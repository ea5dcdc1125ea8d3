import { calculateTurnDeg } from '@/utils/geodesy/bearing';

import { BARRIER_TEXTS, type BarrierKind } from '../content/waypointTexts';
import { findCrossings } from '../geometry/lineIndex';
import { getPointAlong } from '../geometry/polyline';
import { getCoverAt } from '../landscape/landCover';
import type { Branch } from '../network/route';
import { isRoad } from '../network/wayGraph';
import type { RouteEvent, WalkContext } from './types';
import { getSide, getViewpoint, isOnRoad, type Viewpoint } from './viewpoint';

export const MIN_BEND_DEG = 20;
export const MIN_TURN_DEG = 60;

/** A branch that leaves at a greater angle is behind the camera. */
const MAX_BRANCH_ANGLE_DEG = 120;

export function createFootbridgeEvents(context: WalkContext): RouteEvent[] {
  const { world, route } = context;
  return findCrossings(world.watercourseIndex, route)
    .filter(({ distanceAlongM }) => !isOnRoad(world, getPointAlong(route, distanceAlongM)))
    .map(({ distanceAlongM, item: { name } }) => {
      const event = createBarrierEvent(context, 'footbridge', distanceAlongM);
      if (!name) return event;
      const waypoint = { ...event.waypoint, title: `${name} footbridge` };
      return { ...event, heading: `Cross the ${name}`, waypoint };
    });
}

/** A stile or gate wherever the route leaves the road and crosses a hedge. */
export function createHedgeEvents(context: WalkContext): RouteEvent[] {
  const { world, route, random } = context;
  const kinds: BarrierKind[] = ['stile', 'gate'];
  return findCrossings(world.hedgeIndex, route)
    .filter(({ distanceAlongM }) => !isOnRoad(world, getPointAlong(route, distanceAlongM)))
    .map(({ distanceAlongM }) =>
      createBarrierEvent(context, random.pickItem(kinds), distanceAlongM),
    );
}

/** A stile or gate wherever the route leaves the fields for a wood or a common, or returns to them. */
export function createEnclosureEvents(context: WalkContext): RouteEvent[] {
  const { world, route, random } = context;
  const kinds: BarrierKind[] = ['stile', 'stile', 'kissingGate'];
  const covers = route.points.map((point) => getCoverAt(world.landCover, point));
  return route.points.flatMap((point, index) => {
    const pair = [covers[index - 1], covers[index]];
    const isBoundary =
      pair.includes('farmland') && (pair.includes('wood') || pair.includes('common'));
    return isBoundary && !isOnRoad(world, point)
      ? [
          createBarrierEvent(
            context,
            pair.includes('wood') ? random.pickItem(kinds) : 'kissingGate',
            route.distancesM[index],
          ),
        ]
      : [];
  });
}

function createBarrierEvent(
  { route, random }: WalkContext,
  kind: BarrierKind,
  distanceAlongM: number,
): RouteEvent & Required<Pick<RouteEvent, 'waypoint'>> {
  const { type, title, variants } = BARRIER_TEXTS[kind];
  const [heading, text] = random.pickItem(variants);
  const point = getPointAlong(route, distanceAlongM);
  return {
    distanceAlongM,
    heading,
    note: text,
    feature: { kind },
    waypoint: { type, title, text, point },
  };
}

export function createForkEvents({ world, route }: WalkContext): RouteEvent[] {
  return route.junctions.flatMap(({ distanceAlongM, branches }) => {
    const fork = describeFork(getViewpoint(world, route, distanceAlongM), branches[0]);
    return fork ? [{ distanceAlongM, ...fork }] : [];
  });
}

/** Returns undefined for a junction that a picture of a two-way fork would misrepresent. */
export function describeFork(
  { cameraBearingDeg, turnDeg }: Pick<Viewpoint, 'cameraBearingDeg' | 'turnDeg'>,
  branch: Branch,
): Omit<RouteEvent, 'distanceAlongM'> | undefined {
  const branchAngleDeg = calculateTurnDeg(cameraBearingDeg, branch.bearingDeg);
  const branchSide = getSide(branchAngleDeg - turnDeg);
  const routeSide = branchSide === 'left' ? 'right' : 'left';
  const isBend = Math.abs(turnDeg) >= MIN_BEND_DEG;
  if (Math.abs(branchAngleDeg) > MAX_BRANCH_ANGLE_DEG) return undefined;
  if (isBend && getSide(turnDeg) !== routeSide) return undefined;

  const verb = Math.abs(turnDeg) >= MIN_TURN_DEG ? 'Turn' : 'Bear';
  const branchNoun = isRoad(branch.wayClass) ? 'turning' : branch.wayClass;
  return {
    heading: isBend ? `${verb} ${routeSide} at the fingerpost` : `Keep ${routeSide} at the fork`,
    isTurnStated: true,
    note: `Ignore the ${branchNoun} on your ${branchSide}.`,
    feature: { kind: 'fork', side: branchSide },
  };
}
