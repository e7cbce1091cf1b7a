import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { limitConnectionUse } from '../../src/database/connection-timeout';
import { isTransientDatabaseError } from '../../src/database/transient-errors';
import { createTestDatabase } from '../support/test-database';

async function setUpTimedOutTransaction() {
  const { database, drop } = await createTestDatabase({ isMigrated: false });
  onTestFinished(drop);
  limitConnectionUse(database.pool, 50);
  const error = await database
    .transaction()
    .execute((transaction) => sql`SELECT pg_sleep(3600)`.execute(transaction))
    .catch((reason) => reason);
  return { database, error };
}

it('rejects a transaction that outlasts the timeout with a transient error', async () => {
  const { error } = await setUpTimedOutTransaction();

  expect(isTransientDatabaseError(error)).toBe(true);
});

it('does not return the connection of that transaction to the pool', async () => {
  const { database } = await setUpTimedOutTransaction();

  expect(database.pool.totalCount).toBe(0);
});
