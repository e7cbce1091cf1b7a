import { MAX_LISTINGS_PER_ACCOUNT } from '@takeout/domain/listing/listing-input';
import { sql } from 'kysely';
import type { Database } from '../../src/database/database';
import { insertListings } from '../insert-listings';
import {
  deleteSeedOwners,
  getSeedOwnerId,
  insertSeedOwners,
  SEED_EMAIL_DOMAIN,
} from './seed-owners';
import { generateSyntheticListings, type SourcePlace } from './synthetic-listings';

/** Replaces any earlier seed with `listingCount` listings at the positions of `places`. */
export async function seedSyntheticListings(
  database: Database,
  { places, listingCount, now }: { places: SourcePlace[]; listingCount: number; now: Date },
): Promise<void> {
  const ownerCount = Math.ceil(listingCount / MAX_LISTINGS_PER_ACCOUNT);
  const emails = Array.from(
    { length: ownerCount },
    (_, index) => `owner-${index}@${SEED_EMAIL_DOMAIN}`,
  );
  await deleteSeedOwners(database);
  await insertSeedOwners(database, emails, now);
  const ownerIds = emails.map(getSeedOwnerId);
  await insertListings(
    database,
    generateSyntheticListings({ places, listingCount, ownerIds, now }),
    now,
  );
  // The planner needs statistics before autovacuum would gather them.
  await sql`VACUUM ANALYZE`.execute(database);
}
