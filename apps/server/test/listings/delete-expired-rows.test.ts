import { buildShop, buildStop, buildTruck, NOON, TODAY } from '@takeout/domain/test/factories';
import { addDays, toInstant } from '@takeout/domain/time/japan-time';
import { expect, it } from 'vitest';
import { deleteExpiredListingRows } from '../../src/features/listings/delete-expired-rows';
import { loadListing } from '../../src/features/listings/load-listings';
import { setUpListings } from '../support/set-up-listings';

it('keeps past stops for 35 days', async () => {
  const stops = [-36, -35].map((dayCount) => buildStop({ date: addDays(TODAY, dayCount) }));
  const truck = buildTruck({ stops });
  const { database } = await setUpListings(truck);

  await deleteExpiredListingRows(database, NOON);

  expect((await loadListing(database, truck.id)).stops).toEqual(truck.stops.slice(1));
});

it('keeps closures from yesterday on', async () => {
  const shop = buildShop({ closures: [addDays(TODAY, -2), addDays(TODAY, -1)] });
  const { database } = await setUpListings(shop);

  await deleteExpiredListingRows(database, NOON);

  expect((await loadListing(database, shop.id)).closures).toEqual([addDays(TODAY, -1)]);
});

it('keeps search entries from yesterday on', async () => {
  const tomorrow = addDays(TODAY, 1);
  const truck = buildTruck({ stops: [buildStop(), buildStop({ date: tomorrow })] });
  const { database } = await setUpListings(truck);

  await deleteExpiredListingRows(database, toInstant(addDays(TODAY, 2), 0));

  const rows = await database.selectFrom('searchRows').select('stopDate').execute();
  const summaries = await database
    .selectFrom('searchSummaries')
    .select('lastDate')
    .orderBy('lastDate')
    .execute();
  expect(rows).toEqual([{ stopDate: tomorrow }]);
  expect(summaries).toEqual([{ lastDate: tomorrow }, { lastDate: 'infinity' }]);
});
