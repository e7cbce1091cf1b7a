import type { Queryable } from '../../database/database';

export async function isBanned(database: Queryable, emailHash: Buffer): Promise<boolean> {
  const ban = await database
    .selectFrom('bans')
    .select('createdAt')
    .where('emailHash', '=', emailHash)
    .executeTakeFirst();
  return ban !== undefined;
}
