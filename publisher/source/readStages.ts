import { z } from 'zod';

import type { RouteIndex } from '@/utils/route/routeIndex';

import { parseRecord, type SourceRecord, textField } from '../formats/fields';
import { POSITION_FIELD_NAMES } from '../formats/positionFields';
import { matchKeys, type YamlRecord } from '../formats/readYaml';
import type { IssueLog } from '../IssueLog';
import { findNearestPasses, parsePositionNearRoute } from './routeProximity';

export interface SourceStage {
  title: string;
  startM: number;
  endM: number;
}

const MIN_STAGE_LENGTH_M = 100;
const MAX_FINISH_GAP_M = 500;

function createMappingField(message: string): z.ZodType<Record<string, unknown>> {
  return z.record(z.string(), z.unknown(), message);
}

const stageListSchema = z.object({
  stages: z
    .array(
      createMappingField('must be a list whose items have a title and an end'),
      'must be a list',
    )
    .default([]),
});
const stageSchema = z.object({
  title: textField,
  end: z
    .preprocess(
      (value) => (typeof value === 'string' ? { gridRef: value } : value),
      createMappingField('must be a grid reference, or have lat and lon'),
    )
    .optional(),
});

/** Returns the distance along the route at which the stage ends, or null after logging an error. */
function parseStageEndM(
  end: SourceRecord,
  stage: { title: string; startM: number; isLast: boolean },
  routeIndex: RouteIndex | null,
  log: IssueLog,
): number | null {
  const position = parsePositionNearRoute(
    matchKeys(end, POSITION_FIELD_NAMES, log),
    routeIndex,
    log,
  );
  if (!position || !routeIndex) {
    return null;
  }
  const { lengthM } = routeIndex;
  const distancesM = findNearestPasses(routeIndex, position).map((pass) => pass.distanceAlongM);
  if (stage.isLast) {
    if (distancesM.some((distanceM) => distanceM >= lengthM - MAX_FINISH_GAP_M)) {
      return lengthM;
    }
    log.addError(
      end.location,
      `The last stage, "${stage.title}", ends before the route does. Add a stage or delete its end.`,
    );
    return null;
  }
  const endM = distancesM.find(
    (distanceM) =>
      distanceM >= stage.startM + MIN_STAGE_LENGTH_M && distanceM <= lengthM - MIN_STAGE_LENGTH_M,
  );
  if (endM === undefined) {
    log.addError(
      end.location,
      `The end of "${stage.title}" is not between the previous stage's end and the finish. ` +
        'List the stages in the direction of route.gpx.',
    );
  }
  return endM ?? null;
}

/** Each stage ends at the route's nearest point to its `end`. The last one ends at the finish. */
export function readStages(
  walkRecord: YamlRecord,
  routeIndex: RouteIndex | null,
  log: IssueLog,
): SourceStage[] {
  const items = parseRecord(stageListSchema, walkRecord, log)?.stages ?? [];
  const stages: SourceStage[] = [];
  items.forEach((values, index) => {
    const location = walkRecord.itemLocations.stages[index] ?? walkRecord.location;
    const record = matchKeys({ values, location }, Object.keys(stageSchema.shape), log);
    const fields = parseRecord(stageSchema, record, log);
    if (!fields) {
      return;
    }
    const { title, end } = fields;
    const startM = stages.at(-1)?.endM ?? 0;
    const isLast = index === items.length - 1;
    if (!end && !isLast) {
      log.addError(location, `Stage "${title}" has no end. Only the last stage may omit it.`);
      return;
    }
    const endM = end
      ? parseStageEndM({ values: end, location }, { title, startM, isLast }, routeIndex, log)
      : routeIndex?.lengthM;
    if (endM) {
      stages.push({ title, startM, endM });
    }
  });
  return stages;
}
