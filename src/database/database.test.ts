import { createNodeSqlDatabase } from '../../dev/fakes/nodeDevice';
import { openDatabase } from './openDatabase';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT);';
const INSERT_NOTE = "INSERT INTO notes (text) VALUES ('kept');";

test('rolls back a transaction whose work rejects', async () => {
  const database = await openDatabase(await createNodeSqlDatabase(), [CREATE_NOTES]);

  const result = database.runTransaction(async (transaction) => {
    await transaction.executeStatement(INSERT_NOTE);
    throw new Error('work failed');
  });

  await expect(result).rejects.toThrow('work failed');
  expect(await database.queryRows('SELECT * FROM notes')).toEqual([]);
});

test('commits a transaction that overlaps a failing one', async () => {
  const database = await openDatabase(await createNodeSqlDatabase(), [CREATE_NOTES]);

  await Promise.allSettled([
    database.runTransaction((transaction) => transaction.executeStatement(INSERT_NOTE)),
    database.runTransaction((transaction) => transaction.executeStatement('INVALID SQL')),
  ]);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

test('applies only the migrations after the stored version', async () => {
  const connection = await createNodeSqlDatabase();
  await openDatabase(connection, [CREATE_NOTES, INSERT_NOTE]);

  const database = await openDatabase(connection, [CREATE_NOTES, INSERT_NOTE, 'ALTER TABLE notes ADD rank INTEGER;']);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: null }]);
});

test('leaves the database unchanged when a migration fails', async () => {
  const connection = await createNodeSqlDatabase();
  await openDatabase(connection, [CREATE_NOTES]);
  const expectedBytes = connection.exportBytes();

  await expect(openDatabase(connection, [CREATE_NOTES, 'DROP TABLE notes; INVALID SQL;'])).rejects.toThrow(
    'syntax error',
  );

  expect(connection.exportBytes()).toEqual(expectedBytes);
});

test('refuses a database from a newer version and leaves it unchanged', async () => {
  const connection = await createNodeSqlDatabase();
  await openDatabase(connection, [CREATE_NOTES, INSERT_NOTE]);
  const expectedBytes = connection.exportBytes();

  await expect(openDatabase(connection, [CREATE_NOTES])).rejects.toMatchObject({ code: 'databaseTooNew' });

  expect(connection.exportBytes()).toEqual(expectedBytes);
});
