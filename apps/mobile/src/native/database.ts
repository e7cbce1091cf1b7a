import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createSqlDatabase, type SqlDatabase } from '../services/sql-database';

const DATABASE_NAME = 'takeout-finder.db';

/** Opens the file on first use, so that a failure reaches a caller that can `reset` it. */
export function createNativeDatabase(): SqlDatabase {
  let connection: Promise<SQLiteDatabase> | null = null;

  function getConnection(): Promise<SQLiteDatabase> {
    connection ??= openDatabaseAsync(DATABASE_NAME);
    return connection;
  }

  return createSqlDatabase({
    async execute(sql, parameters = []) {
      await (await getConnection()).runAsync(sql, parameters);
    },
    query: async (sql, parameters = []) => (await getConnection()).getAllAsync(sql, parameters),
    async reset() {
      const openConnection = await connection?.catch(() => null);
      connection = null;
      // expo-sqlite refuses to delete a database that is open.
      await openConnection?.closeAsync();
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  });
}
