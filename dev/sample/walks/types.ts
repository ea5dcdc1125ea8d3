import type { WaypointType } from '@/utils/walkPackage/contentSchemas';

import type { SelfieSpotDefinition, WalkDefinition } from '../content/walks/types';
import type { World } from '../createWorld';
import type { Point } from '../geometry/plane';
import type { Route } from '../network/route';
import type { ViewFeature, ViewScene } from '../pictures/types';
import type { Random } from '../random';

export interface WalkContext {
  world: World;
  walk: WalkDefinition;
  route: Route;
  random: Random;
}

export interface PlannedWaypoint {
  type: WaypointType;
  title: string;
  text: string;
  point: Point;
  photoFile?: string;
}

/** Something on a route that may get a photo. Without a heading, it is a plain view ahead. */
export interface RouteEvent {
  distanceAlongM: number;
  /** The first sentence of the caption, without its full stop. */
  heading?: string;
  /** Whether `heading` already tells the walker which way to turn. */
  isTurnStated?: boolean;
  /** The caption of the finish gives no onward direction. */
  isFinish?: boolean;
  /** What the caption says after `heading`. */
  note?: string;
  feature?: ViewFeature;
  waypoint?: PlannedWaypoint;
}

export interface PlannedPhoto {
  file: string;
  point: Point;
  bearingDeg: number;
  cameraBearingDeg: number;
  caption: string;
  scene: ViewScene;
}

export interface PlannedSelfieSpot extends SelfieSpotDefinition {
  point: Point;
  distanceAlongM: number;
}

export interface PlannedStage {
  title: string;
  end: Point;
  endM: number;
}

export interface WalkPlan {
  walk: WalkDefinition;
  route: Route;
  stages: PlannedStage[];
  waypoints: PlannedWaypoint[];
  selfieSpots: PlannedSelfieSpot[];
  photos: PlannedPhoto[];
  cover: ViewScene;
}
