import { randomUUID } from 'node:crypto';
import { MAX_LISTINGS_PER_ACCOUNT } from '@takeout/domain/listing/listing-input';
import { buildShop } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { setUpListings } from '../support/set-up-listings';

const FIELDS = { name: 'Corner Bento', type: 'shop' };

it('creates a draft from a name and a type', async () => {
  const { owner } = await setUpListings();
  const id = randomUUID();

  const response = await owner.post(`/listings/${id}`, FIELDS);

  expect(response.statusCode).toBe(201);
  expect(response.json()).toMatchObject({ ...FIELDS, id, ownerId: owner.user.id, status: 'draft' });
});

it('makes the user an operator', async () => {
  const { owner, signIn } = await setUpListings();

  await owner.post(`/listings/${randomUUID()}`, FIELDS);

  expect((await signIn(owner.user.email)).user.role).toBe('operator');
});

it('changes nothing when the owner repeats the request', async () => {
  const shop = buildShop({ name: 'Renamed since' });
  const { owner } = await setUpListings(shop);

  const response = await owner.post(`/listings/${shop.id}`, FIELDS);

  expect(response.statusCode).toBe(200);
  expect(response.json()).toMatchObject({ name: 'Renamed since', status: 'published' });
});

it('creates one listing from concurrent retries', async () => {
  const { owner } = await setUpListings();
  const url = `/listings/${randomUUID()}`;

  const responses = await Promise.all([1, 2, 3].map(() => owner.post(url, FIELDS)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 201]);
});

it("refuses the id of another user's listing", async () => {
  const shop = buildShop();
  const { signIn } = await setUpListings(shop);
  const otherUser = await signIn();

  const response = await otherUser.post(`/listings/${shop.id}`, FIELDS);

  expect(response.json().error.code).toBe('id_conflict');
});

it('never reuses the id of a deleted listing', async () => {
  const shop = buildShop();
  const { owner } = await setUpListings(shop);
  await owner.delete(`/listings/${shop.id}`);

  const response = await owner.post(`/listings/${shop.id}`, FIELDS);

  expect(response.json().error.code).toBe('id_conflict');
  expect((await owner.get('/me/listings')).json().items).toEqual([]);
});

it("never reuses the id of a deleted account's listing", async () => {
  const shop = buildShop();
  const { owner, signIn } = await setUpListings(shop);
  await owner.delete('/me');
  const otherUser = await signIn();

  const response = await otherUser.post(`/listings/${shop.id}`, FIELDS);

  expect(response.json().error.code).toBe('id_conflict');
});

it('lets only one of several concurrent requests reach the limit of an account', async () => {
  const shops = Array.from({ length: MAX_LISTINGS_PER_ACCOUNT - 1 }, () => buildShop());
  const { owner } = await setUpListings(...shops);

  const responses = await Promise.all(
    [1, 2, 3].map(() => owner.post(`/listings/${randomUUID()}`, FIELDS)),
  );

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409, 409]);
  expect((await owner.get('/me/listings')).json().items).toHaveLength(MAX_LISTINGS_PER_ACCOUNT);
});

it('names each invalid field', async () => {
  const { owner } = await setUpListings();

  const response = await owner.post(`/listings/${randomUUID()}`, { name: '　', type: 'boat' });

  expect(response.statusCode).toBe(400);
  expect(response.json().error.fields).toEqual({ name: 'required', type: 'invalid' });
});
