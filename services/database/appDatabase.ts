import type { SqlDatabase } from '@/services/SqlDatabase';
import { createTaskQueue } from '@/utils/async/taskQueue';

import { MIGRATIONS } from './migrations';

export interface AppDatabase extends Pick<SqlDatabase, 'runStatement' | 'queryRows'> {
  /** Commits when `run` resolves and rolls back when it rejects. `run` must use only `connection`. */
  runTransaction<Result>(run: (connection: SqlDatabase) => Promise<Result>): Promise<Result>;
}

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
`;

async function runInTransaction<Result>(
  connection: SqlDatabase,
  run: (connection: SqlDatabase) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await run(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlDatabase, migrations: string[]): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await runInTransaction(connection, () =>
      connection.executeScript(`${migrations[version - 1]}; PRAGMA user_version = ${version};`),
    );
  }
}

/**
 * Opens and migrates the database on first use. The UI and the background task share one
 * connection and one queue, so that no statement runs inside another caller's transaction.
 */
export function createAppDatabase(
  openConnection: () => Promise<SqlDatabase>,
  migrations: string[] = MIGRATIONS,
): AppDatabase {
  const enqueueTask = createTaskQueue();
  let migratedConnection: SqlDatabase | undefined;

  async function openMigratedConnection(): Promise<SqlDatabase> {
    const connection = await openConnection();
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection, migrations);
    return connection;
  }

  function runQueued<Result>(run: (connection: SqlDatabase) => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      migratedConnection ??= await openMigratedConnection();
      return run(migratedConnection);
    });
  }

  return {
    runStatement: (sql, parameters) =>
      runQueued((connection) => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) =>
      runQueued((connection) => connection.queryRows(sql, parameters)),
    runTransaction: (run) => runQueued((connection) => runInTransaction(connection, run)),
  };
}
