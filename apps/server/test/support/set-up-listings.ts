import type { Listing } from '@takeout/domain/listing/listing';
import { addOwnedListings } from './listing-fixtures';
import { setUpTestServer } from './set-up-test-server';

/** A test server that holds `listings`, all of which belong to `owner`. */
export async function setUpListings(...listings: Listing[]) {
  const testServer = await setUpTestServer();
  return { ...testServer, owner: await addOwnedListings(testServer, listings) };
}
