import { calculateBoundingBox } from '@/utils/geodesy/boundingBox';
import type { BoundingBox, LatLon } from '@/utils/geodesy/types';
import { getWalkSpatialIndex } from '@/utils/position/walkSpatialIndex';
import { findNearestRoutePoint, getRoutePointAt, type RouteIndex } from '@/utils/route/routeIndex';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

import { convertFromLonLat } from './geoJson';

/** The extent of one stage or, without a valid `stageIndex`, of the whole route. */
export function calculateRouteBounds(walk: PackageData, stageIndex?: number): BoundingBox {
  const stageLine = stageIndex === undefined ? undefined : walk.routeLines[stageIndex];
  if (!stageLine) return walk.manifest.details.bbox;
  return calculateBoundingBox(stageLine.coords.map(([lat, lon]) => ({ lat, lon })));
}

/** Bounds the cost of searching a large outcrop's edge. */
const MAX_SAMPLED_VERTEX_COUNT = 200;

function findEdgePointNearRoute(routeIndex: RouteIndex, polygon: RockUnit['polygon']): LatLon {
  const rings = polygon.type === 'Polygon' ? polygon.coordinates : polygon.coordinates.flat();
  const vertices = rings.flat();
  const stride = Math.ceil(vertices.length / MAX_SAMPLED_VERTEX_COUNT);
  const [nearest] = vertices
    .filter((_, index) => index % stride === 0)
    .map(convertFromLonLat)
    .map((position) => ({ position, offsetM: findNearestRoutePoint(routeIndex, position).offsetM }))
    .sort((first, second) => first.offsetM - second.offsetM);
  return nearest.position;
}

/** The middle of the route's longest stretch on the unit, or else its edge nearest the route. */
export function findRockFocus(walk: PackageData, { id, polygon }: RockUnit): LatLon {
  const { routeIndex } = getWalkSpatialIndex(walk);
  const [longestSpan] = walk.rockProfile.spans
    .filter(({ rockUnitId }) => rockUnitId === id)
    .sort((first, second) => second.endM - second.startM - (first.endM - first.startM));
  return longestSpan
    ? getRoutePointAt(routeIndex, (longestSpan.startM + longestSpan.endM) / 2)
    : findEdgePointNearRoute(routeIndex, polygon);
}
