import { join } from 'node:path';

import { z } from 'zod';

import { parseRecord, textField } from '../formats/fields';
import { type ImageDirectory, listImages } from '../formats/imageFiles';
import { readYaml } from '../formats/readYaml';
import type { IssueLog } from '../IssueLog';
import { checkTerrain } from '../terrain/terrainFile';
import type { IdTable } from './idTable';
import { warnAboutMisnamedFiles } from './misnamedFiles';
import { findBasemapPath } from './readBasemap';
import { type Outcrop, readGeology } from './readGeology';
import { readHistory, type SourceHistoryFeature } from './readHistory';
import { readIllustrations, type SourceIllustration } from './readIllustrations';
import { readRockUnits, type SourceRockUnit } from './readRockUnits';

/** The data that all walks share. The base map and the terrain are read only where needed. */
export interface RegionSource {
  /** Null if region.yaml is invalid. */
  settings: z.infer<typeof settingsSchema> | null;
  illustrations: IdTable<SourceIllustration>;
  rockUnits: IdTable<SourceRockUnit>;
  outcrops: Outcrop[];
  historyFeatures: SourceHistoryFeature[];
  overlays: ImageDirectory;
  terrainPath: string | null;
  basemapPath: string | null;
}

const OPTIONAL_FILE_NAMES = [
  'terrain.tif',
  'geology.geojson',
  'rock-units.csv',
  'history.geojson',
  'illustrations.csv',
];

const settingsSchema = z.object({
  reportEmail: textField.pipe(z.email('must be one email address')),
  credits: z
    .preprocess(
      (value) => (typeof value === 'string' ? [value] : value),
      z.array(
        z.string('must be a list of texts. Put quotation marks around one that contains ": "'),
      ),
    )
    .default([]),
});

export async function readRegion(sourceDirectory: string, log: IssueLog): Promise<RegionSource> {
  const path = join(sourceDirectory, 'region.yaml');
  const record = await readYaml(path, Object.keys(settingsSchema.shape), log);
  const settings = record && parseRecord(settingsSchema, record, log);
  await warnAboutMisnamedFiles(sourceDirectory, OPTIONAL_FILE_NAMES, log);
  const illustrations = await readIllustrations(sourceDirectory, log);
  const rockUnits = await readRockUnits(sourceDirectory, illustrations, log);
  return {
    settings,
    illustrations,
    rockUnits,
    outcrops: await readGeology(sourceDirectory, rockUnits, log),
    historyFeatures: await readHistory(sourceDirectory, log),
    overlays: await listImages(join(sourceDirectory, 'overlays')),
    terrainPath: await checkTerrain(join(sourceDirectory, 'terrain.tif'), log),
    basemapPath: findBasemapPath(sourceDirectory, log),
  };
}
