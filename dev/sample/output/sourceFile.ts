import { stringify } from 'csv-stringify/sync';

/** Paths are relative to the source directory. */
export interface DataFile {
  path: string;
  content: string | Uint8Array;
}

export interface PictureFile {
  path: string;
  drawSvg: () => string;
}

export type SourceFile = DataFile | PictureFile;

export function createCsvFile(path: string, rows: Record<string, string | number>[]): DataFile {
  return { path, content: stringify(rows, { header: true }) };
}
