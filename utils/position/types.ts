import type { LocationAccess } from '@/services/LocationSource';
import type { LocationFix } from '@/utils/geodesy/types';
import type { RouteTrack } from '@/utils/route/routeTracker';
import type { NextWaypoint } from '@/utils/route/waypointIndex';
import type { Photo, RockUnit, SelfieSpot } from '@/utils/walkPackage/contentSchemas';

export interface Direction {
  distanceM: number;
  bearingDeg: number;
}

export interface RouteProgress {
  /** From the start of the whole route. */
  distanceAlongM: number;
  /** 0 for a walk without stages. */
  stageIndex: number;
  /** To the end of the current stage. */
  remainingM: number;
  /** In the direction of travel. */
  nextWaypoint: NextWaypoint | null;
}

export interface RouteState {
  /** Null until the walker has joined the route. Holds its value while they are off it. */
  progress: RouteProgress | null;
  /** The way back to the route while the off-route alert is raised. */
  offRoute: Direction | null;
  routeTrack: RouteTrack | null;
  /** The number of consecutive usable fixes off the route. */
  offRouteFixCount: number;
}

export interface RockState {
  rockUnit: RockUnit | null;
  /** The last rock that was underfoot for three fixes in a row; drives the new-rock toast. */
  confirmedRockUnit: RockUnit | null;
  /** The number of consecutive usable fixes on `rockUnit`. */
  rockFixCount: number;
}

export interface NearestPhoto {
  photo: Photo;
  distanceM: number;
}

/** A fix relative to one walk, with the history that the next fix is resolved against. */
export interface WalkPosition extends RouteState, RockState {
  directionToStart: Direction;
  isInsideMap: boolean;
  /** Null beyond 150 m. */
  nearestPhoto: NearestPhoto | null;
  /** The spot whose prompt should show. */
  selfieSpot: SelfieSpot | null;
}

export type LocationStatus =
  | 'checking'
  | 'undetermined'
  | 'denied'
  | 'servicesOff'
  | 'approximate'
  | 'noFix'
  | 'stale'
  | 'poor'
  | 'good';

export interface CurrentRock {
  rockUnit: RockUnit;
  source: 'underfoot' | 'last' | 'virtual';
}

export interface PositionState {
  /** Null until it has been read. */
  access: LocationAccess | null;
  status: LocationStatus;
  /** True while a focused screen needs the position and the app is in the foreground. */
  isWatching: boolean;
  /** Null without permission. */
  fix: LocationFix | null;
  /** Whole seconds since `fix` was received; advances once a second while watching. */
  fixAgeS: number;
  gridReference: string | null;
  activeWalkId: string | null;
  /** The fix relative to the active walk. */
  walkPosition: WalkPosition | null;
  /** The rock at the walker's position, or the last one found there. */
  locatedRock: CurrentRock | null;
  /** The rock of the photo that a virtual walk is showing. */
  virtualRock: CurrentRock | null;
}
