import type { LatLon } from '@/utils/geodesy/types';
import {
  findNearestRoutePoint,
  findRouteMatches,
  type RouteIndex,
  type RouteMatch,
} from '@/utils/route/routeIndex';

import type { SourceRecord } from '../formats/fields';
import { parsePosition } from '../formats/positionFields';
import type { IssueLog } from '../IssueLog';

const MAX_ROUTE_OFFSET_M = 500;
/** Passes of the route whose offsets differ by less than a phone's GPS error are equally near. */
const PASS_TOLERANCE_M = 25;

/**
 * Returns the end of an error message if the position is too far from the route, or else null.
 * `routeIndex` is null if route.gpx is invalid, so that the other checks still run.
 */
export function describeExcessOffset(
  position: LatLon,
  routeIndex: RouteIndex | null,
): string | null {
  const offsetM = routeIndex ? findNearestRoutePoint(routeIndex, position).offsetM : 0;
  return offsetM > MAX_ROUTE_OFFSET_M
    ? `is ${Math.round(offsetM)} m from the route, and the limit is ${MAX_ROUTE_OFFSET_M} m`
    : null;
}

/** Returns null after logging an error. */
export function parsePositionNearRoute(
  record: SourceRecord,
  routeIndex: RouteIndex | null,
  log: IssueLog,
): LatLon | null {
  const position = parsePosition(record, log);
  const offsetText = position && describeExcessOffset(position, routeIndex);
  if (!offsetText) {
    return position;
  }
  const { lat, lon, gridRef } = record.values;
  log.addError(
    record.location,
    lat === undefined
      ? `gridRef "${gridRef}" ${offsetText}. Check its letters and figures.`
      : `lat ${lat}, lon ${lon} ${offsetText}. Correct the position; west of Greenwich, lon is negative.`,
  );
  return null;
}

/** Returns the nearest point of each pass of the route that is about as near as the nearest. */
export function findNearestPasses(routeIndex: RouteIndex, position: LatLon): RouteMatch[] {
  const { offsetM } = findNearestRoutePoint(routeIndex, position);
  return findRouteMatches(routeIndex, position, offsetM + PASS_TOLERANCE_M);
}
