import { getRoutePointAt, type RouteIndex, type RoutePoint } from '@/utils/route/routeIndex';
import type { RouteLine } from '@/utils/walkPackage/contentSchemas';

import { roundPosition } from '../geometry/rounding';
import type { WalkSource } from '../source/readWalk';

/** Returns points at equal intervals from the start to the finish, both included. */
export function sampleRoute(routeIndex: RouteIndex, intervalCount: number): RoutePoint[] {
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    getRoutePointAt(routeIndex, (routeIndex.lengthM * index) / intervalCount),
  );
}

/** Returns one line for each stage, or one line for a walk without stages. */
export function createRouteLines(walk: WalkSource): RouteLine[] {
  const { walkId, settings, stages, routePoints, routeIndex } = walk;
  const wholeRoute = { title: settings.title, startM: 0, endM: routeIndex.lengthM };
  return (stages.length > 0 ? stages : [wholeRoute]).map(
    ({ title, startM, endM }, segmentOrder) => {
      const innerVertices = routePoints.filter((_, index) => {
        const distanceAlongM = routeIndex.distancesAlongM[index];
        return distanceAlongM > startM && distanceAlongM < endM;
      });
      const coords = [
        getRoutePointAt(routeIndex, startM),
        ...innerVertices,
        getRoutePointAt(routeIndex, endM),
      ]
        .map(roundPosition)
        .map(({ lat, lon }): [number, number] => [lat, lon]);
      return { walkId, segmentOrder, title, coords };
    },
  );
}
