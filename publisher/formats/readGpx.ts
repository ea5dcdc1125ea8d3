import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { type Document, DOMParser, type Element, onErrorStopParsing } from '@xmldom/xmldom';

import { calculateDistanceM } from '@/utils/geodesy/distance';
import type { LatLon } from '@/utils/geodesy/types';

import { getErrorMessage, type IssueLog } from '../IssueLog';
import { parseLatLon } from './positionFields';

export interface GpxPoint extends LatLon {
  heightM: number | null;
}

const MAX_SEGMENT_GAP_M = 200;
/** A longer step is a false fix, such as 0, 0, and the map would be built all the way to it. */
const MAX_STEP_M = 100_000;

function findElements(parent: Document | Element, localName: string): Element[] {
  return [...parent.getElementsByTagNameNS('*', localName)];
}

/** Route planners often write a sparse route beside the detailed track, so a track wins. */
function findPointElements(document: Document): Element[] {
  const trackPoints = findElements(document, 'trkpt');
  return trackPoints.length > 1 ? trackPoints : findElements(document, 'rtept');
}

function parseHeightM(pointElement: Element): number | null {
  const heightM = Number.parseFloat(findElements(pointElement, 'ele')[0]?.textContent ?? '');
  return Number.isFinite(heightM) ? heightM : null;
}

/** Joins all segments into one line without repeated points. Returns null after logging an error. */
export async function readGpx(path: string, log: IssueLog): Promise<GpxPoint[] | null> {
  if (!existsSync(path)) {
    log.addError({ path }, 'The file is missing. Export the route as GPX under this name.');
    return null;
  }
  // Only numbers are read, and those are the same bytes in UTF-8 and ISO-8859-1.
  const text = new TextDecoder().decode(await readFile(path)).trim();
  let document: Document;
  try {
    document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  } catch (error) {
    log.addError(
      { path },
      `The file is not valid XML (${getErrorMessage(error)}). Export it again as GPX in UTF-8.`,
    );
    return null;
  }

  const points: GpxPoint[] = [];
  let previousSegment: unknown;
  for (const element of findPointElements(document)) {
    const location = { path, part: `line ${element.lineNumber}` };
    const values = {
      lat: element.getAttribute('lat') ?? undefined,
      lon: element.getAttribute('lon') ?? undefined,
    };
    const position = parseLatLon({ values, location }, log);
    if (!position) {
      return null;
    }
    const point = { ...position, heightM: parseHeightM(element) };
    const previousPoint = points.at(-1);
    const stepM = previousPoint ? calculateDistanceM(previousPoint, point) : 0;
    if (stepM > MAX_STEP_M) {
      log.addError(
        location,
        `lat ${point.lat}, lon ${point.lon} is ${Math.round(stepM / 1000)} km from the previous ` +
          'point. Delete the point or track that is not part of the walk.',
      );
      return null;
    }
    if (element.parentNode !== previousSegment && stepM > MAX_SEGMENT_GAP_M) {
      log.addWarning(
        location,
        `This segment starts ${Math.round(stepM)} m from the end of the previous one. ` +
          'A straight line joins them; check that the segments are in walking order.',
      );
    }
    previousSegment = element.parentNode;
    if (!previousPoint || stepM > 0) {
      points.push(point);
    }
  }
  if (points.length < 2) {
    log.addError({ path }, 'The file has no line. Export a track or a route, not only waypoints.');
    return null;
  }
  return points;
}
