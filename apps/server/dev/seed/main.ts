import { InvalidArgumentError, Option, program } from 'commander';
import { withDatabase, type Database } from '../../src/database/database';
import { prepareDatabase } from '../../src/prepare-database';
import { createDatabaseIfMissing } from '../database-server';
import { loadDevConfig } from '../dev-config';
import { DEMO_OPERATOR_EMAIL } from './demo-listings';
import { seedDemoListings } from './demo-seed';
import { readSourcePlaces } from './source-places';
import { seedSyntheticListings } from './synthetic-seed';

const MAX_LISTING_COUNT = 5_000_000;

interface SeedOptions {
  photoDirectory?: string;
  placesFile?: string;
  listingCount?: number;
}

function parseListingCount(text: string): number {
  const count = Number(text.replace(/[,_]/g, ''));
  if (Number.isInteger(count) && count >= 1 && count <= MAX_LISTING_COUNT) return count;
  throw new InvalidArgumentError(`It must be a whole number from 1 to ${MAX_LISTING_COUNT}.`);
}

/** Returns the summary to print. */
async function runSeed(database: Database, options: SeedOptions): Promise<string> {
  const { photoDirectory, placesFile, listingCount } = options;
  const now = new Date();
  if (placesFile && listingCount) {
    const places = await readSourcePlaces(placesFile);
    await seedSyntheticListings(database, { places, listingCount, now });
    return `Added ${listingCount} listings from ${places.length} places.`;
  }
  const demoCount = await seedDemoListings(database, { now, photoDirectory });
  return `Added ${demoCount} listings around Shibuya. ${DEMO_OPERATOR_EMAIL} owns two of them.`;
}

const options = program
  .name('npm run seed --')
  .description('Adds listings to the development database, replacing those of an earlier seed.')
  .addOption(
    new Option('--photo-directory <directory>', 'images named <category>-*.jpg').conflicts(
      'placesFile',
    ),
  )
  .option('--places-file <file>', 'a CSV file of real names and positions, as import-places reads')
  .option(
    '--listing-count <count>',
    'the number of listings to make from that file',
    parseListingCount,
  )
  .parse()
  .opts<SeedOptions>();

if (Boolean(options.placesFile) !== Boolean(options.listingCount)) {
  program.error('error: --places-file and --listing-count must be given together');
}

try {
  const { databaseUrl } = loadDevConfig();
  await createDatabaseIfMissing(databaseUrl);
  await prepareDatabase(databaseUrl);
  console.log(await withDatabase(databaseUrl, (database) => runSeed(database, options)));
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error));
}
