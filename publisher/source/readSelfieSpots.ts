import { z } from 'zod';

import { TIME_INTERVALS } from '@/constants/timescale/intervals';
import type { RouteIndex } from '@/utils/route/routeIndex';
import { DEFAULT_SELFIE_RADIUS_M, type SelfieSpot } from '@/utils/walkPackage/contentSchemas';

import { createChoiceField, createIntegerField, parseRecord, textField } from '../formats/fields';
import { type ImageDirectory, type ImageFile, openNamedImage } from '../formats/imageFiles';
import { POSITION_FIELD_NAMES } from '../formats/positionFields';
import { readCsv } from '../formats/readCsv';
import type { IssueLog } from '../IssueLog';
import { parsePositionNearRoute } from './routeProximity';

export interface SourceSelfieSpot extends Omit<SelfieSpot, 'id' | 'walkId' | 'overlayFile'> {
  overlay: ImageFile;
}

const COLUMNS = {
  required: ['organismName', 'overlayFile', 'periodId'],
  optional: [...POSITION_FIELD_NAMES, 'radiusM'],
};
const rowSchema = z.object({
  organismName: textField,
  overlayFile: textField,
  periodId: createChoiceField(TIME_INTERVALS.map((interval) => interval.id)),
  radiusM: createIntegerField(5, 500).default(DEFAULT_SELFIE_RADIUS_M),
});

export async function readSelfieSpots(
  path: string,
  routeIndex: RouteIndex | null,
  overlays: ImageDirectory,
  log: IssueLog,
): Promise<SourceSelfieSpot[]> {
  const spots: SourceSelfieSpot[] = [];
  for (const record of (await readCsv(path, COLUMNS, log)) ?? []) {
    const row = parseRecord(rowSchema, record, log);
    const position = parsePositionNearRoute(record, routeIndex, log);
    const overlay = row && (await openNamedImage(overlays, row.overlayFile, record.location, log));
    if (row && overlay && !overlay.metadata.hasAlpha) {
      log.addWarning(
        record.location,
        `overlayFile "${row.overlayFile}" has no transparent background, so it will appear as a rectangle.`,
      );
    }
    if (row && overlay && position) {
      const { organismName, periodId, radiusM } = row;
      spots.push({ organismName, periodId, radiusM, ...position, overlay });
    }
  }
  return spots;
}
