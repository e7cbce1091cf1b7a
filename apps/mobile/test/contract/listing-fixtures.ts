import { randomUUID } from 'node:crypto';
import type { ListingCreate } from '@takeout/domain/listing/listing-input';
import { buildDailyHours, buildStop, SHIBUYA } from '@takeout/domain/test/factories';
import type { TestClient } from '../support/create-test-client';

export const KARAAGE = { name: 'Karaage bento', priceYen: 680 };

export async function createDraft(owner: TestClient, fields: Partial<ListingCreate> = {}) {
  const id = randomUUID();
  await owner.createListing(id, {
    name: 'Corner Bento',
    type: 'shop',
    category: 'bento',
    ...fields,
  });
  return id;
}

async function publishDraft(owner: TestClient, id: string) {
  await owner.saveMenuItem(id, randomUUID(), KARAAGE);
  await owner.updateListing(id, { status: 'published' });
  return id;
}

/** Publishes a shop at Shibuya that is open daily from 10:00 to 20:00, and returns its id. */
export async function publishShop(owner: TestClient, fields: Partial<ListingCreate> = {}) {
  const hours = buildDailyHours(['10:00', '20:00']);
  return publishDraft(owner, await createDraft(owner, { ...SHIBUYA, hours, ...fields }));
}

/** Publishes a truck with `stop`, and returns its id. */
export async function publishTruck(owner: TestClient, stop = buildStop()) {
  const id = await createDraft(owner, { name: 'Spice Wagon', type: 'truck', category: 'curry' });
  await owner.saveStop(id, stop.id, stop);
  return publishDraft(owner, id);
}
