import type { Queryable } from '../../database/database';

export async function assignOperatorRole(transaction: Queryable, userId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ role: 'operator' })
    .where('id', '=', userId)
    .execute();
}

/** Keeps the time of the first acceptance. */
export async function recordTermsAcceptance(
  transaction: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ termsAcceptedAt: now })
    .where('id', '=', userId)
    .where('termsAcceptedAt', 'is', null)
    .execute();
}
