import { openMemorySqlDatabase } from '@/test/fakes/memorySqlDatabase';

import { createAppDatabase } from '../appDatabase';

const VERSION_1 = 'CREATE TABLE notes (text TEXT NOT NULL)';
const VERSION_2 = "ALTER TABLE notes ADD COLUMN author TEXT NOT NULL DEFAULT 'unknown'";
const INSERT_NOTE = 'INSERT INTO notes (text) VALUES (?)';
const SELECT_NOTES = 'SELECT * FROM notes';

let connection;
const openWith = (...migrations) => createAppDatabase(async () => connection, migrations);

beforeEach(async () => {
  connection = await openMemorySqlDatabase();
});

test('an upgrade applies only the new migrations and keeps the rows', async () => {
  await openWith(VERSION_1).runStatement(INSERT_NOTE, ['kept']);
  expect(await openWith(VERSION_1, VERSION_2).queryRows(SELECT_NOTES)).toEqual([
    { text: 'kept', author: 'unknown' },
  ]);
});

test('a failed migration leaves the previous version intact', async () => {
  await openWith(VERSION_1).runStatement(INSERT_NOTE, ['kept']);
  await expect(
    openWith(VERSION_1, 'DELETE FROM notes; INVALID').queryRows(SELECT_NOTES),
  ).rejects.toThrow('syntax error');
  expect(await openWith(VERSION_1).queryRows(SELECT_NOTES)).toEqual([{ text: 'kept' }]);
});

test('a database from a newer release is refused', async () => {
  await openWith(VERSION_1, VERSION_2).queryRows(SELECT_NOTES);
  await expect(openWith(VERSION_1).queryRows(SELECT_NOTES)).rejects.toThrow('version 2 is newer');
});

test("a rollback does not undo another caller's concurrent statement", async () => {
  const database = openWith(VERSION_1);
  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement(INSERT_NOTE, ['rolled back']);
      await transaction.runStatement(INSERT_NOTE, [null]);
    }),
    database.runStatement(INSERT_NOTE, ['concurrent']),
  ]);
  expect(await database.queryRows(SELECT_NOTES)).toEqual([{ text: 'concurrent' }]);
});

test('a failure to open is retried by the next statement', async () => {
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('locked'))
    .mockResolvedValue(connection);
  const database = createAppDatabase(openConnection, [VERSION_1]);
  await expect(database.queryRows(SELECT_NOTES)).rejects.toThrow('locked');
  expect(await database.queryRows(SELECT_NOTES)).toEqual([]);
});
