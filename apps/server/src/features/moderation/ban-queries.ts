import type { Queryable } from '../../database/database';

export async function isBanned(database: Queryable, emailHash: Buffer): Promise<boolean> {
  const ban = await database
    .selectFrom('bans')
    .select('createdAt')
    .where('emailHash', '=', emailHash)
    .executeTakeFirst();
  return ban !== undefined;
}

export async function insertBan(database: Queryable, emailHash: Buffer, now: Date): Promise<void> {
  await database
    .insertInto('bans')
    .values({ emailHash, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns whether the address was banned. */
export async function deleteBan(database: Queryable, emailHash: Buffer): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('bans')
    .where('emailHash', '=', emailHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
