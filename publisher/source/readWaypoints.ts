import { z } from 'zod';

import type { RouteIndex } from '@/utils/route/routeIndex';
import { type Waypoint, WAYPOINT_TYPES } from '@/utils/walkPackage/contentSchemas';

import { createChoiceField, optionalTextField, parseRecord, textField } from '../formats/fields';
import { findImagePath, type ImageDirectory } from '../formats/imageFiles';
import { POSITION_FIELD_NAMES } from '../formats/positionFields';
import { readCsv } from '../formats/readCsv';
import type { IssueLog } from '../IssueLog';
import { parsePositionNearRoute } from './routeProximity';

export interface SourceWaypoint extends Omit<Waypoint, 'id' | 'walkId' | 'photoId'> {
  photoPath: string | undefined;
}

const COLUMNS = {
  required: ['type', 'title'],
  optional: ['text', ...POSITION_FIELD_NAMES, 'photo'],
};
const rowSchema = z.object({
  type: createChoiceField(WAYPOINT_TYPES, {
    'kissing gate': 'gate',
    'field gate': 'gate',
    bridge: 'footbridge',
    'car park': 'parking',
    toilets: 'toilet',
    wc: 'toilet',
    'tea room': 'cafe',
    poi: 'pointOfInterest',
    'place of interest': 'pointOfInterest',
    viewpoint: 'pointOfInterest',
  }),
  title: textField,
  text: optionalTextField,
  photo: textField.optional(),
});

export async function readWaypoints(
  path: string,
  routeIndex: RouteIndex | null,
  photos: { directory: ImageDirectory; unlistedPaths: string[] },
  log: IssueLog,
): Promise<SourceWaypoint[]> {
  const records = (await readCsv(path, COLUMNS, log)) ?? [];
  return records.flatMap((record) => {
    const row = parseRecord(rowSchema, record, log);
    const position = parsePositionNearRoute(record, routeIndex, log);
    const photoPath = row?.photo && findImagePath(photos.directory, row.photo);
    if (row?.photo && (!photoPath || photos.unlistedPaths.includes(photoPath))) {
      log.addError(
        record.location,
        `photo "${row.photo}" is not one of the walk's photos. Put it in photos/ and list it in photos.csv.`,
      );
    }
    return row && position
      ? [{ type: row.type, title: row.title, text: row.text, ...position, photoPath }]
      : [];
  });
}
