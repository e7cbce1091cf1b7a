import type { Listing } from '@takeout/domain/listing/listing';
import { SHIBUYA } from '@takeout/domain/test/factories';
import sharp from 'sharp';
import { insertListings } from '../../dev/insert-listings';
import type { TestClient } from './test-client';
import type { TestServer } from './test-server';

/** Stores `listings` as those of a new user, and returns that user's client. */
export async function addOwnedListings(testServer: TestServer, listings: Listing[]) {
  const owner = await testServer.signIn();
  const ownedListings = listings.map((listing) => ({ ...listing, ownerId: owner.user.id }));
  await insertListings(testServer.database, ownedListings, testServer.clock.now());
  return owner;
}

/** Requests `GET /listings` around Shibuya, unless `query` names another point. */
export function getNearby(client: TestClient, query: Record<string, unknown> = {}) {
  const entries = Object.entries({ ...SHIBUYA, ...query }).filter(
    ([, value]) => value !== undefined,
  );
  return client.get(
    '/listings',
    Object.fromEntries(entries.map(([key, value]) => [key, String(value)])),
  );
}

export async function listNearbyNames(client: TestClient, query?: Record<string, unknown>) {
  const response = await getNearby(client, query);
  return response.json().items.map((item: Listing) => item.name);
}

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export async function uploadPhoto(
  client: TestClient,
  listingId: string,
  { photoId = crypto.randomUUID(), image }: { photoId?: string; image?: Buffer } = {},
) {
  return client.sendRequest({
    method: 'PUT',
    url: `/listings/${listingId}/photos/${photoId}`,
    headers: { 'content-type': 'image/jpeg' },
    payload: image ?? (await createImage().jpeg().toBuffer()),
  });
}
