import { createPointIndex, type PointIndex } from '@/utils/geodesy/pointIndex';
import type { BoundingBox, LatLon } from '@/utils/geodesy/types';
import { createRockIndex, type RockIndex } from '@/utils/geology/rockIndex';
import { createRouteIndex, getRoutePointAt, type RouteIndex } from '@/utils/route/routeIndex';
import { createWaypointIndex, type WaypointIndex } from '@/utils/route/waypointIndex';
import type { Photo, RockUnit, SelfieSpot } from '@/utils/walkPackage/contentSchemas';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

export interface WalkSpatialIndex {
  mapBounds: BoundingBox;
  start: LatLon;
  routeIndex: RouteIndex;
  /** A walk without stages has one element, its length. */
  stageEndsM: number[];
  waypointIndex: WaypointIndex;
  rockIndex: RockIndex<RockUnit>;
  photoIndex: PointIndex<Photo>;
  selfieSpotIndex: PointIndex<SelfieSpot>;
  maxSelfieRadiusM: number;
}

const indexesByWalk = new WeakMap<PackageData, WalkSpatialIndex>();

/** Builds the index on the first call for a `walk` object, and returns the same one afterwards. */
export function getWalkSpatialIndex(walk: PackageData): WalkSpatialIndex {
  const index = indexesByWalk.get(walk) ?? createWalkSpatialIndex(walk);
  indexesByWalk.set(walk, index);
  return index;
}

function createWalkSpatialIndex(walk: PackageData): WalkSpatialIndex {
  const routeIndex = createRouteIndex(walk.routeLines);
  const { stages } = walk.manifest.details;
  return {
    mapBounds: walk.manifest.map.bounds,
    start: getRoutePointAt(routeIndex, 0),
    routeIndex,
    stageEndsM: stages.length > 0 ? stages.map(({ endM }) => endM) : [routeIndex.lengthM],
    waypointIndex: createWaypointIndex(routeIndex, walk.waypoints),
    rockIndex: createRockIndex(walk.rockUnits),
    photoIndex: createPointIndex(walk.photos),
    selfieSpotIndex: createPointIndex(walk.selfieSpots),
    maxSelfieRadiusM: Math.max(0, ...walk.selfieSpots.map(({ radiusM }) => radiusM)),
  };
}
