import type { SourceRecord } from '../formats/fields';
import type { IssueLog } from '../IssueLog';

export interface IdTable<Row> {
  /** The valid rows, in file order. */
  rows: Row[];
  /** False for the id of an invalid row or file, so that one mistake gives one error. */
  isUnknownId(id: string): boolean;
}

/** Parses the records of a CSV file with an `id` column. `records` is null if it is unreadable. */
export async function createIdTable<Row>(
  records: SourceRecord[] | null,
  parseRow: (record: SourceRecord) => Row | null | Promise<Row | null>,
  log: IssueLog,
): Promise<IdTable<Row>> {
  const rows: Row[] = [];
  const ids = new Set<string>();
  for (const record of records ?? []) {
    const id = String(record.values.id ?? '').normalize();
    if (id && ids.has(id)) {
      log.addError(record.location, `id "${id}" is used by an earlier row. Give it its own id.`);
    }
    ids.add(id);
    const row = await parseRow(record);
    if (row) {
      rows.push(row);
    }
  }
  return { rows, isUnknownId: (id) => records !== null && !ids.has(id) };
}
