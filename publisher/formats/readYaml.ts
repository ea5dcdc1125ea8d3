import { existsSync } from 'node:fs';

import { isMap, isNode, isSeq, LineCounter, parseDocument, visit } from 'yaml';

import type { IssueLog, SourceLocation } from '../IssueLog';
import { findFieldName, locateField, normalizeName, type SourceRecord } from './fields';
import { readUtf8 } from './readText';

export interface YamlRecord extends SourceRecord {
  /** The locations of the items of each list, keyed by its normalised name. */
  itemLocations: Record<string, SourceLocation[]>;
}

/** Renames keys to the spelling of `fieldNames`, and logs an error for each unknown key. */
export function matchKeys(record: SourceRecord, fieldNames: string[], log: IssueLog): SourceRecord {
  const values: SourceRecord['values'] = {};
  const fieldLocations: Record<string, SourceLocation> = {};
  for (const [key, value] of Object.entries(record.values)) {
    const location = locateField(record, key);
    const fieldName = findFieldName(fieldNames, key);
    if (!fieldName) {
      log.addError(
        location,
        `Key "${key}" is unknown. Use one of: ${fieldNames.join(', ')}. ` +
          'If it is part of a text, put quotation marks around that text.',
      );
    } else if (value !== '' && value !== null) {
      values[fieldName] = value;
      fieldLocations[fieldName] = location;
    }
  }
  return { values, location: record.location, fieldLocations };
}

/** Reads a mapping whose scalars are all text. Returns null after logging an error. */
export async function readYaml(
  path: string,
  fieldNames: string[],
  log: IssueLog,
): Promise<YamlRecord | null> {
  if (!existsSync(path)) {
    log.addError({ path }, `The file is missing. Create it with: ${fieldNames.join(', ')}.`);
    return null;
  }
  const text = await readUtf8(path);
  if (text === null) {
    log.addError({ path }, 'The file is not UTF-8. Open it and save it with the UTF-8 encoding.');
    return null;
  }

  const lineCounter = new LineCounter();
  const locateOffset = (offset: number): SourceLocation => ({
    path,
    part: `line ${lineCounter.linePos(offset).line}`,
  });
  const locateNode = (node: unknown): SourceLocation =>
    isNode(node) && node.range ? locateOffset(node.range[0]) : { path };

  // The failsafe schema keeps a title such as 1066 or No as the text that was typed.
  const document = parseDocument(text, { schema: 'failsafe', lineCounter, prettyErrors: false });
  for (const error of document.errors) {
    log.addError(
      locateOffset(error.pos[0]),
      `${error.message}. Indent with spaces, and put quotation marks around text that contains ": ".`,
    );
  }
  if (document.errors.length > 0) {
    return null;
  }
  if (!isMap(document.contents)) {
    log.addError({ path }, `Expected lines of the form "${fieldNames[0]}: value".`);
    return null;
  }

  visit(document, {
    Scalar: (_, node) => {
      if (node.type === 'PLAIN' && /^\S/.test(node.comment ?? '')) {
        log.addWarning(
          locateNode(node),
          `"#${node.comment}" is read as a comment. To keep it, put quotation marks around the text.`,
        );
      }
    },
  });

  const fieldLocations: Record<string, SourceLocation> = {};
  const itemLocations: YamlRecord['itemLocations'] = {};
  for (const { key, value } of document.contents.items) {
    fieldLocations[String(key)] = locateNode(key);
    itemLocations[normalizeName(String(key))] = isSeq(value) ? value.items.map(locateNode) : [];
  }
  const record = { values: document.toJS(), location: { path }, fieldLocations };
  return { ...matchKeys(record, fieldNames, log), itemLocations };
}
