import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { textField } from '../formats/fields';
import { parseProperties, readGeoJson } from '../formats/readGeoJson';
import { isArea, listPolygons, type Path } from '../geometry/shapes';
import type { IssueLog } from '../IssueLog';
import type { IdTable } from './idTable';
import type { SourceRockUnit } from './readRockUnits';

/** One polygon of one rock unit. */
export interface Outcrop {
  rockUnitId: string;
  rings: Path[];
}

const propertiesSchema = z.object({ rockUnitId: textField });

export async function readGeology(
  sourceDirectory: string,
  rockUnits: IdTable<SourceRockUnit>,
  log: IssueLog,
): Promise<Outcrop[]> {
  const path = join(sourceDirectory, 'geology.geojson');
  const outcrops: Outcrop[] = [];
  if (!existsSync(path)) {
    return outcrops;
  }
  const reportedIds = new Set<string>();
  await readGeoJson(path, log, (feature) => {
    const rockUnitId = parseProperties(propertiesSchema, feature, log)?.rockUnitId;
    if (!rockUnitId) {
      return;
    }
    if (rockUnits.isUnknownId(rockUnitId) && !reportedIds.has(rockUnitId)) {
      reportedIds.add(rockUnitId);
      log.addError(
        feature.location,
        `rockUnitId "${rockUnitId}" is not an id in rock-units.csv. Correct it or add a row there.`,
      );
    }
    if (!isArea(feature.shape)) {
      log.addError(
        feature.location,
        `The geometry is a ${feature.shape.type}. Delete the feature or redraw it as a polygon.`,
      );
      return;
    }
    for (const rings of listPolygons(feature.shape)) {
      outcrops.push({ rockUnitId, rings });
    }
  });
  return outcrops;
}
