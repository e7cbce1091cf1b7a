import { randomUUID } from 'node:crypto';
import { buildShop, buildTruck, TODAY } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { uploadPhoto } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';
import { findTablesContaining } from '../support/table-contents';

it('leaves nothing of the listing but its reserved id', async () => {
  const truck = buildTruck({ closures: [TODAY] });
  const { owner, database } = await setUpListings(truck);
  await uploadPhoto(owner, truck.id);
  await owner.put(`/favourites/${truck.id}`);

  await owner.delete(`/listings/${truck.id}`);

  expect(await findTablesContaining(database, truck.id)).toEqual(['deleted_listings']);
});

it('succeeds when it is repeated', async () => {
  const shop = buildShop();
  const { owner } = await setUpListings(shop);
  await owner.delete(`/listings/${shop.id}`);

  const response = await owner.delete(`/listings/${shop.id}`);

  expect(response.statusCode).toBe(204);
});

it('answers 404 for an id that never existed', async () => {
  const { owner } = await setUpListings();

  const response = await owner.delete(`/listings/${randomUUID()}`);

  expect(response.json().error.code).toBe('listing_not_found');
});
