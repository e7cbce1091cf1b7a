import { sql, type Insertable, type Selectable } from 'kysely';
import type { Queryable } from '../../database/database';
import type { SignInCodeTable } from '../../database/tables/account-tables';
import type { Requester } from './sign-in-limits';

export type StoredCode = Selectable<SignInCodeTable>;

/** Serialises the transactions of one address or one IP across all server processes. */
export async function lockRequester(transaction: Queryable, requester: Requester): Promise<void> {
  for (const hash of [requester.emailHash, requester.ipHash]) {
    await sql`SELECT pg_advisory_xact_lock(${hash.readBigInt64BE()})`.execute(transaction);
  }
}

export function findNewestCode(
  database: Queryable,
  emailHash: Buffer,
): Promise<StoredCode | undefined> {
  return database
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function insertCode(
  database: Queryable,
  row: Insertable<SignInCodeTable>,
): Promise<string> {
  const { id } = await database
    .insertInto('signInCodes')
    .values(row)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function deleteCode(database: Queryable, codeId: string): Promise<void> {
  await database.deleteFrom('signInCodes').where('id', '=', codeId).execute();
}

export async function markCodeUsed(database: Queryable, codeId: string): Promise<void> {
  await database
    .updateTable('signInCodes')
    .set({ isUsed: true })
    .where('id', '=', codeId)
    .execute();
}

export async function recordFailure(
  transaction: Queryable,
  codeId: string,
  requester: Requester,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('signInCodes')
    .set((column) => ({ failureCount: column('failureCount', '+', 1) }))
    .where('id', '=', codeId)
    .execute();
  await transaction
    .insertInto('signInFailures')
    .values({ ...requester, createdAt: now })
    .execute();
}
