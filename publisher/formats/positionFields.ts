import { z } from 'zod';

import { calculateDistanceM } from '@/utils/geodesy/distance';
import { parseGridReference } from '@/utils/geodesy/gridReference';
import type { LatLon } from '@/utils/geodesy/types';

import { hasSwappedAxes } from '../geometry/britain';
import { nationalGridProjection } from '../geometry/projections';
import { roundPosition } from '../geometry/rounding';
import type { IssueLog } from '../IssueLog';
import { createNumberField, parseRecord, type SourceRecord, textField } from './fields';

export const POSITION_FIELD_NAMES = ['lat', 'lon', 'gridRef'];

/** A six-figure reference names a 100 m square, and people often round to the nearest line. */
const MAX_POSITION_DISAGREEMENT_M = 200;

const latLonSchema = z.object({
  lat: createNumberField(-90, 90),
  lon: createNumberField(-180, 180),
});
const gridRefSchema = z.object({
  gridRef: textField
    .transform(parseGridReference)
    .pipe(
      z.object(
        { eastingM: z.number(), northingM: z.number() },
        'must be two letters and 6, 8 or 10 figures, such as SO 7561 3821',
      ),
    ),
});

export function hasPositionFields({ values }: SourceRecord): boolean {
  return POSITION_FIELD_NAMES.some((fieldName) => values[fieldName] !== undefined);
}

export function parseLatLon(record: SourceRecord, log: IssueLog): LatLon | null {
  const position = parseRecord(latLonSchema, record, log);
  if (position && hasSwappedAxes(position)) {
    log.addError(
      record.location,
      `lat ${position.lat} and lon ${position.lon} are swapped. Exchange the two values.`,
    );
    return null;
  }
  return position && roundPosition(position);
}

function parseGridRef(record: SourceRecord, log: IssueLog): LatLon | null {
  const gridRef = parseRecord(gridRefSchema, record, log)?.gridRef;
  if (!gridRef) {
    return null;
  }
  const [lon, lat] = nationalGridProjection.inverse([gridRef.eastingM, gridRef.northingM]);
  return roundPosition({ lat, lon });
}

/** Reads `lat` and `lon`, or `gridRef`. Returns null after logging an error. */
export function parsePosition(record: SourceRecord, log: IssueLog): LatLon | null {
  const { lat, lon, gridRef } = record.values;
  if (!hasPositionFields(record)) {
    log.addError(record.location, 'The position is missing. Enter lat and lon, or gridRef.');
    return null;
  }
  if (lat === undefined && lon === undefined) {
    return parseGridRef(record, log);
  }
  const position = parseLatLon(record, log);
  const gridPosition = gridRef === undefined ? null : parseGridRef(record, log);
  const disagreementM = position && gridPosition ? calculateDistanceM(position, gridPosition) : 0;
  if (disagreementM > MAX_POSITION_DISAGREEMENT_M) {
    log.addError(
      record.location,
      `gridRef "${gridRef}" is ${Math.round(disagreementM)} m from lat ${lat}, lon ${lon}. ` +
        'Delete the one that is wrong.',
    );
    return null;
  }
  return position;
}
