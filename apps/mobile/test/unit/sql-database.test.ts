import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/sql-js-database';

async function createDatabase() {
  const database = createSqlJsDatabase(await initSqlJs());
  await database.execute('CREATE TABLE entries (name TEXT)');
  return database;
}

const INSERT_ENTRY = 'INSERT INTO entries VALUES (?)';
const SELECT_ENTRIES = 'SELECT name FROM entries';

it('keeps the writes of two transactions that start at the same time', async () => {
  const database = await createDatabase();

  await Promise.all(
    ['cache', 'favourite'].map((name) =>
      database.runTransaction((transaction) => transaction.execute(INSERT_ENTRY, [name])),
    ),
  );

  expect(await database.query(SELECT_ENTRIES)).toEqual([{ name: 'cache' }, { name: 'favourite' }]);
});

it('rolls back a failed transaction without the write that was issued during it', async () => {
  const database = await createDatabase();

  const failedTransaction = database.runTransaction(async (transaction) => {
    await transaction.execute(INSERT_ENTRY, ['cache']);
    throw new Error('disk full');
  });
  await database.execute(INSERT_ENTRY, ['favourite']);

  await expect(failedTransaction).rejects.toThrow('disk full');
  expect(await database.query(SELECT_ENTRIES)).toEqual([{ name: 'favourite' }]);
});
