import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { HISTORY_KINDS, type HistoryFeature } from '@/utils/walkPackage/contentSchemas';

import { createChoiceField, optionalTextField, textField } from '../formats/fields';
import { parseProperties, readGeoJson } from '../formats/readGeoJson';
import type { IssueLog } from '../IssueLog';

export type SourceHistoryFeature = Omit<HistoryFeature, 'id' | 'walkId'>;

const propertiesSchema = z.object({
  kind: createChoiceField(HISTORY_KINDS, {
    tramway: 'railway',
    colliery: 'mine',
    'lime kiln': 'kiln',
  }),
  name: textField,
  periodText: optionalTextField,
  text: textField.optional(),
});

export async function readHistory(
  sourceDirectory: string,
  log: IssueLog,
): Promise<SourceHistoryFeature[]> {
  const path = join(sourceDirectory, 'history.geojson');
  const features: SourceHistoryFeature[] = [];
  if (existsSync(path)) {
    await readGeoJson(path, log, (feature) => {
      const properties = parseProperties(propertiesSchema, feature, log);
      if (properties) {
        features.push({ ...properties, geometry: feature.shape });
      }
    });
  }
  return features;
}
