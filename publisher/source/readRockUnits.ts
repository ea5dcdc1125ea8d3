import { join } from 'node:path';

import { z } from 'zod';

import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';
import { findPeriodAtAge } from '@/utils/timescale/findInterval';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

import {
  createNumberField,
  idListField,
  optionalTextField,
  parseRecord,
  type SourceRecord,
  textField,
} from '../formats/fields';
import { readCsv } from '../formats/readCsv';
import type { IssueLog } from '../IssueLog';
import { createIdTable, type IdTable } from './idTable';
import { checkIllustrationIds, type SourceIllustration } from './readIllustrations';

export type SourceRockUnit = Omit<RockUnit, 'polygon'>;

const COLUMNS = {
  required: ['id', 'name', 'ageTopMa', 'ageBaseMa'],
  optional: ['lithology', 'environment', 'fauna', 'flora', 'colorHex', 'illustrationIds'],
};

const ageField = textField
  .refine(
    (text) => !/^[1-4],\d{3}$/.test(text),
    'is ambiguous. Write thousands without a comma (1200) or decimals with a point (1.2)',
  )
  .pipe(createNumberField(0, 4600));

const colorField = textField
  .regex(/^#?[0-9a-f]{6}$/i, 'must be six hexadecimal digits, such as #b3e1b6')
  .transform((text) => `#${text.slice(-6).toLowerCase()}`);

const rowSchema = z.object({
  id: textField,
  name: textField,
  lithology: optionalTextField,
  ageTopMa: ageField,
  ageBaseMa: ageField,
  colorHex: colorField.optional(),
  environment: optionalTextField,
  fauna: optionalTextField,
  flora: optionalTextField,
  illustrationIds: idListField,
});

export async function readRockUnits(
  sourceDirectory: string,
  illustrations: IdTable<SourceIllustration>,
  log: IssueLog,
): Promise<IdTable<SourceRockUnit>> {
  const parseRockUnit = (record: SourceRecord): SourceRockUnit | null => {
    const row = parseRecord(rowSchema, record, log);
    if (!row) {
      return null;
    }
    if (row.ageTopMa > row.ageBaseMa) {
      log.addError(
        record.location,
        `ageTopMa ${row.ageTopMa} is above ageBaseMa ${row.ageBaseMa}. ` +
          'ageTopMa is the younger age; exchange the two values.',
      );
    }
    checkIllustrationIds(row.illustrationIds, illustrations, record.location, log);
    const colorHex = row.colorHex ?? findPeriodAtAge(calculateMidpointAgeMa(row)).colorHex;
    return { ...row, colorHex };
  };
  const records = await readCsv(join(sourceDirectory, 'rock-units.csv'), COLUMNS, log);
  return createIdTable(records, parseRockUnit, log);
}
