import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { z } from 'zod';

import { createRouteIndex, type RouteIndex } from '@/utils/route/routeIndex';
import { DIFFICULTIES } from '@/utils/walkPackage/catalogueSchema';
import { walkIdSchema } from '@/utils/walkPackage/primitiveSchemas';

import {
  createChoiceField,
  createIntegerField,
  createNumberField,
  idListField,
  locateField,
  parseRecord,
  textField,
} from '../formats/fields';
import {
  findImagePath,
  type ImageDirectory,
  type ImageFile,
  listImages,
  openImage,
} from '../formats/imageFiles';
import { type GpxPoint, readGpx } from '../formats/readGpx';
import { readYaml } from '../formats/readYaml';
import type { IssueLog, SourceLocation } from '../IssueLog';
import { warnAboutMisnamedFiles } from './misnamedFiles';
import { checkIllustrationIds } from './readIllustrations';
import { type PhotoList, readPhotos, type SourcePhoto } from './readPhotos';
import type { RegionSource } from './readRegion';
import { readSelfieSpots, type SourceSelfieSpot } from './readSelfieSpots';
import { readStages, type SourceStage } from './readStages';
import { readWaypoints, type SourceWaypoint } from './readWaypoints';

export interface WalkSource {
  walkId: string;
  directory: string;
  settings: z.infer<typeof settingsSchema>;
  versionLocation: SourceLocation;
  routePoints: GpxPoint[];
  routeIndex: RouteIndex;
  stages: SourceStage[];
  photos: SourcePhoto[];
  waypoints: SourceWaypoint[];
  selfieSpots: SourceSelfieSpot[];
  cover: ImageFile | null;
}

const RECOMMENDED_PHOTO_COUNT = 101;
const MIN_ROUTE_LENGTH_M = 50;
const OPTIONAL_FILE_NAMES = ['photos.csv', 'waypoints.csv', 'selfie-spots.csv'];

const settingsSchema = z.object({
  title: textField,
  version: createIntegerField(1, 1_000_000_000),
  region: textField,
  difficulty: createChoiceField(DIFFICULTIES),
  summary: textField,
  notice: textField.optional(),
  estHours: createNumberField(0.1, 1000).optional(),
  cover: textField.optional(),
  illustrationIds: idListField,
});
const FIELD_NAMES = [...Object.keys(settingsSchema.shape), 'stages'];

/** Returns the names of the directories in walks/, in code-unit order. */
export async function listWalkIds(walksDirectory: string): Promise<string[]> {
  const names = existsSync(walksDirectory) ? await readdir(walksDirectory) : [];
  const walkIds: string[] = [];
  for (const name of names.sort()) {
    if (!name.startsWith('.') && (await stat(join(walksDirectory, name))).isDirectory()) {
      walkIds.push(name);
    }
  }
  return walkIds;
}

async function readRoute(
  path: string,
  log: IssueLog,
): Promise<Pick<WalkSource, 'routePoints' | 'routeIndex'> | null> {
  const routePoints = await readGpx(path, log);
  if (!routePoints) {
    return null;
  }
  const routeIndex = createRouteIndex([{ coords: routePoints.map(({ lat, lon }) => [lat, lon]) }]);
  if (routeIndex.lengthM < MIN_ROUTE_LENGTH_M) {
    const lengthM = Math.round(routeIndex.lengthM);
    log.addError({ path }, `The route is only ${lengthM} m long. Export the whole walk.`);
    return null;
  }
  return { routePoints, routeIndex };
}

async function openCover(
  name: string,
  walkDirectory: string,
  photoDirectory: ImageDirectory,
  location: SourceLocation,
  log: IssueLog,
): Promise<ImageFile | null> {
  const path =
    findImagePath(await listImages(walkDirectory), name) ??
    findImagePath(photoDirectory, name) ??
    join(walkDirectory, name.replaceAll('\\', '/'));
  if (!existsSync(path)) {
    log.addError(
      location,
      `cover "${name}" is not beside walk.yaml or in photos/. Check its name.`,
    );
    return null;
  }
  return openImage(path, location, log);
}

function warnAboutPhotos(
  { photos, unlistedPaths }: PhotoList,
  cover: ImageFile | null,
  walkDirectory: string,
  log: IssueLog,
): void {
  const omittedNames = unlistedPaths
    .filter((path) => path !== cover?.path)
    .map((path) => basename(path));
  if (omittedNames.length > 0) {
    log.addWarning(
      { path: join(walkDirectory, 'photos.csv') },
      `These photos have no row and are left out: ${omittedNames.join(', ')}.`,
    );
  }
  if (photos.length < RECOMMENDED_PHOTO_COUNT) {
    log.addWarning(
      { path: walkDirectory },
      `The photo count is ${photos.length}. Add photos of junctions and the ground ahead, ` +
        `to reach at least ${RECOMMENDED_PHOTO_COUNT}.`,
    );
  }
}

/** Checks every file of the walk. Returns null if any of them has an error. */
export async function readWalk(
  directory: string,
  region: RegionSource,
  log: IssueLog,
): Promise<WalkSource | null> {
  const initialErrorCount = log.errors.length;
  const walkId = basename(directory);
  if (!walkIdSchema.safeParse(walkId).success) {
    log.addError(
      { path: directory },
      `The directory name "${walkId}" is the walk's id. Use up to 64 lower-case letters, digits and hyphens.`,
    );
  }

  await warnAboutMisnamedFiles(directory, OPTIONAL_FILE_NAMES, log);

  const record = await readYaml(join(directory, 'walk.yaml'), FIELD_NAMES, log);
  const settings = record && parseRecord(settingsSchema, record, log);
  const route = await readRoute(join(directory, 'route.gpx'), log);
  const routeIndex = route?.routeIndex ?? null;
  const stages = record ? readStages(record, routeIndex, log) : [];
  const photoDirectory = await listImages(join(directory, 'photos'));
  const photoList = await readPhotos(photoDirectory, routeIndex, log);
  const waypoints = await readWaypoints(
    join(directory, 'waypoints.csv'),
    routeIndex,
    { directory: photoDirectory, unlistedPaths: photoList.unlistedPaths },
    log,
  );
  const selfieSpotsPath = join(directory, 'selfie-spots.csv');
  const selfieSpots = await readSelfieSpots(selfieSpotsPath, routeIndex, region.overlays, log);
  if (!record || !settings) {
    return null;
  }

  const idsLocation = locateField(record, 'illustrationIds');
  checkIllustrationIds(settings.illustrationIds, region.illustrations, idsLocation, log);
  const cover = settings.cover
    ? await openCover(settings.cover, directory, photoDirectory, locateField(record, 'cover'), log)
    : null;
  if (!route || log.errors.length > initialErrorCount) {
    return null;
  }

  warnAboutPhotos(photoList, cover, directory, log);
  return {
    walkId,
    directory,
    settings,
    versionLocation: locateField(record, 'version'),
    ...route,
    stages,
    photos: photoList.photos,
    waypoints,
    selfieSpots,
    cover,
  };
}
