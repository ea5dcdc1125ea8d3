import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { z } from 'zod';

import type { LatLon } from '@/utils/geodesy/types';
import type { RouteIndex } from '@/utils/route/routeIndex';
import type { Photo } from '@/utils/walkPackage/contentSchemas';

import {
  createNumberField,
  optionalTextField,
  parseRecord,
  type SourceRecord,
  textField,
} from '../formats/fields';
import {
  findImagePath,
  type ImageDirectory,
  type ImageFile,
  openNamedImage,
} from '../formats/imageFiles';
import { hasPositionFields, POSITION_FIELD_NAMES } from '../formats/positionFields';
import { readCsv } from '../formats/readCsv';
import { readCameraPose } from '../formats/readExif';
import type { IssueLog, SourceLocation } from '../IssueLog';
import { calculateOnwardBearingDeg, matchPhotosToRoute, type PhotoPose } from './matchPhotos';
import { describeExcessOffset, parsePositionNearRoute } from './routeProximity';

export interface SourcePhoto extends Pick<
  Photo,
  'lat' | 'lon' | 'bearingDeg' | 'cameraBearingDeg' | 'distanceAlongM' | 'caption'
> {
  image: ImageFile;
}

export interface PhotoList {
  /** In walking order. */
  photos: SourcePhoto[];
  /** The paths of the images that photos.csv does not list. */
  unlistedPaths: string[];
}

interface PhotoRow extends PhotoPose {
  image: ImageFile;
  caption: string;
}

const COLUMNS = {
  required: ['file', 'caption'],
  optional: [...POSITION_FIELD_NAMES, 'bearingDeg', 'cameraBearingDeg'],
};
const rowSchema = z.object({
  file: textField,
  caption: optionalTextField,
  bearingDeg: createNumberField(0, 360).optional(),
  cameraBearingDeg: createNumberField(0, 360).optional(),
});

/** Returns `position` if it is usable, or null after logging an error. */
function checkCameraPosition(
  position: LatLon | null,
  fileName: string,
  routeIndex: RouteIndex | null,
  location: SourceLocation,
  log: IssueLog,
): LatLon | null {
  const advice = 'Enter its lat and lon, or gridRef, in photos.csv.';
  if (!position) {
    log.addError(location, `"${fileName}" has no GPS position. ${advice}`);
    return null;
  }
  const offsetText = describeExcessOffset(position, routeIndex);
  if (offsetText) {
    const subject = `The GPS position of "${fileName}" (${position.lat}, ${position.lon})`;
    log.addError(location, `${subject} ${offsetText}. ${advice}`);
    return null;
  }
  return position;
}

async function parsePhotoRow(
  record: SourceRecord,
  directory: ImageDirectory,
  routeIndex: RouteIndex | null,
  log: IssueLog,
): Promise<PhotoRow | null> {
  const { location } = record;
  const row = parseRecord(rowSchema, record, log);
  const hasOwnPosition = hasPositionFields(record);
  const ownPosition = hasOwnPosition ? parsePositionNearRoute(record, routeIndex, log) : null;
  const image = row && (await openNamedImage(directory, row.file, location, log));
  if (!row || !image) {
    return null;
  }

  const camera = await readCameraPose(image);
  const position = hasOwnPosition
    ? ownPosition
    : checkCameraPosition(camera.position, row.file, routeIndex, location, log);
  return (
    position && {
      ...position,
      image,
      caption: row.caption,
      bearingDeg: row.bearingDeg ?? null,
      cameraBearingDeg: row.cameraBearingDeg ?? camera.bearingDeg,
    }
  );
}

function orderPhotos(rows: PhotoRow[], routeIndex: RouteIndex): SourcePhoto[] {
  return matchPhotosToRoute(rows, routeIndex)
    .map((match, index) => {
      const row = rows[index];
      const bearingDeg = row.bearingDeg ?? calculateOnwardBearingDeg(routeIndex, match);
      return {
        ...row,
        bearingDeg: Math.round(bearingDeg) % 360,
        cameraBearingDeg: Math.round(row.cameraBearingDeg ?? bearingDeg) % 360,
        distanceAlongM: Math.floor(match.distanceAlongM),
      };
    })
    .sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}

/** Without photos.csv, every image in the directory is a photo with no caption. */
export async function readPhotos(
  directory: ImageDirectory,
  routeIndex: RouteIndex | null,
  log: IssueLog,
): Promise<PhotoList> {
  const csvPath = join(dirname(directory.path), 'photos.csv');
  const records: SourceRecord[] | null = existsSync(csvPath)
    ? await readCsv(csvPath, COLUMNS, log)
    : directory.fileNames.map((file) => ({ values: { file }, location: { path: directory.path } }));
  if (!records) {
    return { photos: [], unlistedPaths: [] };
  }

  const rows: PhotoRow[] = [];
  for (const record of records) {
    const row = await parsePhotoRow(record, directory, routeIndex, log);
    if (row) {
      rows.push(row);
    }
  }
  const listedPaths = new Set(
    records.map((record) => findImagePath(directory, String(record.values.file))),
  );
  return {
    photos: routeIndex ? orderPhotos(rows, routeIndex) : [],
    unlistedPaths: directory.fileNames
      .map((fileName) => join(directory.path, fileName))
      .filter((path) => !listedPaths.has(path)),
  };
}
