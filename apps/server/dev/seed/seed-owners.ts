import type { Database } from '../../src/database/database';
import { insertRows } from '../../src/database/insert-rows';
import { createSeedId } from './seed-ids';

/** A reserved domain, so that these accounts belong to nobody and can be told from any other. */
export const SEED_EMAIL_DOMAIN = 'seed.example';

export function getSeedOwnerId(email: string): string {
  return createSeedId(`owner ${email}`);
}

export async function insertSeedOwners(
  database: Database,
  emails: string[],
  now: Date,
): Promise<void> {
  const rows = emails.map((email) => ({
    id: getSeedOwnerId(email),
    email,
    role: 'operator' as const,
    termsAcceptedAt: now,
    createdAt: now,
  }));
  await insertRows(database, 'users', rows);
}

/** Removes the accounts of an earlier seed, and with them their listings. Other data stays. */
export async function deleteSeedOwners(database: Database): Promise<void> {
  await database.deleteFrom('users').where('email', 'like', `%@${SEED_EMAIL_DOMAIN}`).execute();
}
