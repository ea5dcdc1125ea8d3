import type { LatLon } from '@/utils/geodesy/types';
import {
  findNearestRoutePoint,
  findRouteMatches,
  type RouteIndex,
  type RouteMatch,
} from '@/utils/route/routeIndex';

import type { SourceRecord } from '../formats/fields';
import { parsePosition } from '../formats/positionFields';
import type { IssueLog, SourceLocation } from '../IssueLog';

const MAX_ROUTE_OFFSET_M = 500;
/** Passes of the route whose offsets differ by less than a phone's GPS error are equally near. */
const PASS_TOLERANCE_M = 25;

/** Logs an error and returns false if the position is too far from the route. */
export function checkRouteProximity(
  position: LatLon,
  routeIndex: RouteIndex | null,
  positionText: string,
  location: SourceLocation,
  log: IssueLog,
): boolean {
  const offsetM = routeIndex ? findNearestRoutePoint(routeIndex, position).offsetM : 0;
  if (offsetM > MAX_ROUTE_OFFSET_M) {
    log.addError(
      location,
      `${positionText} is ${Math.round(offsetM)} m from the route, and the limit is ` +
        `${MAX_ROUTE_OFFSET_M} m. Correct the position; west of Greenwich, lon is negative.`,
    );
  }
  return offsetM <= MAX_ROUTE_OFFSET_M;
}

/** `routeIndex` is null if route.gpx is invalid; the other checks still run. */
export function parsePositionNearRoute(
  record: SourceRecord,
  routeIndex: RouteIndex | null,
  log: IssueLog,
): LatLon | null {
  const position = parsePosition(record, log);
  const { lat, lon, gridRef } = record.values;
  const positionText = lat === undefined ? `gridRef "${gridRef}"` : `lat ${lat}, lon ${lon}`;
  return position && checkRouteProximity(position, routeIndex, positionText, record.location, log)
    ? position
    : null;
}

/** Returns the nearest point of each pass of the route that is about as near as the nearest. */
export function findNearestPasses(routeIndex: RouteIndex, position: LatLon): RouteMatch[] {
  const { offsetM } = findNearestRoutePoint(routeIndex, position);
  return findRouteMatches(routeIndex, position, offsetM + PASS_TOLERANCE_M);
}
