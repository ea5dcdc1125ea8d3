import { calculateTurnDeg } from '@/utils/geodesy/bearing';

import { BARRIER_TEXTS } from '../content/waypointTexts';
import { findCrossings } from '../geometry/lineIndex';
import { getPointAlong } from '../geometry/polyline';
import { getCoverAt } from '../landscape/landCover';
import { MIN_RIVER_WIDTH_M } from '../landscape/rivers';
import type { Branch } from '../network/route';
import { isRoad } from '../network/wayGraph';
import type { CrossingKind, PathSurface } from '../pictures/types';
import { describeTurn } from './captions';
import type { RouteEvent, WalkContext } from './types';
import { getSide, getViewpoint, isOnRoad, type Viewpoint } from './viewpoint';

/** A branch that leaves at a greater angle is behind the camera. */
const MAX_BRANCH_ANGLE_DEG = 120;

export function createFootbridgeEvents(context: WalkContext): RouteEvent[] {
  const { world, route } = context;
  return findCrossings(world.watercourseIndex, route)
    .filter(({ distanceAlongM }) => !isOnRoad(world, getPointAlong(route, distanceAlongM)))
    .map(({ distanceAlongM, item: { name, widthM = 0 } }) => {
      const kind = widthM >= MIN_RIVER_WIDTH_M ? 'riverBridge' : 'footbridge';
      const event = createBarrierEvent(context, kind, distanceAlongM);
      if (!name) return event;
      const waypoint = { ...event.waypoint, title: `${name} footbridge` };
      return { ...event, heading: `Cross the ${name}`, waypoint };
    });
}

/** A stile or gate wherever the route leaves the road and crosses a hedge. */
export function createHedgeEvents(context: WalkContext): RouteEvent[] {
  const { world, route, random } = context;
  const kinds: CrossingKind[] = ['stile', 'gate'];
  return findCrossings(world.hedgeIndex, route)
    .filter(({ distanceAlongM }) => !isOnRoad(world, getPointAlong(route, distanceAlongM)))
    .map(({ distanceAlongM }) =>
      createBarrierEvent(context, random.pickItem(kinds), distanceAlongM),
    );
}

/** A stile or gate wherever the route leaves the fields for a wood or a common, or returns to them. */
export function createEnclosureEvents(context: WalkContext): RouteEvent[] {
  const { world, route, random } = context;
  const kinds: CrossingKind[] = ['stile', 'stile', 'kissingGate'];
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
  kind: CrossingKind,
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

/** Crossroads are omitted, because a picture shows only one other branch. */
export function createForkEvents({ world, route }: WalkContext): RouteEvent[] {
  return route.junctions.flatMap(({ distanceAlongM, branches }) => {
    if (branches.length > 1) return [];
    const fork = describeFork(getViewpoint(world, route, distanceAlongM), branches[0]);
    return fork ? [{ distanceAlongM, ...fork }] : [];
  });
}

/** Returns undefined for a junction that a picture of a two-way fork would misrepresent. */
export function describeFork(
  {
    cameraBearingDeg,
    turnDeg,
    surface,
  }: Pick<Viewpoint, 'cameraBearingDeg' | 'turnDeg' | 'surface'>,
  branch: Branch,
): Omit<RouteEvent, 'distanceAlongM'> | undefined {
  const branchAngleDeg = calculateTurnDeg(cameraBearingDeg, branch.bearingDeg);
  const branchSide = getSide(branchAngleDeg - turnDeg);
  const routeSide = branchSide === 'left' ? 'right' : 'left';
  const turn = describeTurn(turnDeg);
  if (Math.abs(branchAngleDeg) > MAX_BRANCH_ANGLE_DEG) return undefined;
  if (turn && getSide(turnDeg) !== routeSide) return undefined;

  const branchSurface = getBranchSurface(branch, surface);
  const branchNoun = branchSurface === 'lane' ? 'lane' : branch.wayClass;
  return {
    heading: turn ? `${turn} at the fingerpost` : `Keep ${routeSide} at the fork`,
    isTurnStated: true,
    note:
      branchSurface === 'lane' && surface !== 'lane'
        ? 'Leave the lane here for the waymarked path.'
        : `Ignore the ${branchNoun} on your ${branchSide}.`,
    feature: { kind: 'fork', side: branchSide, branchSurface },
  };
}

function getBranchSurface({ wayClass }: Branch, routeSurface: PathSurface): PathSurface {
  if (isRoad(wayClass)) return 'lane';
  return routeSurface === 'lane' ? 'earth' : routeSurface;
}
