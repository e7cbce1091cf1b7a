import { buildDailyHours, buildShop, TODAY } from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { describe, expect, it } from 'vitest';
import { listNearbyNames } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';

const SHOP = buildShop({ hours: buildDailyHours(['11:00', '14:00'], ['17:00', '20:00']) });

describe.each(['sold-out', `closures/${TODAY}`])('%s', (path) => {
  const url = `/listings/${SHOP.id}/${path}`;

  it('keeps the shop in the list, but not among those open now', async () => {
    const { owner, guest } = await setUpListings(SHOP);

    await owner.put(url);

    expect(await listNearbyNames(guest)).toEqual([SHOP.name]);
    expect(await listNearbyNames(guest, { openNow: true })).toEqual([]);
  });

  it('is undone by one DELETE, even after a retried PUT', async () => {
    const { owner, guest } = await setUpListings(SHOP);
    await owner.put(url);
    await owner.put(url);

    await owner.delete(url);

    expect(await listNearbyNames(guest, { openNow: true })).toEqual([SHOP.name]);
  });
});

it('leaves dinner open after selling out at lunch', async () => {
  const { owner, guest, clock } = await setUpListings(SHOP);
  await owner.put(`/listings/${SHOP.id}/sold-out`);

  clock.setTime(parseJapanTime(`${TODAY} 17:00`));

  expect(await listNearbyNames(guest, { openNow: true })).toEqual([SHOP.name]);
});

it('refuses to sell out while closed', async () => {
  const shop = buildShop({ hours: buildDailyHours(['17:00', '20:00']) });
  const { owner } = await setUpListings(shop);

  const response = await owner.put(`/listings/${shop.id}/sold-out`);

  expect(response.json().error.code).toBe('not_open');
});

it('closes on every date until endDate', async () => {
  const { owner, guest } = await setUpListings(SHOP);

  await owner.put(`/listings/${SHOP.id}/closures/2027-01-31?endDate=2027-02-02`);

  const response = await guest.get(`/listings/${SHOP.id}`);
  expect(response.json().closures).toEqual(['2027-01-31', '2027-02-01', '2027-02-02']);
});

it('names an impossible date', async () => {
  const { owner } = await setUpListings(SHOP);

  const response = await owner.put(`/listings/${SHOP.id}/closures/2027-02-30`);

  expect(response.json().error.fields).toEqual({ date: 'invalid_date' });
});
