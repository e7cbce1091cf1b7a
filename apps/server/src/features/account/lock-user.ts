import { ApiError } from '@takeout/domain/api/api-error';
import type { Queryable } from '../../database/database';

/**
 * Serialises the writes of one user. It precedes the lock of a listing, which is the order in
 * which the deletion of an account takes both locks.
 */
export async function lockUser(transaction: Queryable, userId: string): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new ApiError('unauthorized', `User ${userId} has been deleted`);
}
