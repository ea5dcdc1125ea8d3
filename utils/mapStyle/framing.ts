import { calculateBoundingBox } from '@/utils/geodesy/boundingBox';
import type { BoundingBox, LatLon } from '@/utils/geodesy/types';
import { getWalkSpatialIndex } from '@/utils/position/walkSpatialIndex';
import { getRoutePointAt } from '@/utils/route/routeIndex';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

import { convertFromLonLat } from './geoJson';

/** The extent of one stage or, without a valid `stageIndex`, of the whole route. */
export function calculateRouteBounds(walk: PackageData, stageIndex?: number): BoundingBox {
  const stageLine = stageIndex === undefined ? undefined : walk.routeLines[stageIndex];
  if (!stageLine) return walk.manifest.details.bbox;
  return calculateBoundingBox(stageLine.coords.map(([lat, lon]) => ({ lat, lon })));
}

/** The middle of the route's longest stretch on `rockUnit`, or else a point on the unit's edge. */
export function findRockFocus(walk: PackageData, { id, polygon }: RockUnit): LatLon {
  const [longestSpan] = walk.rockProfile.spans
    .filter(({ rockUnitId }) => rockUnitId === id)
    .sort((first, second) => second.endM - second.startM - (first.endM - first.startM));
  if (longestSpan) {
    const middleM = (longestSpan.startM + longestSpan.endM) / 2;
    return getRoutePointAt(getWalkSpatialIndex(walk).routeIndex, middleM);
  }
  const [boundary] = polygon.type === 'Polygon' ? polygon.coordinates : polygon.coordinates[0];
  return convertFromLonLat(boundary[0]);
}
