import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import type { SqlDatabase } from '@/services/SqlDatabase';

export interface MemorySqlDatabase extends SqlDatabase {
  /** The database file. */
  exportBytes(): Uint8Array;
}

/** Real SQLite, compiled to WebAssembly. `fileBytes` opens an existing database file. */
export async function openMemorySqlDatabase(fileBytes?: Uint8Array): Promise<MemorySqlDatabase> {
  const wasmBinary = Uint8Array.from(
    readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  ).buffer;
  const { Database } = await initSqlJs({ wasmBinary });
  const database = new Database(fileBytes);
  return {
    executeScript: async (sql) => void database.exec(sql),
    runStatement: async (sql, parameters = []) => void database.run(sql, parameters),
    async queryRows(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows as never;
    },
    exportBytes: () => database.export(),
  };
}
