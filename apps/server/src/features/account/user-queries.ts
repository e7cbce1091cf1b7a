import type { User, UserPatch } from '@takeout/domain/account/user';
import { ApiError } from '@takeout/domain/api/api-error';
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

/** The account can be deleted between the check of a request's token and its query. */
function createDeletedAccountError(): ApiError {
  return new ApiError('unauthorized', 'The account is deleted');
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

export async function findUser(
  database: Queryable,
  column: 'id' | 'email',
  value: string,
): Promise<User | undefined> {
  const row = await database
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();
  return row && toUser(row);
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  const user = await findUser(database, 'id', userId);
  if (!user) throw createDeletedAccountError();
  return user;
}

export async function updateUser(
  database: Queryable,
  userId: string,
  patch: UserPatch,
): Promise<User> {
  const row = await database
    .updateTable('users')
    .set(patch)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createDeletedAccountError());
  return toUser(row);
}

/** Foreign keys cascade to the user's sessions, favourites, listings and photos. */
export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

export async function deleteUserByEmail(database: Queryable, email: string): Promise<void> {
  await database.deleteFrom('users').where('email', '=', email).execute();
}
