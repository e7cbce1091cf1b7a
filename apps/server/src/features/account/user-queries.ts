import type { User } from '@takeout/domain/account/user';
import type { Selectable } from 'kysely';
import type { Queryable } from '../../database/database';
import type { UserTable } from '../../database/tables/account-tables';

function toUser(row: Selectable<UserTable>): User {
  return {
    ...row,
    termsAcceptedAt: row.termsAcceptedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function findOrCreateUser(
  database: Queryable,
  email: string,
  now: Date,
): Promise<User> {
  const row = await database
    .insertInto('users')
    .values({ email, createdAt: now })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}
