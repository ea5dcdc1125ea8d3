import { existsSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { getErrorMessage, type IssueLog } from '../IssueLog';
import { findFieldName, normalizeName, type SourceRecord } from './fields';
import { readUtf8 } from './readText';

export interface CsvColumns {
  required: string[];
  optional: string[];
}

const DELIMITERS = [',', ';', '\t'];
const COLUMN_SYNONYMS: Record<string, string> = {
  latitude: 'lat',
  longitude: 'lon',
  long: 'lon',
  lng: 'lon',
  gridreference: 'gridref',
  colourhex: 'colorhex',
};

function normalizeColumnName(name: string): string {
  const normalizedName = normalizeName(name);
  return COLUMN_SYNONYMS[normalizedName] ?? normalizedName;
}

function isHeader(cells: string[], columns: CsvColumns): boolean {
  const names = cells.map(normalizeColumnName);
  return columns.required.every((column) => names.includes(normalizeName(column)));
}

/** The header may follow title rows. The delimiter is the one that separates its columns. */
function findDelimiter(text: string, columns: CsvColumns): string | undefined {
  const lines = text.split('\n');
  return DELIMITERS.find((delimiter) =>
    lines.some((line) => isHeader(line.split(delimiter), columns)),
  );
}

function parseRows(text: string, delimiter: string): string[][] {
  return parse(text, {
    delimiter,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  }).map((cells) => cells.map((cell) => cell.trim()));
}

/** Returns the field name of each header cell, or undefined for a column that is ignored. */
function matchColumns(
  header: string[],
  columns: CsvColumns,
  location: SourceRecord['location'],
  log: IssueLog,
): (string | undefined)[] {
  const knownNames = [...columns.required, ...columns.optional];
  const fieldNames = header.map((cell) => findFieldName(knownNames, normalizeColumnName(cell)));
  fieldNames.forEach((fieldName, index) => {
    if (fieldName && fieldNames.indexOf(fieldName) < index) {
      log.addError(location, `Column "${header[index]}" appears twice. Delete one of the two.`);
    } else if (!fieldName && header[index]) {
      log.addWarning(
        location,
        `Column "${header[index]}" is ignored. The known columns are: ${knownNames.join(', ')}.`,
      );
    }
  });
  return fieldNames;
}

/**
 * Reads a table as a spreadsheet saves it. An absent or blank file has no records.
 * Returns null after logging an error if the file cannot be read as a table.
 */
export async function readCsv(
  path: string,
  columns: CsvColumns,
  log: IssueLog,
): Promise<SourceRecord[] | null> {
  if (!existsSync(path)) {
    return [];
  }
  const text = await readUtf8(path);
  if (text === null) {
    log.addError({ path }, 'The file is not UTF-8. Open it and use Save As, "CSV UTF-8".');
    return null;
  }
  if (!text.trim()) {
    log.addWarning({ path }, 'The file is empty. Export it again, or delete it.');
    return [];
  }

  let rows: string[][];
  try {
    rows = parseRows(text, findDelimiter(text, columns) ?? DELIMITERS[0]);
  } catch (error) {
    log.addError({ path }, `${getErrorMessage(error)}. Check the quotation marks in the file.`);
    return null;
  }
  const headerIndex = rows.findIndex((cells) => isHeader(cells, columns));
  if (headerIndex < 0) {
    log.addError(
      { path },
      `There is no header row. Add a first row with the columns: ${columns.required.join(', ')}.`,
    );
    return null;
  }

  const header = rows[headerIndex];
  const fieldNames = matchColumns(header, columns, { path, part: `row ${headerIndex + 1}` }, log);
  return rows.flatMap((cells, rowIndex) => {
    if (rowIndex <= headerIndex || !cells.some(Boolean)) {
      return [];
    }
    const location = { path, part: `row ${rowIndex + 1}` };
    const surplusCell = cells.slice(header.length).find(Boolean);
    if (surplusCell) {
      log.addError(
        location,
        `"${surplusCell}" is beyond the last column. Put quotation marks around text that contains a comma.`,
      );
      return [];
    }
    const entries = cells.flatMap((cell, index) =>
      cell && fieldNames[index] ? [[fieldNames[index], cell]] : [],
    );
    return [{ values: Object.fromEntries(entries), location }];
  });
}
