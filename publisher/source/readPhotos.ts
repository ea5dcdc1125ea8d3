import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { z } from 'zod';

import { calculateBearingDeg } from '@/utils/geodesy/distance';
import type { LatLon } from '@/utils/geodesy/types';
import { getRoutePointAt, type RouteIndex, type RouteMatch } from '@/utils/route/routeIndex';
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
import type { IssueLog } from '../IssueLog';
import { matchPhotosToRoute } from './matchPhotos';
import { checkRouteProximity, parsePositionNearRoute } from './routeProximity';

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

interface PhotoRow extends LatLon {
  image: ImageFile;
  caption: string;
  bearingDeg: number | null;
  cameraBearingDeg: number | null;
}

/** Far enough to see past a bend or GPS jitter at the photo itself. */
const BEARING_LOOKAHEAD_M = 25;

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
  if (!hasOwnPosition && !camera.position) {
    log.addError(
      location,
      `"${row.file}" has no GPS position. Enter its lat and lon, or gridRef, in photos.csv.`,
    );
  } else if (!hasOwnPosition && camera.position) {
    const positionText = `The GPS position of "${row.file}" (${camera.position.lat}, ${camera.position.lon})`;
    checkRouteProximity(camera.position, routeIndex, positionText, location, log);
  }
  const position = hasOwnPosition ? ownPosition : camera.position;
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

function calculateOnwardBearingDeg(routeIndex: RouteIndex, match: RouteMatch): number {
  const aheadM = match.distanceAlongM + BEARING_LOOKAHEAD_M;
  return aheadM < routeIndex.lengthM
    ? calculateBearingDeg(match, getRoutePointAt(routeIndex, aheadM))
    : match.bearingDeg;
}

function orderPhotos(rows: PhotoRow[], routeIndex: RouteIndex): SourcePhoto[] {
  const poses = rows.map((row) => ({ ...row, bearingDeg: row.bearingDeg ?? row.cameraBearingDeg }));
  return matchPhotosToRoute(poses, routeIndex)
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
