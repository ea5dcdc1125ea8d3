import { join } from 'node:path';

import { z } from 'zod';

import { optionalTextField, parseRecord, type SourceRecord, textField } from '../formats/fields';
import { type ImageFile, listImages, openNamedImage } from '../formats/imageFiles';
import { readCsv } from '../formats/readCsv';
import type { IssueLog, SourceLocation } from '../IssueLog';
import { createIdTable, type IdTable } from './idTable';

export interface SourceIllustration {
  id: string;
  title: string;
  caption: string;
  image: ImageFile;
}

const COLUMNS = { required: ['id', 'file', 'title'], optional: ['caption'] };
const rowSchema = z.object({
  id: textField,
  file: textField,
  title: textField,
  caption: optionalTextField,
});

export async function readIllustrations(
  sourceDirectory: string,
  log: IssueLog,
): Promise<IdTable<SourceIllustration>> {
  const records = await readCsv(join(sourceDirectory, 'illustrations.csv'), COLUMNS, log);
  const directory = await listImages(join(sourceDirectory, 'illustrations'));
  const parseIllustration = async (record: SourceRecord): Promise<SourceIllustration | null> => {
    const row = parseRecord(rowSchema, record, log);
    const image = row && (await openNamedImage(directory, row.file, record.location, log));
    return row && image && { id: row.id, title: row.title, caption: row.caption, image };
  };
  return createIdTable(records, parseIllustration, log);
}

export function checkIllustrationIds(
  ids: string[],
  illustrations: IdTable<SourceIllustration>,
  location: SourceLocation,
  log: IssueLog,
): void {
  for (const id of ids.filter(illustrations.isUnknownId)) {
    log.addError(
      location,
      `illustrationIds "${id}" is not an id in illustrations.csv. Correct it or add a row there.`,
    );
  }
}
